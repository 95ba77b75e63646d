import json
from datetime import UTC, datetime

import pytest

from kurso.rates.feed_formats import InvalidFeedReplyError, decode_feed_rows
from kurso.rates.normalization import normalize_rates
from tests.support import CURRENT_TIME, create_rates

JANUARY_6 = datetime(2027, 1, 6, tzinfo=UTC)
JANUARY_7 = datetime(2027, 1, 7, tzinfo=UTC)


def parse_reply(reply):
    body = reply if isinstance(reply, bytes) else json.dumps(reply).encode()
    return normalize_rates(decode_feed_rows(body), CURRENT_TIME)


@pytest.mark.parametrize(
    "reply",
    [
        {"base": "USD", "timestamp": 1799280000, "rates": {"MXN": 17.1}},
        {"base": "USD", "timestamp": 1799280000.0, "rates": {"MXN": 17.1}},
        {"base": "USD", "timestamp": 1799280000000, "rates": {"MXN": 17.1}},
        {"base": "usd", "date": "2027-01-07", "rates": {"MXN": "17.1"}},
        [{"date": "2027-01-07", "base": "USD", "quote": "MXN", "rate": 17.1}],
        {"date": "2027-01-07", "usd": {"mxn": 17.1, "usd": 1}},
    ],
)
def test_every_format_gives_the_same_rates(reply):
    assert parse_reply(reply) == create_rates(JANUARY_7, MXN="17.1")


def test_timestamp_takes_precedence_over_date():
    reply = {"base": "USD", "timestamp": 1799280000, "date": "2027-01-01", "rates": {"MXN": 17}}

    assert parse_reply(reply)["MXN"].published_at == JANUARY_7


def test_rate_keeps_every_digit():
    body = b'{"date": "2027-01-07", "usd": {"btc": 0.000012345678901234567891}}'

    assert parse_reply(body) == create_rates(JANUARY_7, BTC="0.000012345678901234567891")


def test_other_base_is_rebased_to_usd():
    reply = {"base": "EUR", "date": "2027-01-07", "rates": {"USD": 1.25, "MXN": 20}}

    assert parse_reply(reply) == create_rates(JANUARY_7, MXN="16", EUR="0.8")


def test_cross_rate_takes_the_earlier_publication_time():
    reply = [
        {"date": "2027-01-06", "base": "EUR", "quote": "USD", "rate": 1.25},
        {"date": "2027-01-07", "base": "EUR", "quote": "MXN", "rate": 20},
    ]

    assert parse_reply(reply)["MXN"].published_at == JANUARY_6


def test_future_publication_time_is_clamped():
    reply = {"date": "2099-01-01", "usd": {"mxn": 17}}

    assert parse_reply(reply)["MXN"].published_at == CURRENT_TIME


@pytest.mark.parametrize(
    "value", [0, -1, None, True, "", "n/a", [], float("nan"), float("inf"), 1e300, 1e-300]
)
def test_invalid_value_is_skipped(value):
    reply = {"date": "2027-01-07", "usd": {"mxn": value, "rub": 90}}

    assert parse_reply(reply) == create_rates(JANUARY_7, RUB="90")


@pytest.mark.parametrize("code", ["dem", "bgn"])
def test_unlisted_asset_is_skipped(code):
    assert parse_reply({"date": "2027-01-07", "usd": {code: 1.7}}) == {}


@pytest.mark.parametrize(
    "reply",
    [
        b"",
        b"<html></html>",
        b"\xff\xfe\xfd",
        b'{"date": "2027-01-07", "usd": {"mxn": 17',
        [],
        {"base": "USD", "rates": {"MXN": 17}},
        {"base": "EUR", "date": "2027-01-07", "rates": {"MXN": 20}},
    ],
)
def test_malformed_reply_is_rejected(reply):
    with pytest.raises(InvalidFeedReplyError):
        parse_reply(reply)
