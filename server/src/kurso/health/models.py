from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kurso.database import Model

SCHEDULER_COMPONENT = "scheduler"


class Heartbeat(Model):
    __tablename__ = "heartbeats"

    component: Mapped[str] = mapped_column(primary_key=True)
    recorded_at: Mapped[datetime]


class Incident(Model):
    """A problem that has been reported to the operator, and whose recovery has not."""

    __tablename__ = "incidents"

    title: Mapped[str] = mapped_column(primary_key=True)
    opened_at: Mapped[datetime]
