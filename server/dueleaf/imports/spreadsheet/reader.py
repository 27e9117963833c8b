"""Turns a spreadsheet into lines: it proposes a mapping, and then reads by it.

It is CPU-bound: run it in a process.
"""

from collections.abc import Sequence

from dueleaf.draft_store.errors import DraftErrorCode, RecognitionError
from dueleaf.imports.mapping import InvalidMappingError, MappingEdits
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import MAX_LINE_COUNT, DraftLines, Line, MappingChange
from dueleaf.imports.spreadsheet.context import SheetContext
from dueleaf.imports.spreadsheet.formats.files import open_workbook
from dueleaf.imports.spreadsheet.preview import build_preview
from dueleaf.imports.spreadsheet.proposal.mappings import propose_mapping
from dueleaf.imports.spreadsheet.proposal.sheets import choose_sheet
from dueleaf.imports.spreadsheet.reading.lines import read_lines
from dueleaf.imports.spreadsheet.table import MAX_ROW_COUNT
from dueleaf.parsing.customers import CustomerMatcher, KnownCustomer


def read_spreadsheet(
    content: bytes,
    customers: Sequence[KnownCustomer],
    context: SheetContext,
    change: MappingChange | None,
) -> DraftLines:
    """Raises `RecognitionError` for the file, and `InvalidMappingError` for `change`."""
    edits = change.mapping if change else MappingEdits()
    is_preview = bool(change and change.is_preview)
    is_confirmed = change is not None and not is_preview
    workbook = open_workbook(content)
    sheet = choose_sheet(workbook, edits, context.currency)
    if len(sheet.rows) > MAX_ROW_COUNT:
        raise RecognitionError(DraftErrorCode.TOO_MANY_ROWS)
    proposal = propose_mapping(sheet, edits, context)
    reading = read_lines(sheet.table, proposal.mapping, context)
    if len(reading.lines) > MAX_LINE_COUNT:
        raise RecognitionError(DraftErrorCode.TOO_MANY_ROWS)
    if is_confirmed and not reading.lines:
        raise InvalidMappingError("the mapping gives no line with a name and an amount")

    preview = build_preview(
        workbook.sheet_names, sheet, proposal, reading, is_confirmed=is_confirmed
    )
    _match_customers(reading.lines, customers)
    needs_mapping = is_preview or bool(preview.questions)
    if needs_mapping:
        for line in reading.lines:
            line.checked = False
    return DraftLines(
        lines=reading.lines,
        mapping=proposal.mapping,
        needs_mapping=needs_mapping,
        preview=preview,
    )


def _match_customers(lines: list[Line], customers: Sequence[KnownCustomer]) -> None:
    names = list({line.name for line in lines})
    matches = dict(zip(names, CustomerMatcher(customers).match_full_names(names), strict=True))
    for line in lines:
        match = matches[line.name]
        line.matched_customer_id = match.customer_id
        if match.customer_id is None and match.suggested_customer_ids:
            line.suggest_customers(match.suggested_customer_ids, ReviewReason.SIMILAR_NAME)
