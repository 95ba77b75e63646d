from datetime import datetime
from decimal import Decimal

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from kurso.database import Model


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
