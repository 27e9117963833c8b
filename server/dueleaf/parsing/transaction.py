"""What a text or a voice note says about one transaction."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

TransactionType = Literal["debt", "payment", "cheque"]


@dataclass(frozen=True)
class ParsedTransaction:
    """A field is None when it is absent or unclear."""

    customer_name: str | None = None
    customer_id: UUID | None = None
    type: TransactionType | None = None
    amount: Decimal | None = None
    note: str | None = None
    occurred_on: date | None = None
    bank: str | None = None
    number: str | None = None
    due_date: date | None = None
    suggested_customer_ids: tuple[UUID, ...] = ()

    @property
    def is_empty(self) -> bool:
        """Whether no known customer, type or amount was found, as in a greeting."""
        return self.customer_id is None and self.type is None and self.amount is None
