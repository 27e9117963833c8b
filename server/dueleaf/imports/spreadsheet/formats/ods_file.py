"""Reads OpenDocument sheets.

Calamine gives neither their merged cells nor the shown text, and expands repeats without a limit.
"""

from bisect import bisect
from collections.abc import Iterator
from dataclasses import dataclass, field
from io import BytesIO, StringIO
from xml.etree import ElementTree
from zipfile import BadZipFile, ZipFile
from zlib import error as zlib_error

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.mapping import MAX_COLUMN_COUNT
from dueleaf.imports.spreadsheet.formats.numbers import format_number, infer_number_format
from dueleaf.imports.spreadsheet.marks import COMMENTED, HIDDEN, NO_MARKS, WHITE, Marks, build_marks
from dueleaf.imports.spreadsheet.table import (
    MAX_CELL_COUNT,
    MAX_XML_BYTES,
    MergedRange,
    Record,
    Row,
    Workbook,
    check_size,
    collect_rows,
    fill_merged_cells,
)

_FORMATTING = "{urn:oasis:names:tc:opendocument:xmlns:xsl-fo-compatible:1.0}"
_OFFICE = "{urn:oasis:names:tc:opendocument:xmlns:office:1.0}"
_STYLE = "{urn:oasis:names:tc:opendocument:xmlns:style:1.0}"
_TABLE = "{urn:oasis:names:tc:opendocument:xmlns:table:1.0}"

_MarksByStyle = dict[str | None, Marks]


@dataclass(frozen=True)
class _RepeatedRow:
    numbers: range
    # Each text with the number of adjacent cells that hold it.
    cell_runs: list[tuple[str, int]]
    # The marks of filled cells, with the indexes of their columns.
    mark_runs: list[tuple[Marks, range]]


@dataclass
class _Sheet:
    name: str = ""
    row_count: int = 0
    # By column index, the style of the cells that name none.
    default_style_names: list[str | None] = field(default_factory=list)
    filled_rows: list[_RepeatedRow] = field(default_factory=list)
    merged_ranges: list[MergedRange] = field(default_factory=list)


def open_ods(content: bytes) -> Workbook:
    try:
        sheets = list(_parse_visible_sheets(_read_content_xml(content)))
    except (BadZipFile, ElementTree.ParseError, ValueError, zlib_error) as error:
        raise RecognitionError(DraftErrorCode.WORKBOOK_UNREADABLE) from error
    return Workbook([sheet.name for sheet in sheets], lambda index: _read_sheet(sheets[index]))


def _read_content_xml(content: bytes) -> str:
    with ZipFile(BytesIO(content)) as archive:
        check_size(archive.getinfo("content.xml").file_size, MAX_XML_BYTES)
        content_xml = archive.read("content.xml").decode()
    check_size(content_xml.count("<"), MAX_CELL_COUNT)
    if "<!ENTITY" in content_xml:
        raise ValueError("content.xml declares an entity, which could expand past MAX_XML_BYTES")
    return content_xml


def _parse_visible_sheets(content_xml: str) -> Iterator[_Sheet]:
    hidden_style_names = set()
    marks_by_style: _MarksByStyle = {}
    sheet = _Sheet()
    for _, element in ElementTree.iterparse(StringIO(content_xml)):
        if element.tag == f"{_TABLE}table-row":
            _add_row(sheet, element, marks_by_style)
            element.clear()
        elif element.tag == f"{_TABLE}table-column":
            _add_column(sheet, element)
        elif element.tag == f"{_TABLE}table":
            sheet.name = element.get(f"{_TABLE}name", "")
            if element.get(f"{_TABLE}style-name") not in hidden_style_names:
                yield sheet
            sheet = _Sheet()
        elif element.tag == f"{_STYLE}style":
            style_name = element.get(f"{_STYLE}name")
            properties = {name: value for child in element for name, value in child.items()}
            marks_by_style[style_name] = _read_style_marks(properties)
            if properties.get(f"{_TABLE}display") == "false":
                hidden_style_names.add(style_name)


