"""Keeps the columns of a customer that summarize their entries."""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dueleaf.core.errors import ValidationFailedError
from dueleaf.core.models import build_join_condition
from dueleaf.core.money import MAX_AMOUNT
from dueleaf.ledger.categories import SETS_LAST_PAYMENT, get_category_rule
from dueleaf.ledger.models import Customer, Entry, EntryType
from dueleaf.ledger.new_entry import NewEntry
from dueleaf.ledger.resolution import CUSTOMERS_QUERY

Bounce = aliased(Entry)

# The date on which the cheque of `Entry` bounced, or NULL.
BOUNCED_ON = (
    select(Bounce.occurred_on)
    .where(
        Bounce.business_id == Entry.business_id,
        Bounce.cheque_id == Entry.cheque_id,
        Bounce.type == EntryType.CHEQUE_BOUNCE,
        Bounce.undone_at.is_(None),
    )
    .scalar_subquery()
)

# The debts that ageing counts. An `already_deducted` debt counts only once its cheque has bounced.
IS_AGEING_DEBT = (Entry.type == EntryType.DEBT) & (
    ~Entry.already_deducted | BOUNCED_ON.is_not(None)
)

CUSTOMER_ENTRIES = (
    select(Entry)
    .where(build_join_condition(Customer, Entry.customer_id), Entry.undone_at.is_(None))
    .correlate(Customer)
)
FIRST_DEBT = CUSTOMER_ENTRIES.where(IS_AGEING_DEBT).order_by(Entry.occurred_on).limit(1)
LAST_PAYMENT = (
    CUSTOMER_ENTRIES.where(SETS_LAST_PAYMENT)
    .order_by(Entry.occurred_on.desc(), Entry.sequence.desc())
    .limit(1)
)
DATES_QUERY = CUSTOMERS_QUERY.with_only_columns(
    Customer.id,
    FIRST_DEBT.with_only_columns(Entry.occurred_on).label("first_debt_on"),
    LAST_PAYMENT.with_only_columns(Entry.occurred_on).label("last_payment_on"),
    LAST_PAYMENT.with_only_columns(BOUNCED_ON).label("last_payment_bounced_on"),
)


def sets_last_payment(entry: Entry | NewEntry) -> bool:
    return get_category_rule(entry.category).sets_last_payment and not entry.already_deducted


def add_entry(customer: Customer, entry: NewEntry) -> None:
    """After a bounce, the caller must also call `recompute_dates`."""
    customer.balance += entry.type.sign * entry.amount
    if entry.type is EntryType.CHEQUE_BOUNCE:
        customer.bounced_cheque_count += 1
    if entry.type is EntryType.DEBT and not entry.already_deducted:
        customer.first_debt_on = min(customer.first_debt_on or date.max, entry.occurred_on)
    if sets_last_payment(entry) and entry.occurred_on >= (customer.last_payment_on or date.min):
        customer.last_payment_on = entry.occurred_on
        customer.last_payment_bounced_on = None


def remove_entry(customer: Customer, entry: Entry) -> None:
    """The caller must also call `recompute_dates`."""
    customer.balance -= entry.type.sign * entry.amount
    if entry.type is EntryType.CHEQUE_BOUNCE:
        customer.bounced_cheque_count -= 1


def move_totals(source: Customer, target: Customer) -> None:
    """The caller must also call `recompute_dates` for both customers."""
    target.balance += source.balance
    target.bounced_cheque_count += source.bounced_cheque_count
    source.balance = Decimal(0)
    source.bounced_cheque_count = 0


async def recompute_dates(
    session: AsyncSession, business_id: UUID, customers: Iterable[Customer]
) -> None:
    customers_by_id = {customer.id: customer for customer in customers}
    if not customers_by_id:
        return
    keys = {"business_id": business_id, "ids": list(customers_by_id)}
    for row in await session.execute(DATES_QUERY, keys):
        customer = customers_by_id[row.id]
        customer.first_debt_on = row.first_debt_on
        customer.last_payment_on = row.last_payment_on
        customer.last_payment_bounced_on = row.last_payment_bounced_on


def check_balance_range(customer: Customer, record_id: UUID | None = None) -> None:
    if abs(customer.balance) > MAX_AMOUNT:
        message = f"balance={customer.balance:.2f} would exceed 12 integer digits"
        raise ValidationFailedError(message, record_id)
