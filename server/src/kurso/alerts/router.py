from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from kurso.alerts.repository import erase_alert, get_alerts
from kurso.alerts.schemas import AlertCreate, AlertResponse, AlertUpdate
from kurso.alerts.service import AlertService
from kurso.clock import CurrentTime
from kurso.database import SessionDependency
from kurso.entitlements.repository import has_premium
from kurso.errors import describe_errors
from kurso.installations.authentication import OptionalInstallation, parse_install_id
from kurso.installations.write_access import CurrentInstallation, ExistingInstallation

router = APIRouter(
    tags=["alerts"], dependencies=[Depends(parse_install_id)], responses=describe_errors(401, 503)
)


async def get_service(
    session: SessionDependency, installation: CurrentInstallation, current_time: CurrentTime
) -> AlertService:
    is_premium = await has_premium(session, installation.id, current_time)
    return AlertService(session, installation, is_premium, current_time)


Service = Annotated[AlertService, Depends(get_service)]
AlertId = Annotated[UUID, Path(alias="id")]


@router.get("/alerts")
async def list_alerts(
    session: SessionDependency, installation: OptionalInstallation, current_time: CurrentTime
) -> list[AlertResponse]:
    if installation is None:
        return []
    is_premium = await has_premium(session, installation.id, current_time)
    return [alert.to_response(is_premium) for alert in await get_alerts(session, installation.id)]


@router.post("/alerts", responses=describe_errors(400, 403, 409, 413, 422, 429))
async def create_alert(service: Service, body: AlertCreate) -> AlertResponse:
    """Creates the alert, or replaces the one with the same `id`. A retry changes nothing."""
    alert = await service.create_alert(body)
    return alert.to_response(service.is_premium)


@router.patch("/alerts/{id}", responses=describe_errors(400, 403, 404, 409, 413, 422, 429))
async def update_alert(service: Service, alert_id: AlertId, body: AlertUpdate) -> AlertResponse:
    alert = await service.update_alert(alert_id, body)
    return alert.to_response(service.is_premium)


@router.delete("/alerts/{id}", status_code=204, responses=describe_errors(422, 429))
async def delete_alert(
    session: SessionDependency, installation: ExistingInstallation, alert_id: AlertId
) -> None:
    """Succeeds if the caller has no such alert."""
    if installation is not None:
        await erase_alert(session, installation.id, alert_id)
