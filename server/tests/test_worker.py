import asyncio
from datetime import timedelta

import pytest
from celery.schedules import crontab
from sqlalchemy import update

from kurso.health.models import Heartbeat
from kurso.rates.models import Snapshot
from kurso.settings import Settings
from kurso.worker import SCHEDULE_BY_TASK_NAME, create_worker
from tests.support import count_rows


def test_rate_refresh_is_scheduled_hourly(settings):
    schedule = create_worker(settings).conf.beat_schedule

    assert schedule["refresh_rates"]["schedule"] == crontab(minute="0")


@pytest.mark.parametrize("task_name", SCHEDULE_BY_TASK_NAME)
async def test_scheduled_task_runs_on_an_empty_database(
    settings, session_factory, task_queue, task_name
):
    result = await asyncio.to_thread(create_worker(settings).tasks[task_name].apply)

    assert result.state == "SUCCESS"


@pytest.mark.parametrize(
    ("task_name", "expected_count"), [("refresh_rates", 2), ("retry_rate_refresh", 1)]
)
async def test_only_the_retry_skips_a_current_snapshot(
    database_url, session_factory, http_server, task_name, expected_count
):
    feed_url = http_server.set_reply("/feed", {"date": "2027-01-08", "usd": {"mxn": 18}})
    worker = create_worker(Settings(database_url=database_url, rate_feed_urls=[feed_url]))
    await asyncio.to_thread(worker.tasks[task_name])
    # The clock hour may change between the two runs.
    async with session_factory.begin() as session:
        next_hour = Snapshot.fetched_at + timedelta(hours=1)
        await session.execute(update(Snapshot).values(fetched_at=next_hour))

    await asyncio.to_thread(worker.tasks[task_name])

    assert await count_rows(session_factory, Snapshot) == expected_count


async def test_health_task_records_the_heartbeat(settings, session_factory):
    await asyncio.to_thread(create_worker(settings).tasks["check_health"])

    assert await count_rows(session_factory, Heartbeat) == 1
