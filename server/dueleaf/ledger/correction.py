from uuid import UUID

from dueleaf.activity.actions import ActivityAction, list_changes
from dueleaf.activity.service import log_activity
from dueleaf.core.errors import ValidationFailedError
from dueleaf.ledger.activities import build_entry_activity
from dueleaf.ledger.entries import replace_entries
from dueleaf.ledger.models import Customer, Entry
from dueleaf.ledger.new_entry import NewEntry
from dueleaf.ledger.schemas import EntryCreate
from dueleaf.ledger.undo import get_undoable_entry
from dueleaf.writes.service import BusinessTransaction

LOGGED_FIELDS = ("type", "category", "amount", "payment_method", "occurred_on", "note")


async def correct_entry(
    transaction: BusinessTransaction, entry_id: UUID, body: EntryCreate
) -> None:
    original = await get_undoable_entry(transaction, entry_id)
    if original.cheque_id is not None:
        raise ValidationFailedError(
            f"entry_id={entry_id} belongs to cheque_id={original.cheque_id}"
        )
    replacement = NewEntry.from_request(body, corrected_entry=original)
    customers = await replace_entries(transaction, [original], [replacement])

    customer = customers[replacement.customer_id]
    changes = list_changes(
        _get_logged_values(original, customers[original.customer_id]),
        _get_logged_values(replacement, customer),
    )
    activity = build_entry_activity(ActivityAction.ENTRY_CORRECTED, replacement, customer, changes)
    await log_activity(transaction, activity)


def _get_logged_values(entry: Entry | NewEntry, customer: Customer) -> dict[str, object]:
    return {"customer_name": customer.name} | {name: getattr(entry, name) for name in LOGGED_FIELDS}
