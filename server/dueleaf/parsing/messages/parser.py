"""Builds one transaction from each clause of a message."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import takewhile

from dueleaf.core.fields import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from dueleaf.parsing.customers import CustomerMatcher, KnownCustomer
from dueleaf.parsing.messages.amount import Amount, find_amount, find_amount_indexes
from dueleaf.parsing.messages.clauses import Clause, split_clauses
from dueleaf.parsing.messages.details import (
    find_bank_tags,
    find_cheque_number_tag,
    find_dates,
)
from dueleaf.parsing.messages.direction import find_type, is_statement
from dueleaf.parsing.messages.mention import Mention, Role, find_mention
from dueleaf.parsing.messages.note import build_note
from dueleaf.parsing.messages.sections import Section, remove_list_markers, split_sections
from dueleaf.parsing.messages.tagging import Tagger
from dueleaf.parsing.messages.tags import DIRECTIONS, Tag, TagKind, get_typed_text, has_kind
from dueleaf.parsing.text import normalize_digits, remove_format_characters
from dueleaf.parsing.transaction import ParsedTransaction, TransactionType


@dataclass(frozen=True)
class _Defaults:
    """What a clause may leave out because an earlier one said it."""

    mention: Mention
    type: TransactionType | None = None
    occurred_on: date | None = None


def parse_message(
    text: str, customers: Sequence[KnownCustomer], currency: str, today: date
) -> list[ParsedTransaction]:
    """Return one result per transaction in `text`, and always at least one.

    `today` is the day of the message in the business's time zone.
    """
    message = remove_list_markers(remove_format_characters(text)).strip()
    matcher = CustomerMatcher(customers)
    tags = Tagger(message, matcher, currency, today).tag_message()
    names = {customer.id: customer.name for customer in customers}
    return [
        replace(item, customer_name=names[item.customer_id]) if item.customer_id else item
        for section in split_sections(message, tags)
        for item in _parse_section(message, section, matcher, today)
    ]


def _parse_section(
    message: str, section: Section, matcher: CustomerMatcher, today: date
) -> list[ParsedTransaction]:
    shares_date = _opens_with_date(section)
    transactions = []
    defaults = _Defaults(Mention())
    for clause in split_clauses(section.tags):
        if has_kind(clause.tags[:1], TagKind.NEWLINE):
            defaults = _carry_to_next_line(defaults, clause, section.has_heading)
        transaction, mention = _parse_clause(message, clause, matcher, today, defaults)
        transactions.append(transaction)
        shared_date = transaction.occurred_on if shares_date else None
        defaults = _Defaults(mention, transaction.type, shared_date)
    return transactions


def _opens_with_date(section: Section) -> bool:
    """Whether a date precedes all names and numbers, and so applies to every clause."""
    entry_kinds = [TagKind.CUSTOMER, TagKind.NUMBER]
    if not section.has_heading:
        entry_kinds.append(TagKind.WORD)
    opening = takewhile(lambda tag: tag.kind not in entry_kinds, section.tags)
    return has_kind(list(opening), TagKind.DATE)


def _carry_to_next_line(defaults: _Defaults, clause: Clause, has_heading: bool) -> _Defaults:
    """Keep the customer for a line like "paid 200", and the type and date under a heading."""
    omits_name = has_kind(clause.tags[1:2], TagKind.CONJUNCTION, *DIRECTIONS)
    mention = defaults.mention if omits_name else Mention()
    return replace(defaults, mention=mention) if has_heading else _Defaults(mention)


def _parse_clause(
    message: str, clause: Clause, matcher: CustomerMatcher, today: date, defaults: _Defaults
) -> tuple[ParsedTransaction, Mention]:
    is_cheque = has_kind(clause.tags, TagKind.CHEQUE) or (
        defaults.type == "cheque" and not has_kind(clause.tags, *DIRECTIONS)
    )
    bank_tags = find_bank_tags(clause.tags) if is_cheque else []
    number_tag = find_cheque_number_tag(clause.tags) if is_cheque else None
    cheque_tags = {*bank_tags, *filter(None, [number_tag])}
    tags = [replace(tag, kind=TagKind.BANK) if tag in cheque_tags else tag for tag in clause.tags]

    mention = find_mention(message, tags, matcher) or _repeat_mention(defaults.mention)
    amount = Amount() if _is_correction(clause.remark) else find_amount(tags)
    dates = find_dates(tags, today, is_cheque)
    is_future = dates.occurred_on is not None and dates.occurred_on > today
    has_happened = is_statement(clause) and not is_future
    note = build_note(message, clause, {*cheque_tags, *mention.tags, *amount.tags, *dates.tags})

    transaction = ParsedTransaction(
        customer_name=mention.name and mention.name[:MAX_NAME_LENGTH],
        customer_id=mention.match.customer_id,
        type=_find_or_repeat_type(tags, mention, defaults) if has_happened else None,
        amount=amount.value,
        note=note and note[:MAX_NOTE_LENGTH],
        occurred_on=(dates.occurred_on or defaults.occurred_on) if has_happened else None,
        bank=get_typed_text(message, bank_tags)[:MAX_NAME_LENGTH] if bank_tags else None,
        number=normalize_digits(number_tag.text) if number_tag else None,
        due_date=dates.due_date if has_happened or has_kind(tags, TagKind.DUE) else None,
        suggested_customer_ids=mention.match.suggested_customer_ids,
    )
    return transaction, mention


def _repeat_mention(mention: Mention) -> Mention:
    """In "Sam took 500 and paid 200" Sam pays; in "I gave Sam 500 and took 200" he may not take."""
    return mention if mention.role is Role.SUBJECT else replace(mention, role=Role.UNKNOWN)


def _find_or_repeat_type(
    tags: list[Tag], mention: Mention, defaults: _Defaults
) -> TransactionType | None:
    """Give "Maria 100" the type of the clause before it, unless an unknown word may be a verb."""
    other_tags = [tag for tag in tags if tag not in mention.tags]
    has_extended_name = has_kind(mention.tags, TagKind.CUSTOMER) and len(mention.tags) > 1
    may_have_verb = has_extended_name or has_kind(other_tags, TagKind.WORD, *DIRECTIONS)
    is_same_name = mention.tags == defaults.mention.tags
    has_same_role = is_same_name or mention.role in (Role.SUBJECT, defaults.mention.role)
    repeated_type = defaults.type if has_same_role and not may_have_verb else None
    return find_type(tags, mention.role) or repeated_type


def _is_correction(remark: list[Tag]) -> bool:
    """Match the end of "Sam took 250, not 200", which in Arabic and Hebrew is also "no, 200"."""
    is_denial = has_kind(remark[:1], TagKind.NEGATION) and not has_kind(remark, *DIRECTIONS)
    return is_denial and bool(find_amount_indexes(remark))
