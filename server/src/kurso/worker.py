"""The Celery application: every job and its schedule."""

from celery import Celery
from celery.schedules import crontab

from kurso.jobs import run_job
from kurso.rates.jobs import refresh_rates
from kurso.settings import Settings


def get_broker_url(settings: Settings) -> str:
    database_url = settings.sqlalchemy_url.render_as_string(hide_password=False)
    return settings.broker_url or f"sqla+{database_url}"


def create_worker(settings: Settings) -> Celery:
    worker = Celery("kurso", broker=get_broker_url(settings))
    worker.conf.update(
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
    )

    @worker.task(name="refresh_rates", shared=False)
    def run_refresh_rates() -> None:
        run_job(refresh_rates, settings)

    worker.conf.beat_schedule = {
        "refresh_rates": {"task": "refresh_rates", "schedule": crontab(minute="0")},
    }
    return worker
