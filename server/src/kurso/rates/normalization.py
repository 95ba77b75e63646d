"""Turns feed rows into valid rates per USD."""

from datetime import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import Field, TypeAdapter, ValidationError

from kurso.assets.catalogue import BASE_CODE, LISTED_CODES
from kurso.rates.feed_formats import FeedRow, InvalidFeedReplyError
from kurso.rates.rate import Rate, RatesByCode

# The bounds keep every cross rate finite and non-zero as a JSON number.
RATE_VALUE_ADAPTER: TypeAdapter[Decimal] = TypeAdapter(
    Annotated[Decimal, Field(ge=Decimal("1e-18"), le=Decimal("1e18"))]
)


def parse_rate_value(value: object) -> Decimal | None:
    """Returns None unless `value` is a positive, finite number or numeric string."""
    try:
        return RATE_VALUE_ADAPTER.validate_python(value)
    except ValidationError:
        return None


def normalize_rates(rows: list[FeedRow], current_time: datetime) -> RatesByCode:
    """Returns the valid rates of listed assets other than USD, rebased to USD."""
    bases = {row.base for row in rows}
    if len(bases) != 1:
        raise InvalidFeedReplyError(f"reply must have exactly one base: bases={sorted(bases)}")
    (base,) = bases

    quotes = {
        row.quote: (value, row.date)
        for row in sorted(rows, key=lambda row: row.date)
        if (value := parse_rate_value(row.rate)) is not None
    }
    quotes[base] = (Decimal(1), max(row.date for row in rows))
    if BASE_CODE not in quotes:
        raise InvalidFeedReplyError(f"reply has no valid USD rate: base={base!r}")

    usd_per_base, usd_published_at = quotes.pop(BASE_CODE)
    rates = {}
    for code, (units_per_base, published_at) in quotes.items():
        if code in LISTED_CODES:
            stated_at = min(published_at, usd_published_at)
            # A future publication time is clamped, or it would outrank every later reply.
            clamped_time = min(stated_at, current_time)
            rates[code] = Rate(units_per_base / usd_per_base, clamped_time, stated_at)
    return rates
