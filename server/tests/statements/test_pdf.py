import io
import re

import pytest
from pypdf import PdfReader

from dueleaf.core.rate_limiter import WINDOW
from tests.support.http import read_error
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_customer,
    create_debt,
    create_payment,
    patch_customer,
    post_merge,
)
from tests.support.statements import get_statement_url, read_pdf_pages, read_text

BROWSER_HEADERS = {"Accept": "text/html,*/*"}


@pytest.fixture
def get_pdf_text(anonymous, statement_url):
    async def get_text(query=""):
        return " ".join(read_pdf_pages(await anonymous.get(f"{statement_url}/pdf{query}")))

    return get_text


@pytest.fixture
async def history(owner, customer_id):
    await create_debt(owner, customer_id, "1000.00", occurredOn="2026-12-20")
    await create_payment(owner, customer_id, "120.00", occurredOn="2027-01-04", category="return")
    await create_payment(owner, customer_id, "300.00", occurredOn="2027-01-06")
    cheque_id = await create_cheque(owner, customer_id, "500.00", occurredOn="2027-01-09")
    await create_bounce(owner, cheque_id, occurredOn="2027-02-03")
    await create_debt(owner, customer_id, "35.00", occurredOn="2027-02-03", category="fee")
    await create_payment(owner, customer_id, "15.00", occurredOn="2027-02-08", category="discount")


@pytest.fixture
def one_pdf_per_link(monkeypatch):
    monkeypatch.setattr("dueleaf.statements.pdf.MAX_PDF_COUNT_PER_LINK", 1)


@pytest.fixture
def three_rows_per_pdf(monkeypatch):
    monkeypatch.setattr("dueleaf.statements.pdf.MAX_PDF_ROW_COUNT", 3)


@pytest.mark.usefixtures("history")
async def test_periods_closing_balance_is_the_headline(get_pdf_text):
    text = await get_pdf_text("?from=2027-01-01&to=2027-01-31")

    assert "Closing balance ₪80.00 As of 31 January 2027 Current balance: ₪600.00" in text


@pytest.mark.usefixtures("history")
async def test_rows_run_from_the_balance_brought_forward(get_pdf_text):
    assert (
        "Balance brought forward 1,000.00 "
        "04/01/2027 Return 120.00 880.00 "
        "06/01/2027 Payment 300.00 580.00 "
        "09/01/2027 Cheque 000417 500.00 80.00 "
        "Closing balance 80.00"
    ) in await get_pdf_text("?from=2027-01-01&to=2027-01-31")


@pytest.mark.usefixtures("history")
async def test_totals_are_those_of_the_period_report(get_pdf_text):
    assert (
        "Opening balance 80.00 Purchases 0.00 Payments +500.00 Adjustments +20.00 "
        "Closing balance 600.00"
    ) in await get_pdf_text("?from=2027-02-01&to=2027-02-28")


async def test_empty_period_says_so(get_pdf_text):
    assert "No entries on these dates." in await get_pdf_text()


async def test_pending_cheque_is_listed(owner, customer_id, get_pdf_text):
    await create_cheque(owner, customer_id, "200.00", dueDate="2027-04-15")

    assert "15/04/2027 Cheque 000417 Leumi 200.00" in await get_pdf_text()


async def test_member_gets_the_kept_customers_pdf_for_a_merged_duplicate(owner, customer_id):
    await create_debt(owner, customer_id, "750.00")
    await post_merge(owner, customer_id, await create_customer(owner, "Samir"))

    response = await owner.get(f"/customers/{customer_id}/statement-pdf")

    assert "750.00" in read_pdf_pages(response)[0]


async def test_pdf_says_how_to_pay(owner, get_pdf_text):
    await owner.patch("/business", json={"paymentInstructions": "Leumi 800\nAccount 12345"})

    assert "How to pay Leumi 800 Account 12345" in await get_pdf_text()


async def test_payment_link_can_be_opened(owner, anonymous, statement_url):
    url = "https://pay.example/haddad?a=1&b=2"
    await owner.patch("/business", json={"paymentInstructions": f"Pay here: {url}"})

    response = await anonymous.get(f"{statement_url}/pdf")

    annotations = PdfReader(io.BytesIO(response.content)).pages[0].annotations
    assert [annotation["/A"]["/URI"] for annotation in annotations] == [url]


