"""What ends with the request itself, before the purge job runs."""

import asyncio
from datetime import timedelta

import pytest

from dueleaf.admin import delete_account
from dueleaf.deletion.jobs import purge_deleted_accounts
from dueleaf.deletion.service import mark_account_deleted
from dueleaf.schedule import JOBS
from tests.support.accounts import create_owner, create_user
from tests.support.codes import add_contact
from tests.support.concurrency import wait_until_blocked
from tests.support.http import get_json, read_error
from tests.support.ledger import create_cheque, post_entry
from tests.support.notifications import register_device
from tests.support.statements import get_statement_url
from tests.support.team import INVITEE_EMAIL, create_invitation
from tests.support.whatsapp import ChatClient

EMAIL = "nadia@dueleaf.example"


async def test_every_session_of_the_owner_ends(app):
    owner = await create_owner(app, EMAIL)
    second_phone = await create_user(app, EMAIL)

    await owner.delete("/account")

    assert read_error(await second_phone.get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize("is_purged", [False, True])
async def test_another_phone_of_the_owner_is_told_of_the_deletion(app, container, is_purged):
    owner = await create_owner(app, EMAIL)
    second_phone = await create_user(app, EMAIL)

    await owner.delete("/account")
    if is_purged:
        await purge_deleted_accounts(container)

    assert (await second_phone.get("/ledger")).json()["isAccountDeleted"] is True


async def test_retry_after_a_lost_response_is_told_of_the_deletion(owner):
    await owner.delete("/account")

    assert (await owner.delete("/account")).json()["isAccountDeleted"] is True


async def test_sign_out_is_not_reported_as_a_deletion(owner):
    await owner.post("/auth/sign-out")

    assert set((await owner.get("/ledger")).json()) == {"code", "message"}


@pytest.mark.parametrize("is_purged", [False, True])
async def test_recorder_is_told_that_the_membership_ended(owner, recorder, container, is_purged):
    await owner.delete("/account")
    if is_purged:
        await purge_deleted_accounts(container)

    assert read_error(await recorder.get("/ledger")) == (403, "membership_required")


async def test_statement_link_is_not_found(owner, anonymous, customer_id):
    url = await get_statement_url(owner, customer_id)

    await owner.delete("/account")

    assert (await anonymous.get(url)).status_code == 404


async def test_invitation_is_revoked(app, owner):
    await create_invitation(owner)
    invitee = await create_user(app, INVITEE_EMAIL)

    await owner.delete("/account")

    assert (await get_json(invitee, "/me"))["invitations"] == []


async def test_linked_chat_gets_no_reply(app, owner, messages):
    chat = ChatClient(app, {"from": "972523456789", "from_user_id": "IL.111"})
    await chat.link_to(owner)
    await owner.delete("/account")
    messages.items.clear()

    await chat.send_text("Sam took 250")

    assert messages.items == []


@pytest.mark.parametrize(
    ("is_deleted", "expected_channels"), [(False, {"email", "push"}), (True, set())]
)
async def test_jobs_send_only_for_a_business_that_is_not_deleted(
    owner, recorder, customer_id, container, messages, is_deleted, expected_channels
):
    await add_contact(owner, messages, EMAIL)
    messages.items.clear()
    await owner.patch("/business", json={"backupFrequency": "daily", "backupEmail": EMAIL})
    await register_device(recorder, "recorder-phone")
    await create_cheque(owner, customer_id, dueDate="2027-03-16")
    if is_deleted:
        await owner.delete("/account")

    for job in JOBS:
        if job.function is not purge_deleted_accounts:
            await job.function(container)

    assert {message.channel for message in messages.items} == expected_channels


async def test_write_that_waited_for_the_deletion_is_refused(
    owner, recorder, customer_id, container
):
    async with container.database.begin() as session:
        await mark_account_deleted(session, owner.user_id, container.clock.now())
        write = asyncio.create_task(post_entry(recorder, customer_id))
        await wait_until_blocked(container.database)

    assert read_error(await write) == (403, "membership_required")


async def test_recorder_cannot_delete(recorder):
    assert read_error(await recorder.delete("/account")) == (403, "owner_required")


async def test_expired_business_can_be_deleted(owner, clock):
    clock.advance(timedelta(days=15))

    assert (await owner.delete("/account")).status_code == 204


async def test_operator_deletes_an_account_by_its_contact(app, settings):
    owner = await create_owner(app, EMAIL)

    await asyncio.to_thread(delete_account, str(settings.database_url), EMAIL.upper())

    assert read_error(await owner.get("/me")) == (401, "unauthenticated")
