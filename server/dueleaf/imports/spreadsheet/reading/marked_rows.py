"""Flags the rows whose formatting may say that they are paid, cancelled or a credit."""

from dueleaf.imports.mapping import MONEY_ROLES, ColumnRole, RowKind
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.spreadsheet.marks import COMMENTED, HIDDEN, NO_MARKS, STRUCK_OUT, Marks
from dueleaf.imports.spreadsheet.reading.layout import Layout
from dueleaf.imports.spreadsheet.reading.row_lines import RowLine, flag_unflagged

_ALWAYS_SIGNIFICANT_MARKS = HIDDEN | STRUCK_OUT | COMMENTED
# Fewer rows can alternate by chance.
_MIN_BANDED_ROW_COUNT = 8


def flag_marked_rows(layout: Layout, row_lines: list[RowLine]) -> None:
    # A running balance proves that each row counts.
    if layout.mapping.row_kind is RowKind.RUNNING_BALANCE:
        return
    marks = {item: _get_marks(layout, item) for item in row_lines if item.line.amount}
    band_marks = _find_band_marks(list(marks.values()))
    for is_credit in (False, True):
        items = [item for item in marks if ((item.line.amount or 0) < 0) is is_credit]
        # A colour that all credits have, or all debts, only repeats their sign.
        shared_marks = _intersect_marks([marks[item] for item in items])
        explained_marks = (band_marks | shared_marks) - _ALWAYS_SIGNIFICANT_MARKS
        marked_items = [item for item in items if marks[item] - explained_marks]
        flag_unflagged(marked_items, ReviewReason.MARKED_ROW)


def _get_marks(layout: Layout, item: RowLine) -> Marks:
    roles = (ColumnRole.NAME, *MONEY_ROLES)
    indexes = [index for role in roles for index in layout.indexes_by_role[role]]
    return NO_MARKS.union(*(item.row.marks.get(index, NO_MARKS) for index in indexes))


def _intersect_marks(row_marks: list[Marks]) -> Marks:
    return frozenset.intersection(*row_marks) if row_marks else NO_MARKS


def _find_band_marks(row_marks: list[Marks]) -> Marks:
    """Return the marks that exactly every second row has."""
    if len(row_marks) < _MIN_BANDED_ROW_COUNT:
        return NO_MARKS
    even, odd = row_marks[::2], row_marks[1::2]
    return _intersect_marks(even).difference(*odd) | _intersect_marks(odd).difference(*even)
