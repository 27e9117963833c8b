from typing import Annotated

from fastapi import APIRouter, Query, Response

from dueleaf.auth.dependencies import MemberDep
from dueleaf.cheques import queries, service
from dueleaf.cheques.schemas import (
    BankList,
    ChequeCreate,
    ChequeDetail,
    ChequeFilter,
    ChequePage,
    ChequeSettlement,
)
from dueleaf.core.dependencies import NowDep, PathId, SnapshotDep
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


@router.get("/banks")
async def list_banks(member: MemberDep, session: SnapshotDep) -> BankList:
    return BankList(items=await queries.list_banks(session, member.business_id))


@router.post("/cheques")
async def create_cheque(body: ChequeCreate, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: service.create_cheques(transaction, [body], EntrySource.MANUAL),
    )


@router.get("/cheques/{id}")
async def get_cheque(
    cheque_id: PathId, member: MemberDep, session: SnapshotDep, now: NowDep
) -> ChequeDetail:
    return await queries.get_cheque_detail(session, member, cheque_id, now)


@router.post("/cheques/{id}/clear")
async def clear_cheque(cheque_id: PathId, body: ChequeSettlement, writer: WriterDep) -> WriteResult:
    return await writer.apply_once(
        body.client_id,
        lambda transaction: service.clear_cheque(transaction, cheque_id, body),
        record_id=cheque_id,
    )


@router.post("/cheques/{id}/bounce")
async def bounce_cheque(
    cheque_id: PathId, body: ChequeSettlement, writer: WriterDep
) -> WriteResult:
    """Add the cheque back to the balance, with a bounce entry whose id is `clientId`."""
    return await writer.apply_once(
        body.client_id, lambda transaction: service.bounce_cheque(transaction, cheque_id, body)
    )
