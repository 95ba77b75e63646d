from datetime import timedelta

import pytest

from tests.factories import (
    EXPIRY_TIME,
    create_alert_body,
    create_fake_receipt,
    get_alerts,
    patch_alert,
    post_alert,
    post_store_notification,
    verify_receipt,
)
from tests.support import get_error

RENEWED_EXPIRY_TIME = EXPIRY_TIME + timedelta(days=30)


@pytest.fixture
async def premium_alert(client, evaluate_rates):
    await verify_receipt(client, create_fake_receipt())
    return await post_alert(client, quote="EUR", type="percent", thresholdPct="5")


@pytest.fixture
def locked_alert(premium_alert, clock):
    clock.current_time = EXPIRY_TIME
    return premium_alert


@pytest.mark.parametrize("fields", [{"base": "EUR"}, {"quote": "EUR", "state": "paused"}])
async def test_free_tier_cannot_create_a_premium_pair(client, fields):
    response = await client.post("/alerts", json=create_alert_body(**fields))

    assert get_error(response) == (403, "premium_required")


async def test_free_tier_cannot_edit_into_a_premium_pair(client, evaluate_rates):
    alert = await post_alert(client)

    assert get_error(await patch_alert(client, alert, quote="EUR")) == (403, "premium_required")
    assert await get_alerts(client) == [alert]


async def test_lapse_locks_the_alert_and_deletes_nothing(client, locked_alert, evaluate_rates):
    await evaluate_rates(EUR="1")

    assert await get_alerts(client) == [locked_alert | {"isLocked": True}]


async def test_locked_alert_can_be_paused_but_not_resumed(client, locked_alert):
    assert (await patch_alert(client, locked_alert, state="paused")).status_code == 200
    assert (await patch_alert(client, locked_alert, state="active")).status_code == 403


async def test_renewal_notice_keeps_the_alert_running(client, clock, premium_alert, evaluate_rates):
    await post_store_notification(client, create_fake_receipt(RENEWED_EXPIRY_TIME))
    clock.current_time = EXPIRY_TIME

    assert await evaluate_rates(EUR="1") == 1


async def test_refund_notice_stops_the_alert(client, premium_alert, evaluate_rates):
    await post_store_notification(client, create_fake_receipt(revokedAt="2027-01-08T12:00:00Z"))

    assert await evaluate_rates(EUR="1") == 0


@pytest.mark.parametrize(
    ("send_receipt", "subscription_id"),
    [(verify_receipt, "1"), (verify_receipt, "2"), (post_store_notification, "1")],
)
async def test_renewal_resumes_from_the_current_rate(
    client, locked_alert, evaluate_rates, send_receipt, subscription_id
):
    await evaluate_rates(EUR="1")

    await send_receipt(
        client, create_fake_receipt(RENEWED_EXPIRY_TIME, originalTransactionId=subscription_id)
    )

    assert [await evaluate_rates(EUR=rate) for rate in ("1.04", "1.05")] == [0, 1]
