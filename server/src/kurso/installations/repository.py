import hashlib
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.installations.models import Installation


def hash_install_id(install_id: UUID) -> bytes:
    """A fast, unsalted hash is sufficient, because `install_id` has 122 random bits."""
    return hashlib.sha256(install_id.bytes).digest()


async def find_installation(session: AsyncSession, install_id: UUID) -> Installation | None:
    return await session.scalar(
        select(Installation).where(Installation.install_id_hash == hash_install_id(install_id))
    )


async def lock_installation(session: AsyncSession, installation_id: int) -> Installation | None:
    """Reloads and locks the row. Returns None if a concurrent request erased it."""
    return await session.get(
        Installation, installation_id, with_for_update={"key_share": True}, populate_existing=True
    )


async def create_installation(session: AsyncSession, install_id: UUID) -> Installation:
    """Returns the existing row if a concurrent request created it first."""
    values = {"install_id_hash": hash_install_id(install_id)}
    installations = await session.scalars(
        insert(Installation)
        .values(values)
        .on_conflict_do_update(index_elements=[Installation.install_id_hash], set_=values)
        .returning(Installation)
    )
    return installations.one()


async def erase_installation(session: AsyncSession, install_id: UUID) -> None:
    await session.execute(
        delete(Installation).where(Installation.install_id_hash == hash_install_id(install_id))
    )


async def remove_push_token(session: AsyncSession, installation: Installation) -> None:
    """Removes the token that `installation` was loaded with. A renewed token stays."""
    # Waiting for the row could deadlock with its erasure, which waits for the caller's outbox rows.
    unchanged_ids = (
        select(Installation.id)
        .where(
            Installation.id == installation.id, Installation.push_token == installation.push_token
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    await session.execute(
        update(Installation)
        .where(Installation.id.in_(unchanged_ids))
        .values(push_token=None, push_platform=None)
    )
