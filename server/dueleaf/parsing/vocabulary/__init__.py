"""Loads the word lists of this directory.

Each language has one TOML file. A section maps a meaning to its comma-separated phrases, in
which (a|b) is a choice and [a|b] an optional choice. The languages are merged, because people mix
them in one message.
"""

import tomllib
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from dueleaf.core.i18n import Language
from dueleaf.parsing.tokens import Token, get_token_text, tokenize
from dueleaf.parsing.vocabulary.patterns import expand_pattern

_MAX_PHRASE_TOKEN_COUNT = 6
_MAX_PREFIXED_WORD_LENGTH = 20
# Shorter stems occur by chance in names.
_MIN_STEM_LENGTH = 3


@dataclass(frozen=True)
class PhraseMatch:
    meaning: str
    end_index: int


@cache
def _load_sections(language: str) -> dict[str, dict[str, str]]:
    return tomllib.loads(files(__name__).joinpath(f"{language}.toml").read_text(encoding="utf-8"))


def list_phrases(section: str) -> list[tuple[tuple[str, ...], str]]:
    """Return the token texts and the meaning of each phrase of `section`, in all languages."""
    return [
        (tuple(token.text for token in tokenize(phrase)), meaning)
        for language in Language
        for meaning, patterns in _load_sections(language).get(section, {}).items()
        for pattern in patterns.split(",")
        for phrase in expand_pattern(pattern)
    ]


@cache
def _index_phrases(section: str) -> dict[tuple[str, ...], str]:
    return dict(list_phrases(section))


@cache
def _index_features() -> dict[tuple[str, ...], frozenset[str]]:
    features: dict[tuple[str, ...], frozenset[str]] = defaultdict(frozenset)
    for texts, feature in list_phrases("features"):
        features[texts] |= {feature}
    return features


def list_features(*texts: str) -> frozenset[str]:
    """Return every key of [features] that lists the phrase whose tokens are `texts`."""
    return _index_features().get(texts, frozenset())


@cache
def _list_first_texts(section: str) -> frozenset[str]:
    return frozenset(texts[0] for texts in _index_phrases(section))


def match_phrase(section: str, tokens: Sequence[Token], index: int) -> PhraseMatch | None:
    """Return the longest phrase of `section` that starts at `tokens[index]`."""
    if get_token_text(tokens, index) not in _list_first_texts(section):
        return None
    meanings = _index_phrases(section)
    texts = tuple(token.text for token in tokens[index : index + _MAX_PHRASE_TOKEN_COUNT])
    for token_count in range(len(texts), 0, -1):
        if meaning := meanings.get(texts[:token_count]):
            return PhraseMatch(meaning, index + token_count)
    return None


def find_meaning(section: str, text: str) -> str | None:
    """Return the meaning that `section` gives to the whole of `text`."""
    return _index_phrases(section).get(tuple(token.text for token in tokenize(text)))


def split_prefix(token: Token) -> tuple[str, Token] | None:
    """Return the meaning of the prefix that may be attached to `token`, and the rest of it."""
    if match_phrase("unprefixed_names", [token], 0):
        return None
    for (prefix,), meaning in _index_phrases("prefixes").items():
        rest = token.text.removeprefix(prefix)
        if 1 < len(rest) < len(token.text) <= _MAX_PREFIXED_WORD_LENGTH:
            # After ل, the Arabic article loses its alef: للحاج is ل + الحاج.
            has_article = token.text.startswith("لل") and not find_meaning("unprefixed_names", rest)
            text = f"ا{rest}" if has_article else rest
            return meaning, Token(text, token.start + len(prefix), token.end)
    return None


def list_stems(token: Token, removes_prefixes: bool = True) -> list[str]:
    """Return what may remain of `token` without its prefixes and one suffix."""
    suffixes = ["", *(suffix for (suffix,) in _index_phrases("suffixes"))]
    stems = [token.text.removesuffix(suffix) for suffix in suffixes if token.text.endswith(suffix)]
    if removes_prefixes and (prefix := split_prefix(token)):
        stems += list_stems(prefix[1])
    return [stem for stem in stems if len(stem) >= _MIN_STEM_LENGTH]
