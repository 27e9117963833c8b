from datetime import date
from decimal import Decimal
from urllib.parse import unquote

import pytest

from dueleaf.statements.cursor import StatementCursor
from tests.support.ledger import create_customer, create_debt, post_undo
from tests.support.statements import (
    get_statement_url,
    read_entry_rows,
    read_next_page_query,
    read_text,
)

FIRST_PAGE = [
    "05/03/2027 Debt +10.00 Balance 50.00",
    "04/03/2027 Debt +10.00 Balance 40.00",
    "Balance brought forward 30.00",
]
SECOND_PAGE = [
    "Balance carried forward 30.00",
    "03/03/2027 Debt +10.00 Balance 30.00",
    "02/03/2027 Debt +10.00 Balance 20.00",
    "Balance brought forward 10.00",
]


@pytest.fixture(autouse=True)
async def debt_ids(owner, customer_id, monkeypatch):
    """A debt of 10.00 on each day from 1 to 5 March, on pages of two."""
    monkeypatch.setattr("dueleaf.statements.service.STATEMENT_PAGE_SIZE", 2)
    return [
        await create_debt(owner, customer_id, "10.00", occurredOn=f"2027-03-0{day}")
        for day in range(1, 6)
    ]


@pytest.fixture
async def second_page_query(get_statement):
    return read_next_page_query(await get_statement())


def edit_cursor(query, **fields):
    cursor = StatementCursor.decode(unquote(query.removeprefix("?cursor=")))
    return f"?cursor={cursor.model_copy(update=fields).encode()}"


async def test_first_page_ends_with_the_balance_brought_forward(get_statement):
    assert read_entry_rows(await get_statement()) == FIRST_PAGE


async def test_next_page_continues_the_running_balance(get_statement, second_page_query):
    assert read_entry_rows(await get_statement(second_page_query)) == SECOND_PAGE


async def test_page_with_a_next_page_says_that_it_continues(get_statement):
    assert "This statement continues" in read_text(await get_statement())


async def test_next_page_says_that_it_is_a_continuation(get_statement, second_page_query):
    assert "Continued: later entries" in read_text(await get_statement(second_page_query))


async def test_single_page_has_no_continuation_notice(get_statement):
    assert "continue" not in read_text(await get_statement("?from=2027-03-04")).lower()


async def test_last_page_has_no_next_link(get_statement, second_page_query):
    last_page_query = read_next_page_query(await get_statement(second_page_query))

    assert 'rel="next"' not in await get_statement(last_page_query)


@pytest.mark.parametrize("fields", [{}, {"signature": ""}, {"signature": "é"}])
async def test_edited_cursor_balance_is_ignored(get_statement, second_page_query, fields):
    query = edit_cursor(second_page_query, balance=Decimal("0.00"), **fields)

    assert read_entry_rows(await get_statement(query)) == SECOND_PAGE


async def test_edited_cursor_position_gets_its_own_balance(get_statement, second_page_query):
    query = edit_cursor(second_page_query, occurred_on=date(2027, 3, 1))

    assert read_entry_rows(await get_statement(query))[0] == "Balance carried forward 10.00"


async def test_cursor_of_another_customer_carries_no_balance(owner, anonymous, second_page_query):
    other_customer_id = await create_customer(owner, "Maya")
    await create_debt(owner, other_customer_id, "900.00", occurredOn="2027-03-01")
    url = await get_statement_url(owner, other_customer_id)

    response = await anonymous.get(url + second_page_query)

    assert read_entry_rows(response.text)[0] == "Balance carried forward 900.00"


async def test_next_page_reflects_a_later_undo(owner, debt_ids, get_statement, second_page_query):
    await post_undo(owner, debt_ids[0])

    rows = read_entry_rows(await get_statement(second_page_query))

    assert rows[0] == "Balance carried forward 20.00"


async def test_truncated_cursor_gets_the_first_page(get_statement, second_page_query):
    assert read_entry_rows(await get_statement(second_page_query[:30])) == FIRST_PAGE


async def test_date_range_has_opening_and_closing_balances(get_statement):
    assert read_entry_rows(await get_statement("?from=2027-03-03&to=2027-03-03")) == [
        "Closing balance 30.00",
        "03/03/2027 Debt +10.00 Balance 30.00",
        "Balance brought forward 20.00",
    ]


async def test_closing_balance_of_a_past_period_leads(get_statement):
    text = read_text(await get_statement("?from=&to=2027-03-02"))

    assert "Sam Closing balance ₪20.00 As of 2 March 2027 Current balance: ₪50.00" in text


async def test_next_page_keeps_the_closing_balance_of_the_period(get_statement):
    query = read_next_page_query(await get_statement("?to=2027-03-04"))

    assert "Sam Closing balance ₪40.00" in read_text(await get_statement(query))


async def test_period_that_has_not_ended_leads_with_the_current_balance(get_statement):
    text = read_text(await get_statement("?to=2027-03-31"))

    assert "Sam Balance due ₪50.00 As of 15 March 2027 Download PDF" in text


async def test_pdf_link_keeps_the_date_range(get_statement):
    markup = await get_statement("?from=2027-03-02&to=2027-03-04")

    assert '/pdf?from=2027-03-02&amp;to=2027-03-04"' in markup


async def test_next_page_keeps_the_date_range(get_statement):
    query = read_next_page_query(await get_statement("?from=2027-03-03"))

    assert read_entry_rows(await get_statement(query))[-1] == "Balance brought forward 20.00"


async def test_empty_date_range_has_the_balance_of_its_time(get_statement):
    assert read_entry_rows(await get_statement("?from=2027-03-10")) == [
        "No entries on these dates.",
        "Balance brought forward 50.00",
    ]


@pytest.mark.parametrize("date_range", ["to=2027-03-01", "from=2027-03-10"])
async def test_cursor_outside_the_range_is_ignored(get_statement, second_page_query, date_range):
    markup = await get_statement(f"{second_page_query}&{date_range}")

    assert markup == await get_statement(f"?{date_range}")


@pytest.mark.parametrize("query", ["?from=2027-03-05&to=2027-03-01", "?to=2027-02-30", "?from=%00"])
async def test_invalid_date_range_gets_a_message(get_statement, query):
    assert "Check the dates" in read_text(await get_statement(query))
