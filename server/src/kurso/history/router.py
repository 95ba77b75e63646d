from fastapi import APIRouter, Request, Response

from kurso.clock import CurrentTime
from kurso.errors import describe_errors
from kurso.history.cache import HistoryCache, HistoryQuery
from kurso.history.schemas import HistoryParameters, PriceHistoryPoint
from kurso.prepared_response import NOT_MODIFIED_RESPONSE
from kurso.validation import describe_query_parameters, validate_request_data

router = APIRouter(tags=["history"])


@router.get(
    "/history",
    response_model=list[PriceHistoryPoint],
    responses=NOT_MODIFIED_RESPONSE | describe_errors(422, 503),
    openapi_extra=describe_query_parameters(HistoryParameters),
)
async def get_history(request: Request, current_time: CurrentTime) -> Response:
    """Lists closes in date order, up to yesterday (UTC). Takes either `range` or `startDate`.

    If the first day has no close, the list starts with the previous one, under its own date.
    """
    # FastAPI's extraction of four parameters costs more than the rest of a cached request.
    parameters = validate_request_data(HistoryParameters, dict(request.query_params), "query")
    current_date = current_time.date()
    start_date = parameters.resolve_start_date(current_date)
    query = HistoryQuery(parameters.asset, parameters.quote, start_date, current_date)
    cache: HistoryCache = request.app.state.history_cache
    return (await cache.get_response(query)).select_response(request)
