from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kurso.database import Model


class RequestCounter(Model):
    """The requests of one caller against one limit, in the current time window."""

    __tablename__ = "request_counters"
    # Keeps client addresses out of the write-ahead log. A crash only resets the counters.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    limit_name: Mapped[str] = mapped_column(primary_key=True)
    caller_key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
