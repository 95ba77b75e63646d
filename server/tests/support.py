"""Helpers shared by the tests of every domain."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from decimal import Decimal
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from uuid import uuid4

import httpx
import uvicorn
from sqlalchemy import func, select, text

from kurso.rates.rate import Rate
from kurso.rates.repository import save_snapshot

CURRENT_TIME = datetime(2027, 1, 8, 12, tzinfo=UTC)
OPERATOR_TOKEN = "secret-operator-token-of-the-tests"
OPERATOR_HEADERS = {"Authorization": f"Bearer {OPERATOR_TOKEN}"}
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.01


def create_rates(published_at=CURRENT_TIME, **value_by_code):
    return {code: Rate(Decimal(value), published_at) for code, value in value_by_code.items()}


async def store_rates(session_factory, **value_by_code):
    async with session_factory.begin() as session:
        await save_snapshot(session, create_rates(USD="1", **value_by_code), CURRENT_TIME)


async def count_rows(session_factory, model):
    async with session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


async def get_rows(session_factory, model):
    async with session_factory() as session:
        return (await session.scalars(select(model))).all()


async def disconnect_listeners(session_factory):
    async with session_factory.begin() as session:
        await session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 1000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )


def get_error(response):
    return response.status_code, response.json()["code"]


def create_identity_headers():
    """Returns the headers of a new installation."""
    return {"X-Install-Id": str(uuid4())}


async def wait_until(is_satisfied):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


@asynccontextmanager
async def open_client(app):
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test") as client,
    ):
        yield client


@asynccontextmanager
async def serve_app(app):
    """Runs `app` on Uvicorn, and yields its loopback address as host:port."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class StubRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        status_code, body = self.server.reply_by_path.get(self.path, (404, b""))
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *_arguments):
        pass


class StubHttpServer(ThreadingHTTPServer):
    """Serves fixed replies on a free loopback port."""

    def __init__(self, handler_class=StubRequestHandler):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requested_paths = []
        self.reply_by_path = {}
        Thread(target=self.serve_forever, args=[POLL_INTERVAL_SECONDS], daemon=True).start()

    def set_reply(self, path, body, status_code=200):
        """Serves `body` at `path`, as JSON unless it is bytes, and returns the URL."""
        encoded_body = body if isinstance(body, bytes) else json.dumps(body).encode()
        self.reply_by_path[path] = (status_code, encoded_body)
        return self.url + path

    def server_close(self):
        self.shutdown()
        super().server_close()
