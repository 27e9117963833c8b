import json
import re
from uuid import uuid4

import pytest

from dev.export_openapi import OPENAPI_PATH
from tests.access.records import RECORD_FACTORIES
from tests.access.rules import (
    MEMBER,
    NON_MEMBER,
    NON_RECORDER,
    OWNER,
    PUBLIC,
    RECORDER,
    RULES,
    USER,
)
from tests.support.accounts import create_recorder, create_user

PATH_PARAMETER = re.compile(r"([\w-]+)/\{\w+\}")
PLACEHOLDER = re.compile(r"<([\w-]+)>")

SIGNED_OUT = {"anonymous": "unauthenticated"}
WITHOUT_MEMBERSHIP = SIGNED_OUT | dict.fromkeys(
    ["non_member", "removed_member"], "membership_required"
)
REFUSALS_BY_ACCESS = {
    PUBLIC: {},
    USER: SIGNED_OUT,
    NON_MEMBER: SIGNED_OUT | dict.fromkeys(["other_owner", "recorder", "owner"], "already_member"),
    NON_RECORDER: SIGNED_OUT | {"recorder": "owner_required"},
    MEMBER: WITHOUT_MEMBERSHIP,
    RECORDER: WITHOUT_MEMBERSHIP | dict.fromkeys(["other_owner", "owner"], "validation_failed"),
    OWNER: WITHOUT_MEMBERSHIP | {"recorder": "owner_required"},
}


@pytest.fixture
async def callers(app, anonymous, owner, recorder, other_owner):
    """The owner comes last, because their request can delete the business."""
    removed_member = await create_recorder(app, owner)
    await owner.delete(f"/members/{removed_member.member.id}")
    return {
        "anonymous": anonymous,
        "non_member": await create_user(app),
        "removed_member": removed_member,
        "other_owner": other_owner,
        "recorder": recorder,
        "owner": owner,
    }


def get_request_template(route):
    method, path = route.split()
    url = PATH_PARAMETER.sub(r"\1/<\1>", path)
    return {"method": method, "url": url, **RULES[route].request_arguments}


def has_record_argument(route):
    return any(f"<{kind}>" in str(get_request_template(route)) for kind in RECORD_FACTORIES)


async def fill_placeholders(value, owner):
    match value:
        case dict():
            return {key: await fill_placeholders(item, owner) for key, item in value.items()}
        case str():
            for kind in PLACEHOLDER.findall(value):
                new_id = uuid4() if kind == "uuid" else await RECORD_FACTORIES[kind](owner)
                value = value.replace(f"<{kind}>", str(new_id))
    return value


async def call_route(route, client, owner):
    """Send the route's request as `client`, naming new records of the business of `owner`."""
    return await client.request(**await fill_placeholders(get_request_template(route), owner))


def read_result(response):
    return "ok" if response.is_success else response.json()["code"]


def get_expected_result(route, caller_name):
    rule = RULES[route]
    if caller_name == "other_owner" and rule.access != PUBLIC and has_record_argument(route):
        return "not_found"
    return REFUSALS_BY_ACCESS[rule.access].get(caller_name, rule.result)


def test_every_route_has_a_rule():
    paths = json.loads(OPENAPI_PATH.read_bytes())["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == set(RULES)


@pytest.mark.parametrize("route", RULES)
async def test_each_kind_of_caller_gets_the_expected_result(route, callers, owner):
    results = {
        name: read_result(await call_route(route, client, owner))
        for name, client in callers.items()
    }

    assert results == {name: get_expected_result(route, name) for name in callers}


async def test_no_read_shows_a_record_of_another_business(owner, other_owner):
    record_ids = [await create_record(owner) for create_record in RECORD_FACTORIES.values()]
    routes = [
        route for route in RULES if route.startswith("GET") and not has_record_argument(route)
    ]

    bodies = {route: (await call_route(route, other_owner, owner)).text for route in routes}

    leaking_routes = [
        route
        for route, body in bodies.items()
        if any(record_id in body for record_id in record_ids)
    ]
    assert leaking_routes == []
