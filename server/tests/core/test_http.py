import re

import pytest

from dueleaf.core.database import Database
from dueleaf.core.settings import DatabaseSettings
from tests.support.http import JSON_HEADERS, get_json, read_error, stream_megabytes
from tests.support.ledger import create_customer, post_entry


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [
        ("GET", "/dev/messages", (404, "not_found")),
        ("DELETE", "/ledger", (405, "method_not_allowed")),
        ("GET", "/media/not-a-uuid", (422, "validation_failed")),
    ],
)
async def test_framework_error_has_the_api_error_body(owner, method, path, expected_error):
    assert read_error(await owner.request(method, path)) == expected_error


@pytest.mark.parametrize("headers", [JSON_HEADERS, {"Content-Type": "text/plain"}])
@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\xfd", rb'{"\ud800": 1}', b"[" * 100_000, b"9" * 5000],
    ids=lambda body: ascii(body[:12]),
)
async def test_malformed_body_is_refused(owner, body, headers):
    response = await owner.post("/entries", content=body, headers=headers)

    assert read_error(response) == (422, "validation_failed")


async def test_validation_message_names_the_field_and_the_cause(owner, customer_id):
    response = await post_entry(owner, customer_id, "18.375")

    assert re.fullmatch(r"body\.amount: .* 2 decimals", response.json()["message"])


async def test_declared_body_over_8_mb_is_refused(anonymous):
    body = b" " * (8 * 1024 * 1024 + 1)

    response = await anonymous.post("/auth/code", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")


async def test_streamed_body_over_8_mb_is_refused(anonymous):
    response = await anonymous.post("/auth/code", content=stream_megabytes(9), headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")


async def test_large_response_is_compressed(owner):
    for _ in range(3):
        await create_customer(owner)

    response = await owner.get("/ledger")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_workbook_has_a_content_length(owner):
    response = await owner.get("/backup", headers={"Accept-Encoding": "gzip"})

    assert int(response.headers["Content-Length"]) == len(response.content)


async def test_response_forbids_caching(owner):
    assert (await owner.get("/ledger")).headers["Cache-Control"] == "no-store"


async def test_health_is_ok_when_the_database_answers(anonymous):
    assert await get_json(anonymous, "/health") == {"status": "ok"}


async def test_health_fails_when_the_database_does_not_answer(
    anonymous, settings, override_container
):
    missing_settings = DatabaseSettings(database_url=f"{settings.database_url}_missing")
    override_container(database=Database(missing_settings))

    assert read_error(await anonymous.get("/health")) == (503, "service_unavailable")


async def test_capabilities_omit_an_unconfigured_service(anonymous, override_container):
    all_services = (await get_json(anonymous, "/capabilities"))["services"]
    override_container(receipt_verifier=None)

    services = (await get_json(anonymous, "/capabilities"))["services"]

    assert set(all_services) - set(services) == {"billing"}
