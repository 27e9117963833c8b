from dataclasses import replace
from datetime import date
from unittest.mock import AsyncMock

import pytest

from dueleaf.billing.jobs import renew_subscriptions
from dueleaf.core.errors import ServiceUnavailableError
from tests.support.billing import get_paid_until, post_receipt
from tests.support.ledger import get_revision

RENEWED_UNTIL = date(2027, 4, 15)


async def renew_with_results(container, *verifier_results):
    verifier = AsyncMock(**{"verify_receipt.side_effect": verifier_results})
    await renew_subscriptions(replace(container, receipt_verifier=verifier))


@pytest.mark.parametrize("paid_until", ["2027-03-01", "2027-03-16"])
async def test_renewal_in_the_store_extends_the_subscription(owner, container, paid_until):
    await post_receipt(owner, f"dev:{paid_until}")

    await renew_with_results(container, RENEWED_UNTIL)

    assert await get_paid_until(owner) == "2027-04-15"


@pytest.mark.parametrize("paid_until", ["2027-02-28", "2027-03-17"])
async def test_subscription_far_from_its_last_day_is_not_checked(owner, container, paid_until):
    await post_receipt(owner, f"dev:{paid_until}")

    await renew_with_results(container, RENEWED_UNTIL)

    assert await get_paid_until(owner) == paid_until


async def test_check_without_a_renewal_keeps_the_revision(owner, container):
    await post_receipt(owner, "dev:2027-03-15")
    revision = await get_revision(owner)

    await renew_subscriptions(container)

    assert await get_revision(owner) == revision


async def test_one_failed_check_does_not_block_another(owner, other_owner, container):
    for client in (owner, other_owner):
        await post_receipt(client, "dev:2027-03-15")

    await renew_with_results(container, ServiceUnavailableError("store is down"), RENEWED_UNTIL)

    dates = {await get_paid_until(client) for client in (owner, other_owner)}
    assert dates == {"2027-03-15", "2027-04-15"}
