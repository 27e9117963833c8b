"""The dev server: the API and the jobs in one process, with fakes and a demo shop."""

import asyncio
import sys

import psycopg
import uvicorn
from sqlalchemy import exc, make_url

from dev.accounts import OWNER_EMAIL, RECORDER_EMAIL
from dev.app import create_dev_app
from dev.database import prepare_database
from dev.demo.seed import seed_demo_shop
from dev.logs import configure_console_logging
from dev.settings import DevSettings


def run_dev_server() -> None:
    configure_console_logging()
    settings = DevSettings()
    database_url = str(settings.database_url)
    try:
        prepare_database(database_url)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(f"Cannot reach PostgreSQL at DATABASE_URL={make_url(database_url)} ({reason}).")
    except (psycopg.ProgrammingError, exc.ProgrammingError) as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot create or migrate DATABASE_URL={make_url(database_url)} ({reason}).")
    asyncio.run(seed_demo_shop(settings))

    print(f"API: http://{settings.host}:{settings.port}")
    print(f"Test logins: {OWNER_EMAIL} and {RECORDER_EMAIL}. Codes appear here.", flush=True)
    uvicorn.run(
        create_dev_app(settings),
        host=settings.host,
        port=settings.port,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )
