from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal


@dataclass(frozen=True)
class Rate:
    units_per_usd: Decimal
    published_at: datetime


RatesByCode = dict[str, Rate]
