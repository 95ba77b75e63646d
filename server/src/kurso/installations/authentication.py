"""Identifies the caller through fastapi-users. The install id header is the only credential."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Response
from fastapi.security import APIKeyHeader
from fastapi_users import BaseUserManager, FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, Strategy, Transport
from fastapi_users.authentication.strategy import StrategyDestroyNotSupportedError
from fastapi_users.authentication.transport import TransportLogoutNotSupportedError
from fastapi_users.db import BaseUserDatabase
from fastapi_users.openapi import OpenAPIResponseType
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.database import SessionDependency
from kurso.errors import ApiError
from kurso.installations.models import Installation
from kurso.installations.repository import find_installation

INSTALL_ID_HEADER = "X-Install-Id"

install_id_scheme = APIKeyHeader(name=INSTALL_ID_HEADER, scheme_name="InstallId", auto_error=False)


async def parse_install_id(header_value: Annotated[str | None, Depends(install_id_scheme)]) -> UUID:
    try:
        return UUID(header_value or "")
    except ValueError:
        raise ApiError(401, "unauthorized", f"{INSTALL_ID_HEADER} must be a UUID") from None


class InstallIdTransport(Transport):
    """A header transport without login or logout: the app generates its own credential."""

    scheme = install_id_scheme

    async def get_login_response(self, token: str) -> Response:
        raise NotImplementedError("installations do not log in")

    async def get_logout_response(self) -> Response:
        raise TransportLogoutNotSupportedError

    @staticmethod
    def get_openapi_login_responses_success() -> OpenAPIResponseType:
        return {}

    @staticmethod
    def get_openapi_logout_responses_success() -> OpenAPIResponseType:
        return {}


class InstallIdStrategy(Strategy[Installation, int]):
    def __init__(self, session: AsyncSession) -> None:
        self._session = session

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[Installation, int]
    ) -> Installation | None:
        return await find_installation(self._session, await parse_install_id(token))

    async def write_token(self, user: Installation) -> str:
        raise NotImplementedError("the server stores only the hash of an install id")

    async def destroy_token(self, token: str, user: Installation) -> None:
        raise StrategyDestroyNotSupportedError


# The manager implements e-mail and password flows, none of which is routed.
user_manager = BaseUserManager[Installation, int](BaseUserDatabase())


async def get_user_manager() -> BaseUserManager[Installation, int]:
    return user_manager


async def get_strategy(session: SessionDependency) -> InstallIdStrategy:
    return InstallIdStrategy(session)


identity = FastAPIUsers[Installation, int](
    get_user_manager, [AuthenticationBackend("install_id", InstallIdTransport(), get_strategy)]
)

InstallId = Annotated[UUID, Depends(parse_install_id)]

# For reads: None until the caller's first write.
OptionalInstallation = Annotated[Installation | None, Depends(identity.current_user(optional=True))]
