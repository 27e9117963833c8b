"""Calamine reads the values. It reports neither sizes nor number formats, which the XML gives."""

import re
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import date
from io import BytesIO
from pathlib import PurePosixPath
from xml.etree import ElementTree
from zipfile import BadZipFile, ZipFile
from zlib import error as zlib_error

from python_calamine import (
    CalamineError,
    CalamineWorkbook,
    CellError,
    SheetTypeEnum,
    SheetVisibleEnum,
)

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.formats.numbers import format_number
from dueleaf.imports.spreadsheet.formats.xlsx_styles import (
    DEFAULT_STYLE,
    CellStyle,
    read_comment_references,
    read_styles,
)
from dueleaf.imports.spreadsheet.marks import COMMENTED, HIDDEN, NO_MARKS, Marks
from dueleaf.imports.spreadsheet.table import (
    MAX_CELL_COUNT,
    MAX_ROW_COUNT,
    MAX_XML_BYTES,
    MergedRange,
    Row,
    Workbook,
    check_size,
    collect_rows,
    fill_merged_cells,
)

# A sheet's XML, empty cells included. Ten formatted columns of 1,048,576 rows take 260 MB.
MAX_STREAMED_BYTES = 400_000_000
_CHUNK_BYTES = 1_000_000

_EMPTY_CELL = re.compile(rb"<c [^<>/]*+(?:/>|></c>)")
_EMPTY_ROW = re.compile(rb"<row [^<>/]*+(?:/>|></row>)")
_CELL_WITHOUT_REFERENCE = re.compile(rb"<(?:\w+:)?c\b(?![^<>]*\sr=)")
_ROW_OR_CELL = re.compile(
    rb"""<(?:\w+:)?(?:(?P<row>row)|c)\b
    (?:(?=[^<>]*?\sr\s*=\s*["']
        (?P<reference>(?P<letters>[A-Za-z]{0,9})(?P<number>\d{1,18}))["']))?
    (?:(?=[^<>]*?\ss=["'](?P<style>\d{1,9})["']))?
    (?P<hidden>(?=[^<>]*?\shidden=["'](?:1|true)["']))?
    [^<>]*?(?P<empty>/)?>\s*(?P<formula><(?:\w+:)?f\b)?(?P<end></)?""",
    re.VERBOSE,
)

# A cell's number format, and whether it holds a formula, by its row and column index.
CellFormats = dict[tuple[int, int], tuple[str, bool]]


@dataclass(frozen=True)
class _SheetFormatting:
    formats: CellFormats = field(default_factory=dict)
    # By row number and column index.
    marks: dict[int, dict[int, Marks]] = field(default_factory=dict)


@contextmanager
def _refuse_damaged_file() -> Iterator[None]:
    try:
        yield
    except (BadZipFile, CalamineError, ElementTree.ParseError, KeyError, zlib_error) as error:
        raise RecognitionError(DraftErrorCode.WORKBOOK_UNREADABLE) from error


@_refuse_damaged_file()
def open_xlsx(content: bytes) -> Workbook:
    archive = ZipFile(BytesIO(content))
    # Sheets are checked when they are read, so that a backup's long history does not count.
    shared_parts = [part for part in archive.infolist() if _is_shared_part(part.filename)]
    check_size(sum(part.file_size for part in shared_parts), MAX_XML_BYTES)
    workbook = CalamineWorkbook.from_filelike(BytesIO(content))
    names = [
        sheet.name
        for sheet in workbook.sheets_metadata
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    ]
    return Workbook(names, lambda index: _read_sheet(archive, workbook, names[index]))


def _is_shared_part(path: str) -> bool:
    return path.endswith((".xml", ".rels")) and not path.startswith("xl/worksheets/")


@_refuse_damaged_file()
def _read_sheet(archive: ZipFile, workbook: CalamineWorkbook, name: str) -> list[Row]:
    path = _find_sheet_path(archive, name)
    formatting = _scan_cells(
        _read_filled_xml(archive, path),
        read_styles(archive),
        read_comment_references(archive, path),
    )
    sheet = workbook.get_sheet_by_name(name, load_merged_cells=True)
    records: Sequence[Sequence[object]] = sheet.to_python(
        skip_empty_area=False, preserve_errors=True
    )
    rows = collect_rows(
        (row_index + 1, _format_row(values, row_index, formatting.formats))
        for row_index, values in enumerate(records)
        if values.count("") < len(values)
    )
    merged_ranges = (
        MergedRange(top + 1, left, bottom - top + 1, right - left + 1)
        for (top, left), (bottom, right) in sheet.merged_cell_ranges
    )
    fill_merged_cells(rows, merged_ranges)
    for row in rows:
        row.marks.update(formatting.marks.get(row.number, {}))
    return rows


