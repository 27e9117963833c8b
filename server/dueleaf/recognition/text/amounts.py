"""Reads an amount of money from a recognised number."""

import re
from decimal import Decimal

from dueleaf.parsing.amounts import InvalidAmountError, list_currency_codes, parse_amount
from dueleaf.recognition.text.words import Word, read_values

# Marks that prevent adding digits to an amount: "#500#", "**500**", "=500=", "500/-", "500.-".
_GUARD_MARKS = re.compile(r"^[#*=:]+|(?:[#*=:]+|\.-|/[-.]?)$")
# The readers give "," for both Arabic separators, so "١٬٢٠٠٫٥٠" arrives with two commas.
_ARABIC_DECIMAL_SEPARATOR = re.compile(r",(?=[٠-٩]{1,2}\D*$)")
# The Arabic-Indic zero is a dot. A dot that cannot be a decimal point is a zero.
_ARABIC_ZERO = re.compile(r"(?<=[٠-٩])\.(?![٠-٩]{1,3}\D*$)")


def read_amounts(word: Word, currency: str, start_index: int = 0) -> dict[Decimal, float]:
    """Return the probability of each valid amount in the characters from `start_index`."""

    def parse_reading(text: str) -> Decimal | None:
        text = _ARABIC_ZERO.sub("٠", _GUARD_MARKS.sub("", text[start_index:]))
        try:
            return parse_amount(_ARABIC_DECIMAL_SEPARATOR.sub("٫", text), currency)
        except InvalidAmountError:
            return None

    return read_values(word, parse_reading)


def list_named_currencies(text: str) -> list[str]:
    return list_currency_codes(text.rstrip("."))
