"""Finds the bounced cheques that are neither replaced nor paid.

Whatever lowers the balance after a bounce pays that cheque first, and the oldest bounce first.
"""

from collections.abc import Iterator, Sequence
from decimal import Decimal
from itertools import accumulate, groupby
from typing import Any
from uuid import UUID

from sqlalchemy import Exists, Row, ScalarSelect, exists, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dueleaf.core.models import build_join_condition
from dueleaf.ledger.aggregates import BOUNCED_ON
from dueleaf.ledger.categories import IS_SALE
from dueleaf.ledger.models import Cheque, ChequeStatus, Customer, Entry, EntryType
from dueleaf.reminders.schemas import UnpaidCheque

BounceRow = Row[*tuple[Any, ...]]


async def list_unpaid_cheques(
    session: AsyncSession, business_id: UUID, customer_id: UUID | None = None
) -> list[UnpaidCheque]:
    """Each customer's latest bounce is first."""
    bounce = aliased(Entry)
    query = (
        select(
            Cheque.customer_id,
            Cheque.number,
            Cheque.amount,
            Cheque.due_date,
            bounce.occurred_on.label("bounced_on"),
            bounce.recorded_at,
            Customer.balance,
            _select_amount_paid_after(bounce).label("amount_paid"),
        )
        .join(Customer, build_join_condition(Customer, Cheque.customer_id))
        .join(bounce, build_join_condition(bounce, Cheque.bounce_entry_id))
        .where(
            Cheque.business_id == business_id,
            Cheque.status == ChequeStatus.BOUNCED,
            Cheque.replacement_count == 0,
            ~Cheque.is_cancelled,
            Customer.balance > 0,
            ~_match_balance_of_later_sales(bounce),
        )
        .order_by(Cheque.customer_id, bounce.occurred_on.desc(), bounce.sequence.desc())
    )
    if customer_id is not None:
        query = query.where(Cheque.customer_id == customer_id)
    rows = await session.execute(query)
    return [
        UnpaidCheque.from_entity(row)
        for _, customer_rows in groupby(rows, key=lambda row: row.customer_id)
        for row in _filter_unpaid_rows(list(customer_rows))
    ]


def _match_balance_of_later_sales(bounce: type[Entry]) -> Exists:
    """Match if the sales after `bounce` make up the whole balance, so that the cheque is paid.

    The running total stops at the balance, so an old bounce does not read the history since.
    """
    later_sales = (
        select(func.sum(Entry.amount).over(rows=(None, 0)).label("running_total"))
        .where(
            Entry.business_id == bounce.business_id,
            Entry.customer_id == bounce.customer_id,
            Entry.occurred_on >= bounce.occurred_on,
            Entry.sequence > bounce.sequence,
            Entry.undone_at.is_(None),
            IS_SALE,
        )
        .correlate(bounce)
        .subquery()
    )
    return exists().where(later_sales.c.running_total >= Customer.balance)


def _select_amount_paid_after(bounce: type[Entry]) -> ScalarSelect[Decimal]:
    is_replacement = (
        exists()
        .where(
            build_join_condition(Cheque, Entry.cheque_id), Cheque.replaces_cheque_id.is_not(None)
        )
        .correlate(Entry)
    )
    return (
        select(func.coalesce(func.sum(Entry.amount), 0))
        .where(
            Entry.business_id == bounce.business_id,
            Entry.customer_id == bounce.customer_id,
            Entry.type == EntryType.PAYMENT,
            tuple_(Entry.occurred_on, Entry.sequence) > tuple_(bounce.occurred_on, bounce.sequence),
            Entry.undone_at.is_(None),
            ~Entry.already_deducted,
            Entry.cheque_id.is_(None) | (BOUNCED_ON.is_(None) & ~is_replacement),
        )
        .scalar_subquery()
    )


def _filter_unpaid_rows(rows: Sequence[BounceRow]) -> Iterator[BounceRow]:
    """`rows` are the bounces of one customer, the latest first."""
    amounts_bounced = accumulate(row.amount for row in rows)
    shortfall = max(
        amount_bounced - row.amount_paid
        for row, amount_bounced in zip(rows, amounts_bounced, strict=True)
    )
    unpaid_amount = min(shortfall, rows[0].balance)
    for row in rows:
        if unpaid_amount > 0:
            yield row
        unpaid_amount -= row.amount
