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


async def test_stored_entries_have_the_default_category_unless_imported(upgraded_owner):
    entries = await list_items(upgraded_owner, "/entries")

    assert {(entry["source"], entry["type"], entry["category"]) for entry in entries} == {
        ("manual", "debt", "sale"),
        ("manual", "payment", "payment"),
        ("manual", "cheque_bounce", None),
        ("assistant", "debt", "sale"),
        ("import", "debt", "opening"),
        ("import", "payment", "opening"),
    }


async def test_dates_of_customers_follow_the_categories(upgraded_owner):
    ledger = await get_json(upgraded_owner, "/ledger", since=STORED_BUSINESS["revision"])

    assert {
        row["name"]: (row["firstDebtOn"], row["lastPaymentOn"], row["lastPaymentBouncedOn"])
        for row in ledger["customers"]
    } == {
        "Sam": ("2026-12-20", "2027-01-11", None),
        "عمر خليل": ("2026-11-01", "2027-01-09", "2027-02-03"),
        "דנה לוי": ("2027-01-15", None, None),
        "Noor": ("2027-02-01", None, None),
        "Fadi": ("2027-02-25", None, None),
        "Hala": (None, None, None),
    }


async def test_entries_of_already_deducted_cheques_are_marked(upgraded_owner):
    cheque_ids = {get_stored_id("deducted cheque"), get_stored_id("bounced deducted cheque")}

    entries = await list_items(upgraded_owner, "/entries")

    assert [entry["alreadyDeducted"] for entry in entries] == [
        entry["chequeId"] in cheque_ids for entry in entries
    ]


async def test_every_stored_activity_row_is_listed(upgraded_owner):
    rows = await list_items(upgraded_owner, "/activity")

    assert {row["id"] for row in rows} == {
        row["id"]
        for row in ROWS_BY_TABLE["activity_log"]
        if row["business_id"] == STORED_BUSINESS["id"]
    }
