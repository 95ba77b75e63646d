"""Derives a pair's history from the USD closes of its two assets."""

from datetime import date
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from kurso.assets.catalogue import BASE_CODE
from kurso.history.close import ClosesByDate
from kurso.history.repository import get_closes

MAX_CARRY_DAYS = 7


def carry_forward(closes: ClosesByDate, sorted_dates: list[date]) -> ClosesByDate:
    """Gives each date the latest close within MAX_CARRY_DAYS. `sorted_dates` covers `closes`."""
    carried_closes = {}
    close_date = None
    for day in sorted_dates:
        if day in closes:
            close_date = day
        if close_date and (day - close_date).days <= MAX_CARRY_DAYS:
            carried_closes[day] = closes[close_date]
    return carried_closes


def divide_closes(asset_closes: ClosesByDate, quote_closes: ClosesByDate) -> ClosesByDate:
    """Returns quote per unit, in date order, for each day on which either side closed."""
    dates = sorted(asset_closes.keys() | quote_closes.keys())
    divisors = carry_forward(quote_closes, dates)
    return {
        day: close / divisors[day]
        for day, close in carry_forward(asset_closes, dates).items()
        if day in divisors
    }


async def get_pair_closes(
    session: AsyncSession, asset_code: str, quote: str, start_date: date, current_date: date
) -> ClosesByDate:
    asset_closes = await get_closes(session, asset_code, start_date, current_date)
    quote_closes = await get_closes(session, quote, start_date, current_date)
    if asset_code == BASE_CODE:
        asset_closes = dict.fromkeys(quote_closes, Decimal(1))
    if quote == BASE_CODE:
        quote_closes = dict.fromkeys(asset_closes, Decimal(1))
    return divide_closes(asset_closes, quote_closes)
