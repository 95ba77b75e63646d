from datetime import datetime

from sqlalchemy import ForeignKey, Identity, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kurso.database import Model
from kurso.history.uploads.schemas import UploadStatus


class Upload(Model):
    """A closes file from the operator, and the result of its import."""

    __tablename__ = "uploads"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    status: Mapped[UploadStatus] = mapped_column(Text)
    uploaded_at: Mapped[datetime]
    report: Mapped[dict[str, object] | None] = mapped_column(JSONB)
    error: Mapped[str | None]


class UploadChunk(Model):
    """Part of a pending file. It is in PostgreSQL, because the API and workers share no disk."""

    __tablename__ = "upload_chunks"

    upload_id: Mapped[int] = mapped_column(
        ForeignKey(Upload.id, ondelete="CASCADE"), primary_key=True
    )
    byte_offset: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]
