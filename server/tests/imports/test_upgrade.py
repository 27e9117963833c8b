import pytest

from tests.support.drafts import (
    create_file_draft,
    get_draft,
    post_approval,
    post_import_undo,
    post_mapping,
)
from tests.support.http import read_json
from tests.support.migrations import ROWS_BY_TABLE
from tests.support.spreadsheets import get_balances

DRAFTS_BY_STATUS = {row["status"]: row for row in ROWS_BY_TABLE["drafts"] if row["line_count"]}
PENDING_DRAFT = DRAFTS_BY_STATUS["pending"]
PENDING_LINES = [
    row for row in ROWS_BY_TABLE["import_lines"] if row["draft_id"] == PENDING_DRAFT["id"]
]


@pytest.fixture
def refused_draft(monkeypatch):
    monkeypatch.setitem(PENDING_DRAFT, "error_code", "columns_ambiguous")
    return PENDING_DRAFT


async def test_pending_lines_keep_their_ids(upgraded_owner):
    lines = (await get_draft(upgraded_owner, PENDING_DRAFT))["lines"]

    assert [(line["id"], line["name"]) for line in lines] == [
        (row["id"], row["name"]) for row in PENDING_LINES
    ]


async def test_pending_import_can_be_approved(upgraded_owner):
    read_json(await post_approval(upgraded_owner, PENDING_DRAFT))

    expected = {(row["name"], f"{row['amount']:.2f}") for row in PENDING_LINES if row["checked"]}
    assert expected <= set(await get_balances(upgraded_owner))


async def test_earlier_import_is_recognized(upgraded_owner):
    draft = await create_file_draft(upgraded_owner, b"Name,Balance\nFadi,120.5\nHala,-30")

    lines = read_json(await post_mapping(upgraded_owner, draft, {}))["lines"]

    assert [line["importedOn"] for line in lines] == ["2027-02-25", "2027-02-25"]


async def test_earlier_import_can_be_undone(upgraded_owner):
    await post_import_undo(upgraded_owner, DRAFTS_BY_STATUS["approved"])

    assert {("Fadi", "0.00"), ("Hala", "0.00")} <= set(await get_balances(upgraded_owner))


async def test_file_that_was_refused_for_its_columns_is_read_again(refused_draft, upgraded_owner):
    draft = await get_draft(upgraded_owner, refused_draft)

    assert (draft["isProcessing"], draft["errorCode"]) == (True, None)
