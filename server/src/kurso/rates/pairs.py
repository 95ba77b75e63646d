"""Cross rates of the latest snapshot.

PostgreSQL does every division, so a stored rate equals the one that it is later compared with.
"""

from decimal import Decimal

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kurso.rates.models import Snapshot, SnapshotRate


def select_pair_rates() -> Select[str, str, Decimal]:
    """Selects `base`, `quote` and `rate` (quote per base) for every pair."""
    base, quote = aliased(SnapshotRate), aliased(SnapshotRate)
    return (
        select(
            base.asset_code.label("base"),
            quote.asset_code.label("quote"),
            (quote.units_per_usd / base.units_per_usd).label("rate"),
        )
        .join_from(base, quote, base.snapshot_id == quote.snapshot_id)
        .where(base.snapshot_id == select(func.max(Snapshot.id)).scalar_subquery())
    )


async def get_pair_rate(session: AsyncSession, base: str, quote: str) -> Decimal | None:
    pairs = select_pair_rates().subquery()
    rate: Decimal | None = await session.scalar(
        select(pairs.c.rate).where(pairs.c.base == base, pairs.c.quote == quote)
    )
    return rate
