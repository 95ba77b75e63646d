"""Signs transactions and notifications as the App Store does, with a generated chain."""

from base64 import b64encode
from datetime import timedelta

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding
from jose import jws

from tests.support import CURRENT_TIME


def get_timestamp(day_offset):
    return int((CURRENT_TIME + timedelta(days=day_offset)).timestamp() * 1000)


class Store:
    """Its certificates are valid from 100 days before CURRENT_TIME to 100 days after."""

    def __init__(
        self,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_ca=True,
        leaf_issuer="intermediate",
    ):
        names = ("leaf", "intermediate", "root")
        self.keys = {name: ec.generate_private_key(ec.SECP256R1()) for name in names}
        self.chain = [
            self.issue_certificate("leaf", leaf_issuer, leaf_oid, is_ca=False),
            self.issue_certificate("intermediate", "root", intermediate_oid, is_intermediate_ca),
            self.issue_certificate("root", "root", None, is_ca=True),
        ]

    def issue_certificate(self, subject, issuer, oid, is_ca):
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(self.keys[subject].public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(CURRENT_TIME - timedelta(days=100))
            .not_valid_after(CURRENT_TIME + timedelta(days=100))
            .add_extension(x509.BasicConstraints(is_ca, path_length=None), critical=True)
        )
        if oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(self.keys[issuer], SHA256()).public_bytes(Encoding.DER)

    def sign_payload(self, payload):
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self.chain]}
        return jws.sign(
            {"signedDate": get_timestamp(0)} | payload, self.keys["leaf"], headers, "ES256"
        )

    def sign_transaction(self, **fields):
        defaults = {
            "bundleId": "app.kurso",
            "environment": "Production",
            "originalTransactionId": "1000",
            "productId": "kurso.individual.monthly",
            "inAppOwnershipType": "PURCHASED",
            "purchaseDate": get_timestamp(-2),
            "expiresDate": get_timestamp(30),
        }
        return self.sign_payload(defaults | fields)

    def sign_notification(self, notification_type, **transaction_fields):
        data = {"signedTransactionInfo": self.sign_transaction(**transaction_fields)}
        return self.sign_payload({"notificationType": notification_type, "data": data})
