"""Finds the name in a clause, and the grammatical role that it has."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import Enum, auto
from itertools import chain

from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT, CustomerMatch, CustomerMatcher
from dueleaf.parsing.messages.name_spans import (
    choose_name_span,
    find_name_spans,
    find_other_name_spans,
    precedes_customer_verb,
)
from dueleaf.parsing.messages.tags import (
    OWNER_VERBS,
    VERBS,
    Tag,
    TagKind,
    get_kind,
    get_previous_kind,
    get_typed_text,
    has_kind,
)
from dueleaf.parsing.tokens import tokenize
from dueleaf.parsing.vocabulary import split_prefix


class Role(Enum):
    SUBJECT = auto()  # "Sam paid"
    SOURCE = auto()  # "took from Sam"
    RECIPIENT = auto()  # "I paid Sam"
    DEBTOR = auto()  # "250 on Sam"
    UNKNOWN = auto()


_ROLES = {TagKind.FROM: Role.SOURCE, TagKind.TO: Role.RECIPIENT, TagKind.ON: Role.DEBTOR}
_KINDS_BEFORE_PREPOSITION = {
    TagKind.FROM: (
        *OWNER_VERBS,
        TagKind.OTHER_VERB,
        TagKind.PAYMENT,
        TagKind.CHEQUE,
        TagKind.METHOD,
    ),
    TagKind.TO: (*OWNER_VERBS, TagKind.OTHER_VERB, TagKind.ADD, TagKind.DEBT),
}


@dataclass(frozen=True)
class Mention:
    name: str | None = None
    match: CustomerMatch = field(default_factory=CustomerMatch)
    role: Role = Role.SUBJECT
    tags: Sequence[Tag] = ()


def find_mention(message: str, tags: Sequence[Tag], matcher: CustomerMatcher) -> Mention | None:
    spans = find_name_spans(message, tags)
    span = choose_name_span(tags, spans)
    if span is None:
        return None
    name_tags = tags[span]
    name = get_typed_text(message, name_tags)
    role = _find_role(message, tags, span.start)
    if role is Role.SUBJECT and name_tags[0].kind is TagKind.WORD:
        name, role = _split_unknown_name(message, tags, span)

    if other_names := [tags[other] for other in find_other_name_spans(tags, spans, span)]:
        names = [name, *(get_typed_text(message, other) for other in other_names)]
        return Mention(
            None, _suggest_customers(names, matcher), role, list(chain(name_tags, *other_names))
        )
    if alternative_name := name_tags[0].alternative_name:
        return Mention(name, _suggest_customers([name, alternative_name], matcher), role, name_tags)
    return Mention(name, matcher.match_mention(name), role, name_tags)


def _find_role(message: str, tags: Sequence[Tag], index: int) -> Role:
    previous_kind = get_previous_kind(tags, index)
    if previous_kind in _ROLES:
        return _ROLES[previous_kind]
    if previous_kind is TagKind.PRICE and has_kind(tags[:index], TagKind.PAY):
        # "Paid 50 for Sam" does not say who paid.
        return Role.UNKNOWN
    if has_kind(tags[:index], TagKind.GIVE, TagKind.SETTLE):
        return Role.RECIPIENT
    # An Arabic or Hebrew verb may precede its subject. An English one precedes its object.
    if get_kind(tags, index - 1) is TagKind.TITLE:
        index -= 1
    if get_kind(tags, index - 1) in VERBS and tags[index - 1].text.isascii():
        is_adjacent = message[tags[index - 1].end : tags[index].start].isspace()
        return Role.RECIPIENT if is_adjacent else Role.SUBJECT
    return Role.SUBJECT


def _split_unknown_name(message: str, tags: Sequence[Tag], span: slice) -> tuple[str, Role]:
    """Read the first letter of an unknown name as a prefix if the sentence calls for one."""
    name, previous_tags = get_typed_text(message, tags[span]), tags[: span.start]
    prefix = split_prefix(tokenize(name)[0])
    if prefix is None:
        return name, Role.SUBJECT
    kind = TagKind(prefix[0])
    if _expects_prefix(kind, message, tags, span):
        return name[prefix[1].start :], _ROLES.get(kind, Role.SUBJECT)
    # "دفعت لولا" is "Lola paid", but "دفعت لفادي" is "I paid Fadi".
    is_unclear = kind is TagKind.TO and has_kind(
        previous_tags, TagKind.PAY, TagKind.RETURN, TagKind.PAYMENT, TagKind.CHEQUE
    )
    return name, Role.UNKNOWN if is_unclear else Role.SUBJECT


def _expects_prefix(kind: TagKind, message: str, tags: Sequence[Tag], span: slice) -> bool:
    previous_tags = tags[: span.start]
    if kind is TagKind.CONJUNCTION:
        # A name that directly follows another clause carries its "and": وفادي.
        starts_clause = all(tag.kind is TagKind.SEPARATOR for tag in previous_tags)
        return starts_clause and any(map(str.isalnum, message[: tags[0].start]))
    if precedes_customer_verb(tags, span):
        return kind is TagKind.SUBORDINATOR and has_kind(previous_tags, TagKind.ADD)
    return has_kind(previous_tags, *_KINDS_BEFORE_PREPOSITION.get(kind, ()))


def _suggest_customers(names: list[str], matcher: CustomerMatcher) -> CustomerMatch:
    matches = [matcher.match_mention(name) for name in names]
    ids = [match.customer_id for match in matches if match.customer_id]
    ids += [customer_id for match in matches for customer_id in match.suggested_customer_ids]
    return CustomerMatch(None, tuple(dict.fromkeys(ids))[:MAX_SUGGESTION_COUNT])
