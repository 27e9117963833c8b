import json

import pytest
from sqlalchemy import select

from dueleaf.activity.undos import UNDONE_ENTRY_IDS_JSON
from tests.support.http import get_json, read_json
from tests.support.ledger import (
    create_bounce,
    create_cheque,
    create_debt,
    create_payment,
    get_revision,
    post_undo,
)


async def list_undone_ids(client, database, since):
    business_id = (await get_json(client, "/me"))["business"]["id"]
    async with database.begin() as session:
        parameters = {"business_id": business_id, "since": since}
        return json.loads(await session.scalar(select(UNDONE_ENTRY_IDS_JSON), parameters) or "[]")


async def create_bounce_entry(client, customer_id):
    return await create_bounce(client, await create_cheque(client, customer_id))


@pytest.mark.parametrize(
    "create_entry", [create_debt, create_payment, create_cheque, create_bounce_entry]
)
async def test_undo_after_the_revision_is_listed(owner, database, customer_id, create_entry):
    entry_id = await create_entry(owner, customer_id)
    revision = await get_revision(owner)

    await post_undo(owner, entry_id)

    assert await list_undone_ids(owner, database, revision) == [entry_id]


async def test_undo_at_the_revision_is_not_listed(owner, database, customer_id):
    entry_id = await create_debt(owner, customer_id)

    revision = read_json(await post_undo(owner, entry_id))["revision"]

    assert await list_undone_ids(owner, database, revision) == []
