"""Turns a statement link's query string into HTML."""

from datetime import date, datetime
from decimal import Decimal
from functools import partial
from urllib.parse import urlencode

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import ValidationFailedError
from dueleaf.core.i18n import Language, format_date, format_money
from dueleaf.ledger.models import Customer
from dueleaf.pages.rendering import PageTemplate
from dueleaf.statements import texts
from dueleaf.statements.cursor import StatementCursor
from dueleaf.statements.schemas import DateRange, StatementQuery
from dueleaf.statements.service import get_statement_page, list_open_cheques
from dueleaf.tenancy.models import Business

STATEMENT_PAGE = PageTemplate(
    "statements/templates/statement.html",
    "statements/templates/statement.css",
    "statements/templates/tables.css",
)
NOT_FOUND_PAGE = PageTemplate(
    "statements/templates/not_found.html", "statements/templates/not_found.css"
)


async def render_statement(
    session: AsyncSession,
    business: Business,
    customer: Customer,
    query: StatementQuery,
    now: datetime,
) -> str:
    requested_range = _parse_date_range(query)
    date_range = requested_range or DateRange()
    cursor = _parse_cursor(query, date_range)
    page = await get_statement_page(session, business, customer, date_range, cursor)
    language = customer.language
    return STATEMENT_PAGE.render(
        language,
        texts=texts,
        business=business,
        customer=customer,
        today=business.to_local_date(now),
        open_cheques=[] if cursor else await list_open_cheques(session, customer),
        page=page,
        date_range=date_range,
        is_range_invalid=requested_range is None,
        first_page_url=cursor and _build_page_url(date_range),
        next_page_url=page.next_cursor and _build_page_url(date_range, page.next_cursor),
        format_date=partial(format_date, language=language),
        format_short_date=_format_short_date,
        format_money=partial(format_money, currency=business.currency, language=language),
        format_number=_format_number,
    )


def render_not_found() -> str:
    """The customer is unknown, so the page has every language."""
    return NOT_FOUND_PAGE.render(Language.EN, texts=texts, languages=list(Language))


def _parse_date_range(query: StatementQuery) -> DateRange | None:
    try:
        return DateRange.model_validate(query.model_dump(exclude_defaults=True))
    except ValidationError:
        return None


def _parse_cursor(query: StatementQuery, date_range: DateRange) -> StatementCursor | None:
    try:
        cursor = StatementCursor.decode(query.cursor)
    except ValidationFailedError:
        return None
    # A cursor outside the range would present another date's balance as the range's.
    return cursor if cursor and date_range.includes_date(cursor.occurred_on) else None


def _build_page_url(date_range: DateRange, cursor: str | None = None) -> str:
    """Return a URL relative to the statement, so that a saved page does not hold the token."""
    parameters: dict[str, date | str | None] = {
        "from": date_range.start_date,
        "to": date_range.end_date,
        "cursor": cursor,
    }
    return "?" + urlencode({name: value for name, value in parameters.items() if value})


def _format_short_date(value: date) -> str:
    return f"{value:%d/%m/%Y}"


def _format_number(amount: Decimal) -> str:
    """Omit the sign: the templates add their own, or the word for credit."""
    return f"{abs(amount):,.2f}"
