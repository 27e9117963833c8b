from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session

from dueleaf.core.database import build_driver_url


def open_snapshot(database_url: str) -> Session:
    """Connect from the child process that writes a workbook. All statements see the same data."""
    url = build_driver_url(database_url)
    return Session(create_engine(url, poolclass=NullPool, isolation_level="REPEATABLE READ"))
