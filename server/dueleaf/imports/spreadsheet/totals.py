"""Removes total and subtotal rows, and keeps a customer whose name only resembles one."""

from decimal import Decimal

from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.imports.spreadsheet.labels import has_total_word, is_total_label
from dueleaf.imports.spreadsheet.table import Row


def remove_totals(row_lines: list[tuple[Row, Line]]) -> list[tuple[Row, Line]]:
    kept: list[tuple[Row, Line]] = []
    total = subtotal = Decimal(0)
    for index, (row, line) in enumerate(row_lines):
        is_sum = len(kept) > 1 and line.amount in (total, subtotal) and line.amount != 0
        has_label = any(map(is_total_label, [line.name] if line.name else row.cells))
        if has_label:
            # The last total may be out of date, or a formula without a stored result.
            is_total = is_sum or not line.amount or index == len(row_lines) - 1
        else:
            is_total = is_sum and (not line.name or has_total_word(line.name))
        if is_total and line.phone_e164 is None:
            subtotal = Decimal(0)
            continue
        if has_label:
            line.flag_for_review(ReviewReason.POSSIBLE_TOTAL)
        else:
            total += line.amount or 0
            subtotal += line.amount or 0
        kept.append((row, line))
    return kept
