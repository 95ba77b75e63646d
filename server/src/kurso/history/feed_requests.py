"""Splits the backfill of one history feed into requests."""

import hashlib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta

import httpx

from kurso.assets.catalogue import LISTED_CODES
from kurso.settings import DATE_PLACEHOLDER

LISTED_CODES_TEXT = ",".join(sorted(LISTED_CODES))


@dataclass(frozen=True)
class FeedRequest:
    url: str
    end_date: date

    def compute_hash(self) -> bytes:
        """Covers the catalogue, so that listing an asset repeats the backfill."""
        return hashlib.sha256(f"{self.url} {LISTED_CODES_TEXT}".encode()).digest()


def generate_feed_requests(
    feed_url: str, first_date: date, last_date: date
) -> Iterator[FeedRequest]:
    """Yields, newest first, a request per day for a URL template and per month otherwise."""
    end_date = last_date
    while end_date >= first_date:
        if DATE_PLACEHOLDER in feed_url:
            start_date = end_date
            url = feed_url.replace(DATE_PLACEHOLDER, str(end_date))
        else:
            start_date = end_date.replace(day=1)
            period = {"from": str(start_date), "to": str(end_date)}
            url = str(httpx.URL(feed_url).copy_merge_params(period))
        yield FeedRequest(url, end_date)
        end_date = start_date - timedelta(days=1)
