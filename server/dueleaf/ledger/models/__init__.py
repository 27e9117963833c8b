from dueleaf.core.categories import EntryCategory, PaymentMethod
from dueleaf.ledger.models.attachment import Attachment
from dueleaf.ledger.models.cheque import (
    IS_OPEN_CHEQUE,
    BounceReason,
    Cheque,
    ChequeLocation,
    ChequeStatus,
)
from dueleaf.ledger.models.customer import Customer, LimitMode, TermStart, Tone
from dueleaf.ledger.models.entry import SIGNED_ENTRY_AMOUNT, Entry, EntrySource, EntryType

__all__ = [
    "IS_OPEN_CHEQUE",
    "SIGNED_ENTRY_AMOUNT",
    "Attachment",
    "BounceReason",
    "Cheque",
    "ChequeLocation",
    "ChequeStatus",
    "Customer",
    "Entry",
    "EntryCategory",
    "EntrySource",
    "EntryType",
    "LimitMode",
    "PaymentMethod",
    "TermStart",
    "Tone",
]
