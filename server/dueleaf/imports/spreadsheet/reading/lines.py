from dataclasses import dataclass
from decimal import Decimal

from dueleaf.imports.mapping import MONEY_ROLES, ColumnRole, RowKind, SheetMapping
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.imports.spreadsheet.context import SheetContext
from dueleaf.imports.spreadsheet.header import Table
from dueleaf.imports.spreadsheet.reading.layout import Layout, split_layouts
from dueleaf.imports.spreadsheet.reading.marked_rows import flag_marked_rows
from dueleaf.imports.spreadsheet.reading.repeats import flag_repeats
from dueleaf.imports.spreadsheet.reading.row_amounts import match_rows, read_row_amounts
from dueleaf.imports.spreadsheet.reading.row_lines import RowLine, build_row_line
from dueleaf.imports.spreadsheet.reading.running_balances import resolve_running_balances
from dueleaf.imports.spreadsheet.reading.sections import continue_names, flag_other_sections
from dueleaf.imports.spreadsheet.reading.totals import remove_totals
from dueleaf.imports.spreadsheet.words import has_digit


@dataclass(frozen=True)
class TableReading:
    lines: list[Line]
    file_total: Decimal | None
    void_row_count: int


def read_lines(table: Table, mapping: SheetMapping, context: SheetContext) -> TableReading:
    """A mapping without a name or an amount gives no lines."""
    layouts = split_layouts(table, mapping, context)
    if not layouts:
        return TableReading([], None, 0)
    row_lines: list[RowLine] = []
    file_totals = []
    void_row_count = 0
    for layout in layouts:
        void_flags = match_rows(layout, mapping.void_values)
        void_row_count += sum(void_flags)
        totals = remove_totals(layout, _build_row_lines(layout, void_flags))
        layout_lines = _resolve_customers(layout, flag_other_sections(layout, totals))
        flag_marked_rows(layout, layout_lines)
        row_lines += layout_lines
        if totals.file_total is not None and mapping.row_kind is not RowKind.RUNNING_BALANCE:
            file_totals.append(totals.file_total)
    flag_repeats(layouts[0], row_lines)
    file_total = sum(file_totals, Decimal(0)) if len(file_totals) == len(layouts) else None
    return TableReading([item.line for item in row_lines], file_total, void_row_count)


def _build_row_lines(layout: Layout, void_flags: list[bool]) -> list[RowLine]:
    table = layout.table
    # A printed report repeats its titles and its header on each page.
    repeated_cells = {tuple(row.cells) for row in table.title_rows + table.header_rows}
    row_lines = [
        build_row_line(layout, row, amount)
        for row, amount, is_void in zip(
            table.rows, read_row_amounts(layout), void_flags, strict=True
        )
        if not is_void and tuple(row.cells) not in repeated_cells
    ]
    return [item for item in row_lines if _has_content(layout, item)]


def _has_content(layout: Layout, item: RowLine) -> bool:
    """False for a row of units, and for one that holds only the zero of a filled-down formula."""
    own_name = "".join(map(item.row.get_cell, layout.indexes_by_role[ColumnRole.NAME]))
    own_amounts = [
        item.row.get_cell(index) for role in MONEY_ROLES for index in layout.indexes_by_role[role]
    ]
    has_amount = item.line.amount != 0 and any(map(has_digit, own_amounts))
    return has_amount or any(map(str.isalnum, own_name))


def _resolve_customers(layout: Layout, row_lines: list[RowLine]) -> list[RowLine]:
    row_kind = layout.mapping.row_kind
    if row_kind is not RowKind.BALANCE:
        row_lines = continue_names(row_lines)
    for item in row_lines:
        if not item.line.name and item.line.review_reason is not ReviewReason.POSSIBLE_TOTAL:
            item.line.flag_for_review(ReviewReason.NAME_UNREADABLE)
    if row_kind is RowKind.RUNNING_BALANCE and layout.indexes_by_role[ColumnRole.AMOUNT]:
        return resolve_running_balances(layout, row_lines)
    return row_lines
