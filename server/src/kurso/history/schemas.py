import datetime
from typing import Literal, Self

from pydantic import Field, model_validator

from kurso.assets.validation import KnownAssetCode
from kurso.decimals import DecimalString
from kurso.schemas import Schema

HistoryRange = Literal["1W", "1M", "3M", "1Y", "All"]

# The longest span of each calendar period, so that a reply covers it on any date.
DAY_COUNT_BY_RANGE = {"1W": 7, "1M": 31, "3M": 92, "1Y": 366}


class HistoryParameters(Schema):
    asset: KnownAssetCode
    quote: KnownAssetCode
    range: HistoryRange | None = None
    start_date: datetime.date | None = None

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if (self.range is None) == (self.start_date is None):
            raise ValueError("exactly one of range and startDate is required")
        return self

    def resolve_start_date(self, current_date: datetime.date) -> datetime.date:
        if self.range in DAY_COUNT_BY_RANGE:
            return current_date - datetime.timedelta(days=DAY_COUNT_BY_RANGE[self.range])
        return self.start_date or datetime.date.min


class PriceHistoryPoint(Schema):
    asset_code: str
    quote: str
    date: datetime.date = Field(description="A completed UTC day")
    close: DecimalString = Field(description="Quote per unit, to 12 significant digits")
