from typing import Annotated

from fastapi import APIRouter, Query, Response

from dueleaf.auth.dependencies import MemberDep
from dueleaf.core.dependencies import ContainerDep, NowDep, PathId, SnapshotDep
from dueleaf.ledger import (
    change_pages,
    correction,
    customers,
    entries,
    history,
    merge,
    snapshot,
    undo,
)
from dueleaf.ledger.models import EntrySource
from dueleaf.ledger.schemas import (
    ChangeFilter,
    CustomerCreate,
    CustomerMerge,
    CustomerUpdate,
    EntryCreate,
    EntryPage,
    HistoryPage,
    Ledger,
    LedgerQuery,
)
from dueleaf.writes.dependencies import WriterDep
from dueleaf.writes.schemas import WriteRequest, WriteResult

router = APIRouter(tags=["ledger"])


@router.get("/ledger", response_model=Ledger)
async def get_ledger(
    query: Annotated[LedgerQuery, Query()], member: MemberDep, container: ContainerDep
) -> Response:
    """Return every customer, pending cheque and member.

    With `since`, return only the rows changed after that revision, cheques of any status included.
    """
    body = await snapshot.get_ledger_json(container.database, member.business_id, query)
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
    """A recorder may set only the private note, the promised date and a missing phone number."""
    return await writer.apply_once(
        body.client_id,
        lambda transaction: customers.update_customer(transaction, customer_id, body),
        record_id=customer_id,
    )


@router.post("/customers/{id}/merge")
async def merge_customers(
    duplicate_id: PathId, body: CustomerMerge, writer: WriterDep
) -> WriteResult:
    """Move a duplicate's entries and cheques to `targetId`, which later requests for it reach."""
    return await writer.apply_once(
        body.client_id,
        lambda transaction: merge.merge_customers(transaction, duplicate_id, body.target_id),
        record_id=body.target_id,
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


@router.get("/entries", response_model=EntryPage)
async def list_entries(
    filters: Annotated[ChangeFilter, Query()], member: MemberDep, session: SnapshotDep
) -> Response:
    """Return the entries in a range of revisions, undone ones included, the highest first."""
    body = await change_pages.get_entry_page_json(session, member.business_id, filters)
    return Response(body, media_type="application/json")


@router.post("/entries")
async def create_entry(body: EntryCreate, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: entries.create_entries(transaction, [body], EntrySource.MANUAL),
    )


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


@router.post("/entries/{id}/correct")
async def correct_entry(entry_id: PathId, body: EntryCreate, writer: WriterDep) -> WriteResult:
    """Undo an entry that belongs to no cheque, and record its replacement as `clientId`."""
    return await writer.apply_once(
        body.client_id, lambda transaction: correction.correct_entry(transaction, entry_id, body)
    )
