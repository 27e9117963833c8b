"""Measures the message parser on the model-labelled messages: python -m evaluation.text"""

import argparse
import json
from collections import Counter
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from typing import Literal
from uuid import uuid4

from dueleaf.core.i18n import Language
from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.transaction import ParsedTransaction

MESSAGES_DIRECTORY = Path(__file__).parent / "messages"
# The labels' relative dates count from this Wednesday.
MESSAGE_DATE = date(2027, 2, 10)

Fields = dict[str, str]
Outcome = Literal["right", "incomplete", "wrong"]


@dataclass(frozen=True)
class LabelledMessage:
    """`expected` has one item per transaction, without the fields that must stay empty."""

    language: str
    currency: str
    text: str
    expected: list[Fields]
    # The parser is known to leave a field of this message empty, or to give it another note.
    is_known_incomplete: bool = False


def load_messages(set_name: str) -> list[LabelledMessage]:
    lines = (MESSAGES_DIRECTORY / f"{set_name}.jsonl").read_bytes().splitlines()
    return [LabelledMessage(**json.loads(line)) for line in lines]


def parse_fields(message: LabelledMessage) -> list[Fields]:
    names = json.loads((MESSAGES_DIRECTORY / "customers.json").read_bytes())[message.language]
    customers = [KnownCustomer(uuid4(), name) for name in names]
    transactions = parse_message(message.text, customers, message.currency, MESSAGE_DATE)
    return [_get_filled_fields(transaction) for transaction in transactions]


def score_message(message: LabelledMessage) -> Outcome:
    """Return "wrong" if a customer, type, amount, date or cheque field holds a wrong value."""
    actual = [_drop_unscored_note(fields) for fields in parse_fields(message)]
    expected = [_drop_unscored_note(fields) for fields in message.expected]
    if actual == expected:
        return "right"
    expected += [{}] * len(actual)
    has_wrong_value = any(
        value != expected_fields.get(field)
        for fields, expected_fields in zip(actual, expected, strict=False)
        for field, value in fields.items()
        if field not in {"note", "unknown_name"}
    )
    return "wrong" if has_wrong_value else "incomplete"


def _get_filled_fields(transaction: ParsedTransaction) -> Fields:
    name_field = "customer" if transaction.customer_id else "unknown_name"
    fields = {name_field: transaction.customer_name} | {
        field: getattr(transaction, field)
        for field in ("type", "amount", "note", "occurred_on", "bank", "number", "due_date")
    }
    return {field: str(value) for field, value in fields.items() if value is not None}


def _drop_unscored_note(fields: Fields) -> Fields:
    """A message without a type or an amount has no single right note."""
    is_complete = "type" in fields and "amount" in fields
    return {field: value for field, value in fields.items() if is_complete or field != "note"}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--show-failures", metavar="SET", help="print the failures of this set")
    arguments = parser.parse_args()

    print(f"{'set':<20}{'language':<10}{'messages':>9}{'right':>7}{'incomplete':>12}{'wrong':>7}")
    for path in sorted(MESSAGES_DIRECTORY.glob("*.jsonl")):
        for language in Language:
            messages = [item for item in load_messages(path.stem) if item.language == language]
            counts = Counter(map(score_message, messages))
            print(
                f"{path.stem:<20}{language:<10}{len(messages):>9}"
                f"{counts['right']:>7}{counts['incomplete']:>12}{counts['wrong']:>7}"
            )
    for message in load_messages(arguments.show_failures) if arguments.show_failures else []:
        if (outcome := score_message(message)) != "right":
            print(f"\n{outcome}: {message.text!r}")
            print(f"  expected {message.expected}\n  actual   {parse_fields(message)}")


if __name__ == "__main__":
    main()
