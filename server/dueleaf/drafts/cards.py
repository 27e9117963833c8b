"""The card of a draft, as it is stored, shown and edited."""

from collections.abc import Mapping
from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field

from dueleaf.cheques.schemas import ChequeNumber
from dueleaf.core.categories import EntryCategory, PaymentMethod
from dueleaf.core.fields import CalendarDate, Name, Note
from dueleaf.core.geometry import BoundingBox
from dueleaf.core.money import Money, PositiveAmount
from dueleaf.core.schemas import RequestSchema, ResponseSchema
from dueleaf.draft_store.models import Draft
from dueleaf.parsing.transaction import CardType, ChoiceField


class Card(ResponseSchema):
    """What an approval would record. An unknown field is null."""

    customer_name: str | None = None
    customer_id: UUID | None = None
    type: CardType | None = None
    category: EntryCategory | None = None
    """Null means a sale for a debt, and a plain payment for a payment."""
    payment_method: PaymentMethod | None = None
    amount: Money | None = None
    note: str | None = None
    occurred_on: date | None = None
    """Null means the day of the message."""
    bank: str | None = None
    number: str | None = None
    due_date: date | None = None
    """Of a cheque or a promise."""


class CardChoice(ResponseSchema):
    field: ChoiceField
    value: str
    """As in `parsed`. A type may also be `return` or `discount`: a payment of that category."""
    calculation: str | None = None
    box: BoundingBox | None = None
    """The part of the draft's photo from which the value was read."""


class CardEdits(RequestSchema):
    """An omitted field keeps the card's value, and null clears it."""

    customer_name: Name | None = None
    customer_id: UUID | None = None
    type: CardType | None = None
    category: EntryCategory | None = None
    payment_method: PaymentMethod | None = None
    amount: PositiveAmount | None = None
    note: Note | None = None
    occurred_on: CalendarDate | None = None
    bank: Name | None = None
    number: ChequeNumber | None = None
    due_date: CalendarDate | None = None
    cheque_id: UUID | None = None


# A change of the key clears these fields, unless it sets them too.
_DEPENDENT_FIELDS = {
    "customer_id": ["cheque_id"],
    "type": ["category", "payment_method"],
    "category": ["payment_method"],
    "amount": ["calculation"],
}


class StoredCard(Card):
    """The content of `Draft.parsed`."""

    cheque_id: UUID | None = None
    calculation: str | None = None
    choices: list[CardChoice] = Field(default_factory=list)
    # The approval of another card has created this card's customer.
    is_customer_assigned: bool = False
    # In the chat, the owner has chosen a new customer over those with similar names.
    creates_customer: bool = False
    # The `CardEdits` that the app shows but has not approved. The chat shows them too.
    app_edits: dict[str, object] = Field(default_factory=dict)

    def list_suggested_ids(self) -> list[UUID]:
        return [UUID(choice.value) for choice in self.choices if choice.field == "customer_id"]

    def apply_edits(self, edits: Mapping[str, object]) -> Self:
        edited_card = self.model_validate(self.model_dump() | dict(edits))
        cleared_fields = {
            dependent_field: None
            for field, dependent_fields in _DEPENDENT_FIELDS.items()
            if getattr(edited_card, field) != getattr(self, field)
            for dependent_field in dependent_fields
            if dependent_field not in edits
        }
        return edited_card.model_copy(update=cleared_fields)


def get_card(draft: Draft) -> StoredCard:
    return StoredCard.model_validate(draft.parsed)


def set_card(draft: Draft, card: StoredCard) -> None:
    draft.parsed = card.model_dump(mode="json", exclude_defaults=True)
