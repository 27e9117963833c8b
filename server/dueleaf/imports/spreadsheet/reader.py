"""Turns an XLSX or CSV file into lines. It is CPU-bound: run it in a process.

What affects a whole column refuses the file. What affects one row flags its line.
"""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from dueleaf.core.fields import MAX_NAME_LENGTH
from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import MAX_LINE_COUNT, Line
from dueleaf.imports.spreadsheet.balances import read_balances
from dueleaf.imports.spreadsheet.csv_file import check_alignment, read_csv_table
from dueleaf.imports.spreadsheet.dates import read_dates
from dueleaf.imports.spreadsheet.labels import is_other_currency, is_paid_label
from dueleaf.imports.spreadsheet.layout import Layout, find_layout
from dueleaf.imports.spreadsheet.phones import get_timezone_country, parse_phone
from dueleaf.imports.spreadsheet.table import Row
from dueleaf.imports.spreadsheet.totals import remove_totals
from dueleaf.imports.spreadsheet.workbook import read_workbook_table
from dueleaf.parsing.customers import CustomerMatcher, KnownCustomer
from dueleaf.parsing.names import normalize_name

ZIP_SIGNATURE = b"PK\x03\x04"


def read_spreadsheet(
    content: bytes, customers: Sequence[KnownCustomer], currency: str, timezone: str, today: date
) -> list[Line]:
    """Return at least one line, or raise `RecognitionError`."""
    is_csv = not content.startswith(ZIP_SIGNATURE)
    table = read_csv_table(content) if is_csv else read_workbook_table(content)
    layout = find_layout(table.rows, currency)
    if table.delimiter == ",":
        check_alignment(layout)

    country = get_timezone_country(timezone)
    balances = read_balances(layout, currency)
    dates = read_dates(layout, today, country)
    row_lines = [
        (row, _build_line(layout, row, balance, occurred_on, country))
        for row, balance, occurred_on in zip(layout.rows, balances, dates, strict=True)
        if _is_data_row(layout, row)
    ]
    row_lines = remove_totals(row_lines)
    if not row_lines:
        raise RecognitionError(DraftErrorCode.NO_ROWS)
    if len(row_lines) > MAX_LINE_COUNT:
        raise RecognitionError(DraftErrorCode.TOO_MANY_ROWS)

    _flag_other_currencies(layout, row_lines, currency)
    _flag_repeated_names(layout, row_lines)
    lines = [line for _, line in row_lines]
    _match_customers(lines, customers)
    return lines


def _get_name(layout: Layout, row: Row) -> str:
    return " ".join(filter(None, map(row.get_cell, layout.name_indexes)))


def _has_digit(text: str) -> bool:
    return any(map(str.isdecimal, text))


def _is_data_row(layout: Layout, row: Row) -> bool:
    """False for a header that is repeated on each page, and for a row of units."""
    if layout.header and row.cells == layout.header.cells:
        return False
    has_name = any(map(str.isalnum, _get_name(layout, row)))
    return has_name or _has_digit(row.get_cell(layout.balance_index))


def _build_line(
    layout: Layout, row: Row, balance: Decimal | None, occurred_on: date | None, country: str | None
) -> Line:
    name = _get_name(layout, row)
    phone_texts = list(filter(_has_digit, map(row.get_cell, layout.phone_indexes)))
    phone = next(filter(None, (parse_phone(text, country) for text in phone_texts)), None)
    line = Line(
        name=name[:MAX_NAME_LENGTH], amount=balance, phone_e164=phone, occurred_on=occurred_on
    )

    balance_text = row.get_cell(layout.balance_index)
    date_text = row.get_cell(layout.date_index)
    paid_label = next((text for text in row.cells if text != name and is_paid_label(text)), None)
    if not balance_text:
        line.flag_for_review(ReviewReason.AMOUNT_MISSING)
    elif balance is None:
        line.flag_for_review(ReviewReason.AMOUNT_UNREADABLE, balance_text)
    elif not any(map(str.isalpha, name)) or len(name) > MAX_NAME_LENGTH:
        line.flag_for_review(ReviewReason.NAME_UNREADABLE)
    elif paid_label and balance > 0:
        line.flag_for_review(ReviewReason.MARKED_PAID, paid_label)
    elif occurred_on is None and any(map(str.isalnum, date_text)):
        line.flag_for_review(ReviewReason.DATE_UNREADABLE, date_text)
    elif phone is None and phone_texts:
        line.flag_for_review(ReviewReason.PHONE_UNREADABLE, phone_texts[0])
    return line


def _flag_other_currencies(
    layout: Layout, row_lines: list[tuple[Row, Line]], currency: str
) -> None:
    for row, line in row_lines:
        for text in row.cells:
            if text not in line.name and is_other_currency(text, currency):
                line.amount = None
                balance_text = row.get_cell(layout.balance_index)
                line.flag_for_review(ReviewReason.AMOUNT_UNREADABLE, f"{balance_text} {text}")


def _flag_repeated_names(layout: Layout, row_lines: list[tuple[Row, Line]]) -> None:
    """Lines with one name are summed, which is wrong for two people and for a running balance."""
    groups = defaultdict(list)
    for row, line in row_lines:
        groups[normalize_name(line.name)].append((row, line))
    for group in groups.values():
        phones = {line.phone_e164 for _, line in group} - {None}
        numbers = {row.get_cell(layout.customer_number_index) for row, _ in group} - {""}
        unflagged_lines = [line for _, line in group if not line.needs_review]
        for line in unflagged_lines:
            if len(phones) > 1 or len(numbers) > 1:
                line.flag_for_review(ReviewReason.SHARED_NAME)
            elif len(group) > 1 and layout.has_transaction_columns:
                line.flag_for_review(ReviewReason.REPEATED_BALANCE)


def _match_customers(lines: list[Line], customers: Sequence[KnownCustomer]) -> None:
    matches = CustomerMatcher(customers).match_full_names([line.name for line in lines])
    for line, match in zip(lines, matches, strict=True):
        line.matched_customer_id = match.customer_id
        if match.customer_id is None:
            line.suggested_customer_ids = list(match.suggested_customer_ids)
        if line.suggested_customer_ids and not line.needs_review:
            line.flag_for_review(ReviewReason.SIMILAR_NAME)
