from datetime import datetime

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.pubsub import publish_message
from kurso.rates.models import Snapshot, SnapshotRate
from kurso.rates.rate import Rate, RatesByCode

SNAPSHOT_CHANNEL = "snapshot_saved"


async def lock_snapshots(session: AsyncSession) -> None:
    """Blocks other snapshot writers until the transaction of `session` ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(SNAPSHOT_CHANNEL))))


async def get_latest_snapshot(session: AsyncSession) -> Snapshot | None:
    return await session.scalar(select(Snapshot).order_by(Snapshot.id.desc()).limit(1))


async def get_snapshot_rates(session: AsyncSession, snapshot_id: int) -> RatesByCode:
    rows = await session.execute(
        select(SnapshotRate.asset_code, SnapshotRate.units_per_usd, SnapshotRate.published_at)
        .where(SnapshotRate.snapshot_id == snapshot_id)
        .order_by(SnapshotRate.asset_code)
    )
    return {code: Rate(units_per_usd, published_at) for code, units_per_usd, published_at in rows}


async def get_latest_rates(session: AsyncSession) -> RatesByCode:
    snapshot = await get_latest_snapshot(session)
    return await get_snapshot_rates(session, snapshot.id) if snapshot else {}


async def save_snapshot(session: AsyncSession, rates: RatesByCode, fetched_at: datetime) -> None:
    snapshot = Snapshot(fetched_at=fetched_at)
    session.add(snapshot)
    await session.flush()
    await session.execute(
        insert(SnapshotRate),
        [
            {
                "snapshot_id": snapshot.id,
                "asset_code": code,
                "units_per_usd": rate.units_per_usd,
                "published_at": rate.published_at,
            }
            for code, rate in rates.items()
        ],
    )
    await publish_message(session, SNAPSHOT_CHANNEL)
