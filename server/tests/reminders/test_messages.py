from urllib.parse import parse_qs, urlsplit

import pytest

from tests.support.http import get_json, read_error
from tests.support.ledger import create_customer, create_debt, create_payment, patch_customer
from tests.support.statements import get_statement_url


@pytest.fixture
async def customer_id(owner):
    customer_id = await create_customer(owner, phoneE164="+972 052-345-6789")
    await create_debt(owner, customer_id, "1250.00")
    return customer_id


async def get_reminder(client, customer_id, **params):
    return await get_json(client, f"/customers/{customer_id}/reminder", **params)


@pytest.mark.parametrize("language", ["en", "ar", "he"])
@pytest.mark.parametrize("tone", ["friendly", "neutral", "formal"])
async def test_text_has_both_names_the_balance_and_the_link_on_its_own_line(
    owner, customer_id, language, tone
):
    await patch_customer(owner, customer_id, language=language, tone=tone)

    text = (await get_reminder(owner, customer_id))["text"]

    assert "Sam" in text
    assert "Haddad Supplies" in text
    assert "1,250.00" in text
    assert await get_statement_url(owner, customer_id) in text.splitlines()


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
