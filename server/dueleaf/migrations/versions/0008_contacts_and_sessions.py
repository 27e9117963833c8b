"""Several contacts per user, named sessions, and confirmed backup addresses"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column(
        "user_identities",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
    )
    op.add_column("user_identities", sa.Column("created_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE user_identities SET created_at = users.created_at FROM users"
        " WHERE users.id = user_identities.user_id"
    )
    op.alter_column("user_identities", "created_at", nullable=False)

    op.add_column("user_sessions", sa.Column("device_name", sa.Text()))
    op.add_column(
        "user_sessions",
        sa.Column("contact_changes", postgresql.JSONB(), server_default="[]", nullable=False),
    )

    purpose_type = sa.Enum(
        "sign_in",
        "backup_email",
        name="codepurpose",
        native_enum=False,
        create_constraint=True,
        length=40,
    )
    op.add_column(
        "sign_in_codes",
        sa.Column("purpose", purpose_type, server_default="sign_in", nullable=False),
    )

    op.add_column("backup_states", sa.Column("recipient", sa.Text()))
    op.execute(
        "UPDATE backup_states SET recipient = coalesce(businesses.backup_email, '')"
        " FROM businesses WHERE businesses.id = backup_states.business_id"
    )
    op.alter_column("backup_states", "recipient", nullable=False)

    op.create_table(
        "queued_emails",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
