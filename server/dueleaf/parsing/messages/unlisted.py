"""Finds the kind of a word that is in no list, from the listed word that it is a form of."""

import re
from dataclasses import replace

from dueleaf.parsing.messages.tags import VERBS, Tag, TagKind
from dueleaf.parsing.tokens import Token
from dueleaf.parsing.vocabulary import list_stems, match_phrase

# A shorter word is too close to other words: "tok" may be "took" or "to".
_MIN_MISSPELT_WORD_LENGTH = 4
_MAX_MISSPELT_WORD_LENGTH = 14
_ARABIC_ARTICLE = "ال"
_REPEATED_LETTER = re.compile(r"(.)\1+")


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
    return kinds.pop() if len(kinds) == 1 and kinds.issubset(VERBS) else TagKind.WORD


def has_arabic_article(tag: Tag) -> bool:
    return tag.text.startswith(_ARABIC_ARTICLE)


def may_be_verb(tag: Tag) -> bool:
    """Whether `tag` is an unlisted word with neither a capital letter nor an article."""
    return tag.kind is TagKind.WORD and not (tag.text.istitle() or has_arabic_article(tag))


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
            head, letter, next_letter, tail = (
                word[:index],
                word[index],
                word[index + 1],
                word[index + 2 :],
            )
            corrections.append(head + next_letter + letter + tail)
            corrections.append(head + letter * 2 + next_letter + tail)
    return corrections
