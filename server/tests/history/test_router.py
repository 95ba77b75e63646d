from datetime import timedelta

import pytest

from tests.history.support import store_closes
from tests.support import CURRENT_TIME, get_error, wait_until


@pytest.fixture(autouse=True)
async def stored_closes(session_factory):
    await store_closes(
        session_factory, "MXN", {"2026-12-31": "0.04", "2027-01-01": "0.05", "2027-01-04": "0.0625"}
    )


async def get_closes(client, asset="MXN", quote="USD", **period):
    parameters = {"asset": asset, "quote": quote, **(period or {"range": "All"})}
    response = await client.get("/history", params=parameters)
    return {row["date"]: row["close"] for row in response.raise_for_status().json()}


async def test_reply_is_compressed_rows(client):
    response = await client.get("/history?asset=MXN&quote=USD&startDate=2027-01-04")

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.json() == [
        {"assetCode": "MXN", "quote": "USD", "date": "2027-01-04", "close": "0.0625"}
    ]


@pytest.mark.parametrize(
    ("history_range", "expected_count"),
    [("1W", 7), ("1M", 31), ("3M", 92), ("1Y", 366), ("All", 399)],
)
async def test_range_ends_with_yesterday(client, session_factory, history_range, expected_count):
    dates = [str(CURRENT_TIME.date() - timedelta(days=age)) for age in range(400)]
    await store_closes(session_factory, "BTC", dict.fromkeys(dates, "1"))

    closes = await get_closes(client, "BTC", range=history_range)

    assert list(closes) == sorted(dates[1 : expected_count + 1])


async def test_weekend_start_carries_in_the_previous_close(client):
    assert list(await get_closes(client, startDate="2027-01-03")) == ["2027-01-01", "2027-01-04"]


async def test_usd_is_priced_by_the_inverse(client):
    assert list((await get_closes(client, "USD", "MXN")).values()) == ["25", "20", "16"]


async def test_cross_pair_uses_the_friday_close_on_a_weekend(client, session_factory):
    await store_closes(session_factory, "BTC", {"2027-01-03": "60000", "2027-01-04": "50000"})

    assert await get_closes(client, "BTC", "MXN") == {
        "2027-01-03": "1200000",
        "2027-01-04": "800000",
    }


async def test_small_close_has_12_digits_and_no_exponent(client, session_factory):
    await store_closes(session_factory, "BTC", {"2027-01-04": "90000"})

    assert await get_closes(client, "MXN", "BTC") == {"2027-01-04": "0.000000694444444444"}


async def test_asset_without_closes_has_no_rows(client):
    assert await get_closes(client, "EUR") == {}


@pytest.mark.parametrize(
    "query",
    [
        "asset=MXN",
        "asset=MXN&range=2W",
        "asset=MXN&range=1W&startDate=2027-01-01",
        "asset=MXN&startDate=2027-02-30",
        "asset=%00&range=1W",
    ],
)
async def test_invalid_query_is_rejected(client, query):
    assert get_error(await client.get(f"/history?quote=USD&{query}")) == (422, "invalid_request")


async def test_new_close_replaces_the_cached_reply(client, session_factory):
    cached_closes = await get_closes(client)

    async def has_changed():
        return await get_closes(client) != cached_closes

    await store_closes(session_factory, "MXN", {"2027-01-05": "0.07"})
    await wait_until(has_changed)

    assert await get_closes(client) == cached_closes | {"2027-01-05": "0.07"}


async def test_close_appears_when_its_day_ends(client, clock, session_factory):
    await store_closes(session_factory, "BTC", {"2027-01-08": "60000"})
    await get_closes(client, "BTC")

    clock.current_time += timedelta(hours=12)

    assert await get_closes(client, "BTC") == {"2027-01-08": "60000"}
