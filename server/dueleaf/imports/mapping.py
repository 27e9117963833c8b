"""How a spreadsheet is read, and what the owner sees in order to check that."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, StringConstraints

from dueleaf.core.fields import WithoutNul
from dueleaf.core.money import Money
from dueleaf.core.schemas import RequestSchema, ResponseSchema

MAX_COLUMN_COUNT = 256
MAX_CELL_LENGTH = 500
MAX_VALUE_COUNT = 100
MAX_ROW_NUMBER = 1_048_576


class RowKind(StrEnum):
    BALANCE = auto()
    TRANSACTION = auto()
    RUNNING_BALANCE = auto()
    CHEQUE = auto()


class ColumnRole(StrEnum):
    NAME = auto()
    AMOUNT = auto()
    DEBIT = auto()
    CREDIT = auto()
    SIDE = auto()
    STATUS = auto()
    PHONE = auto()
    DATE = auto()
    NOTE = auto()
    BANK = auto()
    CHEQUE_NUMBER = auto()
    DUE_DATE = auto()


MONEY_ROLES = frozenset({ColumnRole.AMOUNT, ColumnRole.DEBIT, ColumnRole.CREDIT})
CATEGORY_ROLES = frozenset({ColumnRole.SIDE, ColumnRole.STATUS})


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class SheetMapping(ResponseSchema):
    sheet_index: int
    """Among the visible sheets."""
    header_row_number: int
    """The last row of the header, from 1. It is 0 for a table without a header."""
    row_kind: RowKind
    column_roles: list[ColumnRole | None]
    date_order: DateOrder
    credit_values: list[str]
    """The values of a side or status column that make the row's amount a credit."""
    void_values: list[str]
    """The values of a side or status column that leave the row out."""
    already_deducted: bool | None = None
    """Whether the balances already leave out the listed cheques. Null until the owner says."""


CellValues = Annotated[
    list[Annotated[str, StringConstraints(max_length=MAX_CELL_LENGTH), WithoutNul]],
    Field(max_length=MAX_VALUE_COUNT, fail_fast=True),
]


class MappingEdits(RequestSchema):
    """A `SheetMapping`. The server proposes each field that is omitted or null."""

    sheet_index: Annotated[int, Field(ge=0)] | None = None
    header_row_number: Annotated[int, Field(ge=0, le=MAX_ROW_NUMBER)] | None = None
    row_kind: RowKind | None = None
    column_roles: (
        Annotated[list[ColumnRole | None], Field(max_length=MAX_COLUMN_COUNT, fail_fast=True)]
        | None
    ) = None
    date_order: DateOrder | None = None
    credit_values: CellValues | None = None
    void_values: CellValues | None = None
    already_deducted: bool | None = None


class QuestionCode(StrEnum):
    """What the file alone does not settle. The app translates it."""

    SHEET = auto()
    MISSING_COLUMNS = auto()
    COLUMN_ROLE = auto()
    UNUSED_AMOUNTS = auto()
    COLUMN_VALUES = auto()
    UNREAD_COLUMN = auto()
    UNREAD_TEXT = auto()
    MARKED_ROWS = auto()
    ROW_KIND = auto()
    DATE_ORDER = auto()
    SUPPLIERS = auto()
    MOSTLY_CREDITS = auto()
    ALREADY_DEDUCTED = auto()
    TOTAL_DIFFERS = auto()


class MappingQuestion(ResponseSchema):
    code: QuestionCode
    column_index: int | None = None
    text: str | None = None
    """The title, heading or footnote to which `unread_text` refers."""


class PreviewColumn(ResponseSchema):
    header: str
    cells: list[str]
    """Of the first rows below the header."""
    values: list[str]
    """The distinct values of a side or status column; empty for another column."""


class PreviewRow(ResponseSchema):
    number: int
    text: str


class SheetPreview(ResponseSchema):
    sheet_names: list[str]
    header_candidates: list[PreviewRow]
    columns: list[PreviewColumn]
    row_count: int
    void_row_count: int
    customer_count: int
    total: Money
    """The sum of the lines."""
    file_total: Money | None
    """The total that the file itself states."""
    questions: list[MappingQuestion]


class InvalidMappingError(ValueError):
    """The mapping does not fit the file."""


def has_required_roles(roles: list[ColumnRole | None]) -> bool:
    return ColumnRole.NAME in roles and not MONEY_ROLES.isdisjoint(roles)
