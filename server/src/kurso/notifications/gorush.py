"""The production PushSender, for a self-hosted gorush gateway."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

import httpx
import structlog
from pydantic import BaseModel, HttpUrl, ValidationError

from kurso.installations.schemas import Platform
from kurso.notifications.sender import PushMessage, PushOutcome

GATEWAY_TIMEOUT_SECONDS = 30
ANDROID_CHANNEL_ID = "alerts"
PLATFORM_NUMBERS: dict[Platform, int] = {"ios": 1, "android": 2}

# gorush forwards only the text of an error: the APNs reason or the FCM message.
INVALID_TOKEN_ERRORS = {
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found.",
    "The registration token is not a valid FCM registration token",
}

logger = structlog.get_logger()


class GatewayFailure(BaseModel):
    # Identifies the message, because gorush masks the token.
    notif_id: UUID
    error: str


class GatewayReply(BaseModel):
    counts: int
    logs: list[GatewayFailure]


class GorushSender:
    def __init__(self, client: httpx.AsyncClient, gateway_url: HttpUrl, bundle_id: str) -> None:
        self._client = client
        self._push_url = f"{str(gateway_url).rstrip('/')}/api/push"
        self._bundle_id = bundle_id

    async def send_messages(self, messages: Sequence[PushMessage]) -> dict[UUID, PushOutcome]:
        # gorush drops a disabled platform's messages and reports that only through `counts`,
        # so each platform gets its own request.
        outcomes: dict[UUID, PushOutcome] = {}
        for platform in PLATFORM_NUMBERS:
            if batch := [message for message in messages if message.platform == platform]:
                outcomes |= await self._send_batch(batch)
        return outcomes

    async def _send_batch(self, messages: list[PushMessage]) -> dict[UUID, PushOutcome]:
        event_ids = [message.data.event_id for message in messages]
        reply = await self._post_messages(messages)
        if reply is None:
            return dict.fromkeys(event_ids, "unavailable")
        if reply.counts != len(messages):
            logger.error("push_platform_disabled", platform=messages[0].platform)
            return dict.fromkeys(event_ids, "failed")

        outcomes: dict[UUID, PushOutcome] = dict.fromkeys(event_ids, "delivered")
        for failure in reply.logs:
            is_token_invalid = failure.error in INVALID_TOKEN_ERRORS
            outcomes[failure.notif_id] = "invalid_token" if is_token_invalid else "failed"
        return outcomes

    async def _post_messages(self, messages: list[PushMessage]) -> GatewayReply | None:
        """Logs no URL or body, because they may hold credentials and tokens."""
        body = {"notifications": [self._encode_message(message) for message in messages]}
        try:
            async with asyncio.timeout(GATEWAY_TIMEOUT_SECONDS):
                response = await self._client.post(self._push_url, json=body, timeout=None)
            if response.is_success:
                return GatewayReply.model_validate_json(response.content)
            logger.warning("push_gateway_failed", status_code=response.status_code)
        except (httpx.RequestError, TimeoutError, ValidationError) as error:
            logger.warning("push_gateway_failed", error_type=type(error).__name__)
        return None

    def _encode_message(self, message: PushMessage) -> dict[str, object]:
        event_id = str(message.data.event_id)
        notification: dict[str, object] = {
            "notif_id": event_id,
            "tokens": [message.token],
            "platform": PLATFORM_NUMBERS[message.platform],
            "title": message.text.title,
            "message": message.text.body,
            # expo-notifications reads a remote notification's data from the `body` key.
            "data": {"body": message.data.model_dump(mode="json")},
            "priority": "high",
            "sound": "default",
        }
        # With the collapse id or tag, a repeated delivery replaces the first on the device.
        if message.platform == "ios":
            # On Android, `topic` would broadcast to an FCM topic.
            return notification | {"topic": self._bundle_id, "collapse_id": event_id}
        display_options = {"tag": event_id, "channel_id": ANDROID_CHANNEL_ID}
        return notification | {"android": {"notification": display_options}}
