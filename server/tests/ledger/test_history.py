import pytest

from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_debt,
    create_payment,
    list_history,
    post_entry,
    post_undo,
)


async def test_history_is_ordered_by_date_then_write_order(owner, customer_id):
    await create_debt(owner, customer_id, "100", occurredOn="2027-03-10")
    await create_payment(owner, customer_id, "40", occurredOn="2027-03-10")
    await create_debt(owner, customer_id, "5", occurredOn="2027-03-01")

    history = await list_history(owner, customer_id)

    assert [(entry["amount"], entry["balanceAfter"]) for entry in history] == [
        ("40.00", "65.00"),
        ("100.00", "105.00"),
        ("5.00", "5.00"),
    ]


async def test_undone_entry_does_not_move_the_running_balance(owner, customer_id):
    await create_debt(owner, customer_id, "100")
    await post_undo(owner, await create_debt(owner, customer_id, "999"))
    await create_payment(owner, customer_id, "40")

    history = await list_history(owner, customer_id)

    assert [entry["balanceAfter"] for entry in history] == ["60.00", "100.00", "100.00"]


async def test_running_balance_continues_on_a_page_read_after_a_new_entry(
    owner, customer_id, monkeypatch
):
    monkeypatch.setattr("dueleaf.core.pagination.PAGE_SIZE", 2)
    for _ in range(4):
        await create_debt(owner, customer_id, "10")
    path = f"/customers/{customer_id}/history"
    cursor = (await get_json(owner, path))["nextCursor"]
    await create_debt(owner, customer_id, "500")

    page = await get_json(owner, path, cursor=cursor)

    assert [entry["balanceAfter"] for entry in page["items"]] == ["20.00", "10.00"]
    assert page["nextCursor"] is None


async def test_page_names_the_revision_of_its_balances(owner, customer_id):
    result = read_json(await post_entry(owner, customer_id))

    page = await get_json(owner, f"/customers/{customer_id}/history")

    assert page["revision"] == result["revision"]


async def test_every_entry_of_a_cheque_carries_the_cheque(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id, alreadyDeducted=True)
    await post_undo(owner, await create_bounce(owner, cheque_id))

    history = await list_history(owner, customer_id)

    assert [entry["cheque"]["id"] for entry in history] == [cheque_id] * 3


@pytest.mark.parametrize("cursor", ["x", "e30=", "سلام", "\x00"], ids=ascii)
async def test_invalid_cursor_is_refused(owner, customer_id, cursor):
    response = await owner.get(f"/customers/{customer_id}/history", params={"cursor": cursor})

    assert read_error(response) == (422, "validation_failed")
