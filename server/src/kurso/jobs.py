"""Background jobs as plain async functions, independent of Celery."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVar

from kurso.database import SessionFactory, open_database
from kurso.settings import Settings

Result = TypeVar("Result")


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory
    current_time: datetime


Job = Callable[[JobContext], Awaitable[Result]]


def run_job(job: Job[Result], settings: Settings) -> Result:
    """Runs `job` on a new event loop, with a connection pool bound to that loop."""

    async def run_with_database() -> Result:
        async with open_database(settings) as session_factory:
            return await job(JobContext(settings, session_factory, datetime.now(UTC)))

    return asyncio.run(run_with_database())
