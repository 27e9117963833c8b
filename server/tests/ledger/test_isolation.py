"""A record of another business looks like one that does not exist."""

import pytest

from tests.support.http import get_json, read_error
from tests.support.ledger import (
    create_cheque,
    create_customer,
    list_history,
    patch_customer,
    post_bounce,
    post_cheque,
    post_clear,
    post_entry,
    post_undo,
)


@pytest.fixture
async def cheque_id(owner, customer_id):
    return await create_cheque(owner, customer_id)


@pytest.mark.parametrize("send_write", [post_entry, post_cheque, patch_customer])
async def test_customer_of_another_business_cannot_be_changed(other_owner, customer_id, send_write):
    assert read_error(await send_write(other_owner, customer_id)) == (404, "not_found")


@pytest.mark.parametrize("send_write", [post_undo, post_clear, post_bounce])
async def test_cheque_of_another_business_cannot_be_changed(other_owner, cheque_id, send_write):
    assert read_error(await send_write(other_owner, cheque_id)) == (404, "not_found")


@pytest.mark.parametrize("path", ["/customers/{customer_id}/history", "/entries/{cheque_id}/photo"])
async def test_record_of_another_business_cannot_be_read(other_owner, customer_id, cheque_id, path):
    response = await other_owner.get(path.format(customer_id=customer_id, cheque_id=cheque_id))

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", ["/activity", "/cheques"])
async def test_list_omits_other_businesses(other_owner, cheque_id, path):
    assert (await get_json(other_owner, path))["items"] == []


@pytest.mark.parametrize("params", [{}, {"since": 0}])
async def test_ledger_omits_other_businesses(other_owner, cheque_id, params):
    ledger = await get_json(other_owner, "/ledger", **params)

    assert not any(ledger[name] for name in ("revision", "customers", "cheques", "entries"))


async def test_equal_ids_in_two_businesses_are_never_joined(other_owner, customer_id, cheque_id):
    await create_customer(other_owner, "Lina", clientId=customer_id)
    await create_cheque(other_owner, customer_id, clientId=cheque_id, bank="Discount")

    history = await list_history(other_owner, customer_id)

    assert [entry["cheque"]["bank"] for entry in history] == ["Discount"]
