"""Keeps the quarantine's state, and applies it to snapshots and to backfilled closes."""

from datetime import UTC, datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.history.close import Close
from kurso.rates.merge import MAX_FRESH_AGE, merge_rates
from kurso.rates.models import QuarantinedRate, QuarantineStatus
from kurso.rates.quarantine import LargeMove, find_unconfirmed_moves
from kurso.rates.rate import Rate, RatesByCode


async def get_moves(session: AsyncSession, *statuses: QuarantineStatus) -> list[LargeMove]:
    rows = await session.scalars(
        select(QuarantinedRate)
        .where(QuarantinedRate.status.in_(statuses))
        .order_by(QuarantinedRate.asset_code)
    )
    return [
        LargeMove(
            row.asset_code, row.previous_units_per_usd, Rate(row.units_per_usd, row.stated_at)
        )
        for row in rows
    ]


async def save_move(session: AsyncSession, move: LargeMove, status: QuarantineStatus) -> None:
    await session.merge(
        QuarantinedRate(
            asset_code=move.asset_code,
            stated_at=move.rate.stated_at,
            units_per_usd=move.rate.units_per_usd,
            previous_units_per_usd=move.previous_units_per_usd,
            status=status,
        )
    )


async def merge_with_quarantine(
    session: AsyncSession,
    previous_rates: RatesByCode,
    feed_rates: list[RatesByCode],
    current_time: datetime,
) -> RatesByCode:
    """Returns the next snapshot's rates, in which a quarantined asset keeps its previous rate."""
    rates = merge_rates(previous_rates, feed_rates, current_time)
    pending_moves = await get_moves(session, "pending")
    unconfirmed_moves = find_unconfirmed_moves(previous_rates, rates, feed_rates, pending_moves)
    rates |= {move.asset_code: previous_rates[move.asset_code] for move in unconfirmed_moves}

    for move in pending_moves:
        is_superseded = any(move.asset_code in supplied_rates for supplied_rates in feed_rates)
        if move.is_supported_by(rates[move.asset_code].units_per_usd):
            await save_move(session, move, "confirmed")
        elif is_superseded or current_time - move.rate.stated_at > MAX_FRESH_AGE:
            await save_move(session, move, "rejected")
    # Last, so that a repeated reply stays pending.
    for move in unconfirmed_moves:
        await save_move(session, move, "pending")
    return rates


async def exclude_quarantined_closes(session: AsyncSession, closes: list[Close]) -> list[Close]:
    """A history feed may repeat a rate feed's error. A corrected close of that day passes."""
    for move in await get_moves(session, "pending", "rejected"):
        move_date = move.rate.stated_at.astimezone(UTC).date()
        closes = [
            close
            for close in closes
            if close.date != move_date
            or close.asset_code != move.asset_code
            or not move.is_supported_by(1 / close.usd_per_unit)
        ]
    return closes
