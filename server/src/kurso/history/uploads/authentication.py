from secrets import compare_digest
from typing import Annotated

from fastapi import Depends, HTTPException
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kurso.errors import ApiError
from kurso.settings import SettingsDependency

operator_scheme = HTTPBearer(scheme_name="OperatorToken", auto_error=False)


async def authenticate_operator(
    settings: SettingsDependency,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(operator_scheme)],
) -> None:
    """Without OPERATOR_TOKEN, replies as for an unknown path."""
    if settings.operator_token is None:
        raise HTTPException(404)
    token = authorization.credentials if authorization else ""
    if not compare_digest(token.encode(), settings.operator_token.get_secret_value().encode()):
        message = "Authorization must hold the operator's bearer token"
        raise ApiError(401, "unauthorized", message, {"WWW-Authenticate": "Bearer"})
