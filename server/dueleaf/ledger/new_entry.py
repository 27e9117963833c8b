from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Self
from uuid import UUID

from dueleaf.ledger.categories import DEFAULT_CATEGORIES
from dueleaf.ledger.models import Entry, EntryCategory, EntryType, PaymentMethod
from dueleaf.ledger.schemas import EntryCreate


@dataclass(frozen=True, kw_only=True)
class NewEntry:
    id: UUID
    # May name a merged duplicate.
    customer_id: UUID
    type: EntryType
    # None only for a bounce.
    category: EntryCategory | None
    amount: Decimal
    occurred_on: date
    note: str = ""
    payment_method: PaymentMethod | None = None
    cheque_id: UUID | None = None
    already_deducted: bool = False
    corrected_entry: Entry | None = None

    @classmethod
    def from_request(cls, body: EntryCreate, corrected_entry: Entry | None = None) -> Self:
        entry_type = EntryType(body.type)
        return cls(
            id=body.client_id,
            customer_id=body.customer_id,
            type=entry_type,
            category=body.category or DEFAULT_CATEGORIES[entry_type],
            amount=body.amount,
            occurred_on=body.occurred_on,
            note=body.note or "",
            payment_method=body.payment_method,
            corrected_entry=corrected_entry,
        )
