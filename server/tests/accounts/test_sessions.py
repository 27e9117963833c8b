import pytest

from tests.support.accounts import create_client, create_owner
from tests.support.codes import request_code
from tests.support.http import get_json, read_error, read_json

EMAIL = "nadia@dueleaf.example"


@pytest.fixture
async def lost_phone(app):
    return await create_owner(app, EMAIL)


@pytest.fixture
async def new_phone(app, lost_phone, anonymous, messages):
    code = await request_code(anonymous, messages, EMAIL)
    body = {"contact": EMAIL, "code": code, "deviceName": "Pixel 9"}
    return create_client(app, read_json(await anonymous.post("/auth/verify", json=body))["token"])


async def list_sessions(client):
    return (await get_json(client, "/sessions"))["items"]


async def get_session_id(client):
    return next(item["id"] for item in await list_sessions(client) if item["isCurrent"])


async def test_every_phone_is_listed_with_its_name(new_phone):
    items = await list_sessions(new_phone)

    assert {item["deviceName"]: item["isCurrent"] for item in items} == {
        None: False,
        "Pixel 9": True,
    }


async def test_phone_is_signed_out_from_another(lost_phone, new_phone):
    await new_phone.delete(f"/sessions/{await get_session_id(lost_phone)}")

    assert read_error(await lost_phone.get("/ledger")) == (401, "unauthenticated")


async def test_session_of_another_user_is_not_found(lost_phone, other_owner):
    response = await other_owner.delete(f"/sessions/{await get_session_id(lost_phone)}")

    assert read_error(response) == (404, "not_found")
