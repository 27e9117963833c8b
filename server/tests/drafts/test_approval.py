import asyncio
from datetime import timedelta

import pytest

from tests.support.drafts import (
    create_file_draft,
    create_text_draft,
    get_draft,
    post_approval,
    post_draft,
    post_rejection,
)
from tests.support.http import build_payload, get_json, list_items, read_error, read_json
from tests.support.ledger import create_customer, get_balance, list_history


@pytest.fixture
async def draft(owner, customer_id):
    return await create_text_draft(owner, "Sam took 250")


async def list_balances(owner):
    customers = (await get_json(owner, "/ledger"))["customers"]
    return [(customer["name"], customer["balance"]) for customer in customers]


async def test_approval_records_an_entry_with_source_assistant(owner, customer_id, draft):
    result = read_json(await post_approval(owner, draft))

    [entry] = await list_history(owner, customer_id)
    assert (entry["id"], entry["amount"], entry["source"]) == (result["id"], "250.00", "assistant")


async def test_replayed_approval_returns_the_first_result(owner, draft):
    path, payload = f"/drafts/{draft['id']}/approve", build_payload()
    first_result = read_json(await owner.post(path, json=payload))

    assert read_json(await owner.post(path, json=payload)) == first_result


async def test_concurrent_approvals_record_once(owner, customer_id, draft):
    responses = await asyncio.gather(post_approval(owner, draft), post_approval(owner, draft))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert await get_balance(owner, customer_id) == "250.00"


async def test_edits_replace_the_parsed_values(owner, customer_id, draft):
    await post_approval(owner, draft, parsed=draft["parsed"] | {"type": "payment", "amount": "90"})

    assert await get_balance(owner, customer_id) == "-90.00"


async def test_entry_is_dated_the_day_of_the_message(owner, customer_id, draft, clock):
    clock.advance(timedelta(days=3))

    await post_approval(owner, draft)

    [entry] = await list_history(owner, customer_id)
    assert entry["occurredOn"] == "2027-03-15"


async def test_cheque_card_records_a_pending_cheque(owner, draft):
    edits = {"type": "cheque", "bank": "Leumi", "number": "000417", "dueDate": "2027-04-15"}

    await post_approval(owner, draft, parsed=edits)

    [cheque] = await list_items(owner, "/cheques", status="pending")
    assert (cheque["amount"], cheque["number"]) == ("250.00", "000417")


@pytest.mark.parametrize(
    "edits", [{"type": None}, {"amount": None}, {"customerId": None}, {"type": "cheque"}]
)
async def test_card_with_a_missing_field_is_refused(owner, draft, edits):
    response = await post_approval(owner, draft, parsed=edits)

    assert read_error(response) == (422, "validation_failed")


async def test_customer_of_another_business_is_not_found(owner, other_owner, draft):
    edits = {"customerId": await create_customer(other_owner)}

    assert read_error(await post_approval(owner, draft, parsed=edits)) == (404, "not_found")


async def test_debt_over_a_hard_limit_leaves_the_draft_pending(owner):
    await create_customer(owner, limitAmount="200.00", limitMode="block")
    draft = await create_text_draft(owner, "Sam took 250")

    response = await post_approval(owner, draft)

    assert read_error(response) == (409, "limit_reached")
    assert (await get_draft(owner, draft))["status"] == "pending"


async def test_unknown_customer_is_created_on_request(owner):
    draft = await create_text_draft(owner, "Fadi took 100")

    await post_approval(owner, draft, createCustomer=True)

    assert await list_balances(owner) == [("Fadi", "100.00")]


async def test_two_cards_with_one_new_name_create_one_customer(owner):
    drafts = read_json(await post_draft(owner, text="Fadi took 100\nFadi paid 40"))["items"]
    await post_approval(owner, drafts[0], createCustomer=True)

    await post_approval(owner, drafts[1], createCustomer=True)

    assert await list_balances(owner) == [("Fadi", "60.00")]


async def test_outdated_second_card_takes_the_customer_that_the_first_created(owner):
    drafts = read_json(await post_draft(owner, text="Fadi took 100\nFadi paid 40"))["items"]
    await post_approval(owner, drafts[0], createCustomer=True)

    await post_approval(owner, drafts[1], createCustomer=True, parsed={"customerId": None})

    assert await list_balances(owner) == [("Fadi", "60.00")]


async def test_namesake_of_a_matched_customer_is_created_on_request(owner):
    await post_approval(owner, await create_text_draft(owner, "Fadi took 100"), createCustomer=True)
    draft = await create_text_draft(owner, "Fadi took 40")

    await post_approval(owner, draft, createCustomer=True, parsed={"customerId": None})

    assert sorted(await list_balances(owner)) == [("Fadi", "100.00"), ("Fadi", "40.00")]


async def test_rejected_draft_cannot_be_approved(owner, draft):
    await post_rejection(owner, draft)

    assert read_error(await post_approval(owner, draft)) == (409, "draft_not_pending")


async def test_draft_that_is_being_recognized_cannot_be_approved(owner):
    response = await post_approval(owner, await create_file_draft(owner))

    assert read_error(response) == (409, "draft_not_pending")


async def test_rejection_is_logged(owner, draft):
    await post_rejection(owner, draft)

    assert (await list_items(owner, "/activity"))[0]["action"] == "draft_rejected"
