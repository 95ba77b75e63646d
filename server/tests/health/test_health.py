from dev.databases import replace_database_name
from kurso.app import create_app
from kurso.settings import Settings
from tests.support import open_client


async def test_rate_age_is_null_before_the_first_snapshot(client):
    assert (await client.get("/health")).json() == {"database": "ok", "rateAgeSeconds": None}


async def test_returns_503_when_the_database_is_unavailable(database_url):
    settings = Settings(database_url=replace_database_name(database_url, "kurso_missing"))

    async with open_client(create_app(settings)) as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
