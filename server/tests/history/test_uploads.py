import asyncio
from unittest.mock import Mock

import pytest

from kurso.history.uploads.jobs import import_uploads
from kurso.history.uploads.models import Upload, UploadChunk
from kurso.history.uploads.repository import CHUNK_BYTES, lock_next_upload
from kurso.settings import Settings
from tests.history.support import get_stored_closes
from tests.support import OPERATOR_HEADERS, OPERATOR_TOKEN, count_rows, get_error, get_rows

PATH = "/operator/closes"
HEADER = b"asset_code,quote,date,close,note\n"
VALID_FILE = HEADER + b"BTC,USD,2025-01-06,60000.5\n"


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url, operator_token=OPERATOR_TOKEN)


def post_file(client, content, headers=OPERATOR_HEADERS):
    return client.post(PATH, files={"file": ("closes.csv", content)}, headers=headers)


@pytest.fixture
def import_file(client, create_job_context):
    async def upload_and_import(content):
        upload = (await post_file(client, content)).raise_for_status().json()
        await import_uploads(create_job_context())
        return (await client.get(f"{PATH}/{upload['id']}", headers=OPERATOR_HEADERS)).json()

    return upload_and_import


async def test_upload_is_accepted_as_pending(client):
    response = await post_file(client, VALID_FILE)

    assert (response.status_code, response.json()["status"]) == (202, "pending")


async def test_report_lists_the_rejected_rows(import_file):
    upload = await import_file(VALID_FILE + b"X\0Z,USD,2025-01-06,1\n")

    assert upload["report"] == {
        "rowCount": 2,
        "importedCount": 1,
        "rejectedCount": 1,
        "rejectedRows": [{"lineNumber": 3, "cause": r"unknown asset: asset_code='X\x00Z'"}],
    }


async def test_file_of_several_chunks_is_imported(import_file, session_factory):
    note = b"x" * (CHUNK_BYTES // 10)
    rows = [b"BTC,USD,2025-01-%02d,%d,%s\n" % (day, day, note) for day in range(1, 26)]

    await import_file(HEADER + b"".join(rows))

    expected_closes = {f"2025-01-{day:02}": str(day) for day in range(1, 26)}
    assert await get_stored_closes(session_factory, "BTC") == expected_closes


@pytest.mark.parametrize(
    ("content", "expected_error"), [(b"", "no header"), (VALID_FILE + b"\xff", "CSV UTF-8")]
)
async def test_invalid_file_fails_with_its_cause(import_file, content, expected_error):
    upload = await import_file(content)

    assert upload["status"] == "failed"
    assert expected_error in upload["error"]


async def test_imported_file_is_deleted(import_file, session_factory):
    await import_file(VALID_FILE)

    assert await count_rows(session_factory, UploadChunk) == 0


async def test_interrupted_import_is_repeated(
    client, create_job_context, session_factory, monkeypatch
):
    await post_file(client, VALID_FILE)
    with monkeypatch.context() as patch:
        interruption = Mock(side_effect=asyncio.CancelledError)
        patch.setattr("kurso.history.uploads.jobs.import_closes", interruption)
        with pytest.raises(asyncio.CancelledError):
            await import_uploads(create_job_context())

    await import_uploads(create_job_context())

    assert await get_stored_closes(session_factory, "BTC") == {"2025-01-06": "60000.5"}


async def test_later_upload_waits_for_a_running_import(client, create_job_context, session_factory):
    await post_file(client, VALID_FILE)
    await post_file(client, VALID_FILE)

    async with session_factory.begin() as session:
        await lock_next_upload(session)
        await import_uploads(create_job_context())

    assert await get_rows(session_factory, Upload.status) == ["pending", "pending"]


@pytest.mark.parametrize("authorization", [b"", b"Bearer wrong", b"Bearer \xf1"])
@pytest.mark.parametrize(("method", "path"), [("POST", PATH), ("GET", f"{PATH}/1")])
async def test_token_is_required(client, method, path, authorization):
    response = await client.request(method, path, headers={"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")


async def test_route_is_absent_without_a_configured_token(client, settings):
    settings.operator_token = None

    response = await post_file(client, VALID_FILE)

    assert response.json() == (await client.post("/missing")).json()


async def test_form_without_a_file_is_rejected(client):
    response = await client.post(PATH, data={"file": "text"}, headers=OPERATOR_HEADERS)

    assert get_error(response) == (422, "invalid_request")


async def test_upload_over_100_mb_is_refused(client):
    headers = OPERATOR_HEADERS | {"Content-Length": str(100 * 1024 * 1024 + 1)}

    assert get_error(await post_file(client, VALID_FILE, headers)) == (413, "body_too_large")
