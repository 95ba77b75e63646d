import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, insert, select, true

from kurso.installations.models import Installation
from kurso.notifications.models import OutboxEntry
from kurso.notifications.outbox import get_retry_delay
from tests.factories import patch_alert, put_installation
from tests.stub_gateway import StubGateway
from tests.support import get_rows


async def copy_entry(session_factory, copy_count):
    columns = [column for column in OutboxEntry.__table__.columns if column.name != "event_id"]
    copies = select(*columns).join(func.generate_series(1, copy_count).table_valued(), true())
    async with session_factory.begin() as session:
        await session.execute(insert(OutboxEntry).from_select(columns, copies))


def test_retry_delay_doubles_up_to_15_minutes():
    delays = [get_retry_delay(attempt_count).seconds for attempt_count in (1, 2, 3, 6, 700)]

    assert delays == [30, 60, 120, 900, 900]


async def test_delivered_entry_is_not_sent_again(run_delivery, gateway):
    await run_delivery()
    await run_delivery(delay_seconds=3600)

    assert len(gateway.notifications) == 1


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(29, 0), (30, 1)])
async def test_gateway_outage_is_retried_after_the_delay(
    run_delivery, gateway, delay_seconds, expected_count
):
    with StubGateway() as stopped_gateway:
        unreachable_url = stopped_gateway.url
    await run_delivery(gateway_url=unreachable_url)

    await run_delivery(delay_seconds)

    assert len(gateway.notifications) == expected_count


async def test_drain_stops_at_an_unavailable_gateway(run_delivery, gateway, session_factory):
    await copy_entry(session_factory, 249)
    gateway.forced_reply = (503, {})

    await run_delivery()

    assert len(gateway.notifications) == 100


async def test_parallel_workers_send_each_entry_once(run_delivery, gateway, session_factory):
    await copy_entry(session_factory, 249)
    gateway.reply_gate.clear()

    deliveries = asyncio.gather(run_delivery(), run_delivery())
    await gateway.wait_for_notifications(200)
    gateway.reply_gate.set()
    await deliveries

    event_ids = await get_rows(session_factory, OutboxEntry.event_id)
    sent_ids = [notification["notif_id"] for notification in gateway.notifications]
    assert sorted(sent_ids) == sorted(map(str, event_ids))


async def test_token_renewed_during_delivery_is_kept(
    client, run_delivery, gateway, session_factory
):
    gateway.error_by_token["token"] = "Unregistered"
    gateway.reply_gate.clear()
    delivery = asyncio.create_task(run_delivery())
    await gateway.wait_for_notifications(1)

    await put_installation(client, token="renewed")
    gateway.reply_gate.set()
    await delivery

    assert await get_rows(session_factory, Installation.push_token) == ["renewed"]


async def test_text_uses_the_rule_that_fired(client, run_delivery, gateway, fired_alert):
    await patch_alert(client, fired_alert, quote="BTC")

    await run_delivery()

    assert gateway.notifications[0]["title"] == "USD/MXN"


async def test_text_uses_the_language_of_the_installation(client, run_delivery, gateway):
    await put_installation(client, language="es")

    await run_delivery()

    assert gateway.notifications[0]["message"].startswith("Subió a tu objetivo de 18.")


async def test_entry_without_a_token_is_completed(client, run_delivery, session_factory):
    await put_installation(client, push=None)

    await run_delivery()

    assert await get_rows(session_factory, OutboxEntry.status) == ["no_token"]


async def test_entry_stays_pending_without_a_gateway(run_delivery, session_factory):
    await run_delivery(gateway_url=None)

    assert await get_rows(session_factory, OutboxEntry.status) == ["pending"]


async def test_entry_expires_after_7_days(run_delivery, session_factory):
    await run_delivery(timedelta(days=7, seconds=1).total_seconds())

    assert await get_rows(session_factory, OutboxEntry.status) == ["expired"]
