"""Add spreadsheet mappings, the kinds of import lines, and the history of imports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"

# At revision 0, these lines have not been flagged against any import.
FILL_READINGS = """
    INSERT INTO draft_readings (business_id, id, revision, digest, needs_mapping)
    SELECT business_id, id, 0, '', false FROM drafts WHERE line_count > 0
"""

# The entries of one import share their time with each other and with its draft, if that is left.
FILL_BATCHES = """
    INSERT INTO import_batches (
        business_id, id, digest, line_count, first_name, created_customer_ids, revision, created_at
    )
    SELECT entries.business_id,
        coalesce(
            (
                SELECT id FROM drafts
                WHERE (business_id, settled_at) = (entries.business_id, entries.created_at)
                    AND status = 'approved' AND line_count > 0
                LIMIT 1
            ),
            gen_random_uuid()
        ),
        '', count(*), (array_agg(customers.name ORDER BY entries.sequence))[1], '{}',
        row_number() OVER (PARTITION BY entries.business_id ORDER BY entries.created_at),
        entries.created_at
    FROM entries
    JOIN customers ON (customers.business_id, customers.id) = (entries.business_id, customer_id)
    WHERE source = 'import'
    GROUP BY entries.business_id, entries.created_at
"""

FILL_IMPORTED_LINES = """
    INSERT INTO imported_lines (business_id, id, batch_id, name_key, value_key)
    SELECT entries.business_id, entries.id, import_batches.id, customers.name_key,
        (CASE type WHEN 'debt' THEN amount ELSE -amount END)::text
    FROM entries
    JOIN customers ON (customers.business_id, customers.id) = (entries.business_id, customer_id)
    JOIN import_batches ON (import_batches.business_id, import_batches.created_at)
        = (entries.business_id, entries.created_at)
    WHERE source = 'import'
"""

# These causes no longer refuse a file, so a pending one is read again.
REQUEUE_DRAFTS = """
    UPDATE drafts
    SET error_code = NULL, error_detail = NULL, processing_started_at = NULL,
        is_processing = (status = 'pending')
    WHERE error_code IN (
        'sheet_ambiguous', 'columns_not_found', 'columns_ambiguous', 'balance_column_ambiguous',
        'amount_ambiguous', 'amounts_unreadable', 'date_ambiguous'
    )
"""


def upgrade() -> None:
    for column in (
        sa.Column("kind", sa.String(40), nullable=False, server_default="balance"),
        sa.Column("note", sa.Text),
        sa.Column("bank", sa.Text),
        sa.Column("cheque_number", sa.Text),
    ):
        op.add_column("import_lines", column)
    op.add_column("import_lines", sa.Column("due_date", sa.Date))
    _create_table(
        "draft_readings",
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("digest", sa.LargeBinary, nullable=False),
        sa.Column("mapping", postgresql.JSONB),
        sa.Column("preview", postgresql.JSONB),
        sa.Column("needs_mapping", sa.Boolean, nullable=False),
        _build_foreign_key("id", "drafts", ondelete="CASCADE"),
    )
    _create_table(
        "import_batches",
        sa.Column("digest", sa.LargeBinary, nullable=False),
        sa.Column("line_count", sa.Integer, nullable=False),
        sa.Column("first_name", sa.Text, nullable=False),
        sa.Column("created_customer_ids", postgresql.ARRAY(sa.Uuid), nullable=False),
        sa.Column("revision", sa.BigInteger, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_at", sa.DateTime(timezone=True)),
    )
    _create_table(
        "imported_lines",
        sa.Column("batch_id", sa.Uuid, nullable=False),
        sa.Column("name_key", sa.Text, nullable=False),
        sa.Column("value_key", sa.Text, nullable=False),
        _build_foreign_key("id", "entries"),
        _build_foreign_key("batch_id", "import_batches"),
    )
    _create_index("import_batches", "created_at")
    for column_name in ("batch_id", "name_key", "value_key"):
        _create_index("imported_lines", column_name)
    for statement in (FILL_READINGS, FILL_BATCHES, FILL_IMPORTED_LINES, REQUEUE_DRAFTS):
        op.execute(statement)


def _create_table(table_name: str, *items: sa.schema.SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("business_id", sa.Uuid, sa.ForeignKey("businesses.id", ondelete="CASCADE")),
        sa.Column("id", sa.Uuid),
        sa.PrimaryKeyConstraint("business_id", "id"),
        *items,
    )


def _build_foreign_key(
    column_name: str, table_name: str, ondelete: str | None = None
) -> sa.ForeignKeyConstraint:
    targets = [f"{table_name}.business_id", f"{table_name}.id"]
    return sa.ForeignKeyConstraint(["business_id", column_name], targets, ondelete=ondelete)


def _create_index(table_name: str, column_name: str) -> None:
    op.create_index(
        f"ix_{table_name}_business_id_{column_name}",
        table_name,
        ["business_id", column_name],
        postgresql_where=sa.text(f"{column_name} IS NOT NULL"),
    )
