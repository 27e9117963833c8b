"""The only module that inserts and undoes entries."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import update

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.core.database import insert_rows
from dueleaf.core.errors import LimitReachedError, NotFoundError, ValidationFailedError
from dueleaf.ledger import aggregates
from dueleaf.ledger.activities import build_entry_activity
from dueleaf.ledger.categories import get_category_rule
from dueleaf.ledger.models import Attachment, Customer, Entry, EntrySource, EntryType, LimitMode
from dueleaf.ledger.new_entry import NewEntry
from dueleaf.ledger.resolution import resolve_customers
from dueleaf.ledger.schemas import EntryCreate
from dueleaf.writes.service import BusinessTransaction

RECORD_ACTION_BY_TYPE = {
    EntryType.DEBT: ActivityAction.DEBT_RECORDED,
    EntryType.PAYMENT: ActivityAction.PAYMENT_RECORDED,
}


async def create_entries(
    transaction: BusinessTransaction, bodies: Sequence[EntryCreate], source: EntrySource
) -> None:
    """Record a debt or a payment per body, in order, with its `client_id` as the id."""
    entries = [NewEntry.from_request(body) for body in bodies]
    customers = await insert_entries(transaction, entries, source)
    activities = [
        build_entry_activity(RECORD_ACTION_BY_TYPE[entry.type], entry, customers[entry.customer_id])
        for entry in entries
    ]
    await log_activity(transaction, *activities)


async def insert_entries(
    transaction: BusinessTransaction, entries: Sequence[NewEntry], source: EntrySource
) -> dict[UUID, Customer]:
    return await replace_entries(transaction, [], entries, source)


async def reverse_entries(
    transaction: BusinessTransaction, entries: Sequence[Entry]
) -> dict[UUID, Customer]:
    return await replace_entries(transaction, entries, [])


async def replace_entries(
    transaction: BusinessTransaction,
    old_entries: Sequence[Entry],
    new_entries: Sequence[NewEntry],
    source: EntrySource = EntrySource.MANUAL,
) -> dict[UUID, Customer]:
    """Undo `old_entries`, insert `new_entries`, and return the customer of each `customer_id`.

    The caller checks the right to undo, and logs the activity. A refusal that one of `new_entries`
    causes has the id of that entry as its `record_id`.
    """
    session = transaction.session
    old_customer_ids = [entry.customer_id for entry in old_entries]
    new_customer_ids = [entry.customer_id for entry in new_entries]
    customers = await resolve_customers(
        session, transaction.business.id, old_customer_ids + new_customer_ids
    )
    initial_balances = {customer: customer.balance for customer in customers.values()}
    customers_to_recompute = {customers[customer_id] for customer_id in old_customer_ids}

    for old_entry in old_entries:
        _mark_undone(transaction, old_entry)
        aggregates.remove_entry(customers[old_entry.customer_id], old_entry)
    for entry in new_entries:
        customer = customers.get(entry.customer_id)
        if customer is None:
            raise NotFoundError(f"customers has no id={entry.customer_id}", entry.id)
        _apply_entry(transaction, customer, entry, initial_balances[customer])
        if entry.type is EntryType.CHEQUE_BOUNCE:
            customers_to_recompute.add(customer)
    for customer in initial_balances:
        finish_balance_change(transaction, customer)

    rows = [
        _build_row(transaction, customers[entry.customer_id], entry, source)
        for entry in new_entries
    ]
    await insert_rows(session, Entry, rows)
    await _move_photos(transaction, new_entries)
    await aggregates.recompute_dates(session, transaction.business.id, customers_to_recompute)
    return customers


def finish_balance_change(transaction: BusinessTransaction, customer: Customer) -> None:
    """Apply the rules that depend on the balance at the end of a write."""
    aggregates.check_balance_range(customer)
    if customer.balance <= 0:
        customer.promised_payment_date = None
    customer.archived = False
    customer.revision = transaction.revision


def check_entry_date(transaction: BusinessTransaction, occurred_on: date, record_id: UUID) -> None:
    # Just before midnight, a phone whose clock runs ahead is already on the next day.
    max_date = transaction.today + timedelta(days=1)
    if occurred_on > max_date:
        message = f"occurred_on={occurred_on} is after max_date={max_date}"
        raise ValidationFailedError(message, record_id)


def _mark_undone(transaction: BusinessTransaction, entry: Entry) -> None:
    entry.undone_at = transaction.now
    entry.undone_by = transaction.member.id
    entry.undo_recorded_at = transaction.recorded_at
    entry.revision = transaction.revision


def _apply_entry(
    transaction: BusinessTransaction, customer: Customer, entry: NewEntry, initial_balance: Decimal
) -> None:
    if get_category_rule(entry.category).is_owner_only:
        transaction.member.require_owner()
    check_entry_date(transaction, entry.occurred_on, entry.id)
    aggregates.add_entry(customer, entry)
    if entry.corrected_entry is None or customer.balance > initial_balance:
        _check_debt_limit(customer, entry)
    aggregates.check_balance_range(customer, entry.id)
    if _is_new_payment(entry):
        customer.promised_payment_date = None


def _check_debt_limit(customer: Customer, entry: NewEntry) -> None:
    # Neither a cheque's matching debt nor the fee of its bounce is new credit.
    if entry.type is not EntryType.DEBT or entry.cheque_id is not None:
        return
    limit = customer.limit_amount
    if customer.limit_mode is LimitMode.BLOCK and limit is not None and customer.balance > limit:
        message = f"balance={customer.balance:.2f} would exceed limit_amount={limit:.2f}"
        raise LimitReachedError(message, entry.id)


def _is_new_payment(entry: NewEntry) -> bool:
    original = entry.corrected_entry
    corrects_payment = original is not None and aggregates.sets_last_payment(original)
    return aggregates.sets_last_payment(entry) and not corrects_payment


def _build_row(
    transaction: BusinessTransaction, customer: Customer, entry: NewEntry, source: EntrySource
) -> dict[str, object]:
    fields = vars(entry).copy()
    original = fields.pop("corrected_entry")
    return fields | {
        "business_id": customer.business_id,
        "customer_id": customer.id,
        "source": source,
        "corrects_entry_id": original.id if original else None,
        "first_created_by": original.first_created_by if original else transaction.member.id,
        "first_created_at": original.first_created_at if original else transaction.now,
        "created_by": transaction.member.id,
        "created_at": transaction.now,
        "recorded_at": transaction.recorded_at,
        "revision": transaction.revision,
    }


async def _move_photos(transaction: BusinessTransaction, entries: Sequence[NewEntry]) -> None:
    for entry in entries:
        if entry.corrected_entry is not None:
            await transaction.session.execute(
                update(Attachment)
                .filter_by(business_id=transaction.business.id, entry_id=entry.corrected_entry.id)
                .values(entry_id=entry.id)
            )
