"""Records the checked lines of a draft through the ordinary write path."""

from collections import defaultdict
from uuid import UUID, uuid5

from dueleaf.core.errors import ValidationFailedError
from dueleaf.draft_store.models import Draft, get_message_date
from dueleaf.imports.customer_index import CustomerIndex
from dueleaf.imports.duplicates import flag_duplicates, refuse_repeated_lines
from dueleaf.imports.history import save_batch
from dueleaf.imports.keys import get_name_key
from dueleaf.imports.line_records import build_body, create_line_records
from dueleaf.imports.lines import load_stored_lines
from dueleaf.imports.mapping import SheetMapping
from dueleaf.imports.models import DraftReading
from dueleaf.imports.schemas import Line, LineEdits, LinesApproval
from dueleaf.ledger.customers import create_customers
from dueleaf.ledger.schemas import CustomerCreate
from dueleaf.writes.service import BusinessTransaction


async def record_lines(
    transaction: BusinessTransaction, draft: Draft, approval: LinesApproval
) -> None:
    """A refusal that one line causes has the line's id as its `record_id`."""
    reading = await transaction.get_record(DraftReading, draft.id)
    lines_by_draft_id = await load_stored_lines(transaction.session, draft.business_id, [draft])
    stored_lines = {line.id: line for line in lines_by_draft_id[draft.id]}
    lines = await _list_checked_lines(transaction, reading, stored_lines, approval)
    if not lines:
        raise ValidationFailedError(f"draft_id={draft.id} has no checked line")
    await refuse_repeated_lines(transaction.session, reading, lines, stored_lines)
    created_customer_ids = await _create_missing_customers(transaction, draft, lines)

    lines_by_entry_id = {
        uuid5(draft.id, f"entry:{line.id}"): line for line in lines if line.amount != 0
    }
    mapping = SheetMapping.model_validate(reading.mapping) if reading.mapping else None
    await create_line_records(
        transaction,
        lines_by_entry_id,
        default_date=approval.occurred_on or get_message_date(transaction.business, draft),
        already_deducted=mapping.already_deducted if mapping else None,
    )
    read_lines = {
        entry_id: stored_lines.get(line.id, line) for entry_id, line in lines_by_entry_id.items()
    }
    await save_batch(transaction, reading, lines, created_customer_ids, read_lines)


async def _list_checked_lines(
    transaction: BusinessTransaction,
    reading: DraftReading,
    stored_lines: dict[UUID, Line],
    approval: LinesApproval,
) -> list[Line]:
    if approval.lines is None:
        lines = [line.model_copy() for line in stored_lines.values()]
        customers = await CustomerIndex.load(transaction.session, reading.business_id)
        await flag_duplicates(transaction.session, customers, reading, lines)
    else:
        lines = [_apply_edits(stored_lines.get(edits.id), edits) for edits in approval.lines]
    return [line for line in lines if line.checked]


def _apply_edits(stored_line: Line | None, edits: LineEdits) -> Line:
    line = stored_line or Line(id=edits.id, name=edits.name)
    values = edits.model_dump(exclude_unset=True)
    return line.model_copy(update=values | {"kind": edits.kind or line.kind})


async def _create_missing_customers(
    transaction: BusinessTransaction, draft: Draft, lines: list[Line]
) -> list[UUID]:
    """Create the customers of the unmatched `lines`, match those to them, and return their ids.

    Lines with one name are one customer, unless they have different phones.
    """
    lines_by_name_key = defaultdict(list)
    for line in lines:
        if line.matched_customer_id is None:
            lines_by_name_key[get_name_key(line.name)].append(line)
    bodies: dict[UUID, CustomerCreate] = {}
    for name_key, namesakes in lines_by_name_key.items():
        first_phone = next(filter(None, (line.phone_e164 for line in namesakes)), None)
        for line in namesakes:
            phone = line.phone_e164 or first_phone
            line.matched_customer_id = customer_id = uuid5(draft.id, f"customer:{name_key}:{phone}")
            if customer_id not in bodies:
                bodies[customer_id] = build_body(
                    CustomerCreate, line, client_id=customer_id, name=line.name, phone_e164=phone
                )
    await create_customers(transaction, list(bodies.values()))
    return list(bodies)
