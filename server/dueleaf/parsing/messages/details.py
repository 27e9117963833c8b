"""Reads the bank, the cheque number and the dates of a clause."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import takewhile

from dueleaf.parsing.messages.amount import find_amount_indexes, is_identifier, is_marked_as_money
from dueleaf.parsing.messages.tags import (
    VERBS,
    Tag,
    TagKind,
    find_indexes,
    get_kind,
    get_previous_kind,
    has_kind,
)
from dueleaf.parsing.messages.unlisted import has_arabic_article
from dueleaf.parsing.vocabulary import find_meaning

# Beside another number, one of this many digits that is not round is the cheque's number.
_MIN_UNLABELLED_NUMBER_LENGTH = 6


@dataclass(frozen=True)
class Dates:
    occurred_on: date | None
    due_date: date | None
    tags: Sequence[Tag]


def find_bank_tags(tags: Sequence[Tag]) -> Sequence[Tag]:
    """Return a listed bank, or the word "bank" with the unknown words beside it."""
    if name_indexes := find_indexes(tags, TagKind.BANK_NAME):
        return _extend_bank_name(tags, name_indexes[-1])
    for index in find_indexes(tags, TagKind.BANK):
        # "Bank of Cyprus"
        start = index + 1 + (get_kind(tags, index + 1) is TagKind.PRICE)
        if word_count := _count_leading_words(tags[start:]):
            return tags[index : start + word_count]
        if word_count := _count_leading_words(tags[:index][::-1]):
            return tags[index - word_count : index + 1]
    return []


def find_cheque_number_tag(tags: Sequence[Tag]) -> Tag | None:
    amount_indexes = find_amount_indexes(tags)
    numbers = [
        tags[index]
        for index in find_indexes(tags, TagKind.NUMBER)
        if tags[index].text.isdecimal() and _is_cheque_number(tags, index, amount_indexes)
    ]
    return numbers[0] if len(numbers) == 1 else None


def find_dates(tags: Sequence[Tag], today: date, is_cheque: bool) -> Dates:
    """Return the day of the transaction and a cheque's due date, each only if stated once."""
    past_dates: dict[Tag, date | None] = {}
    due_dates: dict[Tag, date | None] = {}
    for index, tag in enumerate(tags):
        if tag.kind is not TagKind.DATE or tag.date is None:
            continue
        if has_kind(tags, TagKind.DUE):
            is_due = has_kind(tags[max(index - 2, 0) : index], TagKind.DUE)
        else:
            has_passed = tag.date.is_relative and (tag.date.past_date or today) <= today
            is_due = (is_cheque and not has_passed) or get_kind(tags, index - 1) is TagKind.TO
        if is_due and is_cheque:
            due_dates[tag] = tag.date.due_date
        elif not is_due and not _is_date_of_paid_debt(tags, index):
            past_dates[tag] = tag.date.past_date

    occurred_on, due_date = _get_only_date(past_dates), _get_only_date(due_dates)
    return Dates(
        occurred_on,
        due_date,
        [*(past_dates if occurred_on else ()), *(due_dates if due_date else ())],
    )


def _is_date_of_paid_debt(tags: Sequence[Tag], index: int) -> bool:
    """Match "paid 40 for yesterday" and "paid yesterday's 40"."""
    if not has_kind(tags[:index], TagKind.PAY):
        return False
    has_marker = find_meaning("debt_date_markers", tags[index - 1].text) is not None
    return has_marker or get_kind(tags, index + 1) is TagKind.POSSESSIVE


def _extend_bank_name(tags: Sequence[Tag], index: int) -> Sequence[Tag]:
    """Return all of "QNB الأهلي" and "بنك الخليج الدولي"."""
    start = index - (get_kind(tags, index - 1) is TagKind.BANK_NAME)
    end = index + 1
    has_adjective = get_kind(tags, end) is TagKind.WORD and has_arabic_article(tags[end])
    return tags[start : end + has_adjective]


def _count_leading_words(tags: Sequence[Tag]) -> int:
    return len(list(takewhile(lambda tag: tag.kind is TagKind.WORD, tags)))


def _is_cheque_number(tags: Sequence[Tag], index: int, amount_indexes: list[int]) -> bool:
    if has_kind(tags[max(index - 2, 0) : index], TagKind.REFERENCE):
        return False
    if get_kind(tags, index - 1) is TagKind.NUMBER_MARKER or is_identifier(tags[index]):
        return True
    if len(amount_indexes) != 2 or index not in amount_indexes or is_marked_as_money(tags, index):
        return False
    if len(tags[index].text) >= _MIN_UNLABELLED_NUMBER_LENGTH and int(tags[index].text) % 100:
        return True
    # In "cheque 1088 for 500" and "paid 500 cheque 1088", the other number is clearly the amount.
    [other_index] = set(amount_indexes) - {index}
    return get_kind(tags, index - 1) is TagKind.CHEQUE and (
        is_marked_as_money(tags, other_index) or get_previous_kind(tags, other_index) in VERBS
    )


def _get_only_date(dates: dict[Tag, date | None]) -> date | None:
    distinct_dates = set(dates.values())
    return distinct_dates.pop() if len(distinct_dates) == 1 else None
