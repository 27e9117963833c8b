import asyncio
from datetime import timedelta

import pytest

from dev.fakes.apple import create_apple_credential
from dev.fakes.google import create_google_credential
from dueleaf import admin
from dueleaf.accounts.notices import send_queued_emails
from tests.support.accounts import create_client, create_owner, create_user
from tests.support.codes import add_contact, post_contact, request_code
from tests.support.drafts import list_pending_drafts
from tests.support.http import get_json, read_error, read_json
from tests.support.whatsapp import ChatClient

EMAIL = "nadia@dueleaf.example"
NEW_EMAIL = "new@dueleaf.example"
PHONE = "+972523456789"


@pytest.fixture
async def owner(app):
    return await create_owner(app, EMAIL)


async def get_contact_ids(client):
    items = (await get_json(client, "/me/contacts"))["items"]
    return {item["contact"]: item["id"] for item in items}


async def post_removal(client, messages, removed_contact, code_contact):
    contact_id = (await get_contact_ids(client))[removed_contact]
    body = {"contact": code_contact, "code": await request_code(client, messages, code_contact)}
    return await client.post(f"/me/contacts/{contact_id}/remove", json=body)


def list_recipients(messages, text):
    return {message.recipient for message in messages.items if text in message.text}


async def test_added_contact_signs_in_to_the_same_business(app, owner, messages):
    await add_contact(owner, messages, NEW_EMAIL)

    account = await get_json(await create_user(app, NEW_EMAIL), "/me")

    assert account["member"]["id"] == str(owner.member.id)


async def test_contact_with_a_wrong_code_is_refused(owner):
    response = await owner.post("/me/contacts", json={"contact": PHONE, "code": "000000"})

    assert read_error(response) == (401, "code_invalid")


async def test_contact_of_a_member_is_refused(other_owner, owner, messages):
    assert read_error(await post_contact(other_owner, messages, EMAIL)) == (409, "contact_in_use")


async def test_contact_of_a_user_without_a_business_is_taken_over(app, owner, messages):
    await create_user(app, NEW_EMAIL)

    await add_contact(owner, messages, NEW_EMAIL)

    assert set(await get_contact_ids(owner)) == {EMAIL, NEW_EMAIL}


@pytest.mark.parametrize(
    ("provider", "create_credential"),
    [("apple", create_apple_credential), ("google", create_google_credential)],
)
async def test_linked_provider_signs_in_as_the_same_user(app, owner, provider, create_credential):
    def build_body():
        return create_credential("other@gmail.com", sub="42").model_dump(by_alias=True)

    read_json(await owner.post(f"/me/contacts/{provider}", json=build_body()))

    token = read_json(await owner.post(f"/auth/{provider}", json=build_body()))["token"]

    assert (await get_json(create_client(app, token), "/me"))["userId"] == str(owner.user_id)


async def test_invalid_identity_token_does_not_end_the_session(owner):
    response = await owner.post("/me/contacts/google", json={"identityToken": "x"})

    assert read_error(response) == (422, "validation_failed")


async def test_contact_is_removed_with_its_own_code(owner, messages):
    await add_contact(owner, messages, PHONE)

    await post_removal(owner, messages, EMAIL, code_contact=EMAIL)

    assert set(await get_contact_ids(owner)) == {PHONE}


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 422), (7, 204)])
async def test_only_a_week_old_contact_removes_another(
    owner, messages, clock, day_count, expected_status
):
    await add_contact(owner, messages, PHONE)
    clock.advance(timedelta(days=day_count))

    response = await post_removal(owner, messages, EMAIL, code_contact=PHONE)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("chat_phone", "expected_draft_count"), [(PHONE, 0), ("+972529999999", 1)])
async def test_only_a_removed_number_loses_the_assistant(
    app, owner, messages, chat_phone, expected_draft_count
):
    chat = ChatClient(app, {"from": chat_phone.removeprefix("+")})
    await chat.link_to(owner)
    await add_contact(owner, messages, PHONE)
    await post_removal(owner, messages, PHONE, code_contact=PHONE)

    await chat.send_text("Sam took 250")

    assert len(await list_pending_drafts(owner)) == expected_draft_count


async def test_last_contact_cannot_be_removed(owner, messages):
    response = await post_removal(owner, messages, EMAIL, code_contact=EMAIL)

    assert read_error(response) == (409, "last_contact")


async def test_addition_is_emailed_to_every_address(owner, messages):
    await add_contact(owner, messages, NEW_EMAIL)

    assert list_recipients(messages, f"{NEW_EMAIL} was added") == {EMAIL, NEW_EMAIL}


async def test_removal_is_emailed_to_the_removed_address(owner, messages):
    await add_contact(owner, messages, PHONE)

    await post_removal(owner, messages, EMAIL, code_contact=EMAIL)

    assert list_recipients(messages, "was removed") == {EMAIL}


async def test_email_that_failed_is_sent_by_the_job(owner, messages, container):
    messages.failing_recipients.add(EMAIL)
    await add_contact(owner, messages, PHONE)
    messages.failing_recipients.clear()

    await send_queued_emails(container)

    assert list_recipients(messages, "was added") == {EMAIL}


async def test_change_is_shown_on_another_phone(app, owner, messages):
    await add_contact(await create_user(app, EMAIL), messages, PHONE)

    [change] = (await get_json(owner, "/me"))["contactChanges"]

    assert (change["action"], change["contact"]) == ("added", PHONE)


async def test_dismissed_change_is_not_shown_again(app, owner, messages):
    await add_contact(await create_user(app, EMAIL), messages, PHONE)

    await owner.delete("/me/contact-changes")

    assert (await get_json(owner, "/me"))["contactChanges"] == []


async def test_operator_adds_a_contact(owner, settings):
    await asyncio.to_thread(admin.add_contact, str(settings.database_url), EMAIL, PHONE)

    assert set(await get_contact_ids(owner)) == {EMAIL, PHONE}


async def test_stored_contact_is_listed_after_the_upgrade(upgraded_owner):
    assert len(await get_contact_ids(upgraded_owner)) == 1
