from datetime import timedelta

import pytest

from tests.support.attachments import attach_photo, get_attachment
from tests.support.http import read_error
from tests.support.ledger import (
    build_entry_payload,
    create_cheque,
    create_correction,
    create_customer,
    create_debt,
    create_payment,
    get_balance,
    get_entry,
    patch_customer,
    post_correction,
    post_undo,
)


async def test_replacement_names_the_entry_that_it_undoes(owner, customer_id):
    entry_id = await create_debt(owner, customer_id)

    replacement_id = await create_correction(owner, entry_id, customer_id, "70.00")

    assert (await get_entry(owner, replacement_id))["correctsEntryId"] == entry_id
    assert (await get_entry(owner, entry_id))["undoneBy"] == str(owner.member.id)


async def test_replayed_correction_is_applied_once(owner, customer_id):
    path = f"/entries/{await create_debt(owner, customer_id)}/correct"
    payload = build_entry_payload(customer_id, "70.00")
    await owner.post(path, json=payload)

    response = await owner.post(path, json=payload)

    assert (response.status_code, await get_balance(owner, customer_id)) == (200, "70.00")


async def test_second_correction_of_one_entry_is_refused(owner, customer_id):
    entry_id = await create_debt(owner, customer_id)
    await create_correction(owner, entry_id, customer_id, "70.00")

    response = await post_correction(owner, entry_id, customer_id, "90.00")

    assert read_error(response) == (409, "already_undone")


async def test_chain_of_corrections_keeps_the_first_author_and_time(
    owner, recorder, customer_id, clock
):
    first = await get_entry(owner, await create_debt(recorder, customer_id))
    clock.advance(timedelta(days=3))
    second_id = await create_correction(owner, first["id"], customer_id)

    third = await get_entry(owner, await create_correction(owner, second_id, customer_id))

    assert (third["firstCreatedBy"], third["firstCreatedAt"]) == (
        first["createdBy"],
        first["createdAt"],
    )


async def test_correction_does_not_restart_the_period_of_a_recorder(recorder, customer_id, clock):
    entry_id = await create_debt(recorder, customer_id)
    clock.advance(timedelta(hours=23))
    replacement_id = await create_correction(recorder, entry_id, customer_id)
    clock.advance(timedelta(hours=2))

    response = await post_undo(recorder, replacement_id)

    assert read_error(response) == (403, "owner_required")


async def test_recorder_cannot_undo_the_correction_of_the_owner(owner, recorder, customer_id):
    replacement_id = await create_correction(
        owner, await create_debt(recorder, customer_id), customer_id
    )

    assert read_error(await post_undo(recorder, replacement_id)) == (403, "owner_required")


async def test_recorder_cannot_correct_a_payment_into_a_write_off(recorder, customer_id):
    entry_id = await create_payment(recorder, customer_id)

    response = await post_correction(
        recorder, entry_id, customer_id, type="payment", category="write_off"
    )

    assert read_error(response) == (403, "owner_required")


async def test_entry_of_a_cheque_is_refused(owner, customer_id):
    response = await post_correction(owner, await create_cheque(owner, customer_id), customer_id)

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("limit", "amount", "expected_status", "expected_balance"),
    [
        ("120.00", "120.00", 200, "120.00"),
        ("120.00", "120.01", 409, "100.00"),
        ("50.00", "100.00", 200, "100.00"),
        ("50.00", "90.00", 200, "90.00"),
    ],
)
async def test_limit_refuses_only_a_final_balance_that_rises_above_it(
    owner, customer_id, limit, amount, expected_status, expected_balance
):
    entry_id = await create_debt(owner, customer_id, "100.00")
    await patch_customer(owner, customer_id, limitAmount=limit, limitMode="block")

    response = await post_correction(owner, entry_id, customer_id, amount)

    assert response.status_code == expected_status
    assert await get_balance(owner, customer_id) == expected_balance


async def test_limit_does_not_refuse_a_smaller_payment(owner, customer_id):
    await create_debt(owner, customer_id, "100.00")
    entry_id = await create_payment(owner, customer_id, "60.00")
    await patch_customer(owner, customer_id, limitAmount="50", limitMode="block")

    await create_correction(owner, entry_id, customer_id, "6.00", type="payment")

    assert await get_balance(owner, customer_id) == "94.00"


async def test_limit_of_the_new_customer_applies(owner, customer_id):
    entry_id = await create_debt(owner, customer_id)
    other_id = await create_customer(owner, "Lina", limitAmount="50", limitMode="block")

    assert read_error(await post_correction(owner, entry_id, other_id)) == (409, "limit_reached")


async def test_photo_follows_the_replacement(owner, customer_id):
    entry_id = await create_debt(owner, customer_id)
    media_key = await attach_photo(owner, entry_id)

    replacement_id = await create_correction(owner, entry_id, customer_id)

    assert (await get_attachment(owner, replacement_id))["mediaKey"] == media_key


async def test_photo_that_arrives_after_a_correction_reaches_the_replacement(owner, customer_id):
    entry_id = await create_debt(owner, customer_id)
    replacement_id = await create_correction(owner, entry_id, customer_id)

    media_key = await attach_photo(owner, entry_id)

    assert (await get_attachment(owner, replacement_id))["mediaKey"] == media_key
