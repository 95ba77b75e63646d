"""Request bodies, and the requests that arrange a test's state."""

import json
from datetime import timedelta
from uuid import uuid4

from tests.support import CURRENT_TIME

EXPIRY_TIME = CURRENT_TIME + timedelta(days=30)


def create_alert_body(**fields):
    """Returns, unless `fields` change it, a once alert for USD/MXN above 18."""
    rule = {"base": "USD", "quote": "MXN", "type": "once", "targetRate": "18", "direction": "above"}
    return {"id": str(uuid4()), "state": "active", **rule, **fields}


async def post_alert(client, **fields):
    response = await client.post("/alerts", json=create_alert_body(**fields))
    return response.raise_for_status().json()


async def patch_alert(client, alert, **fields):
    return await client.patch(f"/alerts/{alert['serverId']}", json=fields)


async def get_alerts(client):
    return (await client.get("/alerts")).raise_for_status().json()


async def put_installation(client, token="token", platform="ios", **fields):
    body = {"language": "en", "timeZone": "UTC", "push": {"token": token, "platform": platform}}
    (await client.put("/installation", json=body | fields)).raise_for_status()


def create_fake_receipt(expires_at=EXPIRY_TIME, **fields):
    defaults = {"productId": "kurso.individual.monthly", "originalTransactionId": "1"}
    return "fake:" + json.dumps(defaults | {"expiresAt": expires_at.isoformat()} | fields)


async def verify_receipt(client, receipt, headers=None):
    response = await client.post("/entitlement/verify", json={"receipt": receipt}, headers=headers)
    return response.raise_for_status().json()


async def post_store_notification(client, signed_payload):
    return await client.post("/entitlement/notifications", json={"signedPayload": signed_payload})
