"""Decodes the three supported feed reply formats into one row shape."""

import json
from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, AliasChoices, BaseModel, Field, TypeAdapter

from kurso.assets.catalogue import BASE_CODE


class InvalidFeedReplyError(ValueError):
    pass


def assume_utc(time: datetime) -> datetime:
    return time if time.tzinfo else time.replace(tzinfo=UTC)


# Accepts a Unix time, an ISO 8601 time, or a date, which stands for 00:00 UTC.
PublicationTime = Annotated[
    datetime, AfterValidator(assume_utc), Field(validation_alias=AliasChoices("timestamp", "date"))
]
AssetCode = Annotated[str, AfterValidator(str.upper)]


class FeedRow(BaseModel):
    """`rate` units of `quote` per unit of `base`, as Frankfurter v2 lists them."""

    date: PublicationTime
    base: AssetCode
    quote: AssetCode
    # Validated per row by the caller, so that one invalid value does not discard the reply.
    rate: object


class BaseRatesReply(BaseModel):
    date: PublicationTime
    base: str
    rates: dict[str, object]


class UsdRatesReply(BaseRatesReply):
    base: str = BASE_CODE
    rates: dict[str, object] = Field(validation_alias="usd")


FeedReply = list[FeedRow] | BaseRatesReply | UsdRatesReply
FEED_REPLY_ADAPTER: TypeAdapter[FeedReply] = TypeAdapter(FeedReply)


def decode_feed_rows(body: bytes) -> list[FeedRow]:
    try:
        reply = FEED_REPLY_ADAPTER.validate_python(json.loads(body, parse_float=Decimal))
    except (ValueError, ArithmeticError, RecursionError) as error:
        raise InvalidFeedReplyError("body matches no supported reply format") from error
    if isinstance(reply, list):
        return reply
    return [
        FeedRow(date=reply.date, base=reply.base, quote=code, rate=rate)
        for code, rate in reply.rates.items()
    ]
