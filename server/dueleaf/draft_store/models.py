from datetime import date, datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Identity, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from dueleaf.core.models import BusinessRecord, build_enum_type, build_foreign_key
from dueleaf.draft_store.errors import DraftErrorCode
from dueleaf.tenancy.models import Business


class DraftStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class DraftChannel(StrEnum):
    APP = auto()
    WHATSAPP = auto()


class RawKind(StrEnum):
    TEXT = auto()
    VOICE = auto()
    IMAGE = auto()
    SPREADSHEET = auto()


class DocumentType(StrEnum):
    NOTEBOOK = auto()
    CHEQUE = auto()
    SPREADSHEET = auto()


class Draft(BusinessRecord):
    """A card for one transaction, or the lines of a page or a spreadsheet."""

    __tablename__ = "drafts"
    __table_args__ = (
        build_foreign_key("media_key", "media"),
        CheckConstraint("(raw_kind = 'text') = (media_key IS NULL)", name="file_has_media"),
        CheckConstraint("(status = 'pending') = (settled_at IS NULL)", name="settled_has_time"),
        Index(None, "business_id", "sequence"),
        Index(None, "business_id", "status", "sequence"),
        Index(None, "business_id", "channel_message_id"),
        Index(None, "business_id", "media_key", postgresql_where=text("media_key IS NOT NULL")),
        Index("ix_drafts_processing", "sequence", postgresql_where=text("is_processing")),
        Index(None, "settled_at", postgresql_where=text("settled_at IS NOT NULL")),
    )

    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    channel: Mapped[DraftChannel]
    # The request's `clientId` or WhatsApp's message id. The drafts of one message share it.
    channel_message_id: Mapped[str]
    raw_kind: Mapped[RawKind]
    # The message as typed, or the transcript of a voice note.
    raw_text: Mapped[str | None]
    media_key: Mapped[UUID | None]
    document_type: Mapped[DocumentType | None]
    # The known fields of a `Card`.
    parsed: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    suggested_customer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    line_count: Mapped[int] = mapped_column(default=0)
    is_processing: Mapped[bool] = mapped_column(default=False)
    processing_started_at: Mapped[datetime | None]
    error_code: Mapped[DraftErrorCode | None] = mapped_column(
        build_enum_type(DraftErrorCode, create_constraint=False)
    )
    # The fields of a `DraftErrorDetail`.
    error_detail: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    status: Mapped[DraftStatus] = mapped_column(default=DraftStatus.PENDING)
    # When the message was sent. A webhook can arrive days later.
    created_at: Mapped[datetime]
    settled_at: Mapped[datetime | None]


def get_message_date(business: Business, draft: Draft) -> date:
    return business.to_local_date(draft.created_at)
