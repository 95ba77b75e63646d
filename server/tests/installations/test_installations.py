import asyncio
import hashlib

import pytest
from sqlalchemy import select

from kurso.installations.models import Installation
from tests.support import count_rows, create_identity_headers

BODY = {"language": "es", "timeZone": "America/Mexico_City"}


async def get_only_installation(session_factory):
    async with session_factory() as session:
        return (await session.scalars(select(Installation))).one()


async def test_first_write_creates_the_installation(client, session_factory):
    await client.put("/installation", json=BODY)

    installation = await get_only_installation(session_factory)
    assert (installation.language, installation.time_zone) == ("es", "America/Mexico_City")


async def test_install_id_is_stored_hashed(client, session_factory, install_id):
    await client.put("/installation", json=BODY)

    installation = await get_only_installation(session_factory)
    assert installation.install_id_hash == hashlib.sha256(install_id.bytes).digest()


async def test_concurrent_first_writes_create_one_row(client, session_factory):
    responses = await asyncio.gather(*(client.put("/installation", json=BODY) for _ in range(5)))

    assert {response.status_code for response in responses} == {204}
    assert await count_rows(session_factory, Installation) == 1


@pytest.mark.parametrize("path", ["/rates", "/assets"])
async def test_read_creates_no_installation(client, session_factory, path):
    await client.get(path)

    assert await count_rows(session_factory, Installation) == 0


@pytest.mark.parametrize("header_value", ["", "not-a-uuid"])
async def test_invalid_install_id_is_unauthorized(client, header_value):
    response = await client.put("/installation", json=BODY, headers={"X-Install-Id": header_value})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_rejected_write_creates_no_installation(client, session_factory):
    response = await client.put("/installation", json=BODY | {"timeZone": "Mars/Olympus"})

    assert response.status_code == 422
    assert await count_rows(session_factory, Installation) == 0


async def test_delete_erases_only_the_caller(client, session_factory):
    other_headers = create_identity_headers()
    await client.put("/installation", json=BODY)
    await client.put("/installation", json=BODY | {"language": "ru"}, headers=other_headers)

    await client.delete("/installation")

    assert (await get_only_installation(session_factory)).language == "ru"


async def test_delete_succeeds_when_nothing_is_stored(client):
    assert (await client.delete("/installation")).status_code == 204


@pytest.mark.parametrize(("changes", "expected"), [({}, "a1:b2"), ({"push": None}, None)])
async def test_push_token_is_removed_only_by_null(client, session_factory, changes, expected):
    await client.put("/installation", json=BODY | {"push": {"token": "a1:b2", "platform": "ios"}})

    await client.put("/installation", json=BODY | changes)

    assert (await get_only_installation(session_factory)).push_token == expected


@pytest.mark.parametrize("token", ["", "a\0b", "../a", "a" * 4097], ids=len)
async def test_malformed_push_token_is_rejected(client, token):
    body = BODY | {"push": {"token": token, "platform": "ios"}}

    assert (await client.put("/installation", json=body)).status_code == 422
