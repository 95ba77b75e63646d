import os
from datetime import UTC, datetime
from types import SimpleNamespace
from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from dev.fake_receipt_verifier import FakeReceiptVerifier
from kurso.alerts.jobs import evaluate_rate_alerts
from kurso.app import create_app
from kurso.database import Model, open_database
from kurso.jobs import JobContext
from kurso.migration import migrate_database
from kurso.settings import Settings
from kurso.worker import create_worker, declare_queue
from tests.stub_gateway import StubGateway
from tests.support import CURRENT_TIME, OPERATOR_TOKEN, StubHttpServer, open_client, store_rates

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")

# A developer's own feeds, broker, gateway and SMTP server must receive nothing from the tests.
for setting_name in Settings.model_fields.keys() - {"database_url"}:
    os.environ.pop(setting_name.upper(), None)


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(Settings(database_url=url))
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture(scope="module")
def module_settings():
    """A separate database, for a server that runs through all tests of a module."""
    with create_temporary_database() as url:
        settings = Settings(database_url=url, operator_token=OPERATOR_TOKEN)
        migrate_database(settings)
        declare_queue(settings)
        yield settings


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
def task_queue(settings):
    """The broker's queue, without the messages of earlier tests."""
    with create_worker(settings).connection_for_read() as connection:
        queue = connection.SimpleQueue("celery")
        queue.clear()
        yield queue
        # Kombu leaves its database session open.
        queue.channel.session.close()


@pytest.fixture
def install_id():
    return uuid4()


@pytest.fixture
def clock():
    """Holds the time that requests see."""
    return SimpleNamespace(current_time=CURRENT_TIME)


@pytest.fixture
def receipt_verifier():
    return FakeReceiptVerifier()


@pytest.fixture
def app(settings, receipt_verifier, clock):
    return create_app(settings, receipt_verifier, lambda: clock.current_time)


@pytest.fixture
async def client(app, session_factory, install_id):
    async with open_client(app) as api_client:
        api_client.headers["X-Install-Id"] = str(install_id)
        yield api_client


@pytest.fixture
def http_server():
    with StubHttpServer() as server:
        yield server


@pytest.fixture
def gateway():
    with StubGateway() as server:
        yield server


@pytest.fixture
async def evaluate_rates(session_factory, create_job_context, clock):
    """Stores MXN at 17.9 and EUR at 0.9, and returns a function that evaluates new rates."""
    value_by_code = {"MXN": "17.9", "EUR": "0.9", "BTC": "0.00001"}
    await store_rates(session_factory, **value_by_code)

    async def evaluate_snapshot(**changed_values):
        value_by_code.update(changed_values)
        await store_rates(session_factory, **value_by_code)
        return await evaluate_rate_alerts(create_job_context(clock.current_time))

    return evaluate_snapshot
