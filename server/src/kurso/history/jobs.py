"""Fills the days without a close from the operator's history feeds."""

from collections import defaultdict
from contextlib import suppress
from datetime import UTC, date, datetime, timedelta

import httpx
import structlog

from kurso.history.close import Close, convert_to_closes
from kurso.history.feed_requests import generate_feed_requests
from kurso.history.repository import complete_backfill, get_completed_backfills, save_closes
from kurso.jobs import JobContext
from kurso.rates.feed_client import (
    FEED_ERRORS,
    FeedNotFoundError,
    describe_feed_error,
    fetch_feed_rows,
)
from kurso.rates.feed_formats import FeedRow, InvalidFeedReplyError
from kurso.rates.normalization import normalize_rates
from kurso.rates.quarantine_service import exclude_quarantined_closes
from kurso.settings import DATE_PLACEHOLDER

# A feed may publish a day this late, so a more recent period is requested again.
MAX_PUBLICATION_DELAY = timedelta(days=7)

logger = structlog.get_logger()


def convert_feed_rows(rows: list[FeedRow], current_time: datetime) -> list[Close]:
    """Returns the closes of completed days. A day that cannot be rebased to USD has none."""
    rows_by_date: dict[date, list[FeedRow]] = defaultdict(list)
    for row in rows:
        rows_by_date[row.date.astimezone(UTC).date()].append(row)
    closes = []
    for day, day_rows in rows_by_date.items():
        if day < current_time.date():
            with suppress(InvalidFeedReplyError):
                closes += convert_to_closes(normalize_rates(day_rows, current_time))
    return closes


async def backfill_feed(context: JobContext, client: httpx.AsyncClient, feed_url: str) -> None:
    current_date = context.current_time.date()
    first_date = current_date - timedelta(days=context.settings.history_backfill_days)
    async with context.session_factory() as session:
        completed_hashes = await get_completed_backfills(session)

    for request in generate_feed_requests(feed_url, first_date, current_date - timedelta(days=1)):
        request_hash = request.compute_hash()
        if request_hash in completed_hashes:
            continue
        try:
            rows = await fetch_feed_rows(client, request.url)
        except FeedNotFoundError:
            # A feed of one file per date has no file for a date without rates.
            if DATE_PLACEHOLDER not in feed_url:
                raise
            rows = []
        closes = convert_feed_rows(rows, context.current_time)
        async with context.session_factory.begin() as session:
            closes = await exclude_quarantined_closes(session, closes)
            await save_closes(session, closes, overwrite=False)
            if current_date - request.end_date > MAX_PUBLICATION_DELAY:
                await complete_backfill(session, request_hash)


async def backfill_history(context: JobContext) -> bool:
    """Reads the feeds in priority order. Returns False if one failed; the next run resumes it."""
    is_complete = True
    async with httpx.AsyncClient() as client:
        for feed_index, feed_url in enumerate(context.settings.history_feed_urls):
            try:
                await backfill_feed(context, client, feed_url)
                logger.info("backfill_finished", feed_index=feed_index)
            except FEED_ERRORS as error:
                cause = describe_feed_error(error)
                logger.warning("backfill_failed", feed_index=feed_index, cause=cause)
                is_complete = False
    return is_complete
