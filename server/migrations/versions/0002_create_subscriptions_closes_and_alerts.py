"""Create subscriptions, closes and alerts"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "completed_backfills",
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("request_hash", name=op.f("pk_completed_backfills")),
    )
    op.create_table(
        "daily_closes",
        sa.Column("asset_code", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("usd_per_unit", sa.Numeric(), nullable=False),
        sa.CheckConstraint("usd_per_unit > 0", name=op.f("ck_daily_closes_positive_close")),
        sa.PrimaryKeyConstraint("asset_code", "date", name=op.f("pk_daily_closes")),
    )
    op.create_table(
        "subscriptions",
        sa.Column("original_transaction_id", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("is_family_shared", sa.Boolean(), nullable=False),
        sa.Column("purchased_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("original_transaction_id", name=op.f("pk_subscriptions")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("installation_id", sa.BigInteger(), nullable=False),
        sa.Column("public_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("base", sa.Text(), nullable=False),
        sa.Column("quote", sa.Text(), nullable=False),
        sa.Column("ref_rate", sa.Numeric(), nullable=False),
        sa.Column("threshold_pct", sa.Numeric(), nullable=True),
        sa.Column("target_rate", sa.Numeric(), nullable=True),
        sa.Column("direction", sa.Text(), nullable=True),
        sa.Column("is_target_passed", sa.Boolean(), nullable=False),
        sa.Column("time_of_day", sa.Text(), nullable=True),
        sa.Column("next_local_date", sa.Date(), nullable=True),
        sa.Column("last_fired_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["installation_id"],
            ["installations.id"],
            name=op.f("fk_alerts_installation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint(
            "installation_id", "public_id", name=op.f("uq_alerts_installation_id_public_id")
        ),
        postgresql_with={"fillfactor": 85},
    )
    op.create_table(
        "outbox",
        sa.Column("alert_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "event_id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("fired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("base", sa.Text(), nullable=False),
        sa.Column("quote", sa.Text(), nullable=False),
        sa.Column("rate", sa.Numeric(), nullable=False),
        sa.Column("previous_rate", sa.Numeric(), nullable=False),
        sa.Column("target_rate", sa.Numeric(), nullable=True),
        sa.Column("direction", sa.Text(), nullable=True),
        sa.Column("status", sa.Text(), server_default="pending", nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_outbox_alert_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("alert_id", "event_id", name=op.f("pk_outbox")),
    )
    op.create_index(
        op.f("ix_outbox_next_attempt_at"),
        "outbox",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.add_column("installations", sa.Column("push_token", sa.Text(), nullable=True))
    op.add_column("installations", sa.Column("push_platform", sa.Text(), nullable=True))
    op.add_column("installations", sa.Column("subscription_id", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_installations_subscription_id"), "installations", ["subscription_id"], unique=False
    )
    op.create_foreign_key(
        op.f("fk_installations_subscription_id"),
        "installations",
        "subscriptions",
        ["subscription_id"],
        ["original_transaction_id"],
    )


def downgrade() -> None:
    op.drop_constraint(
        op.f("fk_installations_subscription_id"), "installations", type_="foreignkey"
    )
    op.drop_index(op.f("ix_installations_subscription_id"), table_name="installations")
    op.drop_column("installations", "subscription_id")
    op.drop_column("installations", "push_platform")
    op.drop_column("installations", "push_token")
    op.drop_index(
        op.f("ix_outbox_next_attempt_at"),
        table_name="outbox",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_table("outbox")
    op.drop_table("alerts")
    op.drop_table("subscriptions")
    op.drop_table("daily_closes")
    op.drop_table("completed_backfills")
