"""Loads the grammars and the pronunciation tables of data/."""

import tomllib
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from typing import Any

# Maps a rule's name to its alternatives. Each alternative is a sequence of items.
Rules = Mapping[str, Sequence[Sequence[str]]]
# A phrase pays at its start, so the full cost of a long name would get it pruned.
_MAX_COSTED_WORD_COUNT = 3


@dataclass(frozen=True)
class Costs:
    """Negative natural logarithms of probabilities. data/en.toml explains the fields."""

    word: float
    rare_word: float
    unknown_phone: float
    confirmation: float
    name_confirmation: float
    common_name: float
    edited_name: float
    max_sentence_frame: float
    max_word_frame: float
    max_name_frame: float


@dataclass(frozen=True)
class LanguageData:
    """data/en.toml explains the fields."""

    rules: Rules
    prefixes: Sequence[str]
    two_digit_format: str
    rare_words: Sequence[str]
    common_names: Sequence[str]
    costs: Costs

    def get_cost(self, phrase: str) -> float:
        word_cost = self.costs.rare_word if phrase in self.rare_words else self.costs.word
        return word_cost * min(len(phrase.split()), _MAX_COSTED_WORD_COUNT)

    def spell_number(self, digits: str) -> str:
        """Return "24" as "twenty four", and a longer number digit by digit, without zeros."""
        if len(digits) > 2:
            return " ".join(map(self.spell_number, digits))
        tens, units = divmod(int(digits), 10)
        if tens == 1:
            return " ".join(self.rules["teens"][units])
        tens_word = self.rules["tens"][tens - 2][0] if tens else ""
        units_word = self.rules["units"][units - 1][0] if units else ""
        if tens and units:
            return self.two_digit_format.format(tens=tens_word, units=units_word)
        return tens_word or units_word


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
        rare_words=data["rare_words"].split(),
        common_names=data["common_names"].split(),
        costs=Costs(**data["costs"]),
    )
