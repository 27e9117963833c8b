"""Builds what the owner sees in order to check a mapping."""

from collections import defaultdict
from decimal import Decimal

from dueleaf.imports.keys import get_name_key
from dueleaf.imports.mapping import (
    CATEGORY_ROLES,
    ColumnRole,
    MappingQuestion,
    PreviewColumn,
    PreviewRow,
    QuestionCode,
    RowKind,
    SheetMapping,
    SheetPreview,
)
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.imports.spreadsheet.header import MAX_HEADER_INDEX, Table
from dueleaf.imports.spreadsheet.proposal.mappings import Proposal
from dueleaf.imports.spreadsheet.proposal.sheets import Sheet
from dueleaf.imports.spreadsheet.reading.lines import TableReading
from dueleaf.imports.spreadsheet.values import list_distinct_values

PREVIEW_ROW_COUNT = 4
PREVIEW_TEXT_LENGTH = 80
PREVIEW_VALUE_COUNT = 30
_UNCOUNTED_REASONS = (ReviewReason.POSSIBLE_TOTAL, ReviewReason.OTHER_SECTION)


def build_preview(
    sheet_names: list[str],
    sheet: Sheet,
    proposal: Proposal,
    reading: TableReading,
    *,
    is_confirmed: bool,
) -> SheetPreview:
    balances = _sum_by_customer(reading.lines)
    total = sum(balances, Decimal(0))
    questions = _list_required_questions(proposal.mapping, reading)
    if not is_confirmed:
        questions += proposal.questions
        if any(line.review_reason is ReviewReason.MARKED_ROW for line in reading.lines):
            questions.append(MappingQuestion(code=QuestionCode.MARKED_ROWS))
        if _has_mostly_credits(balances):
            questions.append(MappingQuestion(code=QuestionCode.MOSTLY_CREDITS))
        if reading.file_total not in (None, total):
            questions.append(MappingQuestion(code=QuestionCode.TOTAL_DIFFERS))
    return SheetPreview(
        sheet_names=sheet_names,
        header_candidates=[
            PreviewRow(number=row.number, text=" · ".join(row.list_texts())[:PREVIEW_TEXT_LENGTH])
            for row in sheet.rows[:MAX_HEADER_INDEX]
        ],
        columns=[
            _build_column(sheet.table, index, role)
            for index, role in enumerate(proposal.mapping.column_roles)
        ],
        row_count=len(sheet.table.rows),
        void_row_count=reading.void_row_count,
        customer_count=len(balances),
        total=total,
        file_total=reading.file_total,
        questions=questions,
    )


def _sum_by_customer(lines: list[Line]) -> list[Decimal]:
    balances: defaultdict[str, Decimal] = defaultdict(Decimal)
    for line in lines:
        if line.amount is not None and line.review_reason not in _UNCOUNTED_REASONS:
            balances[get_name_key(line.name)] += line.amount
    return list(balances.values())


def _has_mostly_credits(balances: list[Decimal]) -> bool:
    """Some programs write a debt with a minus sign."""
    return sum(balance < 0 for balance in balances) > max(
        1, sum(balance > 0 for balance in balances)
    )


def _list_required_questions(mapping: SheetMapping, reading: TableReading) -> list[MappingQuestion]:
    """Confirming the mapping does not answer these."""
    if not reading.lines:
        return [MappingQuestion(code=QuestionCode.MISSING_COLUMNS)]
    if mapping.row_kind is RowKind.CHEQUE and mapping.already_deducted is None:
        return [MappingQuestion(code=QuestionCode.ALREADY_DEDUCTED)]
    return []


def _build_column(table: Table, index: int, role: ColumnRole | None) -> PreviewColumn:
    texts = [row.get_shown_text(index) for row in table.rows]
    values = list_distinct_values(texts) if role in CATEGORY_ROLES else []
    return PreviewColumn(
        header=table.headers[index][:PREVIEW_TEXT_LENGTH],
        cells=[text[:PREVIEW_TEXT_LENGTH] for text in texts[:PREVIEW_ROW_COUNT]],
        values=values[:PREVIEW_VALUE_COUNT],
    )
