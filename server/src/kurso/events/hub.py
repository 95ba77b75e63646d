"""Routes events from any process to the WebSocket connections of this one."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from kurso.events.schemas import Event, ReadyEvent
from kurso.installations.models import Installation
from kurso.pubsub import publish_message

EVENT_CHANNEL = "installation_event"
READY_MESSAGE = ReadyEvent(type="ready").model_dump_json()


async def publish_event(session: AsyncSession, installation: Installation, event: Event) -> None:
    payload = f"{installation.install_id_hash.hex()} {event.model_dump_json()}"
    await publish_message(session, EVENT_CHANNEL, payload)


class EventHub:
    """Keys connections by install id hash, because one may open before its installation exists."""

    def __init__(self) -> None:
        self._queues_by_hash: dict[bytes, set[asyncio.Queue[str]]] = {}

    @contextmanager
    def open_queue(self, install_id_hash: bytes) -> Iterator[asyncio.Queue[str]]:
        queue = asyncio.Queue[str]()
        queue.put_nowait(READY_MESSAGE)
        queues = self._queues_by_hash.setdefault(install_id_hash, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_hash[install_id_hash]

    def get_connected_hashes(self) -> list[bytes]:
        return list(self._queues_by_hash)

    def send_message(self, install_id_hash: bytes, message: str) -> None:
        for queue in self._queues_by_hash.get(install_id_hash, ()):
            queue.put_nowait(message)

    async def handle_connect(self) -> None:
        for install_id_hash in self._queues_by_hash:
            self.send_message(install_id_hash, READY_MESSAGE)

    async def handle_message(self, payload: str) -> None:
        hash_text, _, message = payload.partition(" ")
        self.send_message(bytes.fromhex(hash_text), message)
