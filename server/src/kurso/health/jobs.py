"""Records the scheduler's heartbeat, and notifies the operator of problems and recoveries."""

import structlog
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from kurso.health.mail import send_operator_mail
from kurso.health.models import SCHEDULER_COMPONENT, Heartbeat, Incident
from kurso.health.problems import find_problems
from kurso.jobs import JobContext
from kurso.settings import Settings

logger = structlog.get_logger()


async def record_heartbeat(context: JobContext) -> None:
    values = {"recorded_at": context.current_time}
    async with context.session_factory.begin() as session:
        await session.execute(
            insert(Heartbeat)
            .values(component=SCHEDULER_COMPONENT, **values)
            .on_conflict_do_update(index_elements=[Heartbeat.component], set_=values)
        )


async def send_summary(settings: Settings, label: str, text_by_title: dict[str, str]) -> None:
    first_title, *other_titles = text_by_title
    suffix = f" and {len(other_titles)} more" if other_titles else ""
    body = "\n\n".join(f"{title}\n{text}" for title, text in text_by_title.items())
    await send_operator_mail(settings, f"[Kurso] {label}: {first_title}{suffix}", body)


async def open_incidents(context: JobContext, problems: dict[str, str]) -> None:
    if not problems:
        return
    rows = [{"title": title, "opened_at": context.current_time} for title in problems]
    async with context.session_factory.begin() as session:
        new_titles = await session.scalars(
            insert(Incident).values(rows).on_conflict_do_nothing().returning(Incident.title)
        )
        if text_by_title := {title: problems[title] for title in new_titles}:
            logger.error("incidents_opened", titles=list(text_by_title))
            await send_summary(context.settings, "Problem", text_by_title)


async def close_incidents(context: JobContext, problems: dict[str, str]) -> None:
    async with context.session_factory.begin() as session:
        incidents = await session.scalars(
            delete(Incident).where(Incident.title.not_in(list(problems))).returning(Incident)
        )
        text_by_title = {
            incident.title: f"Resolved. It was reported at {incident.opened_at:%Y-%m-%d %H:%M} UTC."
            for incident in incidents
        }
        if text_by_title:
            logger.info("incidents_closed", titles=list(text_by_title))
            await send_summary(context.settings, "Recovered", text_by_title)


async def report_incidents(context: JobContext) -> None:
    """An incident's change commits after its mail is accepted, so the next run retries a failure.

    Until then its row is locked, so a concurrent run sends no duplicate.
    """
    async with context.session_factory() as session:
        problems = await find_problems(session, context.current_time)
    await open_incidents(context, problems)
    await close_incidents(context, problems)