async def test_every_page_is_numbered(owner, anonymous, customer_id, statement_url):
    for _ in range(4):
        await create_debt(owner, customer_id, note="cement and sand " * 30)

    pages = read_pdf_pages(await anonymous.get(f"{statement_url}/pdf"))

    assert [re.search(r"Page \d of \d", page)[0] for page in pages] == [
        "Page 1 of 2",
        "Page 2 of 2",
    ]


@pytest.mark.parametrize("note", ['#read("/app.py")', "*bold* $x^2$ <a> @b", "] // \\ {count}"])
async def test_markup_in_a_note_stays_text(owner, customer_id, get_pdf_text, note):
    await create_debt(owner, customer_id, note=note)

    assert note in await get_pdf_text()


async def test_characters_without_a_glyph_are_left_out(owner, customer_id, get_pdf_text):
    await create_debt(owner, customer_id, note="Sand\x0b2 bags 👍")

    assert "Debt Sand 2 bags 100.00" in await get_pdf_text()


@pytest.mark.parametrize(("language", "word"), [("ar", "كشف"), ("he", "דף")])
async def test_pdf_is_in_the_customers_language(
    owner, anonymous, customer_id, statement_url, language, word
):
    await patch_customer(owner, customer_id, language=language)

    response = await anonymous.get(f"{statement_url}/pdf")

    assert PdfReader(io.BytesIO(response.content)).metadata.title.startswith(word)


async def test_pdf_is_a_download_that_is_not_indexed(anonymous, statement_url):
    headers = (await anonymous.get(f"{statement_url}/pdf?from=2027-01-01")).headers

    assert headers["Content-Disposition"].endswith('"Statement-2027-01-01_2027-03-15.pdf"')
    assert headers["X-Robots-Tag"] == "noindex, nofollow"


@pytest.mark.usefixtures("history", "three_rows_per_pdf")
async def test_period_at_the_row_limit_is_rendered(get_pdf_text):
    assert "Page 1 of 1" in await get_pdf_text("?from=2027-01-01&to=2027-01-31")


@pytest.mark.usefixtures("history", "three_rows_per_pdf")
async def test_period_past_the_row_limit_is_refused(recorder, customer_id):
    response = await recorder.get(f"/customers/{customer_id}/statement-pdf?to=2027-01-31")

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.usefixtures("history", "three_rows_per_pdf")
@pytest.mark.parametrize(
    ("query", "expected"), [("", "Choose a shorter period"), ("?to=2027-02-30", "Check the dates")]
)
async def test_browser_gets_a_refusal_as_a_page(anonymous, statement_url, query, expected):
    response = await anonymous.get(f"{statement_url}/pdf{query}", headers=BROWSER_HEADERS)

    assert response.status_code == 422
    assert expected in read_text(response.text)


async def test_period_past_the_note_limit_is_refused(owner, customer_id, monkeypatch):
    monkeypatch.setattr("dueleaf.statements.pdf.MAX_TOTAL_NOTE_LENGTH", 5)
    await create_debt(owner, customer_id, note="Cement")

    response = await owner.get(f"/customers/{customer_id}/statement-pdf")

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.usefixtures("one_pdf_per_link")
class TestRateLimit:
    @pytest.fixture(autouse=True)
    async def exhaust_link(self, get_pdf_text):
        await get_pdf_text()

    async def test_further_request_is_refused(self, anonymous, statement_url):
        assert read_error(await anonymous.get(f"{statement_url}/pdf")) == (429, "rate_limited")

    async def test_limit_ends_with_its_window(self, anonymous, statement_url, clock):
        clock.advance(WINDOW)

        assert (await anonymous.get(f"{statement_url}/pdf")).status_code == 200

    async def test_another_link_is_not_limited(self, owner, anonymous):
        url = await get_statement_url(owner, await create_customer(owner, "Maya"))

        assert (await anonymous.get(f"{url}/pdf")).status_code == 200

    async def test_member_is_not_limited(self, owner, customer_id):
        assert (await owner.get(f"/customers/{customer_id}/statement-pdf")).status_code == 200
