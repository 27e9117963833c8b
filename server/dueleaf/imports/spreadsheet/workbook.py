import re
from datetime import date
from decimal import Decimal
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
from xlsxwriter.utility import xl_cell_to_rowcol

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.labels import is_customer_sheet
from dueleaf.imports.spreadsheet.layout import find_header_index
from dueleaf.imports.spreadsheet.table import Row, Table, collect_rows

# Uncompressed. The customers sheet of a backup with 10,000 customers takes about 7 MB.
MAX_XML_BYTES = 32_000_000
# Calamine allocates the whole rectangle up to the last cell that has a value.
MAX_CELL_COUNT = 2_000_000

_FILLED_CELL_REFERENCE = re.compile(rb"""\sr=["']([A-Z]{1,3})(\d{1,10})["'][^<>/]{0,200}>""")


def read_workbook_table(content: bytes) -> Table:
    """Return the one visible sheet that has names and balances."""
    try:
        rows_by_sheet = _read_sheets(content)
    except (BadZipFile, CalamineError, ElementTree.ParseError, KeyError, zlib_error) as error:
        raise RecognitionError(DraftErrorCode.WORKBOOK_UNREADABLE) from error
    names = [name for name, rows in rows_by_sheet.items() if find_header_index(rows) is not None]
    names = names or [name for name, rows in rows_by_sheet.items() if rows]
    if len(names) > 1:
        raise RecognitionError(DraftErrorCode.SHEET_AMBIGUOUS, value=", ".join(names))
    return Table(rows_by_sheet[names[0]] if names else [])


def _read_sheets(content: bytes) -> dict[str, list[Row]]:
    with ZipFile(BytesIO(content)) as archive:
        # Sheets are checked separately, so that a backup's long history does not count.
        _check_size(archive, [path for path in archive.namelist() if _is_shared_part(path)])
        workbook = CalamineWorkbook.from_filelike(BytesIO(content))
        names = _list_candidate_sheets(workbook)
        paths = _find_sheet_paths(archive, names)
        _check_size(archive, paths)
        if sum(_count_cells(archive.read(path)) for path in paths) > MAX_CELL_COUNT:
            raise RecognitionError(DraftErrorCode.WORKBOOK_TOO_LARGE)
    return {name: _read_rows(workbook, name) for name in names}


def _is_shared_part(path: str) -> bool:
    return path.endswith((".xml", ".rels")) and not path.startswith("xl/worksheets/")


def _check_size(archive: ZipFile, paths: list[str]) -> None:
    if sum(archive.getinfo(path).file_size for path in paths) > MAX_XML_BYTES:
        raise RecognitionError(DraftErrorCode.WORKBOOK_TOO_LARGE)


def _list_candidate_sheets(workbook: CalamineWorkbook) -> list[str]:
    names = [
        sheet.name
        for sheet in workbook.sheets_metadata
        if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
    ]
    return [name for name in names if is_customer_sheet(name)] or names


def _find_sheet_paths(archive: ZipFile, names: list[str]) -> list[str]:
    relationships = ElementTree.fromstring(archive.read("xl/_rels/workbook.xml.rels"))
    targets_by_id = {element.attrib["Id"]: element.attrib["Target"] for element in relationships}
    sheets = ElementTree.fromstring(archive.read("xl/workbook.xml")).iterfind(".//{*}sheet")
    return [
        str(PurePosixPath("/xl", targets_by_id[value])).removeprefix("/")
        for sheet in sheets
        for attribute, value in sheet.items()
        if sheet.get("name") in names and attribute.endswith("}id")
    ]


def _count_cells(sheet_xml: bytes) -> int:
    references = _FILLED_CELL_REFERENCE.findall(sheet_xml)
    row_count = max((int(number) for _, number in references), default=0)
    column_names = {letters.decode() for letters, _ in references}
    column_indexes: list[int] = [xl_cell_to_rowcol(f"{name}1")[1] for name in column_names]
    return row_count * (max(column_indexes, default=0) + 1)


def _read_rows(workbook: CalamineWorkbook, sheet_name: str) -> list[Row]:
    sheet = workbook.get_sheet_by_name(sheet_name, load_merged_cells=False)
    records = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    return collect_rows(map(_format_cell, record) for record in records)


def _format_cell(value: object) -> str:
    match value:
        case float():
            return _format_number(value)
        case date():
            return value.strftime("%Y-%m-%d")
        case CellError():
            return value.value
        case _:
            return str(value)


def _format_number(value: float) -> str:
    # Six decimals drop the binary error of a formula, and keep a real third decimal.
    number = Decimal(repr(round(value, 6))).normalize()
    # With a fourth decimal, the point of 18.375 cannot be read as a thousands separator.
    return f"{number:.4f}" if number.as_tuple().exponent == -3 else f"{number:f}"
