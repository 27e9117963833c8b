"""Reduces the ways in which one text can be typed to one form."""

import unicodedata
from functools import lru_cache

# Letters that writers use interchangeably, Hebrew final forms, and typographic punctuation.
_CHARACTER_VARIANTS = str.maketrans(
    {"ٱ": "ا", "ة": "ه", "ى": "ي", "ی": "ي", "ک": "ك", "\N{ARABIC TATWEEL}": ""}
    | {"ך": "כ", "ם": "מ", "ן": "נ", "ף": "פ", "ץ": "צ"}
    | {"،": ",", "؛": ";", "؟": "?", "٪": "%"}
    | dict.fromkeys("’‘ʼ`׳", "'")
    | dict.fromkeys("“”״", '"')
    | dict.fromkeys("‐–—−־", "-")
)


def remove_format_characters(text: str) -> str:
    """Return `text` without direction marks, zero-width joiners and the like."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def normalize_digits(text: str) -> str:
    """Return `text` with ASCII digits and without format characters."""
    characters = remove_format_characters(text)
    return "".join(str(unicodedata.decimal(character, character)) for character in characters)


def normalize_text(text: str) -> str:
    """Return `text` with ASCII digits and without case, diacritics or letter variants."""
    return "".join(map(_normalize_character, text))


@lru_cache(maxsize=4096)
def _normalize_character(character: str) -> str:
    parts = unicodedata.normalize("NFKD", normalize_digits(character))
    base_text = "".join(part for part in parts if not unicodedata.combining(part))
    return base_text.casefold().translate(_CHARACTER_VARIANTS)
