import asyncio
import os
import shutil

import pytest
from sqlalchemy import make_url, text

from dueleaf.core.database import Database
from dueleaf.core.settings import DatabaseSettings
from tests.support.ledger import create_debt, get_balance
from tests.support.production import HOST, find_free_port, run_process

PGBOUNCER_PATH = shutil.which("pgbouncer") or shutil.which("pgbouncer", path="/usr/sbin")

pytestmark = pytest.mark.skipif(PGBOUNCER_PATH is None, reason="PgBouncer is not installed")


@pytest.fixture
async def pooled_database(settings, override_container, tmp_path):
    url, port = make_url(str(settings.database_url)), find_free_port()
    password_option = f"password={url.password}" if url.password else ""
    config_path = tmp_path / "pgbouncer.ini"
    config_path.write_text(f"""
        [databases]
        * = host={url.host} port={url.port or 5432} user={url.username} {password_option}
        [pgbouncer]
        listen_addr = {HOST}
        listen_port = {port}
        unix_socket_dir =
        auth_type = any
        pool_mode = session
    """)
    # PgBouncer refuses to run as root.
    user_options = ["--user=nobody"] if os.geteuid() == 0 else []
    command = [PGBOUNCER_PATH, *user_options, config_path]
    async with run_process(command, {}, stderr=asyncio.subprocess.PIPE) as process:
        await process.stderr.readuntil(b"process up")
        pooled_url = url.set(host=HOST, port=port).render_as_string(hide_password=False)
        database = Database(DatabaseSettings(database_url=pooled_url))
        override_container(database=database)
        yield database
        await database.close()


async def test_entry_is_recorded_through_pgbouncer(pooled_database, owner, customer_id):
    await create_debt(owner, customer_id, "40.00")

    assert await get_balance(owner, customer_id) == "40.00"


async def test_statement_timeout_passes_through_pgbouncer(pooled_database):
    async with pooled_database.begin() as session:
        assert await session.scalar(text("SHOW statement_timeout")) == "30s"
