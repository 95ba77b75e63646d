import asyncio

import pytest
from structlog.testing import capture_logs

from kurso.rates.jobs import refresh_rates
from kurso.rates.models import Snapshot
from kurso.rates.repository import get_latest_rates
from tests.support import CURRENT_TIME, StubHttpServer, count_rows, store_rates


def create_reply(**value_by_code):
    return {"base": "USD", "timestamp": int(CURRENT_TIME.timestamp()), "rates": value_by_code}


@pytest.fixture
def run_refresh(create_job_context):
    return lambda *urls: refresh_rates(create_job_context(CURRENT_TIME, rate_feed_urls=list(urls)))


async def get_rate_values(session_factory):
    async with session_factory() as session:
        rates = await get_latest_rates(session)
    return {code: rate.units_per_usd for code, rate in rates.items()}


async def test_feeds_are_merged_in_priority_order(run_refresh, http_server, session_factory):
    await run_refresh(
        http_server.set_reply("/first", create_reply(MXN=17)),
        http_server.set_reply("/second", create_reply(MXN=18, RUB=90)),
    )

    assert await get_rate_values(session_factory) == {"USD": 1, "MXN": 17, "RUB": 90}


async def test_unreachable_feed_does_not_block_the_next(run_refresh, http_server, session_factory):
    with StubHttpServer() as stopped_server:
        unreachable_url = stopped_server.set_reply("/feed", create_reply(MXN=17))

    await run_refresh(unreachable_url, http_server.set_reply("/feed", create_reply(MXN=18)))

    assert (await get_rate_values(session_factory))["MXN"] == 18


@pytest.mark.parametrize(
    ("body", "status_code"),
    [
        (create_reply(MXN=18), 500),
        (b"", 200),
        (b"<html>", 200),
        (create_reply(), 200),
        (create_reply(RUB=90), 200),
        (create_reply(MXN=0, RUB=90), 200),
        (create_reply(MXN=-18, RUB=90), 200),
    ],
)
async def test_bad_reply_keeps_the_stored_rate(
    run_refresh, http_server, session_factory, body, status_code
):
    await store_rates(session_factory, MXN="17")

    await run_refresh(http_server.set_reply("/feed", body, status_code))

    assert (await get_rate_values(session_factory))["MXN"] == 17


async def test_no_snapshot_is_saved_when_every_feed_fails(
    run_refresh, http_server, session_factory
):
    await run_refresh(http_server.set_reply("/feed", b"", 503))

    assert await count_rows(session_factory, Snapshot) == 0


async def test_concurrent_refreshes_keep_both_results(run_refresh, http_server, session_factory):
    await asyncio.gather(
        run_refresh(http_server.set_reply("/first", create_reply(MXN=17))),
        run_refresh(http_server.set_reply("/second", create_reply(RUB=90))),
    )

    assert await get_rate_values(session_factory) == {"USD": 1, "MXN": 17, "RUB": 90}


async def test_failure_log_omits_the_api_key(run_refresh, http_server):
    with capture_logs() as logs:
        await run_refresh(http_server.set_reply("/feed?key=secret", b"", 500))

    assert logs[0]["event"] == "feed_failed"
    assert "secret" not in str(logs)
