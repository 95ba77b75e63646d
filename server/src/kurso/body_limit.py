"""Limits request bodies. Starlette's limiter is not used, because its 413 is plain text."""

from collections.abc import Mapping

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 64 * 1024


def validate_body_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        # FastAPI turns any other exception from reading a body into a 400.
        raise HTTPException(413, f"request body is too large: max_bytes={max_bytes}")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_bytes_by_path: Mapping[str, int]) -> None:
        self._app = app
        self._max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            max_bytes = self._max_bytes_by_path.get(scope["path"], MAX_BODY_BYTES)
            validate_body_size(int(Headers(scope=scope).get("content-length", 0)), max_bytes)
            message = await receive()
            # A chunked body has no Content-Length.
            received_bytes += len(message.get("body", b""))
            validate_body_size(received_bytes, max_bytes)
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
