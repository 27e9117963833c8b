"""Upgrades a database of the first release.

`rows_0001.json` holds the rows that this release wrote through its API and jobs. Never edit or
regenerate it. Its business "Haddad Supplies" has these records, by the names of `get_stored_id`:

- "sam": "debt" (with a photo), "payment", "undone payment", "approved card", "pending cheque",
  "notified cheque", "cleared cheque" and "cancelled cheque"
- "omar": a debt, "bounced cheque" and its "bounce"
- "dana": "deducted cheque" and "bounced deducted cheque"
- "noor", who is archived with a debt

It also has an approved import (Fadi, and Hala in credit), a pending import, a pending card, a
recorder, an invitation, a device, a backup and a reminder queue.
"""

import json
from contextlib import asynccontextmanager, contextmanager
from dataclasses import replace
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

import psycopg
from alembic import command
from psycopg.types.json import Json

from dev.database import create_empty_database
from dueleaf.admin import build_alembic_config, migrate_database
from dueleaf.core.database import Database

ROWS_BY_TABLE = json.loads(Path(__file__).with_name("rows_0001.json").read_bytes())
OWNER_EMAIL = "nadia@dueleaf.example"


def get_stored_id(name):
    return str(uuid5(NAMESPACE_URL, name))


@contextmanager
def create_upgraded_database():
    """Yield the URL of a database that was filled at migration 0001 and then migrated to head."""
    with create_empty_database() as database_url:
        command.upgrade(build_alembic_config(database_url), "0001")
        with psycopg.connect(database_url) as connection:
            for table_name, rows in ROWS_BY_TABLE.items():
                _insert_rows(connection, table_name, rows)
        migrate_database(database_url)
        yield database_url


@asynccontextmanager
async def serve_database(app, database_url):
    """Point `app` at another database."""
    container = app.state.container
    database = Database(container.settings.model_copy(update={"database_url": database_url}))
    app.state.container = replace(container, database=database)
    try:
        yield
    finally:
        app.state.container = container
        await database.close()


def _insert_rows(connection, table_name, rows):
    connection.execute(
        f"INSERT INTO {table_name} SELECT * FROM json_populate_recordset(NULL::{table_name}, %s)",
        [Json(rows)],
    )
    if "sequence" in rows[0]:
        connection.execute(
            "SELECT setval(pg_get_serial_sequence(%s, 'sequence'), %s)",
            [table_name, max(row["sequence"] for row in rows)],
        )
