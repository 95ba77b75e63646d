import asyncio
from collections import Counter
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
from fastapi import Request
from sqlalchemy import update

from kurso.app import create_app
from kurso.installations.models import Installation
from kurso.settings import Settings
from kurso.throttling.client_network import get_client_network
from kurso.throttling.models import RequestCounter
from tests.support import (
    count_rows,
    create_identity_headers,
    get_error,
    get_rows,
    open_client,
    serve_app,
)

BODY = {"language": "en", "timeZone": "UTC"}


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, new_installations_per_hour=2)


@pytest.fixture
def set_write_count(client, session_factory):
    async def update_counter(write_count):
        await client.put("/installation", json=BODY)
        statement = update(RequestCounter).where(RequestCounter.limit_name == "writes")
        async with session_factory.begin() as session:
            await session.execute(statement.values(request_count=write_count))

    return update_counter


def create_installation(client, headers=None):
    return client.put(
        "/installation", json=BODY, headers=create_identity_headers() | (headers or {})
    )


async def test_120_writes_are_shared_by_api_processes(client, settings, clock, set_write_count):
    await set_write_count(117)
    second_app = create_app(settings, clock=lambda: clock.current_time)

    async with open_client(second_app) as second_client:
        second_client.headers = client.headers
        responses = await asyncio.gather(
            *(sender.put("/installation", json=BODY) for sender in [client, second_client] * 3)
        )

    assert Counter(response.status_code for response in responses) == {204: 3, 429: 3}


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/alerts"),
        ("PATCH", "/alerts/{id}"),
        ("DELETE", "/alerts/{id}"),
        ("POST", "/analytics/events"),
        ("POST", "/entitlement/verify"),
    ],
)
async def test_every_write_is_limited(client, set_write_count, method, path):
    await set_write_count(120)

    response = await client.request(method, path.format(id=uuid4()))

    assert get_error(response) == (429, "too_many_requests")


@pytest.mark.parametrize(("method", "path"), [("GET", "/alerts"), ("DELETE", "/installation")])
async def test_reads_and_erasure_are_not_limited(client, set_write_count, method, path):
    await set_write_count(120)

    assert (await client.request(method, path)).is_success


async def test_refused_write_changes_nothing(client, set_write_count, session_factory):
    await set_write_count(120)

    await client.put("/installation", json=BODY | {"language": "ru"})

    assert await get_rows(session_factory, Installation.language) == ["en"]


async def test_retry_after_is_the_rest_of_the_window(client, set_write_count, clock):
    await set_write_count(120)
    clock.current_time += timedelta(seconds=20.5)

    assert (await client.put("/installation", json=BODY)).headers["Retry-After"] == "40"


async def test_write_limit_resets_after_a_minute(client, set_write_count, clock):
    await set_write_count(120)
    clock.current_time += timedelta(minutes=1)

    assert (await client.put("/installation", json=BODY)).is_success


async def test_write_limit_is_per_installation(client, set_write_count):
    await set_write_count(120)

    assert (await create_installation(client)).is_success


async def test_new_installations_are_limited_per_address(client, session_factory):
    responses = [await create_installation(client) for _ in range(3)]

    assert responses[2].headers["Retry-After"] == "3600"
    assert await count_rows(session_factory, Installation) == 2


async def test_address_limit_does_not_affect_existing_installations(client):
    await client.put("/installation", json=BODY)
    await create_installation(client)

    assert (await client.put("/installation", json=BODY)).is_success


async def test_client_address_comes_from_a_local_proxy(app, session_factory):
    client_addresses = ["192.0.2.1", "192.0.2.1", "192.0.2.2", "192.0.2.1"]

    async with (
        serve_app(app) as address,
        httpx.AsyncClient(base_url=f"http://{address}", trust_env=False, timeout=None) as client,
    ):
        responses = [
            await create_installation(client, {"X-Forwarded-For": client_address})
            for client_address in client_addresses
        ]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


@pytest.mark.parametrize(
    ("client_address", "expected_network"),
    [
        (("192.0.2.1", 1), "192.0.2.1"),
        (("::ffff:192.0.2.1", 1), "192.0.2.1"),
        (("2001:db8:0:1:2:3:4:5", 1), "2001:db8:0:1::/64"),
        (None, "unknown"),
    ],
)
def test_client_network(client_address, expected_network):
    request = Request({"type": "http", "client": client_address})

    assert get_client_network(request) == expected_network
