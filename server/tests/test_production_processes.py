"""Runs the operator's `kurso api` and `kurso worker` commands."""

import json
from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest
from websockets import ConnectionClosed, connect

from dev.processes import KURSO_COMMAND, find_free_port, run_process
from kurso.worker import create_worker
from tests.factories import post_alert, put_installation
from tests.stub_gateway import StubGateway
from tests.support import (
    OPERATOR_HEADERS,
    OPERATOR_TOKEN,
    WAIT_TIMEOUT_SECONDS,
    StubHttpServer,
    wait_until,
)

INSTALL_ID = str(uuid4())
FEED_PATH = "/feed?key=secret-feed-key"


@pytest.fixture(scope="module")
def feed():
    with StubHttpServer() as server:
        yield server


@pytest.fixture(scope="module")
def gateway():
    with StubGateway() as server:
        yield server


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "server.log"


@pytest.fixture(scope="module")
def api_address(module_settings, feed, gateway, log_path):
    port = find_free_port()
    environment = {
        "DATABASE_URL": str(module_settings.database_url),
        "RATE_FEED_URLS": f"{feed.url}{FEED_PATH} {feed.url}/missing?key=secret-feed-key",
        "PUSH_GATEWAY_URL": gateway.url,
        "OPERATOR_TOKEN": OPERATOR_TOKEN,
    }
    worker_arguments = ["worker", "--concurrency=2", "--loglevel=DEBUG"]
    with (
        run_process([*KURSO_COMMAND, "api", f"--port={port}"], log_path, environment),
        run_process([*KURSO_COMMAND, *worker_arguments], log_path, environment),
    ):
        yield f"127.0.0.1:{port}"


@pytest.fixture
async def client(api_address):
    async def is_listening():
        try:
            return (await api_client.get("/health")).is_success
        except httpx.ConnectError:
            return False

    async with httpx.AsyncClient(
        base_url=f"http://{api_address}",
        headers={"X-Install-Id": INSTALL_ID} | OPERATOR_HEADERS,
        timeout=WAIT_TIMEOUT_SECONDS,
        trust_env=False,
    ) as api_client:
        await wait_until(is_listening)
        yield api_client


@pytest.fixture
async def log_lines(client, api_address, module_settings, feed, gateway, log_path):
    """The output of a session in which the server handles every kind of secret."""

    def publish_rate(rate):
        feed.set_reply(FEED_PATH, {"date": datetime.now(UTC).isoformat(), "usd": {"mxn": rate}})
        create_worker(module_settings).send_task("refresh_rates")

    async def wait_for_event(event):
        async def is_logged():
            return event in log_path.read_text()

        await wait_until(is_logged)

    publish_rate(17.9)
    async with connect(f"ws://{api_address}/events", proxy=None) as websocket:
        await websocket.send(json.dumps({"type": "authenticate", "installId": INSTALL_ID}))
        await websocket.recv()
    await put_installation(client, token="secret-push-token")
    await client.post("/entitlement/verify", json={"receipt": "secret-receipt"})
    await wait_for_event("snapshot_saved")
    await post_alert(client)
    publish_rate(18.1)
    await wait_for_event("outbox_drained")
    return log_path.read_text().splitlines()


async def test_log_is_json_without_secrets(log_lines):
    events = {json.loads(line)["event"] for line in log_lines}

    assert {"api_started", "feed_failed"} <= events
    assert [line for line in log_lines if "secret-" in line or INSTALL_ID in line] == []


async def test_worker_imports_an_upload(client):
    content = b"asset_code,quote,date,close\nBTC,USD,2025-01-06,60000.5\n"

    async def get_closes():
        response = await client.get("/history?asset=BTC&quote=USD&range=All")
        return [point["close"] for point in response.json()]

    await client.post("/operator/closes", files={"file": content})
    await wait_until(get_closes)

    assert await get_closes() == ["60000.5"]


async def test_oversized_websocket_message_closes_the_connection(client, api_address):
    async with connect(f"ws://{api_address}/events", proxy=None) as websocket:
        await websocket.send("x" * 1025)

        with pytest.raises(ConnectionClosed, match="1009"):
            await websocket.recv()
