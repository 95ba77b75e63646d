from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from kurso.alerts.models import Alert
from kurso.alerts.schemas import AlertType, Direction
from kurso.database import Model

OutboxStatus = Literal["pending", "delivered", "no_token", "invalid_token", "expired"]


class OutboxEntry(Model):
    """One firing of an alert. It copies the rule, which the user may edit before delivery."""

    __tablename__ = "outbox"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),)

    # First in the primary key, whose index then also serves the cascade.
    alert_id: Mapped[int] = mapped_column(
        ForeignKey(Alert.id, ondelete="CASCADE"), primary_key=True
    )
    event_id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    fired_at: Mapped[datetime] = mapped_column(index=True)
    type: Mapped[AlertType] = mapped_column(Text)
    base: Mapped[str]
    quote: Mapped[str]
    rate: Mapped[Decimal]
    previous_rate: Mapped[Decimal]
    target_rate: Mapped[Decimal | None]
    direction: Mapped[Direction | None] = mapped_column(Text)
    status: Mapped[OutboxStatus] = mapped_column(Text, server_default="pending")
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime]
