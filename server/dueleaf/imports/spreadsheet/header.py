"""Finds the header of a sheet, and splits the sheet at it."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import takewhile

from dueleaf.imports.spreadsheet.amounts import is_amount
from dueleaf.imports.spreadsheet.labels import MONEY_LABELS, NAME_LABELS, Label, classify_header
from dueleaf.imports.spreadsheet.table import Row
from dueleaf.imports.spreadsheet.words import has_digit, has_letter

# Among the rows that are not empty.
MAX_HEADER_INDEX = 30


@dataclass(frozen=True)
class Table:
    title_rows: list[Row]
    # At most two rows.
    header_rows: list[Row]
    # One for each column. Those of a two-row header are joined.
    headers: list[str]
    rows: list[Row]


def is_known_header(cells: Sequence[str]) -> bool:
    # "Customer 12" is a name, not the header of names.
    has_names = any(classify_header(text) in NAME_LABELS for text in cells if not has_digit(text))
    return has_names and any(classify_header(text) in MONEY_LABELS for text in cells)


def find_header_row_number(rows: list[Row], currency: str) -> int:
    """Return the number of the header's last row, or 0 if the sheet has no header."""
    top_rows = rows[:MAX_HEADER_INDEX]
    for index, row in enumerate(top_rows):
        if is_known_header(row.cells):
            has_second_row = index + 1 < len(rows) and _is_second_header_row(rows[index + 1], row)
            return rows[index + 1].number if has_second_row else row.number

    # Without known words, the header is the last of the widest rows above the first amounts.
    data_index = next(
        (index for index, row in enumerate(top_rows) if _is_data_row(row, currency)), 1
    )
    candidates = [row for row in top_rows[:data_index] if any(row.cells[1:])]
    header = max(reversed(candidates), key=lambda row: len(row.list_texts()), default=None)
    return header.number if header else 0


def split_table(rows: list[Row], header_row_number: int) -> Table:
    top_rows = [row for row in rows if row.number <= header_row_number]
    header_rows = top_rows[-2:] if _has_two_header_rows(top_rows) else top_rows[-1:]
    if not header_rows:
        top_rows = list(takewhile(lambda row: len(row.list_texts()) == 1, rows))
    title_count = len(top_rows) - len(header_rows)
    column_count = max(map(_count_columns, rows[title_count:]), default=0)
    return Table(
        title_rows=top_rows[:title_count],
        header_rows=header_rows,
        headers=[_join_header(header_rows, index) for index in range(column_count)],
        rows=rows[len(top_rows) :],
    )


def _count_columns(row: Row) -> int:
    return max(index for index, text in enumerate(row.cells) if text) + 1


def _is_data_row(row: Row, currency: str) -> bool:
    texts = row.list_texts()
    has_amount = any(is_amount(text, currency) for text in texts)
    return len(texts) > 1 and has_amount and any(map(has_letter, texts))


def _is_second_header_row(row: Row, first_row: Row) -> bool:
    """It has headers of amounts, such as "Debit" and "Credit", and no customer's name."""
    has_name = any(
        row.get_cell(index) and classify_header(text) in NAME_LABELS
        for index, text in enumerate(first_row.cells)
    )
    labels = [classify_header(text) for text in row.cells if has_letter(text)]
    return not has_name and sum(label in (*MONEY_LABELS, Label.AGE_BAND) for label in labels) > 1


def _has_two_header_rows(top_rows: list[Row]) -> bool:
    """The upper row belongs to the header if the lower one has gaps or repeats without it."""
    if len(top_rows) < 2:
        return False
    upper, lower = top_rows[-2:]
    if upper.number + 1 != lower.number or len(upper.list_texts()) < 2:
        return False
    has_gap = any(text and not lower.get_cell(index) for index, text in enumerate(upper.cells))
    return has_gap or len(set(lower.list_texts())) < len(lower.list_texts())


def _join_header(header_rows: list[Row], index: int) -> str:
    if len(header_rows) < 2:
        return header_rows[0].get_shown_text(index) if header_rows else ""
    upper, lower = header_rows
    group_text, text = upper.get_shown_text(index), lower.get_cell(index)
    # A CSV file has lost the merge that put one text above a debit and a credit column.
    if not group_text and index > 0 and classify_header(text) in (Label.DEBIT, Label.CREDIT):
        group_text = upper.get_cell(index - 1)
    return f"{group_text} {text}".strip()
