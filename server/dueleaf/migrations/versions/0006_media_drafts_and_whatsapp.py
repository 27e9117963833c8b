"""Media, drafts and WhatsApp"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "whatsapp_messages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("sent_reply_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_whatsapp_messages")),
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
                name="drafterrorcode",
                native_enum=False,
                length=40,
            ),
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
        "import_lines",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("draft_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("checked", sa.Boolean(), nullable=False),
        sa.Column("matched_customer_id", sa.Uuid(), nullable=True),
        sa.Column("suggested_customer_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("needs_review", sa.Boolean(), nullable=False),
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
