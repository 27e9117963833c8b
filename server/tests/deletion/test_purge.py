from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select

from dev.fakes.apple import create_apple_credential
from dev.fixtures import read_fixture
from dueleaf.deletion.jobs import purge_deleted_accounts
from dueleaf.deletion.service import mark_account_deleted
from dueleaf.schedule import JOBS
from tests.support.accounts import create_client, create_owner, create_recorder, create_user
from tests.support.attachments import attach_photo
from tests.support.billing import post_receipt
from tests.support.codes import add_contact
from tests.support.database import TABLES
from tests.support.drafts import (
    create_file_draft,
    post_approval,
    recognize_content,
    upload_media,
)
from tests.support.http import get_json, read_json
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_customer,
    create_debt,
    list_history,
)
from tests.support.notifications import register_device
from tests.support.reminders import get_reminder, post_reminder
from tests.support.whatsapp import ChatClient, create_link_code

EMAIL = "nadia@dueleaf.example"
# Their rows hold only hashes, which identify nobody and expire.
HASH_TABLE_NAMES = {"deleted_account_tokens", "whatsapp_messages"}


async def list_populated_tables(database):
    async with database.begin() as session:
        return {
            table.name
            for table in TABLES
            if await session.scalar(select(func.count()).select_from(table))
        }


async def run_jobs(container):
    for job in JOBS:
        await job.function(container)


async def sign_in_with_apple(app):
    credential = create_apple_credential(EMAIL).model_dump(by_alias=True)
    read_json(await create_client(app).post("/auth/apple", json=credential))


async def has_file(container, owner, media_key):
    try:
        return bool(
            await container.media_storage.read_file(f"{owner.member.business_id}/{media_key}")
        )
    except FileNotFoundError:
        return False


@pytest.fixture
async def populated_owner(app, container, messages):
    """An owner who has used every feature."""
    container.clock.advance(timedelta(days=-14))
    owner = await create_owner(app, EMAIL)
    container.clock.advance(timedelta(days=14))
    await post_receipt(owner, "dev:2027-12-31")
    await sign_in_with_apple(app)
    await owner.post("/auth/code", json={"contact": EMAIL})
    await owner.patch("/business", json={"backupFrequency": "daily", "backupEmail": EMAIL})
    await register_device(owner, "owner-phone")
    customer_id = await create_customer(owner, phoneE164="+972501234567", autoRemind=True)
    await attach_photo(owner, await create_debt(owner, customer_id, "900.00"))
    recorder = await create_recorder(app, owner)
    await get_reminder(recorder, customer_id)
    await post_reminder(recorder, customer_id)
    # The recorder's own account would outlast the business.
    await owner.delete(f"/members/{recorder.member.id}")
    await recorder.delete("/account")
    await create_cheque(owner, customer_id, dueDate="2027-03-16")
    await create_bounce(owner, await create_cheque(owner, customer_id))
    await create_file_draft(owner, read_fixture("photos/notebook-en.jpg"), documentType="notebook")
    spreadsheet = read_fixture("spreadsheets/balances.csv")
    read_json(await post_approval(owner, await recognize_content(owner, container, spreadsheet)))
    await ChatClient(app, {"from": "972523456789", "from_user_id": "IL.111"}).link_to(owner)
    await create_link_code(owner)
    await run_jobs(container)
    # The notice of the new contact stays queued.
    messages.failing_recipients.add(EMAIL)
    await add_contact(owner, messages, "+972523456789")
    messages.failing_recipients.clear()
    return owner


async def test_populated_owner_has_a_row_in_every_table(populated_owner, database):
    """A new table fails this test until the fixture fills it, so that the next one covers it."""
    expected_names = {table.name for table in TABLES} - {"deleted_users", "deleted_account_tokens"}

    assert await list_populated_tables(database) >= expected_names


async def test_purge_leaves_only_hashes(populated_owner, container, database):
    await populated_owner.delete("/account")

    await purge_deleted_accounts(container)

    assert await list_populated_tables(database) == HASH_TABLE_NAMES


async def test_no_row_is_left_after_30_days(populated_owner, container, database):
    await populated_owner.delete("/account")
    container.clock.advance(timedelta(days=30))

    await run_jobs(container)

    assert await list_populated_tables(database) == set()


async def test_purge_of_a_user_without_a_business_leaves_only_hashes(app, container, database):
    await (await create_user(app)).delete("/account")

    await purge_deleted_accounts(container)

    assert await list_populated_tables(database) == {"deleted_account_tokens"}


async def test_purge_deletes_an_attached_photo(owner, customer_id, container):
    media_key = await attach_photo(owner, await create_debt(owner, customer_id))
    await owner.delete("/account")

    await purge_deleted_accounts(container)

    assert not await has_file(container, owner, media_key)


async def test_purge_deletes_an_uploaded_spreadsheet(owner, container):
    media_key = await upload_media(owner, read_fixture("spreadsheets/balances.csv"))
    await owner.delete("/account")

    await purge_deleted_accounts(container)

    assert not await has_file(container, owner, media_key)


async def test_purge_is_repeated_after_a_storage_failure(owner, container):
    media_key = await upload_media(owner)
    await owner.delete("/account")
    failing_storage = AsyncMock(**{"delete_path.side_effect": OSError})
    await purge_deleted_accounts(replace(container, media_storage=failing_storage))

    await purge_deleted_accounts(container)

    assert not await has_file(container, owner, media_key)


async def test_purge_keeps_the_files_of_another_business(owner, other_owner, container):
    media_key = await upload_media(other_owner)
    await owner.delete("/account")

    await purge_deleted_accounts(container)

    assert await has_file(container, other_owner, media_key)


async def test_purge_keeps_a_new_account_of_the_same_email(app, container):
    await (await create_owner(app, EMAIL)).delete("/account")
    new_owner = await create_owner(app, EMAIL, name="Second Shop")

    await purge_deleted_accounts(container)

    assert (await get_json(new_owner, "/me"))["business"]["name"] == "Second Shop"


async def test_purge_revokes_the_apple_token(app, container):
    await sign_in_with_apple(app)
    await (await create_user(app, EMAIL)).delete("/account")

    await purge_deleted_accounts(container)

    assert len(container.apple_identity.revoked_tokens) == 1


async def test_purge_proceeds_when_apple_is_unreachable(app, container, database):
    await sign_in_with_apple(app)
    await (await create_user(app, EMAIL)).delete("/account")
    container.apple_identity.is_reachable = False

    await purge_deleted_accounts(container)

    assert await list_populated_tables(database) == {"deleted_account_tokens"}


async def test_entries_keep_the_name_of_a_purged_recorder(owner, recorder, customer_id, container):
    await create_debt(recorder, customer_id)
    async with container.database.begin() as session:
        await mark_account_deleted(session, recorder.user_id, container.clock.now())

    await purge_deleted_accounts(container)

    [entry] = await list_history(owner, customer_id)
    assert entry["authorName"] == "Rami"
