"""Attachments"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "attachments",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("media_key", sa.Uuid(), nullable=False),
        sa.Column("attached_by", sa.Uuid(), nullable=False),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "attached_by"],
            ["members.business_id", "members.id"],
            name=op.f("fk_attachments_business_id_attached_by"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "entry_id"],
            ["entries.business_id", "entries.id"],
            name=op.f("fk_attachments_business_id_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "media_key"],
            ["media.business_id", "media.id"],
            name=op.f("fk_attachments_business_id_media_key"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_attachments_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "entry_id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_business_id_media_key"),
        "attachments",
        ["business_id", "media_key"],
        unique=False,
        postgresql_where=sa.text("media_key IS NOT NULL"),
    )
