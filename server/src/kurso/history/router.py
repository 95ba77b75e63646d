from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from kurso.assets.validation import KnownAssetCode
from kurso.clock import CurrentTime
from kurso.errors import ApiError, describe_errors
from kurso.history.cache import HistoryCache, HistoryQuery
from kurso.history.schemas import HistoryRange, PriceHistoryPoint
from kurso.history.series import get_start_date
from kurso.prepared_response import NOT_MODIFIED_RESPONSE

router = APIRouter(tags=["history"])


@router.get(
    "/history",
    response_model=list[PriceHistoryPoint],
    responses=NOT_MODIFIED_RESPONSE | describe_errors(422, 503),
)
async def get_history(
    request: Request,
    current_time: CurrentTime,
    asset: KnownAssetCode,
    quote: KnownAssetCode,
    history_range: Annotated[HistoryRange | None, Query(alias="range")] = None,
    start_date: Annotated[date | None, Query(alias="startDate")] = None,
) -> Response:
    """Lists closes in date order, up to yesterday (UTC). Takes either `range` or `startDate`.

    If the first day has no close, the list starts with the previous one, under its own date.
    """
    current_date = current_time.date()
    if history_range and not start_date:
        start_date = get_start_date(history_range, current_date)
    elif history_range or not start_date:
        raise ApiError(422, "invalid_request", "query: pass exactly one of range and startDate")
    cache: HistoryCache = request.app.state.history_cache
    response = await cache.get_response(HistoryQuery(asset, quote, start_date, current_date))
    return response.select_response(request)
