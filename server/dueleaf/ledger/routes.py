from fastapi import APIRouter, Response

from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import ContainerDep, NowDep, PathId, SnapshotDep
from dueleaf.core.fields import Counter
from dueleaf.ledger import customers, entries, history, snapshot, undo
from dueleaf.ledger.models import EntrySource
from dueleaf.ledger.schemas import (
    CustomerCreate,
    CustomerUpdate,
    EntryCreate,
    EntryDetail,
    HistoryPage,
    Ledger,
)
from dueleaf.writes.dependencies import WriterDep
from dueleaf.writes.schemas import WriteRequest, WriteResult

router = APIRouter(tags=["ledger"])


@router.get("/ledger", response_model=Ledger)
async def get_ledger(
    member: MemberDep, container: ContainerDep, since: Counter | None = None
) -> Response:
    """Return every customer and pending cheque.

    With `since`, return only the rows changed after that revision, cheques of any status included.
    """
    body = await snapshot.get_ledger_json(container.database, member.business_id, since)
    return Response(body, media_type="application/json")


@router.post("/customers")
async def create_customer(body: CustomerCreate, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id, lambda transaction: customers.create_customers(transaction, [body])
    )


@router.patch("/customers/{id}")
async def update_customer(
    customer_id: PathId, body: CustomerUpdate, writer: WriterDep
) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: customers.update_customer(transaction, customer_id, body),
        record_id=customer_id,
        owner_only=True,
    )


@router.get("/customers/{id}/history")
async def list_history(
    customer_id: PathId,
    member: MemberDep,
    session: SnapshotDep,
    now: NowDep,
    cursor: str | None = None,
) -> HistoryPage:
    return await history.list_history(session, member, customer_id, cursor, now)


@router.post("/entries")
async def create_entry(body: EntryCreate, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: entries.create_entries(transaction, [body], EntrySource.MANUAL),
    )


@router.get("/entries/{id}")
async def get_entry(
    entry_id: PathId, member: MemberDep, session: SnapshotDep, now: NowDep
) -> EntryDetail:
    return await history.get_entry_detail(session, member, entry_id, now)


@router.post("/entries/{id}/undo")
async def undo_entry(entry_id: PathId, body: WriteRequest, writer: WriterDep) -> WriteResult:
    """Undo an entry.

    Undoing a bounce makes its cheque pending. Undoing another entry of a cheque cancels the cheque.
    """
    return await writer.apply_once(
        body.client_id,
        lambda transaction: undo.undo_entry(transaction, entry_id),
        record_id=entry_id,
    )
