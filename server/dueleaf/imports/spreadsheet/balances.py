"""Reads the balance column with the one amount parser."""

import re
from decimal import Decimal

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.labels import is_other_currency
from dueleaf.imports.spreadsheet.layout import Layout
from dueleaf.parsing.amounts import InvalidAmountError, parse_balance
from dueleaf.parsing.tokens import tokenize

# The accounting format shows zero as a dash.
_DASHES = frozenset("-–—")
_DECIMAL_POINT = re.compile(r"\.\d\d?(?!\d)")
_THOUSANDS_POINT_AND_DECIMAL_COMMA = re.compile(r"\d\.\d{3},\d")
_LAST_THOUSANDS_POINT = re.compile(r"\.\d{3}(?![\d.,])")
_COMMA_AND_THREE_DIGITS = re.compile(r",\d{3}")


def read_balances(layout: Layout, currency: str) -> list[Decimal | None]:
    """Return a balance per row, or None for an empty or unreadable cell."""
    if layout.header:
        _check_currency(
            layout.header.get_cell(layout.balance_index), layout.header.number, currency
        )
    texts = [row.get_cell(layout.balance_index) for row in layout.rows]
    has_thousands_points = _has_thousands_points(texts)
    balances = [
        _read_balance(text, row.number, currency, has_thousands_points=has_thousands_points)
        for row, text in zip(layout.rows, texts, strict=True)
    ]
    if any(texts) and all(balance is None for balance in balances):
        index = next(index for index, text in enumerate(texts) if text)
        code = DraftErrorCode.AMOUNTS_UNREADABLE
        raise RecognitionError(code, layout.rows[index].number, texts[index])
    return balances


def _check_currency(header_text: str, row_number: int, currency: str) -> None:
    if any(is_other_currency(token.text, currency) for token in tokenize(header_text)):
        raise RecognitionError(DraftErrorCode.AMOUNTS_UNREADABLE, row_number, header_text)


def _has_thousands_points(texts: list[str]) -> bool:
    """A "1.340,50" shows that the "1.200" of the same column is 1200."""
    has_decimal_point = any(map(_DECIMAL_POINT.search, texts))
    return any(map(_THOUSANDS_POINT_AND_DECIMAL_COMMA.search, texts)) and not has_decimal_point


def _read_balance(
    text: str, row_number: int, currency: str, *, has_thousands_points: bool
) -> Decimal | None:
    if text in _DASHES:
        return Decimal(0)
    # The parser accepts any currency symbol, but a list can mix currencies.
    if any(is_other_currency(character, currency) for character in text):
        return None
    if has_thousands_points and _COMMA_AND_THREE_DIGITS.search(text):
        raise RecognitionError(DraftErrorCode.AMOUNT_AMBIGUOUS, row_number, text)
    explicit_text = _LAST_THOUSANDS_POINT.sub(r"\g<0>,00", text) if has_thousands_points else text
    try:
        return parse_balance(explicit_text, currency)
    except InvalidAmountError as error:
        if error.reason == "ambiguous":
            raise RecognitionError(DraftErrorCode.AMOUNT_AMBIGUOUS, row_number, text) from error
        return None
