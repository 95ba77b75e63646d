"""The Celery application: every job and its schedule."""

from math import ceil

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import NullPool

from kurso.alerts.jobs import evaluate_daily_alerts, evaluate_rate_alerts
from kurso.history.jobs import backfill_history
from kurso.jobs import run_job
from kurso.notifications.jobs import deliver_notifications
from kurso.rates.jobs import refresh_rates
from kurso.settings import Settings

ENTRIES_PER_DELIVERY_TASK = 1000
MAX_DELIVERY_TASK_COUNT = 8

SCHEDULE_BY_TASK_NAME = {
    "refresh_rates": crontab(minute="0"),
    # Every refresh evaluates too. This run covers an evaluation that was interrupted.
    "evaluate_rate_alerts": crontab(minute="2-59/5"),
    "evaluate_daily_alerts": crontab(),
    # Every evaluation starts its own deliveries. This run retries the failed ones.
    "deliver_notifications": crontab(),
    "backfill_history": crontab(minute="30", hour="0"),
}


def get_broker_url(settings: Settings) -> str:
    database_url = settings.sqlalchemy_url.render_as_string(hide_password=False)
    return settings.broker_url or f"sqla+{database_url}"


def create_worker(settings: Settings) -> Celery:
    worker = Celery("kurso", broker=get_broker_url(settings))
    worker.conf.update(
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # The PostgreSQL broker caches its engine globally, so forks would share pooled sockets.
        broker_transport_options={"poolclass": NullPool},
        # One worker must not reserve the delivery tasks that others could run in parallel.
        worker_prefetch_multiplier=1,
        beat_schedule={
            name: {"task": name, "schedule": schedule}
            for name, schedule in SCHEDULE_BY_TASK_NAME.items()
        },
    )

    def enqueue_deliveries(entry_count: int) -> None:
        task_count = min(ceil(entry_count / ENTRIES_PER_DELIVERY_TASK), MAX_DELIVERY_TASK_COUNT)
        for _ in range(task_count):
            run_notification_delivery.delay()

    @worker.task(name="refresh_rates", shared=False)
    def run_rate_refresh() -> None:
        # In the same task, so that the snapshot is evaluated before a later one replaces it.
        if run_job(refresh_rates, settings):
            run_rate_alert_evaluation()

    @worker.task(name="evaluate_rate_alerts", shared=False)
    def run_rate_alert_evaluation() -> None:
        enqueue_deliveries(run_job(evaluate_rate_alerts, settings))

    @worker.task(name="evaluate_daily_alerts", shared=False)
    def run_daily_alert_evaluation() -> None:
        enqueue_deliveries(run_job(evaluate_daily_alerts, settings))

    @worker.task(name="deliver_notifications", shared=False)
    def run_notification_delivery() -> None:
        run_job(deliver_notifications, settings)

    @worker.task(name="backfill_history", shared=False)
    def run_history_backfill() -> None:
        run_job(backfill_history, settings)

    return worker
