"""Builds the asset catalogue from the allowlist and the Unicode CLDR data in Babel."""

from collections import defaultdict
from collections.abc import Callable
from functools import cache

from babel import Locale
from babel.numbers import (
    get_currency_name,
    get_currency_precision,
    get_currency_symbol,
    get_territory_currencies,
)

from kurso.assets.allowlist import (
    CRYPTO_NAME_BY_CODE,
    DELISTED_CODES,
    FIAT_CODES,
    FREE_CODES,
    RUSSIAN_CRYPTO_NAME_BY_CODE,
)
from kurso.assets.schemas import Asset, LocalizedName
from kurso.schemas import Language

BASE_CODE = "USD"
ASSET_CODES = frozenset([*FIAT_CODES, *CRYPTO_NAME_BY_CODE])
LISTED_CODES = ASSET_CODES - DELISTED_CODES
CRYPTO_DECIMALS = 8

# Unique signs that CLDR's English data replaces with the ISO code.
SYMBOL_OVERRIDES = {"BTC": "₿", "KZT": "₸", "RUB": "₽", "THB": "฿", "TRY": "₺", "UAH": "₴"}


@cache
def get_catalogue() -> list[Asset]:
    territories_by_code: dict[str, list[str]] = defaultdict(list)
    for territory in map(str, Locale("en").territories):
        for code in get_territory_currencies(territory):
            territories_by_code[code].append(territory)
    return [
        *(create_fiat_asset(code, territories_by_code[code]) for code in FIAT_CODES),
        *(create_crypto_asset(code, name) for code, name in CRYPTO_NAME_BY_CODE.items()),
    ]


def create_fiat_asset(code: str, territories: list[str]) -> Asset:
    names = localize_name(lambda language: get_currency_name(code, count=1, locale=language))
    symbol = get_currency_symbol(code, locale="en")
    is_abbreviation = symbol[-1].isascii() and symbol[-1] != "$"
    return Asset(
        code=code,
        kind="fiat",
        name=names.en,
        names=names,
        countries=[get_country_name(territory) for territory in territories],
        symbol=SYMBOL_OVERRIDES.get(code) if is_abbreviation else symbol,
        decimals=get_currency_precision(code),
        premium=code not in FREE_CODES,
        is_delisted=code in DELISTED_CODES,
    )


def create_crypto_asset(code: str, name: str) -> Asset:
    return Asset(
        code=code,
        kind="crypto",
        name=name,
        names=LocalizedName(en=name, es=name, ru=RUSSIAN_CRYPTO_NAME_BY_CODE.get(code, name)),
        countries=[],
        symbol=SYMBOL_OVERRIDES.get(code),
        decimals=CRYPTO_DECIMALS,
        premium=code not in FREE_CODES,
        is_delisted=code in DELISTED_CODES,
    )


def get_country_name(territory: str) -> LocalizedName:
    return localize_name(lambda language: Locale(language).territories[territory])


def localize_name(get_name: Callable[[Language], str]) -> LocalizedName:
    return LocalizedName(en=get_name("en"), es=get_name("es"), ru=get_name("ru"))
