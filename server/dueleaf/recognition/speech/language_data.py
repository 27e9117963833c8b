"""Loads the grammars and the pronunciation tables of data/."""

import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Any

# Maps a rule's name to its alternatives. Each alternative is a sequence of items.
Rules = Mapping[str, Sequence[Sequence[str]]]


@dataclass(frozen=True)
class Costs:
    """Negative natural logarithms of probabilities. data/en.toml explains the fields."""

    word: float
    name_part: float
    other_name: float
    other_ending: float
    common_name: float
    rare_name: float
    unknown_speech: float
    unknown_phone: float


@dataclass(frozen=True)
class Scoring:
    """data/en.toml explains the fields."""

    decoder_weight: float
    phone_bonus: float
    temperature: float
    no_type_prior: float
    min_type_probability: float
    min_amount_probability: float
    min_customer_probability: float
    unreliable_verbs: Sequence[str]


@dataclass(frozen=True)
class LanguageData:
    """data/en.toml explains the fields."""

    rules: Rules
    prefixes: Sequence[str]
    two_digit_format: str
    zero: str
    word_adjustments: Mapping[str, float]
    common_names: Sequence[str]
    costs: Costs
    scoring: Scoring

    def get_cost(self, word: str) -> float:
        return self.costs.word + self.word_adjustments.get(word, 0)

    def spell_number(self, digits: str) -> str:
        """Return "24" as "twenty four", and a longer number digit by digit."""
        if len(digits) > 2:
            return " ".join(map(self.spell_number, digits))
        tens, units = divmod(int(digits), 10)
        if tens == 1:
            return " ".join(self.rules["teens"][units])
        tens_word = self.rules["tens"][tens - 2][0] if tens else ""
        units_word = self.rules["units"][units - 1][0] if units else ""
        if tens and units:
            return self.two_digit_format.format(tens=tens_word, units=units_word)
        return tens_word or units_word or self.zero


@cache
def load_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads(files(__package__).joinpath(f"data/{name}.toml").read_text("utf-8"))


def load_language_data(language: str) -> LanguageData:
    data = load_data_file(language)
    return LanguageData(
        rules={
            name: [alternative.split() for alternative in rule.split("|")]
            for name, rule in data["rules"].items()
        },
        prefixes=data["prefixes"],
        two_digit_format=data["two_digit_format"],
        zero=data["zero"],
        word_adjustments=data["word_adjustments"],
        common_names=list(load_data_file("common_names")[language]),
        costs=Costs(**data["costs"]),
        scoring=Scoring(**data["scoring"]),
    )
