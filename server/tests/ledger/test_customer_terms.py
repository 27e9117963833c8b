"""The private note, the promise and the terms, and who may set them."""

import pytest

from tests.support.http import read_error
from tests.support.ledger import create_customer, get_customer, patch_customer, post_customer

PHONE = "+972523456789"


async def test_new_customer_keeps_the_note_promise_and_terms(owner):
    fields = {
        "privateNote": "Ask for Abu Sami",
        "promisedPaymentDate": "2027-04-10",
        "termDays": 30,
        "termStart": "month_end",
    }

    customer = await get_customer(owner, await create_customer(owner, **fields))

    assert fields.items() <= customer.items()


@pytest.mark.parametrize("note", [None, "", "  "])
async def test_blank_note_removes_the_note(owner, note):
    customer_id = await create_customer(owner, privateNote="Ask for Abu Sami")

    await patch_customer(owner, customer_id, privateNote=note)

    assert (await get_customer(owner, customer_id))["privateNote"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"privateNote": "Pays on Fridays"},
        {"promisedPaymentDate": "2027-04-10"},
        {"phoneE164": PHONE},
    ],
)
async def test_recorder_sets_the_fields_for_collecting(recorder, customer_id, fields):
    await patch_customer(recorder, customer_id, **fields)

    assert fields.items() <= (await get_customer(recorder, customer_id)).items()


@pytest.mark.parametrize(
    "fields",
    [
        {"termDays": 30},
        {"termStart": "month_end"},
        {"phoneE164": "+972523456780"},
        {"phoneE164": None},
        {"privateNote": "Pays on Fridays", "archived": True},
    ],
)
async def test_recorder_cannot_make_other_changes(owner, recorder, fields):
    customer_id = await create_customer(owner, phoneE164=PHONE)

    response = await patch_customer(recorder, customer_id, **fields)

    assert read_error(response) == (403, "owner_required")


async def test_recorder_cannot_create_a_customer_with_terms(recorder):
    assert read_error(await post_customer(recorder, termDays=0)) == (403, "owner_required")


@pytest.mark.parametrize("term_days", [-1, 366, 1.5, True])
async def test_invalid_term_is_refused(owner, term_days):
    assert read_error(await post_customer(owner, termDays=term_days)) == (422, "validation_failed")
