import structlog

from kurso.history.close import convert_to_closes
from kurso.history.repository import save_closes
from kurso.jobs import JobContext
from kurso.rates.feed_client import fetch_feeds
from kurso.rates.quarantine_service import merge_with_quarantine
from kurso.rates.repository import (
    get_latest_rates,
    get_latest_snapshot,
    lock_snapshots,
    save_snapshot,
)

logger = structlog.get_logger()


async def refresh_rates(context: JobContext) -> bool:
    """Saves a snapshot from the feeds. Returns False, saving nothing, if they gave no rate."""
    feed_rates = await fetch_feeds(context.settings.rate_feed_urls, context.current_time)
    if not any(feed_rates):
        logger.error("refresh_failed", feed_count=len(feed_rates))
        return False

    async with context.session_factory.begin() as session:
        await lock_snapshots(session)
        previous_rates = await get_latest_rates(session)
        rates = await merge_with_quarantine(
            session, previous_rates, feed_rates, context.current_time
        )
        await save_snapshot(session, rates, context.current_time)
        # A rate carried forward must not replace a close that the operator has imported since.
        new_rates = {code: rate for code, rate in rates.items() if rate != previous_rates.get(code)}
        await save_closes(session, convert_to_closes(new_rates), overwrite=True)
    logger.info("snapshot_saved", rate_count=len(rates))
    return True


async def has_current_snapshot(context: JobContext) -> bool:
    """Returns True if a snapshot was saved in the current clock hour."""
    async with context.session_factory() as session:
        snapshot = await get_latest_snapshot(session)
    hour_start = context.current_time.replace(minute=0, second=0, microsecond=0)
    return snapshot is not None and snapshot.fetched_at >= hour_start
