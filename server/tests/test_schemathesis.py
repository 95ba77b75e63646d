"""Sends generated requests, valid and invalid, and checks each reply against openapi.json."""

import gc
import socket
from datetime import timedelta
from itertools import count
from pathlib import Path
from threading import Thread

import httpx
import pytest
import schemathesis
import uvicorn
from hypothesis import HealthCheck, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.fake_receipt_verifier import FakeReceiptVerifier
from kurso.app import create_app
from kurso.jobs import run_job
from tests.factories import create_alert_body, create_fake_receipt
from tests.history.support import store_closes
from tests.support import CURRENT_TIME, OPERATOR_HEADERS, WAIT_TIMEOUT_SECONDS, store_rates

ALERT_ID = "00000000-0000-4000-8000-000000000001"
HEADERS = {"X-Install-Id": "00000000-0000-4000-8000-000000000002"} | OPERATOR_HEADERS
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

ALERT_VALUES = {
    "base": ["USD", "EUR"],
    "quote": ["MXN", "BTC", "RUB"],
    "thresholdPct": ["5"],
    "targetRate": ["18"],
    "direction": ["above"],
    "timeOfDay": ["09:00"],
}
# Values that the server accepts and that its JSON schema does not enumerate.
VALID_VALUES_BY_PATH = {
    "/history": {"asset": ["BTC", "USD"], "quote": ["MXN", "USD"]},
    "/alerts": ALERT_VALUES,
    "/alerts/{id}": {"base": ["USD"], "quote": ["MXN", "BTC"]},
    "/installation": {"timeZone": ["Asia/Vladivostok", "UTC"]},
    "/entitlement/verify": {"receipt": [create_fake_receipt()]},
    "/entitlement/notifications": {"signedPayload": [create_fake_receipt()]},
}

schema = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json",
    config=schemathesis.Config.from_dict(
        {"seed": 1, "generation": {"max-examples": 20, "database": "none"}}
    ),
)


def mix_in_valid_values(context, fields):
    """Without valid values, almost no generated request would get past validation."""
    if not isinstance(fields, dict):
        return strategies.just(fields)
    values_by_field = VALID_VALUES_BY_PATH.get(context.operation.path, {})
    valid_fields = strategies.fixed_dictionaries(
        {name: strategies.sampled_from(values) for name, values in values_by_field.items()}
    )
    return valid_fields.map(lambda values: fields | values) | strategies.just(fields)


schema.hook("flatmap_body")(mix_in_valid_values)
schema.hook("flatmap_query")(mix_in_valid_values)


async def store_sample_data(context):
    await store_rates(context.session_factory, MXN="17.9", EUR="0.9", BTC="0.00001")
    await store_closes(context.session_factory, "BTC", {"2027-01-07": "100000"})
    await store_closes(context.session_factory, "MXN", {"2027-01-07": "0.05"})


@pytest.fixture(scope="module", autouse=True)
def freeze_earlier_objects():
    """Keeps the collector from finalizing the broker connections of earlier tests.

    Their finalizer logs a traceback. On Python 3.11 that raises SystemError if it interrupts
    `ast.parse`, which Hypothesis calls while it generates requests.
    """
    gc.freeze()
    yield
    gc.unfreeze()


@pytest.fixture(scope="module")
def api_url(module_settings):
    run_job(store_sample_data, module_settings)
    # One request a second stays within the write limit.
    request_times = (CURRENT_TIME + timedelta(seconds=index) for index in count())
    app = create_app(module_settings, FakeReceiptVerifier(), lambda: next(request_times))
    server = uvicorn.Server(uvicorn.Config(app, log_config=None, loop="asyncio"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=[[listener]], daemon=True)
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture(scope="module")
def stored_alert(api_url):
    body = create_alert_body(id=ALERT_ID)
    httpx.post(
        f"{api_url}/alerts", json=body, headers=HEADERS, timeout=WAIT_TIMEOUT_SECONDS
    ).raise_for_status()


@schema.hook("flatmap_path_parameters").apply_to(method="PATCH")
def mix_in_stored_alert(_context, path_parameters):
    return strategies.sampled_from([{"id": ALERT_ID}, path_parameters])


@schema.parametrize()
@hypothesis_settings(suppress_health_check=list(HealthCheck))
def test_reply_matches_the_document(case, api_url, stored_alert):
    response = case.call(api_url, headers=HEADERS, timeout=WAIT_TIMEOUT_SECONDS)

    case.validate_response(response, checks=CHECKS)
