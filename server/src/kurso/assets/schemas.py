from typing import Literal

from pydantic import Field

from kurso.schemas import Schema


class LocalizedName(Schema):
    en: str
    es: str
    ru: str


class Asset(Schema):
    code: str
    kind: Literal["fiat", "crypto"]
    name: str = Field(description="The English name")
    names: LocalizedName = Field(description="Singular, cased for the middle of a sentence")
    countries: list[LocalizedName] = Field(description="Where the currency is legal tender")
    symbol: str | None = Field(description="A sign that no other asset uses, such as MX$")
    decimals: int
    premium: bool
    is_delisted: bool = Field(description="Keeps its history but receives no new rates")
