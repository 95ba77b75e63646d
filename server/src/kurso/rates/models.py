from datetime import datetime
from decimal import Decimal
from typing import Literal

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Text
from sqlalchemy.orm import Mapped, mapped_column

from kurso.database import Model

QuarantineStatus = Literal["pending", "confirmed", "rejected"]


class Snapshot(Model):
    """One run of the refresh job. It holds every known rate, including those carried forward."""

    __tablename__ = "snapshots"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    fetched_at: Mapped[datetime]


class SnapshotRate(Model):
    __tablename__ = "snapshot_rates"
    __table_args__ = (CheckConstraint("units_per_usd > 0", name="positive_rate"),)

    snapshot_id: Mapped[int] = mapped_column(
        ForeignKey(Snapshot.id, ondelete="CASCADE"), primary_key=True
    )
    asset_code: Mapped[str] = mapped_column(primary_key=True)
    units_per_usd: Mapped[Decimal]
    published_at: Mapped[datetime]


class QuarantinedRate(Model):
    """A publication that was withheld from a snapshot. An asset has at most one pending."""

    __tablename__ = "quarantined_rates"

    asset_code: Mapped[str] = mapped_column(primary_key=True)
    stated_at: Mapped[datetime] = mapped_column(primary_key=True)
    units_per_usd: Mapped[Decimal]
    previous_units_per_usd: Mapped[Decimal]
    status: Mapped[QuarantineStatus] = mapped_column(Text)
