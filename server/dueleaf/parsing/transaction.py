"""What a text, a voice note or a photo says about one transaction."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from dueleaf.core.categories import EntryCategory, PaymentMethod
from dueleaf.core.geometry import BoundingBox

CardType = Literal["debt", "payment", "cheque", "cheque_clear", "cheque_bounce", "promise"]
TransactionType = CardType | Literal["balance_question"]
ChoiceField = Literal["customer_id", "type", "amount", "occurred_on", "due_date"]

# For one field.
MAX_CHOICE_COUNT = 5
# The keys are also the values of a `Choice` of type.
TYPES_BY_MEANING: dict[str, tuple[TransactionType, EntryCategory | None]] = {
    "debt": ("debt", None),
    "payment": ("payment", None),
    "return": ("payment", EntryCategory.RETURN),
    "discount": ("payment", EntryCategory.DISCOUNT),
    "opening_credit": ("payment", EntryCategory.OPENING),
    "cheque": ("cheque", None),
    "cheque_clear": ("cheque_clear", None),
    "cheque_bounce": ("cheque_bounce", None),
    "promise": ("promise", None),
    "balance_question": ("balance_question", None),
}


@dataclass(frozen=True)
class Choice:
    """A value that an empty field may have. The owner picks it with one tap."""

    field: ChoiceField
    value: UUID | str | Decimal | date
    # The arithmetic of a computed amount, such as "3 × 50".
    calculation: str | None = None
    # The part of the draft's photo from which the value was read.
    box: BoundingBox | None = None


@dataclass(frozen=True)
class ParsedTransaction:
    """A field is None when it is absent or unclear."""

    customer_name: str | None = None
    customer_id: UUID | None = None
    type: TransactionType | None = None
    amount: Decimal | None = None
    category: EntryCategory | None = None
    payment_method: PaymentMethod | None = None
    calculation: str | None = None
    note: str | None = None
    occurred_on: date | None = None
    bank: str | None = None
    number: str | None = None
    # Of a cheque or a promise.
    due_date: date | None = None
    suggested_customer_ids: tuple[UUID, ...] = ()
    choices: tuple[Choice, ...] = ()
    has_foreign_amount: bool = False

    @property
    def is_empty(self) -> bool:
        """Whether no known customer, type or amount is filled or offered, as in a greeting."""
        choices = [choice for choice in self.choices if choice.field in ("type", "amount")]
        has_customer = self.customer_id or self.suggested_customer_ids
        return not (has_customer or self.type or self.amount or choices)
