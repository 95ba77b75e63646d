from datetime import datetime
from typing import Literal

from pydantic import Field

from kurso.schemas import Schema

UploadStatus = Literal["pending", "completed", "failed"]


class RejectedCloseRow(Schema):
    line_number: int
    cause: str


class UploadReport(Schema):
    row_count: int
    imported_count: int
    rejected_count: int
    rejected_rows: list[RejectedCloseRow] = Field(description="The first 1,000")


class UploadResponse(Schema):
    id: int
    status: UploadStatus
    uploaded_at: datetime
    report: UploadReport | None = Field(description="Set if `status` is `completed`")
    error: str | None = Field(description="Why nothing was imported, if `status` is `failed`")
