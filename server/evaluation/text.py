"""Measures the message parser on the model-labelled messages: python -m evaluation.text"""

import argparse
import json
from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date
from itertools import zip_longest
from pathlib import Path
from uuid import UUID

from dueleaf.parsing.customers import KnownCustomer
from dueleaf.parsing.messages import parse_message
from dueleaf.parsing.transaction import ParsedTransaction
from evaluation.outcomes import OUTCOMES, Fields, Outcome, get_filled_fields, score_card

MESSAGES_DIRECTORY = Path(__file__).parent / "messages"
# The labels' relative dates count from this Wednesday.
MESSAGE_DATE = date(2027, 2, 10)


@dataclass(frozen=True)
class LabelledMessage:
    """`expected` has one item per transaction, without the fields that must stay empty."""

    language: str
    currency: str
    text: str
    expected: list[Fields]
    # A key of customers.json. The default is the language.
    customer_list: str | None = None
    is_misleading: bool = False
    # The parser is known to leave a field of this message empty.
    is_known_incomplete: bool = False


def load_messages(set_name: str) -> list[LabelledMessage]:
    lines = (MESSAGES_DIRECTORY / f"{set_name}.jsonl").read_bytes().splitlines()
    return [LabelledMessage(**json.loads(line)) for line in lines]


def _load_customer_names(message: LabelledMessage) -> dict[UUID, str]:
    lists = json.loads((MESSAGES_DIRECTORY / "customers.json").read_bytes())
    names = lists[message.customer_list or message.language]
    return {UUID(int=index): name for index, name in enumerate(names)}


def parse_labelled_message(message: LabelledMessage) -> list[ParsedTransaction]:
    names_by_id = _load_customer_names(message)
    customers = [KnownCustomer(customer_id, name) for customer_id, name in names_by_id.items()]
    return parse_message(message.text, customers, message.currency, MESSAGE_DATE)


def score_message(message: LabelledMessage) -> Outcome:
    """Return the worst outcome of the message's cards."""
    pairs = zip_longest(parse_labelled_message(message), message.expected)
    outcomes = [
        _score_transaction(transaction or ParsedTransaction(), labels or {}, message)
        for transaction, labels in pairs
    ]
    return max(outcomes, key=OUTCOMES.index)


def _score_transaction(
    transaction: ParsedTransaction, labels: Fields, message: LabelledMessage
) -> Outcome:
    """The note is not scored. A date that is neither filled nor asked for becomes today's."""
    asks_for_date = any(choice.field == "occurred_on" for choice in transaction.choices)
    is_backdated = labels.get("occurred_on") not in (None, str(MESSAGE_DATE))
    if is_backdated and transaction.occurred_on is None and not asks_for_date:
        return "wrong"
    expected = {field: value for field, value in labels.items() if field != "note"}
    return score_card(transaction, expected, _load_customer_names(message))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--show-failures", metavar="SET", help="print the failures of this set")
    arguments = parser.parse_args()

    for path in sorted(MESSAGES_DIRECTORY.glob("*.jsonl")):
        counts: dict[str, Counter[Outcome]] = defaultdict(Counter)
        for message in load_messages(path.stem):
            style = "misleading" if message.is_misleading else "ordinary"
            counts[f"{path.stem}, {message.language}, {style}:"][score_message(message)] += 1
        for title, outcome_counts in sorted(counts.items()):
            print(title, *(f"{outcome}={outcome_counts[outcome]}" for outcome in OUTCOMES))
    for message in load_messages(arguments.show_failures) if arguments.show_failures else []:
        if (outcome := score_message(message)) != "right":
            actual = list(map(get_filled_fields, parse_labelled_message(message)))
            print(f"\n{outcome}: {message.text!r}")
            print(f"  expected {message.expected}\n  actual   {actual}")


if __name__ == "__main__":
    main()
