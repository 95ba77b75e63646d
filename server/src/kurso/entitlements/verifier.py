"""The interface between entitlements and a store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from kurso.entitlements.schemas import PaidPlan

PLAN_BY_PRODUCT_ID: dict[str, PaidPlan] = {
    "kurso.individual.weekly": "individual",
    "kurso.individual.monthly": "individual",
    "kurso.individual.yearly": "individual",
    "kurso.family.monthly": "family",
    "kurso.family.yearly": "family",
}


class InvalidReceiptError(Exception):
    """The data is not the store's proof of a subscription to this app."""


class VerificationUnavailableError(Exception):
    """The verifier cannot decide whether the data is valid."""


@dataclass(frozen=True)
class StoreTransaction:
    """One billing period of a subscription, as the store saw it at `signed_at`."""

    original_transaction_id: str
    product_id: str
    is_family_shared: bool
    purchased_at: datetime
    expires_at: datetime
    revoked_at: datetime | None
    signed_at: datetime

    def __post_init__(self) -> None:
        plan = PLAN_BY_PRODUCT_ID.get(self.product_id)
        if plan is None:
            raise InvalidReceiptError(f"unknown product: product_id={self.product_id!r}")
        if self.is_family_shared and plan != "family":
            raise InvalidReceiptError(f"product is not shareable: product_id={self.product_id!r}")


class ReceiptVerifier(Protocol):
    """Both methods raise InvalidReceiptError or VerificationUnavailableError."""

    def verify_receipt(self, receipt: str) -> StoreTransaction: ...

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        """Returns None for an authentic notification that carries no transaction."""
