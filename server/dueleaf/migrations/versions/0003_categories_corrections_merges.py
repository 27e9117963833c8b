"""Add categories, corrections, merges, terms, promises and the indexes of Activity's filters"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CATEGORIES = ["sale", "opening", "fee", "refund", "payment", "return", "discount", "write_off"]

FILL_ENTRIES = """
    UPDATE entries
    SET category = CASE
            WHEN type = 'cheque_bounce' THEN NULL
            WHEN source = 'import' AND cheque_id IS NULL THEN 'opening'
            WHEN type = 'debt' THEN 'sale'
            ELSE 'payment'
        END,
        already_deducted = EXISTS (
            SELECT FROM cheques
            WHERE (cheques.business_id, cheques.id) = (entries.business_id, entries.cheque_id)
                AND cheques.already_deducted
        ),
        first_created_by = entries.created_by,
        first_created_at = entries.created_at,
        revision = businesses.revision
    FROM businesses
    WHERE businesses.id = entries.business_id
"""

# An opening credit is no longer a last payment, nor is an already deducted cheque.
RECOMPUTE_CUSTOMERS = """
    WITH counted AS NOT MATERIALIZED (
        SELECT entries.*, CASE cheques.status WHEN 'bounced' THEN settled_on END AS bounced_on
        FROM entries
        LEFT JOIN cheques ON (cheques.business_id, cheques.id) = (entries.business_id, cheque_id)
        WHERE undone_at IS NULL
    )
    UPDATE customers
    SET first_debt_on = (
            SELECT min(occurred_on) FROM counted
            WHERE (business_id, customer_id) = (customers.business_id, customers.id)
                AND type = 'debt' AND (NOT already_deducted OR bounced_on IS NOT NULL)
        ),
        (last_payment_on, last_payment_bounced_on) = (
            SELECT occurred_on, bounced_on FROM counted
            WHERE (business_id, customer_id) = (customers.business_id, customers.id)
                AND category = 'payment' AND NOT already_deducted
            ORDER BY occurred_on DESC, sequence DESC
            LIMIT 1
        ),
        revision = businesses.revision
    FROM businesses
    WHERE businesses.id = customers.business_id
"""


def upgrade() -> None:
    # A table with deferred checks outstanding cannot be altered.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    _add_columns()
    op.execute("UPDATE businesses SET revision = revision + 1")
    op.execute(FILL_ENTRIES)
    op.execute("ANALYZE entries")
    op.execute(RECOMPUTE_CUSTOMERS)
    _add_constraints()
    _create_index("entries", "corrects_entry_id")
    _create_index("customers", "merged_into_id")
    _create_index("activity_log", "member_id", "sequence")
    _create_index("activity_log", "at", "sequence")


def _add_columns() -> None:
    op.add_column("entries", sa.Column("category", _build_enum("entrycategory", *CATEGORIES)))
    op.add_column(
        "entries",
        sa.Column("payment_method", _build_enum("paymentmethod", "cash", "transfer", "card")),
    )
    op.add_column(
        "entries",
        sa.Column("already_deducted", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("entries", sa.Column("corrects_entry_id", sa.Uuid()))
    op.add_column("entries", sa.Column("first_created_by", sa.Uuid()))
    op.add_column("entries", sa.Column("first_created_at", sa.DateTime(timezone=True)))
    term_start = _build_enum("termstart", "entry_date", "month_end")
    op.add_column("customers", sa.Column("private_note", sa.Text()))
    op.add_column("customers", sa.Column("promised_payment_date", sa.Date()))
    op.add_column("customers", sa.Column("term_days", sa.Integer()))
    op.add_column(
        "customers",
        sa.Column("term_start", term_start, server_default="entry_date", nullable=False),
    )
    op.add_column("customers", sa.Column("merged_into_id", sa.Uuid()))
    op.add_column("customers", sa.Column("last_payment_bounced_on", sa.Date()))


def _add_constraints() -> None:
    op.alter_column("entries", "first_created_by", nullable=False)
    op.alter_column("entries", "first_created_at", nullable=False)
    _create_foreign_key("entries", "first_created_by", "members")
    _create_foreign_key("entries", "corrects_entry_id", "entries")
    _create_foreign_key("customers", "merged_into_id", "customers")
    op.create_check_constraint(
        "has_category", "entries", "(type = 'cheque_bounce') = (category IS NULL)"
    )
    op.create_check_constraint("term_not_negative", "customers", "term_days >= 0")
    op.create_check_constraint(
        "merged_is_empty", "customers", "merged_into_id IS NULL OR (archived AND balance = 0)"
    )


def _build_enum(name: str, *values: str) -> sa.Enum:
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=40)


def _create_foreign_key(table_name: str, column_name: str, target_table_name: str) -> None:
    op.create_foreign_key(
        None, table_name, target_table_name, ["business_id", column_name], ["business_id", "id"]
    )


def _create_index(table_name: str, *column_names: str) -> None:
    predicate = sa.text(f"{column_names[0]} IS NOT NULL")
    op.create_index(None, table_name, ["business_id", *column_names], postgresql_where=predicate)
