"""The caller's installation for a write: locked, and within the request limits."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.clock import CurrentTime
from kurso.database import SessionDependency
from kurso.installations.authentication import InstallId, OptionalInstallation
from kurso.installations.models import Installation
from kurso.installations.repository import create_installation, lock_installation
from kurso.settings import Settings, SettingsDependency
from kurso.throttling.client_network import get_client_network
from kurso.throttling.limiter import RequestLimit, enforce_limit

WRITE_LIMIT = RequestLimit("writes", 120, timedelta(minutes=1))


async def lock_existing_installation(
    session: SessionDependency, installation: OptionalInstallation, current_time: CurrentTime
) -> Installation | None:
    locked_installation = installation and await lock_installation(session, installation.id)
    if locked_installation:
        await enforce_limit(session, WRITE_LIMIT, str(locked_installation.id), current_time)
    return locked_installation


# None before the caller's first write. The lock makes one caller's writes run in series.
ExistingInstallation = Annotated[Installation | None, Depends(lock_existing_installation)]


@dataclass(frozen=True)
class NewCaller:
    """A caller without an installation, which is limited by its network address."""

    settings: Settings
    session: AsyncSession
    install_id: UUID
    network: str
    current_time: datetime

    async def create_installation(self) -> Installation:
        max_count = self.settings.new_installations_per_hour
        creation_limit = RequestLimit("new installations", max_count, timedelta(hours=1))
        await enforce_limit(self.session, creation_limit, self.network, self.current_time)
        installation = await create_installation(self.session, self.install_id)
        await enforce_limit(self.session, WRITE_LIMIT, str(installation.id), self.current_time)
        return installation

    async def enforce_write_limit(self) -> None:
        await enforce_limit(self.session, WRITE_LIMIT, self.network, self.current_time)


async def get_new_caller(
    request: Request,
    settings: SettingsDependency,
    session: SessionDependency,
    install_id: InstallId,
    current_time: CurrentTime,
) -> NewCaller:
    return NewCaller(settings, session, install_id, get_client_network(request), current_time)


NewCallerDependency = Annotated[NewCaller, Depends(get_new_caller)]


async def get_or_create_installation(
    installation: ExistingInstallation, new_caller: NewCallerDependency
) -> Installation:
    return installation or await new_caller.create_installation()


CurrentInstallation = Annotated[Installation, Depends(get_or_create_installation)]
