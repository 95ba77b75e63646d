from collections.abc import Sequence
from datetime import date

from sqlalchemy import Date, Numeric, Text, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.database import unnest_rows
from kurso.history.close import Close, ClosesByDate
from kurso.history.models import CompletedBackfill, DailyClose
from kurso.pubsub import publish_message

CLOSES_CHANNEL = "closes_saved"


async def save_closes(session: AsyncSession, closes: Sequence[Close], *, overwrite: bool) -> None:
    """Stores `closes`, which must be unique by asset and date."""
    if not closes:
        return
    # Sorted, so that concurrent writers lock rows in the same order.
    rows = unnest_rows(sorted(closes), asset_code=Text(), date=Date(), usd_per_unit=Numeric())
    statement = insert(DailyClose).from_select(Close._fields, select(rows))
    if overwrite:
        statement = statement.on_conflict_do_update(
            index_elements=[DailyClose.asset_code, DailyClose.date],
            set_={"usd_per_unit": statement.excluded.usd_per_unit},
        )
    else:
        statement = statement.on_conflict_do_nothing()
    await session.execute(statement)
    await publish_message(session, CLOSES_CHANNEL)


async def get_closes(
    session: AsyncSession, asset_code: str, start_date: date, current_date: date
) -> ClosesByDate:
    """Returns the closes of completed days, from the last one on or before `start_date`."""
    is_completed = (DailyClose.asset_code == asset_code) & (DailyClose.date < current_date)
    first_date = (
        select(func.coalesce(func.max(DailyClose.date), start_date))
        .where(is_completed, DailyClose.date <= start_date)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(DailyClose.date, DailyClose.usd_per_unit).where(
            is_completed, DailyClose.date >= first_date
        )
    )
    return dict(rows.all())


async def get_completed_backfills(session: AsyncSession) -> set[bytes]:
    return set(await session.scalars(select(CompletedBackfill.request_hash)))


async def complete_backfill(session: AsyncSession, request_hash: bytes) -> None:
    await session.execute(
        insert(CompletedBackfill).values(request_hash=request_hash).on_conflict_do_nothing()
    )
