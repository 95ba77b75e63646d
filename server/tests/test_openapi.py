import json
from pathlib import Path

from kurso.app import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def test_committed_document_is_current():
    committed_document = json.loads(OPENAPI_PATH.read_text("utf-8"))

    assert committed_document == create_app().openapi(), "run `npm run generate:api`"


def test_components_include_the_websocket_and_push_messages():
    schemas = create_app().openapi()["components"]["schemas"]

    assert {"AuthenticateMessage", "ServerEvent", "PushData"} <= schemas.keys()
