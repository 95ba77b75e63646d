"""The single error shape of the API, and the handlers that produce it."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any, Literal

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from kurso.schemas import Schema

ErrorCode = Literal[
    "alert_limit_reached",
    "body_too_large",
    "database_unavailable",
    "internal_error",
    "invalid_request",
    "not_found",
    "pair_unavailable",
    "premium_required",
    "rates_unavailable",
    "too_many_requests",
    "unauthorized",
    "verification_unavailable",
]

ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    401: "unauthorized",
    404: "not_found",
    413: "body_too_large",
}

RETRY_AFTER_HEADER = {
    "description": "Seconds until the limit resets",
    "required": True,
    "schema": {"type": "integer", "minimum": 1},
}
# Python renamed 413 and 422 in 3.13, and the document must not depend on the version.
OPENAPI_FIELDS_BY_STATUS: dict[int, dict[str, Any]] = {
    413: {"description": "Content Too Large"},
    422: {"description": "Unprocessable Content"},
    429: {"headers": {"Retry-After": RETRY_AFTER_HEADER}},
}

logger = structlog.get_logger()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.headers = headers

    def to_response(self) -> JSONResponse:
        body = ErrorResponse(code=self.code, message=str(self))
        return JSONResponse(body.model_dump(), self.status_code, self.headers)


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Returns the OpenAPI `responses` entries for `status_codes`."""
    schema = {"$ref": f"#/components/schemas/{ErrorResponse.__name__}"}
    return {
        status_code: {
            "model": ErrorResponse,
            "description": HTTPStatus(status_code).phrase,
            "content": {"application/json": {"schema": schema}},
            **OPENAPI_FIELDS_BY_STATUS.get(status_code, {}),
        }
        for status_code in status_codes
    }


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, "invalid_request")
        return ApiError(error.status_code, code, error.detail, error.headers).to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
        return ApiError(422, "invalid_request", message).to_response()

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("database_unavailable", error_type=type(error.__cause__ or error).__name__)
        return ApiError(503, "database_unavailable", "database is unavailable").to_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        """Starlette raises the error again after this reply, and Uvicorn logs it."""
        return ApiError(500, "internal_error", "unexpected server error").to_response()
