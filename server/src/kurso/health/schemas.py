from typing import Literal

from pydantic import Field, computed_field

from kurso.schemas import Schema

# Two hourly refreshes have failed.
MAX_RATE_AGE_SECONDS = 150 * 60
MAX_OUTBOX_AGE_SECONDS = 15 * 60
MAX_HEARTBEAT_AGE_SECONDS = 5 * 60


class Health(Schema):
    database: Literal["ok"]
    rate_age_seconds: int | None = Field(description="Since the latest snapshot was saved")
    stale_assets: list[str] = Field(description="Their rate was published over 4 days ago")
    quarantined_assets: list[str] = Field(description="Their latest rate awaits confirmation")
    outbox_depth: int = Field(description="The number of undelivered notifications")
    outbox_age_seconds: int | None = Field(description="Since the oldest of them fired")
    heartbeat_age_seconds: int | None = Field(
        description="Since a worker last ran the job that the scheduler enqueues every minute"
    )

    @property
    def is_refresh_overdue(self) -> bool:
        return self.rate_age_seconds is None or self.rate_age_seconds > MAX_RATE_AGE_SECONDS

    @property
    def has_outbox_backlog(self) -> bool:
        return (self.outbox_age_seconds or 0) > MAX_OUTBOX_AGE_SECONDS

    @property
    def is_heartbeat_overdue(self) -> bool:
        age_seconds = self.heartbeat_age_seconds
        return age_seconds is None or age_seconds > MAX_HEARTBEAT_AGE_SECONDS

    @computed_field  # type: ignore[prop-decorator]
    @property
    def status(self) -> Literal["ok", "degraded"]:
        """`degraded` if the snapshot, the outbox or the heartbeat is too old."""
        if self.is_refresh_overdue or self.has_outbox_backlog or self.is_heartbeat_overdue:
            return "degraded"
        return "ok"
