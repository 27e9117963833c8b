"""Combines a row's amount, debit, credit and side cells into one signed amount."""

from dataclasses import dataclass
from decimal import Decimal

from dueleaf.core.money import MAX_AMOUNT
from dueleaf.imports.mapping import CATEGORY_ROLES, ColumnRole, RowKind
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.spreadsheet.amounts import CellAmount, has_other_currency, read_amounts
from dueleaf.imports.spreadsheet.reading.layout import Layout
from dueleaf.imports.spreadsheet.table import Row
from dueleaf.imports.spreadsheet.values import get_side_sign, normalize_value


@dataclass(frozen=True)
class RowAmount:
    """Either `value`, or the `problem` of the cell that holds `text`."""

    value: Decimal | None = None
    problem: ReviewReason | None = None
    text: str | None = None


def read_row_amounts(layout: Layout) -> list[RowAmount]:
    """Return what each row adds to its customer's debt, or its running balance if only that."""
    has_debits = bool(layout.indexes_by_role[ColumnRole.DEBIT])
    has_credits = bool(layout.indexes_by_role[ColumnRole.CREDIT])
    has_amounts = bool(layout.indexes_by_role[ColumnRole.AMOUNT])
    row_kind = layout.mapping.row_kind
    if has_amounts and has_debits and row_kind is RowKind.BALANCE:
        # Beside a debit column, the amount is the resulting balance.
        roles = [ColumnRole.AMOUNT]
    elif has_debits or (has_credits and row_kind is RowKind.RUNNING_BALANCE):
        roles = [ColumnRole.DEBIT, ColumnRole.CREDIT]
    else:
        roles = [ColumnRole.AMOUNT, ColumnRole.CREDIT]
    amounts = _sum_columns(layout, *roles)
    is_signed_by_column = has_credits and ColumnRole.DEBIT in roles
    return (
        amounts
        if is_signed_by_column
        else _apply_sides(layout, amounts, layout.mapping.credit_values)
    )


def read_running_balances(layout: Layout) -> list[RowAmount]:
    """A marker such as "Cr" is the balance's side, while "Payment" describes the row's change."""
    markers = [value for value in layout.mapping.credit_values if get_side_sign(value)]
    return _apply_sides(layout, _sum_columns(layout, ColumnRole.AMOUNT), markers)


def match_rows(layout: Layout, values: list[str]) -> list[bool]:
    """Return for each row whether a side or status cell holds one of `values`."""
    keys = set(map(normalize_value, values))
    indexes = [index for role in CATEGORY_ROLES for index in layout.indexes_by_role[role]]
    return [
        any(normalize_value(row.get_shown_text(index)) in keys for index in indexes)
        for row in layout.table.rows
    ]


def _sum_columns(layout: Layout, *roles: ColumnRole) -> list[RowAmount]:
    columns = {
        index: _read_column(layout, index)
        for role in roles
        for index in layout.indexes_by_role[role]
    }
    return [
        _sum_cells(row, {index: column[row_index] for index, column in columns.items()})
        for row_index, row in enumerate(layout.table.rows)
    ]


def _read_column(layout: Layout, index: int) -> list[CellAmount]:
    texts = [row.get_cell(index) for row in layout.table.rows]
    if has_other_currency(layout.table.headers[index], layout.context.currency):
        return [ReviewReason.OTHER_CURRENCY if text else None for text in texts]
    amounts = read_amounts(texts, layout.context.currency)
    if layout.mapping.column_roles[index] is not ColumnRole.CREDIT:
        return amounts
    # Beside the debits, some programs already write the credits with minus signs.
    has_debits = (
        layout.indexes_by_role[ColumnRole.DEBIT] or layout.indexes_by_role[ColumnRole.AMOUNT]
    )
    if has_debits and all(amount <= 0 for amount in amounts if isinstance(amount, Decimal)):
        return amounts
    return [-amount if isinstance(amount, Decimal) else amount for amount in amounts]


def _sum_cells(row: Row, amounts_by_index: dict[int, CellAmount]) -> RowAmount:
    values = []
    for index, amount in amounts_by_index.items():
        if isinstance(amount, ReviewReason):
            return RowAmount(problem=amount, text=row.get_cell(index))
        if amount is not None:
            values.append(amount)
    if not values:
        return RowAmount(problem=ReviewReason.AMOUNT_MISSING)
    total = sum(values, Decimal(0))
    if abs(total) > MAX_AMOUNT:
        return RowAmount(problem=ReviewReason.AMOUNT_UNREADABLE, text=str(total))
    return RowAmount(total)


def _apply_sides(
    layout: Layout, amounts: list[RowAmount], credit_values: list[str]
) -> list[RowAmount]:
    """A credit that already has a minus sign stays a credit."""
    credit_flags = match_rows(layout, credit_values)
    return [
        RowAmount(-abs(amount.value)) if is_credit and amount.value else amount
        for amount, is_credit in zip(amounts, credit_flags, strict=True)
    ]
