import pytest

from tests.support.http import get_json, list_items
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_customer,
    patch_customer,
    post_bounce,
    post_clear,
    post_undo,
)


async def list_cheque_ids(client, **params):
    return [cheque["id"] for cheque in await list_items(client, "/cheques", **params)]


@pytest.mark.parametrize("status", ["pending", "cleared", "bounced"])
async def test_list_has_one_status_and_no_cancelled_cheque(owner, customer_id, status):
    states = ["pending", "cleared", "bounced", "cancelled"]
    ids = {state: await create_cheque(owner, customer_id) for state in states}
    await post_clear(owner, ids["cleared"])
    await post_bounce(owner, ids["bounced"])
    await post_undo(owner, ids["cancelled"])

    assert await list_cheque_ids(owner, status=status) == [ids[status]]


async def test_pages_start_with_the_cheque_settled_last(owner, customer_id, monkeypatch):
    monkeypatch.setattr("dueleaf.core.pagination.PAGE_SIZE", 2)
    cheque_ids = [await create_cheque(owner, customer_id) for _ in range(5)]
    for cheque_id in reversed(cheque_ids):
        await post_clear(owner, cheque_id)

    assert await list_cheque_ids(owner, status="cleared") == cheque_ids


async def test_list_can_be_limited_to_a_customer(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id)
    await create_cheque(owner, await create_customer(owner, "Lina"))

    assert await list_cheque_ids(owner, customerId=customer_id) == [cheque_id]


@pytest.mark.parametrize("search", ["اسامه", "عبدالله", "MIZRAHI tef", "0099", "998", "٩٩٨"])
async def test_search_matches_name_bank_or_number_in_any_spelling(owner, customer_id, search):
    await create_cheque(owner, customer_id)
    other_id = await create_customer(owner, "أُسامة عبد الله")
    cheque_id = await create_cheque(owner, other_id, bank="Mizrahi-Tefahot", number="000998")

    assert await list_cheque_ids(owner, search=search) == [cheque_id]


async def test_search_words_can_match_different_fields(owner, customer_id):
    await create_cheque(owner, customer_id, bank="Leumi")
    cheque_id = await create_cheque(owner, customer_id, bank="Discount")

    assert await list_cheque_ids(owner, search="discount - sam") == [cheque_id]


async def test_search_follows_a_renamed_customer(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id)

    await patch_customer(owner, customer_id, name="José")

    assert await list_cheque_ids(owner, search="jose") == [cheque_id]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
async def test_search_has_no_wildcards(owner, customer_id, search):
    await create_cheque(owner, customer_id)

    assert await list_cheque_ids(owner, search=search) == []


@pytest.mark.parametrize(
    ("bank", "number", "is_duplicate"),
    [
        ("leumi ", "000417", True),
        ("Leumi", "٤١٧", True),
        ("Leumi", "41", False),
        ("Leu", "417", False),
    ],
)
async def test_bank_and_number_find_a_settled_duplicate(
    owner, customer_id, bank, number, is_duplicate
):
    await post_clear(owner, await create_cheque(owner, customer_id, bank="Leumi", number="000417"))

    assert bool(await list_cheque_ids(owner, bank=bank, number=number)) is is_duplicate


async def test_banks_are_listed_once_and_most_used_first(owner, customer_id):
    for bank in ["Discount", "Leumi", "leumi", "Leumi"]:
        await create_cheque(owner, customer_id, bank=bank)

    assert await get_json(owner, "/banks") == {"items": ["Leumi", "Discount"]}


async def test_detail_tells_who_did_what(owner, recorder, customer_id):
    cheque_id = await create_cheque(recorder, customer_id, alreadyDeducted=True)
    await post_undo(owner, await create_bounce(recorder, cheque_id))
    await post_clear(owner, cheque_id)
    await post_undo(owner, cheque_id)

    cheque = await get_json(owner, f"/cheques/{cheque_id}")

    assert [(event["action"], event["memberName"]) for event in cheque["events"]] == [
        ("cheque_recorded", "Rami"),
        ("cheque_bounced", "Rami"),
        ("cheque_bounce_undone", "Nadia"),
        ("cheque_cleared", "Nadia"),
        ("cheque_cancelled", "Nadia"),
    ]


async def test_detail_offers_undo_according_to_the_role(owner, recorder, customer_id):
    path = f"/cheques/{await create_cheque(owner, customer_id)}"

    details = [await get_json(owner, path), await get_json(recorder, path)]

    assert [detail["canUndo"] for detail in details] == [True, False]
