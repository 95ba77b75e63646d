from typing import Annotated
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from kurso.schemas import Language, Schema

TIME_ZONES = frozenset(available_timezones())


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError(f"unknown IANA time zone: time_zone={time_zone!r}")
    return time_zone


class InstallationUpdate(Schema):
    language: Language
    time_zone: Annotated[
        str,
        Field(max_length=64, examples=["America/Mexico_City"]),
        AfterValidator(validate_time_zone),
    ]
