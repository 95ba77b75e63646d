from datetime import timedelta

from hypothesis import given, strategies

from kurso.rates.merge import merge_rates
from kurso.rates.rate import Rate
from tests.support import CURRENT_TIME, create_rates

YESTERDAY = CURRENT_TIME - timedelta(days=1)
LAST_WEEK = CURRENT_TIME - timedelta(days=7)

rates_strategy = strategies.dictionaries(
    strategies.sampled_from(["MXN", "RUB", "BTC"]),
    strategies.builds(
        Rate,
        strategies.decimals("0.0001", "1000", places=4),
        strategies.integers(0, 240).map(lambda hours: CURRENT_TIME - timedelta(hours=hours)),
    ),
)


def merge_peso_rate(previous_rates, *feed_rates):
    return merge_rates(previous_rates, list(feed_rates), CURRENT_TIME)["MXN"]


def test_first_feed_takes_priority():
    rate = merge_peso_rate({}, create_rates(YESTERDAY, MXN="17"), create_rates(MXN="18"))

    assert rate.units_per_usd == 17


def test_later_feed_supplies_a_missing_asset():
    assert merge_peso_rate({}, create_rates(RUB="90"), create_rates(MXN="18")).units_per_usd == 18


def test_fresh_feed_overrides_a_stale_first_feed():
    rate = merge_peso_rate({}, create_rates(LAST_WEEK, MXN="17"), create_rates(MXN="18"))

    assert rate.units_per_usd == 18


def test_missing_asset_keeps_its_rate_and_publication_time():
    previous_rates = create_rates(YESTERDAY, MXN="17")

    assert merge_peso_rate(previous_rates, create_rates(RUB="90")) == previous_rates["MXN"]


@given(rates_strategy, strategies.lists(rates_strategy, max_size=3))
def test_publication_time_never_decreases(previous_rates, feed_rates):
    merged_rates = merge_rates(previous_rates, feed_rates, CURRENT_TIME)

    for code, previous_rate in previous_rates.items():
        assert merged_rates[code].published_at >= previous_rate.published_at
