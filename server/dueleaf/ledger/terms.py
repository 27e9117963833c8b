"""The amount due. The app's `amountDue.ts` runs the same fixtures/amount-due-examples.json."""

from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy import ColumnElement, Date, case, cast, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.models import build_join_condition
from dueleaf.ledger.categories import IS_SALE
from dueleaf.ledger.models import Customer, Entry, TermStart


def build_amount_due(today: date) -> ColumnElement[Decimal]:
    """Return a `Customer` row's balance less its sales that are not yet due, and at least 0."""
    # A term that starts on this date or later ends after `today`.
    first_term_start = cast(literal(today + timedelta(days=1)) - Customer.term_days, Date)
    first_date_not_due = case(
        (
            Customer.term_start == TermStart.MONTH_END,
            cast(func.date_trunc("month", first_term_start), Date),
        ),
        else_=first_term_start,
    )
    sales_not_due = select(func.coalesce(func.sum(Entry.amount), 0)).where(
        build_join_condition(Customer, Entry.customer_id),
        Entry.occurred_on >= first_date_not_due,
        Entry.undone_at.is_(None),
        IS_SALE,
    )
    amount_not_due = case((Customer.term_days.is_(None), 0), else_=sales_not_due.scalar_subquery())
    return func.greatest(Customer.balance - amount_not_due, 0)


async def get_amount_due(session: AsyncSession, customer: Customer, today: date) -> Decimal:
    query = select(build_amount_due(today)).where(
        Customer.business_id == customer.business_id, Customer.id == customer.id
    )
    return (await session.execute(query)).scalar_one()
