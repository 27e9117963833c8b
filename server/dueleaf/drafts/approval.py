"""Records an approved draft through the ordinary write path."""

from datetime import date
from typing import TypeVar
from uuid import UUID, uuid5

from pydantic import BaseModel, ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.attachments.service import attach_photo
from dueleaf.cheques.schemas import ChequeBounce, ChequeCreate, ChequeSettlement
from dueleaf.cheques.service import bounce_cheque, clear_cheque, create_cheques
from dueleaf.core.errors import ValidationFailedError
from dueleaf.draft_store.models import Draft, DraftStatus, RawKind, get_message_date
from dueleaf.drafts.cards import StoredCard, get_card, set_card
from dueleaf.drafts.open_cheques import SETTLEMENT_TYPES, find_described_cheque
from dueleaf.drafts.schemas import CardApproval, DraftApproval
from dueleaf.drafts.service import settle_draft
from dueleaf.imports.approval import record_lines
from dueleaf.ledger.customers import create_customers, update_customer
from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.models import Cheque, Customer, EntrySource
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.ledger.schemas import CustomerCreate, CustomerUpdate, EntryCreate
from dueleaf.parsing.names import normalize_name
from dueleaf.parsing.transaction import MAX_CHOICE_COUNT
from dueleaf.writes.service import BusinessTransaction

BodyT = TypeVar("BodyT", bound=BaseModel)


async def approve_draft(
    transaction: BusinessTransaction, draft_id: UUID, approval: DraftApproval
) -> None:
    draft = await settle_draft(transaction, draft_id, DraftStatus.APPROVED)
    if draft.line_count > 0:
        await record_lines(transaction, draft, approval)
    else:
        await record_card(transaction, draft, approval)


async def record_card(
    transaction: BusinessTransaction, draft: Draft, approval: CardApproval
) -> UUID:
    """Record the edited card under `approval.client_id`, and return its customer's id."""
    edits = approval.parsed.model_dump(exclude_unset=True) if approval.parsed else {}
    card = get_card(draft).apply_edits(edits)
    card.occurred_on = card.occurred_on or get_message_date(transaction.business, draft)
    if card.customer_id is None:
        if not approval.create_customer:
            raise ValidationFailedError("customerId is null and createCustomer is false")
        card.customer_id = _get_assigned_customer_id(draft, card.customer_name)
    if card.customer_id is None:
        card.customer_id = await _create_customer(
            transaction, approval.client_id, card.customer_name
        )

    if card.type == "promise":
        await _record_promise(transaction, card.customer_id, card.due_date, approval.client_id)
    elif card.type in SETTLEMENT_TYPES:
        await _settle_cheque(transaction, card, approval.client_id)
    else:
        await _record_entry(transaction, card, approval.client_id)
        if draft.raw_kind is RawKind.IMAGE and draft.media_key is not None:
            await attach_photo(transaction, approval.client_id, draft.media_key)
    set_card(draft, card)
    return card.customer_id


async def list_namesakes(session: AsyncSession, business_id: UUID, name: str) -> list[Customer]:
    query = select(Customer).where(
        Customer.business_id == business_id,
        Customer.name_key == normalize_name(name),
        Customer.merged_into_id.is_(None),
    )
    return list(await session.scalars(query.order_by(Customer.id).limit(MAX_CHOICE_COUNT)))


async def _record_entry(
    transaction: BusinessTransaction, card: StoredCard, client_id: UUID
) -> None:
    values = card.model_dump() | {"client_id": client_id}
    if card.type == "cheque":
        await create_cheques(
            transaction, [_build_body(ChequeCreate, values)], EntrySource.ASSISTANT
        )
    else:
        await create_entries(transaction, [_build_body(EntryCreate, values)], EntrySource.ASSISTANT)


async def _record_promise(
    transaction: BusinessTransaction, customer_id: UUID, due_date: date | None, client_id: UUID
) -> None:
    if due_date is None:
        raise ValidationFailedError("the card has no valid due_date")
    values: dict[str, object] = {"client_id": client_id, "promised_payment_date": due_date}
    await update_customer(transaction, customer_id, _build_body(CustomerUpdate, values))


async def _settle_cheque(
    transaction: BusinessTransaction, card: StoredCard, client_id: UUID
) -> None:
    session, business_id = transaction.session, transaction.business.id
    cheque = (
        await transaction.get_record(Cheque, card.cheque_id)
        if card.cheque_id
        else await find_described_cheque(session, business_id, card)
    )
    if cheque is None or card.customer_id is None:
        raise ValidationFailedError("the card has no valid cheque_id")
    if cheque.customer_id != (await resolve_customer(session, business_id, card.customer_id)).id:
        raise ValidationFailedError(
            f"cheque_id={cheque.id} is not of customer_id={card.customer_id}"
        )
    values: dict[str, object] = {"client_id": client_id, "occurred_on": card.occurred_on}
    if card.type == "cheque_clear":
        await clear_cheque(transaction, cheque.id, _build_body(ChequeSettlement, values))
    else:
        await bounce_cheque(transaction, cheque.id, _build_body(ChequeBounce, values))


async def _create_customer(
    transaction: BusinessTransaction, client_id: UUID, name: str | None
) -> UUID:
    body = _build_body(CustomerCreate, {"client_id": uuid5(client_id, "customer"), "name": name})
    if not await list_namesakes(transaction.session, transaction.business.id, body.name):
        await _assign_pending_cards(transaction, body)
    await create_customers(transaction, [body])
    return body.client_id


async def _assign_pending_cards(transaction: BusinessTransaction, customer: CustomerCreate) -> None:
    """Otherwise the second card of "Fadi took 100, Fadi paid 40" would create a second Fadi."""
    drafts = await transaction.session.scalars(
        select(Draft).where(
            Draft.business_id == transaction.business.id,
            Draft.status == DraftStatus.PENDING,
            Draft.parsed.has_key("customer_name"),
            ~Draft.parsed.has_key("customer_id"),
        )
    )
    for draft in drafts:
        if normalize_name(draft.parsed["customer_name"]) == normalize_name(customer.name):
            assignment = {"customer_id": customer.client_id, "is_customer_assigned": True}
            set_card(draft, get_card(draft).apply_edits(assignment))


def _get_assigned_customer_id(draft: Draft, name: str | None) -> UUID | None:
    """A phone that has not seen the assignment yet still asks to create the customer `name`."""
    card = get_card(draft)
    has_same_name = normalize_name(name or "") == normalize_name(card.customer_name or "")
    return card.customer_id if card.is_customer_assigned and has_same_name else None


def _build_body(schema: type[BodyT], values: dict[str, object]) -> BodyT:
    """Apply the rules of the request that would create the same record without a draft."""
    try:
        return schema.model_validate(values, extra="ignore")
    except ValidationError as error:
        field_names = ", ".join(str(field_error["loc"][0]) for field_error in error.errors())
        raise ValidationFailedError(f"the card has no valid {field_names}") from error
