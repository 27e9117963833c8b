import re
from urllib.parse import parse_qs, urlsplit

import pytest

from dueleaf.ledger.models import Tone
from tests.support.http import read_error
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_customer,
    create_debt,
    create_payment,
    patch_customer,
)
from tests.support.reminders import get_reminder
from tests.support.statements import get_statement_url


def read_amounts(text):
    return re.findall(r"[\d,]+\.\d\d", text)


@pytest.fixture
async def customer_id(owner):
    customer_id = await create_customer(owner, phoneE164="+972 052-345-6789")
    await create_debt(owner, customer_id, "1250.00")
    return customer_id


@pytest.fixture(params=["en", "ar", "he"])
async def list_texts(owner, customer_id, request):
    """Return a function that gets the reminder in every tone. The test runs once per language."""
    await patch_customer(owner, customer_id, language=request.param)

    async def get_text_per_tone():
        return [(await get_reminder(owner, customer_id, tone=tone))["text"] for tone in Tone]

    return get_text_per_tone


async def test_text_has_both_names_the_balance_and_the_link_on_its_own_line(
    owner, customer_id, list_texts
):
    for text in await list_texts():
        assert "Sam" in text
        assert "Haddad Supplies" in text
        assert read_amounts(text) == ["1,250.00"]
        assert await get_statement_url(owner, customer_id) in text.splitlines()


async def test_text_has_the_amount_due_where_it_differs(owner, customer_id, list_texts):
    await patch_customer(owner, customer_id, termDays=30)
    await create_debt(owner, customer_id, "400.00", occurredOn="2027-01-10")

    assert [read_amounts(text) for text in await list_texts()] == [["1,650.00", "400.00"]] * 3


async def test_text_says_when_nothing_is_due(owner, customer_id, list_texts):
    await patch_customer(owner, customer_id, termDays=30)

    assert [read_amounts(text) for text in await list_texts()] == [["1,250.00", "0.00"]] * 3


async def test_text_asks_for_no_payment_when_nothing_is_due(owner, customer_id):
    await patch_customer(owner, customer_id, termDays=30)

    text = (await get_reminder(owner, customer_id, tone="neutral"))["text"]

    assert text.splitlines()[1].endswith("is ₪1,250.00 as of today. Nothing is due yet.")


async def test_text_has_the_payment_instructions_as_typed(owner, list_texts):
    instructions = "בנק לאומי {800}\nhttps://pay.example/haddad"
    await owner.patch("/business", json={"paymentInstructions": instructions})

    assert all(f"\n{instructions}\n" in text for text in await list_texts())


async def test_text_has_the_phone_number_of_the_business(owner, list_texts):
    await owner.patch("/business", json={"phoneE164": "+972 4-655-0100"})

    assert all("+97246550100" in text for text in await list_texts())


async def test_text_names_a_bounced_cheque(owner, customer_id, list_texts):
    await create_bounce(owner, await create_cheque(owner, customer_id, number="000417"))

    assert all("000417" in text for text in await list_texts())


async def test_promise_and_private_note_do_not_change_the_text(owner, customer_id):
    expected = await get_reminder(owner, customer_id)

    await patch_customer(owner, customer_id, privateNote="Slow", promisedPaymentDate="2027-03-20")

    assert await get_reminder(owner, customer_id) == expected


async def test_text_is_in_the_customers_language_and_tone(owner, customer_id):
    await patch_customer(owner, customer_id, name="سمير", language="ar", tone="formal")

    assert (await get_reminder(owner, customer_id))["text"].startswith("حضرة سمير،")


async def test_tone_parameter_overrides_the_customers(recorder, customer_id):
    reminder = await get_reminder(recorder, customer_id, tone="formal")

    assert reminder["text"].startswith("Dear Sam,")


@pytest.mark.parametrize(("language", "name"), [("he", "Nur & Sons #2"), ("en", "هرتسل 12")])
async def test_name_in_the_opposite_direction_is_isolated(owner, customer_id, language, name):
    await patch_customer(owner, customer_id, name=name, language=language)

    assert f"\u2068{name}\u2069" in (await get_reminder(owner, customer_id))["text"]


async def test_whatsapp_url_has_the_digits_and_the_whole_text(owner, customer_id):
    await owner.patch("/business", json={"name": "Nur & Sons #2 + {url} 100%"})

    reminder = await get_reminder(owner, customer_id)

    assert reminder["whatsappUrl"].startswith("https://wa.me/972523456789?")
    assert parse_qs(urlsplit(reminder["whatsappUrl"]).query) == {"text": [reminder["text"]]}


async def test_customer_without_a_phone_has_no_whatsapp_url(owner, customer_id):
    await patch_customer(owner, customer_id, phoneE164=None)

    assert (await get_reminder(owner, customer_id))["whatsappUrl"] is None


@pytest.mark.parametrize("payment", ["1250.00", "1300.00"])
async def test_reminder_is_refused_when_nothing_is_owed(owner, customer_id, payment):
    await create_payment(owner, customer_id, payment)

    response = await owner.get(f"/customers/{customer_id}/reminder")

    assert read_error(response) == (409, "nothing_owed")


async def test_reminder_is_not_cacheable(owner, customer_id):
    response = await owner.get(f"/customers/{customer_id}/reminder")

    assert response.headers["Cache-Control"] == "no-store"


async def test_reminder_of_another_business_is_not_found(other_owner, customer_id):
    response = await other_owner.get(f"/customers/{customer_id}/reminder")

    assert read_error(response) == (404, "not_found")
