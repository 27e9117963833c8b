from typing import Annotated, Any

from fastapi import APIRouter, Header, Query
from fastapi.responses import HTMLResponse, Response

from dueleaf.auth.dependencies import MemberDep, OwnerDep
from dueleaf.core.dependencies import ContainerDep, NowDep, PathId, SnapshotDep, TransactionDep
from dueleaf.core.errors import ApiError, ValidationFailedError
from dueleaf.core.i18n import LocalizedText
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.pages.rendering import PRIVACY_HEADERS
from dueleaf.statements import links, pdf, rendering, texts
from dueleaf.statements.schemas import PeriodQuery, StatementLink, StatementQuery
from dueleaf.writes.service import begin_transaction

router = APIRouter(tags=["statements"])

UNKNOWN_TOKEN_RESPONSES: dict[int | str, dict[str, Any]] = {
    404: {"description": "The token is unknown.", "content": {"text/html": {}}}
}
PDF_ERROR_MESSAGES: dict[type[ApiError], LocalizedText] = {
    ValidationFailedError: texts.INVALID_RANGE,
    pdf.PeriodTooLongError: texts.PERIOD_TOO_LONG,
}


class PdfResponse(Response):
    media_type = "application/pdf"


@router.get("/customers/{id}/statement-link")
async def get_statement_link(
    customer_id: PathId, member: MemberDep, container: ContainerDep, session: TransactionDep
) -> StatementLink:
    """Return the caller's own link. A recorder's stops working when their membership ends."""
    customer = await resolve_customer(session, member.business_id, customer_id)
    url = await links.issue_statement_url(session, container.settings, member, customer)
    return StatementLink(url=url)


@router.post("/customers/{id}/statement-link")
async def replace_statement_link(
    customer_id: PathId, owner: OwnerDep, container: ContainerDep
) -> StatementLink:
    """Give the customer a new link. Every member's previous one stops working at once."""
    async with begin_transaction(container, owner, allow_expired=True) as transaction:
        customer = await links.revoke_statement_links(transaction, customer_id)
        session = transaction.session
        url = await links.issue_statement_url(session, container.settings, owner, customer)
    return StatementLink(url=url)


@router.get("/customers/{id}/statement-pdf", response_class=PdfResponse)
async def download_customer_statement(
    customer_id: PathId,
    query: Annotated[PeriodQuery, Query()],
    member: MemberDep,
    container: ContainerDep,
) -> Response:
    """Return the statement as one PDF. A period of more than 5,000 rows is refused."""
    date_range = query.parse_date_range()
    file = await pdf.render_member_pdf(container, member.business_id, customer_id, date_range)
    return _build_pdf_response(file)


@router.get("/s/{token}", response_class=HTMLResponse, responses=UNKNOWN_TOKEN_RESPONSES)
async def get_statement(
    token: str, query: Annotated[StatementQuery, Query()], session: SnapshotDep, now: NowDep
) -> HTMLResponse:
    """Return the public statement. The token is its only credential."""
    account = await links.find_statement_account(session, token)
    if account is None:
        return _build_not_found_response()
    html = await rendering.render_statement(session, token, *account, query, now)
    return HTMLResponse(html, headers=rendering.STATEMENT_PAGE.headers)


@router.get("/s/{token}/pdf", response_class=PdfResponse, responses=UNKNOWN_TOKEN_RESPONSES)
async def download_statement(
    token: str,
    query: Annotated[PeriodQuery, Query()],
    container: ContainerDep,
    accept: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    """Return the public statement as one PDF, at a limited rate per link.

    A period of more than 5,000 rows is refused. A browser gets each refusal as a page.
    """
    async with container.database.begin_snapshot() as session:
        account = await links.find_statement_account(session, token)
    if account is None:
        return _build_not_found_response()
    _, customer = account
    try:
        file = await pdf.render_public_pdf(container, token, customer, query.parse_date_range())
    except ApiError as error:
        if "text/html" not in accept:
            raise
        message = PDF_ERROR_MESSAGES.get(type(error), texts.TRY_LATER)
        html = rendering.render_pdf_error(token, message, customer.language)
        return HTMLResponse(html, error.status_code, rendering.PDF_ERROR_PAGE.headers)
    return _build_pdf_response(file)


def _build_pdf_response(file: pdf.StatementPdf) -> Response:
    disposition = f'attachment; filename="{file.file_name}"'
    return PdfResponse(file.content, headers=PRIVACY_HEADERS | {"Content-Disposition": disposition})


def _build_not_found_response() -> HTMLResponse:
    return HTMLResponse(rendering.render_not_found(), 404, rendering.NOT_FOUND_PAGE.headers)
