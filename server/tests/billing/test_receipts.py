from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from tests.support.billing import get_paid_until, post_receipt
from tests.support.http import list_items, read_error, read_json
from tests.support.ledger import build_entry_payload, get_balance


async def test_receipt_activates_an_expired_business(owner, clock):
    clock.advance(timedelta(days=15))

    business = read_json(await post_receipt(owner, "dev:2027-04-30"))

    assert (business["subscriptionStatus"], business["paidUntil"]) == ("active", "2027-04-30")


async def test_write_refused_as_expired_can_be_retried_after_subscribing(owner, customer_id, clock):
    clock.advance(timedelta(days=15))
    payload = build_entry_payload(customer_id, "40.00")
    await owner.post("/entries", json=payload)
    await post_receipt(owner, "dev:2027-04-30")

    await owner.post("/entries", json=payload)

    assert await get_balance(owner, customer_id) == "40.00"


async def test_receipt_of_a_past_period_does_not_activate(owner, clock):
    clock.advance(timedelta(days=15))

    business = read_json(await post_receipt(owner, "dev:2027-01-31"))

    assert business["subscriptionStatus"] == "expired"


async def test_older_receipt_does_not_shorten_the_subscription(owner):
    await post_receipt(owner, "dev:2027-06-30")

    await post_receipt(owner, "dev:2027-04-30")

    assert await get_paid_until(owner) == "2027-06-30"


async def test_repeated_receipt_is_logged_once(owner):
    await post_receipt(owner, "dev:2027-04-30")

    await post_receipt(owner, "dev:2027-04-30")

    assert [row["action"] for row in await list_items(owner, "/activity")] == ["subscription_paid"]


@pytest.mark.parametrize("receipt", ["forged", "", "dev:2027-02-30", "dev:\x00"])
async def test_invalid_receipt_is_refused(owner, receipt):
    assert read_error(await post_receipt(owner, receipt)) == (422, "validation_failed")


async def test_receipt_is_verified_for_the_business_of_the_caller(owner, override_container):
    verifier = AsyncMock(**{"verify_receipt.return_value": None})
    override_container(receipt_verifier=verifier)

    await post_receipt(owner, "receipt")

    verifier.verify_receipt.assert_awaited_once_with("receipt", owner.member.business_id)


async def test_no_receipt_is_accepted_without_a_verifier(owner, override_container):
    override_container(receipt_verifier=None)

    assert read_error(await post_receipt(owner, "dev:2027-04-30")) == (404, "not_found")


@pytest.mark.parametrize(
    "body",
    [
        {"subscriptionStatus": "active"},
        {"paidUntil": "2030-01-01"},
        {"setupEndsAt": "2030-01-01T00:00:00Z"},
    ],
)
async def test_client_cannot_set_its_own_status(owner, body):
    assert read_error(await owner.patch("/business", json=body)) == (422, "validation_failed")
