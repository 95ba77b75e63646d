"""Runs the development API with real Celery worker processes."""

import sys
from datetime import UTC, datetime

import pytest

from dev.app import create_development_app
from dev.processes import run_process
from kurso.app import create_app
from kurso.notifications.jobs import deliver_notifications
from kurso.notifications.models import OutboxEntry
from tests.factories import post_alert, put_installation
from tests.support import get_rows, open_client, wait_until


@pytest.fixture
def app(settings):
    return create_development_app(settings)


def set_feed_rate(http_server, rate):
    return http_server.set_reply(
        "/feed", {"date": datetime.now(UTC).isoformat(), "usd": {"mxn": rate}}
    )


@pytest.fixture
def worker(database_url, session_factory, task_queue, http_server, gateway, tmp_path):
    settings = {
        "DATABASE_URL": database_url,
        "RATE_FEED_URLS": set_feed_rate(http_server, 17.9),
        "PUSH_GATEWAY_URL": gateway.url,
    }
    command = [sys.executable, "-m", "dev", "worker"]
    with run_process(command, tmp_path / "worker.log", settings) as process:
        yield process


async def cross_alert_target(client, http_server):
    async def has_rates():
        return (await client.get("/rates")).is_success

    await wait_until(has_rates)
    await put_installation(client)
    alert = await post_alert(client)
    set_feed_rate(http_server, 18.1)
    (await client.post("/dev/refresh-rates")).raise_for_status()
    return alert


async def test_worker_killed_during_delivery_loses_nothing(
    client, worker, http_server, gateway, session_factory, create_job_context
):
    gateway.reply_gate.clear()
    alert = await cross_alert_target(client, http_server)
    await gateway.wait_for_notifications(1)

    worker.kill()
    worker.wait()
    gateway.reply_gate.set()

    async def is_delivered_by_retry():
        await deliver_notifications(create_job_context(push_gateway_url=gateway.url))
        return await get_rows(session_factory, OutboxEntry.status) == ["delivered"]

    await wait_until(is_delivered_by_retry)
    interrupted_push, repeated_push = gateway.notifications
    assert repeated_push == interrupted_push
    assert repeated_push["data"]["body"]["alertId"] == alert["id"]


async def test_production_has_no_development_route(settings):
    async with open_client(create_app(settings)) as client:
        assert (await client.post("/dev/refresh-rates")).status_code == 404
