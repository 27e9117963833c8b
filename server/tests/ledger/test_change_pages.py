import pytest

from tests.support.http import get_json, list_items, read_error
from tests.support.ledger import create_cheque, create_debt, get_revision, insert_debts, post_undo

RECORD_KINDS = pytest.mark.parametrize(
    ("path", "create_record"), [("/entries", create_debt), ("/cheques", create_cheque)]
)


@pytest.fixture(autouse=True)
def use_small_pages(monkeypatch):
    monkeypatch.setattr("dueleaf.ledger.change_pages.CHANGE_PAGE_SIZE", 2)


async def list_ids(client, path, **params):
    return [item["id"] for item in await list_items(client, path, **params)]


@RECORD_KINDS
async def test_pages_hold_every_row_newest_first(owner, customer_id, path, create_record):
    record_ids = [await create_record(owner, customer_id) for _ in range(5)]

    assert await list_ids(owner, path, since=0) == record_ids[::-1]


@RECORD_KINDS
async def test_range_excludes_since_and_includes_until(owner, customer_id, path, create_record):
    await create_record(owner, customer_id)
    since = await get_revision(owner)
    record_id = await create_record(owner, customer_id)
    await create_record(owner, customer_id)

    assert await list_ids(owner, path, since=since, until=since + 1) == [record_id]


@RECORD_KINDS
async def test_undone_row_has_the_revision_of_its_undo(owner, customer_id, path, create_record):
    record_id = await create_record(owner, customer_id)
    since = await get_revision(owner)

    await post_undo(owner, record_id)

    assert await list_ids(owner, path, since=since) == [record_id]


async def test_entries_of_one_write_span_pages(container, owner, customer_id):
    await insert_debts(container, owner, customer_id, 5)

    entry_ids = await list_ids(owner, "/entries", since=0, until=await get_revision(owner))

    assert len(entry_ids) == len(set(entry_ids)) == 5


async def test_entry_that_changes_between_pages_leaves_the_range(owner, customer_id):
    entry_ids = [await create_debt(owner, customer_id) for _ in range(4)]
    params = {"since": 0, "until": await get_revision(owner)}
    first_page = await get_json(owner, "/entries", **params)
    await post_undo(owner, entry_ids[0])

    page = await get_json(owner, "/entries", **params, cursor=first_page["nextCursor"])

    assert [entry["id"] for entry in page["items"]] == [entry_ids[1]]


@pytest.mark.parametrize("query", ["since=-1", f"until={2**63}", "cursor=x"])
async def test_invalid_range_is_refused(owner, query):
    assert read_error(await owner.get(f"/entries?{query}")) == (422, "validation_failed")


@RECORD_KINDS
async def test_pages_are_served_at_the_current_checkpoint(owner, customer_id, path, create_record):
    record_id = await create_record(owner, customer_id)
    ledger = await get_json(owner, "/ledger")

    assert await list_ids(owner, path, since=0, checkpoint=ledger["checkpoint"]) == [record_id]


@RECORD_KINDS
async def test_page_is_refused_at_another_checkpoint(owner, customer_id, path, create_record):
    ledger = await get_json(owner, "/ledger")
    await create_record(owner, customer_id)

    response = await owner.get(path, params={"since": 0, "checkpoint": ledger["checkpoint"]})

    assert read_error(response) == (409, "checkpoint_mismatch")
