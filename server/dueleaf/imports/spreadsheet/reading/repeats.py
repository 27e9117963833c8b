"""Flags the rows that would wrongly be added up under one name."""

from collections import defaultdict

from dueleaf.imports.keys import get_name_key
from dueleaf.imports.mapping import RowKind
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.spreadsheet.labels import Label
from dueleaf.imports.spreadsheet.reading.layout import Layout
from dueleaf.imports.spreadsheet.reading.row_lines import RowLine, flag_unflagged


def group_by_name(row_lines: list[RowLine]) -> list[list[RowLine]]:
    groups = defaultdict(list)
    for item in row_lines:
        if item.line.name:
            groups[get_name_key(item.line.name)].append(item)
    return list(groups.values())


def flag_repeats(layout: Layout, row_lines: list[RowLine]) -> None:
    for group in group_by_name(row_lines):
        if len(group) == 1:
            continue
        if _has_several_people(layout, group):
            flag_unflagged(group, ReviewReason.SHARED_NAME)
        elif layout.mapping.row_kind is RowKind.BALANCE:
            flag_unflagged(group, ReviewReason.REPEATED_BALANCE)
        elif layout.mapping.row_kind is not RowKind.RUNNING_BALANCE:
            flag_unflagged(_list_copies(layout, group), ReviewReason.REPEATED_ROW)


def _has_several_people(layout: Layout, group: list[RowLine]) -> bool:
    phones = {item.line.phone_e164 for item in group} - {None}
    numbers = {layout.get_labelled_text(item.row, Label.CUSTOMER_NUMBER) for item in group} - {""}
    return len(phones) > 1 or len(numbers) > 1


def _list_copies(layout: Layout, group: list[RowLine]) -> list[RowLine]:
    """Return the rows that were pasted twice, or that repeat an invoice's total for each item."""
    seen_keys = set()
    copies = []
    for item in group:
        line = item.line
        number = line.cheque_number or layout.get_labelled_text(item.row, Label.DOCUMENT_NUMBER)
        key = (line.amount, line.occurred_on, number or tuple(item.row.cells))
        if key in seen_keys:
            copies.append(item)
        seen_keys.add(key)
    return copies
