from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.routing import APIRoute

from kurso.errors import ApiError, describe_errors
from kurso.prepared_response import NOT_MODIFIED_RESPONSE
from kurso.rates.cache import SnapshotCache
from kurso.rates.schemas import RateSnapshot


class DirectRoute(APIRoute):
    """Skips dependency resolution, which costs more than serving a prepared response.

    The endpoint takes only the Request, and no dependency runs for it.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint


router = APIRouter(tags=["rates"], route_class=DirectRoute)


@router.get(
    "/rates", response_model=RateSnapshot, responses=NOT_MODIFIED_RESPONSE | describe_errors(503)
)
async def get_rates(request: Request) -> Response:
    cache: SnapshotCache = request.app.state.snapshot_cache
    if cache.response is None:
        raise ApiError(503, "rates_unavailable", "no rate snapshot has been loaded")
    return cache.response.select_response(request)
