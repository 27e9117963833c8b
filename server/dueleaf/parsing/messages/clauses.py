"""Splits the tags of a message into one clause per transaction."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from dueleaf.parsing.messages.amount import find_amount_indexes, has_amount
from dueleaf.parsing.messages.tags import (
    BOUNDARIES,
    DATE_MARKERS,
    DIRECTIONS,
    FILLERS,
    MONEY,
    PREPOSITIONS,
    QUALIFIERS,
    VERBS,
    Tag,
    TagKind,
    find_indexes,
    get_kind,
    has_kind,
)

# These belong to the verb or name that follows them: "Kevin didn't pay", "from Maria".
_LEADING_KINDS = (
    *QUALIFIERS,
    *PREPOSITIONS,
    TagKind.OWNER,
    *FILLERS,
    TagKind.TITLE,
    TagKind.RELATIVE,
)


@dataclass(frozen=True)
class Clause:
    """In "Sam paid 100, still owes 150", `remark` is the part from "still" on."""

    tags: list[Tag]
    remark: list[Tag]


def split_clauses(tags: Sequence[Tag]) -> list[Clause]:
    """Return at least one clause."""
    groups: list[list[Tag]] = [[]]
    for phrase in _split_phrases(tags):
        if _starts_transaction(phrase, groups[-1]):
            groups.append([])
        groups[-1] += phrase
    return [_split_remark(_retag_dotted_dates(group)) for group in groups]


def _split_phrases(tags: Sequence[Tag]) -> list[list[Tag]]:
    """Split at punctuation and conjunctions, and where a second name or verb follows a number."""
    phrases: list[list[Tag]] = [[]]
    for index, tag in enumerate(tags):
        phrase = phrases[-1]
        repeats_verb = tag.kind in VERBS and has_kind(phrase, *VERBS)
        repeats_name = tag.kind is TagKind.CUSTOMER and _has_name(phrase)
        if tag.kind in BOUNDARIES:
            phrases.append([])
        elif (repeats_verb or repeats_name) and has_kind(phrase, TagKind.NUMBER):
            needs_name = repeats_verb and get_kind(tags, index + 1) is not TagKind.CUSTOMER
            leading_kinds = (*_LEADING_KINDS, TagKind.WORD) if needs_name else _LEADING_KINDS
            start = len(phrase)
            while phrase[start - 1].kind in leading_kinds:
                start -= 1
            phrases[-1:] = [phrase[:start], phrase[start:]]
        phrases[-1].append(tag)
    return phrases


def _has_name(tags: Sequence[Tag]) -> bool:
    """Whether `tags` hold a customer, or an unknown word before any verb or number."""
    end = min(find_indexes(tags, TagKind.NUMBER, *VERBS, *QUALIFIERS), default=0)
    return has_kind(tags, TagKind.CUSTOMER) or has_kind(tags[:end], TagKind.WORD)


def _starts_transaction(phrase: list[Tag], clause: list[Tag]) -> bool:
    if not (has_amount(phrase) and has_amount(clause)):
        return _is_about_other_customer(phrase, clause)
    if has_kind(phrase, TagKind.CUSTOMER):
        return True
    if _has_name(phrase):
        is_list_item = phrase[0].kind is TagKind.NEWLINE and not has_kind(clause, TagKind.CHEQUE)
        return is_list_item or has_kind(phrase, *DIRECTIONS) or _adds_new_name(phrase, clause)
    if has_kind(phrase, *QUALIFIERS, TagKind.OWE, TagKind.TOTAL):
        return False
    if has_kind(phrase, TagKind.CHEQUE) and not has_kind(phrase, *VERBS):
        # "Paid 500, cheque 1234" is one cheque; "paid 500 and a cheque of 1234" is not.
        return phrase[0].kind is TagKind.CONJUNCTION or has_kind(clause, TagKind.CHEQUE)
    return has_kind(phrase, *DIRECTIONS) or _is_parallel(phrase, clause)


def _is_about_other_customer(phrase: list[Tag], clause: list[Tag]) -> bool:
    if not has_kind(phrase, TagKind.CUSTOMER):
        return False
    if has_kind(phrase, *VERBS, *QUALIFIERS):
        return _has_name(clause) and has_kind(clause, TagKind.NUMBER, *VERBS, *QUALIFIERS)
    has_two_numbers = has_kind(phrase, TagKind.NUMBER) and has_kind(clause, TagKind.NUMBER)
    return has_two_numbers and has_kind(clause, TagKind.CUSTOMER)


def _adds_new_name(phrase: list[Tag], clause: list[Tag]) -> bool:
    """Match the end of "Sam took 20 and Kevin 30", but not of "took Camel 20 and Heineken 30"."""
    last_word = [tag for tag in clause if tag.kind not in MONEY][-1:]
    has_no_goods = has_kind(last_word, *VERBS, TagKind.CUSTOMER) or _is_name_and_amount(clause)
    return _is_name_and_amount(phrase) and has_no_goods and not has_kind(clause, TagKind.CHEQUE)


def _is_name_and_amount(tags: list[Tag]) -> bool:
    words = [tag for tag in tags if tag.kind not in (*BOUNDARIES, *MONEY)]
    return all(tag.kind is TagKind.WORD and tag.text.istitle() for tag in words)


def _is_parallel(phrase: list[Tag], clause: list[Tag]) -> bool:
    """Match the end of "took 40 yesterday and 25 today" and "paid 100 cash and 50 by card"."""
    return phrase[0].kind is TagKind.CONJUNCTION and any(
        has_kind(phrase, kind) and has_kind(clause, kind)
        for kind in (TagKind.DATE, TagKind.METHOD, TagKind.FROM)
    )


def _retag_dotted_dates(tags: list[Tag]) -> list[Tag]:
    """Read "on 5.3" and "HSBC 5.3" as a date when another number is the amount."""
    indexes = find_amount_indexes(tags)
    date_indexes = [
        index
        for index in indexes
        if (day := tags[index].date)
        and day.due_date
        and get_kind(tags, index - 1) in (*DATE_MARKERS, TagKind.BANK_NAME)
        and get_kind(tags, index + 1) is not TagKind.CURRENCY
    ]
    if len(date_indexes) == len(indexes):
        return tags
    return [
        replace(tag, kind=TagKind.DATE) if index in date_indexes else tag
        for index, tag in enumerate(tags)
    ]


def _split_remark(tags: list[Tag]) -> Clause:
    amount_indexes = find_amount_indexes(tags)
    direction_indexes = find_indexes(tags, *VERBS, TagKind.DEBT)
    if amount_indexes and direction_indexes:
        for index in find_indexes(tags, *QUALIFIERS, TagKind.OWE):
            if index > max(amount_indexes[0], direction_indexes[0]):
                start = _find_remark_start(tags, index, amount_indexes)
                return Clause(tags[:start], tags[start:])
    return Clause(tags, [])


def _find_remark_start(tags: list[Tag], keyword_index: int, amount_indexes: list[int]) -> int:
    """Include the second number of "paid 100, 50 left"."""
    start = keyword_index
    while tags[start - 1].kind in MONEY:
        start -= 1
    is_own_phrase = start > amount_indexes[0] and tags[start - 1].kind in BOUNDARIES
    return (
        start if is_own_phrase and tags[keyword_index].kind is TagKind.REMAINDER else keyword_index
    )
