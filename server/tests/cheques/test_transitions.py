import json
from uuid import UUID, uuid5

import pytest

from dev.fixtures import read_fixture
from tests.support.cheques import get_cheque, get_cheque_state, patch_cheque, post_cheque_correction
from tests.support.http import read_error, read_json
from tests.support.ledger import (
    create_cheque,
    create_debt,
    get_balance,
    post_bounce,
    post_cheque,
    post_clear,
    post_undo,
)

FIXTURE = json.loads(read_fixture("cheque-examples.json"))
AMOUNTS = FIXTURE["amounts"]
CREATED_RECORDS = {
    "bounce": "bounce",
    "replace": "replacement",
    "correct_replacement": "replacement",
}


def post_step(client, step, ids):
    def post_correction(cheque_id):
        return post_cheque_correction(client, cheque_id, ids["customer"], AMOUNTS["correction"])

    requests = {
        "update": lambda: patch_cheque(client, ids["cheque"], location="deposited"),
        "clear": lambda: post_clear(client, ids["cheque"]),
        "bounce": lambda: post_bounce(client, ids["cheque"], feeAmount=AMOUNTS["fee"]),
        "undo_bounce": lambda: post_undo(client, ids["bounce"]),
        "undo_fee": lambda: post_undo(client, uuid5(UUID(ids["bounce"]), "fee")),
        "replace": lambda: post_cheque(
            client, ids["customer"], AMOUNTS["replacement"], replacesChequeId=ids["cheque"]
        ),
        "correct": lambda: post_correction(ids["cheque"]),
        "correct_replacement": lambda: post_correction(ids["replacement"]),
        "cancel": lambda: post_undo(client, ids["cheque"]),
        "cancel_replacement": lambda: post_undo(client, ids["replacement"]),
    }
    return requests[step]()


@pytest.mark.parametrize("example", FIXTURE["examples"], ids=lambda item: "-".join(item["steps"]))
async def test_last_step_has_the_outcome_of_the_shared_example(owner, customer_id, example):
    await create_debt(owner, customer_id, AMOUNTS["debt"])
    cheque_id = await create_cheque(owner, customer_id, AMOUNTS["cheque"])
    ids = {"customer": customer_id, "cheque": cheque_id}
    *earlier_steps, last_step = example["steps"]
    for step in earlier_steps:
        ids[CREATED_RECORDS.get(step)] = read_json(await post_step(owner, step, ids))["id"]

    _, error_code = read_error(await post_step(owner, last_step, ids))

    cheque = await get_cheque(owner, cheque_id)
    assert example == {
        "steps": example["steps"],
        "error": error_code,
        "state": get_cheque_state(cheque),
        "lastEvent": cheque["events"][-1]["action"],
        "balance": await get_balance(owner, customer_id),
    }
