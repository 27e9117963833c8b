import pytest

from dueleaf.notifications.jobs import send_cheque_notifications
from tests.support.cheques import correct_cheque, patch_cheque
from tests.support.notifications import list_recipients, register_device, run_job_at


@pytest.fixture(autouse=True)
async def registered_device(owner):
    await register_device(owner, "phone")


async def test_postponed_cheque_is_notified_once_more(owner, cheque_id, container, messages):
    await send_cheque_notifications(container)
    await patch_cheque(owner, cheque_id, dueDate="2027-03-17")

    await run_job_at(container, "2027-03-16T07:00Z")
    await run_job_at(container, "2027-03-16T07:01Z")

    assert list_recipients(messages) == ["phone", "phone"]


@pytest.mark.parametrize("location", ["deposited", "endorsed"])
async def test_cheque_is_notified_in_any_location(owner, cheque_id, container, messages, location):
    await patch_cheque(owner, cheque_id, location=location)

    await send_cheque_notifications(container)

    assert list_recipients(messages) == ["phone"]


@pytest.mark.parametrize(("due_date", "expected_count"), [("2027-03-16", 1), ("2027-03-17", 2)])
async def test_corrected_cheque_is_notified_again_only_for_a_new_due_date(
    owner, customer_id, cheque_id, container, messages, due_date, expected_count
):
    await send_cheque_notifications(container)
    await correct_cheque(owner, cheque_id, customer_id, dueDate=due_date)

    await run_job_at(container, "2027-03-16T07:00Z")

    assert len(list_recipients(messages)) == expected_count
