"""Reduces the ways in which one text can be typed to one form."""

import unicodedata

# Letters that writers use interchangeably, Hebrew final forms, and typographic punctuation.
_CHARACTER_VARIANTS = str.maketrans(
    {"ٱ": "ا", "ة": "ه", "ى": "ي", "ی": "ي", "ک": "ك", "\N{ARABIC TATWEEL}": ""}
    | {"ך": "כ", "ם": "מ", "ן": "נ", "ף": "פ", "ץ": "צ"}
    | {"،": ",", "؛": ";", "؟": "?", "٪": "%"}
    | dict.fromkeys("’‘ʼ`׳", "'")
    | dict.fromkeys("“”״", '"')
    | dict.fromkeys("‐–—−־", "-")
)


def normalize_digits(text: str) -> str:
    """Return `text` with ASCII digits and without direction marks or other format characters."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in text
        if unicodedata.category(character) != "Cf"
    )


def normalize_text(text: str) -> str:
    """Return `text` with ASCII digits and without case, diacritics or letter variants."""
    if not text.isascii():
        decomposed_text = unicodedata.normalize("NFKD", normalize_digits(text))
        text = "".join(
            character for character in decomposed_text if not unicodedata.combining(character)
        )
    return text.casefold().translate(_CHARACTER_VARIANTS)
