"""Names a cheque's bank, from the code in its code line or from its printed text."""

import re
import tomllib
from pathlib import Path

from rapidfuzz import fuzz, process

from dueleaf.parsing.names import normalize_name
from dueleaf.recognition.text.scan import TextRun
from dueleaf.recognition.text.words import join_words

BANK_WORD = re.compile(r"\b(bank|banque|(ال)?بنك|(ال)?مصرف|ה?בנק)\b", re.IGNORECASE)

_CATALOG = tomllib.loads(Path(__file__).with_name("banks.toml").read_text(encoding="utf-8"))
_NAMES_BY_CODE: dict[str, dict[str, str]] = _CATALOG["codes"]
_CODED_NAMES = [name for names in _NAMES_BY_CODE.values() for name in names.values()]
_GENERIC_NAMES: list[str] = _CATALOG["generic_names"]
_NAMES_BY_KEY: dict[str, str] = {
    normalize_name(name): name for name in [*_CATALOG["names"], *_CODED_NAMES, *_GENERIC_NAMES]
}
_LEGAL_FORM = re.compile(r'\b(the|ltd|limited|plc|n\.a|לישראל|בע"?מ|ش\.?م\.?ع)\b\.?', re.IGNORECASE)
# RapidFuzz's ratios, 0 to 100: one wrong letter in eight, and one in twelve.
_MIN_SIMILARITY = 86
_MIN_SUBSTRING_SIMILARITY = 91
# Shorter names occur by chance inside other words.
_MIN_SUBSTRING_LENGTH = 6
_MIN_WORD_PROBABILITY = 0.7
_MAX_WORD_COUNT = 5


def find_bank_by_code(bank_code: str | None, currency: str) -> str | None:
    return _NAMES_BY_CODE.get(currency, {}).get(bank_code or "")


def find_printed_bank(runs: list[TextRun]) -> str | None:
    """Return the topmost bank name, since a payee or a stamp lower down may name another bank."""
    return next(filter(None, map(_read_bank_name, runs)), None)


def _read_bank_name(run: TextRun) -> str | None:
    name = " ".join(_LEGAL_FORM.sub("", join_words(run.words)).split()).strip(" ,.")
    key = normalize_name(name)
    if known_name := _NAMES_BY_KEY.get(key) or _find_contained_name(key):
        return known_name
    if BANK_WORD.search(name) and 1 < len(name.split()) <= _MAX_WORD_COUNT and _is_clear(run):
        return name.title() if name.isupper() else name
    match = process.extractOne(
        key, list(_NAMES_BY_KEY), scorer=fuzz.ratio, score_cutoff=_MIN_SIMILARITY
    )
    return _NAMES_BY_KEY[match[0]] if match else None


def _find_contained_name(key: str) -> str | None:
    """Return the best-matching name beside a logo or a branch, and of equal ones the longest."""
    matches = [
        (fuzz.partial_ratio(name_key, key), len(name_key), name)
        for name_key, name in _NAMES_BY_KEY.items()
        if _MIN_SUBSTRING_LENGTH <= len(name_key) <= len(key) and name not in _GENERIC_NAMES
    ]
    similarity, _, name = max(matches, default=(0, 0, ""))
    return name if similarity >= _MIN_SUBSTRING_SIMILARITY else None


def _is_clear(run: TextRun) -> bool:
    return all(word.compute_probability() >= _MIN_WORD_PROBABILITY for word in run.words)
