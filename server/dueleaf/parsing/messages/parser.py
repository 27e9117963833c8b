"""Builds the transactions of each clause of a message."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import groupby, islice, takewhile

from dueleaf.core.fields import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from dueleaf.parsing.customers import CustomerMatcher, KnownCustomer
from dueleaf.parsing.messages.amount import find_amount, list_amount_choices
from dueleaf.parsing.messages.clause_dates import list_due_dates, list_entry_dates
from dueleaf.parsing.messages.clauses import split_clauses
from dueleaf.parsing.messages.matcher import apply_rules, find_matches, find_result
from dueleaf.parsing.messages.meaning import find_meaning, find_payment_method
from dueleaf.parsing.messages.mention import list_mentions
from dueleaf.parsing.messages.sections import Section, remove_list_markers, split_sections
from dueleaf.parsing.messages.tagging import Tagger
from dueleaf.parsing.messages.tags import Tag, TagKind, has_tag, merge_tags, select_tags
from dueleaf.parsing.text import normalize_digits, remove_format_characters
from dueleaf.parsing.transaction import TYPES_BY_MEANING, Choice, ParsedTransaction

MAX_TRANSACTION_COUNT = 100


@dataclass(frozen=True)
class _Defaults:
    """What a clause may leave out because an earlier one said it."""

    name_tags: Sequence[Tag] = ()
    role: str = "subject"
    meaning: str = "unclear"
    entry_dates: Sequence[date] = ()


def parse_message(
    text: str, customers: Sequence[KnownCustomer], currency: str, today: date
) -> list[ParsedTransaction]:
    """Return one result per transaction in `text`, and always at least one.

    `today` is the day of the message in the business's time zone. Parsing stops at the first
    result past `MAX_TRANSACTION_COUNT`, so that the caller can refuse the message.
    """
    message = remove_list_markers(remove_format_characters(text)).strip()
    matcher = CustomerMatcher(customers)
    tags = Tagger(message, matcher, currency, today).tag_message()
    names = {customer.id: customer.name for customer in customers}
    transactions = (
        replace(item, customer_name=names[item.customer_id]) if item.customer_id else item
        for section in split_sections(tags)
        for item in _parse_section(section, matcher, today)
    )
    return list(islice(transactions, MAX_TRANSACTION_COUNT + 1))


def _parse_section(
    section: Section, matcher: CustomerMatcher, today: date
) -> Iterator[ParsedTransaction]:
    shares_date = _opens_with_date(section)
    defaults = _Defaults()
    for clause in split_clauses(section.tags):
        if has_tag(clause[:1], "newline"):
            defaults = _carry_to_next_line(defaults, clause, section.has_heading)
        tags, remark = _label_fields(clause, defaults)
        role = find_result("roles", tags) or "subject"
        has_same_role = role in ("subject", defaults.role) or has_tag(tags, "inherited")
        # A question or a reversal in the remark withdraws the whole clause.
        withdrawals = select_tags(remark, "question", "reversal")
        meaning = find_meaning(
            tags + withdrawals, role, defaults.meaning if has_same_role else "unclear"
        )
        entry_dates = list_entry_dates(tags, today) or defaults.entry_dates
        if meaning in ("no_fact", "promise", "balance_question"):
            entry_dates = []
        transaction = _build_transaction(tags, remark, meaning, entry_dates, today)
        for mention in list_mentions(tags, matcher):
            yield replace(
                transaction,
                customer_name=mention.name and mention.name[:MAX_NAME_LENGTH],
                customer_id=mention.match.customer_id,
                suggested_customer_ids=mention.match.suggested_customer_ids,
            )
        name_tags = select_tags(tags, "name", "other_name")
        defaults = _Defaults(name_tags, role, meaning, entry_dates if shares_date else ())


def _opens_with_date(section: Section) -> bool:
    """Whether a date precedes all names and numbers, and so applies to every clause."""
    entry_labels = ["customer", "numeric"]
    if not section.has_heading:
        entry_labels.append("word")
    opening = takewhile(lambda tag: not tag.has_label(*entry_labels), section.tags)
    return has_tag(list(opening), "date")


def _carry_to_next_line(defaults: _Defaults, clause: list[Tag], has_heading: bool) -> _Defaults:
    """Keep the customer for a line like "paid 200", and the type and date under a heading."""
    if not has_tag(clause[1:2], "conjunction", "direction"):
        defaults = replace(defaults, name_tags=(), role="subject")
    return defaults if has_heading else _Defaults(defaults.name_tags, defaults.role)


def _label_fields(clause: list[Tag], defaults: _Defaults) -> tuple[list[Tag], list[Tag]]:
    """Return the labelled tags of the transaction, and the tags of the remark after it."""
    clause = apply_rules("remarks", clause)
    tags = [tag for tag in clause if not tag.has_label("remark")]
    if tags and defaults.meaning == "cheque" and not has_tag(tags, "direction"):
        tags.append(Tag(TagKind.CHEQUE, tags[-1].message, tags[-1].end, tags[-1].end))
    tags = apply_rules("fields", tags)
    if name_match := next(find_matches("names", tags), None):
        result, span = name_match
        name = tags[span.start].add_labels("name")
        if result == "name_or_goods" and defaults.name_tags:
            name = replace(name, alternative_name=defaults.name_tags[0].text)
        tags[span] = [name]
    else:
        labels = ["inherited"] if defaults.role == "subject" else ["inherited", "former_object"]
        tags = [*(tag.add_labels(*labels) for tag in defaults.name_tags), *tags]
    return apply_rules("amounts", apply_rules("parties", tags)), select_tags(clause, "remark")


def _build_transaction(
    tags: list[Tag], remark: list[Tag], meaning: str, entry_dates: Sequence[date], today: date
) -> ParsedTransaction:
    transaction_type, category = TYPES_BY_MEANING.get(meaning, (None, None))
    amount = find_amount(tags)
    is_cheque_due = has_tag(tags, "cheque") and (meaning != "no_fact" or has_tag(tags, "due"))
    due_dates = list_due_dates(tags, today) if is_cheque_due or meaning == "promise" else []
    banks, numbers = select_tags(tags, "cheque_bank"), select_tags(tags, "cheque_number")

    choices = [] if amount else list_amount_choices(tags)
    if len(entry_dates) > 1:
        choices += [Choice("occurred_on", day) for day in entry_dates]
    if len(due_dates) > 1:
        choices += [Choice("due_date", day) for day in due_dates]
    if meaning == "unexplained_credit":
        choices += [Choice("type", value) for value in ("return", "payment", "discount")]

    used_labels = ["name", "other_name", "cheque_bank", "cheque_number"]
    used_labels += ["term", "stated_total", "deduction", "cents"] if amount else []
    used_labels += ["entry_date", "week_of_date"] if len(entry_dates) == 1 else []
    used_labels += ["due_date", "week_of_date"] if len(due_dates) == 1 else []
    return ParsedTransaction(
        type=transaction_type,
        category=category,
        payment_method=find_payment_method(tags) if meaning == "payment" else None,
        amount=amount.value if amount else None,
        calculation=amount.calculation if amount else None,
        note=_build_note(tags, remark, used_labels)[:MAX_NOTE_LENGTH] or None,
        occurred_on=entry_dates[0] if len(entry_dates) == 1 else None,
        bank=banks[-1].text[:MAX_NAME_LENGTH] if banks else None,
        number=normalize_digits(numbers[0].text) if len(numbers) == 1 else None,
        due_date=due_dates[0] if len(due_dates) == 1 else None,
        choices=tuple(choices),
        has_foreign_amount=has_tag(tags, "foreign"),
    )


def _build_note(tags: list[Tag], remark: list[Tag], used_labels: list[str]) -> str:
    """Return, as typed, the parts of the clause that no other field holds."""
    tags = [tag.add_labels("used") if tag.has_label(*used_labels) else tag for tag in tags]
    groups = groupby(apply_rules("notes", tags), lambda tag: tag.has_label("note"))
    parts = [*(list(group) for is_note, group in groups if is_note), remark]
    return ", ".join(merge_tags(part, TagKind.DETAIL).text for part in parts if part)
