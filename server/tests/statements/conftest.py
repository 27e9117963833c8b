import pytest

from tests.support.statements import get_statement_url


@pytest.fixture
async def statement_url(owner, customer_id):
    return await get_statement_url(owner, customer_id)


@pytest.fixture
def get_statement(anonymous, statement_url):
    """Return a function that gets the markup of the customer's statement, signed out."""

    async def get_markup(query=""):
        response = await anonymous.get(statement_url + query)
        assert response.status_code == 200, response.text
        return response.text

    return get_markup
