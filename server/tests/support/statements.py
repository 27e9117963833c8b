import html
import io
import re

from pypdf import PdfReader

from tests.support.http import get_json


async def get_statement_url(client, customer_id):
    return (await get_json(client, f"/customers/{customer_id}/statement-link"))["url"]


def read_text(markup):
    """Return the text that a browser shows for `markup`."""
    body = re.sub(r"(?s)<head>.*</head>|<[^>]+>", " ", markup)
    return " ".join(html.unescape(body).split())


def read_entry_rows(markup):
    """Return the text of each row in the body of the entries table."""
    table_body = markup.partition('id="entries"')[2].partition("<tbody>")[2]
    return [read_text(row) for row in re.findall(r"(?s)<tr.*?</tr>", table_body)]


def read_next_page_query(markup):
    return html.unescape(re.search(r'rel="next" href="([^"]+)"', markup)[1])


def read_pdf_pages(response):
    """Return the text of each page, without direction marks."""
    assert response.headers["Content-Type"] == "application/pdf", response.text
    texts = [page.extract_text() for page in PdfReader(io.BytesIO(response.content)).pages]
    return [" ".join(re.sub("[\u2066-\u2069]", "", text).split()) for text in texts]
