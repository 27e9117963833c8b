"""An operator's commands. They need only DATABASE_URL."""

import argparse
import asyncio
import sys
from collections.abc import Awaitable, Callable
from datetime import datetime
from uuid import UUID

from alembic import command
from alembic.config import Config
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import NullPool, create_engine, delete
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from dueleaf.accounts.identities import add_identity
from dueleaf.auth.models import UserIdentity, UserSession
from dueleaf.auth.users import get_contact_provider
from dueleaf.core.clock import SystemClock
from dueleaf.core.contacts import Contact
from dueleaf.core.database import build_driver_url
from dueleaf.core.errors import ContactInUseError
from dueleaf.core.settings import DatabaseSettings
from dueleaf.deletion.service import mark_account_deleted


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "dueleaf:migrations")
    return config


def migrate_database(database_url: str) -> None:
    """Apply the migrations that the database lacks."""
    command.upgrade(build_alembic_config(database_url), "head")


def revoke_all_sessions(database_url: str) -> None:
    """Sign every user out."""
    with create_engine(build_driver_url(database_url), poolclass=NullPool).begin() as connection:
        connection.execute(delete(UserSession))


def delete_account(database_url: str, contact: str) -> None:
    """Delete the account of an email address or phone number, and a business that it owns."""
    asyncio.run(_update_account(database_url, contact, mark_account_deleted))


def add_contact(database_url: str, contact: str, new_contact: str) -> None:
    """Let the account of `contact` also sign in with `new_contact`, without a code."""
    subject = _parse_contact(new_contact)

    async def add_to_user(session: AsyncSession, user_id: UUID, now: datetime) -> None:
        await add_identity(session, user_id, get_contact_provider(subject), subject, now)

    try:
        asyncio.run(_update_account(database_url, contact, add_to_user))
    except ContactInUseError:
        sys.exit(f"new_contact={new_contact} belongs to a member of a business.")


def _parse_contact(contact: str) -> str:
    try:
        return TypeAdapter[str](Contact).validate_python(contact)
    except ValidationError:
        sys.exit(f"contact={contact} is neither an email address nor an E.164 number.")


async def _update_account(
    database_url: str,
    contact: str,
    update_user: Callable[[AsyncSession, UUID, datetime], Awaitable[None]],
) -> None:
    subject = _parse_contact(contact)
    engine = create_async_engine(build_driver_url(database_url), poolclass=NullPool)
    async with async_sessionmaker(engine).begin() as session:
        identity = await session.get(UserIdentity, (get_contact_provider(subject), subject))
        if identity is None:
            sys.exit(f"No account has contact={subject}.")
        await update_user(session, identity.user_id, SystemClock().now())


COMMANDS: dict[str, Callable[..., None]] = {
    "migrate": migrate_database,
    "revoke-sessions": revoke_all_sessions,
    "delete-account": delete_account,
    "add-contact": add_contact,
}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    subparsers = parser.add_subparsers(dest="command", required=True)
    for name, function in COMMANDS.items():
        subparsers.add_parser(name, help=function.__doc__)
    subparsers.choices["delete-account"].add_argument("contact")
    subparsers.choices["add-contact"].add_argument("contact")
    subparsers.choices["add-contact"].add_argument("new_contact")
    arguments = vars(parser.parse_args())
    run_command = COMMANDS[arguments.pop("command")]
    try:
        run_command(str(DatabaseSettings.load_or_exit().database_url), **arguments)
    except OperationalError as error:
        sys.exit(f"The database of DATABASE_URL failed: {str(error.orig).splitlines()[0]}")


if __name__ == "__main__":
    main()
