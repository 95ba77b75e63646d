"""The quarantine's effect on snapshots, closes and alerts."""

from datetime import UTC, datetime, timedelta

import pytest

from kurso.alerts.jobs import evaluate_rate_alerts
from kurso.history.jobs import backfill_history
from kurso.rates.jobs import refresh_rates
from kurso.rates.repository import get_latest_rates
from tests.factories import post_alert
from tests.history.support import get_stored_closes
from tests.support import CURRENT_TIME, create_rates


@pytest.fixture
async def publish_rates(create_job_context, http_server):
    """Publishes MXN at 20 on 5 January. The returned function returns how many alerts fired."""

    async def refresh_and_evaluate(published_at, current_time=CURRENT_TIME, **rates):
        url = http_server.set_reply("/feed", {"date": published_at, "usd": rates})
        context = create_job_context(current_time, rate_feed_urls=[url])
        await refresh_rates(context)
        return await evaluate_rate_alerts(context)

    await refresh_and_evaluate("2027-01-05", MXN=20)
    return refresh_and_evaluate


async def get_served_rates(session_factory):
    async with session_factory() as session:
        return await get_latest_rates(session)


async def get_quarantined_assets(client):
    return (await client.get("/health")).json()["quarantinedAssets"]


async def test_previous_rate_keeps_its_publication_time(publish_rates, session_factory):
    await publish_rates("2027-01-06", MXN=40)

    expected_rates = create_rates(datetime(2027, 1, 5, tzinfo=UTC), MXN="20")
    assert (await get_served_rates(session_factory))["MXN"] == expected_rates["MXN"]


async def test_other_assets_of_the_reply_are_accepted(publish_rates, session_factory):
    await publish_rates("2027-01-06", MXN=40, RUB=90)

    assert (await get_served_rates(session_factory))["RUB"].units_per_usd == 90


async def test_quarantined_rate_records_no_close(publish_rates, session_factory):
    await publish_rates("2027-01-06", MXN=40)

    assert await get_stored_closes(session_factory, "MXN") == {"2027-01-05": "0.05"}


@pytest.mark.parametrize(("next_rate", "expected_counts"), [(20, [0, 0]), (41, [0, 1])])
async def test_only_a_confirmed_move_fires_alerts(
    client, publish_rates, next_rate, expected_counts
):
    await post_alert(client, targetRate="30")

    fired_counts = [
        await publish_rates("2027-01-06", MXN=40),
        await publish_rates("2027-01-07", MXN=next_rate),
    ]

    assert fired_counts == expected_counts


@pytest.mark.parametrize("published_at", ["2027-01-06", "2027-01-09"], ids=["past", "future"])
async def test_repeated_reply_stays_quarantined(client, publish_rates, published_at):
    await publish_rates(published_at, MXN=40)

    await publish_rates(published_at, CURRENT_TIME + timedelta(hours=1), MXN=40)

    assert await get_quarantined_assets(client) == ["MXN"]


async def test_rejected_move_does_not_confirm_a_later_one(client, publish_rates):
    await publish_rates("2027-01-06", MXN=40)
    await publish_rates("2027-01-07", MXN=20)

    await publish_rates("2027-01-08", MXN=40)

    assert await get_quarantined_assets(client) == ["MXN"]


@pytest.mark.parametrize(("day_count", "expected_assets"), [(1, ["MXN"]), (5, [])])
async def test_move_of_a_dropped_asset_expires(client, publish_rates, day_count, expected_assets):
    await publish_rates("2027-01-08", MXN=40)

    await publish_rates("2027-01-08", CURRENT_TIME + timedelta(days=day_count), RUB=90)

    assert await get_quarantined_assets(client) == expected_assets


@pytest.mark.parametrize(
    ("next_rate", "history_rate", "expected_close"),
    [
        pytest.param(20, 40, None, id="rejected move"),
        pytest.param(20, 20, "0.05", id="corrected history"),
        pytest.param(40, 40, "0.025", id="confirmed move"),
    ],
)
async def test_backfill_skips_only_an_unconfirmed_close(
    publish_rates, create_job_context, http_server, next_rate, history_rate, expected_close
):
    await publish_rates("2027-01-06", MXN=40)
    await publish_rates("2027-01-07", MXN=next_rate)
    http_server.set_reply("/2027-01-06", {"date": "2027-01-06", "usd": {"mxn": history_rate}})
    context = create_job_context(
        CURRENT_TIME, history_feed_urls=[http_server.url + "/{date}"], history_backfill_days=2
    )

    await backfill_history(context)

    closes = await get_stored_closes(context.session_factory, "MXN")
    assert closes.get("2027-01-06") == expected_close
