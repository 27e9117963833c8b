"""Creates and drops the databases of the dev server and the tests."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import LiteralString
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DevSettings
from dueleaf.admin import migrate_database

CREATE_STATEMENT = "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"
CONNECT_TIMEOUT_SECONDS = 5


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    # CREATE DATABASE needs the CREATEDB privilege even where the database exists.
    if not _can_connect(database_url):
        _execute_on_server(database_url, CREATE_STATEMENT)
    migrate_database(database_url)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    with create_empty_database() as database_url:
        migrate_database(database_url)
        yield database_url


@contextmanager
def create_empty_database() -> Iterator[str]:
    """Yield the URL of a new database without tables, and drop it on exit."""
    url = make_url(str(DevSettings().database_url)).set(database=f"dueleaf_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        _execute_on_server(database_url, CREATE_STATEMENT)
        yield database_url
    finally:
        _execute_on_server(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def _can_connect(database_url: str) -> bool:
    try:
        psycopg.connect(database_url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        return False
    return True


def _execute_on_server(database_url: str, statement: LiteralString) -> None:
    """Execute `statement`, with the database's name for `{}`, from the maintenance database."""
    name = sql.Identifier(str(make_url(database_url).database))
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    ) as connection:
        connection.execute(sql.SQL(statement).format(name))
