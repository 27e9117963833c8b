"""Builds the line of each row on its own."""

import re
from dataclasses import dataclass
from itertools import filterfalse

from dueleaf.core.fields import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from dueleaf.imports.mapping import CATEGORY_ROLES, ColumnRole, RowKind
from dueleaf.imports.models import LineKind, ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.imports.spreadsheet.amounts import is_amount, is_other_currency
from dueleaf.imports.spreadsheet.dates import read_due_date, read_past_date
from dueleaf.imports.spreadsheet.labels import Label, is_opening_note
from dueleaf.imports.spreadsheet.phones import choose_phone
from dueleaf.imports.spreadsheet.reading.layout import Layout
from dueleaf.imports.spreadsheet.reading.row_amounts import RowAmount
from dueleaf.imports.spreadsheet.table import Row
from dueleaf.imports.spreadsheet.values import is_ditto, is_not_owed_remark, is_partial_remark
from dueleaf.imports.spreadsheet.words import has_digit, has_letter

# A cheque needs a bank, and many lists name none.
UNKNOWN_BANK = "—"
_MAX_CHEQUE_NUMBER_LENGTH = 40
_REMARK_SEPARATOR = re.compile(r"[()\[\]*]| [-–—] ")
_REMARK_ROLES = (None, ColumnRole.NOTE, ColumnRole.STATUS)


@dataclass(frozen=True, eq=False)
class RowLine:
    row: Row
    line: Line


def build_row_line(layout: Layout, row: Row, amount: RowAmount) -> RowLine:
    name = " ".join(filterfalse(is_ditto, layout.list_texts(row, ColumnRole.NAME)))
    date_text = layout.get_text(row, ColumnRole.DATE)
    line = Line(
        kind=_get_line_kind(layout, row),
        name=name[:MAX_NAME_LENGTH],
        amount=amount.value,
        note=_get_note(layout, row)[:MAX_NOTE_LENGTH] or None,
        occurred_on=read_past_date(date_text, layout.mapping.date_order, layout.context.today),
    )
    _set_phone(layout, row, line)
    if line.kind is LineKind.CHEQUE:
        _set_cheque_fields(layout, row, line)

    # A later flag replaces an earlier one, so the most serious comes last.
    if line.occurred_on is None and any(map(str.isalnum, date_text)):
        line.flag_for_review(ReviewReason.DATE_UNREADABLE, date_text)
    if remark := _find_not_owed_remark(layout, row, line) or _find_noted_number(layout, row):
        line.flag_for_review(ReviewReason.MARKED_PAID, remark)
    if name and (not has_letter(name) or len(name) > MAX_NAME_LENGTH):
        line.flag_for_review(ReviewReason.NAME_UNREADABLE)
    if amount.problem:
        line.flag_for_review(amount.problem, amount.text)
    elif currency_text := _find_other_currency(layout, row):
        line.flag_for_review(ReviewReason.OTHER_CURRENCY, f"{line.amount} {currency_text}")
        line.amount = None
    return RowLine(row, line)


def flag_unflagged(row_lines: list[RowLine], reason: ReviewReason) -> None:
    for item in row_lines:
        if not item.line.needs_review:
            item.line.flag_for_review(reason)


def _get_line_kind(layout: Layout, row: Row) -> LineKind:
    if layout.mapping.row_kind is RowKind.CHEQUE:
        return LineKind.CHEQUE
    if layout.mapping.row_kind is RowKind.BALANCE:
        return LineKind.BALANCE
    texts = layout.list_texts(row, ColumnRole.NOTE, ColumnRole.SIDE)
    return LineKind.BALANCE if any(map(is_opening_note, texts)) else LineKind.TRANSACTION


def _get_note(layout: Layout, row: Row) -> str:
    """A column of details that serves as the side is still the note."""
    details = layout.get_labelled_text(row, Label.ITEM)
    is_side = details in layout.list_texts(row, *CATEGORY_ROLES)
    return " · ".join(layout.list_texts(row, ColumnRole.NOTE)) or (details if is_side else "")


def _set_phone(layout: Layout, row: Row, line: Line) -> None:
    texts = list(filter(has_digit, layout.list_texts(row, ColumnRole.PHONE)))
    line.phone_e164 = choose_phone(texts, layout.context.country)
    if texts and line.phone_e164 is None:
        # Only a notice: the balance is right without the phone.
        line.review_reason = ReviewReason.PHONE_UNREADABLE
        line.review_text = texts[0]


def _set_cheque_fields(layout: Layout, row: Row, line: Line) -> None:
    due_text = layout.get_text(row, ColumnRole.DUE_DATE)
    number = layout.get_text(row, ColumnRole.CHEQUE_NUMBER)
    line.bank = layout.get_text(row, ColumnRole.BANK)[:MAX_NAME_LENGTH] or UNKNOWN_BANK
    line.cheque_number = number if 0 < len(number) <= _MAX_CHEQUE_NUMBER_LENGTH else None
    line.due_date = read_due_date(due_text, layout.mapping.date_order, layout.context.today)
    if line.amount and layout.indexes_by_role[ColumnRole.CREDIT]:
        line.amount = -line.amount
    if not (line.cheque_number and line.due_date and line.amount and line.amount > 0):
        line.flag_for_review(ReviewReason.CHEQUE_INCOMPLETE)


def _find_not_owed_remark(layout: Layout, row: Row, line: Line) -> str | None:
    """Return a cell that contradicts a debt, and that the mapping does not account for."""
    if line.kind is LineKind.CHEQUE or line.amount is None or line.amount <= 0:
        return None
    settings = [row.get_cell(index) for index in layout.indexes_by_label[Label.IRRELEVANT]]
    _, *name_remarks = _REMARK_SEPARATOR.split(line.name)
    texts = layout.list_texts(row, *_REMARK_ROLES, ColumnRole.PHONE) + name_remarks
    for text in filter(has_letter, texts):
        is_in_balance = layout.indexes_by_label[Label.BALANCE] and is_partial_remark(text)
        if text not in settings and is_not_owed_remark(text) and not is_in_balance:
            return text
    if layout.indexes_by_label[Label.BALANCE] or layout.indexes_by_role[ColumnRole.CREDIT]:
        return None
    # With neither a balance nor the amount paid, a date under "Paid on" settles the row.
    for index in (
        layout.indexes_by_label[Label.PAYMENT_DATE] + layout.indexes_by_label[Label.CREDIT]
    ):
        text = row.get_cell(index)
        is_unused = layout.mapping.column_roles[index] is None
        if is_unused and has_digit(text) and not is_amount(text, layout.context.currency):
            return f"{layout.table.headers[index]} {text}"
    return None


def _find_noted_number(layout: Layout, row: Row) -> str | None:
    """Return a note that is not imported and that may change the amount, as "gave 200"."""
    indexes = set(layout.indexes_by_label[Label.NOTE]) & set(layout.indexes_by_role[None])
    return next(filter(has_digit, map(row.get_cell, sorted(indexes))), None)


def _find_other_currency(layout: Layout, row: Row) -> str | None:
    texts = layout.list_texts(row, *_REMARK_ROLES, ColumnRole.SIDE)
    currency = layout.context.currency
    return next(
        (text for text in texts if not has_digit(text) and is_other_currency(text, currency)), None
    )
