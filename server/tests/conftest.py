from datetime import UTC, datetime
from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from kurso.app import create_app
from kurso.database import Model, open_database
from kurso.jobs import JobContext
from kurso.migration import migrate_database
from kurso.settings import Settings
from tests.support import StubHttpServer, open_client

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(Settings(database_url=url))
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture
async def session_factory(settings):
    async with open_database(settings) as factory:
        yield factory
        async with factory.begin() as session:
            for table in reversed(Model.metadata.sorted_tables):
                await session.execute(table.delete())


@pytest.fixture
def create_job_context(database_url, session_factory):
    def create_context(current_time=None, **setting_values):
        settings = Settings(database_url=database_url, **setting_values)
        return JobContext(settings, session_factory, current_time or datetime.now(UTC))

    return create_context


@pytest.fixture
def install_id():
    return uuid4()


@pytest.fixture
def app(settings):
    return create_app(settings)


@pytest.fixture
async def client(app, session_factory, install_id):
    async with open_client(app) as api_client:
        api_client.headers["X-Install-Id"] = str(install_id)
        yield api_client


@pytest.fixture
def http_server():
    with StubHttpServer() as server:
        yield server
