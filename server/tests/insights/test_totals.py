from tests.support.http import get_json
from tests.support.ledger import create_bounce, create_cheque, create_debt, create_payment


async def get_months(owner):
    months = (await get_json(owner, "/insights"))["months"]
    return {month["month"]: (month["debts"], month["payments"]) for month in months}


async def get_member_totals(owner):
    members = (await get_json(owner, "/insights"))["members"]
    return {row["memberId"]: (row["debts"], row["payments"], row["cheques"]) for row in members}


async def test_months_are_the_last_six_oldest_first(owner):
    months = [month[:7] for month in await get_months(owner)]

    assert months == ["2026-10", "2026-11", "2026-12", "2027-01", "2027-02", "2027-03"]


async def test_month_sums_its_debts_and_its_payments_with_cheques(owner, customer_id):
    await create_debt(owner, customer_id, "700.00", occurredOn="2027-01-01")
    await create_payment(owner, customer_id, "40.00", occurredOn="2027-01-15")
    await create_cheque(owner, customer_id, "200.00", occurredOn="2027-01-31")
    await create_debt(owner, customer_id, "5.00", occurredOn="2027-02-01")

    assert (await get_months(owner))["2027-01-01"] == ("700.00", "240.00")


async def test_bounced_cheque_is_neither_a_payment_nor_a_debt(owner, customer_id):
    await create_bounce(owner, await create_cheque(owner, customer_id))

    assert (await get_months(owner))["2027-03-01"] == ("0.00", "0.00")


async def test_todays_entries_are_summed_per_member(owner, recorder, customer_id):
    await create_debt(owner, customer_id, "700.00")
    await create_payment(recorder, customer_id, "40.00")
    await create_cheque(recorder, customer_id, "200.00")

    assert await get_member_totals(owner) == {
        str(owner.member.id): ("700.00", "0.00", "0.00"),
        str(recorder.member.id): ("0.00", "40.00", "200.00"),
    }


async def test_member_totals_omit_other_days(owner, customer_id):
    await create_debt(owner, customer_id, occurredOn="2027-03-14")
    await create_debt(owner, customer_id, occurredOn="2027-03-16")

    assert await get_member_totals(owner) == {}
