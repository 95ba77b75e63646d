import asyncio
from datetime import datetime

import pytest

from kurso.alerts.jobs import evaluate_daily_alerts
from kurso.notifications.models import OutboxEntry
from tests.factories import patch_alert, post_alert, put_installation
from tests.support import count_rows


@pytest.fixture
def create_daily_alert(client, clock, evaluate_rates):
    async def create_alert(time_of_day, created_at, time_zone="America/New_York"):
        clock.current_time = datetime.fromisoformat(created_at)
        await put_installation(client, timeZone=time_zone)
        return await post_alert(client, type="daily", timeOfDay=time_of_day)

    return create_alert


@pytest.fixture
def count_firings(create_job_context, clock):
    async def evaluate_at(*times):
        counts = []
        for time in times:
            clock.current_time = datetime.fromisoformat(time)
            counts.append(await evaluate_daily_alerts(create_job_context(clock.current_time)))
        return counts

    return evaluate_at


async def test_fires_each_day_at_the_local_time(create_daily_alert, count_firings):
    await create_daily_alert("05:00", "2027-01-08T04:00+05:45", "Asia/Kathmandu")
    times = [
        f"2027-01-{day}T{time}+05:45"
        for day in ("08", "09")
        for time in ("04:59", "05:00", "05:01")
    ]

    assert await count_firings(*times) == [0, 1, 0, 0, 1, 0]


async def test_repeated_local_time_fires_once(create_daily_alert, count_firings):
    await create_daily_alert("01:30", "2026-10-31T12:00-04:00")

    assert await count_firings("2026-11-01T01:30-04:00", "2026-11-01T01:30-05:00") == [1, 0]


async def test_skipped_local_time_fires_at_the_next_minute(create_daily_alert, count_firings):
    await create_daily_alert("02:30", "2026-03-07T12:00-05:00")

    assert await count_firings("2026-03-08T01:59-05:00", "2026-03-08T03:00-04:00") == [0, 1]


async def test_outage_fires_once_late_on_the_same_date(create_daily_alert, count_firings):
    await create_daily_alert("09:00", "2027-01-05T08:00-05:00")

    assert await count_firings("2027-01-08T23:58-05:00", "2027-01-08T23:59-05:00") == [1, 0]


async def test_missed_date_does_not_fire_on_the_next(create_daily_alert, count_firings):
    await create_daily_alert("09:00", "2027-01-07T08:00-05:00")

    assert await count_firings("2027-01-08T00:01-05:00") == [0]


async def test_time_before_creation_waits_for_the_next_day(create_daily_alert, count_firings):
    await create_daily_alert("09:00", "2027-01-08T10:00-05:00")

    assert await count_firings("2027-01-08T10:01-05:00", "2027-01-09T09:00-05:00") == [0, 1]


async def test_edit_does_not_fire_twice_on_one_date(client, create_daily_alert, count_firings):
    alert = await create_daily_alert("09:00", "2027-01-08T08:00-05:00")
    await count_firings("2027-01-08T09:00-05:00")

    await patch_alert(client, alert, timeOfDay="10:00")

    assert await count_firings("2027-01-08T10:00-05:00", "2027-01-09T10:00-05:00") == [0, 1]


async def test_alert_follows_a_new_time_zone(client, create_daily_alert, count_firings):
    await create_daily_alert("09:00", "2027-01-08T10:00-05:00")

    await put_installation(client, timeZone="America/Los_Angeles")

    assert await count_firings("2027-01-08T08:59-08:00", "2027-01-08T09:00-08:00") == [0, 1]


async def test_concurrent_evaluators_write_one_entry(
    session_factory, create_daily_alert, count_firings
):
    await create_daily_alert("09:00", "2027-01-08T08:00-05:00")

    await asyncio.gather(*(count_firings("2027-01-08T09:00-05:00") for _ in range(4)))

    assert await count_rows(session_factory, OutboxEntry) == 1
