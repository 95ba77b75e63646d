"""Adds the messages that no HTTP route carries to the OpenAPI components."""

from typing import Any

from fastapi import FastAPI
from pydantic.json_schema import models_json_schema

from kurso.events.schemas import AuthenticateMessage, ServerEvent
from kurso.notifications.schemas import PushData


class KursoApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        if self.openapi_schema:
            return self.openapi_schema
        document = super().openapi()
        _, message_schemas = models_json_schema(
            [
                (AuthenticateMessage, "validation"),
                (ServerEvent, "serialization"),
                (PushData, "serialization"),
            ],
            ref_template="#/components/schemas/{model}",
        )
        schemas = message_schemas["$defs"] | document["components"]["schemas"]
        document["components"]["schemas"] = dict(sorted(schemas.items()))
        return document
