import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, text

from dev.export_openapi import OPENAPI_PATH, render_openapi
from dueleaf.core.database import build_driver_url
from dueleaf.tables import load_metadata

CHECKS_QUERY = text("""
    SELECT conname, pg_get_constraintdef(oid) FROM pg_constraint
    WHERE contype = 'c' AND connamespace = CAST(:schema AS regnamespace)
""")


@pytest.fixture
def engine(settings):
    return create_engine(build_driver_url(str(settings.database_url)), poolclass=NullPool)


def test_openapi_file_is_current():
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()

    assert is_current, "run `npm run generate:api`"


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []


def test_migrations_have_the_check_constraints_of_the_models(engine):
    """Alembic does not compare their expressions, which also list the values of each enum."""
    with engine.connect() as connection:
        migrated = connection.execute(CHECKS_QUERY, {"schema": "public"})
        connection.execute(text("CREATE SCHEMA models; SET LOCAL search_path = models"))

        load_metadata().create_all(connection)

        declared = connection.execute(CHECKS_QUERY, {"schema": "models"})
        assert set(migrated) == set(declared)
