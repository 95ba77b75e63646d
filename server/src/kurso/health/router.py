from datetime import UTC, datetime
from typing import Literal

from fastapi import APIRouter

from kurso.database import SessionDependency
from kurso.errors import describe_errors
from kurso.rates.repository import get_latest_snapshot
from kurso.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    database: Literal["ok"]
    rate_age_seconds: int | None


@router.get("/health", responses=describe_errors(503))
async def get_health(session: SessionDependency) -> Health:
    snapshot = await get_latest_snapshot(session)
    if snapshot is None:
        return Health(database="ok", rate_age_seconds=None)
    rate_age = datetime.now(UTC) - snapshot.fetched_at
    return Health(database="ok", rate_age_seconds=int(rate_age.total_seconds()))
