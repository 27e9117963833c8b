"""Reads the rows of all tables of an HTML page as one sheet: reports start a table per page."""

from collections.abc import Iterator
from html.parser import HTMLParser

from dueleaf.imports.mapping import MAX_COLUMN_COUNT
from dueleaf.imports.spreadsheet.table import (
    MAX_CELL_COUNT,
    MAX_ROW_COUNT,
    MergedRange,
    Record,
    Workbook,
    check_size,
    collect_rows,
    fill_merged_cells,
)

_CHUNK_LENGTH = 500_000
_MAX_SPAN_DIGIT_COUNT = 7
# Outside a cell, each starts a row of one cell, as a title does in a sheet.
_TITLE_TAGS = ("caption", "h1", "h2", "h3", "h4", "p", "div", "span", "b")


def open_html(text: str) -> Workbook:
    check_size(text.count("<"), MAX_CELL_COUNT)
    parser = _TableParser()
    rows = collect_rows(parser.read_records(text))
    fill_merged_cells(rows, parser.merged_ranges)
    return Workbook([""], lambda _: rows)


def _parse_span(text: str | None, max_span: int) -> int:
    is_valid = text and text.isdecimal() and len(text) <= _MAX_SPAN_DIGIT_COUNT
    return min(max(int(text), 1), max_span) if text and is_valid else 1


class _TableParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.merged_ranges: list[MergedRange] = []
        self._records: list[Record] = []
        self._row_number = 0
        # The pieces of text of each cell of the open row, by column index.
        self._cells: dict[int, list[str]] = {}
        self._open_cell: list[str] | None = None
        # By column index, the number of the last row that a cell already occupies.
        self._occupied_row_numbers: dict[int, int] = {}

    def read_records(self, text: str) -> Iterator[Record]:
        for start in range(0, len(text), _CHUNK_LENGTH):
            self.feed(text[start : start + _CHUNK_LENGTH])
            yield from self._records
            self._records.clear()
        self.close()
        self._end_row()
        yield from self._records

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag == "tr":
            self._end_row()
            self._row_number += 1
        elif tag in ("td", "th"):
            self._start_cell(dict(attrs))
        elif tag in _TITLE_TAGS and self._open_cell is None:
            self.handle_starttag("tr", [])
            self._start_cell({})
        elif tag in ("br", "p", "div"):
            self.handle_data(" ")

    def handle_endtag(self, tag: str) -> None:
        if tag in ("td", "th", "tr", "table"):
            self._open_cell = None

    def handle_data(self, data: str) -> None:
        if self._open_cell is not None:
            self._open_cell.append(data)

    def _start_cell(self, attributes: dict[str, str | None]) -> None:
        index = next(reversed(self._cells), 0)
        while self._occupied_row_numbers.get(index, -1) >= self._row_number:
            index += 1
        check_size(index + 1, MAX_COLUMN_COUNT)
        row_count = _parse_span(attributes.get("rowspan"), MAX_ROW_COUNT)
        column_count = _parse_span(attributes.get("colspan"), MAX_COLUMN_COUNT)
        if (row_count, column_count) != (1, 1):
            self.merged_ranges.append(MergedRange(self._row_number, index, row_count, column_count))
        for covered_index in range(index, index + column_count):
            self._occupied_row_numbers[covered_index] = self._row_number + row_count - 1
        self._open_cell = self._cells[index] = []

    def _end_row(self) -> None:
        column_count = max(self._cells, default=-1) + 1
        cells = ["".join(self._cells.get(index, [])) for index in range(column_count)]
        self._records.append((self._row_number, cells))
        self._cells = {}
        self._open_cell = None
