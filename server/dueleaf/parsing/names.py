"""Reduces the spellings of a name to one key. It runs fixtures/name-examples.json."""

import re
from functools import lru_cache

from dueleaf.parsing.text import normalize_text

_QUOTE = re.compile("['\"]")
_WORD = re.compile(r"[^\W_]+")
# "Abu Ali" is not a man named Ali, and "عبد الله" is also written "عبدالله".
_COMPOUND_NAME_PREFIX = re.compile(r"\b(abu|abou|abd|abdul|abdel|umm|عبد|ابو|ام|אבו|עבד) ")


def split_name(name: str) -> list[str]:
    """Return the normalised words of `name`. A compound name is one word."""
    words = _WORD.findall(_QUOTE.sub("", normalize_text(name)))
    return _COMPOUND_NAME_PREFIX.sub(r"\1", " ".join(words)).split()


@lru_cache(maxsize=4096)
def normalize_name(name: str) -> str:
    """Return a key that is equal for all spellings of `name`; "" if it has no letter or digit."""
    return "".join(_WORD.findall(normalize_text(name)))
