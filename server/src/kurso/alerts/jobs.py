from kurso.alerts.evaluation import fire_daily_alerts, fire_rate_alerts
from kurso.jobs import JobContext


async def evaluate_rate_alerts(context: JobContext) -> int:
    """Returns the number of alerts fired. A repeated run on one snapshot fires none."""
    async with context.session_factory.begin() as session:
        return await fire_rate_alerts(session, context.current_time)


async def evaluate_daily_alerts(context: JobContext) -> int:
    async with context.session_factory.begin() as session:
        return await fire_daily_alerts(session, context.current_time)
