from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kurso.alerts.schemas import AlertResponse, AlertState, AlertType, Direction
from kurso.assets.allowlist import FREE_CODES
from kurso.database import Model
from kurso.installations.models import Installation


class Alert(Model):
    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("installation_id", "public_id"),
        # Firing changes no indexed column, so with free space in the page it writes no index.
        {"postgresql_with": {"fillfactor": 85}},
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    installation_id: Mapped[int] = mapped_column(ForeignKey(Installation.id, ondelete="CASCADE"))
    public_id: Mapped[UUID]
    state: Mapped[AlertState] = mapped_column(Text)
    type: Mapped[AlertType] = mapped_column(Text)
    base: Mapped[str]
    quote: Mapped[str]
    ref_rate: Mapped[Decimal]
    threshold_pct: Mapped[Decimal | None]
    target_rate: Mapped[Decimal | None]
    direction: Mapped[Direction | None] = mapped_column(Text)
    is_target_passed: Mapped[bool]
    # HH:MM, which sorts as text in chronological order.
    time_of_day: Mapped[str | None]
    # The first local date on which a daily alert may fire.
    next_local_date: Mapped[date | None]
    last_fired_at: Mapped[datetime | None]

    @property
    def requires_premium(self) -> bool:
        return self.base not in FREE_CODES or self.quote not in FREE_CODES

    def to_response(self, is_premium: bool) -> AlertResponse:
        return AlertResponse(
            id=self.public_id,
            server_id=self.public_id,
            base=self.base,
            quote=self.quote,
            type=self.type,
            threshold_pct=self.threshold_pct,
            target_rate=self.target_rate,
            direction=self.direction,
            time_of_day=self.time_of_day,
            ref_rate=self.ref_rate,
            state=self.state,
            last_fired_at=self.last_fired_at,
            is_target_passed=self.is_target_passed,
            is_locked=self.requires_premium and not is_premium,
        )
