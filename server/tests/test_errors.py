async def test_unknown_path_returns_the_error_shape(client):
    response = await client.get("/missing")

    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_validation_error_names_the_field(client):
    response = await client.put("/installation", json={"language": "en"})

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.timeZone: Field required",
    }
