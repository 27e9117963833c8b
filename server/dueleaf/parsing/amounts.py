"""The server's one amount parser. It runs fixtures/amount-examples.json, as the app's does."""

import re
import unicodedata
from decimal import Decimal
from typing import Literal

from dueleaf.parsing.text import normalize_text
from dueleaf.parsing.vocabulary import find_meaning

AmountErrorReason = Literal["empty", "invalid", "ambiguous", "not_positive", "too_large"]

_MAX_INTEGER_DIGIT_COUNT = 12
# Prices in these currencies are written with three decimals, so "2,400" may mean 2.4.
_THREE_DECIMAL_CURRENCIES = frozenset({"BHD", "JOD", "KWD", "LYD", "OMR", "TND"})

# A leading separator belongs to the number (".5") unless it ends an abbreviation ("Rs.5").
_NUMBER = re.compile(r"(?:(?<!\w)[.,٫])?\d(?:[\d.,٫٬' ]*\d)?[.,٫]?")
_UNGROUPED_NUMBER = re.compile(r"(?P<integer>\d*)(?:[.,٫](?P<fraction>\d*))?")
_GROUPED_NUMBER = re.compile(
    r"(?P<integer>[1-9]\d{0,2}(?P<separator>[.,٬' ])\d{3}(?:(?P=separator)\d{3})*)"
    r"(?:(?!(?P=separator))[.,٫](?P<fraction>\d*))?"
)
_SIGN = re.compile(r"[-+()]")
# The signs before and after the number. Accounting programs write "60-" and "(60)" for -60.
_SIGN_FACTORS = {("", ""): 1, ("+", ""): 1, ("-", ""): -1, ("", "-"): -1, ("(", ")"): -1}


class InvalidAmountError(ValueError):
    def __init__(self, text: str, reason: AmountErrorReason) -> None:
        super().__init__(text, reason)
        self.text = text
        self.reason = reason

    def __str__(self) -> str:
        return f"text={self.text!r} is not an amount: reason={self.reason}"


def parse_amount(text: str, currency: str) -> Decimal:
    """Return the positive amount in `text`, with two decimals. It never rounds or guesses."""
    amount = parse_balance(text, currency)
    if amount <= 0:
        raise InvalidAmountError(text, "not_positive")
    return amount


def parse_balance(text: str, currency: str) -> Decimal:
    """Like `parse_amount`, but the result may be zero or negative."""
    normalized_text = " ".join(normalize_text(text).split())
    if not normalized_text:
        raise InvalidAmountError(text, "empty")
    number = _NUMBER.search(normalized_text)
    if number is None:
        raise InvalidAmountError(text, "invalid")

    prefix, suffix = normalized_text[: number.start()], normalized_text[number.end() :]
    factor = _SIGN_FACTORS.get(("".join(_SIGN.findall(prefix)), "".join(_SIGN.findall(suffix))))
    label = _SIGN.sub("", f"{prefix} {suffix}").strip()
    parts = _GROUPED_NUMBER.fullmatch(number[0]) or _UNGROUPED_NUMBER.fullmatch(number[0])
    if factor is None or parts is None or (label and not _is_currency_label(label, currency)):
        raise InvalidAmountError(text, "invalid")

    integer = re.sub(r"\D", "", parts["integer"]).lstrip("0")
    fraction = parts["fraction"] or ""
    if len(fraction) > 2 or _may_have_three_decimals(number[0], currency):
        raise InvalidAmountError(text, "ambiguous")
    if len(integer) > _MAX_INTEGER_DIGIT_COUNT:
        raise InvalidAmountError(text, "too_large")
    return Decimal(factor * int(integer + fraction.ljust(2, "0"))).scaleb(-2)


def list_currency_codes(text: str) -> list[str]:
    """Return the codes that `text` may stand for; none unless all of it names a currency."""
    return (find_meaning("currencies", text) or "").split()


def _is_currency_label(label: str, currency: str) -> bool:
    if label == currency.casefold() or (len(label) == 1 and unicodedata.category(label) == "Sc"):
        return True
    return currency in list_currency_codes(label.rstrip("."))


def _may_have_three_decimals(number: str, currency: str) -> bool:
    separators = ".," if currency in _THREE_DECIMAL_CURRENCIES else "."
    return re.fullmatch(rf"\d+[{separators}]\d{{3}}", number) is not None
