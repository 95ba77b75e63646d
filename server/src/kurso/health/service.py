from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from kurso.assets.catalogue import LISTED_CODES
from kurso.health.models import SCHEDULER_COMPONENT, Heartbeat
from kurso.health.schemas import Health
from kurso.notifications.repository import summarize_pending_entries
from kurso.rates.merge import MAX_FRESH_AGE
from kurso.rates.quarantine_service import get_moves
from kurso.rates.repository import get_latest_snapshot, get_snapshot_rates


async def measure_health(session: AsyncSession, current_time: datetime) -> Health:
    def get_age_seconds(time: datetime) -> int:
        return int((current_time - time).total_seconds())

    snapshot = await get_latest_snapshot(session)
    rates = await get_snapshot_rates(session, snapshot.id) if snapshot else {}
    pending_count, oldest_firing_time = await summarize_pending_entries(session)
    heartbeat = await session.get(Heartbeat, SCHEDULER_COMPONENT)
    return Health(
        database="ok",
        rate_age_seconds=get_age_seconds(snapshot.fetched_at) if snapshot else None,
        stale_assets=[
            code
            for code, rate in rates.items()
            if code in LISTED_CODES and current_time - rate.published_at > MAX_FRESH_AGE
        ],
        quarantined_assets=[move.asset_code for move in await get_moves(session, "pending")],
        outbox_depth=pending_count,
        outbox_age_seconds=get_age_seconds(oldest_firing_time) if oldest_firing_time else None,
        heartbeat_age_seconds=get_age_seconds(heartbeat.recorded_at) if heartbeat else None,
    )
