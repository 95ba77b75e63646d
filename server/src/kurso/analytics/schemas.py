from typing import Literal

from pydantic import AwareDatetime, ConfigDict, Field

from kurso.schemas import Schema


class AnalyticsEventCreate(Schema):
    """A name from a closed list and a time. No field can carry an amount or free text."""

    model_config = ConfigDict(extra="forbid")

    name: Literal[
        "alert_saved",
        "app_opened",
        "currency_selected",
        "export_completed",
        "import_completed",
        "paywall_opened",
        "portfolio_created",
        "purchase_saved",
        "scan_succeeded",
        "subscription_started",
        "voice_succeeded",
    ]
    occurred_at: AwareDatetime


class AnalyticsBatch(Schema):
    consent: Literal["granted"]
    events: list[AnalyticsEventCreate] = Field(min_length=1, max_length=100)
