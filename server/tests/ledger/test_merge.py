from unittest.mock import ANY

import pytest

from tests.support.http import get_json, read_error, read_json
from tests.support.ledger import (
    create_cheque,
    create_customer,
    create_debt,
    get_balance,
    get_customer,
    get_entry,
    get_revision,
    list_history,
    patch_customer,
    post_merge,
    post_undo,
)
from tests.support.statements import get_statement_url


@pytest.fixture
async def duplicate_id(owner):
    return await create_customer(owner, "Khaled")


async def test_duplicate_names_the_kept_customer(owner, duplicate_id, customer_id):
    await post_merge(owner, duplicate_id, customer_id)

    assert (await get_customer(owner, duplicate_id))["mergedIntoId"] == customer_id


async def test_entry_moves_with_its_date_and_author(owner, recorder, duplicate_id, customer_id):
    entry = await get_entry(owner, await create_debt(recorder, duplicate_id))

    await post_merge(owner, duplicate_id, customer_id)

    assert await get_entry(owner, entry["id"]) == entry | {
        "customerId": customer_id,
        "revision": ANY,
    }


async def test_delta_has_every_row_that_the_merge_changed(owner, duplicate_id, customer_id):
    await create_cheque(owner, duplicate_id)
    revision = await get_revision(owner)
    await post_merge(owner, duplicate_id, customer_id)

    delta = await get_json(owner, "/ledger", since=revision)

    assert {row["id"] for row in delta["customers"]} == {duplicate_id, customer_id}
    assert [row["customerId"] for row in delta["cheques"] + delta["entries"]] == [customer_id] * 2


async def test_limit_does_not_refuse_a_merge(owner, duplicate_id):
    kept_id = await create_customer(owner, limitAmount="10", limitMode="block")
    await create_debt(owner, duplicate_id, "100.00")

    await post_merge(owner, duplicate_id, kept_id)

    assert await get_balance(owner, kept_id) == "100.00"


async def test_merge_past_twelve_digits_is_refused(owner, duplicate_id, customer_id):
    await create_debt(owner, customer_id, "999999999999.99")
    await create_debt(owner, duplicate_id)

    assert read_error(await post_merge(owner, duplicate_id, customer_id)) == (
        422,
        "validation_failed",
    )


async def test_merge_of_ids_that_resolve_to_one_customer_is_refused(
    owner, duplicate_id, customer_id
):
    read_json(await post_merge(owner, duplicate_id, customer_id))

    assert read_error(await post_merge(owner, customer_id, duplicate_id)) == (
        422,
        "validation_failed",
    )


async def test_active_duplicate_restores_an_archived_customer(owner, duplicate_id, customer_id):
    await patch_customer(owner, customer_id, archived=True)

    await post_merge(owner, duplicate_id, customer_id)

    assert not (await get_customer(owner, customer_id))["archived"]


async def test_statement_link_of_the_duplicate_stops_working(
    owner, anonymous, duplicate_id, customer_id
):
    url = await get_statement_url(owner, duplicate_id)

    await post_merge(owner, duplicate_id, customer_id)

    assert (await anonymous.get(url)).status_code == 404


async def test_later_cheque_belongs_to_the_kept_customer(owner, duplicate_id, customer_id):
    await post_merge(owner, duplicate_id, customer_id)

    await create_cheque(owner, duplicate_id)

    [cheque] = (await get_json(owner, "/ledger"))["cheques"]
    assert cheque["customerId"] == customer_id


async def test_later_undo_changes_the_kept_customer(owner, duplicate_id, customer_id):
    entry_id = await create_debt(owner, duplicate_id)
    await post_merge(owner, duplicate_id, customer_id)

    await post_undo(owner, entry_id)

    assert await get_balance(owner, customer_id) == "0.00"


async def test_history_of_the_duplicate_is_that_of_the_kept_customer(
    owner, duplicate_id, customer_id
):
    entry_id = await create_debt(owner, customer_id)

    await post_merge(owner, duplicate_id, customer_id)

    assert [entry["id"] for entry in await list_history(owner, duplicate_id)] == [entry_id]
