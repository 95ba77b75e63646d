"""The time of a request, from the clock that `create_app` was given."""

from collections.abc import Callable
from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends, Request

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


async def get_current_time(request: Request) -> datetime:
    clock: Clock = request.app.state.clock
    return clock()


CurrentTime = Annotated[datetime, Depends(get_current_time)]
