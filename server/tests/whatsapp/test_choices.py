from tests.support.drafts import list_pending_drafts
from tests.support.http import get_json
from tests.support.ledger import (
    create_cheque,
    create_customer,
    create_debt,
    get_balance,
    list_history,
    patch_customer,
    post_merge,
)


async def put_edits(owner, **edits):
    [draft] = await list_pending_drafts(owner)
    assert (await owner.put(f"/drafts/{draft['id']}/edits", json=edits)).status_code == 204


async def test_computed_amount_shows_its_arithmetic(chat, customer_id, messages):
    await chat.send_text("Sam took milk 12 bread 8")

    assert "Amount: ₪20.00\nWorked out as: \u206612 + 8\u2069" in messages.items[-1].text


async def test_choice_records_nothing(owner, chat, customer_id):
    await chat.send_text("Sam took 3 bags at 50")

    await chat.press_choice("₪150.00")

    assert await get_balance(owner, customer_id) == "0.00"


async def test_last_chosen_amount_is_approved(owner, chat, customer_id):
    await chat.send_text("Sam took 3 bags at 50")
    await chat.press_choice("₪50.00")
    await chat.press_choice("₪150.00")

    await chat.press_button("approve")

    assert await get_balance(owner, customer_id) == "150.00"


async def test_fourth_choice_follows_in_a_second_message(chat, customer_id, messages):
    await chat.send_text("Sam took cement 10 32")

    assert messages.items[-1].text == "More choices:"
    assert chat.get_button_ids()["choose"].endswith(":amount:320.00")


async def test_chosen_type_sets_the_category(owner, chat, customer_id):
    await chat.send_text("got tiles from Sam 120")
    await chat.press_choice("Return")

    await chat.press_button("approve")

    [entry] = await list_history(owner, customer_id)
    assert (entry["type"], entry["category"]) == ("payment", "return")


async def test_archived_namesake_is_a_marked_choice(owner, chat, messages):
    await patch_customer(owner, await create_customer(owner, "Yusuf"), archived=True)
    await create_customer(owner, "Yusuf Karim")

    await chat.send_text("Yusuf took 60")

    assert messages.items[-1].text.splitlines()[-4:] == [
        "Which customer?",
        "Yusuf Karim: ₪0.00",
        "Yusuf (archived): ₪0.00",
        "New customer: Yusuf",
    ]


async def test_customers_of_one_name_are_told_apart(owner, chat, customer_id, messages):
    await create_debt(owner, await create_customer(owner, phoneE164="+972521234567"), "75.00")

    await chat.send_text("Sam took 60")

    assert {"1. Sam", "2. Sam"} <= chat.cloud_api.button_ids_by_title.keys()
    assert "Sam: ₪75.00 · ☎ 4567" in messages.items[-1].text


async def test_new_customer_can_be_chosen_over_a_similar_name(owner, chat, customer_id):
    await chat.send_text("Samy took 60")
    await chat.press_choice("New customer")

    await chat.press_button("approve")

    customers = (await get_json(owner, "/ledger"))["customers"]
    assert {row["name"]: row["balance"] for row in customers} == {"Sam": "0.00", "Samy": "60.00"}


async def test_chosen_cheque_bounces(owner, chat, customer_id):
    await create_cheque(owner, customer_id, "200.00", number="1", dueDate="2027-04-01")
    await create_cheque(owner, customer_id, "300.00", number="2", dueDate="2027-05-01")
    await chat.send_text("Sam's cheque bounced")
    await chat.press_button("choose")

    await chat.press_button("approve")

    assert await get_balance(owner, customer_id) == "-200.00"


async def test_card_edited_in_the_app_is_sent_again_unapproved(owner, chat, customer_id, messages):
    await chat.send_text("Sam took 300")
    await put_edits(owner, amount="30.00")

    await chat.press_button("approve")

    assert "Amount: ₪30.00" in messages.items[-1].text
    assert await get_balance(owner, customer_id) == "0.00"


async def test_resent_card_records_the_edit(owner, chat, customer_id):
    await chat.send_text("Sam took 300")
    await put_edits(owner, amount="30.00")
    await chat.press_button("approve")

    await chat.press_button("approve")

    assert await get_balance(owner, customer_id) == "30.00"


async def test_card_of_a_merged_customer_shows_the_kept_one(owner, chat, customer_id, messages):
    await chat.send_text("Sam took 300")
    await post_merge(owner, customer_id, await create_customer(owner, "Samuel Levy"))

    await chat.press_button("approve")

    assert messages.items[-1].text.startswith("Customer: Samuel Levy")


async def test_question_gets_the_balance(owner, chat, customer_id, messages):
    await create_debt(owner, customer_id, "140.00")

    await chat.send_text("How much does Sam owe?")

    assert messages.items[-1].text == "The balance of Sam is ₪140.00"


async def test_question_about_an_unknown_name_says_so(chat, messages):
    await chat.send_text("How much does Kevin owe?")

    assert messages.items[-1].text == "Kevin is not in your ledger."
