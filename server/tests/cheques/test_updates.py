import pytest

from tests.support.cheques import get_cheque, patch_cheque
from tests.support.http import list_items, read_error, read_json


@pytest.mark.parametrize(
    "changes",
    [
        {"location": "deposited"},
        {"location": "endorsed", "endorseeName": "Nesher Cement"},
        {"dueDate": "2027-06-01"},
        {"bank": "Discount", "number": "0042", "drawerName": "Lina Haddad"},
    ],
)
async def test_recorder_can_update_the_cheque_of_another_member(recorder, cheque_id, changes):
    await patch_cheque(recorder, cheque_id, **changes)

    assert changes.items() <= (await get_cheque(recorder, cheque_id)).items()


async def test_update_changes_no_entry(owner, cheque_id):
    entries = await list_items(owner, "/entries")

    read_json(await patch_cheque(owner, cheque_id, dueDate="2027-06-01", location="deposited"))

    assert await list_items(owner, "/entries") == entries


async def test_retrieved_cheque_has_no_endorsee(owner, cheque_id):
    await patch_cheque(owner, cheque_id, location="endorsed", endorseeName="Nesher Cement")

    await patch_cheque(owner, cheque_id, location="in_hand")

    assert (await get_cheque(owner, cheque_id))["endorseeName"] is None


@pytest.mark.parametrize(
    "changes",
    [
        {"endorseeName": "Nesher"},
        {"location": "safe"},
        {"dueDate": "2207-01-01"},
        {"bank": None},
        {"amount": "1"},
    ],
)
async def test_invalid_update_is_refused(owner, cheque_id, changes):
    response = await patch_cheque(owner, cheque_id, **changes)

    assert read_error(response) == (422, "validation_failed")


async def test_update_to_the_same_values_leaves_the_cheque_as_it_is(owner, cheque_id):
    cheque = await get_cheque(owner, cheque_id)

    read_json(await patch_cheque(owner, cheque_id, dueDate=cheque["dueDate"], location="in_hand"))

    assert await get_cheque(owner, cheque_id) == cheque
