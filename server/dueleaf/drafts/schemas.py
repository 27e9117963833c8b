from datetime import date
from typing import Annotated, Any
from uuid import UUID

from pydantic import StringConstraints

from dueleaf.cheques.schemas import ChequeNumber
from dueleaf.core.fields import CalendarDate, Name, Note, WithoutNul
from dueleaf.core.money import Money, PositiveAmount
from dueleaf.core.schemas import RequestSchema, ResponseSchema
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
