"""Splits text into words, numbers and symbols that keep their offsets in the original."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from dueleaf.parsing.text import normalize_text

_LETTER = r"[^\W\d_]"
_DIACRITIC = r"[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u0610-\u061a\u064b-\u065f\u0670]"
_POSSESSIVE = r"['’][sS]\b"
_INNER_QUOTE = rf"""(?!{_POSSESSIVE})['’׳"”״]{{1,2}}(?={_LETTER})"""
_TOKEN_PATTERN = re.compile(
    rf"""
      (?:(?<![\w.])\.)? \d+ (?:[.,،٫٬/\\:'’\u00a0\u202f-]\d+)*   # 2,400.75 and 5/3/27
    | {_POSSESSIVE}
    | (?![xX]\d) (?:[A-Za-z]+ \d (?![.,/-]?\d))+ [A-Za-z]*            # A4, and Arabic a5ad
    | {_LETTER} (?:{_LETTER}|{_DIACRITIC}|{_INNER_QUOTE})* (?:(?<=[א-ת])['’׳])?
    | \S
    | \n
    """,
    re.VERBOSE,
)


@dataclass(frozen=True)
class Token:
    """`text` is normalised; `start` and `end` are offsets in the original."""

    text: str
    start: int
    end: int

    @property
    def is_word(self) -> bool:
        return self.text[0].isalpha()

    @property
    def is_number(self) -> bool:
        return self.text[-1].isdecimal() and not self.is_word


def tokenize(text: str) -> list[Token]:
    return [
        Token(normalized_text, *match.span())
        for match in _TOKEN_PATTERN.finditer(text)
        if (normalized_text := _normalize_token(match.group()))
    ]


def get_token_text(tokens: Sequence[Token], index: int) -> str:
    """Return the text of `tokens[index]`, or "" when `index` is out of range."""
    return tokens[index].text if 0 <= index < len(tokens) else ""


def _normalize_token(text: str) -> str:
    if text == "على":
        # Normalised, this preposition would equal the name علي.
        return text
    normalized_text = normalize_text(text)
    if text[0].isalpha():
        return normalized_text.replace("'", "").replace('"', "")
    return normalized_text
