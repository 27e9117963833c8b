"""Give cheques a location, links to other cheques and a timeline, and pushes a due date"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"

LOCATION_TYPE = sa.Enum(
    "in_hand",
    "deposited",
    "endorsed",
    name="chequelocation",
    native_enum=False,
    create_constraint=True,
    length=40,
)


def upgrade() -> None:
    # A table with deferred checks outstanding cannot be altered.
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    _alter_cheques()
    _link_replacements()
    op.drop_column("cheques", "bank_key")
    _fill_timelines()
    _add_delivery_due_dates()


def _alter_cheques() -> None:
    for name in ["drawer_name", "bounce_reason", "endorsee_name"]:
        op.add_column("cheques", sa.Column(name, sa.Text()))
    op.add_column("cheques", sa.Column("series_id", sa.Uuid()))
    op.add_column(
        "cheques", sa.Column("location", LOCATION_TYPE, server_default="in_hand", nullable=False)
    )
    op.add_column(
        "cheques", sa.Column("replacement_count", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "cheques", sa.Column("events", postgresql.JSONB(), server_default="[]", nullable=False)
    )
    for name in ["replaces_cheque_id", "corrects_cheque_id"]:
        op.add_column("cheques", sa.Column(name, sa.Uuid()))
        op.create_foreign_key(
            op.f(f"fk_cheques_business_id_{name}"),
            "cheques",
            "cheques",
            ["business_id", name],
            ["business_id", "id"],
        )
        op.create_index(
            op.f(f"ix_cheques_business_id_{name}"),
            "cheques",
            ["business_id", name],
            postgresql_where=sa.text(f"{name} IS NOT NULL"),
        )
    op.create_check_constraint(
        op.f("ck_cheques_endorsee_if_endorsed"),
        "cheques",
        "location = 'endorsed' OR endorsee_name IS NULL",
    )
    op.create_check_constraint(
        op.f("ck_cheques_replaced_is_bounced"),
        "cheques",
        "replacement_count = 0 OR (status = 'bounced' AND NOT is_cancelled)",
    )


def _link_replacements() -> None:
    """Link each cheque to the last one with its bank and number that bounced before it."""
    op.execute("""
        UPDATE cheques
        SET replaces_cheque_id = (
            SELECT bounced.id
            FROM cheques AS bounced
            JOIN entries AS bounce
                ON bounce.business_id = bounced.business_id AND bounce.id = bounced.bounce_entry_id
            WHERE bounced.business_id = cheques.business_id
                AND bounced.number_key = cheques.number_key
                AND bounced.bank_key = cheques.bank_key
                AND bounced.customer_id = cheques.customer_id
                AND NOT bounced.is_cancelled
                AND bounce.sequence < payment.sequence
            ORDER BY bounce.sequence DESC
            LIMIT 1
        )
        FROM entries AS payment
        WHERE payment.business_id = cheques.business_id
            AND payment.id = cheques.id
            AND NOT cheques.is_cancelled
    """)
    op.execute("""
        UPDATE cheques
        SET replacement_count = (
            SELECT count(*)
            FROM cheques AS replacement
            WHERE replacement.business_id = cheques.business_id
                AND replacement.replaces_cheque_id = cheques.id
        )
        WHERE status = 'bounced'
    """)


def _fill_timelines() -> None:
    op.execute("UPDATE businesses SET revision = revision + 1")
    op.execute("""
        UPDATE cheques
        SET revision = businesses.revision,
            events = (
                SELECT coalesce(
                    jsonb_agg(
                        jsonb_strip_nulls(jsonb_build_object(
                            'action', activity_log.action,
                            'memberId', activity_log.member_id,
                            'at', activity_log.at,
                            'clientId', activity_log.client_id
                        ))
                        ORDER BY activity_log.sequence
                    ),
                    '[]'
                )
                FROM entries
                JOIN activity_log
                    ON activity_log.business_id = entries.business_id
                    AND activity_log.target_id = entries.id
                WHERE entries.business_id = cheques.business_id
                    AND entries.cheque_id = cheques.id
                    AND starts_with(activity_log.action, 'cheque_')
            )
        FROM businesses
        WHERE businesses.id = cheques.business_id
    """)


def _add_delivery_due_dates() -> None:
    op.add_column("push_deliveries", sa.Column("due_date", sa.Date()))
    op.execute("""
        UPDATE push_deliveries
        SET due_date = cheques.due_date
        FROM cheques
        WHERE cheques.business_id = push_deliveries.business_id
            AND cheques.id = push_deliveries.cheque_id
    """)
    op.drop_constraint(op.f("pk_push_deliveries"), "push_deliveries")
    op.create_primary_key(
        op.f("pk_push_deliveries"),
        "push_deliveries",
        ["business_id", "cheque_id", "due_date", "device_token"],
    )
