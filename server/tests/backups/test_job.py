import asyncio
from dataclasses import replace
from datetime import datetime, timedelta

import pytest

from dueleaf.backups.jobs import send_due_backups
from tests.support.accounts import create_owner
from tests.support.http import get_json, read_json

ADDRESS = "books@dueleaf.example"

# The start of the second period, in Asia/Jerusalem. Tests begin on Monday, 15 March.
NEXT_PERIODS = [
    ("daily", datetime.fromisoformat("2027-03-16T00:00+02:00")),
    ("weekly", datetime.fromisoformat("2027-03-22T00:00+02:00")),
    ("monthly", datetime.fromisoformat("2027-04-01T00:00+03:00")),
]


@pytest.fixture
async def owner(app):
    return await create_owner(app, ADDRESS)


@pytest.fixture
async def other_owner(app):
    return await create_owner(app, "other@dueleaf.example")


async def set_schedule(client, frequency="daily", address=ADDRESS):
    body = {"backupFrequency": frequency, "backupEmail": address}
    read_json(await client.patch("/business", json=body))


@pytest.fixture
def small_attachment_container(container):
    return replace(
        container, settings=container.settings.model_copy(update={"max_attachment_bytes": 1})
    )


async def test_first_backup_is_sent_in_the_period_of_switching_on(owner, container, messages):
    await set_schedule(owner, "monthly")

    await send_due_backups(container)

    [email] = messages.items
    assert (email.recipient, email.attachment_names) == (ADDRESS, ["Dueleaf-2027-03-15.xlsx"])


async def test_nothing_is_sent_while_backups_are_off(owner, container, messages):
    await set_schedule(owner, "off")

    await send_due_backups(container)

    assert messages.items == []


@pytest.mark.parametrize(("frequency", "next_period_start"), NEXT_PERIODS)
@pytest.mark.parametrize(("offset_minutes", "expected_count"), [(-1, 1), (0, 2)])
async def test_second_backup_waits_for_the_next_period(
    owner, container, clock, messages, frequency, next_period_start, offset_minutes, expected_count
):
    await set_schedule(owner, frequency)
    await send_due_backups(container)
    clock.freeze(next_period_start + timedelta(minutes=offset_minutes))

    await send_due_backups(container)

    assert len(messages.items) == expected_count


async def test_two_workers_send_one_backup(owner, container, messages):
    await set_schedule(owner)

    await asyncio.gather(send_due_backups(container), send_due_backups(container))

    assert len(messages.items) == 1


async def test_business_name_is_shown_as_typed(owner, container, messages):
    await owner.patch("/business", json={"name": "<b>Ali</b>"})
    await set_schedule(owner)

    await send_due_backups(container)

    assert "<b>Ali</b>" in messages.items[0].text


async def test_status_shows_a_delivery_failure(owner, container, messages):
    await set_schedule(owner)
    messages.failing_recipients.add(ADDRESS)

    await send_due_backups(container)

    assert await get_json(owner, "/backup/status") == {
        "succeededAt": None,
        "failure": "delivery_failed",
        "failedAt": "2027-03-15T08:00:00Z",
        "nextBackupOn": "2027-03-15",
    }


async def test_status_shows_an_export_failure(owner, container, monkeypatch):
    await set_schedule(owner)
    monkeypatch.setattr("dueleaf.backups.service.EXPORT_TIMEOUT_SECONDS", 0)

    await send_due_backups(container)

    assert (await get_json(owner, "/backup/status"))["failure"] == "export_failed"


async def test_next_run_retries_a_failure(owner, container, messages):
    await set_schedule(owner)
    messages.failing_recipients.add(ADDRESS)
    await send_due_backups(container)
    messages.failing_recipients.clear()

    await send_due_backups(container)

    assert await get_json(owner, "/backup/status") == {
        "succeededAt": "2027-03-15T08:00:00Z",
        "failure": None,
        "failedAt": None,
        "nextBackupOn": "2027-03-16",
    }


@pytest.mark.parametrize(("delay_minutes", "expected_count"), [(4, 0), (5, 1)])
async def test_second_retry_waits_five_minutes(
    owner, container, clock, messages, delay_minutes, expected_count
):
    await set_schedule(owner)
    messages.failing_recipients.add(ADDRESS)
    await send_due_backups(container)
    await send_due_backups(container)
    messages.failing_recipients.clear()
    clock.advance(timedelta(minutes=delay_minutes))

    await send_due_backups(container)

    assert len(messages.items) == expected_count


async def test_failure_does_not_block_another_business(owner, other_owner, container, messages):
    await set_schedule(owner)
    await set_schedule(other_owner, address="other@dueleaf.example")
    messages.failing_recipients.add(ADDRESS)

    await send_due_backups(container)

    assert [email.recipient for email in messages.items] == ["other@dueleaf.example"]


async def test_oversized_workbook_gets_one_explanation(owner, small_attachment_container, messages):
    await set_schedule(owner)

    await send_due_backups(small_attachment_container)
    await send_due_backups(small_attachment_container)

    [email] = messages.items
    assert "too large to email" in email.text
    assert email.attachment_names == []


async def test_oversized_workbook_is_not_a_success(owner, small_attachment_container):
    await set_schedule(owner)

    await send_due_backups(small_attachment_container)

    status = await get_json(owner, "/backup/status")
    assert (status["succeededAt"], status["failure"]) == (None, "too_large")
