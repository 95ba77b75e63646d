"""The production ReceiptVerifier, for StoreKit 2 transactions and server notifications."""

from cryptography import x509
from pydantic import AwareDatetime

from kurso.entitlements.signed_data import Payload, SignedPayload, decode_signed_data
from kurso.entitlements.verifier import (
    InvalidReceiptError,
    StoreTransaction,
    VerificationUnavailableError,
)
from kurso.schemas import Schema
from kurso.settings import Settings


class TransactionPayload(SignedPayload):
    bundle_id: str
    environment: str
    original_transaction_id: str
    product_id: str
    in_app_ownership_type: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


class NotificationData(Schema):
    signed_transaction_info: str | None = None


class NotificationPayload(SignedPayload):
    data: NotificationData = NotificationData()


class AppStoreVerifier:
    def __init__(self, settings: Settings) -> None:
        path = settings.app_store_root_certificate_path
        self._root_certificate = x509.load_der_x509_certificate(path.read_bytes()) if path else None
        self._settings = settings

    def verify_receipt(self, receipt: str) -> StoreTransaction:
        payload = self._decode_payload(receipt, TransactionPayload)
        if payload.bundle_id != self._settings.bundle_id:
            raise InvalidReceiptError(f"unexpected bundle_id={payload.bundle_id!r}")
        if payload.environment not in self._settings.app_store_environments:
            raise InvalidReceiptError(f"unexpected environment={payload.environment!r}")
        return StoreTransaction(
            original_transaction_id=payload.original_transaction_id,
            product_id=payload.product_id,
            is_family_shared=payload.in_app_ownership_type == "FAMILY_SHARED",
            purchased_at=payload.purchase_date,
            expires_at=payload.expires_date,
            revoked_at=payload.revocation_date,
            signed_at=payload.signed_date,
        )

    def verify_notification(self, signed_payload: str) -> StoreTransaction | None:
        """Ignores the notification type: the enclosed transaction holds the resulting state."""
        payload = self._decode_payload(signed_payload, NotificationPayload)
        receipt = payload.data.signed_transaction_info
        return self.verify_receipt(receipt) if receipt else None

    def _decode_payload(self, token: str, payload_type: type[Payload]) -> Payload:
        if self._root_certificate is None:
            raise VerificationUnavailableError("APP_STORE_ROOT_CERTIFICATE_PATH is not set")
        return decode_signed_data(token, payload_type, self._root_certificate)
