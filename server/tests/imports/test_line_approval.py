import asyncio
from uuid import uuid4

import pytest

from dev.fixtures import read_fixture
from dueleaf.imports.schemas import MAX_LINE_COUNT
from tests.support.accounts import create_owner
from tests.support.drafts import get_draft, post_approval, recognize_content
from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import (
    create_customer,
    create_debt,
    create_payment,
    list_history,
    post_merge,
)
from tests.support.spreadsheets import get_balances


async def list_entries(client, *field_names):
    customers = (await get_json(client, "/ledger"))["customers"]
    entries = [entry for row in customers for entry in await list_history(client, row["id"])]
    return sorted(tuple(entry[name] for name in field_names) for entry in entries)


async def approve_all_lines(client, draft):
    await post_approval(client, draft, lines=[line | {"checked": True} for line in draft["lines"]])


async def test_only_checked_lines_of_a_photo_are_recorded(owner, container):
    draft = await recognize_content(owner, container, read_fixture("photos/notebook-en.jpg"))
    lines = [line | {"checked": index != 1} for index, line in enumerate(draft["lines"])]

    await post_approval(owner, draft, lines=lines)

    entries = await list_entries(owner, "amount", "source")
    assert entries == [("250.00", "import"), ("75.00", "import")]


async def test_zero_balance_creates_only_the_customer(owner, upload_rows):
    await post_approval(owner, await upload_rows("Sam,0"))

    assert await get_balances(owner) == [("Sam", "0.00")]
    assert await list_entries(owner, "id") == []


async def test_negative_balance_is_an_opening_credit(owner, upload_rows):
    draft = await upload_rows("Sam,-35")

    await post_approval(owner, draft, lines=draft["lines"])

    assert await list_entries(owner, "type", "category") == [("payment", "opening")]


async def test_balance_is_an_opening_debt(owner, upload_rows):
    await post_approval(owner, await upload_rows("Sam,35"))

    assert await list_entries(owner, "type", "category") == [("debt", "opening")]


async def test_transactions_keep_their_kind_date_and_note(owner, upload_text):
    draft = await upload_text(
        "Date,Name,Details,Debit,Credit\n2027-02-01,Sam,Tyres,90,\n2027-02-09,Sam,,,40"
    )

    await post_approval(owner, draft)

    assert await list_entries(owner, "occurredOn", "category", "amount", "note") == [
        ("2027-02-01", "sale", "90.00", "Tyres"),
        ("2027-02-09", "payment", "40.00", ""),
    ]


async def test_lines_with_one_new_name_create_one_customer(owner, upload_rows):
    await approve_all_lines(owner, await upload_rows("José,100", "jose,50"))

    assert await get_balances(owner) == [("José", "150.00")]


async def test_namesakes_with_different_phones_are_two_customers(owner, upload_rows):
    await approve_all_lines(owner, await upload_rows("Ali,100,0523456789", "Ali,50,0543456782"))

    assert await get_balances(owner) == [("Ali", "100.00"), ("Ali", "50.00")]


async def test_new_customer_gets_the_phone_of_any_of_its_lines(owner, upload_rows):
    await approve_all_lines(owner, await upload_rows("Sam,100", "Sam,50,052-345-6789"))

    [customer] = (await get_json(owner, "/ledger"))["customers"]
    assert customer["phoneE164"] == "+972523456789"


async def test_customer_with_the_same_phone_is_suggested(owner, upload_rows):
    customer_id = await create_customer(owner, "Abu Karim", phoneE164="+972523456789")

    [line] = (await upload_rows("Sam,100,052-345-6789"))["lines"]

    assert (line["checked"], line["suggestedCustomerIds"]) == (False, [customer_id])


async def test_name_of_a_merged_duplicate_matches_the_kept_customer(
    owner, upload_rows, customer_id
):
    await post_merge(owner, await create_customer(owner, "Abu Karim"), customer_id)

    [line] = (await upload_rows("Abu Karim,100"))["lines"]

    assert line["matchedCustomerId"] == customer_id


async def test_cheque_that_is_sent_as_a_page_becomes_a_card(owner, container):
    photo = read_fixture("photos/cheque.jpg")

    draft = await recognize_content(owner, container, photo, documentType="notebook")

    assert (draft["parsed"]["type"], draft["lines"]) == ("cheque", [])


