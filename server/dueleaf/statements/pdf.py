import json
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.container import Container
from dueleaf.core.database import get_record
from dueleaf.core.errors import ValidationFailedError
from dueleaf.ledger.models import Customer
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.ledger.totals import get_period_totals
from dueleaf.statements.document import build_document
from dueleaf.statements.schemas import DateRange
from dueleaf.statements.service import Statement, get_statement, get_statement_page
from dueleaf.statements.typesetting import typeset_statement
from dueleaf.tenancy.models import Business

MAX_PDF_ROW_COUNT = 5000
# Typesetting takes about 500 MB for notes of this many characters in all.
MAX_TOTAL_NOTE_LENGTH = 1_000_000
# In the window of `RateLimiter`.
MAX_PDF_COUNT_PER_LINK = 15
TYPESETTING_TIMEOUT_SECONDS = 90


class PeriodTooLongError(ValidationFailedError):
    """The period exceeds `MAX_PDF_ROW_COUNT` or `MAX_TOTAL_NOTE_LENGTH`."""


@dataclass(frozen=True)
class StatementPdf:
    file_name: str
    content: bytes


async def render_member_pdf(
    container: Container, business_id: UUID, customer_id: UUID, date_range: DateRange
) -> StatementPdf:
    async with container.concurrency_limiter.acquire("statement", business_id):
        async with container.database.begin_snapshot() as session:
            customer = await resolve_customer(session, business_id, customer_id)
        return await _render_pdf(container, business_id, customer.id, date_range)


async def render_public_pdf(
    container: Container, token: str, customer: Customer, date_range: DateRange
) -> StatementPdf:
    """These requests have their own queue, so that a link cannot hold up the business's members."""
    container.rate_limiter.count_request(token, container.clock.now(), MAX_PDF_COUNT_PER_LINK)
    async with container.concurrency_limiter.acquire("public statement", customer.business_id):
        return await _render_pdf(container, customer.business_id, customer.id, date_range)


async def _render_pdf(
    container: Container, business_id: UUID, customer_id: UUID, date_range: DateRange
) -> StatementPdf:
    async with container.database.begin_snapshot() as session:
        business = await session.get_one(Business, business_id)
        customer = await get_record(session, Customer, business_id, customer_id)
        now = container.clock.now()
        statement = await get_statement(session, business, customer, date_range, now)
        document = await _load_document(session, statement)
    content = await container.process_pool.run(
        typeset_statement, json.dumps(document), timeout_seconds=TYPESETTING_TIMEOUT_SECONDS
    )
    dates = filter(None, [date_range.start_date, date_range.end_date or statement.today])
    return StatementPdf(f"Statement-{'_'.join(map(str, dates))}.pdf", content)


async def _load_document(session: AsyncSession, statement: Statement) -> dict[str, object]:
    page = await get_statement_page(session, statement, None, MAX_PDF_ROW_COUNT)
    total_note_length = sum(len(line.note) for line in page.lines)
    if page.next_cursor is not None or total_note_length > MAX_TOTAL_NOTE_LENGTH:
        raise PeriodTooLongError(
            f"the period exceeds max_row_count={MAX_PDF_ROW_COUNT}"
            f" or max_total_note_length={MAX_TOTAL_NOTE_LENGTH}; request a shorter period"
        )
    bounds = statement.date_range.get_bounds()
    totals = await get_period_totals(session, statement.customer, *bounds)
    return build_document(statement, page, totals)
