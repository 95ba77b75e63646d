import datetime
from decimal import Decimal
from typing import NamedTuple

from kurso.assets.catalogue import BASE_CODE
from kurso.rates.rate import RatesByCode

ClosesByDate = dict[datetime.date, Decimal]


class Close(NamedTuple):
    asset_code: str
    date: datetime.date
    usd_per_unit: Decimal


def convert_to_closes(rates: RatesByCode) -> list[Close]:
    """Dates each rate by the UTC day of its publication."""
    return [
        Close(code, rate.published_at.astimezone(datetime.UTC).date(), 1 / rate.units_per_usd)
        for code, rate in rates.items()
        if code != BASE_CODE
    ]
