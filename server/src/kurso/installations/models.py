from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from kurso.database import Model
from kurso.entitlements.models import Subscription
from kurso.installations.schemas import Platform
from kurso.schemas import Language


class Installation(Model):
    """One copy of the app. Every table that refers to it cascades on delete."""

    __tablename__ = "installations"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    install_id_hash: Mapped[bytes] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(Text, server_default="en")
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
    push_token: Mapped[str | None]
    push_platform: Mapped[Platform | None] = mapped_column(Text)
    subscription_id: Mapped[str | None] = mapped_column(
        ForeignKey(Subscription.original_transaction_id), index=True
    )
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    # Constants, not columns: fastapi-users' user protocol requires these attributes.
    email = ""
    hashed_password = ""
    is_active = True
    is_superuser = False
    is_verified = False
