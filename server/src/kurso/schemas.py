"""Types shared by the request and response schemas of every domain."""

from typing import Literal

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Language = Literal["en", "es", "ru"]


class Schema(BaseModel):
    """Uses snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        # An error may be logged, and its input may be a credential.
        hide_input_in_errors=True,
    )
