"""Create the table of document jobs."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"

DATETIME = mysql.DATETIME(fsp=6)


def upgrade() -> None:
    op.create_table(
        "document_jobs",
        sa.Column("id", sa.String(36), primary_key=True),
        sa.Column("user_id", sa.String(36), nullable=False),
        sa.Column("created_at", DATETIME, nullable=False),
        sa.Column("file_name", sa.String(255), nullable=False),
        sa.Column("mime_type", sa.String(100), nullable=False),
        sa.Column("size_bytes", sa.Integer, nullable=False),
        sa.Column("source_lang", sa.String(16), nullable=False),
        sa.Column("target_langs", sa.JSON, nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("progress", sa.Integer, nullable=False),
        sa.Column("page_count", sa.Integer, nullable=False),
        sa.Column("pages_without_text", sa.JSON, nullable=False),
        sa.Column("detected_lang", sa.String(16)),
        sa.Column("outputs", sa.JSON, nullable=False),
        sa.Column("error_code", sa.String(32)),
        sa.Column("plan", sa.String(32), nullable=False),
        sa.Column("priority_time", DATETIME, nullable=False),
        sa.Column("attempt_id", sa.String(36)),
        sa.Column("attempt_count", sa.Integer, nullable=False),
        sa.Column("heartbeat_at", DATETIME),
        sa.Column("has_called_engine", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.Index("ix_document_jobs_user_id_id", "user_id", "id"),
        sa.Index("ix_document_jobs_status_user_id", "status", "user_id"),
        sa.Index("ix_document_jobs_status_priority_time", "status", "priority_time"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )


def downgrade() -> None:
    op.drop_table("document_jobs")
