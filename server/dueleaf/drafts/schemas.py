from datetime import date, datetime
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from dueleaf.cheques.schemas import ChequeNumber
from dueleaf.core.fields import CalendarDate, Name, Note, WithoutNul
from dueleaf.core.money import Money, PositiveAmount
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import RequestSchema, ResponseSchema
from dueleaf.draft_store.errors import DraftErrorCode, DraftErrorDetail
from dueleaf.draft_store.models import DocumentType, DraftChannel, DraftStatus, RawKind
from dueleaf.imports.schemas import DraftLines, LinesApproval
from dueleaf.media.schemas import MediaRead
from dueleaf.parsing.transaction import TransactionType
from dueleaf.writes.schemas import WriteRequest

MAX_MESSAGE_LENGTH = 2000

MessageText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
    WithoutNul,
]


class Card(ResponseSchema):
    """What an approval would record. An unknown field is null."""

    customer_name: str | None = None
    customer_id: UUID | None = None
    type: TransactionType | None = None
    amount: Money | None = None
    note: str | None = None
    occurred_on: date | None = None
    """Null means the day of the message."""
    bank: str | None = None
    number: str | None = None
    due_date: date | None = None

    def to_stored_fields(self) -> dict[str, Any]:
        return self.model_dump(mode="json", exclude_none=True)


class CardEdits(RequestSchema):
    """An omitted field keeps the card's value, and null clears it."""

    customer_name: Name | None = None
    customer_id: UUID | None = None
    type: TransactionType | None = None
    amount: PositiveAmount | None = None
    note: Note | None = None
    occurred_on: CalendarDate | None = None
    bank: Name | None = None
    number: ChequeNumber | None = None
    due_date: CalendarDate | None = None


class CardApproval(WriteRequest):
    parsed: CardEdits | None = None
    create_customer: bool = False
    """Creates the customer `customerName`, for a card that has no `customerId`."""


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


class DraftRead(DraftLines):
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
    line_count: int
    created_at: datetime


class DraftList(ResponseSchema):
    items: list[DraftRead]


class DraftPage(Page[DraftRead]):
    pending_count: int
