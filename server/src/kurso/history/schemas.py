import datetime
from typing import Literal

from pydantic import Field

from kurso.decimals import DecimalString
from kurso.schemas import Schema

HistoryRange = Literal["1W", "1M", "3M", "1Y", "All"]


class PriceHistoryPoint(Schema):
    asset_code: str
    quote: str
    date: datetime.date = Field(description="A completed UTC day")
    close: DecimalString = Field(description="Quote per unit, to 12 significant digits")
