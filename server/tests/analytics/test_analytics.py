import pytest

from kurso.analytics.models import AnalyticsEvent
from tests.support import count_rows

EVENT = {"name": "app_opened", "occurredAt": "2027-01-08T12:00:00Z"}


async def test_consented_events_are_stored(client, session_factory):
    await client.post("/analytics/events", json={"consent": "granted", "events": [EVENT, EVENT]})

    assert await count_rows(session_factory, AnalyticsEvent) == 2


@pytest.mark.parametrize(
    "body",
    [
        pytest.param({"events": [EVENT]}, id="missing consent"),
        pytest.param({"consent": "denied", "events": [EVENT]}, id="denied consent"),
        pytest.param({"consent": "granted", "events": [EVENT | {"amount": 5}]}, id="amount"),
        pytest.param({"consent": "granted", "events": [EVENT | {"name": "5 USD"}]}, id="free text"),
    ],
)
async def test_invalid_batch_is_rejected(client, body):
    assert (await client.post("/analytics/events", json=body)).status_code == 422


async def test_events_are_erased_with_the_installation(client, session_factory):
    await client.post("/analytics/events", json={"consent": "granted", "events": [EVENT]})

    await client.delete("/installation")

    assert await count_rows(session_factory, AnalyticsEvent) == 0
