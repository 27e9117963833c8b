"""Keeps a page that is imported twice from doubling its debts."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import AlreadyImportedError
from dueleaf.core.models import build_join_condition
from dueleaf.draft_store.models import Draft, DraftStatus, RawKind
from dueleaf.imports.models import ImportLine, ReviewReason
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


async def match_pending_lines(
    session: AsyncSession, draft: Draft, lines: Sequence[Line], stored_lines: Mapping[UUID, Line]
) -> None:
    """Give the customers of the approved `lines` to the same readings in other pending photos.

    A name that the owner corrected in one photo would otherwise be a new customer in the next.
    """
    customer_ids_by_reading = {
        get_name_key(stored_lines[line.id].name): line.matched_customer_id
        for line in lines
        if line.id in stored_lines
    }
    pending_lines = await session.scalars(
        select(ImportLine)
        .join(Draft, build_join_condition(Draft, ImportLine.draft_id))
        .where(
            Draft.business_id == draft.business_id,
            Draft.status == DraftStatus.PENDING,
            Draft.raw_kind == RawKind.IMAGE,
            ImportLine.matched_customer_id.is_(None),
            ImportLine.name != "",
        )
    )
    for line in pending_lines:
        line.matched_customer_id = customer_ids_by_reading.get(get_name_key(line.name))


async def refuse_repeated_lines(
    session: AsyncSession, draft: Draft, lines: Sequence[Line], stored_lines: Mapping[UUID, Line]
) -> None:
    """Refuse a line whose customer another import has reached since `draft` was uploaded.

    The owner may have checked such a line before it was flagged.
    """
    lines = [line for line in lines if line.review_reason is not ReviewReason.HAS_BALANCE]
    customer_ids = [
        line.matched_customer_id or stored_lines.get(line.id, line).matched_customer_id
        for line in lines
    ]
    name_keys = [None if line.matched_customer_id else get_name_key(line.name) for line in lines]
    query = _select_imported_customers(draft).where(
        Customer.id.in_(set(customer_ids)) | Customer.name_key.in_(set(name_keys))
    )
    imported_keys = {key for row in await session.execute(query) for key in row}

    for line, customer_id, name_key in zip(lines, customer_ids, name_keys, strict=True):
        if customer_id in imported_keys or name_key in imported_keys:
            message = f"the customer of line_id={line.id} was imported after draft_id={draft.id}"
            raise AlreadyImportedError(message, line.id)


def _select_imported_customers(draft: Draft) -> Select[UUID, str]:
    imported_entries = select(Entry.id).where(
        build_join_condition(Customer, Entry.customer_id),
        Entry.source == EntrySource.IMPORT,
        Entry.created_at >= draft.created_at,
        Entry.undone_at.is_(None),
    )
    return select(Customer.id, Customer.name_key).where(
        Customer.business_id == draft.business_id,
        Customer.balance != 0,
        # With LIMIT, PostgreSQL reads only these customers' entries and not the whole history.
        imported_entries.limit(1).scalar_subquery().is_not(None),
    )
