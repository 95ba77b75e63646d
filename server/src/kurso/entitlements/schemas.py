from datetime import datetime
from typing import Literal

from pydantic import Field

from kurso.schemas import Schema

PaidPlan = Literal["individual", "family"]
EntitlementStatus = Literal["active", "expired", "revoked", "invalid"]


class ReceiptSubmission(Schema):
    receipt: str = Field(min_length=1, description="A StoreKit 2 signed transaction (JWS)")
    may_create_installation: bool = Field(
        # A `default` in the document would make the field required in the generated types.
        default_factory=lambda: True,
        description="True if omitted. If false, a caller without an installation gets none.",
    )


class StoreNotification(Schema):
    """The body of an App Store Server Notification, version 2."""

    signed_payload: str = Field(min_length=1)


class Entitlement(Schema):
    premium: bool
    plan: Literal["none", PaidPlan] = Field(description="`none` unless `premium` is true")
    status: EntitlementStatus
    product_id: str | None
    expires_at: datetime | None
    is_family_shared: bool
    verified_at: datetime
