import csv
from collections.abc import Iterator
from io import StringIO

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.spreadsheet.layout import MAX_HEADER_INDEX, Layout, find_header_index
from dueleaf.imports.spreadsheet.table import Table, collect_rows

# The comma is last, because it also occurs inside the numbers of the other dialects.
DELIMITERS = "\t;|,"
SAMPLE_LENGTH = 50_000


def read_csv_table(content: bytes) -> Table:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise RecognitionError(DraftErrorCode.ENCODING_UNSUPPORTED) from error
    delimiter = _choose_delimiter(text)
    return Table(collect_rows(_read_records(text, delimiter)), delimiter)


def check_alignment(layout: Layout) -> None:
    """Refuse a row that an unquoted comma has split: "Sam,1,340.50" is not a balance of 1."""
    min_width = min(len(row.cells) for row in layout.rows)
    if layout.header:
        column_count = len(layout.header.cells)
    else:
        # A row of one cell is a note, such as a report's footer.
        column_count = min(len(row.cells) for row in layout.rows if len(row.cells) > 1)
    for row in layout.rows:
        if any(row.cells[column_count:]) or len(row.cells) > max(column_count, min_width):
            raise RecognitionError(DraftErrorCode.ROW_MISALIGNED, row.number)


def _choose_delimiter(text: str) -> str:
    """`csv.Sniffer` is misled by a title row and by decimal commas."""
    lines = [line for line in text[:SAMPLE_LENGTH].splitlines() if line.strip()][:MAX_HEADER_INDEX]
    for delimiter in DELIMITERS:
        if find_header_index(collect_rows(csv.reader(lines, delimiter=delimiter))) is not None:
            return delimiter
    for delimiter in DELIMITERS:
        if sum(delimiter in line for line in lines) > len(lines) / 2:
            return delimiter
    return ","


def _read_records(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, an unclosed quote would silently swallow all later rows.
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    record_count = 0
    try:
        for record in reader:
            record_count += 1
            yield record
    except csv.Error as error:
        raise RecognitionError(DraftErrorCode.ROW_MISALIGNED, record_count + 1) from error
