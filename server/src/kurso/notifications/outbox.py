"""Delivers outbox entries at least once, from any number of workers.

A batch stays locked until its outcomes commit. If the worker dies, PostgreSQL releases the locks
and the entries are still pending.
"""

from collections import Counter
from datetime import datetime, timedelta
from typing import Literal

from sqlalchemy.ext.asyncio import AsyncSession

from kurso.database import SessionFactory
from kurso.installations.repository import remove_push_token
from kurso.notifications.repository import expire_entries, lock_due_entries
from kurso.notifications.schemas import PushData
from kurso.notifications.sender import MAX_BATCH_SIZE, PushMessage, PushOutcome, PushSender
from kurso.notifications.text import create_notification_text

INITIAL_RETRY_SECONDS = 30
MAX_RETRY_SECONDS = 15 * 60
MAX_ENTRY_AGE = timedelta(days=7)

DeliveryOutcome = Literal[PushOutcome, "no_token"]
OutcomeCounts = Counter[DeliveryOutcome]


def get_retry_delay(attempt_count: int) -> timedelta:
    delay_seconds = INITIAL_RETRY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(delay_seconds, MAX_RETRY_SECONDS))


async def deliver_batch(
    session: AsyncSession, sender: PushSender, current_time: datetime
) -> OutcomeCounts:
    rows = await lock_due_entries(session, current_time, MAX_BATCH_SIZE)
    outcome_by_event_id = await sender.send_messages(
        [
            PushMessage(
                installation.push_token,
                installation.push_platform,
                create_notification_text(entry, installation.language),
                PushData(event_id=entry.event_id, alert_id=alert.public_id),
            )
            for entry, alert, installation in rows
            if installation.push_token and installation.push_platform
        ]
    )

    counts = OutcomeCounts()
    for entry, _alert, installation in rows:
        outcome: DeliveryOutcome = outcome_by_event_id.get(entry.event_id, "no_token")
        counts[outcome] += 1
        entry.attempt_count += 1
        if outcome in ("failed", "unavailable"):
            entry.next_attempt_at = current_time + get_retry_delay(entry.attempt_count)
        else:
            entry.status = outcome
        if outcome == "invalid_token":
            await remove_push_token(session, installation)
    return counts


async def drain_outbox(
    session_factory: SessionFactory, sender: PushSender, current_time: datetime
) -> OutcomeCounts:
    """Delivers batches until no entry is due or the push service is unavailable."""
    async with session_factory.begin() as session:
        await expire_entries(session, current_time - MAX_ENTRY_AGE)
    total_counts = OutcomeCounts()
    while True:
        async with session_factory.begin() as session:
            counts = await deliver_batch(session, sender, current_time)
        total_counts += counts
        if not counts or counts["unavailable"]:
            return total_counts
