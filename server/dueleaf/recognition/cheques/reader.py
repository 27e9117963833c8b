"""Recognises a cheque and reads its fields. A doubtful field is left empty."""

import re
from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from typing import TypeVar

from rapidfuzz import fuzz

from dueleaf.parsing.dates import parse_due_date
from dueleaf.parsing.names import normalize_name
from dueleaf.parsing.text import normalize_digits, normalize_text
from dueleaf.recognition.cheques.banks import BANK_WORD, find_bank
from dueleaf.recognition.results import ChequeReading
from dueleaf.recognition.text.alphabet import CURRENCY_SIGNS
from dueleaf.recognition.text.amounts import list_named_currencies, read_amount
from dueleaf.recognition.text.scan import Row, list_words
from dueleaf.recognition.text.words import Word, join_words, merge_into_number, read_value

Value = TypeVar("Value")

_MIN_PROBABILITY = 0.85
# In text heights.
_MAX_CURRENCY_GAP = 1.5
_MIN_CODE_LINE_DIGIT_COUNT = 15
_MIN_PHRASE_SIMILARITY = 84
# Each group is one piece of evidence, in any of its wordings.
_FORM_PHRASES = (
    ("order of", "pay to the", "pay against", "ادفعوا", "שלמו ל", "לפקודת"),
    ("or bearer", "payee", "or order", "لحامله", "للمستفيد", "למוטב"),
    ("signature", "please sign", "التوقيع", "חתימה"),
    ("cheque no", "check no", "رقم الشيك", "هذا الشيك", "מס שיק"),
)
_NUMBER_LABEL = re.compile(r"\b(cheque|check|الشيك|شيك|שיק|המחאה)\b|^no\b")
# The reader writes the code line's on-us symbol, which encloses the cheque number, as a quote.
_CODE_LINE_NUMBER = re.compile(r'^"(\d{4,10})"')
_PRINTED_NUMBER = re.compile(r"^[#:.]?(\d{3,10})$")
_FULL_DATE = re.compile(r"\d{1,4}([-./])\d\d?\1\d{1,4}")
_MONEY_NOTATION = re.compile(r"[$₪€£]|^([#*=]).*\1$|/-?$|^[\d,]+[.,]\d\d$|^\d{1,3}(,\d{3})+$")


def is_cheque(rows: list[Row]) -> bool:
    """Require two kinds of evidence, since a notebook page may well mention a bank."""
    text = " ".join(join_words(run.words) for row in rows for run in row)
    key = normalize_name(text)
    evidence = [any(_contains_phrase(key, phrase) for phrase in group) for group in _FORM_PHRASES]
    evidence += [BANK_WORD.search(text) is not None, any(map(_is_code_line, rows))]
    return sum(evidence) >= 2


def read_cheque(rows: list[Row], currency: str) -> ChequeReading:
    form_rows = [row for row in rows if not _is_code_line(row)]
    return ChequeReading(
        amount=_select_certain_value(_list_amounts(form_rows, currency)),
        bank=find_bank([run for row in form_rows for run in row]),
        number=_find_number(rows),
        due_date=_select_certain_value(_list_dates(form_rows)),
    )


def _contains_phrase(key: str, phrase: str) -> bool:
    phrase_key = normalize_name(phrase)
    return (
        len(key) > len(phrase_key) and fuzz.partial_ratio(phrase_key, key) >= _MIN_PHRASE_SIMILARITY
    )


def _is_code_line(row: Row) -> bool:
    text = "".join(word.text for word in list_words(row))
    digit_count = sum(character.isdigit() for character in text)
    letter_count = sum(character.isalpha() for character in text)
    return digit_count >= max(
        _MIN_CODE_LINE_DIGIT_COUNT, 4 * letter_count
    ) and not _FULL_DATE.search(text)


def _select_certain_value(readings: Iterable[tuple[Value | None, float]]) -> Value | None:
    """Return the value if one reading is confident and no other reading disagrees."""
    found = [(value, probability) for value, probability in readings if value is not None]
    has_one_value = len({value for value, _ in found}) == 1
    is_confident = any(probability >= _MIN_PROBABILITY for _, probability in found)
    return found[0][0] if has_one_value and is_confident else None


def _list_amounts(rows: list[Row], currency: str) -> Iterable[tuple[Decimal | None, float]]:
    """A bare number may be a branch or an account, so an amount must be marked as money."""
    for row in rows:
        words = list_words(row)
        max_gap = _MAX_CURRENCY_GAP * max(run.box.height for run in row)
        for word in (word for word in words if word.has_digits):
            gaps = {
                other: max(other.left - word.right, word.left - other.right)
                for other in words
                if other is not word
            }
            has_currency = any(
                other.text in CURRENCY_SIGNS or currency in list_named_currencies(other.text)
                for other, gap in gaps.items()
                if gap < max_gap
            )
            # Beside another number, this one may be only a part of the amount.
            is_whole = not any(other.has_digits for other, gap in gaps.items() if gap <= 0)
            if has_currency or _MONEY_NOTATION.search(word.text):
                amount, probability = read_amount(word, currency)
                yield amount, probability if is_whole else 0


def _list_dates(rows: list[Row]) -> Iterable[tuple[date | None, float]]:
    for run in (run for row in rows for run in row):
        words = [word for word in run.words if not word.has_letters]
        if words and _FULL_DATE.search((merged := merge_into_number(words)).text.replace(",", ".")):
            yield read_value(merged, _parse_full_date)


def _parse_full_date(text: str) -> date | None:
    text = text.replace(",", ".").strip(":")
    # The date states its year, so the result does not depend on `today`.
    return parse_due_date(text, today=date.min) if _FULL_DATE.fullmatch(text) else None


def _find_number(rows: list[Row]) -> str | None:
    readings = []
    for row in rows:
        if _is_code_line(row):
            readings.append(_read_digits(row[0].words[0], _CODE_LINE_NUMBER))
        for run in row:
            if _NUMBER_LABEL.search(normalize_text(join_words(run.words))):
                readings += [
                    _read_digits(word, _PRINTED_NUMBER) for word in run.words if word.has_digits
                ]
    return _select_certain_value(readings)


def _read_digits(word: Word, pattern: re.Pattern[str]) -> tuple[str | None, float]:
    def parse_digits(text: str) -> str | None:
        match = pattern.search(normalize_digits(text))
        return match[1] if match else None

    return read_value(word, parse_digits)
