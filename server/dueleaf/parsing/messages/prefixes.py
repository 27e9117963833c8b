"""Decides whether the first letter of an Arabic or Hebrew word is a prefix or part of the word."""

from collections.abc import Sequence

from dueleaf.parsing.messages.tags import (
    CUSTOMER_VERBS,
    DIRECTIONS,
    FILLERS,
    OWNER_VERBS,
    PREPOSITIONS,
    QUALIFIERS,
    SENTENCE_STARTS,
    VERBS,
    Tag,
    TagKind,
    get_previous_kind,
    has_kind,
)
from dueleaf.parsing.tokens import Token
from dueleaf.parsing.vocabulary import match_phrase

# Many names start with a prefix letter, so a prefix is split off only before these kinds.
_NOUNS = (TagKind.CHEQUE, TagKind.PAYMENT, TagKind.BANK, TagKind.BANK_NAME, TagKind.REFERENCE)
_PEOPLE = (TagKind.CUSTOMER, TagKind.TITLE, TagKind.RELATIVE)
_OBJECTS = (*_NOUNS, *_PEOPLE, TagKind.DEBT, TagKind.DATE)
_CURRENCIES = (TagKind.CURRENCY, TagKind.FOREIGN_CURRENCY)
_KINDS_AFTER_PREFIX: dict[TagKind, set[TagKind]] = {
    TagKind.FILLER: set(_NOUNS),
    TagKind.PRICE: {*_NOUNS, TagKind.DEBT, TagKind.DATE, TagKind.NUMBER},
    TagKind.SUBORDINATOR: {*_PEOPLE, *VERBS, *QUALIFIERS, TagKind.DATE},
    TagKind.CONJUNCTION: set(TagKind) - {TagKind.DETAIL, *_CURRENCIES},
} | {preposition: set(_OBJECTS) for preposition in PREPOSITIONS}


def can_attach_prefix(prefix_kind: TagKind, word_kind: TagKind) -> bool:
    return word_kind in _KINDS_AFTER_PREFIX[prefix_kind]


def is_name_prefix(
    token: Token, prefix_kind: TagKind, previous_tags: Sequence[Tag], next_kind: TagKind | None
) -> bool:
    """Whether `token`, like وسام or לירון, is "and Sam" or "to Yaron" here, and not Wisam or Liron.

    `next_kind` is the kind of the keyword after the name.
    """
    if has_kind(previous_tags[-1:], *PREPOSITIONS, TagKind.TITLE, TagKind.RELATIVE):
        return False
    if prefix_kind is TagKind.SUBORDINATOR:
        return has_kind(previous_tags[-1:], *FILLERS, TagKind.PROMISE)
    if next_kind in OWNER_VERBS:
        return True
    is_common_name = match_phrase("ambiguous_names", [token], 0) is not None
    if is_common_name and get_previous_kind(previous_tags, len(previous_tags)) in SENTENCE_STARTS:
        return has_kind(previous_tags[-1:], TagKind.ADD) and next_kind not in CUSTOMER_VERBS
    if prefix_kind is TagKind.CONJUNCTION:
        return has_kind(previous_tags, TagKind.NUMBER, TagKind.CUSTOMER) or not is_common_name
    return next_kind not in CUSTOMER_VERBS or has_kind(previous_tags, *DIRECTIONS)
