"""Splits each balance by age.

Payments settle the oldest debt first, so a balance consists of the customer's newest debts. The
part that the last 90 days' debts do not cover is older, and no earlier entry has to be read.
A bounce is not a debt here, since it would make old debt young.
"""

from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise
from uuid import UUID

from sqlalchemy import ColumnElement, FromClause, func, literal, outerjoin, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.insights.schemas import AgeingItem
from dueleaf.ledger.aggregates import IS_AGEING_DEBT
from dueleaf.ledger.models import Customer, Entry

MAX_AGES_IN_DAYS = (30, 60, 90)
BUCKET_COUNT = len(MAX_AGES_IN_DAYS) + 1


async def sum_buckets(session: AsyncSession, business_id: UUID, today: date) -> list[Decimal]:
    source, amounts = _build_bucket_amounts(business_id, today)
    query = (
        select(*(func.coalesce(func.sum(amount), 0) for amount in amounts))
        .select_from(source)
        .where(Customer.business_id == business_id, Customer.balance > 0)
    )
    return list((await session.execute(query)).one())


async def list_bucket_items(
    session: AsyncSession, business_id: UUID, today: date, bucket_index: int
) -> list[AgeingItem]:
    source, amounts = _build_bucket_amounts(business_id, today)
    amount = amounts[bucket_index].label("amount")
    query = (
        select(Customer.id.label("customer_id"), amount)
        .select_from(source)
        .where(Customer.business_id == business_id, amount > 0)
        .order_by(amount.desc(), Customer.id)
    )
    return [AgeingItem.model_validate(row) for row in await session.execute(query)]


def _build_bucket_amounts(
    business_id: UUID, today: date
) -> tuple[FromClause, list[ColumnElement[Decimal]]]:
    """Return a source with one row per customer, and that row's amount in each bucket."""
    start_dates = [today - timedelta(days=max_age) for max_age in MAX_AGES_IN_DAYS]
    sums = [
        func.sum(Entry.amount).filter(Entry.occurred_on >= start_date).label(None)
        for start_date in start_dates
    ]
    recent_debts = (
        select(Entry.customer_id, *sums)
        .where(
            Entry.business_id == business_id,
            Entry.occurred_on >= start_dates[-1],
            Entry.undone_at.is_(None),
            IS_AGEING_DEBT,
        )
        .group_by(Entry.customer_id)
        .subquery()
    )
    customer_id, *debt_sums = recent_debts.c
    cumulative_amounts: list[ColumnElement[Decimal]] = [
        literal(Decimal(0)),
        *(func.least(Customer.balance, func.coalesce(debt_sum, 0)) for debt_sum in debt_sums),
        Customer.balance.expression,
    ]
    source = outerjoin(Customer, recent_debts, customer_id == Customer.id)
    return source, [upper - lower for lower, upper in pairwise(cumulative_amounts)]
