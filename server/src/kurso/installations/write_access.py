"""The caller's installation for a write: locked, and within the request limits."""

from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request

from kurso.clock import CurrentTime
from kurso.database import SessionDependency
from kurso.installations.authentication import InstallId, OptionalInstallation
from kurso.installations.models import Installation
from kurso.installations.repository import create_installation, lock_installation
from kurso.settings import SettingsDependency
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


async def get_or_create_installation(
    request: Request,
    settings: SettingsDependency,
    session: SessionDependency,
    install_id: InstallId,
    installation: ExistingInstallation,
    current_time: CurrentTime,
) -> Installation:
    if installation:
        return installation
    creation_limit = RequestLimit(
        "new installations", settings.new_installations_per_hour, timedelta(hours=1)
    )
    await enforce_limit(session, creation_limit, get_client_network(request), current_time)
    installation = await create_installation(session, install_id)
    await enforce_limit(session, WRITE_LIMIT, str(installation.id), current_time)
    return installation


CurrentInstallation = Annotated[Installation, Depends(get_or_create_installation)]
