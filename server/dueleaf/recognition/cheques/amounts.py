"""Lists the amounts that a cheque may state in digits."""

import re
from decimal import Decimal
from statistics import median

from dueleaf.recognition.cheques.candidates import Candidate, select_certain_value
from dueleaf.recognition.cheques.dates import list_date_candidates
from dueleaf.recognition.cheques.numbers import Number, group_numbers
from dueleaf.recognition.text.alphabet import CURRENCY_SIGNS
from dueleaf.recognition.text.amounts import list_named_currencies, read_amounts
from dueleaf.recognition.text.scan import Row, list_words
from dueleaf.recognition.text.words import Word, merge_into_number

# In text heights.
_MAX_CURRENCY_GAP = 1.5
_MIN_HEIGHT = 0.9
_MIN_LABEL_PROBABILITY = 0.7
_MONEY_NOTATION = re.compile(
    r"[$₪€£]\d|\d[₪€]|^([#*=]).*\1$|^[\d,.]+/-?$|^[\d,]+[.,]\d\d$|^\d{1,3}(,\d{2,3})*,\d{3}\b"
)
# Longer numbers are accounts, and shorter unmarked ones are usually misread letters.
_MAX_DIGIT_COUNT = 10
_MIN_UNMARKED_DIGIT_COUNT = 3
# The readers lack these currencies' signs, and take them for a digit.
_UNREADABLE_SIGN_CURRENCIES = ("INR", "TRY")
_STRAY_MARKS = ",/-'\"():"


def list_amount_candidates(rows: list[Row], currency: str) -> list[Candidate[Decimal]]:
    """Read each number that is marked as money and, unless that is conclusive, the tallest."""
    text_height = median([run.box.height for row in rows for run in row] or [0])
    numbers = [
        (number, row)
        for row in rows
        for number in group_numbers(row, max_gap=0)
        if number.digit_count <= _MAX_DIGIT_COUNT and number.box.height >= _MIN_HEIGHT * text_height
    ]
    may_be_foreign = currency in _UNREADABLE_SIGN_CURRENCIES or _has_foreign_currency(
        rows, currency
    )
    candidates = [
        Candidate(amount, probability, number.box, may_be_foreign or not _is_whole(number, row))
        for number, row in numbers
        if _is_marked_as_money(number, row, currency)
        for amount, probability in read_amounts(merge_into_number(number.words), currency).items()
    ]
    if select_certain_value(candidates) is not None:
        return candidates
    for number, row in sorted(numbers, key=lambda item: -item[0].box.height):
        if _may_be_amount(number, row, currency):
            return candidates + _read_loosely(number, row, currency)
    return candidates


def _has_foreign_currency(rows: list[Row], currency: str) -> bool:
    """A single character is ignored, since a misread mark often is a currency's sign or initial."""
    codes = [
        code
        for row in rows
        for word in list_words(row)
        if len(word.text) > 1
        for code in list_named_currencies(word.text)
    ]
    return bool(codes) and currency not in codes


def _may_be_amount(number: Number, row: Row, currency: str) -> bool:
    is_date = any(
        abs(candidate.box.center_x - number.box.center_x) < candidate.box.width / 2
        for candidate in list_date_candidates([row], currency)
    )
    has_leading_zero = number.words[0].text[0] in "0٠"
    return number.digit_count >= _MIN_UNMARKED_DIGIT_COUNT and not (is_date or has_leading_zero)


def _read_loosely(number: Number, row: Row, currency: str) -> list[Candidate[Decimal]]:
    """Ignore punctuation, and include the joined zeros that the reader takes for letters."""
    suffix = [
        word for word in _list_illegible_neighbors(number, row) if word.left > number.box.center_x
    ]
    word = merge_into_number([*number.words, *suffix], _STRAY_MARKS)
    probabilities = list(read_amounts(word, currency).items())
    if currency in _UNREADABLE_SIGN_CURRENCIES:
        probabilities += read_amounts(word, currency, start_index=1).items()
    return [
        Candidate(amount, probability, number.box, needs_confirmation=True)
        for amount, probability in probabilities
    ]


def _list_neighbors(number: Number, row: Row, max_gap: float) -> list[Word]:
    left, right = number.words[0].left, number.words[-1].right
    return [
        word
        for word in list_words(row)
        if word not in number.words
        and max(word.left - right, left - word.right) <= max_gap * number.box.height
    ]


def _is_marked_as_money(number: Number, row: Row, currency: str) -> bool:
    return _MONEY_NOTATION.search(merge_into_number(number.words).text) is not None or any(
        word.text in CURRENCY_SIGNS or currency in list_named_currencies(word.text)
        for word in _list_neighbors(number, row, _MAX_CURRENCY_GAP)
    )


def _list_illegible_neighbors(number: Number, row: Row) -> list[Word]:
    return [
        word
        for word in _list_neighbors(number, row, max_gap=0)
        if word.has_letters and word.compute_probability() < _MIN_LABEL_PROBABILITY
    ]


def _is_whole(number: Number, row: Row) -> bool:
    """A space may separate two numbers, and illegible letters beside one may be its digits."""
    return len(number.words) == 1 and not _list_illegible_neighbors(number, row)
