from dueleaf.ledger.schemas.cheque import ChequeAction, ChequeEvent, ChequeRead
from dueleaf.ledger.schemas.customer import (
    CustomerCreate,
    CustomerMerge,
    CustomerRead,
    CustomerUpdate,
)
from dueleaf.ledger.schemas.entry import (
    EntryCreate,
    EntryPage,
    EntryRead,
    HistoryItem,
    HistoryPage,
)
from dueleaf.ledger.schemas.sync import ChangeFilter, Ledger, LedgerQuery, MemberName

__all__ = [
    "ChangeFilter",
    "ChequeAction",
    "ChequeEvent",
    "ChequeRead",
    "CustomerCreate",
    "CustomerMerge",
    "CustomerRead",
    "CustomerUpdate",
    "EntryCreate",
    "EntryPage",
    "EntryRead",
    "HistoryItem",
    "HistoryPage",
    "Ledger",
    "LedgerQuery",
    "MemberName",
]
