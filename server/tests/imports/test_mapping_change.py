from uuid import uuid4

import pytest

from tests.support.concurrency import send_behind_running_request
from tests.support.drafts import get_draft, post_approval, post_mapping, recognize_content
from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import create_cheque, create_debt
from tests.support.spreadsheets import build_workbook, get_balances

SIDE_MAPPING = {
    "rowKind": "balance",
    "columnRoles": ["name", "amount", "side"],
    "creditValues": ["H"],
}


@pytest.fixture
async def side_draft(upload_text):
    return await upload_text("Name,Balance,SH\nSam,90,S\nDana,20,H")


@pytest.fixture
async def cheque_draft(owner, customer_id, upload_text):
    await create_debt(owner, customer_id, "800.00")
    return await upload_text("Name,Cheque No,Bank,Due date,Amount\nSam,000417,Leumi,1/5/2027,500")


async def test_draft_with_an_open_question_cannot_be_approved_as_it_is(owner, side_draft):
    assert side_draft["needsMapping"]
    assert read_error(await post_approval(owner, side_draft)) == (422, "validation_failed")


async def test_owners_mapping_gives_the_balances(owner, side_draft):
    await post_mapping(owner, side_draft, SIDE_MAPPING)

    await post_approval(owner, side_draft)

    assert await get_balances(owner) == [("Dana", "-20.00"), ("Sam", "90.00")]


async def test_ninth_concurrent_mapping_is_refused(container, owner, side_draft):
    status_counts = await send_behind_running_request(
        container, owner, "mapping", lambda: post_mapping(owner, side_draft, SIDE_MAPPING)
    )

    assert status_counts == {200: 7, 429: 1}


async def test_proposal_can_be_sent_back_as_it_was_received(owner, side_draft):
    await post_mapping(owner, side_draft, side_draft["mapping"])

    draft = await get_draft(owner, side_draft)
    assert (draft["needsMapping"], draft["mapping"]) == (False, side_draft["mapping"])


async def test_preview_shows_the_result_and_keeps_the_question(owner, side_draft):
    draft = read_json(await post_mapping(owner, side_draft, SIDE_MAPPING, isPreview=True))

    assert (draft["needsMapping"], draft["preview"]["total"]) == (True, "70.00")


async def test_replayed_change_keeps_the_lines(owner, side_draft):
    client_id = str(uuid4())
    first = read_json(await post_mapping(owner, side_draft, SIDE_MAPPING, clientId=client_id))

    assert (
        read_json(await post_mapping(owner, side_draft, SIDE_MAPPING, clientId=client_id)) == first
    )


async def test_other_sheet_gets_its_own_proposal(owner, container):
    content = build_workbook(
        May=[["Name", "Balance"], ["Sam", 5]], June=[["Debts"], ["Balance", "Name"], [7, "Dana"]]
    )
    draft = await recognize_content(owner, container, content)

    [line] = read_json(await post_mapping(owner, draft, {"sheetIndex": 1}))["lines"]

    assert (line["name"], line["amount"]) == ("Dana", "7.00")


@pytest.mark.parametrize(
    "mapping",
    [
        {"sheetIndex": 1},
        {"columnRoles": ["name"]},
        {"columnRoles": ["name", None, None, "amount"]},
        {"headerRowNumber": 99},
    ],
)
async def test_mapping_that_does_not_fit_changes_nothing(owner, side_draft, mapping):
    response = await post_mapping(owner, side_draft, mapping)

    assert read_error(response) == (422, "validation_failed")
    assert await get_draft(owner, side_draft) == side_draft


async def test_approved_draft_is_not_read_again(owner, upload_rows):
    draft = await upload_rows("Sam,5")
    await post_approval(owner, draft)

    assert read_error(await post_mapping(owner, draft, {})) == (409, "draft_not_pending")


async def test_cheques_wait_for_the_answer_whether_they_are_deducted(owner, cheque_draft):
    draft = read_json(await post_mapping(owner, cheque_draft, cheque_draft["mapping"]))

    assert draft["needsMapping"]


@pytest.mark.parametrize(("already_deducted", "expected"), [(True, "800.00"), (False, "300.00")])
async def test_cheque_reduces_the_balance_unless_it_is_deducted(
    owner, cheque_draft, already_deducted, expected
):
    await post_mapping(owner, cheque_draft, {"alreadyDeducted": already_deducted})

    read_json(await post_approval(owner, cheque_draft))

    assert await get_balances(owner) == [("Sam", expected)]


async def test_listed_cheque_is_pending_with_its_fields(owner, cheque_draft):
    await post_mapping(owner, cheque_draft, {"alreadyDeducted": False})

    await post_approval(owner, cheque_draft)

    [cheque] = (await get_json(owner, "/ledger"))["cheques"]
    assert (cheque["bank"], cheque["number"], cheque["dueDate"]) == (
        "Leumi",
        "000417",
        "2027-05-01",
    )


async def test_cheque_that_is_already_recorded_is_flagged(owner, customer_id, cheque_draft):
    await create_cheque(owner, customer_id, bank="Bank Leumi", number="417")

    [line] = read_json(await post_mapping(owner, cheque_draft, {"alreadyDeducted": False}))["lines"]

    assert (line["checked"], line["reviewReason"]) == (False, "cheque_recorded")
