"""Describes the conditions that the operator is notified of."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from kurso.decimals import PUBLISHED_PRECISION, format_decimal
from kurso.health.schemas import MAX_OUTBOX_AGE_SECONDS, MAX_RATE_AGE_SECONDS
from kurso.health.service import measure_health
from kurso.rates.merge import MAX_FRESH_AGE
from kurso.rates.quarantine import LargeMove
from kurso.rates.quarantine_service import get_moves


def describe_move(move: LargeMove) -> str:
    previous_value = format_decimal(PUBLISHED_PRECISION.plus(move.previous_units_per_usd))
    new_value = format_decimal(PUBLISHED_PRECISION.plus(move.rate.units_per_usd))
    return (
        f"A feed moved it from {previous_value} to {new_value} per USD. The previous rate is"
        " served until a second feed or a newer publication confirms the move."
    )


async def find_problems(session: AsyncSession, current_time: datetime) -> dict[str, str]:
    """Returns each description by its title, which identifies the problem between runs."""
    health = await measure_health(session, current_time)
    problems = {}
    if health.is_refresh_overdue:
        problems["Stale rates"] = (
            f"No snapshot was saved in the last {MAX_RATE_AGE_SECONDS // 60} minutes."
            " Check RATE_FEED_URLS and the feed_failed log records."
        )
    if health.has_outbox_backlog:
        problems["Outbox backlog"] = (
            f"Undelivered notifications: {health.outbox_depth:,}. The oldest fired over"
            f" {MAX_OUTBOX_AGE_SECONDS // 60} minutes ago. Check PUSH_GATEWAY_URL and the gateway."
        )
    for code in health.stale_assets:
        problems[f"Stale {code} rate"] = f"It was published over {MAX_FRESH_AGE.days} days ago."
    for move in await get_moves(session, "pending"):
        problems[f"Quarantined {move.asset_code} rate"] = describe_move(move)
    return problems
