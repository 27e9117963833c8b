"""The form to which a CSV file and a worksheet are both reduced."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.schemas import MAX_LINE_COUNT

# The margin is for titles, headers and totals.
MAX_ROW_COUNT = MAX_LINE_COUNT + 1000
# Longer than any valid name, so that a name that was cut is still detected.
MAX_CELL_LENGTH = 200

# Control characters, zero-width spaces and direction marks. Joiners belong to the spelling.
_INVISIBLE_CHARACTER = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)


@dataclass(frozen=True)
class Row:
    # From 1, as a spreadsheet program shows it.
    number: int
    cells: list[str]

    def get_cell(self, index: int | None) -> str:
        """Return "" for a column that the table or this row lacks."""
        return self.cells[index] if index is not None and index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    rows: list[Row]
    # None for a worksheet.
    delimiter: str | None = None


def collect_rows(records: Iterable[Iterable[str]]) -> list[Row]:
    """Return the records that are not empty. It stops reading at `MAX_ROW_COUNT`."""
    rows = []
    for number, record in enumerate(records, start=1):
        cells = [_clean_cell(text) if text else "" for text in record]
        if any(cells):
            rows.append(Row(number, cells))
        if len(rows) > MAX_ROW_COUNT:
            raise RecognitionError(DraftErrorCode.TOO_MANY_ROWS)
    return rows


def _clean_cell(text: str) -> str:
    words = _INVISIBLE_CHARACTER.sub("", text).split()
    return unicodedata.normalize("NFC", " ".join(words)[:MAX_CELL_LENGTH])
