"""Fires alerts inside PostgreSQL. No alert is loaded into the worker.

One statement changes an alert and inserts its outbox entry, so neither exists without the other.
"""

from datetime import datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    Date,
    Select,
    Text,
    and_,
    case,
    func,
    insert,
    or_,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.alerts.baseline import get_local_clock
from kurso.alerts.models import Alert
from kurso.assets.allowlist import FREE_CODES
from kurso.database import unnest_rows
from kurso.entitlements.repository import select_premium_installation_ids
from kurso.installations.models import Installation
from kurso.installations.schemas import TIME_ZONES
from kurso.notifications.models import OutboxEntry
from kurso.notifications.repository import OUTBOX_CHANNEL
from kurso.pubsub import publish_message
from kurso.rates.pairs import select_pair_rates
from kurso.rates.repository import lock_snapshots

# Materialized, so that the division runs once per pair instead of once per alert.
PAIRS = select_pair_rates().cte("pairs").prefix_with("MATERIALIZED")


def select_active_alerts(current_time: datetime) -> Select[int, Decimal, bool, Decimal]:
    """Locks the selected alerts. One that a request is changing is left to the next run."""
    is_free_pair = and_(Alert.base.in_(FREE_CODES), Alert.quote.in_(FREE_CODES))
    # EXISTS, because IN rescans its subquery per row once the ids exceed `work_mem`.
    is_premium = (
        select_premium_installation_ids(current_time)
        .where(Installation.id == Alert.installation_id)
        .exists()
    )
    return (
        select(Alert.id, Alert.ref_rate, Alert.is_target_passed, PAIRS.c.rate)
        .join_from(Alert, PAIRS, and_(PAIRS.c.base == Alert.base, PAIRS.c.quote == Alert.quote))
        .where(Alert.state == "active", or_(is_free_pair, is_premium))
        .with_for_update(of=Alert, key_share=True, skip_locked=True)
    )


def build_firing_query(
    due: CTE, current_time: datetime, **alert_values: ColumnElement[Any]
) -> Select[int]:
    """Returns a statement that fires the `due` alerts, sets `alert_values` and counts them."""
    fired = (
        update(Alert)
        .where(Alert.id == due.c.id)
        .values(ref_rate=due.c.rate, last_fired_at=current_time, **alert_values)
        .returning(
            Alert.id.label("alert_id"),
            Alert.last_fired_at.label("fired_at"),
            Alert.last_fired_at.label("next_attempt_at"),
            Alert.type,
            Alert.base,
            Alert.quote,
            Alert.target_rate,
            Alert.direction,
            due.c.rate,
            due.c.ref_rate.label("previous_rate"),
        )
        .cte("fired")
    )
    enqueued = insert(OutboxEntry).from_select(fired.c.keys(), fired).cte("enqueued")
    return select(func.count()).select_from(fired).add_cte(enqueued)


async def run_firing_query(
    session: AsyncSession, query: Select[int], current_time: datetime
) -> int:
    fired_count = (await session.scalars(query)).one()
    if fired_count:
        await publish_message(session, OUTBOX_CHANNEL, current_time.isoformat())
    return fired_count


async def fire_rate_alerts(session: AsyncSession, current_time: datetime) -> int:
    """Evaluates percent and once alerts against the latest snapshot. Returns how many fired."""
    # Without the lock, a slow run could compare its older rate with a newer run's `ref_rate`.
    await lock_snapshots(session)
    rate = PAIRS.c.rate
    has_moved = func.abs(rate - Alert.ref_rate) * 100 >= Alert.threshold_pct * Alert.ref_rate
    is_target_reached = case(
        (Alert.direction == "above", rate >= Alert.target_rate), else_=rate <= Alert.target_rate
    )
    has_changed_side = is_target_reached != Alert.is_target_passed
    changed = (
        select_active_alerts(current_time)
        .where(Alert.type != "daily")
        .where(case((Alert.type == "percent", has_moved), else_=has_changed_side))
        .cte("changed")
    )
    # A rate that was past the target has returned, so the next crossing fires the alert.
    returned = (
        update(Alert)
        .where(Alert.id == changed.c.id, changed.c.is_target_passed)
        .values(is_target_passed=False)
        .cte("returned")
    )
    due = select(changed).where(~changed.c.is_target_passed).cte("due")
    state = case((Alert.type == "once", "fired"), else_="active")
    query = build_firing_query(due, current_time, state=state).add_cte(returned)
    return await run_firing_query(session, query, current_time)


async def fire_daily_alerts(session: AsyncSession, current_time: datetime) -> int:
    """Fires the alerts whose time of day has passed on a local date without a firing."""
    # Computed here, because PostgreSQL's own time zone database may lack an accepted name.
    clocks = unnest_rows(
        [(time_zone, *get_local_clock(current_time, time_zone)) for time_zone in TIME_ZONES],
        time_zone=Text(),
        local_date=Date(),
        time_of_day=Text(),
    )
    due = (
        select_active_alerts(current_time)
        .add_columns(clocks.c.local_date)
        .join(Installation, Installation.id == Alert.installation_id)
        .join(clocks, clocks.c.time_zone == Installation.time_zone)
        .where(
            Alert.type == "daily",
            Alert.next_local_date <= clocks.c.local_date,
            Alert.time_of_day <= clocks.c.time_of_day,
        )
        .cte("due")
    )
    query = build_firing_query(due, current_time, next_local_date=due.c.local_date + 1)
    return await run_firing_query(session, query, current_time)
