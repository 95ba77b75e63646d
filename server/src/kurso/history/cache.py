"""Holds the most recently used GET /history responses until any close changes."""

from collections import OrderedDict
from datetime import date
from typing import NamedTuple

from pydantic_core import to_json

from kurso.database import SessionFactory
from kurso.decimals import PUBLISHED_PRECISION, format_decimal
from kurso.history.series import get_pair_closes
from kurso.prepared_response import PreparedResponse

MAX_CACHE_BYTES = 64 * 1024 * 1024


class HistoryQuery(NamedTuple):
    asset_code: str
    quote: str
    start_date: date
    current_date: date


class HistoryCache:
    def __init__(self, session_factory: SessionFactory, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._session_factory = session_factory
        self._max_bytes = max_bytes
        self._responses = OrderedDict[HistoryQuery, PreparedResponse]()
        self._byte_count = 0
        self._generation = 0

    async def handle_connect(self) -> None:
        self._clear_responses()

    async def handle_message(self, payload: str) -> None:
        self._clear_responses()

    async def get_response(self, query: HistoryQuery) -> PreparedResponse:
        if response := self._responses.get(query):
            self._responses.move_to_end(query)
            return response
        generation = self._generation
        response = await self._load_response(query)
        # A response that was loading while closes changed may already be outdated.
        if generation == self._generation and query not in self._responses:
            self._store_response(query, response)
        return response

    async def _load_response(self, query: HistoryQuery) -> PreparedResponse:
        async with self._session_factory() as session:
            closes = await get_pair_closes(session, *query)
        # The fields of PriceHistoryPoint. A model instance per row would double the time.
        points = [
            {
                "assetCode": query.asset_code,
                "quote": query.quote,
                "date": day,
                "close": format_decimal(PUBLISHED_PRECISION.plus(close)),
            }
            for day, close in closes.items()
        ]
        return PreparedResponse(to_json(points))

    def _store_response(self, query: HistoryQuery, response: PreparedResponse) -> None:
        self._responses[query] = response
        self._byte_count += response.byte_count
        while self._byte_count > self._max_bytes:
            _, evicted_response = self._responses.popitem(last=False)
            self._byte_count -= evicted_response.byte_count

    def _clear_responses(self) -> None:
        self._responses.clear()
        self._byte_count = 0
        self._generation += 1
