"""The only module that inserts and reverses entries, and so keeps the customers' aggregates."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, func, select

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.core.database import insert_rows
from dueleaf.core.errors import LimitReachedError, NotFoundError, ValidationFailedError
from dueleaf.core.money import MAX_AMOUNT
from dueleaf.ledger.activities import build_money_activity
from dueleaf.ledger.models import Customer, Entry, EntrySource, EntryType, LimitMode
from dueleaf.ledger.schemas import EntryCreate
from dueleaf.writes.service import BusinessTransaction

RECORD_ACTION_BY_TYPE = {
    EntryType.DEBT: ActivityAction.DEBT_RECORDED,
    EntryType.PAYMENT: ActivityAction.PAYMENT_RECORDED,
}

CUSTOMERS_QUERY = select(Customer).where(
    Customer.business_id == bindparam("business_id"), Customer.id.in_(bindparam("ids"))
)


@dataclass(frozen=True, kw_only=True)
class NewEntry:
    id: UUID
    customer_id: UUID
    type: EntryType
    amount: Decimal
    occurred_on: date
    note: str = ""
    cheque_id: UUID | None = None


async def create_entries(
    transaction: BusinessTransaction, bodies: Sequence[EntryCreate], source: EntrySource
) -> None:
    """Record a debt or a payment per body, in order, with its `client_id` as the id."""
    entries = [
        NewEntry(
            id=body.client_id,
            customer_id=body.customer_id,
            type=EntryType(body.type),
            amount=body.amount,
            occurred_on=body.occurred_on,
            note=body.note or "",
        )
        for body in bodies
    ]
    customers = await insert_entries(transaction, entries, source)
    activities = [
        build_money_activity(
            RECORD_ACTION_BY_TYPE[entry.type], entry.id, customers[entry.customer_id], entry.amount
        )
        for entry in entries
    ]
    await log_activity(transaction, *activities)


async def insert_entries(
    transaction: BusinessTransaction, entries: Sequence[NewEntry], source: EntrySource
) -> dict[UUID, Customer]:
    """Check and insert `entries`, and return their customers by id. The caller logs the activity.

    A refusal has the id of the first refused entry as its `record_id`.
    """
    keys = {
        "business_id": transaction.business.id,
        "ids": list({entry.customer_id for entry in entries}),
    }
    rows = await transaction.session.scalars(CUSTOMERS_QUERY, keys)
    customers = {customer.id: customer for customer in rows}
    for entry in entries:
        customer = customers.get(entry.customer_id)
        if customer is None:
            raise NotFoundError(f"customers has no id={entry.customer_id}", entry.id)
        check_entry_date(transaction, entry.occurred_on, entry.id)
        _check_debt_limit(customer, entry)
        _add_to_aggregates(customer, entry)
        _check_balance_range(customer, entry.id)
        customer.archived = False
        customer.revision = transaction.revision

    shared_values = {
        "business_id": transaction.business.id,
        "source": source,
        "created_by": transaction.member.id,
        "created_at": transaction.now,
        "recorded_at": transaction.recorded_at,
        "revision": transaction.revision,
    }
    await insert_rows(
        transaction.session, Entry, [vars(entry) | shared_values for entry in entries]
    )
    return customers


async def reverse_entries(
    transaction: BusinessTransaction, customer: Customer, entries: Sequence[Entry]
) -> None:
    """Mark `entries` of `customer` as undone. The caller checks the rules and logs the activity."""
    for entry in entries:
        customer.balance -= entry.balance_change
        if entry.type is EntryType.CHEQUE_BOUNCE:
            customer.bounced_cheque_count -= 1
        entry.undone_at = transaction.now
        entry.undone_by = transaction.member.id
        entry.undo_recorded_at = transaction.recorded_at
        entry.revision = transaction.revision
    _check_balance_range(customer, entries[0].id)
    customer.revision = transaction.revision

    is_remaining = (
        (Entry.business_id == customer.business_id)
        & (Entry.customer_id == customer.id)
        & Entry.undone_at.is_(None)
    )
    customer.first_debt_on = await transaction.session.scalar(
        select(func.min(Entry.occurred_on)).where(is_remaining, Entry.type == EntryType.DEBT)
    )
    customer.last_payment_on = await transaction.session.scalar(
        select(func.max(Entry.occurred_on)).where(is_remaining, Entry.type == EntryType.PAYMENT)
    )


def check_entry_date(transaction: BusinessTransaction, occurred_on: date, record_id: UUID) -> None:
    # Just before midnight, a phone whose clock runs ahead is already on the next day.
    max_date = transaction.today + timedelta(days=1)
    if occurred_on > max_date:
        message = f"occurred_on={occurred_on} is after max_date={max_date}"
        raise ValidationFailedError(message, record_id)


def _check_debt_limit(customer: Customer, entry: NewEntry) -> None:
    # A cheque's matching debt is no new credit: the cheque's payment offsets it in the same write.
    if entry.type is not EntryType.DEBT or entry.cheque_id is not None:
        return
    if customer.limit_mode is not LimitMode.BLOCK or customer.limit_amount is None:
        return
    balance = customer.balance + entry.amount
    if balance > customer.limit_amount:
        message = f"balance={balance:.2f} would exceed limit_amount={customer.limit_amount:.2f}"
        raise LimitReachedError(message, entry.id)


def _check_balance_range(customer: Customer, entry_id: UUID) -> None:
    if abs(customer.balance) > MAX_AMOUNT:
        message = f"balance={customer.balance:.2f} would exceed 12 integer digits"
        raise ValidationFailedError(message, entry_id)


def _add_to_aggregates(customer: Customer, entry: NewEntry) -> None:
    customer.balance += entry.type.sign * entry.amount
    match entry.type:
        case EntryType.DEBT:
            customer.first_debt_on = min(customer.first_debt_on or date.max, entry.occurred_on)
        case EntryType.PAYMENT:
            customer.last_payment_on = max(customer.last_payment_on or date.min, entry.occurred_on)
        case EntryType.CHEQUE_BOUNCE:
            customer.bounced_cheque_count += 1
