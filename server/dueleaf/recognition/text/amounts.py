"""Reads an amount of money from a recognised number."""

import re
from decimal import Decimal

from dueleaf.parsing.amounts import InvalidAmountError, parse_amount
from dueleaf.parsing.tokens import tokenize
from dueleaf.parsing.vocabulary import match_phrase
from dueleaf.recognition.text.words import Word, read_value

# People fence an amount against added digits: "#500#", "**500**", "=500=", "500/-", "500.-".
_GUARD_MARKS = re.compile(r"^[#*=:]+|(?:[#*=:]+|\.-|/[-.]?)$")
# The readers give "," for both Arabic separators, so "١٬٢٠٠٫٥٠" arrives with two commas.
_ARABIC_DECIMAL_SEPARATOR = re.compile(r",(?=[٠-٩]{1,2}\D*$)")
# The Arabic-Indic zero is a dot. A dot that cannot be a decimal point is a zero.
_ARABIC_ZERO = re.compile(r"(?<=[٠-٩])\.(?![٠-٩]{1,3}\D*$)")


def read_amount(word: Word, currency: str) -> tuple[Decimal | None, float]:
    """Return the likeliest valid amount and its probability."""

    def parse_reading(text: str) -> Decimal | None:
        text = _ARABIC_ZERO.sub("٠", _GUARD_MARKS.sub("", text))
        try:
            return parse_amount(_ARABIC_DECIMAL_SEPARATOR.sub("٫", text), currency)
        except InvalidAmountError:
            return None

    return read_value(word, parse_reading)


def list_named_currencies(text: str) -> list[str]:
    """Return the codes that `text` may stand for; none unless all of it is a currency's name."""
    tokens = tokenize(text.rstrip("."))
    match = match_phrase("currencies", tokens, 0)
    return match.meaning.split() if match and match.end_index == len(tokens) else []
