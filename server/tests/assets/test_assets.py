import pytest

from kurso.assets.catalogue import get_catalogue


def find_asset(code):
    return next(asset for asset in get_catalogue() if asset.code == code)


async def test_asset_is_named_in_three_languages(client):
    assets = (await client.get("/assets")).json()

    assert next(asset for asset in assets if asset["code"] == "MXN") == {
        "code": "MXN",
        "kind": "fiat",
        "name": "Mexican peso",
        "names": {"en": "Mexican peso", "es": "peso mexicano", "ru": "мексиканский песо"},
        "countries": [{"en": "Mexico", "es": "México", "ru": "Мексика"}],
        "symbol": "MX$",
        "decimals": 2,
        "premium": False,
        "isDelisted": False,
    }


def test_four_assets_are_free():
    free_codes = {asset.code for asset in get_catalogue() if not asset.premium}

    assert free_codes == {"USD", "MXN", "RUB", "BTC"}


@pytest.mark.parametrize("attribute", ["code", "symbol"])
def test_attribute_is_unique(attribute):
    values = [value for asset in get_catalogue() if (value := getattr(asset, attribute))]

    assert len(values) == len(set(values))


@pytest.mark.parametrize(("code", "expected"), [("JPY", 0), ("USD", 2), ("KWD", 3), ("BTC", 8)])
def test_decimals_follow_the_asset(code, expected):
    assert find_asset(code).decimals == expected


def test_delisted_asset_stays_in_the_catalogue():
    assert find_asset("BGN").is_delisted
