from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from dueleaf.auth.dependencies import OwnerDep
from dueleaf.core.database import get_record
from dueleaf.core.dependencies import ContainerDep, PathId, SnapshotDep
from dueleaf.draft_store.models import Draft, DraftStatus
from dueleaf.drafts import approval, queries, service, sheet_mapping
from dueleaf.drafts.answers import answer_questions
from dueleaf.drafts.cards import CardEdits
from dueleaf.drafts.context import parse_text
from dueleaf.drafts.schemas import DraftApproval, DraftCreate, DraftList, DraftPage, DraftRead
from dueleaf.imports import undo
from dueleaf.imports.schemas import MappingChange
from dueleaf.writes.dependencies import WriterDep
from dueleaf.writes.schemas import WriteRequest, WriteResult
from dueleaf.writes.service import begin_transaction, get_recorded_time

# Below PENDING_DRAFT_RETENTION, so that a message that waited on a phone is not purged on arrival.
MAX_MESSAGE_AGE = timedelta(days=60)

router = APIRouter(tags=["drafts"])


@router.post("/drafts")
async def create_drafts(
    body: DraftCreate, owner: OwnerDep, writer: WriterDep, container: ContainerDep
) -> DraftList:
    """Create a draft per transaction of a text, or one draft that a job reads from a file."""
    business_id = owner.business_id
    now = container.clock.now()
    sent_at = max(get_recorded_time(owner, now, writer.queue_duration), now - MAX_MESSAGE_AGE)
    parsed = await parse_text(container, business_id, body.text, sent_at) if body.text else []
    await writer.apply_once(
        body.client_id,
        lambda transaction: service.create_app_drafts(transaction, body, parsed, sent_at),
    )
    async with container.database.begin_snapshot() as session:
        drafts = await service.list_message_drafts(session, business_id, str(body.client_id))
        return DraftList(
            items=await queries.describe_drafts(session, business_id, drafts),
            balance_answers=await answer_questions(session, business_id, parsed),
        )


@router.get("/drafts")
async def list_drafts(
    owner: OwnerDep,
    session: SnapshotDep,
    status: DraftStatus | None = None,
    cursor: str | None = None,
) -> DraftPage:
    return await queries.list_drafts(session, owner.business_id, status, cursor)


@router.get("/drafts/{id}")
async def get_draft(draft_id: PathId, owner: OwnerDep, session: SnapshotDep) -> DraftRead:
    draft = await get_record(session, Draft, owner.business_id, draft_id)
    [item] = await queries.describe_drafts(session, owner.business_id, [draft], max_line_count=None)
    return item


@router.post("/drafts/{id}/mapping")
async def change_mapping(
    draft_id: PathId,
    body: MappingChange,
    owner: OwnerDep,
    writer: WriterDep,
    container: ContainerDep,
) -> DraftRead:
    """Read the spreadsheet again with the owner's mapping. The lines get new ids."""
    operation = await sheet_mapping.prepare_mapping_change(
        container, owner.business_id, draft_id, body
    )
    await writer.apply_once(body.client_id, operation, record_id=draft_id)
    async with container.database.begin_snapshot() as session:
        return await get_draft(draft_id, owner, session)


@router.put("/drafts/{id}/edits", status_code=HTTPStatus.NO_CONTENT)
async def save_draft_edits(
    draft_id: PathId, body: CardEdits, owner: OwnerDep, container: ContainerDep
) -> None:
    """Replace the unapproved edits of a card, so that WhatsApp cannot approve the older values."""
    async with begin_transaction(container, owner) as transaction:
        await service.save_app_edits(transaction, draft_id, body)


@router.post("/drafts/{id}/approve")
async def approve_draft(draft_id: PathId, body: DraftApproval, writer: WriterDep) -> WriteResult:
    """Record the draft. The entry or cheque of a card takes `clientId` as its id."""
    return await writer.apply_once(
        body.client_id,
        lambda transaction: approval.approve_draft(transaction, draft_id, body),
        owner_only=True,
    )


@router.post("/drafts/{id}/reject")
async def reject_draft(draft_id: PathId, body: WriteRequest, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: service.reject_draft(transaction, draft_id),
        record_id=draft_id,
        owner_only=True,
    )


@router.post("/drafts/{id}/undo")
async def undo_import(draft_id: PathId, body: WriteRequest, writer: WriterDep) -> WriteResult:
    """Undo what remains of an import of the last 30 days, and archive its unused new customers."""
    return await writer.apply_once(
        body.client_id,
        lambda transaction: undo.undo_import(transaction, draft_id),
        record_id=draft_id,
        owner_only=True,
    )
