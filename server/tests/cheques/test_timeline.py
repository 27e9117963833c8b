import pytest

from tests.support.cheques import correct_cheque, get_cheque, patch_cheque
from tests.support.http import get_json, list_items
from tests.support.ledger import create_bounce, create_cheque, post_bounce, post_clear, post_undo
from tests.support.migrations import get_stored_id

EVERY_STEP = [
    "cheque_recorded",
    "cheque_rescheduled",
    "cheque_endorsed",
    "cheque_retrieved",
    "cheque_updated",
    "cheque_deposited",
    "cheque_cleared",
    "cheque_corrected",
    "cheque_bounced",
    "cheque_bounce_undone",
    "cheque_cancelled",
]


@pytest.fixture
async def cancelled_cheque_id(owner, customer_id, cheque_id):
    """The last version of a cheque that went through `EVERY_STEP`."""
    await patch_cheque(owner, cheque_id, dueDate="2027-05-15")
    await patch_cheque(owner, cheque_id, location="endorsed", endorseeName="Nesher")
    await patch_cheque(owner, cheque_id, location="in_hand")
    await patch_cheque(owner, cheque_id, number="418")
    await patch_cheque(owner, cheque_id, location="deposited")
    await post_clear(owner, cheque_id)
    corrected_id = await correct_cheque(owner, cheque_id, customer_id)
    await post_undo(owner, await create_bounce(owner, corrected_id))
    await post_undo(owner, corrected_id)
    return corrected_id


async def list_event_actions(client, cheque_id):
    return [event["action"] for event in (await get_cheque(client, cheque_id))["events"]]


async def get_last_event(client, cheque_id):
    return (await get_cheque(client, cheque_id))["events"][-1]


async def test_timeline_has_every_step(owner, cancelled_cheque_id):
    assert await list_event_actions(owner, cancelled_cheque_id) == EVERY_STEP


@pytest.mark.usefixtures("cancelled_cheque_id")
async def test_activity_has_every_step(owner):
    actions = [item["action"] for item in await list_items(owner, "/activity")]

    assert actions[: len(EVERY_STEP)] == EVERY_STEP[::-1]


async def test_event_names_its_member(recorder, cheque_id):
    await post_clear(recorder, cheque_id)

    member = (await get_json(recorder, "/me"))["member"]
    assert (await get_last_event(recorder, cheque_id))["memberId"] == member["id"]


async def test_new_due_date_is_on_the_timeline_with_the_previous_one(owner, cheque_id):
    await patch_cheque(owner, cheque_id, dueDate="2027-05-15")

    event = await get_last_event(owner, cheque_id)
    assert (event["previousDueDate"], event["dueDate"]) == ("2027-04-15", "2027-05-15")


async def test_new_due_date_is_in_activity_with_the_previous_one(owner, cheque_id):
    await patch_cheque(owner, cheque_id, dueDate="2027-05-15")

    assert (await list_items(owner, "/activity"))[0]["parameters"]["changes"] == [
        {"field": "dueDate", "oldValue": "2027-04-15", "newValue": "2027-05-15"}
    ]


async def test_bounce_event_has_the_reason_and_the_fee(owner, cheque_id):
    await post_bounce(owner, cheque_id, reason="no_funds", feeAmount="35")

    event = await get_last_event(owner, cheque_id)
    assert (event["reason"], event["feeAmount"]) == ("no_funds", "35.00")


async def test_replacement_is_on_the_timeline_of_the_bounced_cheque(owner, customer_id, cheque_id):
    await post_bounce(owner, cheque_id)

    await create_cheque(owner, customer_id, replacesChequeId=cheque_id)

    assert (await get_last_event(owner, cheque_id))["action"] == "cheque_replaced"


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("pending cheque", ["cheque_recorded"]),
        ("cleared cheque", ["cheque_recorded", "cheque_cleared"]),
        ("cancelled cheque", ["cheque_recorded", "cheque_cancelled"]),
        ("bounced deducted cheque", ["cheque_recorded", "cheque_bounced"]),
    ],
)
async def test_cheque_of_the_first_release_keeps_its_timeline(upgraded_owner, name, expected):
    assert await list_event_actions(upgraded_owner, get_stored_id(name)) == expected
