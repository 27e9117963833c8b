"""Turns a statement link's query string into HTML."""

from datetime import date, datetime, timedelta
from functools import partial
from urllib.parse import urlencode

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import ValidationFailedError
from dueleaf.core.i18n import Language, LocalizedText, isolate_text
from dueleaf.ledger.models import Customer
from dueleaf.pages.rendering import PageTemplate
from dueleaf.statements import formats, texts
from dueleaf.statements.cursor import StatementCursor
from dueleaf.statements.headline import build_headline
from dueleaf.statements.schemas import DateRange, StatementQuery
from dueleaf.statements.service import get_statement, get_statement_page
from dueleaf.tenancy.models import Business

STATEMENT_PAGE = PageTemplate(
    "statements/templates/statement.html",
    "statements/templates/statement.css",
    "statements/templates/tables.css",
)
NOT_FOUND_PAGE = PageTemplate(
    "statements/templates/not_found.html", "statements/templates/notice.css"
)
PDF_ERROR_PAGE = PageTemplate(
    "statements/templates/pdf_error.html", "statements/templates/notice.css"
)


async def render_statement(
    session: AsyncSession,
    token: str,
    business: Business,
    customer: Customer,
    query: StatementQuery,
    now: datetime,
) -> str:
    requested_range = _parse_date_range(query)
    date_range = requested_range or DateRange()
    cursor = _parse_cursor(query, date_range)
    statement = await get_statement(session, business, customer, date_range, now)
    page = await get_statement_page(session, statement, cursor)
    return STATEMENT_PAGE.render(
        customer.language,
        texts=texts,
        formats=formats,
        isolate_text=partial(isolate_text, language=customer.language),
        build_query=_build_query,
        business=business,
        customer=customer,
        headline=build_headline(statement),
        open_cheques=[] if cursor else statement.open_cheques,
        page=page,
        date_range=date_range,
        preset_ranges=_list_preset_ranges(statement.today),
        is_range_invalid=requested_range is None,
        pdf_url=f"{token}/pdf{_build_query(date_range)}".removesuffix("?"),
        first_page_url=cursor and _build_query(date_range),
        next_page_url=page.next_cursor and _build_query(date_range, page.next_cursor),
    )


def render_not_found() -> str:
    """The customer is unknown, so the page has every language."""
    return NOT_FOUND_PAGE.render(Language.EN, texts=texts, languages=list(Language))


def render_pdf_error(token: str, message: LocalizedText, language: Language) -> str:
    return PDF_ERROR_PAGE.render(language, texts=texts, message=message, page_url=f"../{token}")


def _parse_date_range(query: StatementQuery) -> DateRange | None:
    try:
        return query.parse_date_range()
    except ValidationFailedError:
        return None


def _parse_cursor(query: StatementQuery, date_range: DateRange) -> StatementCursor | None:
    try:
        cursor = StatementCursor.decode(query.cursor)
    except ValidationFailedError:
        return None
    # A cursor outside the range would present another date's balance as the range's.
    return cursor if cursor and date_range.includes_date(cursor.occurred_on) else None


def _list_preset_ranges(today: date) -> dict[LocalizedText, DateRange]:
    last_month_end = today.replace(day=1) - timedelta(days=1)
    return {
        texts.THIS_MONTH: DateRange(start_date=today.replace(day=1)),
        texts.LAST_MONTH: DateRange(
            start_date=last_month_end.replace(day=1), end_date=last_month_end
        ),
        texts.THIS_YEAR: DateRange(start_date=today.replace(month=1, day=1)),
        texts.ALL_DATES: DateRange(),
    }


def _build_query(date_range: DateRange, cursor: str | None = None) -> str:
    parameters: dict[str, date | str | None] = {
        "from": date_range.start_date,
        "to": date_range.end_date,
        "cursor": cursor,
    }
    return "?" + urlencode({name: value for name, value in parameters.items() if value})
