from dataclasses import replace

import pytest

from dev.accounts import OWNER_EMAIL, RECORDER_EMAIL
from dev.container import create_dev_container
from dev.demo.seed import seed_demo_shop
from dev.fakes.clock import FakeClock
from dev.fakes.messages import MessageLog
from dueleaf.ledger.models import EntryCategory
from dueleaf.tenancy.models import Business
from tests.support.accounts import create_user
from tests.support.database import count_rows
from tests.support.http import get_json, list_items


@pytest.fixture(scope="module")
async def demo_app(shared_app, settings, database):
    await seed_demo_shop(settings)
    container = create_dev_container(settings, FakeClock(), MessageLog())
    shared_app.state.container = replace(container, database=database)
    return shared_app


@pytest.mark.parametrize(("email", "role"), [(OWNER_EMAIL, "owner"), (RECORDER_EMAIL, "recorder")])
async def test_login_belongs_to_the_subscribed_demo_shop(demo_app, email, role):
    account = await get_json(await create_user(demo_app, email), "/me")

    assert account["member"]["role"] == role
    assert account["business"]["subscriptionStatus"] == "active"


async def test_demo_shop_has_cheques_of_every_status(demo_app):
    cheques = await list_items(await create_user(demo_app, OWNER_EMAIL), "/cheques")

    assert {cheque["status"] for cheque in cheques} == {"pending", "cleared", "bounced"}


async def test_demo_shop_has_entries_of_every_category(demo_app):
    entries = await list_items(await create_user(demo_app, OWNER_EMAIL), "/entries")

    assert {entry["category"] for entry in entries} == {*EntryCategory, None}


async def test_demo_shop_is_seeded_once(demo_app, settings, database):
    business_count = await count_rows(database, Business)

    await seed_demo_shop(settings)

    assert await count_rows(database, Business) == business_count
