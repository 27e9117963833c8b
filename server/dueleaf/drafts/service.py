"""Creates and settles drafts. Each change holds the business lock, so a draft settles once."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction, ActivityParameters, TargetType
from dueleaf.activity.service import NewActivity, log_activity
from dueleaf.core.errors import DraftNotPendingError, UnsupportedMediaError
from dueleaf.draft_store.models import DocumentType, Draft, DraftChannel, DraftStatus, RawKind
from dueleaf.drafts.cards import CardEdits, StoredCard, get_card, set_card
from dueleaf.drafts.open_cheques import SETTLEMENT_TYPES, find_described_cheque
from dueleaf.drafts.schemas import DraftCreate
from dueleaf.media.content import MediaKind
from dueleaf.media.models import Media
from dueleaf.parsing.transaction import ParsedTransaction
from dueleaf.writes.service import BusinessTransaction

RAW_KIND_BY_MEDIA_KIND = {
    MediaKind.AUDIO: RawKind.VOICE,
    MediaKind.IMAGE: RawKind.IMAGE,
    MediaKind.SPREADSHEET: RawKind.SPREADSHEET,
}
MEDIA_KIND_BY_DOCUMENT_TYPE = {
    DocumentType.NOTEBOOK: MediaKind.IMAGE,
    DocumentType.CHEQUE: MediaKind.IMAGE,
    DocumentType.SPREADSHEET: MediaKind.SPREADSHEET,
}


@dataclass(frozen=True)
class MessageOrigin:
    channel: DraftChannel
    message_id: str
    sent_at: datetime


async def create_app_drafts(
    transaction: BusinessTransaction,
    body: DraftCreate,
    parsed_transactions: Sequence[ParsedTransaction],
    sent_at: datetime,
) -> None:
    origin = MessageOrigin(DraftChannel.APP, str(body.client_id), sent_at)
    if body.media_key:
        await create_media_draft(transaction, origin, body.media_key, body.document_type)
    elif body.text:
        await create_text_drafts(transaction, origin, body.text, parsed_transactions)


async def create_text_drafts(
    transaction: BusinessTransaction,
    origin: MessageOrigin,
    text: str,
    parsed_transactions: Sequence[ParsedTransaction],
) -> None:
    # Reversed, so that a list with the newest first shows them in the order of the text.
    for parsed in reversed(parsed_transactions):
        if parsed.type == "balance_question":
            continue
        draft = _build_draft(transaction, origin, RawKind.TEXT)
        draft.raw_text = text
        await set_transaction(transaction.session, draft, parsed)
        transaction.session.add(draft)


async def create_media_draft(
    transaction: BusinessTransaction,
    origin: MessageOrigin,
    media_key: UUID,
    document_type: DocumentType | None = None,
    caption: str | None = None,
) -> None:
    """Queue a file for the recognition job."""
    media = await transaction.get_record(Media, media_key)
    if document_type and MEDIA_KIND_BY_DOCUMENT_TYPE[document_type] is not media.kind:
        raise UnsupportedMediaError(f"kind={media.kind} cannot be document_type={document_type}")
    draft = _build_draft(transaction, origin, RAW_KIND_BY_MEDIA_KIND[media.kind])
    draft.media_key = media.id
    draft.raw_text = caption
    is_spreadsheet = media.kind is MediaKind.SPREADSHEET
    draft.document_type = DocumentType.SPREADSHEET if is_spreadsheet else document_type
    draft.is_processing = True
    transaction.session.add(draft)


async def set_transaction(session: AsyncSession, draft: Draft, parsed: ParsedTransaction) -> None:
    values = asdict(parsed)
    values["choices"] = [choice | {"value": str(choice["value"])} for choice in values["choices"]]
    if parsed.type == "balance_question":
        # A file's draft exists before recognition, so its question becomes a card without a type.
        values["type"] = None
    card = StoredCard.model_validate(values)
    if card.type in SETTLEMENT_TYPES and (
        cheque := await find_described_cheque(session, draft.business_id, card)
    ):
        card.customer_id, card.cheque_id = cheque.customer_id, cheque.id
        card.amount, card.bank, card.number = cheque.amount, cheque.bank, cheque.number
    set_card(draft, card)
    draft.suggested_customer_ids = list(parsed.suggested_customer_ids)


async def list_message_drafts(
    session: AsyncSession, business_id: UUID, message_id: str
) -> list[Draft]:
    """Return the drafts of one message, in the order of its text."""
    query = select(Draft).where(
        Draft.business_id == business_id, Draft.channel_message_id == message_id
    )
    return list(await session.scalars(query.order_by(Draft.sequence.desc())))


async def get_pending_draft(transaction: BusinessTransaction, draft_id: UUID) -> Draft:
    draft = await transaction.get_record(Draft, draft_id)
    if draft.status is not DraftStatus.PENDING:
        raise DraftNotPendingError(f"draft_id={draft_id} has status={draft.status}")
    return draft


async def save_app_edits(
    transaction: BusinessTransaction, draft_id: UUID, edits: CardEdits
) -> None:
    draft = await get_pending_draft(transaction, draft_id)
    card = get_card(draft)
    card.app_edits = edits.model_dump(mode="json", exclude_unset=True)
    set_card(draft, card)


async def settle_draft(
    transaction: BusinessTransaction, draft_id: UUID, status: DraftStatus
) -> Draft:
    """Give a pending draft its final `status`. A later refusal in the same write reverts this."""
    draft = await get_pending_draft(transaction, draft_id)
    if draft.is_processing and status is DraftStatus.APPROVED:
        raise DraftNotPendingError(f"draft_id={draft_id} is still being recognized")
    draft.status = status
    draft.settled_at = transaction.now
    draft.is_processing = False
    return draft


async def reject_draft(transaction: BusinessTransaction, draft_id: UUID) -> None:
    draft = await settle_draft(transaction, draft_id, DraftStatus.REJECTED)
    card = get_card(draft)
    parameters = ActivityParameters(customer_id=card.customer_id, customer_name=card.customer_name)
    await log_activity(
        transaction,
        NewActivity(ActivityAction.DRAFT_REJECTED, TargetType.DRAFT, draft.id, parameters),
    )


def _build_draft(
    transaction: BusinessTransaction, origin: MessageOrigin, raw_kind: RawKind
) -> Draft:
    return Draft(
        business_id=transaction.business.id,
        id=uuid4(),
        channel=origin.channel,
        channel_message_id=origin.message_id,
        raw_kind=raw_kind,
        created_at=origin.sent_at,
    )
