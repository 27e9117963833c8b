from datetime import UTC, datetime

import pytest
from apscheduler.schedulers.base import STATE_PAUSED

from dev.app import create_dev_app
from dueleaf.auth.models import SignInCode
from tests.support.accounts import create_client, create_owner
from tests.support.database import count_rows
from tests.support.http import get_json


@pytest.fixture(scope="module")
async def running_app(settings):
    app = create_dev_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(running_app, container):
    client = create_client(running_app)
    await client.put("/dev/clock", json={"now": "2027-03-15T10:00:00+02:00"})
    return client


async def test_messages_list_what_the_fakes_sent(client):
    await client.post("/auth/code", json={"contact": "+972523456789"})

    messages = await get_json(client, "/dev/messages", recipient="+972523456789")

    assert [message["channel"] for message in messages["items"]] == ["whatsapp"]


async def test_address_at_a_test_domain_gets_a_code(client):
    response = await client.post("/auth/code", json={"contact": "sam@example.test"})

    assert response.status_code == 204


async def test_frozen_clock_dates_new_records(running_app, client):
    owner = await create_owner(running_app)

    account = await get_json(owner, "/me")

    assert account["business"]["createdAt"] == "2027-03-15T08:00:00Z"


async def test_frozen_clock_pauses_the_scheduler(running_app, client):
    assert running_app.state.controls.scheduler.state == STATE_PAUSED


async def test_unfrozen_clock_follows_the_system_clock(running_app, client):
    start_time = datetime.now(UTC)

    await client.delete("/dev/clock")

    assert start_time <= running_app.state.container.clock.now() <= datetime.now(UTC)


async def test_jobs_run_on_request(client, database):
    await client.post("/auth/code", json={"contact": "sam@dueleaf.example"})
    await client.put("/dev/clock", json={"now": "2027-03-16T10:00:00+02:00"})

    await client.post("/dev/jobs/run")

    assert await count_rows(database, SignInCode) == 0


@pytest.mark.parametrize(
    ("origin", "is_allowed"), [("http://localhost:8081", True), ("http://shop.example", False)]
)
async def test_only_a_local_preview_may_read_responses(client, origin, is_allowed):
    response = await client.get("/dev/messages", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


@pytest.mark.parametrize("status", ["setup", "active", "expired"])
async def test_subscription_status_can_be_chosen(running_app, client, status):
    owner = await create_owner(running_app)
    url = f"/dev/businesses/{owner.member.business_id}/subscription"

    await client.put(url, json={"status": status})

    assert (await get_json(owner, "/me"))["business"]["subscriptionStatus"] == status
