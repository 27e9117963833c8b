from datetime import date, datetime, timedelta

import pytest

from dueleaf.writes.service import begin_transaction
from tests.support.accounts import create_owner
from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import get_balance, post_entry


async def get_status(client):
    return (await get_json(client, "/me"))["business"]["subscriptionStatus"]


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=14, seconds=-1), "setup"), (timedelta(days=14), "expired")],
)
async def test_setup_period_lasts_14_days(owner, clock, age, expected_status):
    clock.advance(age)

    assert await get_status(owner) == expected_status


async def test_setup_period_never_ends_without_a_verifier(owner, clock, override_container):
    override_container(receipt_verifier=None)

    clock.advance(timedelta(days=100))

    assert await get_status(owner) == "setup"


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [("2027-04-30T23:59:59+03:00", "active"), ("2027-05-01T00:00:00+03:00", "expired")],
)
async def test_subscription_covers_its_last_day_in_business_time(
    owner, container, clock, now, expected_status
):
    async with begin_transaction(container, owner.member) as transaction:
        transaction.business.paid_until = date(2027, 4, 30)

    clock.freeze(datetime.fromisoformat(now))

    assert await get_status(owner) == expected_status


async def test_expired_business_cannot_record(owner, customer_id, clock):
    clock.advance(timedelta(days=15))

    assert read_error(await post_entry(owner, customer_id)) == (402, "subscription_expired")


@pytest.mark.parametrize("changes", [{"name": "New"}, {"name": "New", "backupFrequency": "off"}])
async def test_expired_business_cannot_change_its_settings(owner, clock, changes):
    clock.advance(timedelta(days=15))

    response = await owner.patch("/business", json=changes)

    assert read_error(response) == (402, "subscription_expired")


async def test_expired_business_can_switch_backups_off(app, clock):
    owner = await create_owner(app, "books@dueleaf.example")
    schedule = {"backupFrequency": "daily", "backupEmail": "books@dueleaf.example"}
    read_json(await owner.patch("/business", json=schedule))
    clock.advance(timedelta(days=15))

    response = await owner.patch("/business", json={"backupFrequency": "off"})

    assert read_json(response)["backupFrequency"] == "off"


async def test_expired_business_can_read(owner, customer_id, clock):
    clock.advance(timedelta(days=15))

    assert await get_balance(owner, customer_id) == "0.00"
