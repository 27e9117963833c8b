"""Finds where the data of a table starts, and what its columns hold."""

import re
from collections import Counter, defaultdict
from dataclasses import dataclass
from itertools import zip_longest

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.labels import ColumnRole, classify_header
from dueleaf.imports.spreadsheet.table import Row
from dueleaf.parsing.amounts import InvalidAmountError, parse_balance
from dueleaf.parsing.text import normalize_digits

# Among the rows that are not empty.
MAX_HEADER_INDEX = 30

_NAME_ROLES = (ColumnRole.NAME, ColumnRole.FIRST_NAME, ColumnRole.COMPANY)
_BALANCE_ROLES = (ColumnRole.BALANCE, ColumnRole.AMOUNT, ColumnRole.OPENING_BALANCE)
_DATE_SHAPE = re.compile(r"\d{1,4}([-./])\d\d?\1\d{1,4}")
_PHONE_SHAPE = re.compile(r"[+0][\d ()-]{8,}|\d{9,}")

IndexesByRole = defaultdict[ColumnRole | None, list[int]]


@dataclass(frozen=True, kw_only=True)
class Layout:
    header: Row | None
    # The rows below the header.
    rows: list[Row]
    # Two indexes for a first name and a last name.
    name_indexes: list[int]
    balance_index: int
    # Whether debts or payments have their own columns beside the balance.
    has_transaction_columns: bool
    phone_indexes: list[int]
    date_index: int | None
    customer_number_index: int | None


def find_layout(rows: list[Row], currency: str) -> Layout:
    header_index = find_header_index(rows)
    if not rows or header_index == len(rows) - 1:
        raise RecognitionError(DraftErrorCode.NO_ROWS)
    if header_index is None:
        return _infer_layout(rows, currency)
    header = rows[header_index]
    indexes = _group_indexes([classify_header(text) for text in header.cells])
    _check_header(header, indexes)
    return _build_layout(header, rows[header_index + 1 :], indexes)


def find_header_index(rows: list[Row]) -> int | None:
    for index, row in enumerate(rows[:MAX_HEADER_INDEX]):
        roles = {classify_header(text) for text in row.cells}
        if roles.intersection(_NAME_ROLES) and roles.intersection(_BALANCE_ROLES):
            return index
    return None


def _group_indexes(roles: list[ColumnRole | None]) -> IndexesByRole:
    indexes: IndexesByRole = defaultdict(list)
    for index, role in enumerate(roles):
        indexes[role].append(index)
    return indexes


def _list_name_candidates(indexes: IndexesByRole) -> list[int]:
    return next(indexes[role] for role in _NAME_ROLES if indexes[role])


def _list_balance_candidates(indexes: IndexesByRole) -> list[int]:
    # Beside "Paid", an "Amount" may be the debt before the payment or after it.
    return indexes[ColumnRole.BALANCE] or sorted(
        indexes[ColumnRole.AMOUNT] + indexes[ColumnRole.OPENING_BALANCE] + indexes[ColumnRole.PAID]
    )


def _check_header(header: Row, indexes: IndexesByRole) -> None:
    for candidates, code in (
        (_list_name_candidates(indexes), DraftErrorCode.COLUMNS_AMBIGUOUS),
        (_list_balance_candidates(indexes), DraftErrorCode.BALANCE_COLUMN_AMBIGUOUS),
        (indexes[ColumnRole.DATE], DraftErrorCode.COLUMNS_AMBIGUOUS),
    ):
        if len(candidates) > 1:
            raise RecognitionError(code, header.number, ", ".join(map(header.get_cell, candidates)))


def _build_layout(header: Row | None, rows: list[Row], indexes: IndexesByRole) -> Layout:
    has_full_name = bool(indexes[ColumnRole.NAME] and indexes[ColumnRole.FIRST_NAME])
    last_name_indexes = [] if has_full_name else indexes[ColumnRole.LAST_NAME]
    transaction_indexes = indexes[ColumnRole.AMOUNT] + indexes[ColumnRole.PAID]
    return Layout(
        header=header,
        rows=rows,
        name_indexes=_list_name_candidates(indexes) + last_name_indexes,
        balance_index=_list_balance_candidates(indexes)[0],
        has_transaction_columns=bool(indexes[ColumnRole.BALANCE] and transaction_indexes),
        phone_indexes=indexes[ColumnRole.PHONE],
        date_index=min(indexes[ColumnRole.DATE], default=None),
        customer_number_index=min(indexes[ColumnRole.CUSTOMER_NUMBER], default=None),
    )


def _infer_layout(rows: list[Row], currency: str) -> Layout:
    """Without a header, accept only one column of names with one column of amounts."""
    roles_by_row = [
        [_classify_cell(text, currency) for text in row.cells] for row in rows[:MAX_HEADER_INDEX]
    ]
    start_index = next(
        (index for index, roles in enumerate(roles_by_row) if ColumnRole.BALANCE in roles), 0
    )
    indexes = _group_indexes(_find_column_roles(roles_by_row[start_index:]))
    # A title fills one cell. More are a header that names something other than a balance.
    has_unknown_header = any(sum(map(bool, row.cells)) > 1 for row in rows[:start_index])
    if (
        has_unknown_header
        or len(indexes[ColumnRole.NAME]) != 1
        or len(indexes[ColumnRole.BALANCE]) != 1
        or len(indexes[ColumnRole.DATE]) > 1
    ):
        raise RecognitionError(DraftErrorCode.COLUMNS_NOT_FOUND)
    return _build_layout(None, rows[start_index:], indexes)


def _find_column_roles(roles_by_row: list[list[ColumnRole | None]]) -> list[ColumnRole | None]:
    """Return the most frequent role of each column."""
    counters = [Counter(filter(None, roles)) for roles in zip_longest(*roles_by_row)]
    return [counter.most_common(1)[0][0] if counter else None for counter in counters]


def _classify_cell(text: str, currency: str) -> ColumnRole | None:
    if _DATE_SHAPE.fullmatch(text):
        return ColumnRole.DATE
    if _PHONE_SHAPE.fullmatch(normalize_digits(text)):
        return ColumnRole.PHONE
    try:
        parse_balance(text, currency)
    except InvalidAmountError as error:
        if error.reason != "ambiguous":
            return ColumnRole.NAME if any(map(str.isalpha, text)) else None
    return ColumnRole.BALANCE
