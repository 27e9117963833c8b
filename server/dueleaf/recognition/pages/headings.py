"""Recognises the rows of a page that are not debts: titles, column headers and totals."""

import re
from itertools import pairwise
from statistics import median

from rapidfuzz import fuzz, process

from dueleaf.parsing.names import normalize_name
from dueleaf.parsing.text import normalize_digits
from dueleaf.parsing.tokens import tokenize
from dueleaf.parsing.vocabulary import match_phrase
from dueleaf.recognition.pages.columns import share_column
from dueleaf.recognition.pages.entries import Entry
from dueleaf.recognition.pages.matching import score_name

_TOTAL_LABELS = [
    normalize_name(label)
    for label in (
        *("total", "totals", "sum", "subtotal", "grand total", "total due", "total owed"),
        *("المجموع", "مجموع", "الإجمالي", "إجمالي", "المجموع الكلي", "مجموع الديون"),
        *("סהכ", "סך הכל", "סך הכול", "סיכום", "סהכ חובות"),
    )
]
_HEADING_WORDS = [
    normalize_name(word)
    for word in (
        *("page", "week", "date", "name", "amount", "debts", "customers", "accounts", "balances"),
        *("credit", "ledger", "owes", "owed", "outstanding"),
        *("صفحة", "شهر", "التاريخ", "الاسم", "المبلغ", "الديون", "ديون", "دفتر", "حسابات", "حساب"),
        *("الزبائن", "العملاء", "الذمم", "الأرصدة"),
        *("עמוד", "דף", "תאריך", "שם", "סכום", "חובות", "לקוחות", "יתרות", "חשבונות", "פנקס"),
    )
]
_YEAR = re.compile(r"20[2-4]\d")
# RapidFuzz's ratio, 0 to 100.
_CERTAIN_SIMILARITY = 88
_POSSIBLE_SIMILARITY = 70
# A difference of log-likelihood from the unaided reading.
_MAX_LABEL_DEFICIT = 6
# In text heights.
_MAX_COLUMN_OFFSET = 2


def _is_similar(text: str, labels: list[str], min_similarity: int) -> bool:
    key = normalize_name(text)
    return bool(process.extractOne(key, labels, scorer=fuzz.ratio, score_cutoff=min_similarity))


def has_total_label(entry: Entry) -> bool:
    return _is_similar(entry.name, _TOTAL_LABELS, _CERTAIN_SIMILARITY)


def may_have_total_label(entry: Entry) -> bool:
    if not entry.name or _is_similar(entry.name, _TOTAL_LABELS, _POSSIBLE_SIMILARITY):
        return True
    best_score = max(score_name(entry, label) for label in _TOTAL_LABELS)
    return best_score > score_name(entry, entry.name) - _MAX_LABEL_DEFICIT


def remove_headings(entries: list[Entry]) -> list[Entry]:
    """Drop the rows above the first debt."""
    for index, entry in enumerate(entries):
        debts_below = [other for other in entries[index + 1 :] if other.name and other.numbers]
        if not _is_heading(entry, debts_below):
            return entries[index:]
    return []


def _is_heading(entry: Entry, debts_below: list[Entry]) -> bool:
    if not entry.name:
        amount_runs = [
            run for debt in debts_below for run in debt.runs if debt.amount_word in run.words
        ]
        return not any(share_column(entry.runs[0], run) for run in amount_runs)
    matches = [
        _is_similar(word.text, _HEADING_WORDS, _CERTAIN_SIMILARITY) for word in entry.name_words
    ]
    # "Page 12" is a heading, but "Ann Page 12" is a debt.
    has_heading_text = (all(matches) if entry.numbers else any(matches)) or _is_month_and_year(
        entry
    )
    if entry.numbers and _has_column_gap(entry):
        return has_heading_text and not _is_in_name_column(entry, debts_below)
    if has_heading_text:
        return True
    if entry.numbers and _starts_at_margin(entry, debts_below):
        return False
    return not _is_in_name_column(entry, debts_below)


def _has_column_gap(entry: Entry) -> bool:
    return any(
        right.words[0].left - left.words[-1].right > left.box.height
        for left, right in pairwise(entry.runs)
    )


def _is_month_and_year(entry: Entry) -> bool:
    tokens = tokenize(entry.name)
    month = match_phrase("months", tokens, 0)
    has_only_years = all(_YEAR.fullmatch(normalize_digits(word.text)) for word in entry.numbers)
    return month is not None and month.end_index == len(tokens) and has_only_years


def _is_in_name_column(entry: Entry, debts: list[Entry]) -> bool:
    spans = [(row.name_words[0].left, row.name_words[-1].right) for row in [entry, *debts[:3]]]
    return _is_first_span_aligned(spans, entry.runs[0].box.height)


def _starts_at_margin(entry: Entry, debts: list[Entry]) -> bool:
    spans = [
        (row.runs[0].words[0].left, row.runs[-1].words[-1].right) for row in [entry, *debts[:3]]
    ]
    return _is_first_span_aligned(spans, entry.runs[0].box.height)


def _is_first_span_aligned(spans: list[tuple[float, float]], text_height: float) -> bool:
    """Compare at the edge, left or right, where the other spans agree best."""
    if len(spans) == 1:
        return True
    first_edge, *other_edges = min(
        zip(*spans, strict=True),
        key=lambda edges: (max(edges[1:]) - min(edges[1:]), abs(edges[0] - edges[1])),
    )
    return bool(abs(first_edge - median(other_edges)) < _MAX_COLUMN_OFFSET * text_height)
