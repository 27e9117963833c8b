"""Builds the transactions of a message. A value without evidence is only offered as a choice."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date
from itertools import groupby, islice, takewhile

from dueleaf.core.fields import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from dueleaf.parsing.customers import CustomerMatcher, KnownCustomer
from dueleaf.parsing.messages.amount import find_amount, list_amount_choices
from dueleaf.parsing.messages.clause_dates import list_due_dates, list_entry_dates
from dueleaf.parsing.messages.matcher import apply_rules
from dueleaf.parsing.messages.meaning import find_payment_method, list_type_choices
from dueleaf.parsing.messages.mention import list_mentions
from dueleaf.parsing.messages.readings import Reading, read_lines
from dueleaf.parsing.messages.sections import Section, remove_list_markers, split_sections
from dueleaf.parsing.messages.tagging import Tagger
from dueleaf.parsing.messages.tags import Tag, TagKind, has_tag, merge_tags, select_tags
from dueleaf.parsing.text import normalize_digits, remove_format_characters
from dueleaf.parsing.transaction import TYPES_BY_MEANING, Choice, ParsedTransaction

MAX_TRANSACTION_COUNT = 100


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
    shared_dates: list[date] = []
    for line in read_lines(section):
        for reading in line:
            entry_dates = list_entry_dates(reading, line, shared_dates, today)
            transaction = _build_transaction(reading, entry_dates, today)
            for mention in list_mentions(reading, matcher):
                yield replace(
                    transaction,
                    customer_name=mention.name and mention.name[:MAX_NAME_LENGTH],
                    customer_id=mention.match.customer_id,
                    suggested_customer_ids=mention.match.suggested_customer_ids,
                )
            shared_dates = entry_dates if shares_date else []


def _opens_with_date(section: Section) -> bool:
    """Whether a date precedes all names and numbers, and so applies to every clause."""
    entry_labels = ["customer", "numeric"]
    if not section.has_heading:
        entry_labels.append("word")
    opening = takewhile(lambda tag: not tag.has_label(*entry_labels), section.tags)
    return has_tag(list(opening), "date")


def _build_transaction(reading: Reading, entry_dates: list[date], today: date) -> ParsedTransaction:
    tags = [tag for tag in reading.tags if not tag.has_label("remark")]
    meaning, evidence = reading.meaning, reading.evidence
    is_type_known = meaning in TYPES_BY_MEANING and "type" in evidence
    transaction_type, category = TYPES_BY_MEANING[meaning] if is_type_known else (None, None)
    amount = find_amount(tags) if "amount" in evidence else None
    due_dates = list_due_dates(tags, today) if has_tag(tags, "cheque", "means_promise") else []
    due_date = due_dates[0] if len(due_dates) == 1 and "due_date" in evidence else None
    banks, numbers = select_tags(tags, "cheque_bank"), select_tags(tags, "cheque_number")

    choices = [] if amount else list_amount_choices(tags)
    choices += [Choice("occurred_on", day) for day in entry_dates if len(entry_dates) > 1]
    choices += [] if due_date else [Choice("due_date", day) for day in due_dates]
    choices += [] if is_type_known else list_type_choices(tags)

    used_labels = ["name", "other_name", "cheque_bank", "cheque_number"]
    used_labels += ["term", "stated_total", "deduction", "cents"] if amount else []
    used_labels += ["entry_date", "week_of_date"] if len(entry_dates) == 1 else []
    used_labels += ["due_date", "week_of_date"] if due_date else []
    note = _build_note(tags, select_tags(reading.tags, "remark"), used_labels)
    return ParsedTransaction(
        type=transaction_type,
        category=category,
        payment_method=find_payment_method(tags) if "method" in evidence else None,
        amount=amount.value if amount else None,
        calculation=amount.calculation if amount else None,
        note=note[:MAX_NOTE_LENGTH] or None,
        occurred_on=entry_dates[0] if len(entry_dates) == 1 else None,
        bank=banks[-1].text[:MAX_NAME_LENGTH] if banks else None,
        number=normalize_digits(numbers[0].text) if len(numbers) == 1 else None,
        due_date=due_date,
        choices=tuple(choices),
        has_foreign_amount=has_tag(tags, "foreign"),
    )


def _build_note(tags: list[Tag], remark: list[Tag], used_labels: list[str]) -> str:
    """Return, as typed, the parts of the clause that no other field holds."""
    tags = [tag.add_labels("used") if tag.has_label(*used_labels) else tag for tag in tags]
    groups = groupby(apply_rules("notes", tags), lambda tag: tag.has_label("note"))
    parts = [*(list(group) for is_note, group in groups if is_note), remark]
    return ", ".join(merge_tags(part, TagKind.DETAIL).text for part in parts if part)
