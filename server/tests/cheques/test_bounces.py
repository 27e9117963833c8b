from uuid import UUID, uuid5

from tests.support.cheques import get_cheque
from tests.support.http import read_error
from tests.support.ledger import (
    create_bounce,
    create_customer,
    get_balance,
    get_entry,
    patch_customer,
    post_bounce,
    post_cheque,
    post_undo,
)


async def test_fee_is_a_debt_on_the_date_of_the_bounce(owner, cheque_id):
    bounce_id = await create_bounce(owner, cheque_id, feeAmount="35", occurredOn="2027-03-12")

    fee = await get_entry(owner, str(uuid5(UUID(bounce_id), "fee")))

    assert (fee["type"], fee["category"], fee["occurredOn"]) == ("debt", "fee", "2027-03-12")


async def test_fee_passes_a_hard_limit(owner, customer_id, cheque_id):
    await patch_customer(owner, customer_id, limitAmount="100", limitMode="block")

    await post_bounce(owner, cheque_id, feeAmount="35")

    assert await get_balance(owner, customer_id) == "835.00"


async def test_reason_is_kept_as_it_was_sent(owner, cheque_id):
    await post_bounce(owner, cheque_id, reason="Signature differs")

    assert (await get_cheque(owner, cheque_id))["bounceReason"] == "Signature differs"


async def test_reason_is_undone_with_the_bounce(owner, cheque_id):
    bounce_id = await create_bounce(owner, cheque_id, reason="no_funds")

    await post_undo(owner, bounce_id)

    assert (await get_cheque(owner, cheque_id))["bounceReason"] is None


async def test_cheque_of_another_business_cannot_be_replaced(owner, other_owner, cheque_id):
    await post_bounce(owner, cheque_id)
    customer_id = await create_customer(other_owner)

    response = await post_cheque(other_owner, customer_id, replacesChequeId=cheque_id)

    assert read_error(response) == (404, "not_found")
