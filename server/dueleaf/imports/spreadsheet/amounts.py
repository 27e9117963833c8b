"""Reads a column of amounts with the one amount parser."""

import re
from decimal import ROUND_HALF_UP, Decimal
from enum import Enum, auto
from functools import lru_cache

from dueleaf.imports.models import ReviewReason
from dueleaf.imports.spreadsheet.values import get_side_sign
from dueleaf.imports.spreadsheet.words import has_digit
from dueleaf.parsing.amounts import InvalidAmountError, list_currency_codes, parse_balance
from dueleaf.parsing.text import normalize_text
from dueleaf.parsing.tokens import tokenize

_MAX_CURRENCY_LABEL_LENGTH = 7
_PLAIN_NUMBER = re.compile(r"-?[0-9]{1,12}(\.[0-9]{1,2})?")
_SIDE_MARKER = re.compile(r"^[^\W\d_]+\.?(?= ?\d)|\(?(?<![^\W\d_])[^\W\d_]+\.?\)?$")
_DECIMAL_POINT = re.compile(r"\.\d\d?(?!\d)")
_THOUSANDS_POINT_AND_DECIMAL_COMMA = re.compile(r"\d\.\d{3},\d")
_DECIMAL_COMMA = re.compile(r",\d\d?(?![\d,])")
_LAST_THOUSANDS_POINT = re.compile(r"\.\d{3}(?![\d.,])")
_LAST_THOUSANDS_COMMA = re.compile(r",\d{3}(?![\d.,])")
# No thousands separator follows four digits, a lone zero, or a group after the other separator.
_THREE_DECIMALS_AFTER_POINT = re.compile(r"(\d{4}|(?<![\d.,])0|,\d{3})\.\d{3}(?![\d.,])")
_THREE_DECIMALS_AFTER_COMMA = re.compile(r"(\d{4}|(?<![\d.,])0|\.\d{3}),\d{3}(?![\d.,])")
_LONG_FRACTION = re.compile(r"(?<![\d.,])(\d{1,12}|\d{1,3}(,\d{3}){1,3})\.\d{4,}(?![\d.,])")

# An amount, the reason why the cell has none, or None for an empty cell.
CellAmount = Decimal | ReviewReason | None


class _Notation(Enum):
    """What the other cells of a column show about a separator before three digits."""

    UNKNOWN = auto()
    THOUSANDS_POINT = auto()
    DECIMAL_COMMA = auto()
    THREE_DECIMALS_AFTER_POINT = auto()
    THREE_DECIMALS_AFTER_COMMA = auto()


def read_amounts(texts: list[str], currency: str) -> list[CellAmount]:
    """Return the signed amount of each of `texts`, which are the cells of one column."""
    normalized_texts = [normalize_text(text) for text in texts]
    notation = _detect_notation("\n".join(normalized_texts))
    return [_read_amount(text, currency, notation) if text else None for text in normalized_texts]


def is_amount(text: str, currency: str) -> bool:
    """Also true for an amount that is ambiguous or in another currency."""
    amount = _read_amount(normalize_text(text), currency, _Notation.UNKNOWN)
    return has_digit(text) and amount is not ReviewReason.AMOUNT_UNREADABLE


@lru_cache(maxsize=4096)
def is_other_currency(text: str, currency: str) -> bool:
    """Whether `text` is the symbol, code or name of a currency other than `currency`."""
    codes = list_currency_codes(text) if len(text) <= _MAX_CURRENCY_LABEL_LENGTH else []
    return bool(codes) and currency not in codes


def has_other_currency(text: str, currency: str) -> bool:
    return any(is_other_currency(token.text, currency) for token in tokenize(text))


def _detect_notation(column_text: str) -> _Notation:
    has_decimal_point = _DECIMAL_POINT.search(column_text)
    if _THREE_DECIMALS_AFTER_POINT.search(column_text):
        return _Notation.THREE_DECIMALS_AFTER_POINT
    if _THREE_DECIMALS_AFTER_COMMA.search(column_text) and not has_decimal_point:
        return _Notation.THREE_DECIMALS_AFTER_COMMA
    if _THOUSANDS_POINT_AND_DECIMAL_COMMA.search(column_text) and not has_decimal_point:
        return _Notation.THOUSANDS_POINT
    return _Notation.DECIMAL_COMMA if _DECIMAL_COMMA.search(column_text) else _Notation.UNKNOWN


@lru_cache(maxsize=16_384)
def _read_amount(text: str, currency: str, notation: _Notation) -> Decimal | ReviewReason:
    if _PLAIN_NUMBER.fullmatch(text):
        return Decimal(text)
    amount = _parse_number(text, currency, notation)
    # The whole text comes first, since the currency ש"ח ends like the side ח.
    marker = None if isinstance(amount, Decimal) else _SIDE_MARKER.search(text)
    sign = get_side_sign(marker[0]) if marker else 0
    if marker is None or sign == 0:
        return amount
    amount = _parse_number(text[: marker.start()] + text[marker.end() :], currency, notation)
    if not isinstance(amount, Decimal):
        return amount
    # "-60 Dr" contradicts itself, while "-60 Cr" only says it twice.
    return ReviewReason.AMOUNT_UNREADABLE if amount < 0 < sign else sign * abs(amount)


def _parse_number(text: str, currency: str, notation: _Notation) -> Decimal | ReviewReason:
    # The accounting format shows zero as a dash.
    number_text = text.lstrip("'") if has_digit(text) else text.replace("-", "0")
    # The parser accepts any currency symbol, but a list can mix currencies.
    if has_digit(text) and has_other_currency(text, currency):
        return ReviewReason.OTHER_CURRENCY
    has_decimal_comma = notation in (_Notation.THOUSANDS_POINT, _Notation.DECIMAL_COMMA)
    if has_decimal_comma and _LAST_THOUSANDS_COMMA.search(text):
        return ReviewReason.AMOUNT_AMBIGUOUS
    try:
        return parse_balance(_rewrite_decimals(number_text, notation), currency)
    except InvalidAmountError as error:
        is_ambiguous = error.reason == "ambiguous"
        return ReviewReason.AMOUNT_AMBIGUOUS if is_ambiguous else ReviewReason.AMOUNT_UNREADABLE


def _rewrite_decimals(text: str, notation: _Notation) -> str:
    """Return `text` in a form that the parser can read without seeing the column."""
    if notation is _Notation.THOUSANDS_POINT:
        return _LAST_THOUSANDS_POINT.sub(r"\g<0>,00", text)
    if notation is _Notation.THREE_DECIMALS_AFTER_COMMA:
        text = text.translate(str.maketrans(",.", ".,"))
    if notation in (_Notation.THREE_DECIMALS_AFTER_POINT, _Notation.THREE_DECIMALS_AFTER_COMMA):
        text = _LAST_THOUSANDS_POINT.sub(r"\g<0>0", text)
    return _LONG_FRACTION.sub(_round_long_fraction, text)


def _round_long_fraction(match: re.Match[str]) -> str:
    """Drop padding and the tail of a computed value. Exactly three decimals stay ambiguous."""
    number = Decimal(match[0].replace(",", ""))
    if number.normalize().as_tuple().exponent == -3:
        return match[0]
    return str(number.quantize(Decimal("0.01"), ROUND_HALF_UP))
