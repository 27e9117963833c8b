from dueleaf.ledger.models.cheque import IS_OPEN_CHEQUE, Cheque, ChequeStatus
from dueleaf.ledger.models.customer import Customer, LimitMode, Tone
from dueleaf.ledger.models.entry import SIGNED_ENTRY_AMOUNT, Entry, EntrySource, EntryType

__all__ = [
    "IS_OPEN_CHEQUE",
    "SIGNED_ENTRY_AMOUNT",
    "Cheque",
    "ChequeStatus",
    "Customer",
    "Entry",
    "EntrySource",
    "EntryType",
    "LimitMode",
    "Tone",
]
