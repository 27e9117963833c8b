"""The values that the parser, the activity log and the ledger use to classify an entry."""

from enum import StrEnum, auto


class EntryCategory(StrEnum):
    """The rules of each are in `dueleaf.ledger.categories`."""

    SALE = auto()
    OPENING = auto()
    FEE = auto()
    REFUND = auto()
    PAYMENT = auto()
    RETURN = auto()
    DISCOUNT = auto()
    WRITE_OFF = auto()


class PaymentMethod(StrEnum):
    CASH = auto()
    TRANSFER = auto()
    CARD = auto()
