from fastapi import APIRouter

from kurso.analytics.models import AnalyticsEvent
from kurso.analytics.schemas import AnalyticsBatch
from kurso.database import SessionDependency
from kurso.errors import describe_errors
from kurso.installations.write_access import CurrentInstallation

router = APIRouter(tags=["analytics"])


@router.post(
    "/analytics/events", status_code=204, responses=describe_errors(400, 401, 413, 422, 429, 503)
)
async def record_events(
    session: SessionDependency, installation: CurrentInstallation, body: AnalyticsBatch
) -> None:
    session.add_all(
        AnalyticsEvent(
            installation_id=installation.id, name=event.name, occurred_at=event.occurred_at
        )
        for event in body.events
    )
