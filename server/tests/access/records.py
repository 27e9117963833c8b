"""The records that a rule can name. Each factory creates one in the owner's business."""

from uuid import uuid4

from tests.support import ledger
from tests.support.drafts import (
    create_file_draft,
    create_text_draft,
    post_approval,
    post_mapping,
    upload_media,
)
from tests.support.statements import get_statement_url
from tests.support.team import create_invitation


async def create_indebted_customer(owner):
    customer_id = await ledger.create_customer(owner)
    await ledger.create_debt(owner, customer_id)
    return customer_id


async def create_entry(owner):
    return await ledger.create_debt(owner, await ledger.create_customer(owner))


async def create_cheque(owner):
    return await ledger.create_cheque(owner, await ledger.create_customer(owner))


async def create_draft(owner):
    return (await create_text_draft(owner))["id"]


async def create_import(owner):
    draft = await create_file_draft(owner, f"Name,Balance\n{uuid4()},5".encode())
    [line] = (await post_mapping(owner, draft, {})).json()["lines"]
    await post_approval(owner, draft, lines=[line | {"checked": True}])
    return draft["id"]


async def create_statement_token(owner):
    url = await get_statement_url(owner, await ledger.create_customer(owner))
    return url.rpartition("/")[2]


RECORD_FACTORIES = {
    "cheques": create_cheque,
    "customers": create_indebted_customer,
    "drafts": create_draft,
    "entries": create_entry,
    "imports": create_import,
    "invitations": create_invitation,
    "media": upload_media,
    "members": create_invitation,
    "statements": create_statement_token,
}
