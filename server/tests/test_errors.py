import httpx
import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tests.support import get_error


async def test_unknown_path_returns_the_error_shape(client):
    response = await client.get("/missing")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_the_field(client):
    response = await client.put("/installation", json={"language": "en"})

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.timeZone: Field required",
    }


@pytest.mark.parametrize(
    ("error", "expected_error"),
    [
        (RuntimeError("detail"), (500, "internal_error")),
        (PoolTimeoutError("detail"), (503, "database_unavailable")),
    ],
)
async def test_server_failure_returns_the_error_shape(app, error, expected_error):
    @app.get("/failure")
    async def raise_error():
        raise error

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://test/failure")

    assert get_error(response) == expected_error
    assert "detail" not in response.text
