"""Accepts the unsigned receipts of the app's fake Billing: `fake:` followed by JSON."""

from datetime import UTC, datetime

from pydantic import AwareDatetime, Field, ValidationError

from kurso.entitlements.verifier import InvalidReceiptError, StoreTransaction
from kurso.schemas import Schema

RECEIPT_PREFIX = "fake:"


class FakeReceipt(Schema):
    product_id: str
    original_transaction_id: str = Field(pattern="^[ -~]{1,200}$")
    expires_at: AwareDatetime
    is_family_shared: bool = False
    revoked_at: AwareDatetime | None = None


class FakeReceiptVerifier:
    """Dates each receipt at its arrival, so the last one sent supersedes the others."""

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise InvalidReceiptError(f"receipt must start with {RECEIPT_PREFIX!r}")
        try:
            fields = FakeReceipt.model_validate_json(receipt.removeprefix(RECEIPT_PREFIX))
        except ValidationError as error:
            raise InvalidReceiptError(str(error)) from error
        current_time = datetime.now(UTC)
        return StoreTransaction(**dict(fields), purchased_at=current_time, signed_at=current_time)

    def verify_notification(self, signed_payload: str) -> StoreTransaction:
        return self.verify_receipt(signed_payload)
