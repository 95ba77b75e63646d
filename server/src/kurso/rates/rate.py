from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal


@dataclass(frozen=True)
class Rate:
    units_per_usd: Decimal
    published_at: datetime
    unclamped_published_at: datetime | None = field(default=None, compare=False)

    @property
    def stated_at(self) -> datetime:
        """The time in the feed's reply, which identifies a publication even if it is future."""
        return self.unclamped_published_at or self.published_at


RatesByCode = dict[str, Rate]
