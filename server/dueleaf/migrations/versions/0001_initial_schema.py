"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.CHAR(length=3), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "ar",
                "he",
                name="language",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "backup_frequency",
            sa.Enum(
                "off",
                "daily",
                "weekly",
                "monthly",
                name="backupfrequency",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("backup_email", sa.Text(), nullable=True),
        sa.Column("setup_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_until", sa.Date(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column(
            "signing_key", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "backup_frequency = 'off' OR backup_email IS NOT NULL",
            name=op.f("ck_businesses_backup_has_email"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_index(
        op.f("ix_businesses_deleted_at"),
        "businesses",
        ["deleted_at"],
        unique=False,
        postgresql_where=sa.text("deleted_at IS NOT NULL"),
    )
    op.create_table(
        "deleted_account_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_deleted_account_tokens")),
    )
    op.create_index(
        op.f("ix_deleted_account_tokens_deleted_at"),
        "deleted_account_tokens",
        ["deleted_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_consumed", sa.Boolean(), nullable=False),
        sa.Column("is_undelivered", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_contact_id"), "sign_in_codes", ["contact", "id"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_codes_ip_address_created_at"),
        "sign_in_codes",
        ["ip_address", "created_at"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_table(
        "whatsapp_messages",
        sa.Column("id_hash", sa.LargeBinary(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("sent_reply_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id_hash", name=op.f("pk_whatsapp_messages")),
    )
    op.create_index(
        op.f("ix_whatsapp_messages_next_attempt_at"),
        "whatsapp_messages",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_whatsapp_messages_received_at"), "whatsapp_messages", ["received_at"], unique=False
    )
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
    op.create_table(
        "applied_writes",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_applied_writes_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "client_id", name=op.f("pk_applied_writes")),
    )
    op.create_table(
        "backup_states",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("succeeded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "failure",
            sa.Enum(
                "delivery_failed",
                "export_failed",
                "too_large",
                name="backupfailure",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retry_count", sa.Integer(), server_default="0", nullable=False),
        sa.CheckConstraint(
            "(failure IS NULL) = (failed_at IS NULL)",
            name=op.f("ck_backup_states_failure_has_time"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_backup_states_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_backup_states")),
    )
    op.create_table(
        "customers",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "ar",
                "he",
                name="language",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "tone",
            sa.Enum(
                "friendly",
                "neutral",
                "formal",
                name="tone",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("limit_amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column(
            "limit_mode",
            sa.Enum(
                "warn",
                "block",
                name="limitmode",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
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
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_customers_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_customers")),
        sa.UniqueConstraint("statement_token", name=op.f("uq_customers_statement_token")),
    )
    op.create_index(
        op.f("ix_customers_business_id_revision"),
        "customers",
        ["business_id", "revision"],
        unique=False,
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
    op.create_table(
        "deleted_users",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_users_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_deleted_users")),
    )
    op.create_table(
        "media",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "image",
                "audio",
                "spreadsheet",
                name="mediakind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_seconds", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purge_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_media_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_media")),
    )
    op.create_index(
        op.f("ix_media_purge_at"),
        "media",
        ["purge_at"],
        unique=False,
        postgresql_where=sa.text("purge_at IS NOT NULL"),
    )
    op.create_table(
        "members",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "owner",
                "recorder",
                name="role",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("invited_contact", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "removed",
                name="memberstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status <> 'active' OR user_id IS NOT NULL", name=op.f("ck_members_active_has_user")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_members_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_members")),
    )
    op.create_index(
        op.f("ix_members_business_id_created_at_id"),
        "members",
        ["business_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_index(
        op.f("ix_members_invited_contact"), "members", ["invited_contact"], unique=False
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_index(
        "uq_members_active_user",
        "members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "uq_members_open_invitation",
        "members",
        ["business_id", "invited_contact"],
        unique=True,
        postgresql_where=sa.text("status = 'invited'"),
    )
    op.create_table(
        "reminder_queues",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Date(), nullable=False),
        sa.Column("activity_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_reminder_queues_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_reminder_queues")),
    )
    op.create_table(
        "store_receipts",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("receipt", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_store_receipts_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_store_receipts")),
    )
    op.create_table(
        "user_identities",
        sa.Column(
            "provider",
            sa.Enum(
                "email",
                "phone",
                "apple",
                "google",
                name="identityprovider",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_identities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_user_identities")),
    )
    op.create_index(
        op.f("ix_user_identities_user_id"), "user_identities", ["user_id"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_user_sessions_token_hash")),
    )
    op.create_index(
        op.f("ix_user_sessions_last_used_at"), "user_sessions", ["last_used_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "whatsapp_link_codes",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_whatsapp_link_codes_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_whatsapp_link_codes")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_whatsapp_link_codes_code_hash")),
    )
    op.create_table(
        "whatsapp_links",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column("chat_user_id", sa.Text(), nullable=True),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "phone_e164 IS NOT NULL OR chat_user_id IS NOT NULL",
            name=op.f("ck_whatsapp_links_has_sender"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_whatsapp_links_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", name=op.f("pk_whatsapp_links")),
        sa.UniqueConstraint("chat_user_id", name=op.f("uq_whatsapp_links_chat_user_id")),
        sa.UniqueConstraint("phone_e164", name=op.f("uq_whatsapp_links_phone_e164")),
    )
    op.create_table(
        "activity_log",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "debt_recorded",
                "debt_undone",
                "payment_recorded",
                "payment_undone",
                "cheque_recorded",
                "cheque_cancelled",
                "cheque_cleared",
                "cheque_bounced",
                "cheque_bounce_undone",
                "photo_attached",
                "customer_created",
                "customer_updated",
                "customer_archived",
                "customer_restored",
                "reminder_sent",
                "statement_link_replaced",
                "draft_rejected",
                "member_invited",
                "member_joined",
                "member_renamed",
                "member_removed",
                "invitation_cancelled",
                "business_updated",
                "subscription_paid",
                name="activityaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "entry",
                "cheque",
                "customer",
                "draft",
                "member",
                "business",
                name="targettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "member_id"],
            ["members.business_id", "members.id"],
            name=op.f("fk_activity_log_business_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_activity_log_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "sequence", name=op.f("pk_activity_log")),
    )
    op.create_index(
        op.f("ix_activity_log_business_id_target_id"),
        "activity_log",
        ["business_id", "target_id"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum(
                "ios",
                "android",
                name="deviceplatform",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "ar",
                "he",
                name="language",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "member_id"],
            ["members.business_id", "members.id"],
            name=op.f("fk_devices_business_id_member_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_devices_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "token", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_session_id"), "devices", ["session_id"], unique=False)
    op.create_index(op.f("ix_devices_token"), "devices", ["token"], unique=False)
    op.create_table(
        "drafts",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "channel",
            sa.Enum(
                "app",
                "whatsapp",
                name="draftchannel",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("channel_message_id", sa.Text(), nullable=False),
        sa.Column(
            "raw_kind",
            sa.Enum(
                "text",
                "voice",
                "image",
                "spreadsheet",
                name="rawkind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("raw_text", sa.Text(), nullable=True),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column(
            "document_type",
            sa.Enum(
                "notebook",
                "cheque",
                "spreadsheet",
                name="documenttype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("parsed", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("suggested_customer_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column("is_processing", sa.Boolean(), nullable=False),
        sa.Column("processing_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "error_code",
            sa.Enum(
                "document_not_recognized",
                "recognition_timeout",
                "recognition_failed",
                "workbook_unreadable",
                "workbook_too_large",
                "encoding_unsupported",
                "too_many_rows",
                "no_rows",
                "sheet_ambiguous",
                "columns_not_found",
                "columns_ambiguous",
                "balance_column_ambiguous",
                "row_misaligned",
                "amount_ambiguous",
                "amounts_unreadable",
                "date_ambiguous",
                name="drafterrorcode",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "error_detail",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="draftstatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(raw_kind = 'text') = (media_key IS NULL)", name=op.f("ck_drafts_file_has_media")
        ),
        sa.CheckConstraint(
            "(status = 'pending') = (settled_at IS NULL)", name=op.f("ck_drafts_settled_has_time")
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "media_key"],
            ["media.business_id", "media.id"],
            name=op.f("fk_drafts_business_id_media_key"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_drafts_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_drafts")),
    )
    op.create_index(
        op.f("ix_drafts_business_id_channel_message_id"),
        "drafts",
        ["business_id", "channel_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_drafts_business_id_media_key"),
        "drafts",
        ["business_id", "media_key"],
        unique=False,
        postgresql_where=sa.text("media_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_drafts_business_id_sequence"), "drafts", ["business_id", "sequence"], unique=False
    )
    op.create_index(
        op.f("ix_drafts_business_id_status_sequence"),
        "drafts",
        ["business_id", "status", "sequence"],
        unique=False,
    )
    op.create_index(
        "ix_drafts_processing",
        "drafts",
        ["sequence"],
        unique=False,
        postgresql_where=sa.text("is_processing"),
    )
    op.create_index(
        op.f("ix_drafts_settled_at"),
        "drafts",
        ["settled_at"],
        unique=False,
        postgresql_where=sa.text("settled_at IS NOT NULL"),
    )
    op.create_table(
        "entries",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "debt",
                "payment",
                "cheque_bounce",
                name="entrytype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("occurred_on", sa.Date(), nullable=False),
        sa.Column("cheque_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum(
                "manual",
                "assistant",
                "import",
                name="entrysource",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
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
            ["business_id", "created_by"],
            ["members.business_id", "members.id"],
            name=op.f("fk_entries_business_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_entries_business_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "undone_by"],
            ["members.business_id", "members.id"],
            name=op.f("fk_entries_business_id_undone_by"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_entries_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_entries")),
    )
    op.create_index(
        op.f("ix_entries_business_id_cheque_id"),
        "entries",
        ["business_id", "cheque_id"],
        unique=False,
        postgresql_where=sa.text("cheque_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_entries_business_id_customer_id_occurred_on_sequence"),
        "entries",
        ["business_id", "customer_id", "occurred_on", "sequence"],
        unique=False,
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_entries_business_id_occurred_on"),
        "entries",
        ["business_id", "occurred_on"],
        unique=False,
        postgresql_where=sa.text("undone_at IS NULL"),
    )
    op.create_index(
        "ix_entries_dates_by_type",
        "entries",
        ["business_id", "customer_id", "type", "occurred_on"],
        unique=False,
        postgresql_include=["amount"],
        postgresql_where=sa.text("undone_at IS NULL"),
    )
    op.create_table(
        "queued_reminders",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_queued_reminders_business_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_queued_reminders_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "customer_id", name=op.f("pk_queued_reminders")),
    )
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
            "status",
            sa.Enum(
                "pending",
                "cleared",
                "bounced",
                name="chequestatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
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
            ["business_id", "bounce_entry_id"],
            ["entries.business_id", "entries.id"],
            name=op.f("fk_cheques_business_id_bounce_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "created_by"],
            ["members.business_id", "members.id"],
            name=op.f("fk_cheques_business_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_cheques_business_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "id"],
            ["entries.business_id", "entries.id"],
            name=op.f("fk_cheques_business_id_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_cheques_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_cheques")),
    )
    op.create_index(
        op.f("ix_cheques_business_id_bounce_entry_id"),
        "cheques",
        ["business_id", "bounce_entry_id"],
        unique=False,
        postgresql_where=sa.text("bounce_entry_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_cheques_business_id_customer_id"),
        "cheques",
        ["business_id", "customer_id"],
        unique=False,
        postgresql_where=sa.text("customer_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_cheques_business_id_number_key"),
        "cheques",
        ["business_id", "number_key"],
        unique=False,
        postgresql_where=sa.text("number_key IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_cheques_business_id_revision_id"),
        "cheques",
        ["business_id", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("revision IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_cheques_business_id_status_revision_id"),
        "cheques",
        ["business_id", "status", "revision", "id"],
        unique=False,
        postgresql_where=sa.text("status IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_cheques_due_date"),
        "cheques",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("notified_at IS NULL"),
    )
    op.create_table(
        "import_lines",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("phone_e164", sa.Text(), nullable=True),
        sa.Column("occurred_on", sa.Date(), nullable=True),
        sa.Column("checked", sa.Boolean(), nullable=False),
        sa.Column("matched_customer_id", sa.Uuid(), nullable=True),
        sa.Column("suggested_customer_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
        sa.Column(
            "review_reason",
            sa.Enum(
                "has_balance",
                "similar_name",
                "low_confidence",
                "name_unreadable",
                "amount_missing",
                "amount_unreadable",
                "date_unreadable",
                "phone_unreadable",
                "shared_name",
                "repeated_balance",
                "marked_paid",
                "possible_total",
                name="reviewreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("review_text", sa.Text(), nullable=True),
        sa.Column("box", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id", "draft_id"],
            ["drafts.business_id", "drafts.id"],
            name=op.f("fk_import_lines_business_id_draft_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "matched_customer_id"],
            ["customers.business_id", "customers.id"],
            name=op.f("fk_import_lines_business_id_matched_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_import_lines_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("business_id", "id", name=op.f("pk_import_lines")),
        sa.UniqueConstraint(
            "business_id",
            "draft_id",
            "line_index",
            name=op.f("uq_import_lines_business_id_draft_id_line_index"),
        ),
    )
    op.create_index(
        op.f("ix_import_lines_business_id_matched_customer_id"),
        "import_lines",
        ["business_id", "matched_customer_id"],
        unique=False,
        postgresql_where=sa.text("matched_customer_id IS NOT NULL"),
    )
    op.create_table(
        "push_deliveries",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("cheque_id", sa.Uuid(), nullable=False),
        sa.Column("device_token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id", "cheque_id"],
            ["cheques.business_id", "cheques.id"],
            name=op.f("fk_push_deliveries_business_id_cheque_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id", "device_token"],
            ["devices.business_id", "devices.token"],
            name=op.f("fk_push_deliveries_business_id_device_token"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["business_id"],
            ["businesses.id"],
            name=op.f("fk_push_deliveries_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "business_id", "cheque_id", "device_token", name=op.f("pk_push_deliveries")
        ),
    )
    # Added last, since entries and cheques refer to each other.
    op.create_foreign_key(
        op.f("fk_entries_business_id_cheque_id"),
        "entries",
        "cheques",
        ["business_id", "cheque_id"],
        ["business_id", "id"],
        deferrable=True,
        initially="DEFERRED",
    )
