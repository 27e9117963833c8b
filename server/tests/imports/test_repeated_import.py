from datetime import timedelta

import pytest

from dev.fixtures import read_fixture
from dueleaf.drafts.jobs import purge_expired_drafts
from tests.support.drafts import get_draft, post_approval, post_import_undo, recognize_content
from tests.support.http import read_error
from tests.support.ledger import (
    create_correction,
    create_debt,
    create_payment,
    list_history,
    post_undo,
)
from tests.support.spreadsheets import build_workbook, get_balances


@pytest.fixture
async def outdated_draft(owner, upload_rows):
    """A draft as it was read before an identical one was approved."""
    first_draft, second_draft = await upload_rows("Sam,100"), await upload_rows("Sam,100")
    await post_approval(owner, first_draft)
    return second_draft


@pytest.fixture
async def outdated_photo(owner, container):
    """The same for a photo. In the approved one, the owner corrected the first name."""
    photo = read_fixture("photos/notebook-en.jpg")
    first_draft = await recognize_content(owner, container, photo)
    second_draft = await recognize_content(owner, container, photo)
    lines = [line | {"checked": True} for line in first_draft["lines"]]
    lines[0]["name"] = "Danielle Forster"
    await post_approval(owner, first_draft, lines=lines)
    return second_draft


@pytest.mark.parametrize("create_entry", [create_debt, create_payment])
async def test_customer_with_a_balance_is_flagged(owner, upload_rows, customer_id, create_entry):
    await create_entry(owner, customer_id)

    [line] = (await upload_rows("Sam,100"))["lines"]

    assert (line["checked"], line["needsReview"]) == (False, True)


async def test_customer_without_a_balance_is_checked(upload_rows, customer_id):
    [line] = (await upload_rows("Sam,100"))["lines"]

    assert (line["checked"], line["matchedCustomerId"]) == (True, customer_id)


async def test_approval_flags_the_other_photo_of_the_page(owner, outdated_photo):
    lines = (await get_draft(owner, outdated_photo))["lines"]

    assert {(line["checked"], line["reviewReason"]) for line in lines} == {(False, "has_balance")}


async def test_name_that_was_corrected_in_the_other_photo_is_refused(owner, outdated_photo):
    line = outdated_photo["lines"][0] | {"checked": True}

    response = await post_approval(owner, outdated_photo, lines=[line])

    assert read_error(response) == (409, "already_imported")


async def test_unedited_approval_of_an_outdated_draft_doubles_nothing(owner, outdated_draft):
    await post_approval(owner, outdated_draft)

    assert await get_balances(owner) == [("Sam", "100.00")]


async def test_outdated_line_of_a_new_customer_is_refused(owner, outdated_draft):
    response = await post_approval(owner, outdated_draft, lines=outdated_draft["lines"])

    assert read_error(response) == (409, "already_imported")
    assert response.json()["recordId"] == outdated_draft["lines"][0]["id"]


async def test_outdated_line_of_a_matched_customer_is_refused(owner, customer_id, outdated_draft):
    response = await post_approval(owner, outdated_draft, lines=outdated_draft["lines"])

    assert read_error(response) == (409, "already_imported")


async def test_line_that_is_checked_despite_its_flag_is_recorded(owner, outdated_draft):
    [line] = (await get_draft(owner, outdated_draft))["lines"]

    await post_approval(owner, outdated_draft, lines=[line | {"checked": True}])

    assert await get_balances(owner) == [("Sam", "200.00")]


async def test_other_page_is_unaffected_by_an_approval(owner, upload_rows):
    first_draft, second_draft = await upload_rows("Sam,100"), await upload_rows("Dana,5")
    await post_approval(owner, first_draft)

    await post_approval(owner, second_draft, lines=second_draft["lines"])

    assert await get_balances(owner) == [("Dana", "5.00"), ("Sam", "100.00")]


async def test_resaved_file_has_the_earlier_date_on_a_corrected_line(owner, container, upload_rows):
    draft = await upload_rows("Sam,100")
    await post_approval(owner, draft, lines=[draft["lines"][0] | {"name": "Abu Karim"}])
    copy = build_workbook(Debts=[["Customer", "Owes"], ["Sam", 100]])

    [line] = (await recognize_content(owner, container, copy))["lines"]

    assert (line["checked"], line["importedOn"]) == (False, "2027-03-15")


async def test_corrected_name_is_suggested_for_another_amount(owner, upload_rows, customer_id):
    draft = await upload_rows("Abu Karim,100")
    await post_approval(
        owner, draft, lines=[draft["lines"][0] | {"matchedCustomerId": customer_id}]
    )

    [line] = (await upload_rows("Abu Karim,130"))["lines"]

    assert (line["checked"], line["suggestedCustomerIds"]) == (False, [customer_id])


async def test_line_that_was_left_out_stays_unchecked_in_the_same_file(owner, upload_rows):
    draft = await upload_rows("Sam,100", "Noor,5")
    await post_approval(owner, draft, lines=draft["lines"][:1])

    lines = (await upload_rows("Noor,5", "Sam,100"))["lines"]

    assert [line["checked"] for line in lines] == [False, False]


async def test_new_row_of_a_longer_file_is_checked(owner, upload_rows):
    await post_approval(owner, await upload_rows("Sam,100"))

    lines = (await upload_rows("Sam,100", "Noor,5"))["lines"]

    assert [line["checked"] for line in lines] == [False, True]


@pytest.mark.usefixtures("subscription")
async def test_paid_line_is_flagged_after_its_draft_is_purged(
    owner, container, clock, upload_rows, customer_id
):
    await post_approval(owner, await upload_rows("Sam,100"))
    await create_payment(owner, customer_id, "100.00")
    clock.advance(timedelta(days=31))
    await purge_expired_drafts(container)

    [line] = (await upload_rows("Sam,100"))["lines"]

    assert (line["checked"], line["reviewReason"]) == (False, "already_imported")


async def test_corrected_entry_still_counts_as_imported(owner, upload_rows, customer_id):
    await post_approval(owner, await upload_rows("Sam,100"))
    [entry] = await list_history(owner, customer_id)
    await create_correction(owner, entry["id"], customer_id, "90.00")

    [line] = (await upload_rows("Sam,100"))["lines"]

    assert line["importedOn"] == "2027-03-15"


async def test_undone_entry_no_longer_counts_as_imported(owner, upload_rows, customer_id):
    await post_approval(owner, await upload_rows("Sam,100"))
    [entry] = await list_history(owner, customer_id)
    await post_undo(owner, entry["id"])

    [line] = (await upload_rows("Sam,100"))["lines"]

    assert line["checked"]


async def test_undoing_an_import_unflags_the_pending_copy(owner, upload_rows):
    first_draft = await upload_rows("Sam,100")
    await post_approval(owner, first_draft)
    second_draft = await upload_rows("Sam,100")

    await post_import_undo(owner, first_draft)

    [line] = (await get_draft(owner, second_draft))["lines"]
    assert (line["checked"], line["importedOn"]) == (True, None)
