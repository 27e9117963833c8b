from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from dueleaf.core.database import build_driver_url
from dueleaf.core.settings import DatabaseSettings
from dueleaf.tables import load_metadata

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(str(database_url)), poolclass=NullPool).begin() as connection:
    # Replicas that are deployed together migrate one after another.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtextextended("migrations", 0))))
    context.configure(connection=connection, target_metadata=load_metadata())
    context.run_migrations()
