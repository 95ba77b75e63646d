from kurso.installations.models import Installation
from kurso.throttling.models import RequestCounter
from tests.factories import create_fake_receipt, put_installation
from tests.support import count_rows, get_rows


def verify_without_creation(client):
    body = {"receipt": create_fake_receipt(), "mayCreateInstallation": False}
    return client.post("/entitlement/verify", json=body)


async def test_premium_is_confirmed_without_an_installation(client, session_factory):
    response = await verify_without_creation(client)

    assert response.json()["premium"]
    assert await count_rows(session_factory, Installation) == 0


async def test_existing_installation_is_linked(client, session_factory):
    await put_installation(client)

    await verify_without_creation(client)

    assert await get_rows(session_factory, Installation.subscription_id) == ["1"]


async def test_request_counts_against_the_client_address(client, session_factory):
    await verify_without_creation(client)

    assert await get_rows(session_factory, RequestCounter.caller_key) == ["127.0.0.1"]
