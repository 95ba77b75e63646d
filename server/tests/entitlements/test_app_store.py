import json

import pytest
from jose import jws
from jose.utils import base64url_encode

from kurso.entitlements.app_store import AppStoreVerifier
from kurso.entitlements.verifier import InvalidReceiptError
from tests.entitlements.store import Store, get_timestamp
from tests.factories import create_fake_receipt


@pytest.fixture
def verifier(settings):
    return AppStoreVerifier(settings)


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"bundleId": "app.other"}, "bundle_id"),
        ({"environment": "Sandbox"}, "environment"),
        ({"environment": "Xcode"}, "environment"),
        ({"productId": "kurso.family.weekly"}, "unknown product"),
        ({"inAppOwnershipType": "FAMILY_SHARED"}, "not shareable"),
        ({"expiresDate": None}, "ValidationError"),
        ({"signedDate": get_timestamp(101)}, "VerificationError"),
        ({"signedDate": -60_000_000_000_000}, "invalid signed data"),
    ],
)
def test_unacceptable_transaction_is_rejected(verifier, store, fields, expected_cause):
    with pytest.raises(InvalidReceiptError, match=expected_cause):
        verifier.verify_receipt(store.sign_transaction(**fields))


@pytest.mark.parametrize(
    "store",
    [
        pytest.param(Store(leaf_oid=None), id="leaf without its OID"),
        pytest.param(Store(intermediate_oid=None), id="intermediate without its OID"),
        pytest.param(Store(is_intermediate_ca=False), id="intermediate that is not a CA"),
        pytest.param(Store(leaf_issuer="root"), id="leaf that bypasses the intermediate"),
    ],
)
def test_other_chain_of_the_trusted_root_is_rejected(verifier, store):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(store.sign_transaction())


@pytest.mark.parametrize("forged_certificate_count", [0, 1, 2, 3])
def test_signature_of_an_untrusted_key_is_rejected(verifier, store, forged_certificate_count):
    untrusted_store = Store()
    untrusted_store.chain[forged_certificate_count:] = store.chain[forged_certificate_count:]

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(untrusted_store.sign_transaction())


def test_modified_payload_is_rejected(verifier, store):
    header, _, signature = store.sign_transaction().split(".")
    payload = store.sign_transaction(expiresDate=get_timestamp(999)).split(".")[1]

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(f"{header}.{payload}.{signature}")


@pytest.mark.parametrize(
    "fields", [{"alg": "none"}, {"alg": "HS256"}, {"alg": []}, {"x5c": []}, {"x5c": ["é"] * 3}]
)
def test_modified_header_is_rejected(verifier, store, fields):
    receipt = store.sign_transaction()
    header = base64url_encode(json.dumps(jws.get_unverified_header(receipt) | fields).encode())

    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(f"{header.decode()}.{receipt.partition('.')[2]}")


@pytest.mark.parametrize(
    "receipt", ["text", "..", "e30.e30.", "\0.é.\ud800", create_fake_receipt()], ids=ascii
)
def test_unsigned_text_is_rejected(verifier, receipt):
    with pytest.raises(InvalidReceiptError):
        verifier.verify_receipt(receipt)


def test_operator_can_accept_the_sandbox(settings, store):
    settings.app_store_environments = ["Production", "Sandbox"]
    receipt = store.sign_transaction(environment="Sandbox")

    assert AppStoreVerifier(settings).verify_receipt(receipt).original_transaction_id == "1000"
