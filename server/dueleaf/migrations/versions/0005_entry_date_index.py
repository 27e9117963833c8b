"""Index a business's entries by date, for totals over a period."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_entries_business_id_occurred_on",
        "entries",
        ["business_id", "occurred_on"],
        postgresql_where=sa.text("undone_at IS NULL"),
    )
