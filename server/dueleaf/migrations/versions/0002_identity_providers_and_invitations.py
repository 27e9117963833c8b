"""Identity providers and invitations"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "apple_tokens",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "subject", name=op.f("pk_apple_tokens")),
    )
    op.create_index(
        op.f("ix_members_business_id_created_at_id"),
        "members",
        ["business_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_index(
        "uq_members_open_invitation",
        "members",
        ["business_id", "invited_contact"],
        unique=True,
        postgresql_where=sa.text("status = 'invited'"),
    )
    op.add_column("users", sa.Column("name", sa.Text(), nullable=True))
