import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest

from dueleaf.core.push import UnregisteredDeviceError
from dueleaf.notifications.jobs import purge_push_deliveries, send_cheque_notifications
from dueleaf.notifications.models import Device, PushDelivery
from tests.support.cheques import get_cheque
from tests.support.database import count_rows
from tests.support.http import get_json
from tests.support.ledger import create_cheque, get_revision, post_bounce, post_clear, post_undo
from tests.support.notifications import list_recipients, register_device, run_job_at

pytestmark = pytest.mark.usefixtures("cheque_id", "disable_write_queue")


@pytest.fixture
async def devices(owner, recorder):
    await register_device(owner, "owner-phone")
    await register_device(recorder, "recorder-phone", platform="android")


@pytest.fixture
async def failed_recorder_push(devices, cheque_id, container, messages):
    messages.failing_recipients.add("recorder-phone")
    await run_two_workers(container)
    messages.failing_recipients.clear()


async def run_two_workers(container):
    await asyncio.gather(send_cheque_notifications(container), send_cheque_notifications(container))


async def get_notified_at(client, cheque_id):
    return (await get_cheque(client, cheque_id))["notifiedAt"]


@pytest.mark.usefixtures("devices")
async def test_each_device_of_the_business_gets_one_push(owner, other_owner, container, messages):
    await register_device(owner, "owner-tablet")
    await register_device(other_owner, "other-phone")

    await send_cheque_notifications(container)

    assert list_recipients(messages) == ["owner-phone", "owner-tablet", "recorder-phone"]


async def test_push_names_the_cheque(owner, cheque_id, container, messages):
    await register_device(owner, "phone")

    await send_cheque_notifications(container)

    [message] = messages.items
    assert message.text.endswith("₪200.00 from Sam, due 16 March 2027. Leumi, cheque 000417.")
    assert message.data == {"chequeId": cheque_id}


@pytest.mark.parametrize(
    ("language", "title"), [("ar", "شيك يستحق غدًا"), ("he", "צ׳ק לפירעון מחר")]
)
async def test_push_is_in_the_latest_language_of_the_device(
    owner, container, messages, language, title
):
    await register_device(owner, "phone", language="en")
    await register_device(owner, "phone", language=language)

    await send_cheque_notifications(container)

    [message] = messages.items
    assert message.text.startswith(title)


async def test_push_expires_when_the_due_date_ends(owner, container):
    await register_device(owner, "phone")
    sender = AsyncMock()

    await send_cheque_notifications(replace(container, push_sender=sender))

    [message] = sender.send_push.call_args.args
    assert message.expires_at == datetime(2027, 3, 16, 22, tzinfo=UTC)


@pytest.mark.usefixtures("devices")
@pytest.mark.parametrize("later_run", ["2027-03-15T08:01Z", "2027-03-16T07:00Z"])
async def test_no_second_push_follows(container, messages, later_run):
    await send_cheque_notifications(container)

    await run_job_at(container, later_run)

    assert list_recipients(messages) == ["owner-phone", "recorder-phone"]


@pytest.mark.usefixtures("devices")
async def test_notified_at_reaches_phones_as_a_change(owner, container):
    revision = await get_revision(owner)

    await send_cheque_notifications(container)

    [cheque] = (await get_json(owner, "/ledger", since=revision))["cheques"]
    assert datetime.fromisoformat(cheque["notifiedAt"]) == container.clock.now()


@pytest.mark.usefixtures("devices")
@pytest.mark.parametrize("post_change", [post_clear, post_bounce, post_undo])
async def test_settled_or_cancelled_cheque_is_not_notified(
    owner, cheque_id, container, messages, post_change
):
    await post_change(owner, cheque_id)

    await send_cheque_notifications(container)

    assert messages.items == []


@pytest.mark.usefixtures("failed_recorder_push")
async def test_failed_push_leaves_notified_at_null(owner, cheque_id):
    assert await get_notified_at(owner, cheque_id) is None


@pytest.mark.usefixtures("failed_recorder_push")
async def test_two_workers_retry_only_the_device_that_failed(container, messages):
    await run_two_workers(container)

    assert list_recipients(messages) == ["owner-phone", "recorder-phone"]


@pytest.mark.usefixtures("failed_recorder_push")
async def test_cleared_cheque_is_not_retried(owner, cheque_id, container, messages):
    await post_clear(owner, cheque_id)

    await send_cheque_notifications(container)

    assert list_recipients(messages) == ["owner-phone"]


@pytest.mark.usefixtures("failed_recorder_push")
async def test_registering_again_does_not_repeat_a_push(owner, container, messages):
    await register_device(owner, "owner-phone")

    await send_cheque_notifications(container)

    assert list_recipients(messages) == ["owner-phone", "recorder-phone"]


@pytest.mark.usefixtures("devices")
async def test_two_workers_send_each_of_many_pushes_once(owner, customer_id, container, messages):
    for index in range(9):
        await create_cheque(owner, customer_id, dueDate="2027-03-16", number=str(index))

    await run_two_workers(container)

    pushes = [(message.recipient, message.data["chequeId"]) for message in messages.items]
    assert len(pushes) == len(set(pushes)) == 20


async def test_notification_waits_for_the_first_device(owner, container, messages):
    await send_cheque_notifications(container)
    await register_device(owner, "phone")

    await send_cheque_notifications(container)

    assert list_recipients(messages) == ["phone"]


@pytest.mark.usefixtures("devices")
async def test_withdrawn_token_is_unregistered(container, database):
    sender = AsyncMock()
    sender.send_push.side_effect = UnregisteredDeviceError("the token was withdrawn")

    await send_cheque_notifications(replace(container, push_sender=sender))

    assert await count_rows(database, Device) == 0


@pytest.mark.usefixtures("devices")
async def test_server_without_a_gateway_marks_no_cheque_notified(owner, cheque_id, container):
    await send_cheque_notifications(replace(container, push_sender=None))

    assert await get_notified_at(owner, cheque_id) is None


@pytest.mark.usefixtures("failed_recorder_push")
@pytest.mark.parametrize(("age_days", "expected_count"), [(2, 2), (5, 0)])
async def test_deliveries_are_purged_after_the_due_date(
    container, database, clock, age_days, expected_count
):
    clock.advance(timedelta(days=age_days))

    await purge_push_deliveries(container)

    assert await count_rows(database, PushDelivery) == expected_count
