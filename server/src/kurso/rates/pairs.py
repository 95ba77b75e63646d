"""Cross rates of the latest snapshot.

PostgreSQL does every division, so a stored rate equals the one that it is later compared with.
"""

from collections.abc import Collection
from decimal import Decimal
from functools import cache

from sqlalchemy import Select, Text, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kurso.database import unnest_rows
from kurso.rates.models import Snapshot, SnapshotRate

# The base and quote codes.
Pair = tuple[str, str]


@cache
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


async def get_pair_rates(session: AsyncSession, pairs: Collection[Pair]) -> dict[Pair, Decimal]:
    """Omits a pair that has no rate."""
    rates = select_pair_rates().subquery()
    requested = unnest_rows(list(pairs), base=Text(), quote=Text())
    rows = await session.execute(
        select(rates).join(
            requested, (requested.c.base == rates.c.base) & (requested.c.quote == rates.c.quote)
        )
    )
    return {(base, quote): rate for base, quote, rate in rows}
