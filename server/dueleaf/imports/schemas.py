from datetime import date
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from dueleaf.core.contacts import PhoneNumber
from dueleaf.core.fields import CalendarDate, SearchText
from dueleaf.core.money import Money, SignedAmount
from dueleaf.core.schemas import RequestSchema, ResponseSchema
from dueleaf.imports.models import ReviewReason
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
    name: str
    amount: Money | None = None
    """A debt if positive, a payment if negative. Zero records only the customer."""
    phone_e164: str | None = None
    occurred_on: date | None = None
    checked: bool = True
    matched_customer_id: UUID | None = None
    suggested_customer_ids: list[UUID] = Field(default_factory=list)
    needs_review: bool = False
    review_reason: ReviewReason | None = None
    review_text: str | None = None
    """The cell to which `reviewReason` refers."""
    box: LineBox | None = None

    def flag_for_review(self, reason: ReviewReason, text: str | None = None) -> None:
        """A later reason replaces an earlier one."""
        self.checked = False
        self.needs_review = True
        self.review_reason = reason
        self.review_text = text


class LineEdits(RequestSchema):
    """A `Line` as edited. An omitted field keeps its value, and an unknown `id` adds a line."""

    id: UUID = Field(default_factory=uuid4)
    name: SearchText
    amount: SignedAmount | None
    phone_e164: PhoneNumber | None = None
    occurred_on: CalendarDate | None = None
    checked: bool
    matched_customer_id: UUID | None = None
    review_reason: ReviewReason | None = None
    """`has_balance` states that the owner checked the line although the customer has a balance."""
    # Accepted so that a line can be sent back as it was received. They affect nothing.
    suggested_customer_ids: Annotated[list[UUID], Field(fail_fast=True)] | None = None
    needs_review: bool | None = None
    review_text: str | None = None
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
