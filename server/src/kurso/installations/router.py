from fastapi import APIRouter

from kurso.database import SessionDependency
from kurso.errors import describe_errors
from kurso.installations.authentication import CurrentInstallation, InstallId
from kurso.installations.repository import erase_installation
from kurso.installations.schemas import InstallationUpdate

router = APIRouter(tags=["installation"], responses=describe_errors(401, 503))


@router.put("/installation", status_code=204, responses=describe_errors(400, 422))
async def update_installation(installation: CurrentInstallation, body: InstallationUpdate) -> None:
    installation.language = body.language
    installation.time_zone = body.time_zone


@router.delete("/installation", status_code=204)
async def delete_installation(session: SessionDependency, install_id: InstallId) -> None:
    """Erases everything stored about the caller. Succeeds if nothing is stored."""
    await erase_installation(session, install_id)