async def test_approval_dates_only_the_lines_without_a_date(owner, upload_rows):
    draft = await upload_rows("Sam,1", "Dana,2,,2026-12-20")

    await post_approval(owner, draft, occurredOn="2027-01-05")

    entries = await list_entries(owner, "amount", "occurredOn")
    assert entries == [("1.00", "2027-01-05"), ("2.00", "2026-12-20")]


async def test_edited_line_is_recorded_as_edited(owner, upload_rows, customer_id):
    draft = await upload_rows("Samuel,100")
    line = draft["lines"][0] | {"amount": "70.00", "matchedCustomerId": customer_id}

    await post_approval(owner, draft, lines=[line | {"checked": True}])

    assert await get_balances(owner) == [("Sam", "70.00")]


async def test_added_line_is_recorded(owner, upload_rows):
    draft = await upload_rows("Sam,100")
    added_line = {"name": "Dana", "amount": "5", "checked": True}

    await post_approval(owner, draft, lines=[*draft["lines"], added_line])

    assert await get_balances(owner) == [("Dana", "5.00"), ("Sam", "100.00")]


async def test_line_over_a_hard_limit_is_named(owner, upload_rows):
    await create_customer(owner, "Sam", limitAmount="100.00", limitMode="block")
    draft = await upload_rows("Dana,5", "Sam,120")

    response = await post_approval(owner, draft)

    assert read_error(response) == (409, "limit_reached")
    assert response.json()["recordId"] == draft["lines"][1]["id"]


async def test_refused_approval_changes_nothing(owner, upload_rows):
    await create_customer(owner, "Sam", limitAmount="100.00", limitMode="block")
    draft = await upload_rows("Dana,5", "Sam,101")

    await post_approval(owner, draft)

    assert await get_balances(owner) == [("Sam", "0.00")]
    assert await get_draft(owner, draft) == draft


@pytest.mark.parametrize(
    "edits", [{"name": " "}, {"amount": None}, {"amount": "1.005"}, {"checked": False}]
)
async def test_approval_without_a_valid_line_is_refused(owner, upload_rows, edits):
    draft = await upload_rows("Sam,100")

    response = await post_approval(owner, draft, lines=[draft["lines"][0] | edits])

    assert read_error(response) == (422, "validation_failed")


async def test_line_cannot_be_sent_twice(owner, upload_rows):
    draft = await upload_rows("Sam,100")

    response = await post_approval(owner, draft, lines=draft["lines"] * 2)

    assert read_error(response) == (422, "validation_failed")


async def test_customer_of_another_business_is_not_found(owner, other_owner, upload_rows):
    draft = await upload_rows("Sam,100")
    line = draft["lines"][0] | {"matchedCustomerId": await create_customer(other_owner)}

    assert read_error(await post_approval(owner, draft, lines=[line])) == (404, "not_found")


async def test_replayed_approval_returns_the_first_result(owner, upload_rows):
    draft = await upload_rows("Sam,100")
    client_id = str(uuid4())
    first_result = read_json(await post_approval(owner, draft, clientId=client_id))

    assert read_json(await post_approval(owner, draft, clientId=client_id)) == first_result


async def test_concurrent_approvals_record_once(owner, upload_rows):
    draft = await upload_rows("Sam,100")

    await asyncio.gather(post_approval(owner, draft), post_approval(owner, draft))

    assert await get_balances(owner) == [("Sam", "100.00")]


@pytest.mark.parametrize("language", ["en", "ar", "he"])
async def test_backup_restores_the_balances(app, owner, container, language):
    source = await create_owner(app, language=language)
    await create_debt(source, await create_customer(source, "=سامي"), "999999999999.99")
    await create_payment(source, await create_customer(source, "דנה"), "35.10")
    await create_customer(
        source,
        "Sam",
        phoneE164="+962791234567",
        limitAmount="500.00",
        language="en",
        tone="formal",
        termDays=30,
        privateNote="Has paid late",
        promisedPaymentDate="2027-04-01",
    )
    draft = await recognize_content(owner, container, (await source.get("/backup")).content)

    await post_approval(owner, draft)

    assert await get_balances(owner) == await get_balances(source)


async def test_largest_import_fits_one_request(owner, upload_rows):
    draft = await upload_rows(*(f"{'س' * 110} {index},5" for index in range(MAX_LINE_COUNT)))

    read_json(await post_approval(owner, draft, lines=draft["lines"]))

    assert len(await get_balances(owner)) == MAX_LINE_COUNT
