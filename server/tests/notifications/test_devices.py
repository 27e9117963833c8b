import asyncio
from datetime import timedelta

import pytest

from dueleaf.notifications.devices import MAX_DEVICES_PER_MEMBER
from dueleaf.notifications.models import Device
from dueleaf.team.members import remove_member
from dueleaf.writes.service import begin_transaction
from tests.support.concurrency import wait_until_blocked
from tests.support.database import list_rows
from tests.support.http import get_json, read_error
from tests.support.notifications import put_device, register_device


async def list_tokens(database):
    return sorted(device.token for device in await list_rows(database, Device))


async def test_sign_out_unregisters_only_the_device_of_that_session(owner, recorder, database):
    await register_device(owner, "owner-phone")
    await register_device(recorder, "recorder-phone")

    await recorder.post("/auth/sign-out")

    assert await list_tokens(database) == ["owner-phone"]


async def test_removal_from_the_team_unregisters_the_devices(owner, recorder, database):
    await register_device(owner, "owner-phone")
    await register_device(recorder, "recorder-phone")

    await owner.delete(f"/members/{recorder.member.id}")

    assert await list_tokens(database) == ["owner-phone"]


async def test_registration_that_races_a_removal_is_refused(owner, recorder, container, database):
    async with begin_transaction(container, owner.member) as transaction:
        await remove_member(transaction, recorder.member.id)
        registration = asyncio.create_task(put_device(recorder, "phone"))
        await wait_until_blocked(database)

    assert read_error(await registration) == (403, "membership_required")


async def test_device_belongs_to_the_business_that_registered_it_last(owner, other_owner, database):
    await register_device(owner, "phone")

    await register_device(other_owner, "phone")

    [device] = await list_rows(database, Device)
    assert device.business_id == other_owner.member.business_id


async def test_oldest_device_is_evicted_past_the_limit(owner, database, clock):
    tokens = [f"phone-{index:02}" for index in range(MAX_DEVICES_PER_MEMBER + 1)]

    for token in tokens:
        clock.advance(timedelta(seconds=1))
        await register_device(owner, token)

    assert await list_tokens(database) == tokens[1:]


async def test_expired_business_can_register_a_device(owner, clock):
    clock.advance(timedelta(days=30))

    response = await put_device(owner, "phone")

    assert response.status_code == 204


@pytest.mark.parametrize("token", ["", "two words", "nul\x00", "x" * 1025], ids=len)
async def test_malformed_token_is_refused(owner, token):
    response = await put_device(owner, token)

    assert read_error(response) == (422, "validation_failed")


async def test_capabilities_omit_push_without_a_gateway(anonymous, override_container):
    override_container(push_sender=None)

    capabilities = await get_json(anonymous, "/capabilities")

    assert "push" not in capabilities["services"]
