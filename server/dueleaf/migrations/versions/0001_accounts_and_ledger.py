"""Users, businesses, members, customers, entries, cheques and activity."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def build_enum(name: str, *values: str) -> sa.Enum:
    return sa.Enum(*values, name=name, native_enum=False, create_constraint=True, length=40)


def upgrade() -> None:
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.CHAR(length=3), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("language", build_enum("language", "en", "ar", "he"), nullable=False),
        sa.Column(
            "backup_frequency",
            build_enum("backupfrequency", "off", "daily", "weekly", "monthly"),
            nullable=False,
        ),
        sa.Column("backup_email", sa.Text(), nullable=True),
        sa.Column("setup_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_until", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "backup_frequency = 'off' OR backup_email IS NOT NULL",
            name=op.f("ck_businesses_backup_has_email"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_consumed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_sign_in_codes_contact_id"), "sign_in_codes", ["contact", "id"])
    op.create_index(
        op.f("ix_sign_in_codes_ip_address_created_at"),
        "sign_in_codes",
        ["ip_address", "created_at"],
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "applied_writes",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["business_id"], ["businesses.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("business_id", "client_id"),
    )
    op.create_table(
        "customers",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column("language", build_enum("language", "en", "ar", "he"), nullable=False),
        sa.Column("tone", build_enum("tone", "friendly", "neutral", "formal"), nullable=False),
        sa.Column("limit_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("limit_mode", build_enum("limitmode", "warn", "block"), nullable=False),
        sa.Column("auto_remind", sa.Boolean(), nullable=False),
        sa.Column("last_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("statement_token", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("balance", sa.Numeric(precision=14, scale=2), server_default="0", nullable=False),
        sa.Column("last_payment_on", sa.Date(), nullable=True),
        sa.Column("first_debt_on", sa.Date(), nullable=True),
        sa.Column("bounced_cheque_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint("limit_amount >= 0", name=op.f("ck_customers_limit_not_negative")),
        sa.ForeignKeyConstraint(["business_id"], ["businesses.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("business_id", "id"),
        sa.UniqueConstraint("statement_token"),
    )
    op.create_index(
        op.f("ix_customers_business_id_revision"), "customers", ["business_id", "revision"]
    )
    op.create_table(
        "members",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("role", build_enum("role", "owner", "recorder"), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("invited_contact", sa.Text(), nullable=True),
        sa.Column(
            "status", build_enum("memberstatus", "invited", "active", "removed"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'active' OR user_id IS NOT NULL", name=op.f("ck_members_active_has_user")
        ),
        sa.ForeignKeyConstraint(["business_id"], ["businesses.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("business_id", "id"),
    )
    op.create_index(op.f("ix_members_invited_contact"), "members", ["invited_contact"])
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"])
    op.create_index(
        "uq_members_active_user",
        "members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "user_identities",
        sa.Column(
            "provider",
            build_enum("identityprovider", "email", "phone", "apple", "google"),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("provider", "subject"),
    )
    op.create_index(op.f("ix_user_identities_user_id"), "user_identities", ["user_id"])
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("token_hash"),
    )
    op.create_index(op.f("ix_user_sessions_last_used_at"), "user_sessions", ["last_used_at"])
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"])
    op.create_table(
        "activity_log",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.String(length=40), nullable=False),
        sa.Column("target_type", sa.String(length=40), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "member_id"], ["members.business_id", "members.id"]
        ),
        sa.ForeignKeyConstraint(["business_id"], ["businesses.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("business_id", "sequence"),
    )
    op.create_index(
        op.f("ix_activity_log_business_id_target_id"), "activity_log", ["business_id", "target_id"]
    )
    op.create_table(
        "entries",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type", build_enum("entrytype", "debt", "payment", "cheque_bounce"), nullable=False
        ),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.Column("cheque_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source", build_enum("entrysource", "manual", "assistant", "import"), nullable=False
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_by", sa.Uuid(), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "type <> 'cheque_bounce' OR cheque_id IS NOT NULL",
            name=op.f("ck_entries_bounce_has_cheque"),
        ),
        sa.CheckConstraint(
            "(undone_at IS NULL) = (undone_by IS NULL)", name=op.f("ck_entries_undo_has_author")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_entries_amount_positive")),
        sa.ForeignKeyConstraint(
            ["business_id", "created_by"], ["members.business_id", "members.id"]
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"], ["customers.business_id", "customers.id"]
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "undone_by"], ["members.business_id", "members.id"]
        ),
        sa.ForeignKeyConstraint(["business_id"], ["businesses.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("business_id", "id"),
    )
    op.create_index(
        op.f("ix_entries_business_id_cheque_id"),
        "entries",
        ["business_id", "cheque_id"],
        postgresql_where=sa.text("cheque_id IS NOT NULL"),
    )
    op.create_index(
        "ix_entries_dates_by_type",
        "entries",
        ["business_id", "customer_id", "type", "occurred_on"],
        postgresql_include=["amount"],
        postgresql_where=sa.text("undone_at IS NULL"),
    )
    op.create_index(
        "ix_entries_history", "entries", ["business_id", "customer_id", "occurred_on", "sequence"]
    )
    op.create_table(
        "cheques",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("bank", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("bank_key", sa.Text(), nullable=False),
        sa.Column("number_key", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.Column("already_deducted", sa.Boolean(), nullable=False),
        sa.Column(
            "status", build_enum("chequestatus", "pending", "cleared", "bounced"), nullable=False
        ),
        sa.Column("settled_on", sa.Date(), nullable=True),
        sa.Column("is_cancelled", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("bounce_entry_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "(status = 'bounced') = (bounce_entry_id IS NOT NULL)",
            name=op.f("ck_cheques_bounced_has_entry"),
        ),
        sa.CheckConstraint(
            "(status = 'pending') = (settled_on IS NULL)", name=op.f("ck_cheques_settled_has_date")
        ),
        sa.CheckConstraint("amount > 0", name=op.f("ck_cheques_amount_positive")),
        sa.ForeignKeyConstraint(
            ["business_id", "bounce_entry_id"], ["entries.business_id", "entries.id"]
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "created_by"], ["members.business_id", "members.id"]
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"], ["customers.business_id", "customers.id"]
        ),
        sa.ForeignKeyConstraint(["business_id", "id"], ["entries.business_id", "entries.id"]),
        sa.ForeignKeyConstraint(["business_id"], ["businesses.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("business_id", "id"),
        sa.UniqueConstraint("business_id", "bounce_entry_id"),
    )
    op.create_index(
        op.f("ix_cheques_business_id_customer_id"), "cheques", ["business_id", "customer_id"]
    )
    op.create_index(
        op.f("ix_cheques_business_id_number_key"), "cheques", ["business_id", "number_key"]
    )
    op.create_index(
        op.f("ix_cheques_business_id_revision_id"), "cheques", ["business_id", "revision", "id"]
    )
    op.create_index(
        op.f("ix_cheques_business_id_status_revision_id"),
        "cheques",
        ["business_id", "status", "revision", "id"],
    )
    op.create_foreign_key(
        op.f("fk_entries_business_id_cheque_id"),
        "entries",
        "cheques",
        ["business_id", "cheque_id"],
        ["business_id", "id"],
        deferrable=True,
        initially="DEFERRED",
    )
