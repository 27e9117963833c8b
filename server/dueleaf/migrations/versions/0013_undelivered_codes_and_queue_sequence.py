"""Mark undelivered sign-in codes, and add each reminder queue's activity sequence."""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.add_column(
        "sign_in_codes",
        sa.Column("is_undelivered", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column(
        "reminder_queues",
        sa.Column("activity_sequence", sa.BigInteger(), server_default="0", nullable=False),
    )
    op.alter_column("reminder_queues", "activity_sequence", server_default=None)
    op.drop_column("queued_reminders", "last_payment_on")
