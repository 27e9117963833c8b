"""The form to which every file format is reduced."""

import re
import unicodedata
from bisect import bisect_left, bisect_right
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass, field

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.mapping import MAX_CELL_LENGTH, MAX_COLUMN_COUNT
from dueleaf.imports.schemas import MAX_LINE_COUNT
from dueleaf.imports.spreadsheet.marks import Marks

# The margin is for titles, headers and totals.
MAX_ROW_COUNT = MAX_LINE_COUNT + 1000
MAX_CELL_COUNT = 2_000_000
# Uncompressed. The customers sheet of a backup with 10,000 customers takes about 7 MB.
MAX_XML_BYTES = 32_000_000

# Control characters, zero-width spaces, direction marks and lone surrogates. Joiners belong to
# the spelling.
_INVISIBLE_CHARACTER = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff\ufeff]"
)

# A row's number and its cells.
Record = tuple[int, Sequence[str]]


@dataclass(frozen=True)
class Row:
    # From 1, as a spreadsheet program shows it.
    number: int
    cells: list[str]
    # By column index, the text of each merged range that covers a cell but starts elsewhere.
    merged_cells: dict[int, str] = field(default_factory=dict)
    # By column index, for filled cells.
    marks: dict[int, Marks] = field(default_factory=dict)

    def get_cell(self, index: int) -> str:
        """Return the cell's own text, so that a merged amount counts once."""
        return self.cells[index] if index < len(self.cells) else ""

    def get_shown_text(self, index: int) -> str:
        return self.get_cell(index) or self.merged_cells.get(index, "")

    def list_texts(self) -> list[str]:
        return [text for text in self.cells if text]


@dataclass(frozen=True)
class MergedRange:
    row_number: int
    column_index: int
    row_count: int
    column_count: int


@dataclass(frozen=True)
class Workbook:
    # Of the visible sheets. A text file has one sheet, without a name.
    sheet_names: list[str]
    read_sheet: Callable[[int], list[Row]]
    is_comma_separated: bool = False


def check_size(size: int, max_size: int) -> None:
    if size > max_size:
        raise RecognitionError(DraftErrorCode.WORKBOOK_TOO_LARGE)


def collect_rows(records: Iterable[Record]) -> list[Row]:
    """Return the records that are not empty. It stops at the first one past `MAX_ROW_COUNT`."""
    rows: list[Row] = []
    cell_count = 0
    for number, texts in records:
        if not any(texts):
            continue
        if any(texts[MAX_COLUMN_COUNT:]):
            raise RecognitionError(DraftErrorCode.WORKBOOK_TOO_LARGE)
        cells = [_clean_cell(text) if text else "" for text in texts[:MAX_COLUMN_COUNT]]
        cell_count += len(cells)
        check_size(cell_count, MAX_CELL_COUNT)
        if any(cells):
            rows.append(Row(number, cells))
        if len(rows) > MAX_ROW_COUNT:
            break
    return rows


def fill_merged_cells(rows: list[Row], merged_ranges: Iterable[MergedRange]) -> None:
    numbers = [row.number for row in rows]
    cell_count = 0
    for merged in merged_ranges:
        last_number = merged.row_number + merged.row_count - 1
        covered_rows = rows[
            bisect_left(numbers, merged.row_number) : bisect_right(numbers, last_number)
        ]
        if not covered_rows or covered_rows[0].number != merged.row_number:
            continue
        end_index = min(merged.column_index + merged.column_count, MAX_COLUMN_COUNT)
        text = covered_rows[0].get_cell(merged.column_index)
        texts_by_index = dict.fromkeys(range(merged.column_index, end_index), text)
        cell_count += len(covered_rows) * len(texts_by_index)
        check_size(cell_count, MAX_CELL_COUNT)
        for row in covered_rows:
            row.merged_cells.update(texts_by_index)


def _clean_cell(text: str) -> str:
    # The first slice bounds the work on a huge cell. Its factor allows for removed whitespace.
    words = _INVISIBLE_CHARACTER.sub("", text[: 4 * MAX_CELL_LENGTH]).split()
    return unicodedata.normalize("NFC", " ".join(words))[:MAX_CELL_LENGTH]
