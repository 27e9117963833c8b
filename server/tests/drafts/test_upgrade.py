from tests.support.drafts import list_pending_drafts, post_approval
from tests.support.http import read_json
from tests.support.ledger import get_entry


async def test_card_of_the_first_release_is_approved_as_stored(upgraded_owner):
    [draft] = [row for row in await list_pending_drafts(upgraded_owner) if row["rawKind"] == "text"]

    result = read_json(await post_approval(upgraded_owner, draft))

    entry = await get_entry(upgraded_owner, result["id"])
    fields = ("customerId", "type", "amount")
    assert [entry[field] for field in fields] == [draft["parsed"][field] for field in fields]
