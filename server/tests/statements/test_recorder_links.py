import asyncio
import re

import pytest

from tests.support.http import build_payload, get_json
from tests.support.ledger import create_customer, create_debt
from tests.support.migrations import ROWS_BY_TABLE
from tests.support.statements import get_statement_url


@pytest.fixture
async def recorder_url(recorder, customer_id):
    return await get_statement_url(recorder, customer_id)


async def remove_member(owner, recorder):
    (await owner.delete(f"/members/{recorder.member.id}")).raise_for_status()


async def test_recorders_link_opens_the_statement(anonymous, recorder_url):
    assert (await anonymous.get(recorder_url)).status_code == 200


async def test_concurrent_requests_get_one_link(recorder, customer_id):
    urls = await asyncio.gather(*(get_statement_url(recorder, customer_id) for _ in range(3)))

    assert len(set(urls)) == 1


@pytest.mark.parametrize("suffix", ["", "/pdf"])
@pytest.mark.parametrize(
    "path",
    [
        "/customers/{customer_id}/statement-link",
        "/customers/{customer_id}/reminder",
        "/entries/{entry_id}/receipt",
    ],
)
async def test_link_stops_when_its_recorder_is_removed(
    owner, recorder, anonymous, customer_id, path, suffix
):
    entry_id = await create_debt(owner, customer_id)
    body = await get_json(recorder, path.format(customer_id=customer_id, entry_id=entry_id))
    [url] = re.findall(r"https://dueleaf.example/s/\w+", body.get("url") or body["text"])

    await remove_member(owner, recorder)

    assert (await anonymous.get(url + suffix)).status_code == 404


async def test_link_stops_when_its_recorder_leaves(recorder, anonymous, recorder_url):
    await recorder.post("/me/leave")

    assert (await anonymous.get(recorder_url)).status_code == 404


@pytest.mark.usefixtures("recorder_url")
async def test_other_members_link_outlasts_the_removal(owner, recorder, anonymous, statement_url):
    await remove_member(owner, recorder)

    assert (await anonymous.get(statement_url)).status_code == 200


async def test_replacing_the_link_stops_a_recorders(owner, anonymous, customer_id, recorder_url):
    await owner.post(f"/customers/{customer_id}/statement-link")

    assert (await anonymous.get(recorder_url)).status_code == 404


async def test_link_of_a_merged_duplicate_stops(owner, anonymous, customer_id, recorder_url):
    payload = build_payload(targetId=await create_customer(owner, "Samir"))

    await owner.post(f"/customers/{customer_id}/merge", json=payload)

    assert (await anonymous.get(recorder_url)).status_code == 404


async def test_link_of_the_first_release_works(upgraded_owner):
    token = ROWS_BY_TABLE["customers"][0]["statement_token"]

    assert (await upgraded_owner.get(f"/s/{token}")).status_code == 200
