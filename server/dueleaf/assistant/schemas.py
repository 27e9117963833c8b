from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import model_validator

from dueleaf.core.pagination import Page
from dueleaf.core.schemas import ResponseSchema
from dueleaf.drafts.errors import DraftErrorCode, DraftErrorDetail
from dueleaf.drafts.models import DocumentType, DraftChannel, DraftStatus, RawKind
from dueleaf.drafts.schemas import Card, CardApproval, MessageText
from dueleaf.imports.schemas import Line, LinesApproval
from dueleaf.media.schemas import MediaRead
from dueleaf.writes.schemas import WriteRequest


class DraftCreate(WriteRequest):
    text: MessageText | None = None
    media_key: UUID | None = None
    document_type: DocumentType | None = None
    """What the file shows. Without it, recognition decides."""

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if (self.text is None) == (self.media_key is None):
            raise ValueError("expected exactly one of text and mediaKey")
        if self.text and self.document_type:
            raise ValueError("documentType needs mediaKey")
        return self


class DraftApproval(CardApproval, LinesApproval):
    pass


class DraftRead(ResponseSchema):
    id: UUID
    status: DraftStatus
    channel: DraftChannel
    channel_message_id: str
    """For a message from the app, its `clientId`."""
    raw_kind: RawKind
    raw_text: str | None
    """The message as typed, or the transcript of a voice note that was heard in full."""
    media: MediaRead | None
    document_type: DocumentType | None
    is_processing: bool
    error_code: DraftErrorCode | None
    error_detail: DraftErrorDetail | None
    parsed: Card
    suggested_customer_ids: list[UUID]
    """Customers whose names are near `parsed.customerName`, best first."""
    lines: list[Line]
    """Only `GET /drafts/{id}` returns more than the first 100."""
    line_count: int
    created_at: datetime


class DraftList(ResponseSchema):
    items: list[DraftRead]


class DraftPage(Page[DraftRead]):
    pending_count: int
