"""Make the ledger's indexes partial, so that a lookup by id always uses the primary key."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

INDEXES = [
    ("customers", ["revision"]),
    ("entries", ["customer_id", "occurred_on", "sequence"]),
    ("cheques", ["bounce_entry_id"]),
    ("cheques", ["customer_id"]),
    ("cheques", ["number_key"]),
    ("cheques", ["revision", "id"]),
    ("cheques", ["status", "revision", "id"]),
]


def upgrade() -> None:
    op.drop_constraint("uq_cheques_business_id_bounce_entry_id", "cheques")
    op.drop_index("ix_entries_history")
    for table_name, column_names in INDEXES:
        name = f"ix_{table_name}_business_id_{'_'.join(column_names)}"
        op.drop_index(name, if_exists=True)
        op.create_index(
            name,
            table_name,
            ["business_id", *column_names],
            postgresql_where=sa.text(f"{column_names[0]} IS NOT NULL"),
        )
