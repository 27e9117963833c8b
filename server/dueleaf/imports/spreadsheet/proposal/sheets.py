"""Chooses the sheet and its header row."""

from dataclasses import dataclass, replace
from enum import IntEnum, auto

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.mapping import InvalidMappingError, MappingEdits
from dueleaf.imports.spreadsheet.formats.csv_file import check_alignment
from dueleaf.imports.spreadsheet.header import Table, find_header_row_number, split_table
from dueleaf.imports.spreadsheet.labels import (
    MONEY_LABELS,
    NAME_LABELS,
    Label,
    classify_header,
    is_customer_title,
)
from dueleaf.imports.spreadsheet.table import Row, Workbook
from dueleaf.imports.spreadsheet.words import has_digit


class _Relevance(IntEnum):
    EMPTY = auto()
    # Notes, stock or contacts.
    UNRELATED = auto()
    POSSIBLE = auto()
    NAMES_AND_AMOUNTS = auto()


@dataclass(frozen=True)
class Sheet:
    index: int
    name: str
    rows: list[Row]
    header_row_number: int
    table: Table
    # Whether another sheet could hold the balances.
    has_alternatives: bool = False


def choose_sheet(workbook: Workbook, edits: MappingEdits, currency: str) -> Sheet:
    if edits.sheet_index is None:
        sheet = _find_best_sheet(workbook, currency)
    elif edits.sheet_index < len(workbook.sheet_names):
        sheet = _load_sheet(workbook, edits.sheet_index, currency)
    else:
        raise InvalidMappingError(f"the file has no sheetIndex={edits.sheet_index}")
    if edits.header_row_number in (None, sheet.header_row_number):
        return sheet
    number = edits.header_row_number or 0
    return replace(sheet, header_row_number=number, table=split_table(sheet.rows, number))


def _load_sheet(workbook: Workbook, index: int, currency: str) -> Sheet:
    rows = workbook.read_sheet(index)
    number = find_header_row_number(rows, currency)
    table = split_table(rows, number)
    if workbook.is_comma_separated:
        check_alignment(table)
    return Sheet(index, workbook.sheet_names[index], rows, number, table)


def _find_best_sheet(workbook: Workbook, currency: str) -> Sheet:
    """It keeps two sheets in memory at most."""
    names = workbook.sheet_names
    best_sheet: Sheet | None = None
    best_relevance = _Relevance.EMPTY
    candidate_count = 0
    refusal = None
    for index in sorted(range(len(names)), key=lambda index: not is_customer_title(names[index])):
        try:
            sheet = _load_sheet(workbook, index, currency)
        except RecognitionError as error:
            refusal = error
            continue
        relevance = _rate_sheet(sheet.table)
        # Such a sheet is complete: in a backup, the other sheets only hold its balances' history.
        if is_customer_title(sheet.name) and _has_closing_balances(sheet.table):
            return sheet
        if relevance >= _Relevance.POSSIBLE:
            candidate_count += 1
        if relevance > best_relevance:
            best_sheet, best_relevance = sheet, relevance
    if refusal and candidate_count == 0:
        raise refusal
    if best_sheet is None:
        raise RecognitionError(DraftErrorCode.NO_ROWS)
    return replace(best_sheet, has_alternatives=candidate_count > 1 or refusal is not None)


def _has_closing_balances(table: Table) -> bool:
    return bool(table.rows) and Label.BALANCE in map(classify_header, table.headers)


def _rate_sheet(table: Table) -> _Relevance:
    if not table.rows:
        return _Relevance.EMPTY
    labels = set(map(classify_header, table.headers))
    has_names = not labels.isdisjoint(NAME_LABELS)
    has_money = not labels.isdisjoint(MONEY_LABELS)
    if has_names and has_money:
        return _Relevance.NAMES_AND_AMOUNTS
    has_numbers = any(
        len(texts := row.list_texts()) > 1 and any(map(has_digit, texts)) for row in table.rows
    )
    is_stock = not has_names and not labels.isdisjoint({Label.ITEM, Label.QUANTITY, Label.PRICE})
    is_explained = None not in labels and not has_money
    is_possible = has_numbers and not is_stock and not is_explained
    return _Relevance.POSSIBLE if is_possible else _Relevance.UNRELATED
