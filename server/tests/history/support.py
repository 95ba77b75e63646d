from datetime import date
from decimal import Decimal

from kurso.decimals import format_decimal
from kurso.history.close import Close
from kurso.history.models import DailyClose
from kurso.history.repository import save_closes
from tests.support import get_rows


async def store_closes(session_factory, asset_code, value_by_date):
    closes = [
        Close(asset_code, date.fromisoformat(day), Decimal(value))
        for day, value in value_by_date.items()
    ]
    async with session_factory.begin() as session:
        await save_closes(session, closes, overwrite=True)


async def get_stored_closes(session_factory, asset_code):
    return {
        str(close.date): format_decimal(close.usd_per_unit)
        for close in await get_rows(session_factory, DailyClose)
        if close.asset_code == asset_code
    }
