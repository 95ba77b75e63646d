import datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kurso.database import Model


class DailyClose(Model):
    """An asset's last price of a UTC day. USD has no rows."""

    __tablename__ = "daily_closes"
    __table_args__ = (CheckConstraint("usd_per_unit > 0", name="positive_close"),)

    asset_code: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    usd_per_unit: Mapped[Decimal]


class CompletedBackfill(Model):
    """A request to a history feed that need not be repeated."""

    __tablename__ = "completed_backfills"

    # A hash, because the URL may hold an API key.
    request_hash: Mapped[bytes] = mapped_column(primary_key=True)
