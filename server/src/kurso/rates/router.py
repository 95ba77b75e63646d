from fastapi import APIRouter, Request, Response

from kurso.errors import ApiError, describe_errors
from kurso.prepared_response import NOT_MODIFIED_RESPONSE
from kurso.rates.cache import SnapshotCache
from kurso.rates.schemas import RateSnapshot

router = APIRouter(tags=["rates"])


@router.get(
    "/rates", response_model=RateSnapshot, responses=NOT_MODIFIED_RESPONSE | describe_errors(503)
)
async def get_rates(request: Request) -> Response:
    cache: SnapshotCache = request.app.state.snapshot_cache
    if cache.response is None:
        raise ApiError(503, "rates_unavailable", "no rate snapshot has been loaded")
    return cache.response.select_response(request)
