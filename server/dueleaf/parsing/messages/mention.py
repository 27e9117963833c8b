"""Finds the customers that a clause names."""

from dataclasses import dataclass, field

from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT, CustomerMatch, CustomerMatcher
from dueleaf.parsing.messages.readings import Reading
from dueleaf.parsing.messages.tags import Tag, select_tags


@dataclass(frozen=True)
class Mention:
    name: str | None = None
    match: CustomerMatch = field(default_factory=CustomerMatch)


def list_mentions(reading: Reading, matcher: CustomerMatcher) -> list[Mention]:
    """Return one mention for each card of the clause: two for "Mike and Priya paid 50 each"."""
    name_tags = select_tags(reading.tags, "name", "other_name")
    if "customer" in reading.evidence:
        return [_match_name(tag, matcher) for tag in name_tags]
    people = [*name_tags, *select_tags(reading.tags, "customer")][:MAX_SUGGESTION_COUNT]
    return [Mention(None, _suggest_customers(list(map(_get_name, people)), matcher))]


def _get_name(tag: Tag) -> str:
    return tag.text[1:] if tag.has_label("prefixed") else tag.text


def _match_name(tag: Tag, matcher: CustomerMatcher) -> Mention:
    name = _get_name(tag)
    if tag.alternative_name:
        return Mention(name, _suggest_customers([name, tag.alternative_name], matcher))
    return Mention(name, matcher.match_mention(name))


def _suggest_customers(names: list[str], matcher: CustomerMatcher) -> CustomerMatch:
    matches = [matcher.match_mention(name) for name in names]
    ids = [match.customer_id for match in matches if match.customer_id]
    ids += [customer_id for match in matches for customer_id in match.suggested_customer_ids]
    return CustomerMatch(None, tuple(dict.fromkeys(ids))[:MAX_SUGGESTION_COUNT])
