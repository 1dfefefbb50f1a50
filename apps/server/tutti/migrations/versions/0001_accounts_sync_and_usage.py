"""Create the tables for accounts, sync, usage and crash reports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None

DATETIME = mysql.DATETIME(fsp=6)


def create_table(table_name: str, *items: SchemaItem) -> None:
    op.create_table(table_name, *items, mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin")


def upgrade() -> None:
    create_table(
        "users",
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("email", sa.String(320), nullable=False, unique=True),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Column("plan_expires_at", DATETIME),
        sa.Column("purchase_id", sa.String(255), unique=True),
        sa.Column("crash_reports_on", sa.Boolean, nullable=False),
        sa.Column("deletion_requested_at", DATETIME),
        sa.Column("sync_revision", sa.BigInteger, nullable=False),
    )
    create_table(
        "sign_in_tokens",
        sa.Column("token_hash", sa.String(64), primary_key=True),
        sa.Column("email", sa.String(320), nullable=False, index=True),
        sa.Column("expires_at", DATETIME, nullable=False, index=True),
    )
    create_table(
        "session_tokens",
        sa.Column("token_hash", sa.String(64), primary_key=True),
        sa.Column("user_id", sa.String(36), index=True),
        sa.Column("expires_at", DATETIME, nullable=False, index=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
    )
    create_table(
        "usage_counters",
        sa.Column("subject_id", sa.String(64), primary_key=True),
        sa.Column("month", sa.String(7), primary_key=True),
        sa.Column("chars", sa.Integer, nullable=False),
        sa.Column("documents", sa.Integer, nullable=False),
        sa.Column("pages", sa.Integer, nullable=False),
    )
    create_table(
        "job_charges",
        sa.Column("subject_id", sa.String(64), primary_key=True),
        sa.Column("request_hash", sa.String(64), primary_key=True),
        sa.Column("month", sa.String(7), nullable=False),
        sa.Column("resend_count", sa.Integer, nullable=False),
        sa.Column("has_delivered_text", sa.Boolean, nullable=False),
        sa.Column("created_at", DATETIME, nullable=False, index=True),
    )
    create_table(
        "sync_records",
        sa.Column("row_id", sa.BigInteger, primary_key=True),
        sa.Column("id", sa.String(36), nullable=False, unique=True),
        sa.Column("user_id", sa.String(36), nullable=False),
        sa.Column("kind", sa.String(16), nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("edited_at", DATETIME, nullable=False),
        sa.Column("device_id", sa.String(64)),
        sa.Column("data", mysql.LONGTEXT),
        sa.Column("data_length", sa.Integer, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.Index("ix_sync_records_user_revision", "user_id", "revision", "data_length"),
        sa.Index("ix_sync_records_user_kind", "user_id", "kind"),
    )
    create_table(
        "crash_reports",
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("app_version", sa.String(32), nullable=False),
        sa.Column("os", sa.String(64), nullable=False),
        sa.Column("stack", sa.Text, nullable=False),
        sa.Column("occurred_at", DATETIME, nullable=False),
    )
