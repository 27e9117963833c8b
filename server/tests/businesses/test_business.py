import asyncio
from unittest.mock import ANY

import pytest

from dueleaf.tenancy.models import Business
from tests.support.accounts import build_business_payload, create_user
from tests.support.concurrency import count_statuses
from tests.support.database import count_rows
from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import create_debt, get_balance


async def test_creator_of_a_business_is_its_owner(owner):
    account = await get_json(owner, "/me")

    assert account["member"] == {"id": ANY, "role": "owner", "displayName": "Nadia"}
    assert account["business"]["name"] == "Haddad Supplies"


async def test_concurrent_setups_create_one_business(app, database):
    user = await create_user(app)
    requests = [user.post("/business", json=build_business_payload()) for _ in range(4)]

    responses = await asyncio.gather(*requests)

    assert count_statuses(responses) == {200: 1, 409: 3}
    assert await count_rows(database, Business) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"currency": "ZZZ"},
        {"timezone": "Mars/Olympus"},
        {"timezone": "Asia"},
        {"language": "fr"},
        {"name": " "},
    ],
)
async def test_invalid_business_is_refused(app, fields):
    user = await create_user(app)

    response = await user.post("/business", json=build_business_payload(**fields))

    assert read_error(response) == (422, "validation_failed")


async def test_user_without_a_business_has_no_ledger(app):
    user = await create_user(app)

    assert read_error(await user.get("/ledger")) == (403, "membership_required")


async def test_update_changes_only_the_given_fields(owner):
    business = (await get_json(owner, "/me"))["business"]

    await owner.patch("/business", json={"timezone": "Asia/Amman"})

    assert (await get_json(owner, "/me"))["business"] == business | {"timezone": "Asia/Amman"}


async def test_currency_change_converts_nothing(owner, customer_id):
    await create_debt(owner, customer_id, "100.00")

    read_json(await owner.patch("/business", json={"currency": "JOD"}))

    assert await get_balance(owner, customer_id) == "100.00"


@pytest.mark.parametrize(
    "fields", [{"backupFrequency": "daily"}, {"name": None}, {"subscriptionStatus": "active"}]
)
async def test_invalid_update_is_refused(owner, fields):
    response = await owner.patch("/business", json=fields)

    assert read_error(response) == (422, "validation_failed")


async def test_recorder_cannot_update_the_business(recorder):
    response = await recorder.patch("/business", json={"name": "Mine"})

    assert read_error(response) == (403, "owner_required")