def _read_style_marks(properties: dict[str, str]) -> Marks:
    fill_color = properties.get(f"{_FORMATTING}background-color", WHITE)
    return build_marks(
        properties.get(f"{_FORMATTING}color", "").lstrip("#").lower() or None,
        None if fill_color == "transparent" else fill_color.lstrip("#").lower(),
        is_struck_out=properties.get(f"{_STYLE}text-line-through-style", "none") != "none",
    )


def _get_count(element: ElementTree.Element, attribute: str) -> int:
    return max(1, int(element.get(f"{_TABLE}number-{attribute}", "1")))


def _add_column(sheet: _Sheet, column: ElementTree.Element) -> None:
    free_count = MAX_COLUMN_COUNT - len(sheet.default_style_names)
    column_count = min(_get_count(column, "columns-repeated"), free_count)
    sheet.default_style_names += [column.get(f"{_TABLE}default-cell-style-name")] * column_count


def _get_style_name(sheet: _Sheet, cell: ElementTree.Element, column_index: int) -> str | None:
    defaults = sheet.default_style_names
    default_name = defaults[column_index] if column_index < len(defaults) else None
    return cell.get(f"{_TABLE}style-name", default_name)


def _add_row(sheet: _Sheet, row: ElementTree.Element, marks_by_style: _MarksByStyle) -> None:
    number = sheet.row_count + 1
    sheet.row_count += _get_count(row, "rows-repeated")
    is_hidden = row.get(f"{_TABLE}visibility", "visible") != "visible"
    cell_runs, mark_runs = [], []
    column_index = 0
    for cell in row:
        spans = _get_count(cell, "rows-spanned"), _get_count(cell, "columns-spanned")
        if spans != (1, 1):
            sheet.merged_ranges.append(MergedRange(number, column_index, *spans))
        text, cell_count = _format_cell(cell), _get_count(cell, "columns-repeated")
        marks = marks_by_style.get(_get_style_name(sheet, cell, column_index), NO_MARKS)
        if is_hidden:
            marks = HIDDEN
        elif cell.find(f"{_OFFICE}annotation") is not None:
            marks = COMMENTED
        if text and marks:
            mark_runs.append((marks, range(column_index, column_index + cell_count)))
        column_index += cell_count
        if text:
            check_size(column_index, MAX_COLUMN_COUNT)
        if column_index <= MAX_COLUMN_COUNT:
            cell_runs.append((text, cell_count))
    if any(text for text, _ in cell_runs):
        sheet.filled_rows.append(
            _RepeatedRow(range(number, sheet.row_count + 1), cell_runs, mark_runs)
        )


def _format_cell(cell: ElementTree.Element) -> str:
    # A comment's paragraphs are not children of the cell, so they are left out.
    shown_text = " ".join("".join(paragraph.itertext()) for paragraph in cell.iterfind("{*}p"))
    if date_value := cell.get(f"{_OFFICE}date-value"):
        return date_value.partition("T")[0]
    if value := cell.get(f"{_OFFICE}value"):
        is_formula = f"{_TABLE}formula" in cell.attrib
        return format_number(float(value), infer_number_format(shown_text), is_formula=is_formula)
    return shown_text


def _read_sheet(sheet: _Sheet) -> list[Row]:
    rows = collect_rows(_expand_rows(sheet))
    fill_merged_cells(rows, sheet.merged_ranges)
    first_numbers = [filled_row.numbers.start for filled_row in sheet.filled_rows]
    for row in rows:
        for marks, indexes in sheet.filled_rows[bisect(first_numbers, row.number) - 1].mark_runs:
            row.marks.update(dict.fromkeys(indexes, marks))
    return rows


def _expand_rows(sheet: _Sheet) -> Iterator[Record]:
    character_count = 0
    for row in sheet.filled_rows:
        cells = [text for text, cell_count in row.cell_runs for _ in range(cell_count)]
        for number in row.numbers:
            character_count += sum(map(len, cells))
            check_size(character_count, MAX_XML_BYTES)
            yield number, cells
