from datetime import timedelta

import pytest

from tests.support.http import build_payload, read_error, read_json
from tests.support.ledger import (
    build_entry_payload,
    create_cheque,
    create_customer,
    create_debt,
    get_balance,
    get_customer,
    get_revision,
    list_history,
    patch_customer,
    post_entry,
)


@pytest.fixture
def payload(customer_id):
    return build_entry_payload(customer_id, "300.00")


async def test_replayed_entry_is_recorded_once(owner, customer_id, payload):
    await owner.post("/entries", json=payload)

    await owner.post("/entries", json=payload)

    assert await get_balance(owner, customer_id) == "300.00"


async def test_replay_returns_the_first_result_after_later_writes(owner, customer_id, payload):
    first_result = read_json(await owner.post("/entries", json=payload))
    await create_debt(owner, customer_id)

    response = await owner.post("/entries", json=payload)

    assert read_json(response) == first_result


async def test_replay_does_not_advance_the_revision(owner, payload):
    first_result = read_json(await owner.post("/entries", json=payload))

    await owner.post("/entries", json=payload)

    assert await get_revision(owner) == first_result["revision"]


async def test_replay_ignores_the_order_of_json_keys(owner, payload):
    await owner.post("/entries", json=payload)

    response = await owner.post("/entries", json=dict(reversed(payload.items())))

    assert response.status_code == 200


async def test_replay_of_a_debt_that_reached_the_limit_succeeds(owner, customer_id, payload):
    await patch_customer(owner, customer_id, limitAmount="1000", limitMode="block")
    await create_debt(owner, customer_id, "700")
    await owner.post("/entries", json=payload)

    response = await owner.post("/entries", json=payload)

    assert response.status_code == 200


async def test_replay_succeeds_after_the_subscription_expired(owner, payload, clock):
    await owner.post("/entries", json=payload)
    clock.advance(timedelta(days=15))

    response = await owner.post("/entries", json=payload)

    assert response.status_code == 200


async def test_client_id_with_another_body_is_refused(owner, payload):
    await owner.post("/entries", json=payload)

    response = await owner.post("/entries", json=payload | {"amount": "301.00"})

    assert read_error(response) == (409, "client_id_reused")


async def test_client_id_with_another_path_is_refused(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id)
    payload = build_payload()
    await owner.post(f"/cheques/{cheque_id}/clear", json=payload)

    response = await owner.post(f"/cheques/{cheque_id}/bounce", json=payload)

    assert read_error(response) == (409, "client_id_reused")


async def test_derived_record_id_is_refused_as_a_client_id(owner, customer_id):
    await create_cheque(owner, customer_id, alreadyDeducted=True)
    _, matching_debt = await list_history(owner, customer_id)

    response = await post_entry(owner, customer_id, clientId=matching_debt["id"])

    assert read_error(response) == (409, "client_id_reused")


async def test_refusal_leaves_the_client_id_free_for_a_correction(owner, customer_id, payload):
    await patch_customer(owner, customer_id, limitAmount="250", limitMode="block")
    await owner.post("/entries", json=payload)

    await owner.post("/entries", json=payload | {"amount": "250.00"})

    assert await get_balance(owner, customer_id) == "250.00"


async def test_two_businesses_can_use_one_client_id(owner, other_owner, customer_id):
    await create_customer(other_owner, "Lina", clientId=customer_id)

    assert (await get_customer(owner, customer_id))["name"] == "Sam"
    assert (await get_customer(other_owner, customer_id))["name"] == "Lina"
