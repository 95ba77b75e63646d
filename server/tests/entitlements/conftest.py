import pytest

from kurso.settings import Settings
from tests.entitlements.store import Store


@pytest.fixture
def store():
    return Store()


@pytest.fixture
def settings(database_url, store, tmp_path):
    certificate_path = tmp_path / "root.cer"
    certificate_path.write_bytes(store.chain[-1])
    return Settings(database_url=database_url, app_store_root_certificate_path=certificate_path)


@pytest.fixture
def receipt_verifier():
    """Leaves `create_app` with its default, the production verifier."""
