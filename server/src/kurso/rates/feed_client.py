"""Downloads the operator's rate feeds."""

import asyncio
from datetime import datetime

import httpx
import structlog
from pydantic import HttpUrl

from kurso.rates.feed_formats import InvalidFeedReplyError, decode_feed_rows
from kurso.rates.normalization import normalize_rates
from kurso.rates.rate import RatesByCode

FEED_TIMEOUT_SECONDS = 20

logger = structlog.get_logger()


async def fetch_feeds(feed_urls: list[HttpUrl], current_time: datetime) -> list[RatesByCode]:
    """Returns each feed's rates in the order of `feed_urls`. A failed feed yields no rates."""

    async def fetch_feed(feed_index: int, url: HttpUrl) -> RatesByCode:
        try:
            async with asyncio.timeout(FEED_TIMEOUT_SECONDS):
                response = await client.get(str(url))
            if not response.is_success:
                raise InvalidFeedReplyError(f"unexpected status_code={response.status_code}")
            return normalize_rates(decode_feed_rows(response.content), current_time)
        except (httpx.RequestError, TimeoutError, InvalidFeedReplyError) as error:
            # The URL is not logged, because it may hold an API key.
            logger.warning("feed_failed", feed_index=feed_index, host=url.host, error=repr(error))
            return {}

    async with httpx.AsyncClient(timeout=None, follow_redirects=True) as client:
        return await asyncio.gather(*(fetch_feed(*feed) for feed in enumerate(feed_urls)))
