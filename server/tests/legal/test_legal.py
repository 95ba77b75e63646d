import pytest


@pytest.mark.parametrize(
    ("url", "expected_heading"),
    [
        ("/privacy", "Privacy policy"),
        ("/privacy?language=es", "Política de privacidad"),
        ("/privacy?language=ru", "Политика конфиденциальности"),
        ("/terms", "Terms of use"),
        ("/terms?language=es", "Condiciones de uso"),
        ("/terms?language=ru", "Условия использования"),
    ],
)
async def test_document_is_served_in_the_requested_language(client, url, expected_heading):
    assert f"<h1>{expected_heading}</h1>" in (await client.get(url)).text
