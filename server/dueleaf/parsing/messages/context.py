"""Corrects the tags of words whose meaning depends on the tags beside them."""

from collections.abc import Sequence
from dataclasses import replace

from dueleaf.parsing.messages.tags import (
    BOUNDARIES,
    CUSTOMER_VERBS,
    MONEY,
    PREPOSITIONS,
    VERBS,
    Tag,
    TagKind,
    get_kind,
    get_previous_kind,
    has_kind,
)
from dueleaf.parsing.vocabulary import find_meaning

_NAME_KINDS = (
    TagKind.CUSTOMER,
    TagKind.WORD,
    TagKind.TITLE,
    TagKind.RELATIVE,
    TagKind.BANK,
    TagKind.BANK_NAME,
)


def apply_context(tags: Sequence[Tag]) -> list[Tag]:
    return [replace(tag, kind=_find_kind(tags, index)) for index, tag in enumerate(tags)]


def _find_kind(tags: Sequence[Tag], index: int) -> TagKind:
    return (
        _find_kind_of_ali(tags, index)
        or _find_kind_before_name(tags, index)
        or _find_kind_before_amount(tags, index)
        or _find_kind_after_amount(tags, index)
        or _find_kind_after_verb(tags, index)
        or _find_kind_after_cheque(tags, index)
        or _find_kind_of_first_name(tags, index)
        or _find_kind_of_fraction(tags, index)
        or tags[index].kind
    )


def _find_kind_of_ali(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Tell the preposition على, "on", from the Egyptian spelling of the name Ali."""
    if tags[index].text != "على":
        return None
    previous_kind, next_kind = get_kind(tags, index - 1), get_kind(tags, index + 1)
    # An unlisted word before the amount may be Ali's verb.
    may_precede_verb = has_kind(tags[index + 1 : index + 3], *CUSTOMER_VERBS) or (
        next_kind is TagKind.WORD and has_kind(tags[index + 2 : index + 5], TagKind.NUMBER)
    )
    may_be_subject = may_precede_verb and previous_kind in (None, TagKind.DATE, *BOUNDARIES)
    if may_be_subject or previous_kind in (*PREPOSITIONS, TagKind.TITLE):
        return TagKind.CUSTOMER if tags[index].kind is TagKind.CUSTOMER else TagKind.WORD
    has_object = next_kind in _NAME_KINDS or (
        previous_kind in MONEY and next_kind in (TagKind.DETAIL, TagKind.METHOD)
    )
    return TagKind.ON if has_object else None


def _find_kind_before_name(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Read "bill Sam 80", and "on" in "سجل علي سامي 50", although Bill and Ali are customers."""
    # In "Bill Sam paid 80" and "from Bill Sam", the two words are one name.
    is_name = has_kind(tags[max(index - 1, 0) : index + 3], *VERBS, TagKind.FROM)
    if is_name or get_kind(tags, index + 1) is not TagKind.CUSTOMER:
        return None
    return _find_listed_kind("keywords_before_name", tags[index])


def _find_kind_before_amount(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Read the verb of "Sam cleared 300", which is no payment in "the cheque cleared"."""
    is_verb = (
        get_kind(tags, index - 1) in (TagKind.CUSTOMER, TagKind.WORD)
        and get_previous_kind(tags, index - 1) in (None, TagKind.DATE, *BOUNDARIES)
        and get_kind(tags, index + 1) in (TagKind.NUMBER, TagKind.CURRENCY)
    )
    return _find_listed_kind("keywords_before_amount", tags[index]) if is_verb else None


def _find_kind_after_amount(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Read "ب 9 الكيلو" as a price per kilo."""
    follows_amount = get_kind(tags, index - 1) in MONEY
    return _find_listed_kind("keywords_after_amount", tags[index]) if follows_amount else None


def _find_kind_after_verb(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Read "paid the remaining 200" and "took a phone 200" as amounts of 200."""
    previous_kind = get_previous_kind(tags, index)
    if previous_kind is TagKind.PAY and tags[index].kind in (TagKind.REMAINDER, TagKind.OWE):
        return TagKind.FILLER
    follows_purchase = previous_kind in (TagKind.TAKE, TagKind.BUY)
    return _find_listed_kind("keywords_after_purchase", tags[index]) if follows_purchase else None


def _find_kind_after_cheque(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Read the verb of "the cheque was stopped", which is a filler in "Sam stopped and paid"."""
    kind = _find_listed_kind("keywords_after_cheque", tags[index])
    return kind if kind and has_kind(tags[:index], TagKind.CHEQUE) else None


def _find_kind_of_first_name(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Read "from Chase" and "נתן שילם" as names, not as a bank and "gave"."""
    previous_kind = get_kind(tags, index - 1)
    is_subject = (
        previous_kind in (None, *BOUNDARIES)
        and get_kind(tags, index + 1) in CUSTOMER_VERBS
        and get_kind(tags, index + 2) is not TagKind.CUSTOMER
    )
    is_object = previous_kind in PREPOSITIONS and not has_kind(tags, TagKind.CHEQUE)
    is_name = (is_subject or is_object) and find_meaning("first_names", tags[index].text)
    return TagKind.WORD if is_name else None


def _find_kind_of_fraction(tags: Sequence[Tag], index: int) -> TagKind | None:
    """Read "a kilo and a half" and "ربع قهوة" as goods."""
    if tags[index].kind is not TagKind.NUMBER:
        return None
    is_fraction = (find_meaning("numbers", tags[index].text) or "").startswith("0.")
    measures_goods = (
        get_kind(tags, index - 2) is TagKind.UNIT or get_kind(tags, index + 1) is TagKind.DETAIL
    )
    return TagKind.DETAIL if is_fraction and measures_goods else None


def _find_listed_kind(section: str, tag: Tag) -> TagKind | None:
    meaning = find_meaning(section, tag.text)
    return TagKind(meaning) if meaning else None
