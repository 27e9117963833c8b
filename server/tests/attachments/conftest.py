import pytest

from tests.support.ledger import create_debt


@pytest.fixture
async def entry_id(owner, customer_id):
    return await create_debt(owner, customer_id)
