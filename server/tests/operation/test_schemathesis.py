"""Generates valid and invalid requests from openapi.json, and sends them as a signed-in owner.

SCHEMATHESIS_EXAMPLE_COUNT sets the number of requests per route, for a longer run.
"""

import asyncio
import os

import pytest
import schemathesis
import uvicorn
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode

from dev.export_openapi import OPENAPI_PATH
from tests.access.records import RECORD_FACTORIES
from tests.support.production import HOST

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "8"))
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.fixture(scope="module")
async def base_url(shared_app):
    config = uvicorn.Config(shared_app, host=HOST, port=0, lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    with config.bind_socket() as server_socket:
        server_socket.listen()
        serve_task = asyncio.create_task(server.serve([server_socket]))
        yield f"http://{HOST}:{server_socket.getsockname()[1]}"
        server.should_exit = True
        await serve_task


def insert_record_ids(case, path_id, customer_id):
    """A generated id names no record, so the request would end at its 404."""
    if path_id and "id" in (case.path_parameters or {}):
        case.path_parameters["id"] = path_id
    if isinstance(case.body, dict) and "customerId" in case.body:
        case.body["customerId"] = customer_id


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_request_causes_no_server_error(base_url, owner, customer_id, operation):
    create_record = RECORD_FACTORIES.get(operation.path.split("/")[1])
    path_id = await create_record(owner) if create_record else None

    @seed(1)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(
        case=strategies.one_of(*map(operation.as_strategy, GenerationMode)),
        uses_records=strategies.booleans(),
    )
    def send_requests(case, uses_records):
        if uses_records:
            insert_record_ids(case, path_id, customer_id)
        headers = {"Authorization": owner.headers["Authorization"]}
        response = case.call(base_url=base_url, headers=headers)
        assert response.status_code < 500, case.as_curl_command()

    await asyncio.to_thread(send_requests)
