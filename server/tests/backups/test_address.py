import pytest

from dueleaf.backups.jobs import send_due_backups
from tests.support.accounts import create_owner
from tests.support.codes import request_code
from tests.support.http import get_json, read_error, read_json

OWN_ADDRESS = "nadia@dueleaf.example"
OTHER_ADDRESS = "accountant@dueleaf.example"


@pytest.fixture
async def owner(app, container):
    """An owner whose backup of today went to their own address."""
    owner = await create_owner(app, OWN_ADDRESS)
    read_json(
        await owner.patch(
            "/business", json={"backupFrequency": "daily", "backupEmail": OWN_ADDRESS}
        )
    )
    await send_due_backups(container)
    return owner


async def change_address(owner, messages):
    code = await request_code(owner, messages, OTHER_ADDRESS, purpose="backup_email")
    read_json(
        await owner.patch("/business", json={"backupEmail": OTHER_ADDRESS, "backupEmailCode": code})
    )


async def test_owner_reads_the_address_in_the_activity(owner):
    assert OWN_ADDRESS in (await owner.get("/activity")).text


@pytest.mark.parametrize("path", ["/activity", "/me"])
async def test_recorder_does_not_get_the_address(recorder, path):
    assert OWN_ADDRESS not in str(await get_json(recorder, path))


async def test_unknown_address_needs_a_code(owner):
    response = await owner.patch("/business", json={"backupEmail": OTHER_ADDRESS})

    assert read_error(response) == (422, "code_required")


async def test_unknown_address_with_a_wrong_code_is_refused(owner):
    body = {"backupEmail": OTHER_ADDRESS, "backupEmailCode": "000000"}

    assert read_error(await owner.patch("/business", json=body)) == (401, "code_invalid")


async def test_new_address_gets_a_backup_in_the_same_period(owner, container, messages):
    await change_address(owner, messages)

    await send_due_backups(container)

    recipients = [message.recipient for message in messages.items if message.attachment_names]
    assert recipients == [OWN_ADDRESS, OTHER_ADDRESS]


async def test_status_omits_what_the_previous_address_got(owner, messages):
    await change_address(owner, messages)

    assert (await get_json(owner, "/backup/status"))["succeededAt"] is None
