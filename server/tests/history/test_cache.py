import asyncio
from datetime import date

from kurso.history.cache import HistoryCache, HistoryQuery
from kurso.prepared_response import PreparedResponse


def get_response(cache, asset_code="BTC"):
    return cache.get_response(HistoryQuery(asset_code, "USD", date.min, date(2027, 1, 8)))


async def test_least_recently_used_response_is_evicted(session_factory):
    cache = HistoryCache(session_factory, max_bytes=2 * PreparedResponse(b"[]").byte_count)

    responses = [await get_response(cache, code) for code in ("BTC", "MXN", "BTC", "RUB")]

    assert await get_response(cache, "BTC") is responses[0]
    assert await get_response(cache, "MXN") is not responses[1]


async def test_response_loaded_during_a_change_is_not_cached(session_factory):
    cache = HistoryCache(session_factory)

    response, _ = await asyncio.gather(get_response(cache), cache.handle_message(""))

    assert await get_response(cache) is not response


async def test_reconnection_clears_the_cache(session_factory):
    cache = HistoryCache(session_factory)
    response = await get_response(cache)

    await cache.handle_connect()

    assert await get_response(cache) is not response
