import pytest

from dueleaf.ledger.models import Cheque, Customer, Entry
from dueleaf.ledger.schemas import Ledger
from dueleaf.ledger.snapshot import MAX_DELTA_ENTRY_COUNT
from tests.support.database import list_rows
from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import (
    create_cheque,
    create_customer,
    create_debt,
    get_revision,
    insert_debts,
    post_bounce,
    post_cheque,
    post_clear,
    post_undo,
)


async def test_empty_business_has_an_empty_ledger(owner):
    assert await get_json(owner, "/ledger") == {
        "revision": 0,
        "checkpoint": str(owner.member.business_id),
        "isRestored": False,
        "customers": [],
        "cheques": [],
        "members": [{"id": str(owner.member.id), "displayName": "Nadia"}],
        "entries": None,
    }


async def test_json_built_in_sql_equals_the_rows_serialized_by_pydantic(owner, database):
    customer_id = await create_customer(owner, limitAmount="5", phoneE164="+972523456789")
    await create_cheque(owner, customer_id)

    response = await owner.get("/ledger?since=0")

    assert Ledger.model_validate_json(response.content, by_name=False) == Ledger(
        revision=2,
        checkpoint=response.json()["checkpoint"],
        is_restored=False,
        members=[],
        entries=await list_rows(database, Entry),
        customers=await list_rows(database, Customer),
        cheques=await list_rows(database, Cheque),
    )


async def test_customer_names_its_business(owner, customer_id):
    [customer] = (await get_json(owner, "/ledger"))["customers"]

    assert customer["businessId"] == str(owner.member.business_id)


async def test_delta_has_only_the_changed_customers(owner, customer_id):
    await create_customer(owner, "Lina")
    revision = await get_revision(owner)
    await create_debt(owner, customer_id)

    delta = await get_json(owner, "/ledger", since=revision)

    assert [customer["id"] for customer in delta["customers"]] == [customer_id]


async def test_delta_since_the_revision_of_the_last_write_is_empty(owner, customer_id):
    revision = read_json(await post_cheque(owner, customer_id))["revision"]

    delta = await get_json(owner, "/ledger", since=revision)

    assert delta["customers"] == delta["cheques"] == delta["members"] == delta["entries"] == []


@pytest.mark.parametrize("post_change", [post_clear, post_bounce, post_undo])
async def test_cheque_that_leaves_the_ledger_is_in_the_delta(owner, customer_id, post_change):
    cheque_id = await create_cheque(owner, customer_id)
    revision = await get_revision(owner)

    await post_change(owner, cheque_id)

    delta = await get_json(owner, "/ledger", since=revision)
    assert [cheque["id"] for cheque in delta["cheques"]] == [cheque_id]
    assert (await get_json(owner, "/ledger"))["cheques"] == []


async def test_undone_entry_is_in_the_delta(owner, customer_id):
    entry_id = await create_debt(owner, customer_id)
    revision = await get_revision(owner)
    await post_undo(owner, entry_id)

    delta = await get_json(owner, "/ledger", since=revision)

    [entry] = delta["entries"]
    assert (entry["id"], entry["undoneBy"]) == (entry_id, str(owner.member.id))


async def test_delta_has_entries_up_to_the_maximum(container, owner, customer_id):
    await insert_debts(container, owner, customer_id, MAX_DELTA_ENTRY_COUNT)

    delta = await get_json(owner, "/ledger", since=0)

    assert len(delta["entries"]) == MAX_DELTA_ENTRY_COUNT


async def test_delta_has_null_entries_above_the_maximum(container, owner, customer_id):
    await insert_debts(container, owner, customer_id, MAX_DELTA_ENTRY_COUNT + 1)

    delta = await get_json(owner, "/ledger", since=0)

    assert delta["entries"] is None


async def test_renamed_member_is_in_the_delta(owner, recorder):
    revision = await get_revision(owner)
    await owner.patch(f"/members/{recorder.member.id}", json={"displayName": "Rami K"})

    delta = await get_json(owner, "/ledger", since=revision)

    assert delta["members"] == [{"id": str(recorder.member.id), "displayName": "Rami K"}]


async def test_removed_member_keeps_a_name(owner, recorder):
    await owner.delete(f"/members/{recorder.member.id}")

    ledger = await get_json(owner, "/ledger")

    assert {member["displayName"] for member in ledger["members"]} == {"Nadia", "Rami"}


@pytest.mark.parametrize("since", ["-1", "x", str(2**63)])
async def test_invalid_revision_is_refused(owner, since):
    assert read_error(await owner.get(f"/ledger?since={since}")) == (422, "validation_failed")
