"""Count uploaded bytes, and group queued WhatsApp messages by sender"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column(
        "media", sa.Column("byte_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.create_index(op.f("ix_media_business_id_created_at"), "media", ["business_id", "created_at"])
    op.add_column(
        "whatsapp_messages", sa.Column("sender_key", sa.Text(), server_default="", nullable=False)
    )
