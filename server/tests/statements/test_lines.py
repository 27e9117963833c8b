import pytest

from tests.support.ledger import (
    build_entry_payload,
    create_bounce,
    create_cheque,
    create_debt,
    create_payment,
    patch_customer,
    post_entry,
)
from tests.support.statements import read_entry_rows, read_next_page_query, read_text


@pytest.fixture(autouse=True)
async def debt_id(owner, customer_id):
    return await create_debt(owner, customer_id, "500.00", occurredOn="2027-03-01")


@pytest.mark.parametrize(
    ("entry_type", "category", "method", "expected"),
    [
        ("debt", "opening", None, "Opening balance +20.00"),
        ("debt", "fee", None, "Fee +20.00"),
        ("debt", "refund", "cash", "Money given back · Cash +20.00"),
        ("payment", "payment", "transfer", "Payment · Transfer −20.00"),
        ("payment", "payment", "card", "Payment · Card −20.00"),
        ("payment", "return", None, "Return −20.00"),
        ("payment", "discount", None, "Discount −20.00"),
        ("payment", "opening", None, "Opening balance −20.00"),
    ],
)
async def test_row_names_its_category_and_method(
    owner, customer_id, get_statement, entry_type, category, method, expected
):
    fields = {"type": entry_type, "category": category, "paymentMethod": method}
    await post_entry(owner, customer_id, "20.00", **fields)

    assert read_entry_rows(await get_statement())[0].startswith(f"15/03/2027 {expected}")


async def test_write_off_is_an_adjustment_without_its_note(owner, customer_id, get_statement):
    await create_payment(owner, customer_id, "500.00", category="write_off", note="Hopeless")

    assert read_entry_rows(await get_statement())[0] == "15/03/2027 Adjustment −500.00 Balance 0.00"


@pytest.mark.parametrize(
    ("language", "label"), [("en", "Balance"), ("ar", "الرصيد"), ("he", "יתרה")]
)
async def test_written_off_account_is_not_called_settled(
    owner, customer_id, get_statement, language, label
):
    await patch_customer(owner, customer_id, language=language)

    await create_payment(owner, customer_id, "500.00", category="write_off")

    assert f"<h2>{label}</h2>" in await get_statement()


async def test_correction_is_one_marked_row(owner, customer_id, debt_id, get_statement):
    await owner.post(f"/entries/{debt_id}/correct", json=build_entry_payload(customer_id, "50.00"))

    assert read_entry_rows(await get_statement()) == [
        "15/03/2027 Debt · Corrected +50.00 Balance 50.00"
    ]


async def test_already_deducted_cheque_is_one_neutral_row(owner, customer_id, get_statement):
    await create_cheque(owner, customer_id, "200.00", alreadyDeducted=True)

    assert read_entry_rows(await get_statement()) == [
        "15/03/2027 Cheque 000417 for 200.00, already deducted Balance 500.00",
        "01/03/2027 Debt +500.00 Balance 500.00",
    ]


async def test_page_can_end_at_an_already_deducted_cheque(
    owner, customer_id, get_statement, monkeypatch
):
    monkeypatch.setattr("dueleaf.statements.service.STATEMENT_PAGE_SIZE", 1)
    await create_cheque(owner, customer_id, "200.00", alreadyDeducted=True)
    query = read_next_page_query(await get_statement())
    # A later entry makes the server recompute the cursor's balance.
    await create_debt(owner, customer_id)

    assert read_entry_rows(await get_statement(query))[0] == "Balance carried forward 500.00"


async def test_bounce_fee_names_its_cheque(owner, customer_id, get_statement):
    await create_bounce(owner, await create_cheque(owner, customer_id), feeAmount="35.00")

    assert "Fee for bounced cheque 000417 +35.00" in read_text(await get_statement())
