from unittest.mock import patch

import pytest
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import NullPool, create_engine, inspect

from dev.database import create_empty_database, prepare_database
from dev.server import run_dev_server
from dueleaf.core.database import build_driver_url


@pytest.fixture
def existing_url():
    with create_empty_database() as database_url:
        yield database_url


@pytest.fixture
def missing_url():
    with create_empty_database() as database_url:
        return database_url


def deny_database_creation():
    """A real role without CREATEDB would take a superuser to set up."""
    error = InsufficientPrivilege("permission denied to create database")
    return patch("dev.database._execute_on_server", side_effect=error)


def test_existing_database_is_migrated_without_the_privilege_to_create_one(existing_url):
    with deny_database_creation():
        prepare_database(existing_url)

    engine = create_engine(build_driver_url(existing_url), poolclass=NullPool)
    assert inspect(engine).has_table("entries")


def test_missing_database_that_cannot_be_created_ends_with_a_message(missing_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", missing_url)

    with deny_database_creation(), pytest.raises(SystemExit, match="permission denied"):
        run_dev_server()
