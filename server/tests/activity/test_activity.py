from datetime import datetime

import pytest

from tests.support.http import build_payload, get_json, list_items, read_json
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_correction,
    create_customer,
    create_debt,
    create_payment,
    patch_customer,
    post_clear,
    post_merge,
    post_undo,
)


async def get_newest_row(client):
    return (await get_json(client, "/activity"))["items"][0]


async def test_every_change_is_listed_newest_first_across_pages(owner, customer_id, monkeypatch):
    monkeypatch.setattr("dueleaf.core.pagination.PAGE_SIZE", 4)
    await post_undo(owner, await create_debt(owner, customer_id))
    await post_undo(owner, await create_payment(owner, customer_id))
    await patch_customer(owner, customer_id, tone="formal", archived=True)
    await patch_customer(owner, customer_id, archived=False)
    await owner.patch("/business", json={"name": "Haddad & Sons"})

    rows = await list_items(owner, "/activity")

    assert [row["action"] for row in rows] == [
        "business_updated",
        "customer_restored",
        "customer_archived",
        "customer_updated",
        "payment_undone",
        "payment_recorded",
        "debt_undone",
        "debt_recorded",
        "customer_created",
    ]


async def test_row_tells_who_did_what_and_when(owner, recorder, customer_id):
    await create_payment(recorder, customer_id, "40")

    row = await get_newest_row(owner)

    assert (row["memberName"], row["at"]) == ("Rami", "2027-03-15T08:00:00Z")
    assert (row["parameters"]["customerName"], row["parameters"]["amount"]) == ("Sam", "40.00")


async def test_row_identifies_its_write(owner, customer_id):
    payload = build_payload(name="Samir")
    result = read_json(await owner.patch(f"/customers/{customer_id}", json=payload))

    row = await get_newest_row(owner)

    assert (row["clientId"], row["revision"]) == (payload["clientId"], result["revision"])


async def test_update_names_only_the_fields_that_changed(owner, customer_id):
    await patch_customer(owner, customer_id, name="Sam", phoneE164="+972523456789", limitAmount="5")

    row = await get_newest_row(owner)

    assert row["parameters"]["changedFields"] == ["phoneE164", "limitAmount"]


async def test_update_that_changes_nothing_adds_no_row(owner, customer_id):
    read_json(await patch_customer(owner, customer_id, name="Sam"))

    assert (await get_newest_row(owner))["action"] == "customer_created"


async def test_no_row_offers_undo_once_the_entry_is_undone(owner, customer_id):
    await post_undo(owner, await create_debt(owner, customer_id))

    rows = await list_items(owner, "/activity")

    assert [row["canUndo"] for row in rows] == [False, False, False]


async def test_recorder_is_offered_undo_only_on_own_entries(owner, recorder, customer_id):
    await create_debt(owner, customer_id)
    entry_id = await create_debt(recorder, customer_id)

    rows = await list_items(recorder, "/activity")

    assert [row["targetId"] for row in rows if row["canUndo"]] == [entry_id]


async def test_bounce_row_carries_the_entry_and_cheque_that_undo_reverses(owner, customer_id):
    bounce_id = await create_bounce(owner, await create_cheque(owner, customer_id))

    row = await get_newest_row(owner)

    assert row["canUndo"] is True
    assert row["targetId"] == row["entry"]["id"] == row["cheque"]["bounceEntryId"] == bounce_id


async def test_clearing_offers_no_undo_since_it_moves_no_money(owner, customer_id):
    await post_clear(owner, await create_cheque(owner, customer_id))

    rows = await list_items(owner, "/activity")

    assert [row["action"] for row in rows if row["canUndo"]] == ["cheque_recorded"]


async def test_entry_row_has_the_note_date_category_and_method(owner, customer_id):
    fields = {
        "note": "Deposit",
        "occurredOn": "2027-02-01",
        "category": "refund",
        "paymentMethod": "card",
    }
    await create_debt(owner, customer_id, **fields)

    row = await get_newest_row(owner)

    assert fields.items() <= row["parameters"].items()


async def test_edit_has_the_old_and_new_values(owner, customer_id):
    await patch_customer(
        owner, customer_id, name="Samir", limitAmount="5", autoRemind=True, termDays=1
    )

    row = await get_newest_row(owner)

    assert row["parameters"]["changes"] == [
        {"field": "name", "oldValue": "Sam", "newValue": "Samir"},
        {"field": "limitAmount", "oldValue": None, "newValue": "5.00"},
        {"field": "autoRemind", "oldValue": False, "newValue": True},
        {"field": "termDays", "oldValue": None, "newValue": 1},
    ]


async def test_settings_edit_has_the_old_and_new_values(owner):
    await owner.patch("/business", json={"currency": "JOD", "timezone": "Asia/Jerusalem"})

    row = await get_newest_row(owner)

    assert row["parameters"]["changes"] == [
        {"field": "currency", "oldValue": "ILS", "newValue": "JOD"}
    ]


async def test_correction_has_the_old_and_new_values(owner, customer_id):
    entry_id = await create_debt(owner, customer_id, "100.00")
    await create_correction(owner, entry_id, await create_customer(owner, "Lina"), "70")

    row = await get_newest_row(owner)

    assert (row["action"], row["canUndo"]) == ("entry_corrected", True)
    assert row["parameters"]["changes"] == [
        {"field": "customerName", "oldValue": "Sam", "newValue": "Lina"},
        {"field": "amount", "oldValue": "100.00", "newValue": "70.00"},
    ]


async def test_merge_names_both_customers_and_the_moved_balance(owner, customer_id):
    await create_debt(owner, customer_id, "100.00")
    await post_merge(owner, customer_id, await create_customer(owner, "Samir"))

    row = await get_newest_row(owner)

    assert {"name": "Sam", "customerName": "Samir", "amount": "100.00"}.items() <= row[
        "parameters"
    ].items()


async def test_filter_by_member(owner, recorder, customer_id):
    entry_id = await create_debt(recorder, customer_id)
    await create_debt(owner, customer_id)

    rows = await list_items(owner, "/activity", memberId=str(recorder.member.id))

    assert [row["targetId"] for row in rows] == [entry_id]


@pytest.mark.parametrize(
    ("dates", "expected_names"),
    [
        ({"from": "2027-03-16", "to": "2027-03-16"}, ["16T23:59", "16T00:00"]),
        ({"from": "2027-03-17"}, ["17T00:00"]),
        ({"to": "2027-03-15"}, ["15T23:59"]),
    ],
)
async def test_filter_by_date_uses_the_days_of_the_business(
    owner, clock, monkeypatch, dates, expected_names
):
    monkeypatch.setattr("dueleaf.core.pagination.PAGE_SIZE", 1)
    for local_time in ["15T23:59", "16T00:00", "16T23:59", "17T00:00"]:
        clock.freeze(datetime.fromisoformat(f"2027-03-{local_time}+02:00"))
        await create_customer(owner, name=local_time)

    rows = await list_items(owner, "/activity", **dates)

    assert [row["parameters"]["customerName"] for row in rows] == expected_names
