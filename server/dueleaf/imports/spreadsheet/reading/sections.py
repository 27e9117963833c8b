"""Reads what a row takes from the rows above it: its customer, or its section."""

from collections import Counter
from itertools import pairwise

from dueleaf.imports.mapping import RowKind
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.imports.spreadsheet.labels import (
    MONEY_LABELS,
    classify_header,
    has_supplier_word,
    is_customer_title,
)
from dueleaf.imports.spreadsheet.reading.row_lines import RowLine
from dueleaf.imports.spreadsheet.reading.totals import Totals
from dueleaf.imports.spreadsheet.values import is_not_owed_remark
from dueleaf.imports.spreadsheet.words import has_digit


def flag_other_sections(totals: Totals, row_kind: RowKind) -> list[RowLine]:
    """Flag the rows under a heading that starts another list, and return all but such headings."""
    # Groups of transactions have a total each, so only a list of balances ends with its total.
    can_end = row_kind is RowKind.BALANCE and totals.closing_row_numbers
    end_row_number = totals.closing_row_numbers[-1] if can_end else None
    heading = None
    kept = []
    for item in totals.row_lines:
        line = item.line
        is_title = line.review_reason is ReviewReason.AMOUNT_MISSING
        is_past_end = end_row_number is not None and item.row.number > end_row_number
        if is_title and is_customer_title(line.name):
            heading = None
        elif _is_other_header(line) or (is_title and (is_past_end or has_supplier_word(line.name))):
            heading = line.name
        else:
            if heading and line.amount is not None:
                line.flag_for_review(ReviewReason.OTHER_SECTION, heading)
            kept.append(item)
    return kept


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
