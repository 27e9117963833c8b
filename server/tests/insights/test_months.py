from tests.support.http import get_json
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_debt,
    create_payment,
    post_undo,
)


async def get_months(owner):
    months = (await get_json(owner, "/insights"))["months"]
    return {month["month"]: (month["debts"], month["payments"]) for month in months}


async def test_months_are_the_last_six_oldest_first(owner):
    months = [month[:7] for month in await get_months(owner)]

    assert months == ["2026-10", "2026-11", "2026-12", "2027-01", "2027-02", "2027-03"]


async def test_month_sums_its_debts_and_its_payments_with_cheques(owner, customer_id):
    await create_debt(owner, customer_id, "700.00", occurredOn="2027-01-01")
    await create_payment(owner, customer_id, "40.00", occurredOn="2027-01-15")
    await create_cheque(owner, customer_id, "200.00", occurredOn="2027-01-31")
    await create_debt(owner, customer_id, "5.00", occurredOn="2027-02-01")

    assert (await get_months(owner))["2027-01-01"] == ("700.00", "240.00")


async def test_bounce_lowers_the_payments_of_its_own_month(owner, customer_id):
    await create_bounce(owner, await create_cheque(owner, customer_id, occurredOn="2027-02-28"))

    months = await get_months(owner)

    assert (months["2027-02-01"], months["2027-03-01"]) == (("0.00", "200.00"), ("0.00", "-200.00"))


async def test_bounce_of_an_already_deducted_cheque_is_no_sale(owner, customer_id):
    await create_bounce(owner, await create_cheque(owner, customer_id, alreadyDeducted=True))

    assert (await get_months(owner))["2027-03-01"] == ("0.00", "0.00")


async def test_write_off_is_an_adjustment(owner, customer_id):
    await create_payment(owner, customer_id, "40.00", category="write_off")

    month = (await get_json(owner, "/insights"))["months"][-1]

    assert (month["payments"], month["adjustments"]) == ("0.00", "-40.00")


async def test_earlier_months_end_with_the_whole_requested_month(owner, customer_id):
    for day in ["2026-03-31", "2026-04-01", "2026-09-30", "2026-10-01"]:
        await create_debt(owner, customer_id, "5.00", occurredOn=day)

    months = (await get_json(owner, "/insights/months", to="2026-09-01"))["items"]

    assert [month["debts"] for month in months] == ["5.00", "0.00", "0.00", "0.00", "0.00", "5.00"]


async def test_first_entry_date_ignores_undone_entries(owner, customer_id):
    await post_undo(owner, await create_debt(owner, customer_id, occurredOn="2020-01-01"))
    await create_debt(owner, customer_id, occurredOn="2025-05-05")

    assert (await get_json(owner, "/insights"))["firstEntryOn"] == "2025-05-05"
