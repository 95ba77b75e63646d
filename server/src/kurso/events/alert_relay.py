"""Turns one evaluation's outbox entries into events for the connected installations.

An evaluation publishes only its time, however many alerts it fired.
"""

from datetime import datetime

from sqlalchemy import ARRAY, LargeBinary, any_, literal

from kurso.database import SessionFactory
from kurso.events.hub import EventHub
from kurso.events.schemas import AlertFiredEvent
from kurso.installations.models import Installation
from kurso.notifications.models import OutboxEntry
from kurso.notifications.repository import select_entries
from kurso.notifications.text import create_notification_text


class AlertRelay:
    def __init__(self, session_factory: SessionFactory, hub: EventHub) -> None:
        self._session_factory = session_factory
        self._hub = hub

    async def handle_connect(self) -> None:
        """Replays nothing: the hub's `ready` event makes clients reload their alerts."""

    async def handle_message(self, payload: str) -> None:
        hashes = self._hub.get_connected_hashes()
        if not hashes:
            return
        async with self._session_factory() as session:
            rows = await session.execute(
                select_entries().where(
                    OutboxEntry.fired_at == datetime.fromisoformat(payload),
                    Installation.install_id_hash == any_(literal(hashes, ARRAY(LargeBinary))),
                )
            )
            for entry, alert, installation in rows:
                text = create_notification_text(entry, installation.language)
                event = AlertFiredEvent(
                    type="alertFired",
                    event_id=entry.event_id,
                    alert_id=alert.public_id,
                    # An alert that has just fired is not locked.
                    alert=alert.to_response(is_premium=True),
                    rate=entry.rate,
                    title=text.title,
                    body=text.body,
                )
                self._hub.send_message(installation.install_id_hash, event.model_dump_json())
