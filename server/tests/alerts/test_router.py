import asyncio

import pytest

from kurso.alerts.models import Alert
from kurso.notifications.models import OutboxEntry
from tests.factories import create_alert_body, get_alerts, patch_alert, post_alert
from tests.support import count_rows, create_identity_headers, get_error

pytestmark = pytest.mark.usefixtures("evaluate_rates")


async def test_created_alert_has_the_current_rate(client):
    body = create_alert_body()

    response = await client.post("/alerts", json=body)

    assert response.json() == body | {
        "serverId": body["id"],
        "thresholdPct": None,
        "timeOfDay": None,
        "refRate": "17.9",
        "lastFiredAt": None,
        "isTargetPassed": False,
        "isLocked": False,
    }


async def test_small_target_returns_without_an_exponent(client):
    await post_alert(client, quote="BTC", targetRate="0.00000001")

    assert (await get_alerts(client))[0]["targetRate"] == "0.00000001"


@pytest.mark.parametrize("fields", [{"targetRate": "17.9"}, {"direction": "below"}])
async def test_reply_reports_a_passed_target(client, fields):
    assert (await post_alert(client, **fields))["isTargetPassed"]


async def test_concurrent_retries_create_one_alert(client):
    body = create_alert_body()

    alerts = await asyncio.gather(*(post_alert(client, **body) for _ in range(4)))

    assert await get_alerts(client) == alerts[:1]


async def test_retry_does_not_reactivate_a_fired_alert(client, evaluate_rates):
    alert = await post_alert(client)
    await evaluate_rates(MXN="18.1")

    assert (await post_alert(client, id=alert["id"]))["state"] == "fired"


async def test_post_replaces_the_rule_of_the_same_id(client):
    alert = await post_alert(client)

    await post_alert(client, id=alert["id"], targetRate="19")

    assert await get_alerts(client) == [alert | {"targetRate": "19"}]


@pytest.mark.parametrize(
    ("changes", "expected_rate"),
    [({"state": "active"}, "17"), ({"targetRate": "19"}, "17"), ({"targetRate": "18.0"}, "17.9")],
)
async def test_only_a_resume_or_edit_resets_ref_rate(
    client, evaluate_rates, changes, expected_rate
):
    alert = await post_alert(client, state="paused")
    await evaluate_rates(MXN="17")

    assert (await patch_alert(client, alert, **changes)).json()["refRate"] == expected_rate


async def test_edit_reactivates_a_fired_alert(client, evaluate_rates):
    alert = await post_alert(client)
    await evaluate_rates(MXN="18.1")

    assert (await patch_alert(client, alert, targetRate="19")).json()["state"] == "active"


async def test_type_change_clears_the_previous_fields(client):
    alert = await post_alert(client)
    changes = {"type": "percent", "thresholdPct": "5"}

    response = await patch_alert(client, alert, **changes)

    assert response.json() == alert | changes | {"targetRate": None, "direction": None}


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"quote": "USD"}, "must differ"),
        ({"quote": "M\0N"}, "unknown asset"),
        ({"type": "percent"}, "thresholdPct is required"),
        ({"type": "daily", "timeOfDay": "24:00"}, "timeOfDay"),
        ({"targetRate": "0"}, "greater than 0"),
        ({"targetRate": "NaN"}, "finite"),
        ({"targetRate": "1e999999"}, "less than"),
        ({"targetRate": "1." + "0" * 20_000}, "decimal places"),
        ({"state": "fired"}, "state"),
    ],
)
async def test_invalid_edit_changes_nothing(client, changes, expected_message):
    alert = await post_alert(client)

    response = await patch_alert(client, alert, **changes)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]
    assert await get_alerts(client) == [alert]


async def test_pair_without_a_rate_is_rejected(client):
    response = await client.post("/alerts", json=create_alert_body(quote="RUB"))

    assert get_error(response) == (409, "pair_unavailable")


async def test_limit_of_100_holds_for_concurrent_requests(client):
    for _ in range(99):
        await post_alert(client)

    responses = await asyncio.gather(
        *(client.post("/alerts", json=create_alert_body()) for _ in range(3))
    )

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "alert_limit_reached")] * 2


async def test_delete_is_idempotent(client):
    path = f"/alerts/{(await post_alert(client))['serverId']}"

    assert [(await client.delete(path)).status_code for _ in range(2)] == [204, 204]
    assert await get_alerts(client) == []


async def test_installation_lists_only_its_own_alerts(client):
    await client.post("/alerts", json=create_alert_body(), headers=create_identity_headers())
    alert = await post_alert(client)

    assert await get_alerts(client) == [alert]


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [("POST", "/alerts", 200), ("PATCH", "/alerts/{id}", 404), ("DELETE", "/alerts/{id}", 204)],
)
async def test_other_installation_cannot_change_an_alert(client, method, path, expected_status):
    alert = await post_alert(client)
    headers = create_identity_headers()
    await client.post("/alerts", json=create_alert_body(), headers=headers)

    response = await client.request(
        method, path.format(**alert), json=alert | {"state": "paused"}, headers=headers
    )

    assert response.status_code == expected_status
    assert await get_alerts(client) == [alert]


async def test_list_requires_an_install_id(client):
    del client.headers["X-Install-Id"]

    assert get_error(await client.get("/alerts")) == (401, "unauthorized")


@pytest.mark.parametrize("model", [Alert, OutboxEntry])
async def test_erasure_removes_alert_data(client, session_factory, evaluate_rates, model):
    await post_alert(client)
    await evaluate_rates(MXN="18.1")

    await client.delete("/installation")

    assert await count_rows(session_factory, model) == 0
