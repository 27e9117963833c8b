"""Replace each WhatsApp message id with its SHA-256."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.alter_column(
        "whatsapp_messages",
        "id",
        new_column_name="id_hash",
        type_=sa.LargeBinary(),
        postgresql_using="sha256(convert_to(id, 'UTF8'))",
    )
