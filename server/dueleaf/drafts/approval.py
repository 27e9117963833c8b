"""Records an approved draft through the ordinary write path."""

from typing import TypeVar
from uuid import UUID, uuid5

from pydantic import BaseModel, ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.attachments.service import attach_photo
from dueleaf.cheques.schemas import ChequeCreate
from dueleaf.cheques.service import create_cheques
from dueleaf.core.errors import ValidationFailedError
from dueleaf.draft_store.models import Draft, DraftStatus, RawKind, get_message_date
from dueleaf.drafts.schemas import Card, CardApproval, DraftApproval
from dueleaf.drafts.service import settle_draft
from dueleaf.imports.approval import record_lines
from dueleaf.ledger.customers import create_customers
from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.models import Customer, EntrySource
from dueleaf.ledger.schemas import CustomerCreate, EntryCreate
from dueleaf.parsing.names import normalize_name
from dueleaf.writes.service import BusinessTransaction

BodyT = TypeVar("BodyT", bound=BaseModel)

# Set in `Draft.parsed` when the approval of another card has created this card's customer.
_IS_ASSIGNED_KEY = "is_customer_assigned"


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
    card = Card.model_validate(draft.parsed | edits)
    card.occurred_on = card.occurred_on or get_message_date(transaction.business, draft)
    if card.customer_id is None:
        if not approval.create_customer:
            raise ValidationFailedError("customerId is null and createCustomer is false")
        card.customer_id = _get_assigned_customer_id(draft, card.customer_name)
    if card.customer_id is None:
        card.customer_id = await _create_customer(
            transaction, approval.client_id, card.customer_name
        )

    values = card.model_dump() | {"client_id": approval.client_id}
    if card.type == "cheque":
        await create_cheques(
            transaction, [_build_body(ChequeCreate, values)], EntrySource.ASSISTANT
        )
    else:
        await create_entries(transaction, [_build_body(EntryCreate, values)], EntrySource.ASSISTANT)
    if draft.raw_kind is RawKind.IMAGE and draft.media_key is not None:
        await attach_photo(transaction, approval.client_id, draft.media_key)
    draft.parsed = card.to_stored_fields()
    return card.customer_id


async def is_name_taken(session: AsyncSession, business_id: UUID, name: str) -> bool:
    query = select(Customer.id).where(
        Customer.business_id == business_id, Customer.name_key == normalize_name(name)
    )
    return await session.scalar(query.limit(1)) is not None


async def _create_customer(
    transaction: BusinessTransaction, client_id: UUID, name: str | None
) -> UUID:
    body = _build_body(CustomerCreate, {"client_id": uuid5(client_id, "customer"), "name": name})
    if not await is_name_taken(transaction.session, transaction.business.id, body.name):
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
            assignment = {"customer_id": str(customer.client_id), _IS_ASSIGNED_KEY: True}
            draft.parsed = draft.parsed | assignment


def _get_assigned_customer_id(draft: Draft, name: str | None) -> UUID | None:
    """A phone that has not seen the assignment yet still asks to create the customer `name`."""
    card = Card.model_validate(draft.parsed)
    has_same_name = normalize_name(name or "") == normalize_name(card.customer_name or "")
    return card.customer_id if draft.parsed.get(_IS_ASSIGNED_KEY) and has_same_name else None


def _build_body(schema: type[BodyT], values: dict[str, object]) -> BodyT:
    """Apply the rules of the request that would create the same record without a draft."""
    try:
        return schema.model_validate(values, extra="ignore")
    except ValidationError as error:
        field_names = ", ".join(str(field_error["loc"][0]) for field_error in error.errors())
        raise ValidationFailedError(f"the card has no valid {field_names}") from error
