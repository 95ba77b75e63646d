from fastapi import APIRouter

from kurso.clock import CurrentTime
from kurso.database import SessionDependency
from kurso.errors import describe_errors
from kurso.health.schemas import Health
from kurso.health.service import measure_health

router = APIRouter(tags=["health"])


@router.get("/health", responses=describe_errors(503))
async def get_health(session: SessionDependency, current_time: CurrentTime) -> Health:
    return await measure_health(session, current_time)
