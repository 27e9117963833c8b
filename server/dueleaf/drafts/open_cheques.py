"""Finds the cheque that "Maher's cheque bounced" refers to."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.cheques.duplicates import build_number_key, is_same_bank
from dueleaf.drafts.cards import Card
from dueleaf.ledger.models.cheque import IS_OPEN_CHEQUE, Cheque
from dueleaf.parsing.transaction import MAX_CHOICE_COUNT

SETTLEMENT_TYPES = ("cheque_clear", "cheque_bounce")


async def find_described_cheque(
    session: AsyncSession, business_id: UUID, card: Card
) -> Cheque | None:
    """Return the only pending cheque that has every value that `card` states."""
    if card.customer_id is None and (card.customer_name or card.number is None):
        return None
    stated_values = {
        "customer_id": card.customer_id,
        "number_key": card.number and build_number_key(card.number),
        "amount": card.amount,
        "due_date": card.due_date,
    }
    filters = {column: value for column, value in stated_values.items() if value is not None}
    cheques = [
        cheque
        for cheque in await session.scalars(_select_open_cheques(business_id).filter_by(**filters))
        if card.bank is None or is_same_bank(card.bank, cheque.bank)
    ]
    return cheques[0] if len(cheques) == 1 else None


async def list_earliest_cheques(
    session: AsyncSession, business_id: UUID, customer_id: UUID
) -> list[Cheque]:
    query = _select_open_cheques(business_id).where(Cheque.customer_id == customer_id)
    return list(await session.scalars(query.limit(MAX_CHOICE_COUNT)))


def _select_open_cheques(business_id: UUID) -> Select[Cheque]:
    query = select(Cheque).where(Cheque.business_id == business_id, IS_OPEN_CHEQUE)
    return query.order_by(Cheque.due_date, Cheque.id)
