import pytest

from tests.support.http import list_items
from tests.support.ledger import (
    create_cheque,
    post_bounce,
    post_clear,
    post_undo,
)


async def list_cheque_ids(client, **params):
    return [cheque["id"] for cheque in await list_items(client, "/cheques", **params)]


@pytest.mark.parametrize("status", ["pending", "cleared", "bounced"])
async def test_list_has_one_status_and_no_cancelled_cheque(owner, customer_id, status):
    states = ["pending", "cleared", "bounced", "cancelled"]
    ids = {state: await create_cheque(owner, customer_id) for state in states}
    await post_clear(owner, ids["cleared"])
    await post_bounce(owner, ids["bounced"])
    await post_undo(owner, ids["cancelled"])

    assert await list_cheque_ids(owner, status=status) == [ids[status]]


async def test_pages_start_with_the_cheque_settled_last(owner, customer_id, monkeypatch):
    monkeypatch.setattr("dueleaf.core.pagination.PAGE_SIZE", 2)
    cheque_ids = [await create_cheque(owner, customer_id) for _ in range(5)]
    for cheque_id in reversed(cheque_ids):
        await post_clear(owner, cheque_id)

    assert await list_cheque_ids(owner, status="cleared") == cheque_ids
