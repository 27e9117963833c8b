from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from dueleaf.core.fields import WithoutNul
from dueleaf.core.money import Money
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import ResponseSchema
from dueleaf.draft_store.errors import DraftErrorCode, DraftErrorDetail
from dueleaf.draft_store.models import DocumentType, DraftChannel, DraftStatus, RawKind
from dueleaf.drafts.cards import Card, CardChoice, CardEdits
from dueleaf.imports.schemas import DraftLines, LinesApproval
from dueleaf.media.schemas import MediaRead
from dueleaf.writes.schemas import WriteRequest

MAX_MESSAGE_LENGTH = 2000

MessageText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_MESSAGE_LENGTH),
    WithoutNul,
]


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
    calculation: str | None
    """The arithmetic that gave `parsed.amount`, such as `12 + 8`."""
    cheque_id: UUID | None
    """The cheque that a card of type `cheque_clear` or `cheque_bounce` settles."""
    choices: list[CardChoice]
    """What the empty fields of `parsed` may be, best first. It has `suggestedCustomerIds` too."""
    suggested_customer_ids: list[UUID]
    """Customers whose names are near `parsed.customerName`, best first."""
    line_count: int
    created_at: datetime


class CustomerBalance(ResponseSchema):
    id: UUID
    name: str
    balance: Money


class BalanceAnswer(ResponseSchema):
    customer_name: str | None
    customers: list[CustomerBalance]
    """The customer of that name or, failing that, those with similar names."""


class DraftList(ResponseSchema):
    items: list[DraftRead]
    balance_answers: list[BalanceAnswer]
    """One for each question such as "How much does Sam owe?", which makes no draft."""


class DraftPage(Page[DraftRead]):
    pending_count: int
