from datetime import timedelta

import pytest
from structlog.testing import capture_logs

from dueleaf.ledger.customers import generate_statement_token
from tests.support.http import list_items, read_error, read_json
from tests.support.statements import read_text


async def replace_link(client, customer_id):
    return await client.post(f"/customers/{customer_id}/statement-link")


def read_token(statement_url):
    return statement_url.removeprefix("https://dueleaf.example/s/")


def test_token_has_at_least_128_bits(statement_url):
    assert len(bytes.fromhex(read_token(statement_url))) * 8 >= 128


def test_tokens_have_no_punctuation():
    assert all(generate_statement_token().isalnum() for _ in range(100))


async def test_request_log_has_the_route_and_not_the_token(anonymous, statement_url):
    with capture_logs() as logs:
        await anonymous.get(statement_url)

    assert [log["route"] for log in logs] == ["/s/{token}"]
    assert read_token(statement_url) not in str(logs)


@pytest.mark.parametrize("token_suffix", ["", "unknown"])
async def test_page_is_not_indexed_cached_or_referred(anonymous, statement_url, token_suffix):
    headers = (await anonymous.get(statement_url + token_suffix)).headers

    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"


async def test_content_security_policy_allows_only_the_inline_stylesheet(anonymous, statement_url):
    policy = (await anonymous.get(statement_url)).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'; style-src 'sha256-")


@pytest.mark.parametrize("token", ["unknown", "%00", "%E2%80%8F", "a" * 2000])
async def test_unknown_token_gets_the_not_found_page(anonymous, token):
    response = await anonymous.get(f"/s/{token}")

    assert response.status_code == 404
    assert read_text(response.text).startswith("Statement not found")


async def test_replaced_link_stops_working(owner, anonymous, customer_id, statement_url):
    await replace_link(owner, customer_id)

    assert (await anonymous.get(statement_url)).status_code == 404


async def test_replacement_link_opens_the_statement(owner, anonymous, customer_id):
    link = read_json(await replace_link(owner, customer_id))

    assert (await anonymous.get(link["url"])).status_code == 200


async def test_replacing_a_link_is_logged(owner, customer_id):
    await replace_link(owner, customer_id)

    assert (await list_items(owner, "/activity"))[0]["action"] == "statement_link_replaced"


async def test_recorder_cannot_replace_a_link(recorder, customer_id):
    assert read_error(await replace_link(recorder, customer_id)) == (403, "owner_required")


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_link_of_another_business_is_not_found(other_owner, customer_id, method):
    response = await other_owner.request(method, f"/customers/{customer_id}/statement-link")

    assert read_error(response) == (404, "not_found")


async def test_link_works_after_the_subscription_expires(anonymous, statement_url, clock):
    clock.advance(timedelta(days=15))

    assert (await anonymous.get(statement_url)).status_code == 200


async def test_link_can_be_replaced_after_the_subscription_expires(owner, customer_id, clock):
    clock.advance(timedelta(days=15))

    assert (await replace_link(owner, customer_id)).status_code == 200
