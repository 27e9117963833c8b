import pytest

from tests.support.ledger import create_cheque, create_debt


@pytest.fixture
async def cheque_id(owner, customer_id):
    """A pending cheque of 500 against a debt of 800."""
    await create_debt(owner, customer_id, "800", occurredOn="2027-01-01")
    return await create_cheque(owner, customer_id, "500", occurredOn="2027-03-10")
