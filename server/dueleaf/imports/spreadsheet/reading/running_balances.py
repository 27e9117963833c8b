"""Turns each customer's running balance into lines that add up to the latest one."""

from datetime import date
from decimal import Decimal

from dueleaf.imports.mapping import ColumnRole
from dueleaf.imports.models import LineKind, ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.imports.spreadsheet.reading.layout import Layout
from dueleaf.imports.spreadsheet.reading.repeats import group_by_name
from dueleaf.imports.spreadsheet.reading.row_amounts import RowAmount, read_running_balances
from dueleaf.imports.spreadsheet.reading.row_lines import RowLine

# By row number.
Balances = dict[int, RowAmount]


def resolve_running_balances(layout: Layout, row_lines: list[RowLine]) -> list[RowLine]:
    """The amounts of `row_lines` are the changes, if the file has columns for them."""
    row_numbers = [row.number for row in layout.table.rows]
    balances = dict(zip(row_numbers, read_running_balances(layout), strict=True))
    roles = layout.indexes_by_role
    has_changes = bool(roles[ColumnRole.DEBIT] or roles[ColumnRole.CREDIT])
    resolved = [item for item in row_lines if not item.line.name]
    for group in group_by_name(row_lines):
        history = _build_history(group, balances) if has_changes else None
        resolved += history or [
            _keep_latest(group, balances, _is_newest_first(row_lines), has_changes)
        ]
    return sorted(resolved, key=lambda item: item.row.number)


def _is_newest_first(row_lines: list[RowLine]) -> bool:
    first_date, last_date = row_lines[0].line.occurred_on, row_lines[-1].line.occurred_on
    return bool(first_date and last_date and first_date > last_date)


def _build_history(group: list[RowLine], balances: Balances) -> list[RowLine] | None:
    """Return the changes after an opening balance, or None if they do not give the balances."""
    for items in (group, group[::-1]):
        opening = _find_opening_balance(items, balances)
        if opening is None:
            continue
        first = items[0]
        changes = [item for item in items if item.line.amount]
        if changes and opening == 0:
            return changes
        values = first.line.model_dump(include={"name", "phone_e164", "occurred_on"})
        opening_line = Line(kind=LineKind.BALANCE, amount=opening, **values)
        if first.line.review_reason is ReviewReason.OTHER_SECTION:
            opening_line.flag_for_review(ReviewReason.OTHER_SECTION, first.line.review_text)
        return [RowLine(first.row, opening_line), *changes]
    return None


def _find_opening_balance(items: list[RowLine], balances: Balances) -> Decimal | None:
    """Return the one balance from which the changes of `items` lead to each of their balances."""
    openings = set()
    change_total = Decimal(0)
    for item in items:
        if item.line.amount is None and item.line.review_reason is not ReviewReason.AMOUNT_MISSING:
            return None
        change_total += item.line.amount or 0
        if (balance := balances[item.row.number].value) is not None:
            openings.add(balance - change_total)
    return openings.pop() if len(openings) == 1 else None


def _keep_latest(
    group: list[RowLine], balances: Balances, is_newest_first: bool, has_changes: bool
) -> RowLine:
    newest_first = group if is_newest_first else group[::-1]
    latest = newest_first[0]
    if all(item.line.occurred_on for item in group):
        latest = max(newest_first, key=lambda item: item.line.occurred_on or date.min)
    latest.line.kind = LineKind.BALANCE
    latest.line.note = None
    if has_changes and latest.line.review_reason is not ReviewReason.OTHER_CURRENCY:
        latest.line.amount = balances[latest.row.number].value
        latest.line.flag_for_review(ReviewReason.BALANCE_MISMATCH)
    return latest
