"""Create operations tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "heartbeats",
        sa.Column("component", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("component", name=op.f("pk_heartbeats")),
    )
    op.create_table(
        "incidents",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("title", name=op.f("pk_incidents")),
    )
    op.create_table(
        "quarantined_rates",
        sa.Column("asset_code", sa.Text(), nullable=False),
        sa.Column("stated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("units_per_usd", sa.Numeric(), nullable=False),
        sa.Column("previous_units_per_usd", sa.Numeric(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("asset_code", "stated_at", name=op.f("pk_quarantined_rates")),
    )
    op.create_table(
        "request_counters",
        sa.Column("limit_name", sa.Text(), nullable=False),
        sa.Column("caller_key", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("limit_name", "caller_key", name=op.f("pk_request_counters")),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "uploads",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("report", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("error", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_uploads")),
    )
    op.create_table(
        "upload_chunks",
        sa.Column("upload_id", sa.Integer(), nullable=False),
        sa.Column("byte_offset", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["upload_id"],
            ["uploads.id"],
            name=op.f("fk_upload_chunks_upload_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("upload_id", "byte_offset", name=op.f("pk_upload_chunks")),
    )
    op.create_index(
        op.f("ix_analytics_events_received_at"), "analytics_events", ["received_at"], unique=False
    )
    op.create_index(op.f("ix_outbox_fired_at"), "outbox", ["fired_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_outbox_fired_at"), table_name="outbox")
    op.drop_index(op.f("ix_analytics_events_received_at"), table_name="analytics_events")
    op.drop_table("upload_chunks")
    op.drop_table("uploads")
    op.drop_table("request_counters")
    op.drop_table("quarantined_rates")
    op.drop_table("incidents")
    op.drop_table("heartbeats")
