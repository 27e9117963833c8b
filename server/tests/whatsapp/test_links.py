from datetime import timedelta

from tests.support.drafts import list_pending_drafts
from tests.support.http import get_json
from tests.support.whatsapp import ChatClient, create_link_code


async def get_linked_phone(owner):
    link = (await get_json(owner, "/whatsapp/link"))["link"]
    return link and link["phoneE164"]


async def test_code_links_its_sender(owner, unlinked_chat):
    await unlinked_chat.send_text((await create_link_code(owner)).lower())

    assert await get_linked_phone(owner) == unlinked_chat.address


async def test_code_works_once(owner, chat, unlinked_chat):
    code = await create_link_code(owner)
    await chat.send_text(code)

    await unlinked_chat.send_text(code)

    assert await get_linked_phone(owner) == chat.address


async def test_code_expires(owner, unlinked_chat, clock):
    code = await create_link_code(owner)
    clock.advance(timedelta(minutes=10))

    await unlinked_chat.send_text(code)

    assert await get_linked_phone(owner) is None


async def test_new_code_replaces_the_previous_one(owner, unlinked_chat):
    code = await create_link_code(owner)
    await create_link_code(owner)

    await unlinked_chat.send_text(code)

    assert await get_linked_phone(owner) is None


async def test_number_is_linked_to_one_business(owner, other_owner, chat):
    await chat.link_to(other_owner)

    assert await get_linked_phone(owner) is None


async def test_unlinked_sender_gets_no_reply(unlinked_chat, customer_id, messages):
    await unlinked_chat.send_text("Sam took 250")

    assert messages.items == []


async def test_message_after_unlinking_makes_no_draft(owner, chat):
    await owner.delete("/whatsapp/link")

    await chat.send_text("Sam took 250")

    assert await list_pending_drafts(owner) == []


async def test_sender_without_a_number_is_answered_by_user_id(app, chat, messages):
    await ChatClient(app, {"from": None, "from_user_id": "IL.111"}).send_text("Sam took 250")

    assert messages.items[-1].recipient == "IL.111"


async def test_number_under_another_user_id_is_not_linked(app, owner, chat):
    other_user_chat = ChatClient(app, {"from": "972523456789", "from_user_id": "IL.222"})

    await other_user_chat.send_text("Sam took 250")

    assert await list_pending_drafts(owner) == []


async def test_wrong_code_gets_a_reply(unlinked_chat, messages):
    await unlinked_chat.send_text("DL-22222-22222")

    assert messages.items[-1].text.startswith("That code is wrong, used or expired.")


async def test_wrong_code_of_a_linked_sender_does_not_read_as_a_new_link(chat, messages):
    await chat.send_text("DL-22222-22222")

    assert messages.items[-1].text.endswith("so nothing has changed.")
