"""Fixed-window request limits, counted in PostgreSQL so that all API processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from math import ceil

import structlog
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.errors import ApiError
from kurso.throttling.models import RequestCounter

logger = structlog.get_logger()


@dataclass(frozen=True)
class RequestLimit:
    name: str
    max_count: int
    window: timedelta


async def enforce_limit(
    session: AsyncSession, limit: RequestLimit, caller_key: str, current_time: datetime
) -> None:
    """Counts the request in the transaction of `session`, so a rejected one does not count."""
    new_expiry = current_time + limit.window
    is_expired = RequestCounter.expires_at <= current_time
    rows = await session.execute(
        insert(RequestCounter)
        .values(
            limit_name=limit.name, caller_key=caller_key, request_count=1, expires_at=new_expiry
        )
        .on_conflict_do_update(
            index_elements=[RequestCounter.limit_name, RequestCounter.caller_key],
            set_={
                "request_count": case((is_expired, 1), else_=RequestCounter.request_count + 1),
                "expires_at": case((is_expired, new_expiry), else_=RequestCounter.expires_at),
            },
        )
        .returning(RequestCounter.request_count, RequestCounter.expires_at)
    )
    request_count, expires_at = rows.one()
    if request_count > limit.max_count:
        logger.warning("request_throttled", limit_name=limit.name)
        message = f"too many {limit.name}: max_count={limit.max_count}, window={limit.window}"
        retry_seconds = ceil((expires_at - current_time).total_seconds())
        raise ApiError(429, "too_many_requests", message, {"Retry-After": str(retry_seconds)})
