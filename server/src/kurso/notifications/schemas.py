from uuid import UUID

from pydantic import Field

from kurso.schemas import Schema


class PushData(Schema):
    """The `content.data` of a notification in the app."""

    event_id: UUID = Field(description="The same in the push and in the WebSocket event")
    alert_id: UUID
