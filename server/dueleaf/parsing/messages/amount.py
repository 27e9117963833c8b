"""Tells the amount of a clause from its quantities, unit prices and reference numbers."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from itertools import takewhile

from dueleaf.parsing.messages.tags import (
    GOODS,
    VERBS,
    Tag,
    TagKind,
    find_indexes,
    get_kind,
    get_previous_kind,
    has_kind,
)
from dueleaf.parsing.text import normalize_digits
from dueleaf.parsing.vocabulary import find_meaning

# Before a word that is not a unit, a whole number up to this is a count: "4 tyres".
_MAX_IMPLIED_QUANTITY = 20
# Cheque and phone numbers: a leading zero, or nine digits or more without a separator.
_IDENTIFIER = re.compile(r"0\d[\d-]*|\d{9,}")
_MAX_PRODUCT_CODE_LETTER_COUNT = 2
_PART_PAYMENT_KINDS = (
    [TagKind.PAY, TagKind.NUMBER, TagKind.PRICE],
    [TagKind.PAY, TagKind.NUMBER, TagKind.FROM],
)


@dataclass(frozen=True)
class Amount:
    value: Decimal | None = None
    tags: Sequence[Tag] = ()


def find_amount(tags: Sequence[Tag]) -> Amount:
    """Return the clause's amount. It is empty unless exactly one number can be the amount."""
    indexes = find_amount_indexes(tags)
    indexes = [index for index in indexes if not _is_in_product_code(tags, index)] or indexes
    total_indexes = [index for index in indexes if _is_total(tags, index)]
    if total_indexes:
        indexes = total_indexes
    elif any(_is_unit_price(tags, index) for index in indexes):
        return Amount()
    if len(indexes) > 1 and not has_kind(tags, TagKind.ALTERNATIVE):
        indexes = _drop_descriptions(tags, indexes)
    if len(indexes) != 1 or _is_cheque_or_payment_count(tags, indexes[0]):
        return Amount()
    if _has_neighbour(tags, indexes[0], TagKind.FOREIGN_CURRENCY, TagKind.VAGUE):
        return Amount()
    return _add_minor_units(tags, tags[indexes[0]])


def find_amount_indexes(tags: Sequence[Tag]) -> list[int]:
    """Return the indexes of the numbers that may be money."""
    return [index for index in range(len(tags)) if _may_be_amount(tags, index)]


def has_amount(tags: Sequence[Tag]) -> bool:
    return bool(find_amount_indexes(tags))


def is_identifier(tag: Tag) -> bool:
    return _IDENTIFIER.fullmatch(normalize_digits(tag.text)) is not None


def is_marked_as_money(tags: Sequence[Tag], index: int) -> bool:
    """Whether the number has a currency or, as in "for 250", ends a price."""
    is_price = get_previous_kind(tags, index) in (TagKind.PRICE, TagKind.ON)
    has_currency = _has_neighbour(tags, index, TagKind.CURRENCY) or _is_dual_currency(tags[index])
    return has_currency or (is_price and get_kind(tags, index + 1) not in GOODS)


def _is_dual_currency(tag: Tag) -> bool:
    return find_meaning("dual_currencies", tag.text) is not None


def _may_be_amount(tags: Sequence[Tag], index: int) -> bool:
    if tags[index].kind is not TagKind.NUMBER or _is_whole_debt(tags, index):
        return False
    has_currency = get_kind(tags, index + 1) is TagKind.CURRENCY or _is_dual_currency(tags[index])
    return has_currency or not (_is_quantity(tags, index) or _is_reference(tags, index))


def _has_neighbour(tags: Sequence[Tag], index: int, *kinds: TagKind) -> bool:
    return get_kind(tags, index - 1) in kinds or get_kind(tags, index + 1) in kinds


def _is_quantity(tags: Sequence[Tag], index: int) -> bool:
    next_kind, value = get_kind(tags, index + 1), tags[index].value
    if (
        get_kind(tags, index - 1) is TagKind.CURRENCY
        and get_kind(tags, index - 2) is not TagKind.NUMBER
    ):
        return False
    if next_kind in (TagKind.UNIT, TagKind.MINOR_UNIT):
        return True
    if value is None or value % 1 or value > _MAX_IMPLIED_QUANTITY or next_kind not in GOODS:
        return False
    # Unlike "for", the Arabic ب and the Hebrew ב precede a price and not the goods.
    if index > 0 and find_meaning("prefixes", tags[index - 1].text) == TagKind.PRICE:
        return False
    return tags[index].end < tags[index + 1].start and not _precedes_next_entry(tags, index)


