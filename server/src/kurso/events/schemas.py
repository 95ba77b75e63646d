"""The messages of WS /events."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from kurso.alerts.schemas import AlertResponse
from kurso.decimals import DecimalString
from kurso.entitlements.schemas import Entitlement
from kurso.notifications.schemas import PushData
from kurso.schemas import Schema


class AuthenticateMessage(Schema):
    """The client's first and only message."""

    type: Literal["authenticate"]
    install_id: UUID


class ReadyEvent(Schema):
    """Events are delivered from now on. Earlier ones are not replayed, so reload GET /alerts."""

    type: Literal["ready"]


class AlertFiredEvent(PushData):
    """An alert fired. `title` and `body` are the text of its push notification."""

    type: Literal["alertFired"]
    alert: AlertResponse
    rate: DecimalString
    title: str
    body: str


class EntitlementChangedEvent(Schema):
    type: Literal["entitlementChanged"]
    entitlement: Entitlement


Event = Annotated[
    ReadyEvent | AlertFiredEvent | EntitlementChangedEvent, Field(discriminator="type")
]


class ServerEvent(RootModel[Event]):
    """Any message from the server."""
