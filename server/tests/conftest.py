from contextlib import nullcontext
from dataclasses import replace
from datetime import UTC, datetime

import pytest

from dev.container import create_dev_container
from dev.database import create_temporary_database
from dev.fakes.clock import FakeClock
from dev.fakes.messages import MessageLog
from dev.logs import configure_console_logging
from dev.settings import DevSettings
from dueleaf.app import create_app
from dueleaf.core.database import Database
from tests.support.accounts import create_client, create_owner, create_recorder, create_user
from tests.support.database import delete_all_rows
from tests.support.ledger import create_customer
from tests.support.migrations import OWNER_EMAIL, create_upgraded_database, serve_database

# 10:00 on 15 March 2027 in the test business's time zone.
START_TIME = datetime(2027, 3, 15, 8, 0, tzinfo=UTC)


def pytest_configure():
    configure_console_logging()


@pytest.fixture(scope="session")
def settings():
    with create_temporary_database() as database_url:
        yield DevSettings(
            database_url=database_url,
            public_base_url="https://dueleaf.example",
            media_storage_url="memory://media",
        )


@pytest.fixture(scope="session")
async def database(settings):
    database = Database(settings)
    yield database
    await database.close()


@pytest.fixture(autouse=True)
def lower_bcrypt_cost(monkeypatch):
    monkeypatch.setattr("dueleaf.auth.codes.BCRYPT_COST", 4)


@pytest.fixture
def disable_write_queue(database, monkeypatch):
    """Let every write reach PostgreSQL at once, as if each came from another process."""
    monkeypatch.setattr(database.write_queue, "acquire", lambda _key, _timeout_ms: nullcontext())


@pytest.fixture
def clock():
    return FakeClock(START_TIME)


@pytest.fixture
def messages():
    return MessageLog()


@pytest.fixture
async def container(settings, database, clock, messages):
    """Fresh fakes on an empty database."""
    await delete_all_rows(database)
    return replace(create_dev_container(settings, clock, messages), database=database)


@pytest.fixture(scope="session")
def shared_app(settings):
    """Building the routes takes longer than most tests, so it is done once."""
    return create_app(create_dev_container(settings, FakeClock(), MessageLog()))


@pytest.fixture
def app(shared_app, container):
    shared_app.state.container = container
    return shared_app


@pytest.fixture
def override_container(app):
    """Return a function that replaces fields of the app's container, and returns the new one."""

    def override(**fields):
        app.state.container = replace(app.state.container, **fields)
        return app.state.container

    return override


@pytest.fixture
def anonymous(app):
    return create_client(app)


@pytest.fixture
async def owner(app):
    return await create_owner(app)


@pytest.fixture
async def recorder(app, owner):
    return await create_recorder(app, owner)


@pytest.fixture
async def other_owner(app):
    """The owner of another business."""
    return await create_owner(app, name="Other Shop", displayName="Omar")


@pytest.fixture
async def customer_id(owner):
    return await create_customer(owner)


@pytest.fixture
async def upgraded_owner(app):
    """The owner of the business in `tests.support.migrations`, whose database `app` now uses."""
    with create_upgraded_database() as database_url:
        async with serve_database(app, database_url):
            yield await create_user(app, OWNER_EMAIL)
