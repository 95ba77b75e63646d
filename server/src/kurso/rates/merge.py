"""Chooses one rate per asset from the feeds and the previous snapshot."""

from datetime import datetime, timedelta
from decimal import Decimal

from kurso.assets.catalogue import BASE_CODE
from kurso.rates.rate import Rate, RatesByCode

# Covers a weekend next to a public holiday, when central banks publish nothing.
MAX_FRESH_AGE = timedelta(days=4)


def select_rate(candidates: list[Rate], current_time: datetime) -> Rate:
    """Returns the first fresh rate in priority order, or the newest if none is fresh."""
    for candidate in candidates:
        if current_time - candidate.published_at <= MAX_FRESH_AGE:
            return candidate
    return max(candidates, key=lambda candidate: candidate.published_at)


def merge_rates(
    previous_rates: RatesByCode, feed_rates: list[RatesByCode], current_time: datetime
) -> RatesByCode:
    """Updates `previous_rates` per asset. A rate never yields to an earlier publication."""
    merged_rates = {**previous_rates, BASE_CODE: Rate(Decimal(1), current_time)}
    for code in {code for rates in feed_rates for code in rates}:
        rate = select_rate([rates[code] for rates in feed_rates if code in rates], current_time)
        if code not in previous_rates or rate.published_at >= previous_rates[code].published_at:
            merged_rates[code] = rate
    return merged_rates
