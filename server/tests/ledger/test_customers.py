import asyncio
import json

import pytest

from tests.support.accounts import create_owner
from tests.support.http import build_payload, read_error
from tests.support.ledger import (
    create_customer,
    create_debt,
    get_customer,
    patch_customer,
    post_customer,
)


async def test_new_customer_has_the_defaults_and_no_statement_token(app):
    owner = await create_owner(app, language="ar")

    customer_id = await create_customer(owner, "أُسامة")

    assert await get_customer(owner, customer_id) == {
        "id": customer_id,
        "businessId": str(owner.member.business_id),
        "name": "أُسامة",
        "phoneE164": None,
        "language": "ar",
        "tone": "friendly",
        "limitAmount": None,
        "limitMode": "warn",
        "autoRemind": False,
        "lastRemindedAt": None,
        "archived": False,
        "createdAt": "2027-03-15T08:00:00+00:00",
        "balance": "0.00",
        "lastPaymentOn": None,
        "firstDebtOn": None,
        "bouncedChequeCount": 0,
        "lastPaymentBouncedOn": None,
        "mergedIntoId": None,
        "privateNote": None,
        "promisedPaymentDate": None,
        "termDays": None,
        "termStart": "entry_date",
        "revision": 1,
    }


@pytest.mark.parametrize("name", ["<b>Ali</b>", "ג׳ורג׳", 'A "B" \\ %s \'; --', "😀" * 120])
async def test_name_is_kept_as_typed(owner, name):
    customer_id = await create_customer(owner, name)

    assert (await get_customer(owner, customer_id))["name"] == name


async def test_name_is_trimmed_to_one_line(owner):
    customer_id = await create_customer(owner, " Sam \r\n Carter ")

    assert (await get_customer(owner, customer_id))["name"] == "Sam Carter"


@pytest.mark.parametrize("name", ["", "  ", "\u200f", "x" * 121, "a\x00b", "a\ud800b"], ids=ascii)
async def test_invalid_name_is_refused(owner, name):
    body = json.dumps(build_payload(name=name))

    response = await owner.post(
        "/customers", content=body, headers={"Content-Type": "application/json"}
    )

    assert read_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("+972 052-345-6789", "+972523456789"),
        ("00970 59 912 3456", "+970599123456"),
        ("\u202a+٩٦٢ ٧٩ ١٢٣ ٤٥٦٧\u202c", "+962791234567"),
    ],
)
async def test_phone_number_is_stored_in_e164(owner, typed, expected):
    customer_id = await create_customer(owner, phoneE164=typed)

    assert (await get_customer(owner, customer_id))["phoneE164"] == expected


@pytest.mark.parametrize("phone", ["052-345-6789", "+97252", "call me"])
async def test_incomplete_phone_number_is_refused(owner, phone):
    assert read_error(await post_customer(owner, phoneE164=phone)) == (422, "validation_failed")


async def test_edits_to_different_fields_both_survive(owner, customer_id):
    await asyncio.gather(
        patch_customer(owner, customer_id, name="Samir"),
        patch_customer(owner, customer_id, tone="formal"),
    )

    customer = await get_customer(owner, customer_id)
    assert (customer["name"], customer["tone"]) == ("Samir", "formal")


@pytest.mark.parametrize("field", ["limitAmount", "phoneE164"])
async def test_null_removes_an_optional_field(owner, field):
    customer_id = await create_customer(owner, limitAmount="500", phoneE164="+972523456789")

    await patch_customer(owner, customer_id, **{field: None})

    assert (await get_customer(owner, customer_id))[field] is None


async def test_null_cannot_remove_a_required_field(owner, customer_id):
    response = await patch_customer(owner, customer_id, name=None)

    assert read_error(response) == (422, "validation_failed")


async def test_archived_customer_stays_in_the_ledger(owner, customer_id):
    await patch_customer(owner, customer_id, archived=True)

    assert (await get_customer(owner, customer_id))["archived"] is True


async def test_new_entry_restores_an_archived_customer(owner, customer_id):
    await patch_customer(owner, customer_id, archived=True)

    await create_debt(owner, customer_id)

    assert (await get_customer(owner, customer_id))["archived"] is False


async def test_recorder_adds_a_customer_without_a_limit(recorder):
    assert (await post_customer(recorder, limitAmount=None)).status_code == 200


async def test_recorder_cannot_set_a_limit(recorder):
    assert read_error(await post_customer(recorder, limitAmount="0")) == (403, "owner_required")


@pytest.mark.parametrize("fields", [{"name": "Samir"}, {"archived": True}])
async def test_recorder_cannot_edit_a_customer(recorder, customer_id, fields):
    response = await patch_customer(recorder, customer_id, **fields)

    assert read_error(response) == (403, "owner_required")
