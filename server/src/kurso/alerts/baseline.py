"""The baseline of an alert: the rate and local date from which it is evaluated."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from kurso.alerts.models import Alert
from kurso.alerts.repository import lock_alerts
from kurso.errors import ApiError
from kurso.installations.models import Installation
from kurso.rates.pairs import get_pair_rates
from kurso.rates.repository import get_latest_snapshot


def get_local_clock(time: datetime, time_zone: str) -> tuple[date, str]:
    """Returns the date and the HH:MM time of day of `time` in `time_zone`."""
    local_time = time.astimezone(ZoneInfo(time_zone))
    return local_time.date(), f"{local_time:%H:%M}"


def get_next_local_date(alert: Alert, time_zone: str, current_time: datetime) -> date | None:
    if alert.time_of_day is None:
        return None
    local_date, time_of_day = get_local_clock(current_time, time_zone)
    has_fired_today = (
        alert.last_fired_at is not None
        and alert.last_fired_at.astimezone(ZoneInfo(time_zone)).date() == local_date
    )
    if has_fired_today or alert.time_of_day <= time_of_day:
        return local_date + timedelta(days=1)
    return local_date


def is_target_reached(alert: Alert, rate: Decimal) -> bool:
    if alert.target_rate is None:
        return False
    return rate >= alert.target_rate if alert.direction == "above" else rate <= alert.target_rate


async def reset_baselines(
    session: AsyncSession, alerts: Sequence[Alert], time_zone: str, current_time: datetime
) -> None:
    rate_by_pair = await get_pair_rates(session, {(alert.base, alert.quote) for alert in alerts})
    for alert in alerts:
        rate = rate_by_pair.get((alert.base, alert.quote))
        if rate is None:
            if await get_latest_snapshot(session) is None:
                raise ApiError(503, "rates_unavailable", "no rate snapshot has been saved")
            message = f"no feed supplies the pair: base={alert.base!r}, quote={alert.quote!r}"
            raise ApiError(409, "pair_unavailable", message)
        alert.ref_rate = rate
        alert.is_target_passed = is_target_reached(alert, rate)
        alert.next_local_date = get_next_local_date(alert, time_zone, current_time)


async def resume_premium_alerts(
    session: AsyncSession, installation: Installation, current_time: datetime
) -> None:
    """Resets the alerts that a lapse had locked, so that moves during the lapse fire nothing."""
    alerts = await lock_alerts(session, installation.id)
    resumed_alerts = [
        alert for alert in alerts if alert.requires_premium and alert.state == "active"
    ]
    await reset_baselines(session, resumed_alerts, installation.time_zone, current_time)


async def reschedule_daily_alerts(
    session: AsyncSession, installation: Installation, current_time: datetime
) -> None:
    for alert in await lock_alerts(session, installation.id):
        alert.next_local_date = get_next_local_date(alert, installation.time_zone, current_time)
