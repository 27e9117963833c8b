import csv
from collections.abc import Iterator
from io import StringIO

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.header import MAX_HEADER_INDEX, Table, is_known_header
from dueleaf.imports.spreadsheet.table import Record, Workbook, check_size, collect_rows

# The comma is last, because it also occurs inside the numbers of the other dialects.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 50_000
# A line is split into cells before they can be counted.
MAX_LINE_LENGTH = 1_000_000


def open_csv(text: str) -> Workbook:
    delimiter = _choose_delimiter(text)
    rows = collect_rows(_read_records(text, delimiter))
    return Workbook([""], lambda _: rows, is_comma_separated=delimiter == ",")


def check_alignment(table: Table) -> None:
    """Refuse a row that an unquoted comma has split: "Sam,1,340.50" is not a balance of 1."""
    # A row of one cell is a note, such as a report's footer.
    min_width = min((len(row.cells) for row in table.rows if len(row.cells) > 1), default=1)
    column_count = max((len(row.cells) for row in table.header_rows), default=min_width)
    for row in table.rows:
        if any(row.cells[column_count:]) or len(row.cells) > max(column_count, min_width):
            raise RecognitionError(DraftErrorCode.ROW_MISALIGNED, row.number)


def _choose_delimiter(text: str) -> str:
    """`csv.Sniffer` is misled by a title row and by decimal commas."""
    lines = [line for line in text[:SAMPLE_LENGTH].splitlines() if line.strip()][:MAX_HEADER_INDEX]
    for delimiter in DELIMITERS:
        if any(map(is_known_header, csv.reader(lines, delimiter=delimiter))):
            return delimiter
    lines_with_numbers = [line for line in lines if any(map(str.isdecimal, line))]
    for delimiter in DELIMITERS:
        if sum(delimiter in line for line in lines_with_numbers) > len(lines_with_numbers) / 2:
            return delimiter
    return ","


def _read_lines(text: str) -> Iterator[str]:
    for line in StringIO(text, newline=None):
        check_size(len(line), MAX_LINE_LENGTH)
        yield line


def _read_records(text: str, delimiter: str) -> Iterator[Record]:
    # Without `strict`, an unclosed quote would silently swallow all later rows.
    reader = csv.reader(_read_lines(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            # "sep=;" tells Excel the delimiter.
            if cells[:1] != ["sep="]:
                yield row_number, cells
    except csv.Error as error:
        raise RecognitionError(DraftErrorCode.ROW_MISALIGNED, row_number + 1) from error
