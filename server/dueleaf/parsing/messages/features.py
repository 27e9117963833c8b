"""Finds the labels that a tag has by its own text, and the kind of a word that is in no list."""

import re
from dataclasses import replace
from datetime import date
from itertools import pairwise

from dueleaf.parsing.messages.tags import KINDS_BY_GROUP, Tag, TagKind
from dueleaf.parsing.text import normalize_digits
from dueleaf.parsing.tokens import Token, tokenize
from dueleaf.parsing.vocabulary import list_features, list_stems, match_phrase, split_prefix

# A tag whose whole text matches a pattern has its key as a label.
_SHAPES = {
    "latin": re.compile(r"[ -~]+"),
    "short": re.compile(r"[A-Za-z]{1,2}"),
    "alphanumeric": re.compile(r"[A-Z]\d"),
    "definite": re.compile(r"ال.+"),
    "dual_form": re.compile(r".{2,}ين"),
    "multiword": re.compile(r".+ .+"),
    "multiple_of_ten": re.compile(r"\d+0"),
    "digits": re.compile(r"\d+"),
    "identifier": re.compile(r"0\d[\d-]*|\d{9,}"),
    "serial": re.compile(r"\d{4,}(?!00)\d\d"),
    "fraction": re.compile(r"1/2|[13]/4|[35]/8"),
    "year": re.compile(r"199\d|20(?!00)[0-3]\d"),
    "size": re.compile(r"\d{3}/\d\d(/\d\d)?"),
    "spaced": re.compile(r"\d [1-9]\d\d([.,]\d+)?"),
}
_MAX_SMALL_NUMBER = 20
# A shorter word is too close to other words: "tok" may be "took" or "to".
_MIN_MISSPELT_WORD_LENGTH = 4
_MAX_MISSPELT_WORD_LENGTH = 14
_REPEATED_LETTER = re.compile(r"(.)\1+")
# The rows of the three keyboards, with normalised letters.
_KEYBOARD = "qwertyuiop asdfghjkl zxcvbnm ضصثقفغعهخحجد شسيبلاتنمكط קראטונמפ שדגכעיחלכפ זסבהנמצתצ"
_ADJACENT_KEYS = {*pairwise(_KEYBOARD), *pairwise(reversed(_KEYBOARD))}


def list_labels(tag: Tag, today: date) -> set[str]:
    text = normalize_digits(tag.text)
    tokens = tokenize(text)
    labels = {label for label, shape in _SHAPES.items() if shape.fullmatch(text)}
    labels |= list_features(*(token.text for token in tokens))
    if not any(map(str.isalnum, tag.message[: tag.start])):
        labels.add("first")
    # Unlike the kind, this label remains when the tag is merged into a name.
    if tag.kind is TagKind.RELATIVE:
        labels.add("relative_noun")
    if text.istitle():
        labels.add("capitalized")
    if match_phrase("dual_currencies", tokens, 0):
        labels.add("monetary")
    if tag.value and tag.value % 1 == 0:
        labels |= {"whole", "small"} if tag.value <= _MAX_SMALL_NUMBER else {"whole"}
    if tag.date and tag.date.past_date:
        labels |= {"valid_date", tag.date.form}
        if tag.date.past_date > today:
            labels.add("future")
        elif tag.date.is_relative:
            labels.add("today" if tag.date.past_date == today else "past")
    if tag.has_label("goods", "method") and tokens and not match_phrase("keywords", tokens, 0):
        labels |= _list_unlisted_word_labels(tag.kind, tokens[0])
    return labels


def _list_unlisted_word_labels(kind: TagKind, token: Token) -> set[str]:
    labels = set()
    is_plural_of_goods = _find_kinds(token, list_stems(token, removes_prefixes=False))
    if (prefix := split_prefix(token)) and not is_plural_of_goods:
        labels |= {f"starts_{prefix[0]}", "starts_with_prefix"}
    if kind is not TagKind.WORD:
        return labels.union(*map(list_features, list_stems(token)))
    for word in _list_mistyped_words(token.text):
        if "common_verb" in list_features(word):
            labels |= {f"mistyped_{verb}" for verb in _find_kinds(token, [word])}
    return labels


def classify_unlisted_word(token: Token) -> TagKind:
    """Return DETAIL for "tomatoes" and "بالسيارة", PAY for "setled", and otherwise WORD."""
    stem_kinds = _find_kinds(token, list_stems(token))
    if TagKind.WORD in stem_kinds:
        return TagKind.WORD
    if TagKind.METHOD in stem_kinds:
        return TagKind.METHOD
    if stem_kinds & {TagKind.DETAIL, TagKind.UNIT}:
        return TagKind.DETAIL
    kinds = _find_kinds(token, _list_corrections(token.text))
    return kinds.pop() if len(kinds) == 1 and kinds <= KINDS_BY_GROUP["verb"] else TagKind.WORD


def _find_kinds(token: Token, texts: list[str]) -> set[TagKind]:
    matches = (match_phrase("keywords", [replace(token, text=text)], 0) for text in texts)
    return {TagKind(match.meaning) for match in matches if match}


def _list_corrections(word: str) -> list[str]:
    if not _MIN_MISSPELT_WORD_LENGTH <= len(word) <= _MAX_MISSPELT_WORD_LENGTH:
        return []
    corrections = [_REPEATED_LETTER.sub(r"\1", word), _REPEATED_LETTER.sub(r"\1\1", word)]
    # In Arabic and Hebrew, a moved letter gives another tense: שילם is "paid", ישלם "will pay".
    if word.isascii():
        for index in range(1, len(word) - 1):
            corrections.append(word[:index] + word[index + 1] + word[index] + word[index + 2 :])
            corrections.append(word[: index + 1] + word[index:])
    return corrections


def _list_mistyped_words(word: str) -> list[str]:
    """Replace one letter by the key beside it. The first letter stays, as it holds the tense."""
    return [
        word[:index] + adjacent_key + word[index + 1 :]
        for index in range(1, min(len(word), _MAX_MISSPELT_WORD_LENGTH))
        for key, adjacent_key in _ADJACENT_KEYS
        if key == word[index]
    ]
