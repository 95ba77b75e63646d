import pytest
from pydantic import ValidationError

from kurso.settings import Settings

DATABASE_URL = "postgresql://kurso:secret@localhost/kurso"


def test_feed_urls_are_split_on_whitespace(monkeypatch):
    monkeypatch.setenv("RATE_FEED_URLS", "http://127.0.0.1/a?quotes=MXN,RUB  http://127.0.0.1/b")

    urls = Settings(database_url=DATABASE_URL).rate_feed_urls

    assert list(map(str, urls)) == ["http://127.0.0.1/a?quotes=MXN,RUB", "http://127.0.0.1/b"]


def test_database_url_is_required(monkeypatch):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(ValidationError, match="database_url"):
        Settings()


def test_validation_error_omits_the_password():
    with pytest.raises(ValidationError) as error:
        Settings(database_url="mysql://kurso:secret@localhost/kurso")

    assert "secret" not in str(error.value)


def test_history_feed_must_be_an_http_url():
    with pytest.raises(ValidationError, match="history_feed_urls"):
        Settings(database_url=DATABASE_URL, history_feed_urls="127.0.0.1/{date}.json")


@pytest.mark.parametrize(
    ("values", "expected_message"),
    [
        ({"operator_token": "short"}, "at least 32"),
        ({"smtp_host": "127.0.0.1"}, "must be set together"),
        ({"broker_url": "amqp://127.0.0.1"}, "redis"),
    ],
)
def test_invalid_operations_setting_is_rejected(values, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        Settings(database_url=DATABASE_URL, **values)
