import asyncio

import pytest

from kurso.app import create_app
from kurso.settings import Settings
from tests.entitlements.store import Store, get_timestamp
from tests.factories import create_alert_body, post_store_notification, verify_receipt
from tests.support import create_identity_headers, get_error, open_client

REFUND = {"revocationDate": get_timestamp(1), "signedDate": get_timestamp(1)}
RENEWAL = {"purchaseDate": get_timestamp(30), "expiresDate": get_timestamp(60)}


async def test_valid_receipt_grants_premium(client, store):
    assert await verify_receipt(client, store.sign_transaction()) == {
        "premium": True,
        "plan": "individual",
        "status": "active",
        "productId": "kurso.individual.monthly",
        "expiresAt": "2027-02-07T12:00:00Z",
        "isFamilyShared": False,
        "verifiedAt": "2027-01-08T12:00:00Z",
    }


async def test_family_member_inherits_the_family_plan(client, store):
    receipt = store.sign_transaction(
        productId="kurso.family.yearly", inAppOwnershipType="FAMILY_SHARED"
    )

    entitlement = await verify_receipt(client, receipt)

    assert (entitlement["plan"], entitlement["isFamilyShared"]) == ("family", True)


@pytest.mark.parametrize(
    ("create_receipt", "expected_status"),
    [
        (lambda store: store.sign_transaction(expiresDate=get_timestamp(0)), "expired"),
        (lambda store: store.sign_transaction(**REFUND), "revoked"),
        (lambda store: store.sign_transaction(bundleId="app.other"), "invalid"),
        (lambda _store: Store().sign_transaction(), "invalid"),
    ],
    ids=["expired", "revoked", "other app", "forged"],
)
async def test_unusable_receipt_grants_nothing(client, store, create_receipt, expected_status):
    entitlement = await verify_receipt(client, create_receipt(store))
    response = await client.post("/alerts", json=create_alert_body(quote="EUR"))

    assert (entitlement["premium"], entitlement["plan"]) == (False, "none")
    assert entitlement["status"] == expected_status
    assert get_error(response) == (403, "premium_required")


async def test_unconfigured_server_decides_nothing(database_url, store):
    async with open_client(create_app(Settings(database_url=database_url))) as client:
        response = await client.post(
            "/entitlement/verify",
            json={"receipt": store.sign_transaction()},
            headers=create_identity_headers(),
        )

    assert get_error(response) == (503, "verification_unavailable")


async def test_one_receipt_serves_concurrent_installations(client, store):
    receipt = store.sign_transaction()

    entitlements = await asyncio.gather(
        *(verify_receipt(client, receipt, create_identity_headers()) for _ in range(3))
    )

    assert [entitlement["premium"] for entitlement in entitlements] == [True] * 3


async def test_refunded_receipt_cannot_be_replayed_after_erasure(client, store):
    receipt = store.sign_transaction()
    await verify_receipt(client, receipt)
    await post_store_notification(client, store.sign_notification("REFUND", **REFUND))
    await client.delete("/installation")

    assert (await verify_receipt(client, receipt))["status"] == "revoked"


async def test_refund_may_precede_the_first_verification(client, store):
    await post_store_notification(client, store.sign_notification("REFUND", **REFUND))

    assert (await verify_receipt(client, store.sign_transaction()))["status"] == "revoked"


async def test_reversed_refund_restores_premium(client, store):
    reversal = store.sign_notification("REFUND_REVERSED", signedDate=get_timestamp(2))
    await post_store_notification(client, store.sign_notification("REFUND", **REFUND))

    await post_store_notification(client, reversal)

    assert (await verify_receipt(client, store.sign_transaction()))["premium"]


async def test_refund_of_an_earlier_period_keeps_the_renewal(client, store):
    await post_store_notification(client, store.sign_notification("DID_RENEW", **RENEWAL))

    await post_store_notification(client, store.sign_notification("REFUND", **REFUND))

    entitlement = await verify_receipt(client, store.sign_transaction())
    assert (entitlement["status"], entitlement["expiresAt"]) == ("active", "2027-03-09T12:00:00Z")


async def test_forged_notification_changes_nothing(client, store):
    response = await post_store_notification(client, Store().sign_notification("REFUND", **REFUND))

    assert get_error(response) == (400, "invalid_request")
    assert (await verify_receipt(client, store.sign_transaction()))["premium"]


async def test_notification_without_a_transaction_is_acknowledged(client, store):
    payload = store.sign_payload({"notificationType": "TEST", "data": {"bundleId": "app.kurso"}})

    assert (await post_store_notification(client, payload)).status_code == 204
