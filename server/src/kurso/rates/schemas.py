from datetime import datetime
from typing import Literal

from pydantic import Field

from kurso.schemas import Schema


class RateSnapshot(Schema):
    base: Literal["USD"]
    rates: dict[str, float] = Field(description="Units per USD, to 12 significant digits")
    published_at: dict[str, datetime] = Field(description="When the feed published each rate")
    fetched_at: datetime
    source: str
