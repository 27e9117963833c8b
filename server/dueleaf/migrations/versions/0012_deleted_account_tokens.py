"""Add the token hashes of deleted accounts."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "deleted_account_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_deleted_account_tokens")),
    )
    op.create_index(
        op.f("ix_deleted_account_tokens_deleted_at"), "deleted_account_tokens", ["deleted_at"]
    )
