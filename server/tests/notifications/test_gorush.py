import pytest

from kurso.installations.models import Installation
from kurso.notifications.models import OutboxEntry
from tests.factories import post_alert, put_installation
from tests.support import create_identity_headers, get_rows


async def test_ios_notification_has_the_gateway_format(
    run_delivery, gateway, session_factory, fired_alert
):
    await run_delivery()

    (event_id,) = map(str, await get_rows(session_factory, OutboxEntry.event_id))
    assert gateway.notifications == [
        {
            "notif_id": event_id,
            "tokens": ["token"],
            "platform": 1,
            "title": "USD/MXN",
            "message": "Rose to your target of 18. Now 1 USD = 18.1 MXN.",
            "data": {"body": {"eventId": event_id, "alertId": fired_alert["id"]}},
            "priority": "high",
            "sound": "default",
            "topic": "app.kurso",
            "collapse_id": event_id,
        }
    ]


async def test_android_notification_has_a_tag_and_no_topic(client, run_delivery, gateway):
    await put_installation(client, platform="android")

    await run_delivery()

    (notification,) = gateway.notifications
    assert notification["android"] == {
        "notification": {"tag": notification["notif_id"], "channel_id": "alerts"}
    }
    assert "topic" not in notification


@pytest.mark.parametrize(
    ("error", "expected_status", "expected_token"),
    [
        ("Unregistered", "invalid_token", None),
        ("Requested entity was not found.", "invalid_token", None),
        ("ExpiredProviderToken", "pending", "token"),
        ("max capacity reached", "pending", "token"),
    ],
)
async def test_only_a_token_error_removes_the_token(
    run_delivery, gateway, session_factory, error, expected_status, expected_token
):
    gateway.error_by_token["token"] = error

    await run_delivery()

    assert await get_rows(session_factory, OutboxEntry.status) == [expected_status]
    assert await get_rows(session_factory, Installation.push_token) == [expected_token]


@pytest.mark.parametrize("reply", [(500, {}), (400, {"code": 400}), (200, "<html>")])
async def test_unexpected_reply_keeps_the_entry_pending(
    run_delivery, gateway, session_factory, reply
):
    gateway.forced_reply = reply

    await run_delivery()

    assert await get_rows(session_factory, OutboxEntry.status) == ["pending"]


async def test_disabled_platform_does_not_block_the_other(
    client, run_delivery, gateway, session_factory, evaluate_rates
):
    client.headers.update(create_identity_headers())
    await put_installation(client, platform="android")
    await post_alert(client, targetRate="19")
    await evaluate_rates(MXN="19")
    gateway.enabled_platforms = {2}

    await run_delivery()

    entries = await get_rows(session_factory, OutboxEntry)
    assert {entry.target_rate: entry.status for entry in entries} == {
        18: "pending",
        19: "delivered",
    }
