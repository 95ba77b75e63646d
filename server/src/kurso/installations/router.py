from fastapi import APIRouter

from kurso.alerts.baseline import reschedule_daily_alerts
from kurso.clock import CurrentTime
from kurso.database import SessionDependency
from kurso.errors import describe_errors
from kurso.installations.authentication import InstallId
from kurso.installations.repository import erase_installation
from kurso.installations.schemas import InstallationUpdate
from kurso.installations.write_access import CurrentInstallation

router = APIRouter(tags=["installation"], responses=describe_errors(401, 503))


@router.put("/installation", status_code=204, responses=describe_errors(400, 413, 422, 429))
async def update_installation(
    session: SessionDependency,
    installation: CurrentInstallation,
    current_time: CurrentTime,
    body: InstallationUpdate,
) -> None:
    installation.language = body.language
    if "push" in body.model_fields_set:
        installation.push_token = body.push.token if body.push else None
        installation.push_platform = body.push.platform if body.push else None
    if installation.time_zone != body.time_zone:
        installation.time_zone = body.time_zone
        await reschedule_daily_alerts(session, installation, current_time)


@router.delete("/installation", status_code=204)
async def delete_installation(session: SessionDependency, install_id: InstallId) -> None:
    """Erases everything stored about the caller. Succeeds if nothing is stored."""
    await erase_installation(session, install_id)
