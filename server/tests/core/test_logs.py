import json
import logging
from contextlib import redirect_stdout
from io import StringIO
from unittest.mock import ANY, patch

import pytest

from dev.logs import configure_console_logging
from dueleaf.core.logs import configure_logging
from tests.support.ledger import post_customer

SECRET = "Confidential"


@pytest.fixture
def read_logs():
    """Log as production does, and return a function that reads the output so far."""
    output, root_handlers = StringIO(), logging.root.handlers[:]
    with redirect_stdout(output):
        configure_logging()
    yield output.getvalue
    configure_console_logging()
    logging.root.handlers = root_handlers


async def test_request_is_logged_with_its_id_and_route_template(owner, customer_id, read_logs):
    response = await owner.get(f"/customers/{customer_id}/history", params={"name": SECRET})

    assert json.loads(read_logs()) == {
        "event": "request",
        "level": "info",
        "timestamp": ANY,
        "request_id": response.headers["X-Request-ID"],
        "method": "GET",
        "route": "/customers/{id}/history",
        "status": 200,
        "duration_ms": ANY,
    }


async def test_unhandled_exception_is_logged_without_its_message(owner, read_logs):
    with patch("dueleaf.ledger.customers.create_customers", side_effect=KeyError(SECRET)):
        await post_customer(owner, SECRET)

    assert "builtins.KeyError" in read_logs()
    assert SECRET not in read_logs()


def test_exception_of_a_library_is_logged_without_its_message(read_logs):
    logging.getLogger("library").error("failed", exc_info=KeyError(SECRET))

    assert json.loads(read_logs())["exception"] == "builtins.KeyError"
