"""Add the phone, date and review reason of an import line, and the detail of a draft's error."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.add_column("drafts", sa.Column("error_detail", postgresql.JSONB(), nullable=True))
    op.add_column("import_lines", sa.Column("phone_e164", sa.Text(), nullable=True))
    op.add_column("import_lines", sa.Column("occurred_on", sa.Date(), nullable=True))
    op.add_column("import_lines", sa.Column("review_reason", sa.String(40), nullable=True))
    op.add_column("import_lines", sa.Column("review_text", sa.Text(), nullable=True))
    op.create_index(
        op.f("ix_import_lines_business_id_matched_customer_id"),
        "import_lines",
        ["business_id", "matched_customer_id"],
        postgresql_where=sa.text("matched_customer_id IS NOT NULL"),
    )
