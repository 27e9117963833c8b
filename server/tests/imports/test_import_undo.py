from datetime import timedelta

import pytest

from tests.support.drafts import post_approval, post_import_undo, post_mapping
from tests.support.http import get_json, list_items, read_error, read_json
from tests.support.ledger import create_correction, create_debt, list_history, post_undo
from tests.support.spreadsheets import get_balances


@pytest.fixture
async def draft(owner, customer_id, upload_rows):
    """An approved import, for the existing customer Sam and the new customer Noor."""
    draft = await upload_rows("Sam,100", "Noor,-30")
    read_json(await post_approval(owner, draft))
    return draft


async def test_undo_reverses_only_the_imported_entries(owner, customer_id, draft):
    await create_debt(owner, customer_id, "7.00")

    await post_import_undo(owner, draft)

    assert await get_balances(owner) == [("Noor", "0.00"), ("Sam", "7.00")]


async def test_entry_that_is_already_undone_is_skipped(owner, customer_id, draft):
    [entry] = await list_history(owner, customer_id)
    await post_undo(owner, entry["id"])

    await post_import_undo(owner, draft)

    assert await get_balances(owner) == [("Noor", "0.00"), ("Sam", "0.00")]


async def test_correction_of_an_imported_entry_is_undone_too(owner, customer_id, draft):
    [entry] = await list_history(owner, customer_id)
    await create_correction(owner, entry["id"], customer_id, "90.00")

    await post_import_undo(owner, draft)

    assert await get_balances(owner) == [("Noor", "0.00"), ("Sam", "0.00")]


async def test_only_the_customers_that_the_import_created_are_archived(owner, draft):
    await post_import_undo(owner, draft)

    customers = (await get_json(owner, "/ledger"))["customers"]
    assert [customer["name"] for customer in customers if customer["archived"]] == ["Noor"]


async def test_imported_cheques_are_cancelled(owner, upload_text):
    draft = await upload_text("Name,Cheque No,Due date,Amount\nNoor,417,1/5/2027,500")
    await post_mapping(owner, draft, {"alreadyDeducted": True})
    read_json(await post_approval(owner, draft))

    await post_import_undo(owner, draft)

    assert (await get_json(owner, "/ledger"))["cheques"] == []
    assert await get_balances(owner) == [("Noor", "0.00")]


async def test_import_is_undone_once(owner, draft):
    await post_import_undo(owner, draft)

    assert read_error(await post_import_undo(owner, draft)) == (409, "already_undone")


@pytest.mark.usefixtures("subscription")
async def test_import_cannot_be_undone_after_thirty_days(owner, clock, draft):
    clock.advance(timedelta(days=30, seconds=1))

    assert read_error(await post_import_undo(owner, draft)) == (404, "not_found")


async def test_recent_import_is_listed(owner, draft):
    [item] = await list_items(owner, "/imports")

    assert (item["id"], item["lineCount"], item["firstName"]) == (draft["id"], 2, "Sam")


async def test_undone_import_is_not_listed(owner, draft):
    await post_import_undo(owner, draft)

    assert await list_items(owner, "/imports") == []
