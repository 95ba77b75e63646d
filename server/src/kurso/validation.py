"""Validates request data inside a handler, with the errors and OpenAPI that FastAPI gives."""

from collections.abc import Mapping
from typing import Any, Literal, TypeVar

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from kurso.schemas import Schema

RequestSchema = TypeVar("RequestSchema", bound=Schema)


def validate_request_data(
    schema: type[RequestSchema], values: Mapping[str, object], location: Literal["body", "query"]
) -> RequestSchema:
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        details = [detail | {"loc": (location, *detail["loc"])} for detail in error.errors()]
        raise RequestValidationError(details) from error


def describe_query_parameters(schema: type[Schema]) -> dict[str, Any]:
    """Returns the `openapi_extra` of a route whose query string has the fields of `schema`."""
    json_schema = schema.model_json_schema()
    return {
        "parameters": [
            {
                "name": name,
                "in": "query",
                "required": name in json_schema["required"],
                "schema": field,
            }
            for name, field in json_schema["properties"].items()
        ]
    }
