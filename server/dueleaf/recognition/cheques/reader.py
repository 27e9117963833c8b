"""Recognises a cheque and reads its fields. An uncertain amount or date becomes choices."""

import re
from collections.abc import Callable

from rapidfuzz import fuzz

from dueleaf.core.geometry import BoundingBox
from dueleaf.parsing.names import normalize_name
from dueleaf.parsing.text import normalize_digits, normalize_text
from dueleaf.parsing.transaction import Choice
from dueleaf.recognition.cheques.amounts import list_amount_candidates
from dueleaf.recognition.cheques.banks import BANK_WORD, find_bank_by_code, find_printed_bank
from dueleaf.recognition.cheques.candidates import Candidate, select_certain_value, select_choices
from dueleaf.recognition.cheques.dates import list_date_candidates
from dueleaf.recognition.cheques.layouts import parse_code_line
from dueleaf.recognition.results import ChequeReading
from dueleaf.recognition.text.ink import TextBox
from dueleaf.recognition.text.scan import Row, TextRun, list_words
from dueleaf.recognition.text.words import join_words, read_values

# In text heights. The crop shows a digit that the detector missed at either end.
_CROP_MARGINS = (2, 0.6)
_MIN_CODE_LINE_DIGIT_COUNT = 15
_MIN_CODE_LINE_DIGIT_FRACTION = 0.7
_MIN_PHRASE_SIMILARITY = 84
# Each group is one piece of evidence, in any of its wordings.
_FORM_PHRASES = (
    ("order of", "pay to the", "pay against", "ادفعوا", "שלמו ל", "לפקודת"),
    ("or bearer", "payee", "or order", "لحامله", "للمستفيد", "למוטב"),
    ("signature", "please sign", "التوقيع", "חתימה"),
    ("cheque no", "check no", "رقم الشيك", "هذا الشيك", "מס שיק"),
)
_NUMBER_LABEL = re.compile(r"\b(cheque|check|الشيك|شيك|שיק|המחאה)\b|^no\b")
_PRINTED_NUMBER = re.compile(r"[#:.]?(\d{3,10})")


def is_cheque(rows: list[Row], code_line: str) -> bool:
    """Without a `code_line`, require two kinds of evidence: a notebook page may mention a bank."""
    text = " ".join(join_words(run.words) for row in rows for run in row)
    key = normalize_name(text)
    evidence = [any(_contains_phrase(key, phrase) for phrase in group) for group in _FORM_PHRASES]
    evidence += [BANK_WORD.search(text) is not None, any(map(_resembles_code_line, rows))]
    return bool(code_line) or sum(evidence) >= 2


def read_cheque(
    rows: list[Row],
    code_line: str,
    currency: str,
    locate_boxes: Callable[[list[TextBox]], BoundingBox],
) -> ChequeReading:
    def locate_crop(box: TextBox) -> BoundingBox:
        return locate_boxes([box.add_margins(*_CROP_MARGINS)])

    runs = [run for row in rows for run in row]
    fields = parse_code_line(code_line, currency)
    amounts = list_amount_candidates(rows, currency)
    dates = list_date_candidates(rows, currency)
    amount_choices = [
        Choice("amount", candidate.value, box=locate_crop(candidate.box))
        for candidate in select_choices(amounts)
    ]
    date_choices = [
        Choice("due_date", candidate.value, box=locate_crop(candidate.box))
        for candidate in select_choices(dates)
    ]
    return ChequeReading(
        amount=select_certain_value(amounts),
        bank=find_bank_by_code(fields.bank_code, currency) or find_printed_bank(runs),
        number=_select_number(fields.number, _find_printed_number(runs)),
        due_date=select_certain_value(dates),
        choices=(*amount_choices, *date_choices),
    )


def _contains_phrase(key: str, phrase: str) -> bool:
    phrase_key = normalize_name(phrase)
    return (
        len(key) > len(phrase_key) and fuzz.partial_ratio(phrase_key, key) >= _MIN_PHRASE_SIMILARITY
    )


def _resembles_code_line(row: Row) -> bool:
    text = "".join(word.text for word in list_words(row))
    digit_count = sum(character.isdigit() for character in text)
    min_count = max(_MIN_CODE_LINE_DIGIT_COUNT, _MIN_CODE_LINE_DIGIT_FRACTION * len(text))
    return digit_count >= min_count and "/" not in text


def _select_number(coded_number: str | None, printed_number: str | None) -> str | None:
    if coded_number and printed_number and int(coded_number) != int(printed_number):
        return None
    return printed_number or coded_number


def _find_printed_number(runs: list[TextRun]) -> str | None:
    candidates = [
        Candidate(number, probability, run.box)
        for run in runs
        if _NUMBER_LABEL.search(normalize_text(join_words(run.words)))
        for word in run.words
        if word.has_digits
        for number, probability in read_values(word, _parse_printed_number).items()
    ]
    return select_certain_value(candidates)


def _parse_printed_number(text: str) -> str | None:
    match = _PRINTED_NUMBER.fullmatch(normalize_digits(text))
    return match[1] if match else None
