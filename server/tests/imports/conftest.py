import pytest

from tests.support.drafts import recognize_content


@pytest.fixture
def upload_text(owner, container):
    """Return a function that turns the text of a CSV file into a draft."""
    return lambda text: recognize_content(owner, container, text.encode())


@pytest.fixture
def upload_rows(upload_text):
    """The same for the rows of a list of balances."""
    return lambda *rows: upload_text("\n".join(["Name,Balance,Phone,Date", *rows]))


@pytest.fixture
async def subscription(owner):
    """Keeps the ledger writable past the setup period."""
    await owner.post("/subscription/receipts", json={"receipt": "dev:2027-12-31"})
