"""The rules of each category, and the SQL conditions that follow from them."""

from dataclasses import dataclass
from enum import StrEnum, auto

from sqlalchemy import case, null

from dueleaf.ledger.models import Entry, EntryCategory, EntryType


class ReportGroup(StrEnum):
    SALES = auto()
    COLLECTED = auto()
    ADJUSTMENTS = auto()


@dataclass(frozen=True)
class CategoryRule:
    types: tuple[EntryType, ...]
    group: ReportGroup
    sets_last_payment: bool = False
    has_payment_method: bool = False
    is_owner_only: bool = False


DEFAULT_CATEGORIES = {EntryType.DEBT: EntryCategory.SALE, EntryType.PAYMENT: EntryCategory.PAYMENT}


def get_category_rule(category: EntryCategory | None) -> CategoryRule:
    """A category that has no case here fails the type check."""
    debt, payment = (EntryType.DEBT,), (EntryType.PAYMENT,)
    match category:
        case EntryCategory.SALE:
            return CategoryRule(debt, ReportGroup.SALES)
        case EntryCategory.OPENING:
            return CategoryRule(debt + payment, ReportGroup.ADJUSTMENTS)
        case EntryCategory.FEE:
            return CategoryRule(debt, ReportGroup.ADJUSTMENTS)
        case EntryCategory.REFUND:
            return CategoryRule(debt, ReportGroup.COLLECTED, has_payment_method=True)
        case EntryCategory.PAYMENT:
            return CategoryRule(
                payment, ReportGroup.COLLECTED, has_payment_method=True, sets_last_payment=True
            )
        case EntryCategory.RETURN | EntryCategory.DISCOUNT:
            return CategoryRule(payment, ReportGroup.ADJUSTMENTS)
        case EntryCategory.WRITE_OFF:
            return CategoryRule(payment, ReportGroup.ADJUSTMENTS, is_owner_only=True)
        case None:
            return CategoryRule((EntryType.CHEQUE_BOUNCE,), ReportGroup.COLLECTED)


# An already deducted cheque's payment or its matching debt. The two cancel out.
IS_OFFSET_ENTRY = Entry.already_deducted & (Entry.type != EntryType.CHEQUE_BOUNCE)

# A value of `ReportGroup`, or NULL for an entry that is in no total.
ENTRY_GROUP = case(
    (IS_OFFSET_ENTRY, null()),
    # An `already_deducted` cheque never counted as collected, so its bounce is an adjustment.
    (Entry.already_deducted, ReportGroup.ADJUSTMENTS.value),
    *(
        (Entry.category == category, get_category_rule(category).group.value)
        for category in [*EntryCategory, None]
    ),
)

IS_SALE = ENTRY_GROUP.in_([ReportGroup.SALES.value])

SETS_LAST_PAYMENT = (
    (Entry.type == EntryType.PAYMENT)
    & ~Entry.already_deducted
    & Entry.category.in_(
        [category for category in EntryCategory if get_category_rule(category).sets_last_payment]
    )
)
