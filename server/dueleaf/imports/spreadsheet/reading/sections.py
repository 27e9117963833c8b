"""Reads what a row takes from the rows above it: its customer, or its section."""

from bisect import bisect
from collections import Counter
from itertools import pairwise

from dueleaf.imports.mapping import ColumnRole
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.imports.spreadsheet.labels import (
    MONEY_LABELS,
    classify_header,
    has_supplier_word,
    is_customer_title,
    is_page_label,
)
from dueleaf.imports.spreadsheet.reading.layout import Layout
from dueleaf.imports.spreadsheet.reading.row_lines import RowLine
from dueleaf.imports.spreadsheet.reading.totals import Totals
from dueleaf.imports.spreadsheet.values import is_not_owed_remark
from dueleaf.imports.spreadsheet.words import has_digit, split_words


def flag_other_sections(layout: Layout, totals: Totals) -> list[RowLine]:
    """Flag the rows under a heading that starts another list, and return all but such headings."""
    headings = _find_block_titles(layout)
    if totals.closing_row:
        headings[totals.closing_row.number] = layout.get_text(totals.closing_row, ColumnRole.NAME)
    headings |= {
        item.row.number: item.line.name for item in totals.row_lines if _is_heading(item.line)
    }
    heading_numbers = sorted(headings)
    row_lines = [item for item in totals.row_lines if item.row.number not in headings]
    for item in row_lines:
        index = bisect(heading_numbers, item.row.number)
        heading = headings[heading_numbers[index - 1]] if index else None
        if heading and not is_customer_title(heading) and item.line.amount is not None:
            item.line.flag_for_review(ReviewReason.OTHER_SECTION, heading)
    return row_lines


def _find_block_titles(layout: Layout) -> dict[int, str]:
    """Return, by row number, each lone text above a new block of named rows."""
    table = layout.table
    header_cells = [row.cells for row in table.header_rows]
    title_words = [split_words(" ".join(row.cells)) for row in table.title_rows]
    titles = {}
    for index, row in enumerate(table.rows[1:-1], start=1):
        text, *other_texts = row.list_texts()
        if other_texts or is_page_label(text) or split_words(text) in title_words:
            continue
        previous, following = table.rows[index - 1], table.rows[index + 1]
        is_set_apart = previous.number + 1 < row.number == following.number - 1
        # Above rows without names, the text is their customer.
        last_row = table.rows[min(index + 1 + len(header_cells), len(table.rows) - 1)]
        has_names = all(layout.get_text(other, ColumnRole.NAME) for other in (following, last_row))
        if has_names and (is_set_apart or following.cells in header_cells):
            titles[row.number] = text
    return titles


def _is_heading(line: Line) -> bool:
    if line.review_reason is ReviewReason.AMOUNT_MISSING:
        return is_customer_title(line.name) or has_supplier_word(line.name)
    return _is_other_header(line)


def _is_other_header(line: Line) -> bool:
    text = line.review_text or ""
    is_text = line.review_reason is ReviewReason.AMOUNT_UNREADABLE and not has_digit(text)
    # "Sam, paid" is a customer's row.
    is_remark = is_not_owed_remark(text) and classify_header(line.name) is None
    return is_text and classify_header(text) in MONEY_LABELS and not is_remark


def continue_names(row_lines: list[RowLine]) -> list[RowLine]:
    """Give each row without a name the one above, if the list names each customer once."""
    name_counts = Counter(item.line.name for item in row_lines if item.line.name)
    if any(count > 1 for count in name_counts.values()):
        return row_lines
    headings = set()
    for previous, item in pairwise(row_lines):
        if not item.line.name:
            item.line.name = previous.line.name
            item.line.phone_e164 = item.line.phone_e164 or previous.line.phone_e164
            if previous.line.review_reason is ReviewReason.AMOUNT_MISSING:
                headings.add(previous)
    return [item for item in row_lines if item not in headings]
