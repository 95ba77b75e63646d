from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Row, Select, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.alerts.models import Alert
from kurso.installations.models import Installation
from kurso.notifications.models import OutboxEntry

# The payload is the `fired_at` of the new entries, in ISO 8601.
OUTBOX_CHANNEL = "alerts_fired"

# Inlined, because a generic plan cannot match the partial index against a parameter.
IS_PENDING = OutboxEntry.status == literal("pending", literal_execute=True)


def select_entries() -> Select[OutboxEntry, Alert, Installation]:
    return select(OutboxEntry, Alert, Installation).join_from(OutboxEntry, Alert).join(Installation)


async def lock_due_entries(
    session: AsyncSession, current_time: datetime, limit: int
) -> Sequence[Row[OutboxEntry, Alert, Installation]]:
    """Locks the oldest due entries that no other worker holds."""
    rows = await session.execute(
        select_entries()
        .where(IS_PENDING, OutboxEntry.next_attempt_at <= current_time)
        .order_by(OutboxEntry.next_attempt_at)
        .limit(limit)
        .with_for_update(of=OutboxEntry, skip_locked=True)
    )
    return rows.all()


async def expire_entries(session: AsyncSession, fired_before: datetime) -> None:
    await session.execute(
        update(OutboxEntry)
        .where(IS_PENDING, OutboxEntry.fired_at < fired_before)
        .values(status="expired")
    )


async def summarize_pending_entries(session: AsyncSession) -> tuple[int, datetime | None]:
    """Returns their count and their earliest `fired_at`."""
    query = select(func.count(), func.min(OutboxEntry.fired_at)).where(IS_PENDING)
    pending_count, oldest_firing_time = (await session.execute(query)).one()
    return pending_count, oldest_firing_time
