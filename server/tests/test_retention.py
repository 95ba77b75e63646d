from datetime import timedelta

import pytest
from sqlalchemy import insert, update

from kurso.analytics.models import AnalyticsEvent
from kurso.history.uploads.models import Upload
from kurso.notifications.models import OutboxEntry
from kurso.rates.models import Snapshot, SnapshotRate
from kurso.retention import ANALYTICS_RETENTION, OUTBOX_RETENTION, delete_expired_rows
from kurso.throttling.models import RequestCounter
from tests.factories import post_alert
from tests.support import CURRENT_TIME, count_rows, get_rows, store_rates

EVENT = {"name": "app_opened", "occurredAt": CURRENT_TIME.isoformat()}


@pytest.fixture
def run_retention(create_job_context):
    return lambda elapsed: delete_expired_rows(create_job_context(CURRENT_TIME + elapsed))


@pytest.fixture
async def stored_rows(client, session_factory, evaluate_rates):
    await post_alert(client)
    await evaluate_rates(MXN="18.1")
    await client.post("/analytics/events", json={"consent": "granted", "events": [EVENT] * 5})
    async with session_factory.begin() as session:
        await session.execute(update(AnalyticsEvent).values(received_at=CURRENT_TIME))
        await session.execute(insert(Upload).values(status="completed", uploaded_at=CURRENT_TIME))


@pytest.mark.parametrize(
    ("model", "retention", "expected_counts"),
    [
        (AnalyticsEvent, timedelta(days=90), [5, 0]),
        (OutboxEntry, timedelta(days=14), [1, 0]),
        (RequestCounter, timedelta(hours=1), [1, 0]),
        (Snapshot, timedelta(days=30), [2, 1]),
        (Upload, timedelta(days=30), [1, 0]),
    ],
)
async def test_rows_are_deleted_after_their_retention(
    stored_rows, run_retention, session_factory, model, retention, expected_counts
):
    row_counts = []
    for offset_seconds in (-1, 1):
        await run_retention(retention + timedelta(seconds=offset_seconds))
        row_counts.append(await count_rows(session_factory, model))

    assert row_counts == expected_counts


async def test_latest_snapshot_is_kept_at_any_age(run_retention, session_factory):
    await store_rates(session_factory, MXN="17")
    await store_rates(session_factory, MXN="18")

    await run_retention(timedelta(days=365))

    assert sorted(await get_rows(session_factory, SnapshotRate.units_per_usd)) == [1, 18]


async def test_every_batch_is_deleted(stored_rows, run_retention, session_factory, monkeypatch):
    monkeypatch.setattr("kurso.retention.BATCH_ROW_COUNT", 2)

    await run_retention(timedelta(days=365))

    assert await count_rows(session_factory, AnalyticsEvent) == 0


@pytest.mark.parametrize("language", ["en", "es", "ru"])
async def test_privacy_policy_states_the_retention_periods(client, language):
    policy_text = (await client.get("/privacy", params={"language": language})).text

    assert f" {ANALYTICS_RETENTION.days} " in policy_text
    assert f" {OUTBOX_RETENTION.days} " in policy_text
