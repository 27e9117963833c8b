from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from dueleaf.auth.dependencies import MemberDep, OwnerDep
from dueleaf.core.database import get_record
from dueleaf.core.dependencies import ContainerDep, NowDep, PathId, SnapshotDep
from dueleaf.ledger.models import Customer
from dueleaf.statements import rendering
from dueleaf.statements.links import build_statement_url, replace_statement_token
from dueleaf.statements.schemas import StatementLink, StatementQuery
from dueleaf.statements.service import find_statement_account
from dueleaf.writes.service import begin_transaction

router = APIRouter(tags=["statements"])


@router.get("/customers/{id}/statement-link")
async def get_statement_link(
    customer_id: PathId, member: MemberDep, container: ContainerDep, session: SnapshotDep
) -> StatementLink:
    customer = await get_record(session, Customer, member.business_id, customer_id)
    return StatementLink(url=build_statement_url(container.settings, customer))


@router.post("/customers/{id}/statement-link")
async def replace_statement_link(
    customer_id: PathId, owner: OwnerDep, container: ContainerDep
) -> StatementLink:
    """Give the customer a new link. The previous one stops working at once."""
    async with begin_transaction(container, owner, allow_expired=True) as transaction:
        customer = await replace_statement_token(transaction, customer_id)
    return StatementLink(url=build_statement_url(container.settings, customer))


@router.get(
    "/s/{token}",
    response_class=HTMLResponse,
    responses={404: {"description": "The token is unknown.", "content": {"text/html": {}}}},
)
async def get_statement(
    token: str, query: Annotated[StatementQuery, Query()], session: SnapshotDep, now: NowDep
) -> HTMLResponse:
    """Return the public statement. The token is its only credential."""
    account = await find_statement_account(session, token)
    if account is None:
        return HTMLResponse(rendering.render_not_found(), 404, rendering.NOT_FOUND_PAGE.headers)
    business, customer = account
    html = await rendering.render_statement(session, business, customer, query, now)
    return HTMLResponse(html, headers=rendering.STATEMENT_PAGE.headers)
