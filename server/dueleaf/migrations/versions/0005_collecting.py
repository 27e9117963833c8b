"""Add payment instructions and recorders' links, and keep the monthly queue on customers"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("businesses", sa.Column("payment_instructions", sa.Text()))
    op.add_column("businesses", sa.Column("phone_e164", sa.Text()))
    op.add_column("customers", sa.Column("last_reminded_by", sa.Uuid()))
    op.create_foreign_key(
        op.f("fk_customers_business_id_last_reminded_by"),
        "customers",
        "members",
        ["business_id", "last_reminded_by"],
        ["business_id", "id"],
    )
    _move_monthly_queue()
    _create_recorder_links()


def _move_monthly_queue() -> None:
    op.add_column("customers", sa.Column("queued_month", sa.Date()))
    op.execute("""
        UPDATE customers
        SET queued_month = reminder_queues.month
        FROM queued_reminders JOIN reminder_queues USING (business_id)
        WHERE queued_reminders.business_id = customers.business_id
            AND queued_reminders.customer_id = customers.id
    """)
    op.drop_table("queued_reminders")
    op.drop_column("reminder_queues", "activity_sequence")


def _create_recorder_links() -> None:
    op.create_table(
        "recorder_links",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint(
            "business_id", "customer_id", "member_id", name=op.f("pk_recorder_links")
        ),
        sa.UniqueConstraint("token", name=op.f("uq_recorder_links_token")),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_recorder_links_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_recorder_links_business_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "member_id"],
            ["members.business_id", "members.id"],
            name=op.f("fk_recorder_links_business_id_member_id"),
        ),
    )
