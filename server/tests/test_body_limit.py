from kurso.installations.models import Installation
from tests.support import count_rows, get_error

BODY = b'{"language": "en", "timeZone": "UTC"}'
LIMIT_BYTES = 64 * 1024


def put_content(client, content):
    headers = {"Content-Type": "application/json"}
    return client.put("/installation", content=content, headers=headers)


async def test_body_of_64_kb_is_accepted(client):
    assert (await put_content(client, BODY.ljust(LIMIT_BYTES))).status_code == 204


async def test_larger_body_is_refused_without_a_write(client, session_factory):
    response = await put_content(client, BODY.ljust(LIMIT_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")
    assert await count_rows(session_factory, Installation) == 0


async def test_chunked_body_is_limited(client):
    async def generate_chunks():
        yield BODY
        for _ in range(64):
            yield b" " * 1024

    assert get_error(await put_content(client, generate_chunks())) == (413, "body_too_large")
