import re
from functools import lru_cache

from dueleaf.parsing.text import normalize_text

_QUOTE = re.compile("['\"]")
_WORD = re.compile(r"[^\W\d_]+")
_CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z]{2})(?=[A-Z][a-z])")
# Without its article, the second word of "عبد الله" would be the credit marker "له".
_DEFINITE_ARTICLE = re.compile(r"^(?!الله$)(ال|ה)(?=..)")


@lru_cache(maxsize=16_384)
def split_words(text: str) -> frozenset[str]:
    """Return the normalised words of `text`, without digits and definite articles."""
    normalized_text = _QUOTE.sub("", normalize_text(_CAMEL_CASE_BOUNDARY.sub(" ", text)))
    return frozenset(_DEFINITE_ARTICLE.sub("", word) for word in _WORD.findall(normalized_text))


def has_digit(text: str) -> bool:
    return any(map(str.isdecimal, text))


def has_letter(text: str) -> bool:
    return any(map(str.isalpha, text))
