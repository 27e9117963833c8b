"""Decides what a clause records."""

from collections.abc import Sequence

from dueleaf.core.categories import PaymentMethod
from dueleaf.parsing.messages.matcher import find_result
from dueleaf.parsing.messages.tags import Tag, TagKind, has_tag
from dueleaf.parsing.transaction import MAX_CHOICE_COUNT, Choice

# What each word records, by the customer's role. A missing role, as in "I paid Sam" or "bought
# from Sam", records nothing: the ledger has no entry for what the business owes.
_MEANINGS = {
    TagKind.TAKE: {"subject": "debt", "source": "payment"},
    TagKind.BUY: {"subject": "debt"},
    TagKind.OWE: {"subject": "debt", "source": "debt"},
    TagKind.PAY: {"subject": "payment", "source": "payment"},
    TagKind.SETTLE: {"subject": "payment"},
    TagKind.RETURN: {"subject": "payment"},
    TagKind.GIVE: {"subject": "payment", "recipient": "debt"},
    TagKind.SELL: {"recipient": "debt", "debtor": "debt"},
    TagKind.RECEIVE: {"source": "payment"},
    TagKind.OWNER_GIVE: {"subject": "debt", "recipient": "debt"},
    TagKind.OWNER_RECEIVE: {"subject": "payment", "source": "payment"},
    TagKind.REDUCE: {"subject": "payment", "source": "payment", "recipient": "payment"},
    TagKind.OTHER_VERB: {},
    TagKind.DEBT: {"subject": "debt", "recipient": "debt", "debtor": "debt"},
    TagKind.PAYMENT: {"subject": "payment", "source": "payment"},
    TagKind.CHEQUE: {"subject": "payment", "source": "payment"},
}
# A card without a type offers the meaning that lacks evidence, and those that its words suggest.
_LABELS_BY_TYPE_CHOICE = {
    "cheque_bounce": ["bounce"],
    "cheque_clear": ["clearance"],
    "promise": ["pledge"],
    "cheque": ["cheque"],
    "return": ["return", "return_noun", "crediting", "source"],
    "debt": [],
    "payment": [],
    "discount": ["discount", "discounting", "crediting"],
    "opening_credit": [],
}


def find_meaning(tags: Sequence[Tag], role: str, previous_meaning: str) -> str:
    """Return a result of the "meanings" rules, or else what all direction words agree on."""
    labels = (role, f"after_{previous_meaning}")
    if result := find_result("meanings", [tag.add_labels(*labels) for tag in tags]):
        return previous_meaning if result == "repeated" else result
    kinds = {
        tag.kind for tag in tags if tag.has_label("direction") and not tag.has_label("purpose")
    }
    meanings = {_MEANINGS[kind].get(role, "unclear") for kind in kinds}
    if TagKind.CHEQUE in kinds:
        return "cheque" if meanings == {"payment"} and TagKind.RETURN not in kinds else "unclear"
    return meanings.pop() if len(meanings) == 1 else "unclear"


def list_type_choices(tags: Sequence[Tag]) -> list[Choice]:
    return [
        Choice("type", meaning)
        for meaning, labels in _LABELS_BY_TYPE_CHOICE.items()
        if has_tag(tags, f"means_{meaning}", *labels)
    ][:MAX_CHOICE_COUNT]


def find_payment_method(tags: Sequence[Tag]) -> PaymentMethod | None:
    methods = [method for method in PaymentMethod if has_tag(tags, method)]
    return methods[0] if len(methods) == 1 else None
