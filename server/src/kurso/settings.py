"""Operator settings, read from environment variables. An invalid value stops start-up."""

from typing import Annotated

from pydantic import HttpUrl, PostgresDsn, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url


class Settings(BaseSettings):
    # Addresses may hold credentials, so validation errors must not echo them.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    broker_url: str | None = None
    rate_feed_urls: Annotated[list[HttpUrl], NoDecode] = []

    @field_validator("rate_feed_urls", mode="before")
    @classmethod
    def split_urls(cls, value: object) -> object:
        """Splits on whitespace, because a query string may contain commas."""
        return value.split() if isinstance(value, str) else value

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")
