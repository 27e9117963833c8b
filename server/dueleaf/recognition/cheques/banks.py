"""Finds the bank's name in the text of a cheque."""

import re
from pathlib import Path

from rapidfuzz import fuzz

from dueleaf.parsing.names import normalize_name
from dueleaf.recognition.text.scan import TextRun
from dueleaf.recognition.text.words import join_words

BANK_WORD = re.compile(r"\b(bank|banque|(ال)?بنك|(ال)?مصرف|ה?בנק)\b", re.IGNORECASE)

_KNOWN_BANKS = Path(__file__).with_name("banks.txt").read_text(encoding="utf-8").splitlines()
_LEGAL_FORM = re.compile(r'\b(the|ltd|limited|plc|n\.a|לישראל|בע"?מ|ش\.?م\.?ع)\b\.?', re.IGNORECASE)
# RapidFuzz's ratio, 0 to 100: one wrong letter in eight.
_MIN_SIMILARITY = 86
_MIN_WORD_PROBABILITY = 0.7
_MAX_WORD_COUNT = 5


def find_bank(runs: list[TextRun]) -> str | None:
    """Return the topmost bank name: a known one despite a misread letter, or any that is clear."""
    for run in runs:
        name = " ".join(_LEGAL_FORM.sub("", join_words(run.words)).split()).strip(" ,.")
        scores = {bank: fuzz.ratio(name, bank, processor=normalize_name) for bank in _KNOWN_BANKS}
        known_bank = max(scores, key=scores.__getitem__)
        if scores[known_bank] == 100:
            return known_bank
        if BANK_WORD.search(name) and 1 < len(name.split()) <= _MAX_WORD_COUNT and _is_clear(run):
            return name.title() if name.isupper() else name
        if scores[known_bank] >= _MIN_SIMILARITY:
            return known_bank
    return None


def _is_clear(run: TextRun) -> bool:
    return all(word.compute_probability() >= _MIN_WORD_PROBABILITY for word in run.words)
