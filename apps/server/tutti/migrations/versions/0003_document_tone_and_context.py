"""Add tone and context to document jobs."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    tone = sa.Column("tone", sa.String(32), nullable=False, server_default="automatic")
    context = sa.Column("context", sa.String(300), nullable=False, server_default="")
    op.add_column("document_jobs", tone)
    op.add_column("document_jobs", context)


def downgrade() -> None:
    op.drop_column("document_jobs", "context")
    op.drop_column("document_jobs", "tone")
