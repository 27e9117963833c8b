"""Text and date types of request fields, with their limits."""

import re
import unicodedata
from datetime import date
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints

MAX_NAME_LENGTH = 120
MAX_NOTE_LENGTH = 500
MIN_YEAR = 1900
MAX_YEAR = 2199


def _refuse_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain NUL")
    return text


def _normalize_line(text: str) -> str:
    # Categories C and Z are control characters, direction marks and spaces.
    if all(unicodedata.category(character)[0] in "CZ" for character in text):
        raise ValueError("text must contain a visible character")
    return " ".join(text.split())


def _check_date_format(value: object) -> object:
    # Pydantic alone would also accept a Unix timestamp.
    if not re.fullmatch(r"[0-9]{4}-[0-9]{2}-[0-9]{2}", str(value)):
        raise ValueError("expected a date as YYYY-MM-DD")
    return value


def _check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside {MIN_YEAR} to {MAX_YEAR}")
    return value


# PostgreSQL stores neither NUL nor a lone surrogate; any `StringConstraints` refuses the latter.
WithoutNul = AfterValidator(_refuse_nul)
SingleLine = AfterValidator(_normalize_line)

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    WithoutNul,
    SingleLine,
]
Note = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NOTE_LENGTH), WithoutNul
]
SearchText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH), WithoutNul
]
CalendarDate = Annotated[date, BeforeValidator(_check_date_format), AfterValidator(_check_year)]

# A revision or a sequence number, within the integers that JavaScript represents exactly.
Counter = Annotated[int, Field(ge=0, le=2**53 - 1)]
