"""Messages between processes over PostgreSQL LISTEN/NOTIFY."""

import asyncio
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress
from typing import Protocol

import psycopg
import structlog
from psycopg import sql
from sqlalchemy import func, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from kurso.database import CONNECT_TIMEOUT_SECONDS
from kurso.settings import Settings

RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
KEEPALIVE_INTERVAL_SECONDS = 5

logger = structlog.get_logger()


class Subscriber(Protocol):
    async def handle_connect(self) -> None:
        """Runs after every (re)connection. Messages published before it were not delivered."""

    async def handle_message(self, payload: str) -> None: ...


async def publish_message(session: AsyncSession, channel: str, payload: str = "") -> None:
    """Delivers `payload` to the subscribers of `channel` when `session` commits."""
    await session.execute(select(func.pg_notify(channel, payload)))


@asynccontextmanager
async def run_subscribers(
    settings: Settings, subscriber_by_channel: Mapping[str, Subscriber]
) -> AsyncIterator[None]:
    """Listens in the background. Entry waits for the first connection attempt to finish."""
    first_attempt_finished = asyncio.Event()

    async def dispatch_messages() -> None:
        async with await psycopg.AsyncConnection.connect(
            settings.libpq_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
            keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
        ) as connection:
            for channel, subscriber in subscriber_by_channel.items():
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
                await subscriber.handle_connect()
            first_attempt_finished.set()
            async for message in connection.notifies():
                await subscriber_by_channel[message.channel].handle_message(message.payload)

    async def dispatch_with_reconnect() -> None:
        while True:
            try:
                await dispatch_messages()
            except (psycopg.Error, SQLAlchemyError) as error:
                logger.warning("listener_disconnected", error_type=type(error).__name__)
            except Exception:
                # If this task ended, the process would serve outdated caches until its restart.
                logger.exception("subscriber_failed")
            finally:
                first_attempt_finished.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    task = asyncio.create_task(dispatch_with_reconnect())
    await first_attempt_finished.wait()
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