def _precedes_next_entry(tags: Sequence[Tag], index: int) -> bool:
    """Match the first number of "20 وفادي 30", where the unlisted word may be "and Fadi"."""
    words = list(takewhile(lambda tag: tag.kind is TagKind.WORD, tags[index + 1 :]))
    if not words or get_kind(tags, index + 1 + len(words)) is not TagKind.NUMBER:
        return False
    return find_meaning("prefixes", words[0].text[0]) == TagKind.CONJUNCTION


def _is_reference(tags: Sequence[Tag], index: int) -> bool:
    is_labelled = get_kind(tags, index - 1) in (TagKind.REFERENCE, TagKind.NUMBER_MARKER)
    # "250 no 200" may be a correction.
    is_correction = [tag.kind for tag in tags[index - 2 : index]] == [
        TagKind.NUMBER,
        TagKind.NUMBER_MARKER,
    ]
    return (is_labelled and not is_correction) or is_identifier(tags[index])


def _is_whole_debt(tags: Sequence[Tag], index: int) -> bool:
    """Match the second number of "paid 300 of the 500"."""
    previous_tags = [
        tag
        for tag in tags[max(index - 7, 0) : index]
        if tag.kind not in (TagKind.FILLER, TagKind.CURRENCY)
    ]
    if tags[index].date or [tag.kind for tag in previous_tags[-3:]] not in _PART_PAYMENT_KINDS:
        return False
    return _MAX_IMPLIED_QUANTITY < (previous_tags[-2].value or 0) < (tags[index].value or 0)


def _is_in_product_code(tags: Sequence[Tag], index: int) -> bool:
    """Match the digits of "WD40", "7up" and "2x4"."""
    number = tags[index]
    return any(
        tag.kind in (TagKind.WORD, TagKind.FILLER, TagKind.TIMES)
        and tag.text.isascii()
        and len(tag.text) <= _MAX_PRODUCT_CODE_LETTER_COUNT
        and (tag.end == number.start or tag.start == number.end)
        for tag in tags[max(index - 1, 0) : index + 2]
    )


def _is_cheque_or_payment_count(tags: Sequence[Tag], index: int) -> bool:
    """Match "3 cheques" and "2 payments"."""
    has_noun = any(find_meaning("plural_nouns", tag.text) for tag in tags[index + 1 : index + 2])
    return has_noun and (tags[index].value or 0) <= _MAX_IMPLIED_QUANTITY


def _is_total(tags: Sequence[Tag], index: int) -> bool:
    if index == len(tags) - 2 and tags[-1].kind is TagKind.TOTAL:
        return True
    index -= get_kind(tags, index - 1) is TagKind.CURRENCY
    return get_previous_kind(tags, index) is TagKind.TOTAL


def _is_unit_price(tags: Sequence[Tag], index: int) -> bool:
    """Match "at $45", "3 bags, each 45", "45 dollars each" and "3 x 45"."""
    previous_tags = tags[max(index - 2, 0) : index]
    has_several_items = has_kind(tags[:index], TagKind.NUMBER, TagKind.CHEQUE)
    return (
        has_kind(previous_tags, TagKind.RATE)
        or (has_kind(previous_tags, TagKind.EACH) and has_several_items)
        or has_kind(tags[index + 1 : index + 3], TagKind.EACH)
        or _has_neighbour(tags, index, TagKind.TIMES)
    )


def _drop_descriptions(tags: Sequence[Tag], indexes: list[int]) -> list[int]:
    """In "50 bricks for 300" and "iPhone 13 $900", drop the number that describes the goods."""
    if not any(is_marked_as_money(tags, index) for index in indexes):
        return indexes
    return [
        index
        for index in indexes
        if _is_sum_of_money(tags, index) or not _has_neighbour(tags, index, *GOODS)
    ]


def _is_sum_of_money(tags: Sequence[Tag], index: int) -> bool:
    """Match each number of "$250 cement and 100 sand" and "rice for 20 tea for 30"."""
    is_listed = get_kind(tags, index - 1) in (TagKind.CONJUNCTION, TagKind.SEPARATOR)
    is_price = get_kind(tags, index - 1) is TagKind.PRICE and get_kind(tags, index - 2) in (
        *GOODS,
        *VERBS,
    )
    return (
        is_listed
        or is_price
        or is_marked_as_money(tags, index)
        or _precedes_next_entry(tags, index)
    )


def _add_minor_units(tags: Sequence[Tag], number: Tag) -> Amount:
    """Add the cents of "12 dollars and 50 cents"."""
    if number.value is None:
        return Amount()
    for index in find_indexes(tags[1:], TagKind.MINOR_UNIT):
        minor_units = tags[index].value
        if minor_units is None or minor_units >= 100 or minor_units % 1 or number.value % 1:
            return Amount()
        return Amount(
            round(number.value + minor_units / 100, 2), [number, *tags[index : index + 2]]
        )
    return Amount(number.value, [number])
