import asyncio
import json
from contextlib import AsyncExitStack
from uuid import uuid4

import pytest
from websockets import ConnectionClosed, connect

from kurso.app import create_app
from kurso.notifications.jobs import deliver_notifications
from tests.factories import (
    create_fake_receipt,
    get_alerts,
    post_alert,
    post_store_notification,
    put_installation,
    verify_receipt,
)
from tests.support import (
    CURRENT_TIME,
    WAIT_TIMEOUT_SECONDS,
    disconnect_listeners,
    serve_app,
    wait_until,
)


async def receive_event(websocket):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        return json.loads(await websocket.recv())


@pytest.fixture
def websocket_app(settings):
    """A second application, which shares only PostgreSQL with the one behind `client`."""
    return create_app(settings)


@pytest.fixture
async def open_websocket(websocket_app, session_factory):
    async with serve_app(websocket_app) as address, AsyncExitStack() as stack:

        async def open_connection(install_id=None):
            websocket = await stack.enter_async_context(
                connect(f"ws://{address}/events", proxy=None)
            )
            if install_id:
                await websocket.send(
                    json.dumps({"type": "authenticate", "installId": str(install_id)})
                )
                assert await receive_event(websocket) == {"type": "ready"}
            return websocket

        yield open_connection


async def test_firing_sends_the_alert_with_the_data_of_its_push(
    client, install_id, open_websocket, evaluate_rates, create_job_context, gateway
):
    websocket = await open_websocket(install_id)
    await put_installation(client)
    await post_alert(client)

    await evaluate_rates(MXN="18.1")
    await deliver_notifications(create_job_context(CURRENT_TIME, push_gateway_url=gateway.url))

    (push,) = gateway.notifications
    assert await receive_event(websocket) == push["data"]["body"] | {
        "type": "alertFired",
        "alert": (await get_alerts(client))[0],
        "rate": "18.1",
        "title": push["title"],
        "body": push["message"],
    }


async def test_connection_receives_only_its_own_alerts(client, open_websocket, evaluate_rates):
    await post_alert(client)
    client.headers["X-Install-Id"] = str(uuid4())
    own_alert = await post_alert(client, targetRate="19")
    websocket = await open_websocket(client.headers["X-Install-Id"])

    await evaluate_rates(MXN="18")
    await evaluate_rates(MXN="19")

    assert (await receive_event(websocket))["alertId"] == own_alert["id"]


async def test_only_a_changed_entitlement_is_sent(client, install_id, open_websocket):
    await verify_receipt(client, create_fake_receipt())
    websocket = await open_websocket(install_id)

    await verify_receipt(client, create_fake_receipt())
    await post_store_notification(client, create_fake_receipt(revokedAt="2027-01-08T12:00:00Z"))

    assert (await receive_event(websocket))["entitlement"]["status"] == "revoked"


async def test_ready_is_repeated_after_a_gap(install_id, open_websocket, session_factory):
    websocket = await open_websocket(install_id)

    await disconnect_listeners(session_factory)

    assert await receive_event(websocket) == {"type": "ready"}


@pytest.mark.parametrize("message", ["text", b"\0", '{"type": "authenticate", "installId": "1"}'])
async def test_invalid_first_message_closes_the_connection(open_websocket, message):
    websocket = await open_websocket()

    await websocket.send(message)

    with pytest.raises(ConnectionClosed, match="1008"):
        await receive_event(websocket)


async def test_connection_without_a_message_times_out(open_websocket, monkeypatch):
    monkeypatch.setattr("kurso.events.router.AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with pytest.raises(ConnectionClosed, match="1008"):
        await receive_event(await open_websocket())


async def test_closed_connection_is_released(websocket_app, install_id, open_websocket, caplog):
    websocket = await open_websocket(install_id)

    async def is_released():
        return websocket_app.state.event_hub.get_connected_hashes() == []

    await websocket.close()
    await wait_until(is_released)

    assert caplog.records == []
