from collections.abc import Iterable, Iterator, Sequence
from contextlib import contextmanager
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from pathlib import Path

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from dueleaf.core.i18n import LocalizedText
from dueleaf.tenancy.models import Business
from dueleaf.workbooks.labels import ITEM, SUMMARY, VALUE, VALUE_LABELS, Column

# Excel's limit, less the header. XlsxWriter drops later rows without an error.
MAX_ROWS_PER_SHEET = 1_048_575
HEADER_HEIGHT_POINTS = 24

CellValue = str | bool | int | Decimal | date | datetime | None


class WorkbookWriter:
    """Writes tables in the business's language, direction and time zone."""

    def __init__(self, workbook: Workbook, business: Business) -> None:
        self._workbook = workbook
        self._business = business
        # Excel would align each text by its own script, and a column can mix three.
        start = {"align": "right" if business.language.is_right_to_left else "left"}
        self._header_format = workbook.add_format(
            start | {"bold": True, "color": "white", "bg_color": "#15803D", "valign": "vcenter"}
        )
        # `quote_prefix` keeps "=2+3" and "000417" as text even after the cell is edited.
        self._text_format = workbook.add_format(start | {"quote_prefix": True})
        self._date_format = workbook.add_format(start | {"num_format": "dd/mm/yyyy"})
        self._time_format = workbook.add_format(start | {"num_format": "dd/mm/yyyy hh:mm"})
        self._integer_format = workbook.add_format(start)
        self._amount_format = workbook.add_format({"num_format": "#,##0.00_)"})

    def write_summary(self, values: Iterable[tuple[LocalizedText, CellValue]]) -> None:
        rows = [(label.render(self._business.language), value) for label, value in values]
        self.write_table(SUMMARY, [ITEM, VALUE], rows)

    def write_table(
        self, title: LocalizedText, columns: Sequence[Column], rows: Iterable[Sequence[CellValue]]
    ) -> None:
        """Write `rows` on a new sheet, and on further ones if they exceed Excel's limit."""
        sheet_name = title.render(self._business.language)
        sheet = self._add_sheet(sheet_name, columns)
        row_index = 0
        for row_count, row in enumerate(rows):
            if row_index == MAX_ROWS_PER_SHEET:
                sheet.autofilter(0, 0, row_index, len(columns) - 1)
                sheet_number = row_count // MAX_ROWS_PER_SHEET + 1
                sheet = self._add_sheet(f"{sheet_name} {sheet_number}", columns)
                row_index = 0
            row_index += 1
            for column_index, value in enumerate(row):
                self._write_cell(sheet, row_index, column_index, value)
        sheet.autofilter(0, 0, row_index, len(columns) - 1)

    def _add_sheet(self, name: str, columns: Sequence[Column]) -> Worksheet:
        language = self._business.language
        sheet = self._workbook.add_worksheet(name)
        if language.is_right_to_left:
            sheet.right_to_left()
        sheet.freeze_panes(1, 0)
        sheet.ignore_errors({"number_stored_as_text": "A1:XFD1048576"})
        sheet.set_row(0, HEADER_HEIGHT_POINTS)
        for index, column in enumerate(columns):
            sheet.set_column(index, index, column.width)
            sheet.write_string(0, index, column.render(language), self._header_format)
        return sheet

    def _write_cell(self, sheet: Worksheet, row: int, column: int, value: CellValue) -> None:
        """Choose the method by type: `sheet.write` would turn text into formulas and links."""
        match value:
            case None | "":
                pass
            case StrEnum() | bool():
                label = VALUE_LABELS[value].render(self._business.language)
                sheet.write_string(row, column, label, self._text_format)
            case str():
                sheet.write_string(row, column, value, self._text_format)
            case Decimal():
                sheet.write_number(row, column, value, self._amount_format)
            case int():
                sheet.write_number(row, column, value, self._integer_format)
            case datetime():
                local_time = self._business.to_local_time(value).replace(microsecond=0, tzinfo=None)
                sheet.write_datetime(row, column, local_time, self._time_format)
            case date():
                sheet.write_datetime(row, column, value, self._date_format)


@contextmanager
def open_workbook(output_path: Path, business: Business) -> Iterator[WorkbookWriter]:
    # With `tmpdir`, the caller's cleanup also removes the partial files of a killed process.
    with Workbook(output_path, {"constant_memory": True, "tmpdir": output_path.parent}) as workbook:
        yield WorkbookWriter(workbook, business)
