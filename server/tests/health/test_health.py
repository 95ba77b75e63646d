from datetime import timedelta

import pytest

from dev.databases import replace_database_name
from kurso.app import create_app
from kurso.health.jobs import record_heartbeat
from kurso.settings import Settings
from tests.factories import post_alert
from tests.support import CURRENT_TIME, get_error, open_client


async def get_health(client):
    return (await client.get("/health")).raise_for_status().json()


async def test_ages_are_null_on_an_empty_database(client):
    health = await get_health(client)

    assert health["status"] == "degraded"
    assert [value for name, value in health.items() if name.endswith("AgeSeconds")] == [None] * 3


async def test_reports_rate_age_outbox_and_heartbeat(
    client, clock, evaluate_rates, create_job_context
):
    await post_alert(client)
    clock.current_time += timedelta(seconds=10)
    await evaluate_rates(MXN="18.1")
    await record_heartbeat(create_job_context(CURRENT_TIME + timedelta(seconds=20)))
    clock.current_time = CURRENT_TIME + timedelta(seconds=60)

    assert await get_health(client) == {
        "status": "ok",
        "database": "ok",
        "rateAgeSeconds": 60,
        "staleAssets": [],
        "quarantinedAssets": [],
        "outboxDepth": 1,
        "outboxAgeSeconds": 50,
        "heartbeatAgeSeconds": 40,
    }


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(300, "ok"), (301, "degraded")])
async def test_heartbeat_expires_after_5_minutes(
    client, clock, evaluate_rates, create_job_context, age_seconds, expected_status
):
    await record_heartbeat(create_job_context(CURRENT_TIME))
    clock.current_time += timedelta(seconds=age_seconds)

    assert (await get_health(client))["status"] == expected_status


async def test_returns_503_when_the_database_is_unavailable(database_url):
    settings = Settings(database_url=replace_database_name(database_url, "kurso_missing"))

    async with open_client(create_app(settings)) as client:
        response = await client.get("/health")

    assert get_error(response) == (503, "database_unavailable")
