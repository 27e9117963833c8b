from datetime import date, datetime, timedelta

import pytest

from dueleaf.notifications.jobs import send_cheque_notifications
from dueleaf.notifications.messages import is_notification_due
from tests.support.accounts import create_owner
from tests.support.ledger import create_cheque, create_customer
from tests.support.notifications import list_recipients, register_device, run_job_at

ONE_SECOND = timedelta(seconds=1)

each_period = pytest.mark.parametrize(
    ("timezone", "due_date", "first_instant", "last_instant"),
    [
        ("Asia/Jerusalem", "2027-03-20", "2027-03-19T07:00Z", "2027-03-20T21:59:59Z"),
        # Daylight saving starts on 26 March and ends on 31 October.
        ("Asia/Jerusalem", "2027-03-26", "2027-03-25T07:00Z", "2027-03-26T20:59:59Z"),
        ("Asia/Jerusalem", "2027-03-27", "2027-03-26T06:00Z", "2027-03-27T20:59:59Z"),
        ("Asia/Jerusalem", "2027-11-01", "2027-10-31T07:00Z", "2027-11-01T21:59:59Z"),
        # 30 April has no midnight.
        ("Africa/Cairo", "2027-04-29", "2027-04-28T07:00Z", "2027-04-29T21:59:59Z"),
        ("Asia/Kathmandu", "2027-03-20", "2027-03-19T03:15Z", "2027-03-20T18:14:59Z"),
        ("Pacific/Kiritimati", "2027-03-20", "2027-03-18T19:00Z", "2027-03-20T09:59:59Z"),
        ("Pacific/Pago_Pago", "2027-03-20", "2027-03-19T20:00Z", "2027-03-21T10:59:59Z"),
    ],
)


def list_titles(messages):
    return [message.text.splitlines()[0] for message in messages.items]


@each_period
def test_period_runs_from_nine_the_day_before_to_the_end_of_the_due_date(
    timezone, due_date, first_instant, last_instant
):
    first, last = datetime.fromisoformat(first_instant), datetime.fromisoformat(last_instant)

    results = [
        is_notification_due(date.fromisoformat(due_date), timezone, now)
        for now in (first - ONE_SECOND, first, last, last + ONE_SECOND)
    ]

    assert results == [False, True, True, False]


@pytest.mark.parametrize(
    ("timezone", "instant"),
    [("Pacific/Kiritimati", "2027-03-18T19:00Z"), ("Pacific/Pago_Pago", "2027-03-21T10:59Z")],
)
async def test_job_finds_a_cheque_in_the_earliest_and_latest_time_zone(
    app, container, messages, timezone, instant
):
    owner = await create_owner(app, timezone=timezone)
    await register_device(owner, "phone")
    await create_cheque(owner, await create_customer(owner), dueDate="2027-03-20")

    await run_job_at(container, instant)

    assert list_recipients(messages) == ["phone"]


@pytest.mark.parametrize(
    ("first_run", "expected_titles"),
    [
        ("2027-03-19T06:59Z", []),
        ("2027-03-19T07:00Z", ["Cheque due tomorrow"]),
        ("2027-03-19T21:59Z", ["Cheque due tomorrow"]),
        ("2027-03-20T08:00Z", ["Cheque due today"]),
        ("2027-03-20T22:00Z", []),
    ],
)
async def test_first_run_after_downtime_is_worded_for_its_day(
    owner, customer_id, container, messages, first_run, expected_titles
):
    await register_device(owner, "phone")
    await create_cheque(owner, customer_id, dueDate="2027-03-20")

    await run_job_at(container, first_run)

    assert list_titles(messages) == expected_titles


async def test_cheque_recorded_at_three_the_day_before_is_notified_at_the_next_run(
    owner, customer_id, container, messages
):
    await register_device(owner, "phone")
    await run_job_at(container, "2027-03-15T13:00Z")
    await create_cheque(owner, customer_id, dueDate="2027-03-16")

    await send_cheque_notifications(container)

    assert list_titles(messages) == ["Cheque due tomorrow"]


@pytest.mark.usefixtures("cheque_id")
@pytest.mark.parametrize(
    ("retry_run", "expected_titles"),
    [("2027-03-16T08:00Z", ["Cheque due today"]), ("2027-03-16T22:00Z", [])],
)
async def test_failed_push_is_retried_only_until_the_due_date_ends(
    owner, container, messages, retry_run, expected_titles
):
    await register_device(owner, "phone")
    messages.failing_recipients.add("phone")
    await send_cheque_notifications(container)
    messages.failing_recipients.clear()

    await run_job_at(container, retry_run)

    assert list_titles(messages) == expected_titles
