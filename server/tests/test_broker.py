import asyncio

import psycopg
import pytest
from celery.beat import Scheduler
from psycopg import sql
from sqlalchemy import text

from dev.databases import connect_to_cluster
from kurso.broker import MESSAGE_TABLE, delete_consumed_messages, get_broker_config
from kurso.settings import Settings
from kurso.worker import create_worker
from tests.support import get_rows, wait_until

DATABASE_URL = "postgres://kurso:secret@localhost/kurso"


def test_broker_defaults_to_the_database():
    connection = create_worker(Settings(database_url=DATABASE_URL)).connection_for_read()

    assert connection.hostname == "postgresql://kurso:secret@localhost/kurso"


def test_logged_broker_address_omits_the_password():
    connection = create_worker(Settings(database_url=DATABASE_URL)).connection_for_read()

    assert "secret" not in connection.as_uri()


def test_redis_gets_no_database_options():
    settings = Settings(database_url=DATABASE_URL, broker_url="redis://localhost:6380/1")

    assert get_broker_config(settings) == {"broker_url": "redis://localhost:6380/1"}


async def test_only_consumed_messages_are_deleted(task_queue, create_job_context, session_factory):
    task_queue.put("consumed")
    task_queue.put("waiting")
    task_queue.get_nowait().ack()

    await delete_consumed_messages(create_job_context())

    assert await get_rows(session_factory, MESSAGE_TABLE.c.visible) == [True]


async def test_connection_lost_during_a_poll_is_recoverable(task_queue, session_factory):
    async def terminate_blocked_connection():
        query = "SELECT pg_terminate_backend(pid) FROM pg_locks WHERE NOT granted"
        return await session.scalar(
            text(f"{query} AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        )

    task_queue.put("message")
    async with session_factory.begin() as session:
        await session.execute(MESSAGE_TABLE.select().with_for_update())
        poll = asyncio.create_task(asyncio.to_thread(task_queue.get_nowait))
        await wait_until(terminate_blocked_connection)

    with pytest.raises(task_queue.channel.connection.connection_errors):
        await poll


def set_connections_allowed(settings, is_allowed):
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_cluster(settings.libpq_url) as connection:
        connection.execute(
            statement.format(sql.Identifier(settings.sqlalchemy_url.database), is_allowed)
        )


def test_scheduler_recovers_from_an_outage_during_publishing(module_settings):
    worker = create_worker(module_settings)
    scheduler = Scheduler(worker)
    entry = scheduler.schedule["check_health"]

    for is_allowed in (True, False, True):
        set_connections_allowed(module_settings, is_allowed)
        scheduler.apply_entry(entry, scheduler.producer)

    with psycopg.connect(module_settings.libpq_url) as connection:
        assert connection.execute("SELECT FROM kombu_message").rowcount == 2
