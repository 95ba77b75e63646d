"""Withholds a large move until a second feed or a newer publication confirms it."""

from dataclasses import dataclass
from decimal import Decimal

from kurso.assets.allowlist import CRYPTO_NAME_BY_CODE
from kurso.rates.rate import Rate, RatesByCode

MAX_FIAT_MOVE = Decimal("0.2")
MAX_CRYPTO_MOVE = Decimal("0.6")


def is_large_move(asset_code: str, old_units_per_usd: Decimal, new_units_per_usd: Decimal) -> bool:
    """Measures as markets quote: fiat in units per USD, and crypto in USD per unit."""
    if asset_code in CRYPTO_NAME_BY_CODE:
        return abs(old_units_per_usd / new_units_per_usd - 1) > MAX_CRYPTO_MOVE
    return abs(new_units_per_usd / old_units_per_usd - 1) > MAX_FIAT_MOVE


@dataclass(frozen=True)
class LargeMove:
    asset_code: str
    previous_units_per_usd: Decimal
    rate: Rate

    def is_supported_by(self, units_per_usd: Decimal) -> bool:
        """Returns True if `units_per_usd` is near the new rate, and nearer than to the previous."""
        new_distance = abs(units_per_usd - self.rate.units_per_usd)
        previous_distance = abs(units_per_usd - self.previous_units_per_usd)
        return new_distance < previous_distance and not is_large_move(
            self.asset_code, self.rate.units_per_usd, units_per_usd
        )


def find_large_moves(previous_rates: RatesByCode, new_rates: RatesByCode) -> list[LargeMove]:
    return [
        LargeMove(code, previous_rate.units_per_usd, new_rates[code])
        for code, previous_rate in previous_rates.items()
        if is_large_move(code, previous_rate.units_per_usd, new_rates[code].units_per_usd)
    ]


def is_confirmed_by_second_feed(
    move: LargeMove, previous_rate: Rate, feed_rates: list[RatesByCode]
) -> bool:
    """A publication older than `previous_rate` is no evidence of a later move."""
    supporting_rates = [
        rate
        for rates in feed_rates
        if (rate := rates.get(move.asset_code))
        and rate.published_at >= previous_rate.published_at
        and move.is_supported_by(rate.units_per_usd)
    ]
    return len(supporting_rates) >= 2


def is_confirmed_by_newer_publication(move: LargeMove, pending_moves: list[LargeMove]) -> bool:
    return any(
        pending_move.asset_code == move.asset_code
        and pending_move.rate.stated_at < move.rate.stated_at
        and pending_move.is_supported_by(move.rate.units_per_usd)
        for pending_move in pending_moves
    )


def find_unconfirmed_moves(
    previous_rates: RatesByCode,
    new_rates: RatesByCode,
    feed_rates: list[RatesByCode],
    pending_moves: list[LargeMove],
) -> list[LargeMove]:
    """Returns the moves to quarantine. `pending_moves` are those of earlier refreshes."""
    return [
        move
        for move in find_large_moves(previous_rates, new_rates)
        if not is_confirmed_by_second_feed(move, previous_rates[move.asset_code], feed_rates)
        and not is_confirmed_by_newer_publication(move, pending_moves)
    ]
