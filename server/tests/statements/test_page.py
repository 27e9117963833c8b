import pytest

from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_customer,
    create_debt,
    create_payment,
    patch_customer,
    post_clear,
    post_undo,
)
from tests.support.statements import read_entry_rows, read_text


async def test_heading_has_the_business_customer_and_balance(owner, customer_id, get_statement):
    await create_debt(owner, customer_id, "1250.00")

    assert read_text(await get_statement()).startswith(
        "Haddad Supplies Statement · Sam Balance due ₪1,250.00 As of 15 March 2027"
    )


async def test_entries_have_a_running_balance_in_date_order(owner, customer_id, get_statement):
    await create_payment(owner, customer_id, "40.00")
    await create_debt(owner, customer_id, "100.00", occurredOn="2027-03-01", note="Cement")

    assert read_entry_rows(await get_statement()) == [
        "15/03/2027 Payment −40.00 Balance 60.00",
        "01/03/2027 Debt Cement +100.00 Balance 100.00",
    ]


async def test_undone_entry_does_not_appear(owner, customer_id, get_statement):
    await post_undo(owner, await create_debt(owner, customer_id))

    assert "No entries yet." in read_text(await get_statement())


async def test_entry_of_another_customer_does_not_appear(owner, get_statement):
    await create_cheque(owner, await create_customer(owner, "Maya"), "777.00")

    assert "777.00" not in await get_statement()


async def test_staff_name_does_not_appear(recorder, customer_id, get_statement):
    await create_cheque(recorder, customer_id)

    assert recorder.member.display_name not in await get_statement()


async def test_pending_cheque_is_listed_with_its_due_date(owner, customer_id, get_statement):
    await create_cheque(owner, customer_id, "200.00", dueDate="2027-04-15")

    assert "Due date 15/04/2027 Cheque 000417 Leumi 200.00" in read_text(await get_statement())


@pytest.mark.parametrize("close_cheque", [post_clear, create_bounce, post_undo])
async def test_closed_cheque_is_not_pending(owner, customer_id, get_statement, close_cheque):
    await close_cheque(owner, await create_cheque(owner, customer_id))

    assert "Pending cheques" not in await get_statement()


async def test_bounce_names_its_cheque(owner, customer_id, get_statement):
    await create_bounce(owner, await create_cheque(owner, customer_id, "200.00"))

    assert read_entry_rows(await get_statement()) == [
        "15/03/2027 Bounced cheque 000417 +200.00 Balance 0.00",
        "15/03/2027 Cheque 000417 −200.00 Balance 200.00 credit",
    ]


async def test_negative_balance_is_shown_as_credit_in_hebrew(owner, customer_id, get_statement):
    await patch_customer(owner, customer_id, language="he")
    await create_debt(owner, customer_id, "100.00")
    await create_payment(owner, customer_id, "135.00")

    assert "יתרה לזכותך \u200f35.00" in read_text(await get_statement())


@pytest.mark.parametrize(("language", "direction"), [("en", "ltr"), ("ar", "rtl"), ("he", "rtl")])
async def test_page_follows_the_customers_language(
    owner, customer_id, get_statement, language, direction
):
    await patch_customer(owner, customer_id, language=language)

    assert f'<html lang="{language}" dir="{direction}">' in await get_statement()


async def test_markup_in_users_text_is_shown_as_typed(owner, customer_id, get_statement):
    text = "<b>Ali</b>"
    await owner.patch("/business", json={"name": text})
    await patch_customer(owner, customer_id, name=text)
    await create_cheque(owner, customer_id, bank=text, note=text)

    markup = await get_statement()

    assert text not in markup
    assert read_text(markup).count(text) == 4


async def test_heading_has_the_amount_due_where_it_differs(owner, customer_id, get_statement):
    await patch_customer(owner, customer_id, termDays=30)
    await create_debt(owner, customer_id, "400.00", occurredOn="2027-01-10")
    await create_debt(owner, customer_id, "100.00")

    text = read_text(await get_statement())

    assert "Balance ₪500.00 As of 15 March 2027 Due now: ₪400.00" in text


async def test_cheque_received_after_the_period_is_not_listed(owner, customer_id, get_statement):
    await create_cheque(owner, customer_id, occurredOn="2027-03-10")

    assert "Pending cheques" not in await get_statement("?to=2027-02-28")


async def test_payment_instructions_are_text_with_working_links(owner, get_statement):
    await owner.patch(
        "/business", json={"paymentInstructions": "<b>Bit</b>\nhttps://pay.example.com"}
    )

    markup = await get_statement()

    assert "How to pay <b>Bit</b> https://pay.example.com" in read_text(markup)
    assert 'href="https://pay.example.com"' in markup


async def test_phone_number_of_the_business_can_be_called(owner, get_statement):
    await owner.patch("/business", json={"phoneE164": "+97246550100"})

    assert 'href="tel:+97246550100"' in await get_statement()


async def test_promise_and_private_note_do_not_change_the_page(owner, customer_id, get_statement):
    await create_debt(owner, customer_id)
    expected = await get_statement()

    await patch_customer(owner, customer_id, privateNote="Slow", promisedPaymentDate="2027-03-20")

    assert await get_statement() == expected
