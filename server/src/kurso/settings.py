"""Operator settings, read from environment variables. An invalid value stops start-up."""

from typing import Annotated, Literal, Self

from fastapi import Depends, Request
from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    FilePath,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

DATE_PLACEHOLDER = "{date}"


def validate_url_template(template: str) -> str:
    """Returns `template` unparsed, because HttpUrl percent-encodes the placeholder."""
    HttpUrl(template.replace(DATE_PLACEHOLDER, "2000-01-01"))
    return template


UrlTemplate = Annotated[str, AfterValidator(validate_url_template)]
StoreEnvironment = Literal["Production", "Sandbox"]


class Settings(BaseSettings):
    # Addresses may hold credentials, so validation errors must not echo them.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    broker_url: RedisDsn | None = None
    rate_feed_urls: Annotated[list[HttpUrl], NoDecode] = []
    history_feed_urls: Annotated[list[UrlTemplate], NoDecode] = []
    history_backfill_days: int = Field(default=3660, ge=1, le=36600)
    push_gateway_url: HttpUrl | None = None
    bundle_id: str = "app.kurso"
    app_store_root_certificate_path: FilePath | None = None
    app_store_environments: Annotated[list[StoreEnvironment], NoDecode] = ["Production"]
    new_installations_per_hour: int = Field(default=100, ge=1)
    operator_token: Annotated[SecretStr, Field(min_length=32)] | None = None
    operator_email: EmailStr | None = None
    sender_email: EmailStr | None = None
    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    @field_validator("rate_feed_urls", "history_feed_urls", "app_store_environments", mode="before")
    @classmethod
    def split_list(cls, value: object) -> object:
        """Splits on whitespace, because a query string may contain commas."""
        return value.split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def validate_mail_settings(self) -> Self:
        values = (self.smtp_host, self.operator_email, self.sender_email)
        if any(values) and not all(values):
            raise ValueError("SMTP_HOST, OPERATOR_EMAIL and SENDER_EMAIL must be set together")
        return self

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(str(self.database_url)).set(drivername="postgresql+psycopg")

    @property
    def libpq_url(self) -> str:
        url = self.sqlalchemy_url.set(drivername="postgresql")
        return url.render_as_string(hide_password=False)


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
