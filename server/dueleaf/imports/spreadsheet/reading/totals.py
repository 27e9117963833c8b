"""Removes total rows by their arithmetic, and keeps a customer who only resembles one."""

from dataclasses import dataclass, field
from decimal import Decimal

from dueleaf.imports.mapping import ColumnRole
from dueleaf.imports.models import LineKind, ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.imports.spreadsheet.labels import has_total_word, is_final_total_label, is_total_label
from dueleaf.imports.spreadsheet.reading.layout import Layout
from dueleaf.imports.spreadsheet.reading.row_lines import RowLine
from dueleaf.imports.spreadsheet.table import Row
from dueleaf.imports.spreadsheet.words import has_letter, split_words

_MAX_FOOTER_ROW_COUNT = 3
_LABEL_ROLES = (None, ColumnRole.DATE, ColumnRole.PHONE, ColumnRole.NOTE, ColumnRole.SIDE)


@dataclass
class _RowsAbove:
    """The rows above the current one that are no totals."""

    total: Decimal = Decimal(0)
    max_amount: Decimal = Decimal(0)
    amount_count: int = 0
    # Maps each value of `total` to the `amount_count` at which it first occurred.
    counts_by_total: dict[Decimal, int] = field(default_factory=lambda: {Decimal(0): 0})
    # A section is the rows since the last total.
    section_total: Decimal = Decimal(0)
    section_names: set[str] = field(default_factory=set)

    def add_row(self, name: str, amount: Decimal | None) -> None:
        if has_letter(name):
            self.section_names.add(name)
        if amount:
            self.total += amount
            self.section_total += amount
            self.max_amount = max(self.max_amount, amount)
            self.amount_count += 1
            self.counts_by_total.setdefault(self.total, self.amount_count)

    def end_section(self) -> None:
        self.section_total = Decimal(0)
        self.section_names = set()

    def count_summands(self, amount: Decimal | None) -> int:
        """Return how many of the last amounts add up to `amount`, or 0 if none do."""
        start_count = self.counts_by_total.get(self.total - amount) if amount else None
        return 0 if start_count is None else self.amount_count - start_count

    def is_whole_sum(self, amount: Decimal | None) -> bool:
        return amount in (self.total, self.section_total) and self.count_summands(amount) > 1

    def has_name_within(self, label: str) -> bool:
        return any(split_words(name) < split_words(label) for name in self.section_names)


@dataclass(frozen=True)
class Totals:
    # Excludes the total rows. A row that may be a total is included, and flagged for review.
    row_lines: list[RowLine]
    # The last total, if it is the sum of all rows above it.
    closing_row: Row | None
    file_total: Decimal | None


def remove_totals(layout: Layout, row_lines: list[RowLine]) -> Totals:
    # If the lines add up to `file_total`, a named row that equals the sum above it is no subtotal.
    totals, suspects = _separate_totals(layout, row_lines, suspect_any_name=False)
    if totals.file_total != sum(item.line.amount or 0 for item in totals.row_lines):
        totals, suspects = _separate_totals(layout, row_lines, suspect_any_name=True)
        for item in suspects + _list_outlying_totals(totals.row_lines):
            item.line.flag_for_review(ReviewReason.POSSIBLE_TOTAL)
    return totals


def _separate_totals(
    layout: Layout, row_lines: list[RowLine], *, suspect_any_name: bool
) -> tuple[Totals, list[RowLine]]:
    above = _RowsAbove()
    kept, suspects = [], []
    closing_row = file_total = None
    last_item = next((item for item in reversed(row_lines) if item.line.amount), None)
    for item in row_lines:
        amount = item.line.amount
        if _is_total(layout, item, above, is_last=item is last_item):
            is_closing = amount == above.total and is_final_total_label(item.line.name)
            closing_row = item.row if is_closing else None
            is_subtotal = amount != above.total and above.count_summands(amount) > 0
            if item is last_item and not is_subtotal:
                file_total = amount
            above.end_section()
            continue
        kept.append(item)
        if _has_total_label(layout, item) or (suspect_any_name and _may_be_total(item, above)):
            suspects.append(item)
            above.end_section()
        else:
            above.add_row(item.line.name, amount)
    return Totals(kept, closing_row, file_total), suspects


def _list_outlying_totals(row_lines: list[RowLine]) -> list[RowLine]:
    """Find the totals that do not stand directly below their rows."""
    items = [item for item in row_lines if item.line.amount]
    amounts = [item.line.amount or Decimal(0) for item in items]
    indexes = [*_find_group_headings(amounts), *_find_footer(amounts)]
    return [items[index] for index in indexes if not _has_own_details(items[index].line)]


def _find_group_headings(amounts: list[Decimal]) -> list[int]:
    """Return the headings' indexes if `amounts` is only groups that each start with their sum."""
    indexes = []
    remainder = Decimal(0)
    for index, amount in enumerate(amounts):
        if remainder == 0:
            indexes.append(index)
            remainder = amount
        else:
            remainder -= amount
    # Groups of one row each could also be pairs of customers with equal amounts.
    return indexes if remainder == 0 and len(amounts) > 2 * len(indexes) else []


def _find_footer(amounts: list[Decimal]) -> range:
    """Return the indexes of a few last rows, such as a count, if the total ends them."""
    for start in range(max(2, len(amounts) - _MAX_FOOTER_ROW_COUNT), len(amounts)):
        if sum(amounts[:start]) == amounts[-1]:
            return range(start, len(amounts))
    return range(0)


def _has_own_details(line: Line) -> bool:
    is_dated_transaction = line.occurred_on and line.kind is not LineKind.BALANCE
    return bool(line.phone_e164 or line.cheque_number or is_dated_transaction)


def _has_total_label(layout: Layout, item: RowLine) -> bool:
    if item.line.name:
        # A subtotal can name its customer, with the label in place of the date.
        date_text = layout.get_text(item.row, ColumnRole.DATE)
        return is_total_label(item.line.name) or has_total_word(date_text)
    return any(map(has_total_word, layout.list_texts(item.row, *_LABEL_ROLES)))


def _is_total(layout: Layout, item: RowLine, above: _RowsAbove, *, is_last: bool) -> bool:
    line = item.line
    if line.phone_e164:
        return False
    summand_count = above.count_summands(line.amount)
    if _has_total_label(layout, item):
        # The last total may be out of date, or a formula without a stored result.
        return summand_count > 0 or not line.amount or is_last
    if has_total_word(line.name):
        return summand_count > 1 or (
            above.has_name_within(line.name) and (summand_count > 0 or not line.amount)
        )
    return not (line.name or line.occurred_on or line.note) and above.is_whole_sum(line.amount)


def _may_be_total(item: RowLine, above: _RowsAbove) -> bool:
    line = item.line
    if _has_own_details(line) or not line.amount:
        return False
    if has_total_word(line.name):
        is_largest = above.amount_count > 1 and line.amount > above.max_amount
        return is_largest or above.has_name_within(line.name)
    if not line.name and not line.note:
        return line.amount == above.section_total
    return above.is_whole_sum(line.amount)
