"""Downloads the operator's rate feeds."""

import asyncio
from datetime import datetime

import httpx
import structlog
from pydantic import HttpUrl

from kurso.rates.feed_formats import FeedRow, InvalidFeedReplyError, decode_feed_rows
from kurso.rates.normalization import normalize_rates
from kurso.rates.rate import RatesByCode

FEED_TIMEOUT_SECONDS = 20
FEED_ERRORS = (httpx.RequestError, TimeoutError, InvalidFeedReplyError)

logger = structlog.get_logger()


class FeedNotFoundError(InvalidFeedReplyError):
    pass


def describe_feed_error(error: Exception) -> str:
    """Omits the message of a transport error, which may quote a URL with its API key."""
    return str(error) if isinstance(error, InvalidFeedReplyError) else type(error).__name__


async def fetch_feed_rows(client: httpx.AsyncClient, url: str) -> list[FeedRow]:
    """Raises one of FEED_ERRORS on failure."""
    async with asyncio.timeout(FEED_TIMEOUT_SECONDS):
        response = await client.get(url, timeout=None, follow_redirects=True)
    if not response.is_success:
        error_type = FeedNotFoundError if response.status_code == 404 else InvalidFeedReplyError
        raise error_type(f"unexpected status_code={response.status_code}")
    return decode_feed_rows(response.content)


async def fetch_feeds(feed_urls: list[HttpUrl], current_time: datetime) -> list[RatesByCode]:
    """Returns each feed's rates in the order of `feed_urls`. A failed feed yields no rates."""

    async def fetch_feed(feed_index: int, url: HttpUrl) -> RatesByCode:
        try:
            return normalize_rates(await fetch_feed_rows(client, str(url)), current_time)
        except FEED_ERRORS as error:
            cause = describe_feed_error(error)
            logger.warning("feed_failed", feed_index=feed_index, host=url.host, cause=cause)
            return {}

    async with httpx.AsyncClient() as client:
        return await asyncio.gather(*(fetch_feed(*feed) for feed in enumerate(feed_urls)))
