"""Describes each column by its header and by what its cells hold."""

import re
from collections import Counter
from dataclasses import dataclass
from decimal import Decimal
from enum import Enum, auto
from itertools import islice

from dueleaf.imports.mapping import DateOrder, MappingQuestion, QuestionCode
from dueleaf.imports.spreadsheet.amounts import is_amount, read_amounts
from dueleaf.imports.spreadsheet.context import SheetContext
from dueleaf.imports.spreadsheet.dates import read_due_date
from dueleaf.imports.spreadsheet.header import Table
from dueleaf.imports.spreadsheet.labels import (
    MONEY_LABELS,
    Label,
    classify_header,
    has_total_word,
)
from dueleaf.imports.spreadsheet.table import Row
from dueleaf.imports.spreadsheet.words import has_digit, has_letter
from dueleaf.parsing.text import normalize_digits

_SAMPLE_CELL_COUNT = 60
_PHONE_SHAPE = re.compile(r"[+0][\d ()-]{8,}|\d{9,}")


class Content(Enum):
    EMPTY = auto()
    AMOUNT = auto()
    DATE = auto()
    PHONE = auto()
    TEXT = auto()


@dataclass(frozen=True, eq=False)
class Column:
    index: int
    header: str
    label: Label | None
    content: Content
    texts: list[str]
    # One for each text, and zero where it is no amount. Empty unless `content` is `AMOUNT`.
    amounts: list[Decimal]

    def build_question(self, code: QuestionCode) -> MappingQuestion:
        return MappingQuestion(code=code, column_index=self.index)


def select_columns(columns: list[Column], *labels: Label | None) -> list[Column]:
    """Return the filled columns that have one of `labels`, in the order of `labels`."""
    return [
        column
        for label in labels
        for column in columns
        if column.label is label and column.content is not Content.EMPTY
    ]


def describe_columns(table: Table, context: SheetContext) -> list[Column]:
    header_cells = [row.cells for row in table.header_rows]
    rows = [
        row
        for row in table.rows
        if row.cells not in header_cells and not has_total_word(row.list_texts()[0])
    ]
    return [
        _describe_column(index, header, rows or table.rows, context)
        for index, header in enumerate(table.headers)
    ]


def _describe_column(index: int, header: str, rows: list[Row], context: SheetContext) -> Column:
    label = classify_header(header)
    texts = [row.get_cell(index) for row in rows]
    content = _classify_cells(texts, label, context)
    if content is not Content.AMOUNT:
        shown_texts = [row.get_shown_text(index) for row in rows]
        return Column(index, header, label, content, shown_texts, [])
    amounts = [
        amount if isinstance(amount, Decimal) else Decimal(0)
        for amount in read_amounts(texts, context.currency)
    ]
    # Some programs write the credit column with minus signs.
    if label is Label.CREDIT and all(amount <= 0 for amount in amounts):
        amounts = [-amount for amount in amounts]
    return Column(index, header, label, content, texts, amounts)


def _classify_cells(texts: list[str], label: Label | None, context: SheetContext) -> Content:
    # A dash stands for an empty cell of any kind.
    sample = islice((text for text in texts if text.strip("-–— ")), _SAMPLE_CELL_COUNT)
    counts = Counter(_classify_cell(text, context) for text in sample)
    has_numbers = counts[Content.AMOUNT] + counts[Content.PHONE] > 0
    if label in MONEY_LABELS and (has_numbers or not counts):
        return Content.AMOUNT
    return counts.most_common(1)[0][0] if counts else Content.EMPTY


def _classify_cell(text: str, context: SheetContext) -> Content:
    if not has_digit(text):
        is_zero = not has_letter(text) and read_amounts([text], context.currency) == [0]
        return Content.AMOUNT if is_zero else Content.TEXT
    if _PHONE_SHAPE.fullmatch(normalize_digits(text)):
        return Content.PHONE
    if is_amount(text, context.currency):
        return Content.AMOUNT
    is_date = any(read_due_date(text, order, context.today) for order in DateOrder)
    return Content.DATE if is_date else Content.TEXT
