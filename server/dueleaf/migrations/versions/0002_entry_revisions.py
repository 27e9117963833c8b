"""Give entries a revision, and the times at which a member saved them and their undos"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # A table with deferred checks outstanding cannot be altered.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.add_column("entries", sa.Column("recorded_at", sa.DateTime(timezone=True)))
    op.add_column("entries", sa.Column("undo_recorded_at", sa.DateTime(timezone=True)))
    op.add_column("entries", sa.Column("revision", sa.BigInteger()))

    op.execute("UPDATE businesses SET revision = revision + 1")
    op.execute("""
        UPDATE entries
        SET recorded_at = entries.created_at,
            undo_recorded_at = entries.undone_at,
            revision = businesses.revision
        FROM businesses
        WHERE businesses.id = entries.business_id
    """)

    op.alter_column("entries", "recorded_at", nullable=False)
    op.alter_column("entries", "revision", nullable=False)
    op.create_index(
        op.f("ix_entries_business_id_revision_sequence"),
        "entries",
        ["business_id", "revision", "sequence"],
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
