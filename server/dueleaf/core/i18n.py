"""Text that the server sends to people. Each domain keeps its texts in its own `texts.py`."""

import unicodedata
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum, auto

from babel import dates, numbers


class Language(StrEnum):
    EN = auto()
    AR = auto()
    HE = auto()

    @property
    def is_right_to_left(self) -> bool:
        return self is not Language.EN


@dataclass(frozen=True, kw_only=True)
class LocalizedText:
    """One `str.format` template per language, so that a missing translation is a type error."""

    en: str
    ar: str
    he: str

    def render(self, language: Language, /, **parameters: object) -> str:
        template: str = getattr(self, language)
        return template.format(**parameters)


def isolate_text(text: str, language: Language) -> str:
    """Keep users' text of the opposite direction from reordering a plain-text sentence."""
    opposite_classes = {"L"} if language.is_right_to_left else {"R", "AL"}
    if opposite_classes.isdisjoint(map(unicodedata.bidirectional, text)):
        return text
    return f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def isolate_left_to_right(text: str, language: Language) -> str:
    """Keep a leading sign at the left, and groups of digits in order, in a right-to-left text."""
    if not language.is_right_to_left:
        return text
    return f"\N{LEFT-TO-RIGHT ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def format_money(amount: Decimal, currency: str, language: Language) -> str:
    """Format with Western digits and two decimals, whatever the currency's own precision."""
    return numbers.format_currency(amount, currency, locale=language.value, currency_digits=False)


def format_date(value: date, language: Language) -> str:
    """Format day first, with Western digits and the month's name."""
    return dates.format_date(value, "long", "en_GB" if language is Language.EN else language.value)
