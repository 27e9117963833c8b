import pytest

from tests.support.ledger import create_cheque


@pytest.fixture
async def cheque_id(owner, customer_id):
    """A cheque due tomorrow. Tests start at 10:00, so its notification is due."""
    return await create_cheque(owner, customer_id, dueDate="2027-03-16")
