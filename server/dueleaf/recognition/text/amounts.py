"""Reads an amount of money from a recognised number."""

import re
from decimal import Decimal

from dueleaf.parsing.amounts import InvalidAmountError, parse_amount
from dueleaf.parsing.tokens import tokenize
from dueleaf.parsing.vocabulary import match_phrase
from dueleaf.recognition.text.words import Word, read_value

# People fence an amount against added digits: "#500#", "**500**", "=500=", "500/-", "500.-".
_GUARD_MARKS = re.compile(r"^[#*=:]+|(?:[#*=:]+|[/.]-|/)$")


def read_amount(word: Word, currency: str) -> tuple[Decimal | None, float]:
    """Return the likeliest valid amount and its probability."""

    def parse_reading(text: str) -> Decimal | None:
        try:
            return parse_amount(_GUARD_MARKS.sub("", text), currency)
        except InvalidAmountError:
            return None

    return read_value(word, parse_reading)


def list_named_currencies(text: str) -> list[str]:
    """Return the codes that `text` may stand for; none unless all of it is a currency's name."""
    tokens = tokenize(text.rstrip("."))
    match = match_phrase("currencies", tokens, 0)
    return match.meaning.split() if match and match.end_index == len(tokens) else []
