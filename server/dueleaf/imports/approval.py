"""Records the checked lines of a draft through the ordinary write path."""

from datetime import date
from uuid import UUID, uuid5

from pydantic import ValidationError

from dueleaf.core.errors import ApiError, ValidationFailedError
from dueleaf.draft_store.models import Draft, get_message_date
from dueleaf.imports.duplicates import (
    flag_existing_balances,
    get_name_key,
    match_pending_lines,
    refuse_repeated_lines,
)
from dueleaf.imports.lines import load_stored_lines
from dueleaf.imports.schemas import Line, LineEdits, LinesApproval
from dueleaf.ledger.customers import create_customers
from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.models import EntrySource
from dueleaf.ledger.schemas import CustomerCreate, EntryCreate
from dueleaf.writes.service import BusinessTransaction


async def record_lines(
    transaction: BusinessTransaction, draft: Draft, approval: LinesApproval
) -> None:
    """A refusal that one line causes has the line's id as its `record_id`."""
    lines_by_draft_id = await load_stored_lines(transaction.session, draft.business_id, [draft])
    stored_lines = {line.id: line for line in lines_by_draft_id[draft.id]}
    lines = await _list_checked_lines(transaction, stored_lines, approval)
    if not lines:
        raise ValidationFailedError(f"draft_id={draft.id} has no checked line")
    await refuse_repeated_lines(transaction.session, draft, lines, stored_lines)
    await _create_missing_customers(transaction, draft, lines)
    await match_pending_lines(transaction.session, draft, lines, stored_lines)
    default_date = approval.occurred_on or get_message_date(transaction.business, draft)
    await _create_line_entries(transaction, draft, lines, default_date)


async def _list_checked_lines(
    transaction: BusinessTransaction, stored_lines: dict[UUID, Line], approval: LinesApproval
) -> list[Line]:
    if approval.lines is None:
        lines = list(stored_lines.values())
        await flag_existing_balances(transaction.session, transaction.business.id, lines)
    else:
        lines = [_apply_edits(stored_lines.get(edits.id), edits) for edits in approval.lines]
    return [line for line in lines if line.checked]


def _apply_edits(stored_line: Line | None, edits: LineEdits) -> Line:
    line = stored_line or Line(id=edits.id, name=edits.name)
    return line.model_copy(update=edits.model_dump(exclude_unset=True))


async def _create_missing_customers(
    transaction: BusinessTransaction, draft: Draft, lines: list[Line]
) -> None:
    """Create one customer per distinct name of the unmatched `lines`, and match those to them."""
    bodies: dict[UUID, CustomerCreate] = {}
    for line in lines:
        if line.matched_customer_id is None:
            customer_id = uuid5(draft.id, f"customer:{get_name_key(line.name)}")
            body = bodies.setdefault(customer_id, _build_customer(customer_id, line))
            body.phone_e164 = body.phone_e164 or line.phone_e164
            line.matched_customer_id = customer_id
    await create_customers(transaction, list(bodies.values()))


def _build_customer(customer_id: UUID, line: Line) -> CustomerCreate:
    try:
        return CustomerCreate(client_id=customer_id, name=line.name)
    except ValidationError as error:
        raise ValidationFailedError(f"line_id={line.id} has no valid name", line.id) from error


async def _create_line_entries(
    transaction: BusinessTransaction, draft: Draft, lines: list[Line], default_date: date
) -> None:
    lines_by_entry_id = {uuid5(draft.id, f"entry:{line.id}"): line for line in lines}
    bodies = [
        _build_entry(entry_id, line, default_date)
        for entry_id, line in lines_by_entry_id.items()
        if line.amount != 0
    ]
    try:
        await create_entries(transaction, bodies, EntrySource.IMPORT)
    except ApiError as error:
        if error.record_id is not None:
            error.record_id = lines_by_entry_id[error.record_id].id
        raise


def _build_entry(entry_id: UUID, line: Line, default_date: date) -> EntryCreate:
    if line.amount is None:
        raise ValidationFailedError(f"line_id={line.id} has no amount", line.id)
    return EntryCreate(
        client_id=entry_id,
        customer_id=line.matched_customer_id,
        type="debt" if line.amount > 0 else "payment",
        amount=abs(line.amount),
        occurred_on=line.occurred_on or default_date,
    )
