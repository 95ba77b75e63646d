import pytest

from kurso.rates.jobs import refresh_rates
from tests.history.support import get_stored_closes, store_closes
from tests.support import CURRENT_TIME


@pytest.fixture
def publish_rate(create_job_context, http_server):
    def refresh_with_rate(published_at, rate):
        url = http_server.set_reply("/feed", {"date": published_at, "usd": {"mxn": rate}})
        return refresh_rates(create_job_context(CURRENT_TIME, rate_feed_urls=[url]))

    return refresh_with_rate


async def test_close_is_the_last_publication_of_a_utc_day(publish_rate, session_factory):
    await publish_rate("2027-01-06T10:00:00Z", 19)
    await publish_rate("2027-01-07T02:00:00+03:00", 20)
    await publish_rate("2027-01-07T00:00:00Z", 16)

    assert await get_stored_closes(session_factory, "MXN") == {
        "2027-01-06": "0.05",
        "2027-01-07": "0.0625",
    }


async def test_unchanged_rate_keeps_an_imported_close(publish_rate, session_factory):
    await publish_rate("2027-01-07", 20)
    await store_closes(session_factory, "MXN", {"2027-01-07": "0.06"})

    await publish_rate("2027-01-07", 20)

    assert await get_stored_closes(session_factory, "MXN") == {"2027-01-07": "0.06"}
