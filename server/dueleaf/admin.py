"""An operator's commands. They need only DATABASE_URL."""

import argparse

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, delete

from dueleaf.auth.models import UserSession
from dueleaf.core.database import build_driver_url
from dueleaf.core.settings import DatabaseSettings


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "dueleaf:migrations")
    return config


def migrate_database(database_url: str) -> None:
    """Apply the migrations that the database lacks."""
    command.upgrade(build_alembic_config(database_url), "head")


def revoke_all_sessions(database_url: str) -> None:
    """Sign every user out, so that no phone keeps a revision that a restore has lost."""
    with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
        connection.execute(delete(UserSession))


COMMANDS = {"migrate": migrate_database, "revoke-sessions": revoke_all_sessions}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    subparsers = parser.add_subparsers(dest="command", required=True)
    for name, function in COMMANDS.items():
        subparsers.add_parser(name, help=function.__doc__)
    run_command = COMMANDS[parser.parse_args().command]
    run_command(str(DatabaseSettings().database_url))


if __name__ == "__main__":
    main()
