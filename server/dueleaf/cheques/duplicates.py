"""Whether two records can be of one cheque. It runs fixtures/bank-examples.json."""

import re

from dueleaf.parsing.names import normalize_name

_GENERIC_WORDS = {"bank", "the", "of", "بنك", "البنك", "مصرف", "المصرف", "בנק", "הבנק"}
_SCRIPTS = [re.compile("[a-z]"), re.compile("[\u0621-\u064a]"), re.compile("[\u05d0-\u05ea]")]


def build_number_key(number: str) -> str:
    return normalize_name(number).lstrip("0")


def is_same_bank(first_name: str, second_name: str) -> bool:
    """Whether one name contains the other. Names in different scripts can be of one bank too."""
    first_key, second_key = _build_bank_key(first_name), _build_bank_key(second_name)
    if _find_script(first_key) != _find_script(second_key):
        return True
    return first_key in second_key or second_key in first_key


def _build_bank_key(name: str) -> str:
    words = map(normalize_name, re.split(r"[\s-]+", name))
    return "".join(word for word in words if word not in _GENERIC_WORDS)


def _find_script(key: str) -> re.Pattern[str] | None:
    return next((script for script in _SCRIPTS if script.search(key)), None)
