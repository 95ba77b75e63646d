"""The text form of the decimals that the API publishes."""

from decimal import MAX_PREC, ROUND_HALF_UP, Context, Decimal
from typing import Annotated

from pydantic import PlainSerializer, WithJsonSchema

# A JSON number is parsed as a double, which reproduces up to 15 significant digits exactly.
PUBLISHED_PRECISION = Context(prec=12, rounding=ROUND_HALF_UP)
UNLIMITED_PRECISION = Context(prec=MAX_PREC)


def format_decimal(value: Decimal) -> str:
    """Returns `value` without an exponent or trailing zeros."""
    return f"{value.normalize(UNLIMITED_PRECISION):f}"


DecimalString = Annotated[
    Decimal,
    PlainSerializer(format_decimal, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]+(\.[0-9]+)?$", "examples": ["18.25"]}),
]
