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
# Indian grouping, in lakhs and crores: "1,21,840.50".
_LAKH_NUMBER = re.compile(r"(?P<integer>[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(?P<fraction>\d*))?")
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
    parts = _split_number(number[0], currency)
    if factor is None or parts is None or (label and not _is_currency_label(label, currency)):
        raise InvalidAmountError(text, "invalid")

    integer = re.sub(r"\D", "", parts["integer"]).lstrip("0")
    fraction = parts["fraction"] or ""
    if currency in _THREE_DECIMAL_CURRENCIES and len(fraction) == 3:
        fraction = fraction.removesuffix("0")
    if len(fraction) > 2 or _may_have_three_decimals(parts, currency):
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


def _split_number(number: str, currency: str) -> re.Match[str] | None:
    """Return the groups `integer` and `fraction`. In dinars, "12.500" is twelve and a half."""
    if currency in _THREE_DECIMAL_CURRENCIES and re.fullmatch(r"\d+\.\d{3}", number):
        return _UNGROUPED_NUMBER.fullmatch(number)
    return (
        _GROUPED_NUMBER.fullmatch(number)
        or _LAKH_NUMBER.fullmatch(number)
        or _UNGROUPED_NUMBER.fullmatch(number)
    )


def _may_have_three_decimals(parts: re.Match[str], currency: str) -> bool:
    """Whether the only separator was read as a group separator, but may be a decimal one."""
    separator = "," if currency in _THREE_DECIMAL_CURRENCIES else "."
    has_one_group = re.fullmatch(rf"\d+[{separator}]\d{{3}}", parts["integer"]) is not None
    return has_one_group and parts["fraction"] is None
