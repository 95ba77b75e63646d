"""The interface between the outbox and a push service."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal, Protocol
from uuid import UUID

from kurso.installations.schemas import Platform
from kurso.notifications.schemas import PushData
from kurso.notifications.text import NotificationText

# The default of gorush's `core.max_notification`, above which it rejects a request.
MAX_BATCH_SIZE = 100

# "failed" concerns one message, and "unavailable" the whole service. Both are retried.
PushOutcome = Literal["delivered", "invalid_token", "failed", "unavailable"]


@dataclass(frozen=True)
class PushMessage:
    token: str
    platform: Platform
    text: NotificationText
    data: PushData


class PushSender(Protocol):
    async def send_messages(self, messages: Sequence[PushMessage]) -> dict[UUID, PushOutcome]:
        """Sends at most MAX_BATCH_SIZE messages and returns each outcome by event id."""
