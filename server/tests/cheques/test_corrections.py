from datetime import timedelta
from uuid import UUID, uuid5

from tests.support.cheques import correct_cheque, get_cheque, patch_cheque, post_cheque_correction
from tests.support.http import read_error
from tests.support.ledger import (
    build_cheque_payload,
    create_cheque,
    create_customer,
    get_balance,
    get_entry,
    post_bounce,
    post_clear,
    post_undo,
)


async def test_mistakenly_cleared_cheque_becomes_pending(owner, customer_id, cheque_id):
    await post_clear(owner, cheque_id)

    corrected_id = await correct_cheque(owner, cheque_id, customer_id, "500")

    assert (await get_cheque(owner, corrected_id))["status"] == "pending"


async def test_correction_can_move_the_payment_to_another_customer(owner, customer_id, cheque_id):
    other_id = await create_customer(owner, "Lina")

    await correct_cheque(owner, cheque_id, other_id, "500")

    assert await get_balance(owner, customer_id) == "800.00"
    assert await get_balance(owner, other_id) == "-500.00"


async def test_correction_can_mark_the_cheque_already_deducted(owner, customer_id, cheque_id):
    await correct_cheque(owner, cheque_id, customer_id, "500", alreadyDeducted=True)

    assert await get_balance(owner, customer_id) == "800.00"


async def test_payment_entry_names_the_one_that_it_corrects(owner, customer_id, cheque_id):
    corrected_id = await correct_cheque(owner, cheque_id, customer_id, alreadyDeducted=True)

    assert (await get_entry(owner, corrected_id))["correctsEntryId"] == cheque_id


async def test_received_date_defaults_to_the_original(owner, customer_id, cheque_id):
    payload = build_cheque_payload(customer_id)
    del payload["occurredOn"]

    await owner.post(f"/cheques/{cheque_id}/correct", json=payload)

    assert (await get_cheque(owner, payload["clientId"]))["occurredOn"] == "2027-03-10"


async def test_location_carries_over(owner, customer_id, cheque_id):
    await patch_cheque(owner, cheque_id, location="endorsed", endorseeName="Nesher")

    cheque = await get_cheque(owner, await correct_cheque(owner, cheque_id, customer_id))

    assert (cheque["location"], cheque["endorseeName"]) == ("endorsed", "Nesher")


async def test_link_to_the_bounced_cheque_carries_over(owner, customer_id, cheque_id):
    await post_bounce(owner, cheque_id)
    replacement_id = await create_cheque(owner, customer_id, replacesChequeId=cheque_id)

    corrected_id = await correct_cheque(owner, replacement_id, customer_id)

    assert (await get_cheque(owner, corrected_id))["replacesChequeId"] == cheque_id


async def test_correction_can_link_to_a_bounced_cheque(owner, customer_id, cheque_id):
    await post_bounce(owner, cheque_id)
    unlinked_id = await create_cheque(owner, customer_id)

    await correct_cheque(owner, unlinked_id, customer_id, replacesChequeId=cheque_id)

    assert (await get_cheque(owner, cheque_id))["replacementCount"] == 1


async def test_recorder_cannot_correct_the_cheque_of_another_member(
    recorder, customer_id, cheque_id
):
    response = await post_cheque_correction(recorder, cheque_id, customer_id)

    assert read_error(response) == (403, "owner_required")


async def test_correction_does_not_renew_the_24_hours_of_a_recorder(recorder, customer_id, clock):
    cheque_id = await create_cheque(recorder, customer_id)
    clock.freeze(clock.now() + timedelta(hours=23))
    corrected_id = await correct_cheque(recorder, cheque_id, customer_id)
    clock.freeze(clock.now() + timedelta(hours=2))

    response = await post_cheque_correction(recorder, corrected_id, customer_id)

    assert read_error(response) == (403, "owner_required")


async def test_matching_debt_does_not_renew_the_24_hours_of_a_recorder(
    recorder, customer_id, clock
):
    cheque_id = await create_cheque(recorder, customer_id)
    clock.freeze(clock.now() + timedelta(hours=23))
    corrected_id = await correct_cheque(recorder, cheque_id, customer_id, alreadyDeducted=True)
    clock.freeze(clock.now() + timedelta(hours=2))

    response = await post_undo(recorder, uuid5(UUID(corrected_id), "debt"))

    assert read_error(response) == (403, "owner_required")
