"""Builds the customers and the sentences of the businesses in utterances/."""

import tomllib
from dataclasses import dataclass
from decimal import Decimal
from itertools import cycle, product
from pathlib import Path
from random import Random
from typing import Any, Literal
from uuid import UUID

from dueleaf.parsing.customers import KnownCustomer
from evaluation.outcomes import Fields

UtteranceKind = Literal["command", "unknown name", "unrelated"]

_CUSTOMER_COUNT = 200
# This many customers are stored, and spoken of, by their first name alone.
_FIRST_NAME_CUSTOMER_COUNT = 10
_COMMAND_COUNT = 100


@dataclass(frozen=True)
class Utterance:
    kind: UtteranceKind
    text: str
    voice: str
    customers: list[KnownCustomer]
    expected: Fields


def load_utterance_data(language: str) -> dict[str, Any]:
    return tomllib.loads((Path(__file__).parent / f"utterances/{language}.toml").read_text("utf-8"))


def build_utterances(
    data: dict[str, Any], business: dict[str, list[str]], voices: list[str], seed: int
) -> list[Utterance]:
    """Return what the owner of `business` says."""
    random = Random(seed)
    first_names, last_names = business["first_names"], business["last_names"]
    full_names = list(map(" ".join, product(first_names, last_names)))
    short_names = random.sample(first_names, _FIRST_NAME_CUSTOMER_COUNT)
    long_names = random.sample(full_names, _CUSTOMER_COUNT - _FIRST_NAME_CUSTOMER_COUNT)
    customer_ids = {name: UUID(int=index) for index, name in enumerate(short_names + long_names)}
    customers = [
        KnownCustomer(
            customer_id, " ".join(data["written_names"].get(word, word) for word in name.split())
        )
        for name, customer_id in customer_ids.items()
    ]

    def build_command(name: str) -> tuple[UtteranceKind, str, Fields]:
        verb, transaction_type = random.choice(list(data["verbs"].items()))
        number, amount = random.choice(list(data["amounts"].items()))
        text = f"{name} {verb} {number}"
        expected = {"type": transaction_type, "amount": f"{Decimal(amount):.2f}"}
        if name not in customer_ids:
            return "unknown name", text, expected
        return "command", text, expected | {"customer": customers[customer_ids[name].int].name}

    names = [random.choice(random.choice([short_names, long_names])) for _ in range(_COMMAND_COUNT)]
    for name in business["unknown_names"]:
        names += [
            name,
            f"{name} {random.choice(last_names)}",
            f"{random.choice(first_names)} {name}",
        ]
    sentences = [build_command(name) for name in names]
    for text in data["unrelated_sentences"]:
        sentences += [("unrelated", text, {})] * 2
    return [
        Utterance(kind, data.get("text_format", "{}").format(text), voice, customers, expected)
        for (kind, text, expected), voice in zip(sentences, cycle(voices))
    ]
