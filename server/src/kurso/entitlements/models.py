from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kurso.database import Model


class Subscription(Model):
    """The latest StoreTransaction of a subscription, which installations may share.

    The row outlives its installations, so that a refunded receipt stays revoked.
    """

    __tablename__ = "subscriptions"

    original_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[str]
    is_family_shared: Mapped[bool]
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    signed_at: Mapped[datetime]
