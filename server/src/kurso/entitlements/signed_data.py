"""Verifies the App Store's JWS format offline: ES256 with an x5c certificate chain."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509.verification import (
    Criticality,
    ExtensionPolicy,
    PolicyBuilder,
    Store,
    VerificationError,
)
from jose import JOSEError, jws
from pydantic import AwareDatetime, BaseModel

from kurso.entitlements.verifier import InvalidReceiptError
from kurso.schemas import Schema

# The same root also certifies developers' keys. These extensions mark the store's own chain.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

# The default policies describe TLS certificates, which the store's are not.
CA_POLICY = ExtensionPolicy.permit_all().require_present(
    x509.BasicConstraints, Criticality.AGNOSTIC, None
)


class SignedHeader(BaseModel):
    x5c: tuple[str, str, str]


class SignedPayload(Schema):
    # The store's times are Unix milliseconds, which pydantic recognizes by their magnitude.
    signed_date: AwareDatetime


Payload = TypeVar("Payload", bound=SignedPayload)


def verify_certificate_chain(
    header: SignedHeader, root_certificate: x509.Certificate, signed_at: datetime
) -> x509.Certificate:
    """Returns the signer's certificate. The root that `header` supplies is ignored."""
    leaf, intermediate = (
        x509.load_der_x509_certificate(b64decode(text, validate=True)) for text in header.x5c[:2]
    )
    verifier = (
        PolicyBuilder()
        .store(Store([root_certificate]))
        # A yearly receipt can outlive the certificate that signed it.
        .time(signed_at)
        .extension_policies(ca_policy=CA_POLICY, ee_policy=ExtensionPolicy.permit_all())
        .build_client_verifier()
    )
    signer, issuer, _root = verifier.verify(leaf, [intermediate]).chain
    signer.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    issuer.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    return signer


def decode_signed_data(
    token: str, payload_type: type[Payload], root_certificate: x509.Certificate
) -> Payload:
    try:
        header = SignedHeader.model_validate(jws.get_unverified_header(token))
        payload = payload_type.model_validate_json(jws.get_unverified_claims(token))
        signer = verify_certificate_chain(header, root_certificate, payload.signed_date)
        key = signer.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        jws.verify(token, key, algorithms=["ES256"])
    except (
        JOSEError,
        RecursionError,
        ValueError,
        VerificationError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
    ) as error:
        # The cause's message may quote the token, which must not reach a log.
        raise InvalidReceiptError(f"invalid signed data: cause={type(error).__name__}") from None
    return payload
