import asyncio

from celery.schedules import crontab

from kurso.rates.models import Snapshot
from kurso.settings import Settings
from kurso.worker import create_worker, get_broker_url
from tests.support import count_rows


def test_broker_defaults_to_the_database():
    settings = Settings(database_url="postgres://kurso:secret@localhost/kurso")

    assert get_broker_url(settings) == "sqla+postgresql+psycopg://kurso:secret@localhost/kurso"


def test_rate_refresh_is_scheduled_hourly(settings):
    schedule = create_worker(settings).conf.beat_schedule

    assert schedule["refresh_rates"]["schedule"] == crontab(minute="0")


async def test_refresh_task_saves_a_snapshot(database_url, session_factory, http_server):
    feed_url = http_server.set_reply("/feed", {"date": "2027-01-08", "usd": {"mxn": 18}})
    worker = create_worker(Settings(database_url=database_url, rate_feed_urls=[feed_url]))

    await asyncio.to_thread(worker.tasks["refresh_rates"])

    assert await count_rows(session_factory, Snapshot) == 1
