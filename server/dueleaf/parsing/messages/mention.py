"""Finds the name in a clause, and the grammatical role that it has."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from itertools import chain

from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT, CustomerMatch, CustomerMatcher
from dueleaf.parsing.messages.tags import (
    CUSTOMER_VERBS,
    DIRECTIONS,
    OWNER_VERBS,
    PREPOSITIONS,
    VERBS,
    Tag,
    TagKind,
    find_indexes,
    get_kind,
    get_previous_kind,
    get_typed_text,
    has_kind,
)
from dueleaf.parsing.tokens import tokenize
from dueleaf.parsing.vocabulary import split_prefix

_NAME_KINDS = (TagKind.CUSTOMER, TagKind.WORD, TagKind.RELATIVE)
# Between a name and its verb these are a surname: "Sam Wood took", "דני מזרחי לקח".
_SURNAME_KINDS = (TagKind.DETAIL, TagKind.UNIT, TagKind.BANK_NAME, TagKind.TITLE)
# A lowercase word of this form is taken for an unlisted verb: "Maria snagged".
_ENGLISH_VERB = re.compile(r"[a-z]{4,}(?:ed|ing)")


class Role(Enum):
    SUBJECT = auto()  # "Sam paid"
    SOURCE = auto()  # "took from Sam"
    RECIPIENT = auto()  # "I paid Sam"
    DEBTOR = auto()  # "250 on Sam"
    UNKNOWN = auto()


_ROLES = {TagKind.FROM: Role.SOURCE, TagKind.TO: Role.RECIPIENT, TagKind.ON: Role.DEBTOR}


@dataclass(frozen=True)
class Mention:
    name: str | None = None
    match: CustomerMatch = field(default_factory=CustomerMatch)
    role: Role = Role.SUBJECT
    tags: Sequence[Tag] = ()


def find_mention(message: str, tags: Sequence[Tag], matcher: CustomerMatcher) -> Mention | None:
    spans = _find_name_spans(message, tags)
    span = _choose_span(tags, spans) or _find_listed_word_as_name(tags)
    if span is None:
        return None
    name_tags = tags[span]
    name = get_typed_text(message, name_tags)
    role = _find_role(message, tags, span.start)
    if role is Role.SUBJECT and name_tags[0].kind is TagKind.WORD:
        name, role = _split_attached_preposition(name, tags[: span.start])
        if span.start == 0 and any(map(str.isalnum, message[: name_tags[0].start])):
            name = _remove_attached_conjunction(name)

    if other_names := [tags[other] for other in _find_other_name_spans(tags, spans, span)]:
        names = [name, *(get_typed_text(message, other) for other in other_names)]
        return Mention(
            None, _suggest_customers(names, matcher), role, list(chain(name_tags, *other_names))
        )
    if alternative_name := name_tags[0].alternative_name:
        return Mention(name, _suggest_customers([name, alternative_name], matcher), role, name_tags)
    return Mention(name, matcher.match_mention(name), role, name_tags)


def _find_name_spans(message: str, tags: Sequence[Tag]) -> list[slice]:
    """Return each run of tags that can be one name. "Sam Brown" is not the customer Sam."""
    spans: list[slice] = []
    for index, tag in enumerate(tags):
        if spans and spans[-1].stop == index and _continues_name(message, tags, index):
            spans[-1] = slice(spans[-1].start, index + 1)
        elif tag.kind in _NAME_KINDS:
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
        return get_kind(tags, index + 1) in _NAME_KINDS
    if tag.kind in _SURNAME_KINDS:
        return get_kind(tags, index + 1) in VERBS
    return tag.kind in _NAME_KINDS


def _choose_span(tags: Sequence[Tag], spans: list[slice]) -> slice | None:
    """Prefer a customer or the subject of a verb, then a name after a preposition."""
    for span in spans:
        if has_kind(tags[span], TagKind.CUSTOMER) or _precedes_customer_verb(tags, span):
            return span
    if not has_kind(tags, TagKind.NUMBER, *DIRECTIONS):
        return None
    marked_spans = [span for span in spans if get_previous_kind(tags, span.start) in PREPOSITIONS]
    free_spans = [
        span
        for span in spans
        if get_previous_kind(tags, span.start) not in (TagKind.PRICE, TagKind.UNIT)
    ]
    return next(iter(marked_spans + free_spans), None)


def _find_listed_word_as_name(tags: Sequence[Tag]) -> slice | None:
    """Find the new customer of "Bill paid 100", whose name is also a word of the vocabulary."""
    spans = (
        slice(index, index + 1) for index in find_indexes(tags, TagKind.REFERENCE, *_SURNAME_KINDS)
    )
    return next((span for span in spans if _precedes_customer_verb(tags, span)), None)


def _precedes_customer_verb(tags: Sequence[Tag], span: slice) -> bool:
    next_tags = [tag for tag in tags[span.stop :] if tag.kind is not TagKind.FILLER]
    if has_kind(next_tags[:1], TagKind.FROM):
        # "Marcus from the bakery took 55"
        next_tags = [tag for tag in next_tags[1:] if tag.kind not in _NAME_KINDS]
    return has_kind(next_tags[:1], *CUSTOMER_VERBS)


def _find_other_name_spans(tags: Sequence[Tag], spans: list[slice], span: slice) -> list[slice]:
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


def _find_role(message: str, tags: Sequence[Tag], index: int) -> Role:
    previous_kind = get_previous_kind(tags, index)
    if previous_kind in _ROLES:
        return _ROLES[previous_kind]
    if has_kind(tags[:index], TagKind.GIVE):
        return Role.RECIPIENT
    # An Arabic or Hebrew verb may precede its subject. An English one precedes its object.
    if get_kind(tags, index - 1) is TagKind.TITLE:
        index -= 1
    if get_kind(tags, index - 1) in VERBS and tags[index - 1].text.isascii():
        is_adjacent = message[tags[index - 1].end : tags[index].start].isspace()
        return Role.RECIPIENT if is_adjacent else Role.SUBJECT
    return Role.SUBJECT


def _split_attached_preposition(name: str, previous_tags: Sequence[Tag]) -> tuple[str, Role]:
    """Read the first letter of an unknown name as "from" or "to" if the verb calls for one."""
    prefix = split_prefix(tokenize(name)[0])
    role = _ROLES.get(TagKind(prefix[0])) if prefix else None
    if prefix is None or role not in (Role.SOURCE, Role.RECIPIENT):
        return name, Role.SUBJECT
    if has_kind(previous_tags, *OWNER_VERBS, TagKind.OTHER_VERB):
        return name[prefix[1].start :], role
    # "دفعت لينا" is "Lina paid", but "دفعت لفادي" is "I paid Fadi".
    is_unclear = role is Role.RECIPIENT and has_kind(
        previous_tags, TagKind.PAY, TagKind.RETURN, TagKind.PAYMENT, TagKind.CHEQUE
    )
    return name, Role.UNKNOWN if is_unclear else Role.SUBJECT


def _remove_attached_conjunction(name: str) -> str:
    """An unknown name that directly follows another clause carries its "and": وفادي."""
    prefix = split_prefix(tokenize(name)[0])
    return name[prefix[1].start :] if prefix and prefix[0] == TagKind.CONJUNCTION else name


def _suggest_customers(names: list[str], matcher: CustomerMatcher) -> CustomerMatch:
    matches = [matcher.match_mention(name) for name in names]
    ids = [match.customer_id for match in matches if match.customer_id]
    ids += [customer_id for match in matches for customer_id in match.suggested_customer_ids]
    return CustomerMatch(None, tuple(dict.fromkeys(ids))[:MAX_SUGGESTION_COUNT])
