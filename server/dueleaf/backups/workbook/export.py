"""The entry point of the child process, which has its own connection to PostgreSQL."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from dueleaf.backups.workbook.summary import get_summary_values
from dueleaf.backups.workbook.tables import build_tables
from dueleaf.tenancy.models import Business
from dueleaf.workbooks.database import open_snapshot
from dueleaf.workbooks.writer import open_workbook

FETCH_ROW_COUNT = 2000


def export_workbook(database_url: str, business_id: UUID, now: datetime, output_path: Path) -> None:
    """Stream one database snapshot into a workbook, so that its sheets agree with each other."""
    with open_snapshot(database_url) as session:
        business = session.get_one(Business, business_id)
        with open_workbook(output_path, business) as writer:
            writer.write_summary(get_summary_values(session, business, now).items())
            for table in build_tables(business_id):
                query = table.query.add_columns(*table.columns.values())
                rows = session.execute(query.execution_options(yield_per=FETCH_ROW_COUNT))
                writer.write_table(table.title, list(table.columns), rows)
