from datetime import timedelta
from decimal import Decimal

import pytest
from hypothesis import given, strategies

from kurso.rates.merge import merge_rates
from kurso.rates.quarantine import find_large_moves, find_unconfirmed_moves, is_large_move
from tests.support import CURRENT_TIME, create_rates

PREVIOUS_HOUR = CURRENT_TIME - timedelta(hours=1)
YESTERDAY = CURRENT_TIME - timedelta(days=1)
PREVIOUS_RATES = create_rates(YESTERDAY, MXN="20")


def is_quarantined(*feed_rates, pending_rates=PREVIOUS_RATES):
    new_rates = merge_rates(PREVIOUS_RATES, list(feed_rates), CURRENT_TIME)
    pending_moves = find_large_moves(PREVIOUS_RATES, pending_rates)
    return bool(find_unconfirmed_moves(PREVIOUS_RATES, new_rates, feed_rates, pending_moves))


@pytest.mark.parametrize(
    ("rate", "expected"), [("24", False), ("24.01", True), ("16", False), ("15.99", True)]
)
def test_fiat_limit_is_20_percent(rate, expected):
    assert is_large_move("MXN", Decimal(20), Decimal(rate)) is expected


@pytest.mark.parametrize(
    ("usd_price", "expected"), [(160, False), (161, True), (40, False), (39, True)]
)
def test_crypto_limit_is_60_percent_of_the_usd_price(usd_price, expected):
    assert is_large_move("BTC", 1 / Decimal(100), 1 / Decimal(usd_price)) is expected


@pytest.mark.parametrize(
    ("second_rate", "expected"), [("25", False), ("23.9", False), ("20.5", True), ("250", True)]
)
def test_second_feed_confirms_only_a_similar_rate(second_rate, expected):
    assert is_quarantined(create_rates(MXN="25"), create_rates(MXN=second_rate)) is expected


def test_feed_older_than_the_previous_rate_does_not_confirm():
    outdated_rates = create_rates(YESTERDAY - timedelta(days=1), MXN="40")

    assert is_quarantined(create_rates(MXN="40"), outdated_rates)


@pytest.mark.parametrize(
    ("newer_rate", "expected"), [("40", False), ("44", False), ("400", True), ("2", True)]
)
def test_newer_publication_confirms_only_a_similar_rate(newer_rate, expected):
    pending_rates = create_rates(PREVIOUS_HOUR, MXN="40")

    assert is_quarantined(create_rates(MXN=newer_rate), pending_rates=pending_rates) is expected


@given(strategies.decimals("0.01", "1000", places=2))
def test_repeated_publication_never_confirms_itself(rate):
    rates = create_rates(MXN=rate)

    assert is_quarantined(rates, pending_rates=rates) == (not 16 <= rate <= 24)
