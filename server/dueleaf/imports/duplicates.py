"""Keeps a page that is imported twice from doubling its debts."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import AlreadyImportedError
from dueleaf.core.models import build_join_condition
from dueleaf.drafts.models import Draft
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.ledger.models import Customer, Entry, EntrySource
from dueleaf.parsing.customers import MAX_SUGGESTION_COUNT
from dueleaf.parsing.names import normalize_name


def get_name_key(name: str) -> str:
    # Names without a letter or a digit all normalize to "", yet are different names.
    return normalize_name(name) or name


async def flag_existing_balances(
    session: AsyncSession, business_id: UUID, lines: Sequence[Line]
) -> None:
    """Match `lines` to customers created since they were read, and flag those with a balance."""
    if not lines:
        return
    query = select(Customer.id, Customer.name, Customer.name_key, Customer.balance)
    customers = (await session.execute(query.where(Customer.business_id == business_id))).all()
    ids_with_balance = {customer.id for customer in customers if customer.balance != 0}
    ids_by_name_key = defaultdict(list)
    for customer in customers:
        ids_by_name_key[customer.name_key or customer.name].append(customer.id)

    for line in lines:
        matched_id = line.matched_customer_id
        customer_ids = [matched_id] if matched_id else ids_by_name_key[get_name_key(line.name)]
        if len(customer_ids) == 1:
            line.matched_customer_id = customer_ids[0]
        elif customer_ids:
            line.suggested_customer_ids = customer_ids[:MAX_SUGGESTION_COUNT]
            line.flag_for_review(ReviewReason.SIMILAR_NAME)
        if line.matched_customer_id in ids_with_balance:
            line.flag_for_review(ReviewReason.HAS_BALANCE)


async def refuse_repeated_lines(session: AsyncSession, draft: Draft, lines: Sequence[Line]) -> None:
    """Refuse a line whose customer another import has reached since `draft` was uploaded.

    The owner may have checked such a line before it was flagged.
    """
    imported_entries = select(Entry.id).where(
        build_join_condition(Customer, Entry.customer_id),
        Entry.source == EntrySource.IMPORT,
        Entry.created_at >= draft.created_at,
        Entry.undone_at.is_(None),
    )
    unconfirmed_lines = [line for line in lines if line.review_reason != ReviewReason.HAS_BALANCE]
    query = select(Customer.id, Customer.name).where(
        Customer.business_id == draft.business_id,
        Customer.id.in_({line.matched_customer_id for line in unconfirmed_lines})
        | Customer.name_key.in_({normalize_name(line.name) for line in unconfirmed_lines}),
        Customer.balance != 0,
        # With LIMIT, PostgreSQL reads only these customers' entries and not the whole history.
        imported_entries.limit(1).scalar_subquery().is_not(None),
    )
    imported_keys: set[UUID | str] = set()
    for customer_id, name in await session.execute(query):
        imported_keys |= {customer_id, get_name_key(name)}

    for line in unconfirmed_lines:
        if (line.matched_customer_id or get_name_key(line.name)) in imported_keys:
            message = f"the customer of line_id={line.id} was imported after draft_id={draft.id}"
            raise AlreadyImportedError(message, line.id)
