"""The Celery application: every job and its schedule."""

from math import ceil

from celery import Celery
from celery.schedules import crontab
from celery.signals import setup_logging

from kurso.alerts.jobs import evaluate_daily_alerts, evaluate_rate_alerts
from kurso.broker import delete_consumed_messages, get_broker_config
from kurso.health.jobs import record_heartbeat, report_incidents
from kurso.history.jobs import backfill_history
from kurso.history.uploads.jobs import import_uploads
from kurso.jobs import run_job
from kurso.notifications.jobs import deliver_notifications
from kurso.rates.jobs import has_current_snapshot, refresh_rates
from kurso.retention import delete_expired_rows
from kurso.settings import Settings

ENTRIES_PER_DELIVERY_TASK = 1000
MAX_DELIVERY_TASK_COUNT = 8

SCHEDULE_BY_TASK_NAME = {
    "refresh_rates": crontab(minute="0"),
    "retry_rate_refresh": crontab(minute="10-50/10"),
    # Every refresh evaluates too. This run covers an evaluation that was interrupted.
    "evaluate_rate_alerts": crontab(minute="2-59/5"),
    "evaluate_daily_alerts": crontab(),
    # Every evaluation starts its own deliveries. This run retries the failed ones.
    "deliver_notifications": crontab(),
    "backfill_history": crontab(minute="30", hour="0"),
    # Every upload starts its own import. This run repeats an import that was interrupted.
    "import_uploads": crontab(minute="3-59/5"),
    "check_health": crontab(),
    "apply_retention": crontab(minute="45"),
}


def create_worker(settings: Settings) -> Celery:
    worker = Celery("kurso")
    worker.conf.update(
        **get_broker_config(settings),
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # One worker must not reserve the delivery tasks that others could run in parallel.
        worker_prefetch_multiplier=1,
        # In memory: crontab schedules need no file of last run times.
        beat_scheduler="celery.beat:Scheduler",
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

    @worker.task(name="retry_rate_refresh", shared=False)
    def retry_rate_refresh() -> None:
        if not run_job(has_current_snapshot, settings):
            run_rate_refresh()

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

    @worker.task(name="import_uploads", shared=False)
    def run_upload_import() -> None:
        run_job(import_uploads, settings)

    @worker.task(name="check_health", shared=False)
    def run_health_check() -> None:
        run_job(record_heartbeat, settings)
        run_job(report_incidents, settings)

    @worker.task(name="apply_retention", shared=False)
    def run_retention() -> None:
        run_job(delete_expired_rows, settings)
        run_job(delete_consumed_messages, settings)

    return worker


def declare_queue(settings: Settings) -> None:
    """Creates the broker's tables and queue. Workers that start together would race to do so."""
    with create_worker(settings) as worker, worker.connection_for_write() as connection:
        worker.amqp.default_queue(connection.default_channel).declare()


@setup_logging.connect
def keep_logging_configuration(**_arguments: object) -> None:
    """Celery replaces the root logger's handler and level unless this signal has a receiver."""
