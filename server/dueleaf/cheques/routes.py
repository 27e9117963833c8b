from typing import Annotated

from fastapi import APIRouter, Query, Response

from dueleaf.auth.dependencies import MemberDep
from dueleaf.cheques import correction, queries, service, update
from dueleaf.cheques.schemas import (
    ChequeBounce,
    ChequeCorrection,
    ChequeCreate,
    ChequeFilter,
    ChequePage,
    ChequeSettlement,
    ChequeUpdate,
)
from dueleaf.core.dependencies import PathId, SnapshotDep
from dueleaf.ledger.change_pages import get_cheque_page_json
from dueleaf.ledger.models import EntrySource
from dueleaf.writes.dependencies import WriterDep
from dueleaf.writes.schemas import WriteResult

router = APIRouter(tags=["cheques"])


@router.get("/cheques", response_model=ChequePage)
async def list_cheques(
    filters: Annotated[ChequeFilter, Query()], member: MemberDep, session: SnapshotDep
) -> ChequePage | Response:
    """Return the cheques that are not cancelled, the most recently changed first.

    With `since`, return those in a range of revisions instead, cancelled ones included.
    """
    if filters.since is not None:
        body = await get_cheque_page_json(session, member.business_id, filters)
        return Response(body, media_type="application/json")
    return await queries.list_cheques(session, member.business_id, filters)


@router.post("/cheques")
async def create_cheque(body: ChequeCreate, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: service.create_cheques(transaction, [body], EntrySource.MANUAL),
    )


@router.patch("/cheques/{id}")
async def update_cheque(cheque_id: PathId, body: ChequeUpdate, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: update.update_cheque(transaction, cheque_id, body),
        record_id=cheque_id,
    )


@router.post("/cheques/{id}/correct")
async def correct_cheque(
    cheque_id: PathId, body: ChequeCorrection, writer: WriterDep
) -> WriteResult:
    """Cancel a pending or cleared cheque, and record a pending one whose id is `clientId`."""
    return await writer.apply_once(
        body.client_id, lambda transaction: correction.correct_cheque(transaction, cheque_id, body)
    )


@router.post("/cheques/{id}/clear")
async def clear_cheque(cheque_id: PathId, body: ChequeSettlement, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: service.clear_cheque(transaction, cheque_id, body),
        record_id=cheque_id,
    )


@router.post("/cheques/{id}/bounce")
async def bounce_cheque(cheque_id: PathId, body: ChequeBounce, writer: WriterDep) -> WriteResult:
    """Add the cheque back to the balance, with a bounce entry whose id is `clientId`."""
    return await writer.apply_once(
        body.client_id, lambda transaction: service.bounce_cheque(transaction, cheque_id, body)
    )
