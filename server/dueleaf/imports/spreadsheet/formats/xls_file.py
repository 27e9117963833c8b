"""Reads Excel 97-2003 files. Unlike Calamine, xlrd gives number formats and loads one sheet."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import StringIO

import xlrd

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.formats.numbers import format_number
from dueleaf.imports.spreadsheet.marks import COMMENTED, HIDDEN, Marks, build_marks
from dueleaf.imports.spreadsheet.table import (
    MergedRange,
    Row,
    Workbook,
    collect_rows,
    fill_merged_cells,
)

# 31 December 9999, in the date system that starts in 1904.
_MAX_DATE_SERIAL = 2_957_003


@contextmanager
def _refuse_damaged_file() -> Iterator[None]:
    try:
        yield
    # xlrd reports a damaged file by whichever exception its parser runs into.
    except Exception as error:
        raise RecognitionError(DraftErrorCode.WORKBOOK_UNREADABLE) from error


def open_xls(content: bytes) -> Workbook:
    with _refuse_damaged_file():
        book = xlrd.open_workbook(
            file_contents=content,
            formatting_info=True,
            on_demand=True,
            ragged_rows=True,
            logfile=StringIO(),
        )
    names = [name for name in book.sheet_names() if _load_sheet(book, name).visibility == 0]
    return Workbook(names, lambda index: _read_sheet(book, names[index]))


@_refuse_damaged_file()
def _load_sheet(book: xlrd.Book, name: str) -> xlrd.sheet.Sheet:
    sheet = book.sheet_by_name(name)
    # Otherwise `book` would keep every sheet in memory.
    book.unload_sheet(name)
    return sheet


def _read_sheet(book: xlrd.Book, name: str) -> list[Row]:
    sheet = _load_sheet(book, name)
    rows = collect_rows(
        (number, [_format_cell(book, cell) for cell in cells])
        for number, cells in enumerate(sheet.get_rows(), start=1)
    )
    merged_ranges = (
        MergedRange(top + 1, left, bottom - top, right - left)
        for top, bottom, left, right in sheet.merged_cells
    )
    fill_merged_cells(rows, merged_ranges)
    _fill_marks(book, sheet, rows)
    return rows


@_refuse_damaged_file()
def _fill_marks(book: xlrd.Book, sheet: xlrd.sheet.Sheet, rows: list[Row]) -> None:
    style_marks = [_read_style_marks(book, style) for style in book.xf_list]
    for row in rows:
        row_index = row.number - 1
        is_hidden = row_index in sheet.rowinfo_map and sheet.rowinfo_map[row_index].hidden
        for index in (index for index, text in enumerate(row.cells) if text):
            if is_hidden:
                row.marks[index] = HIDDEN
            elif (row_index, index) in sheet.cell_note_map:
                row.marks[index] = COMMENTED
            elif marks := style_marks[sheet.cell_xf_index(row_index, index)]:
                row.marks[index] = marks


def _read_style_marks(book: xlrd.Book, style: xlrd.formatting.XF) -> Marks:
    font, fill = book.font_list[style.font_index], style.background
    return build_marks(
        _get_color(book, font.colour_index),
        _get_color(book, fill.pattern_colour_index) if fill.fill_pattern else None,
        is_struck_out=bool(font.struck_out),
    )


def _get_color(book: xlrd.Book, index: int) -> str | None:
    rgb = book.colour_map.get(index)
    return bytes(rgb).hex() if rgb else None


def _format_cell(book: xlrd.Book, cell: xlrd.sheet.Cell) -> str:
    match cell.ctype:
        case xlrd.XL_CELL_NUMBER:
            number_format = book.format_map.get(book.xf_list[cell.xf_index].format_key)
            return format_number(cell.value, (number_format and number_format.format_str) or "")
        case xlrd.XL_CELL_DATE if 0 <= cell.value <= _MAX_DATE_SERIAL:
            return f"{xlrd.xldate_as_datetime(cell.value, book.datemode):%Y-%m-%d}"
        case xlrd.XL_CELL_ERROR:
            return str(xlrd.error_text_from_code.get(cell.value, "#N/A"))
        case xlrd.XL_CELL_BOOLEAN:
            return str(bool(cell.value))
        case _:
            return str(cell.value)
