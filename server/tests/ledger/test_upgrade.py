from tests.support.http import get_json, list_items
from tests.support.ledger import create_debt, get_entry
from tests.support.migrations import ROWS_BY_TABLE, get_stored_id

[STORED_BUSINESS] = [row for row in ROWS_BY_TABLE["businesses"] if row["name"] == "Haddad Supplies"]


async def test_no_balance_changes(upgraded_owner):
    ledger = await get_json(upgraded_owner, "/ledger")

    assert {customer["name"]: customer["balance"] for customer in ledger["customers"]} == {
        "Sam": "1275.00",
        "عمر خليل": "800.00",
        "דנה לוי": "250.00",
        "Noor": "60.00",
        "Fadi": "120.50",
        "Hala": "-30.00",
    }


async def test_every_stored_entry_is_in_the_next_delta(upgraded_owner):
    delta = await get_json(upgraded_owner, "/ledger", since=STORED_BUSINESS["revision"])

    assert {entry["id"] for entry in delta["entries"]} == {
        row["id"] for row in ROWS_BY_TABLE["entries"] if row["business_id"] == STORED_BUSINESS["id"]
    }


async def test_stored_entry_was_recorded_when_it_was_applied(upgraded_owner):
    entry = await get_entry(upgraded_owner, get_stored_id("undone payment"))

    assert (entry["recordedAt"], entry["undoRecordedAt"]) == (entry["createdAt"], entry["undoneAt"])


async def test_new_entry_follows_the_stored_ones(upgraded_owner):
    entry_id = await create_debt(upgraded_owner, get_stored_id("sam"))

    entries = await list_items(upgraded_owner, "/entries")

    assert max(entries, key=lambda entry: entry["sequence"])["id"] == entry_id
