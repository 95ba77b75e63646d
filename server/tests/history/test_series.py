from datetime import date, timedelta
from decimal import Decimal

from hypothesis import given, strategies

from kurso.history.series import divide_closes

CLOSES = strategies.dictionaries(
    strategies.dates(date(2026, 1, 1), date(2026, 2, 28)), strategies.integers(1, 99).map(Decimal)
)


def find_recent_close(closes, day):
    recent_dates = (day - timedelta(days=age) for age in range(8))
    return next((closes[date] for date in recent_dates if date in closes), None)


@given(CLOSES, CLOSES)
def test_cross_close_divides_the_latest_closes_within_7_days(asset_closes, quote_closes):
    expected_closes = [
        (day, asset_close / quote_close)
        for day in sorted(asset_closes | quote_closes)
        if (asset_close := find_recent_close(asset_closes, day))
        and (quote_close := find_recent_close(quote_closes, day))
    ]

    assert list(divide_closes(asset_closes, quote_closes).items()) == expected_closes
