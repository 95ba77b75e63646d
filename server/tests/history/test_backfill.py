import pytest

from kurso.history.jobs import backfill_history
from tests.history.support import get_stored_closes, store_closes
from tests.support import CURRENT_TIME

JANUARY_PATH = "/rates?key=a&from=2027-01-01&to=2027-01-07"
DECEMBER_PATH = "/rates?key=a&from=2026-12-01&to=2026-12-31"


def create_row(date, rate, base="USD", quote="MXN"):
    return {"date": date, "base": base, "quote": quote, "rate": rate}


@pytest.fixture
def run_backfill(create_job_context, http_server):
    http_server.set_reply(JANUARY_PATH, [])
    http_server.set_reply(DECEMBER_PATH, [])

    def backfill_from(feed_paths=("/rates?key=a",)):
        urls = [http_server.url + path for path in feed_paths]
        return backfill_history(
            create_job_context(CURRENT_TIME, history_feed_urls=urls, history_backfill_days=10)
        )

    return backfill_from


async def test_range_feed_is_read_by_month(run_backfill, http_server, session_factory):
    http_server.set_reply(
        JANUARY_PATH, [create_row("2027-01-04", 16), create_row("2027-01-05", 20)]
    )
    http_server.set_reply(DECEMBER_PATH, [create_row("2026-12-31", 25)])

    await run_backfill()

    assert await get_stored_closes(session_factory, "MXN") == {
        "2026-12-31": "0.04",
        "2027-01-04": "0.0625",
        "2027-01-05": "0.05",
    }


async def test_each_day_is_rebased_by_its_own_usd_rate(run_backfill, http_server, session_factory):
    rows = [create_row(date, 25, base="EUR") for date in ("2027-01-04", "2027-01-05")]
    http_server.set_reply(JANUARY_PATH, [*rows, create_row("2027-01-04", 1.25, "EUR", "USD")])

    await run_backfill()

    assert await get_stored_closes(session_factory, "MXN") == {"2027-01-04": "0.05"}


async def test_invalid_and_future_rows_are_skipped(run_backfill, http_server, session_factory):
    rows = [create_row("2027-01-04", 0), create_row("2027-01-05", 20), create_row("2027-01-09", 20)]
    http_server.set_reply(JANUARY_PATH, rows)

    await run_backfill()

    assert list(await get_stored_closes(session_factory, "MXN")) == ["2027-01-05"]


async def test_template_feed_skips_dates_without_a_file(run_backfill, http_server, session_factory):
    http_server.set_reply("/2027-01-04.json", {"date": "2027-01-04", "usd": {"mxn": 20}})

    await run_backfill(["/{date}.json"])

    assert await get_stored_closes(session_factory, "MXN") == {"2027-01-04": "0.05"}


async def test_stored_close_is_kept(run_backfill, http_server, session_factory):
    await store_closes(session_factory, "MXN", {"2027-01-04": "0.06"})
    http_server.set_reply(JANUARY_PATH, [create_row("2027-01-04", 20)])

    await run_backfill()

    assert await get_stored_closes(session_factory, "MXN") == {"2027-01-04": "0.06"}


@pytest.mark.parametrize(
    ("status_code", "expected_paths"),
    [
        (200, [JANUARY_PATH]),
        (404, [JANUARY_PATH, DECEMBER_PATH]),
        (503, [JANUARY_PATH, DECEMBER_PATH]),
    ],
)
async def test_next_run_requests_only_recent_and_failed_periods(
    run_backfill, http_server, status_code, expected_paths
):
    http_server.set_reply(DECEMBER_PATH, [], status_code)
    await run_backfill()
    http_server.requested_paths.clear()

    await run_backfill()

    assert http_server.requested_paths == expected_paths


async def test_failed_feed_does_not_block_the_next(run_backfill, http_server):
    is_complete = await run_backfill(["/missing", "/rates?key=a"])

    assert not is_complete
    assert http_server.requested_paths[1:] == [JANUARY_PATH, DECEMBER_PATH]
