"""Finds where the names of a clause start and end."""

import re
from collections.abc import Sequence

from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT
from dueleaf.parsing.messages.tags import (
    BOUNDARIES,
    CUSTOMER_VERBS,
    DIRECTIONS,
    FILLERS,
    PREPOSITIONS,
    VERBS,
    Tag,
    TagKind,
    find_indexes,
    get_kind,
    get_previous_kind,
    has_kind,
)

_NAME_KINDS = (TagKind.CUSTOMER, TagKind.WORD, TagKind.RELATIVE)
# Between a name and its verb these are a surname: "Sam Wood took", "דני מזרחי לקח".
_SURNAME_KINDS = (TagKind.DETAIL, TagKind.METHOD, TagKind.UNIT, TagKind.BANK_NAME, TagKind.TITLE)
_MAX_NAME_TAG_COUNT = 3
# A lowercase word of this form is taken for an unlisted verb: "Maria snagged".
_ENGLISH_VERB = re.compile(r"[a-z]{4,}(?:ed|ing)")


def find_name_spans(message: str, tags: Sequence[Tag]) -> list[slice]:
    """Return each run of tags that can be one name. "Sam Brown" is not the customer Sam."""
    spans: list[slice] = []
    for index, tag in enumerate(tags):
        if spans and spans[-1].stop == index and _continues_name(message, tags, index):
            spans[-1] = slice(spans[-1].start, index + 1)
        elif tag.kind in _NAME_KINDS or _starts_business_name(tags, index):
            spans.append(slice(index, index + 1))
    return spans


def _continues_name(message: str, tags: Sequence[Tag], index: int) -> bool:
    previous_tag, tag = tags[index - 1], tags[index]
    gap = message[previous_tag.end : tag.start]
    if gap.strip() and gap != "-":
        return False
    if previous_tag.text[0].isupper() and _ENGLISH_VERB.fullmatch(tag.text):
        return get_kind(tags, index + 1) in VERBS
    if tag.kind is TagKind.POSSESSIVE:
        # "Sam's brother" and "Joe's Pizza", but not "Sam's van".
        next_tags = tags[index + 1 : index + 2]
        is_business = has_kind(next_tags, TagKind.DETAIL) and next_tags[0].text.istitle()
        return is_business or has_kind(next_tags, *_NAME_KINDS)
    if tag.kind is TagKind.DETAIL and previous_tag.text.istitle() and tag.text.istitle():
        # "from Lee Plumbing"
        return True
    if tag.kind in _SURNAME_KINDS:
        return _is_in_subject(tags, index)
    return tag.kind in _NAME_KINDS


def _starts_business_name(tags: Sequence[Tag], index: int) -> bool:
    """Match the listed word of "Pizza Roma owes 80" and "80 from Pizza Roma"."""
    if tags[index].kind not in (TagKind.DETAIL, TagKind.UNIT) or has_kind(tags, TagKind.CUSTOMER):
        return False
    if get_kind(tags, index - 1) in (TagKind.FROM, TagKind.ON):
        return tags[index].text.istitle() or get_kind(tags, index + 1) is TagKind.WORD
    return get_previous_kind(tags, index) in (None, *BOUNDARIES) and _is_in_subject(tags, index)


def _is_in_subject(tags: Sequence[Tag], index: int) -> bool:
    """Whether only words that can be in a name lie between `tags[index]` and a verb."""
    next_tags = tags[index + 1 : index + 1 + _MAX_NAME_TAG_COUNT]
    other_tags = [tag for tag in next_tags if tag.kind not in (*_SURNAME_KINDS, TagKind.WORD)]
    return has_kind(other_tags[:1], *VERBS)


def choose_name_span(tags: Sequence[Tag], spans: list[slice]) -> slice | None:
    """Prefer a customer or the subject of a verb, then a name after a preposition."""
    for span in spans:
        if has_kind(tags[span], TagKind.CUSTOMER) or precedes_customer_verb(tags, span):
            return span
    if not has_kind(tags, TagKind.NUMBER, *DIRECTIONS):
        return None
    marked_spans = [span for span in spans if get_previous_kind(tags, span.start) in PREPOSITIONS]
    free_spans = [
        span
        for span in spans
        if get_previous_kind(tags, span.start) not in (TagKind.PRICE, TagKind.UNIT)
    ]
    return _find_listed_word_as_name(tags) or next(iter(marked_spans + free_spans), None)


def _find_listed_word_as_name(tags: Sequence[Tag]) -> slice | None:
    """Find the new customer of "Bill paid 100", whose name is also a word of the vocabulary."""
    spans = (
        slice(index, index + 1) for index in find_indexes(tags, TagKind.REFERENCE, *_SURNAME_KINDS)
    )
    return next((span for span in spans if precedes_customer_verb(tags, span)), None)


def precedes_customer_verb(tags: Sequence[Tag], span: slice) -> bool:
    next_tags = [tag for tag in tags[span.stop :] if tag.kind not in (*FILLERS, TagKind.DATE)]
    if has_kind(next_tags[:1], TagKind.FROM):
        # "Marcus from the bakery took 55"
        next_tags = [tag for tag in next_tags[1:] if tag.kind not in _NAME_KINDS]
    return has_kind(next_tags[:1], *CUSTOMER_VERBS)


def find_other_name_spans(tags: Sequence[Tag], spans: list[slice], span: slice) -> list[slice]:
    """Return the other people of "Sam and Kevin took 80" and "Sam paid 80 for Maria"."""
    other_spans = []
    for other in spans:
        between = tags[min(span.stop, other.stop) : max(span.start, other.start)]
        is_joined = [tag.kind for tag in between] == [TagKind.CONJUNCTION]
        is_customer = has_kind(tags[other], TagKind.CUSTOMER)
        has_preposition = get_previous_kind(tags, other.start) in (TagKind.PRICE, *PREPOSITIONS)
        is_party = has_preposition or not has_kind(between, TagKind.NUMBER)
        if other != span and (is_joined or (is_customer and is_party)):
            other_spans.append(other)
    return other_spans[:MAX_SUGGESTION_COUNT]
