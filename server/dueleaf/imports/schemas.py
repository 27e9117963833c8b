from collections.abc import Sequence
from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from dueleaf.core.contacts import PhoneNumber
from dueleaf.core.fields import CalendarDate, Note, SearchText
from dueleaf.core.money import Money, SignedAmount
from dueleaf.core.pagination import Page
from dueleaf.core.schemas import RequestSchema, ResponseSchema
from dueleaf.imports.mapping import MappingEdits, SheetMapping, SheetPreview
from dueleaf.imports.models import LineKind, ReviewReason
from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT
from dueleaf.writes.schemas import WriteRequest

MAX_LINE_COUNT = 10_000


class LineBox(ResponseSchema):
    """Fractions of the stored photo, measured from its top-left corner."""

    x: float
    y: float
    width: float
    height: float


class Line(ResponseSchema):
    id: UUID = Field(default_factory=uuid4)
    kind: LineKind = LineKind.BALANCE
    name: str
    amount: Money | None = None
    """A debt or a cheque if positive, a payment if negative. Zero records only the customer."""
    note: str | None = None
    bank: str | None = None
    cheque_number: str | None = None
    due_date: date | None = None
    phone_e164: str | None = None
    occurred_on: date | None = None
    checked: bool = True
    matched_customer_id: UUID | None = None
    suggested_customer_ids: list[UUID] = Field(default_factory=list)
    needs_review: bool = False
    review_reason: ReviewReason | None = None
    review_text: str | None = None
    """The cell to which `reviewReason` refers."""
    imported_on: date | None = None
    """When an earlier import recorded this same line."""
    box: LineBox | None = None

    def flag_for_review(self, reason: ReviewReason, text: str | None = None) -> None:
        """A later reason replaces an earlier one."""
        self.checked = False
        self.needs_review = True
        self.review_reason = reason
        self.review_text = text

    def suggest_customers(self, customer_ids: Sequence[UUID], reason: ReviewReason) -> None:
        """Put `customer_ids` first among the suggestions. An earlier reason stays."""
        suggested_ids = dict.fromkeys([*customer_ids, *self.suggested_customer_ids])
        self.suggested_customer_ids = list(suggested_ids)[:MAX_SUGGESTION_COUNT]
        if not self.needs_review:
            self.flag_for_review(reason)


class DraftLines(ResponseSchema):
    """What was read from a notebook page or a spreadsheet."""

    lines: list[Line] = Field(default_factory=list)
    """A list of drafts has only the first 100 of each."""
    mapping: SheetMapping | None = None
    needs_mapping: bool = False
    """Whether the owner has to check `mapping`. Until then, no line is checked."""
    preview: SheetPreview | None = None


class MappingChange(WriteRequest):
    mapping: MappingEdits
    is_preview: bool | None = None
    """Shows the result without confirming the mapping, so that `needsMapping` is true."""


class LineEdits(RequestSchema):
    """A `Line` as edited. An omitted field keeps its value, and an unknown `id` adds a line."""

    id: UUID = Field(default_factory=uuid4)
    kind: LineKind | None = None
    name: SearchText
    amount: SignedAmount | None
    note: Note | None = None
    bank: SearchText | None = None
    cheque_number: SearchText | None = None
    due_date: CalendarDate | None = None
    phone_e164: PhoneNumber | None = None
    occurred_on: CalendarDate | None = None
    checked: bool
    matched_customer_id: UUID | None = None
    review_reason: ReviewReason | None = None
    """`has_balance` or `already_imported` states that the owner checked the line despite it."""
    # Accepted so that a line can be sent back as it was received. They affect nothing.
    suggested_customer_ids: Annotated[list[UUID], Field(fail_fast=True)] | None = None
    needs_review: bool | None = None
    review_text: str | None = None
    imported_on: date | None = None
    box: LineBox | None = None


class LinesApproval(WriteRequest):
    lines: Annotated[list[LineEdits], Field(max_length=MAX_LINE_COUNT, fail_fast=True)] | None = (
        None
    )
    """Replaces the draft's lines, so unchecked ones may be left out."""
    occurred_on: CalendarDate | None = None
    """The date of the lines that have none. Defaults to the day of the upload."""

    @model_validator(mode="after")
    def check_line_ids(self) -> Self:
        if self.lines and len({line.id for line in self.lines}) < len(self.lines):
            raise ValueError("lines must have distinct ids")
        return self


class ImportRead(ResponseSchema):
    id: UUID
    """The id of its draft."""
    line_count: int
    first_name: str
    """The name on its first line."""
    created_at: datetime


class ImportPage(Page[ImportRead]):
    pass
