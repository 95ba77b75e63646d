from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from kurso.schemas import Language, Schema

TIME_ZONES = frozenset(available_timezones())

Platform = Literal["ios", "android"]


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError(f"unknown IANA time zone: time_zone={time_zone!r}")
    return time_zone


class PushRegistration(Schema):
    token: str = Field(
        pattern="^[A-Za-z0-9_:.-]+$", max_length=4096, description="The APNs or FCM device token"
    )
    platform: Platform


class InstallationUpdate(Schema):
    language: Language
    time_zone: Annotated[
        str,
        Field(max_length=64, examples=["America/Mexico_City"]),
        AfterValidator(validate_time_zone),
    ]
    push: PushRegistration | None = Field(
        default=None, description="Omit it to keep the stored token. Null removes the token."
    )
