import pytest
from sqlalchemy import delete

from kurso.events.hub import EVENT_CHANNEL
from kurso.pubsub import publish_message
from kurso.rates.models import Snapshot
from tests.support import disconnect_listeners, open_client, store_rates, wait_until


@pytest.fixture
async def loaded_client(app, session_factory):
    await store_rates(session_factory, MXN="17.1", BTC="0.0000154000000000051")
    async with open_client(app) as client:
        yield client


async def wait_for_new_snapshot(client):
    async def has_new_rate():
        return (await client.get("/rates")).json()["rates"]["MXN"] != 17.1

    await wait_until(has_new_rate)
    return (await client.get("/rates")).json()


async def test_snapshot_has_rates_to_12_significant_digits(loaded_client):
    response = await loaded_client.get("/rates")

    assert response.json() == {
        "base": "USD",
        "rates": {"BTC": 0.0000154, "MXN": 17.1, "USD": 1},
        "publishedAt": dict.fromkeys(["BTC", "MXN", "USD"], "2027-01-08T12:00:00Z"),
        "fetchedAt": "2027-01-08T12:00:00Z",
        "source": "backend",
    }


async def test_returns_503_before_the_first_snapshot(client):
    response = await client.get("/rates")

    assert (response.status_code, response.json()["code"]) == (503, "rates_unavailable")


async def test_matching_etag_returns_304(loaded_client):
    etag = (await loaded_client.get("/rates")).headers["ETag"]

    response = await loaded_client.get("/rates", headers={"If-None-Match": etag})

    assert response.status_code == 304


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
async def test_encoding_follows_the_request(loaded_client, accepted, expected):
    response = await loaded_client.get("/rates", headers={"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected


async def test_snapshot_is_served_from_memory(loaded_client, session_factory):
    async with session_factory.begin() as session:
        await session.execute(delete(Snapshot))

    assert (await loaded_client.get("/rates")).json()["rates"]["MXN"] == 17.1


async def test_new_snapshot_reaches_a_running_process(loaded_client, session_factory):
    await store_rates(session_factory, MXN="18")

    assert (await wait_for_new_snapshot(loaded_client))["rates"]["MXN"] == 18


async def test_snapshot_saved_while_disconnected_is_loaded(loaded_client, session_factory):
    await disconnect_listeners(session_factory)

    await store_rates(session_factory, MXN="18")

    assert (await wait_for_new_snapshot(loaded_client))["rates"]["MXN"] == 18


async def test_failed_subscriber_does_not_stop_updates(loaded_client, session_factory):
    async with session_factory.begin() as session:
        await publish_message(session, EVENT_CHANNEL, "malformed payload")

    await store_rates(session_factory, MXN="18")

    assert (await wait_for_new_snapshot(loaded_client))["rates"]["MXN"] == 18
