import asyncio

import pytest
from typer.testing import CliRunner

from kurso.cli import cli
from tests.history.support import get_stored_closes, store_closes

VALID_FILE = b"asset_code,quote,date,close\nBTC,USD,2025-01-06,60000.5\n"


@pytest.fixture
def run_import(database_url, session_factory, tmp_path):
    def invoke_command(content):
        path = tmp_path / "closes.csv"
        path.write_bytes(content)
        runner = CliRunner(env={"DATABASE_URL": database_url})
        return asyncio.to_thread(runner.invoke, cli, ["import-closes", str(path)])

    return invoke_command


async def test_import_replaces_the_stored_close(run_import, session_factory):
    await store_closes(session_factory, "BTC", {"2025-01-06": "1"})

    result = await run_import(VALID_FILE)

    assert result.exit_code == 0
    assert await get_stored_closes(session_factory, "BTC") == {"2025-01-06": "60000.5"}


async def test_output_has_the_progress_and_the_rejected_rows(run_import):
    result = await run_import(VALID_FILE + b"XYZ,USD,2025-01-06,1\n")

    assert result.exit_code == 1
    assert result.output.strip().splitlines() == [
        "2 of 2 rows",
        "line 3: unknown asset: asset_code='XYZ'",
        "Rows imported: 1, rejected: 1",
    ]


async def test_file_with_a_late_encoding_error_imports_nothing(run_import, session_factory):
    result = await run_import(VALID_FILE + b"\n" * 20_000 + b"\xff")

    assert "CSV UTF-8" in result.output
    assert await get_stored_closes(session_factory, "BTC") == {}