def _find_sheet_path(archive: ZipFile, name: str) -> str:
    relationships = ElementTree.fromstring(archive.read("xl/_rels/workbook.xml.rels"))
    targets_by_id = {element.attrib["Id"]: element.attrib["Target"] for element in relationships}
    ids_by_name = {
        sheet.get("name"): value
        for sheet in ElementTree.fromstring(archive.read("xl/workbook.xml")).iterfind(".//{*}sheet")
        for attribute, value in sheet.items()
        if attribute.endswith("}id")
    }
    return str(PurePosixPath("/xl", targets_by_id[ids_by_name[name]])).removeprefix("/")


def _read_filled_xml(archive: ZipFile, path: str) -> bytes:
    """Return a sheet's XML; a large one without the cells and rows that only carry formatting."""
    byte_count = archive.getinfo(path).file_size
    if byte_count <= MAX_XML_BYTES:
        return archive.read(path)
    check_size(byte_count, MAX_STREAMED_BYTES)
    sheet_xml = bytearray()
    with archive.open(path) as part:
        while chunk := part.read(_CHUNK_BYTES):
            sheet_xml += _EMPTY_ROW.sub(b"", _EMPTY_CELL.sub(b"", chunk))
            check_size(len(sheet_xml), MAX_XML_BYTES)
    # A cell without a reference follows the previous one, which may have been removed as empty.
    if _CELL_WITHOUT_REFERENCE.search(sheet_xml):
        raise RecognitionError(DraftErrorCode.WORKBOOK_TOO_LARGE)
    return bytes(sheet_xml)


def _scan_cells(
    sheet_xml: bytes, styles: dict[int, CellStyle], comment_references: set[str]
) -> _SheetFormatting:
    """It also checks the size: Calamine allocates the rectangle up to the last filled cell."""
    formatting = _SheetFormatting()
    row_marks = NO_MARKS
    row_index = column_index = -1
    row_count = column_count = 0
    for tag in _ROW_OR_CELL.finditer(sheet_xml):
        # A row or a cell without a reference follows the previous one.
        if tag["row"]:
            row_index = int(tag["number"]) - 1 if tag["number"] else row_index + 1
            column_index = -1
            row_marks = NO_MARKS if tag["hidden"] is None else HIDDEN
            continue
        column_index += 1
        if tag["letters"]:
            row_index, column_index = int(tag["number"]) - 1, _parse_column_index(tag["letters"])
        if tag["empty"] or tag["end"]:
            continue
        row_count = max(row_count, row_index + 1)
        column_count = max(column_count, column_index + 1)
        check_size(row_count * column_count, MAX_CELL_COUNT)
        style = styles.get(int(tag["style"] or 0), DEFAULT_STYLE)
        if style.number_format or tag["formula"]:
            is_formula = bool(tag["formula"])
            formatting.formats[row_index, column_index] = (style.number_format, is_formula)
        has_comment = (tag["reference"] or b"").decode() in comment_references
        marks = COMMENTED if has_comment else row_marks or style.marks
        if marks and len(formatting.marks) <= MAX_ROW_COUNT:
            formatting.marks.setdefault(row_index + 1, {})[column_index] = marks
    return formatting


def _parse_column_index(letters: bytes) -> int:
    number = 0
    for letter in letters.upper():
        number = number * 26 + letter - ord("A") + 1
    return number - 1


def _format_row(values: Sequence[object], row_index: int, formats: CellFormats) -> list[str]:
    return [
        _format_cell(value, *formats.get((row_index, index), ("", False)))
        for index, value in enumerate(values)
    ]


def _format_cell(value: object, number_format: str, is_formula: bool) -> str:
    match value:
        case float():
            return format_number(value, number_format, is_formula=is_formula)
        case date():
            return value.strftime("%Y-%m-%d")
        case CellError():
            return value.value
        case _:
            return str(value)
