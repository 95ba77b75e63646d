"""Creates and edits the alerts of one installation."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kurso.alerts.baseline import reset_baselines
from kurso.alerts.models import Alert
from kurso.alerts.repository import count_alerts, lock_alert
from kurso.alerts.schemas import AlertCreate, AlertRule, AlertState, AlertUpdate
from kurso.errors import ApiError
from kurso.installations.models import Installation
from kurso.validation import validate_request_data

MAX_ALERT_COUNT = 100


def get_rule_values(source: Alert | AlertRule) -> dict[str, object]:
    return {name: getattr(source, name) for name in AlertRule.model_fields}


def has_rule(alert: Alert, rule: AlertRule) -> bool:
    return get_rule_values(alert) == get_rule_values(rule)


@dataclass(frozen=True)
class AlertService:
    session: AsyncSession
    installation: Installation
    is_premium: bool
    current_time: datetime

    async def create_alert(self, body: AlertCreate) -> Alert:
        alert = await lock_alert(self.session, self.installation.id, body.id)
        if alert is None:
            if await count_alerts(self.session, self.installation.id) >= MAX_ALERT_COUNT:
                message = f"an installation holds at most {MAX_ALERT_COUNT} alerts"
                raise ApiError(409, "alert_limit_reached", message)
            alert = Alert(installation_id=self.installation.id, public_id=body.id)
        elif alert.state == "fired" and has_rule(alert, body):
            # The alert fired between the first request and this retry.
            return alert
        await self._apply_changes(alert, body, body.state)
        self.session.add(alert)
        return alert

    async def update_alert(self, public_id: UUID, body: AlertUpdate) -> Alert:
        alert = await lock_alert(self.session, self.installation.id, public_id)
        if alert is None:
            raise ApiError(404, "not_found", f"unknown alert: id={public_id}")
        changes = body.model_dump(by_alias=False, exclude_none=True)
        rule = validate_request_data(AlertRule, get_rule_values(alert) | changes, "body")
        is_reactivated = alert.state == "fired" and not has_rule(alert, rule)
        state = body.state or ("active" if is_reactivated else alert.state)
        await self._apply_changes(alert, rule, state)
        return alert

    async def _apply_changes(self, alert: Alert, rule: AlertRule, state: AlertState) -> None:
        is_edited = not has_rule(alert, rule)
        is_resumed = state == "active" and alert.state != "active"
        alert.state = state
        if not (is_edited or is_resumed):
            return
        for name, value in get_rule_values(rule).items():
            setattr(alert, name, value)
        if alert.requires_premium and not self.is_premium:
            message = f"the pair requires Premium: base={alert.base!r}, quote={alert.quote!r}"
            raise ApiError(403, "premium_required", message)
        await reset_baselines(self.session, [alert], self.installation.time_zone, self.current_time)
