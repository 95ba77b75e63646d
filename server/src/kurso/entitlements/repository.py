from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.entitlements.models import Subscription
from kurso.installations.models import Installation


def select_premium_installation_ids(current_time: datetime) -> Select[int]:
    return (
        select(Installation.id)
        .join(Subscription)
        .where(Subscription.revoked_at.is_(None), Subscription.expires_at > current_time)
        .correlate_except(Installation, Subscription)
    )


async def has_premium(session: AsyncSession, installation_id: int, current_time: datetime) -> bool:
    query = select_premium_installation_ids(current_time).where(Installation.id == installation_id)
    return await session.scalar(query) is not None


async def lock_subscription(session: AsyncSession, subscription_id: str) -> Subscription | None:
    """Takes an advisory lock, because the row may not exist yet."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(subscription_id))))
    return await session.get(Subscription, subscription_id)


async def list_subscribers(session: AsyncSession, subscription_id: str) -> Sequence[Installation]:
    query = select(Installation).where(Installation.subscription_id == subscription_id)
    return (await session.scalars(query)).all()
