from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.alerts.models import Alert


def select_alerts(installation_id: int) -> Select[Alert]:
    return select(Alert).where(Alert.installation_id == installation_id).order_by(Alert.id)


async def get_alerts(session: AsyncSession, installation_id: int) -> Sequence[Alert]:
    return (await session.scalars(select_alerts(installation_id))).all()


async def lock_alerts(session: AsyncSession, installation_id: int) -> Sequence[Alert]:
    return (await session.scalars(select_alerts(installation_id).with_for_update())).all()


async def lock_alert(session: AsyncSession, installation_id: int, public_id: UUID) -> Alert | None:
    return await session.scalar(
        select_alerts(installation_id).where(Alert.public_id == public_id).with_for_update()
    )


async def count_alerts(session: AsyncSession, installation_id: int) -> int:
    query = select(func.count()).where(Alert.installation_id == installation_id)
    return (await session.scalars(query)).one()


async def erase_alert(session: AsyncSession, installation_id: int, public_id: UUID) -> None:
    await session.execute(
        delete(Alert).where(Alert.installation_id == installation_id, Alert.public_id == public_id)
    )
