from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from dueleaf.core.fields import Counter
from dueleaf.core.models import build_join_condition
from dueleaf.core.pagination import Cursor, fetch_page
from dueleaf.ledger.models import Cheque, Entry
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.ledger.schemas import HistoryItem, HistoryPage
from dueleaf.ledger.undo import can_undo
from dueleaf.tenancy.models import Business, Member

UndoAuthor = aliased(Member)

HISTORY_QUERY = (
    select(Entry, Member.display_name, UndoAuthor.display_name, Cheque)
    .select_from(Entry)
    .join(Member, build_join_condition(Member, Entry.created_by))
    .outerjoin(UndoAuthor, build_join_condition(UndoAuthor, Entry.undone_by))
    .outerjoin(Cheque, build_join_condition(Cheque, Entry.cheque_id))
)


class HistoryCursor(Cursor):
    occurred_on: date
    sequence: Counter
    # The balance before the last entry of the previous page, as of `revision`.
    balance: Annotated[Decimal, Field(max_digits=24, decimal_places=2)]
    revision: Counter


async def list_history(
    session: AsyncSession, member: Member, customer_id: UUID, cursor: str | None, now: datetime
) -> HistoryPage:
    """Return a page of entries, with running balances computed backwards from the stored one."""
    position = HistoryCursor.decode(cursor)
    customer = await resolve_customer(session, member.business_id, customer_id)
    if position is None:
        business = await session.get_one(Business, member.business_id)
        balance, revision = customer.balance, business.revision
    else:
        balance, revision = position.balance, position.revision

    query = HISTORY_QUERY.where(
        Entry.business_id == member.business_id, Entry.customer_id == customer.id
    )
    rows, has_more = await fetch_page(session, query, [Entry.occurred_on, Entry.sequence], position)
    items = []
    for entry, author_name, undone_by_name, cheque in rows:
        item = HistoryItem.from_entity(
            entry,
            author_name=author_name,
            undone_by_name=undone_by_name,
            can_undo=can_undo(member, entry, now),
            cheque=cheque,
            balance_after=balance,
        )
        items.append(item)
        balance -= entry.balance_change

    if not has_more:
        return HistoryPage(items=items, next_cursor=None, revision=revision)
    last_entry = rows[-1].Entry
    next_cursor = HistoryCursor(
        occurred_on=last_entry.occurred_on,
        sequence=last_entry.sequence,
        balance=balance,
        revision=revision,
    )
    return HistoryPage(items=items, next_cursor=next_cursor.encode(), revision=revision)
