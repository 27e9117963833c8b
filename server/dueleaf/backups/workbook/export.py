"""The entry point of the child process, which has its own connection to PostgreSQL."""

from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlalchemy import NullPool, create_engine
from sqlalchemy.orm import Session
from xlsxwriter import Workbook

from dueleaf.backups.workbook import labels
from dueleaf.backups.workbook.summary import list_summary_rows
from dueleaf.backups.workbook.tables import build_tables
from dueleaf.backups.workbook.writer import WorkbookWriter
from dueleaf.core.database import build_driver_url
from dueleaf.tenancy.models import Business

FETCH_ROW_COUNT = 2000


def export_workbook(database_url: str, business_id: UUID, now: datetime, output_path: Path) -> None:
    """Stream one database snapshot into a workbook, so that its sheets agree with each other."""
    engine = create_engine(
        build_driver_url(database_url), poolclass=NullPool, isolation_level="REPEATABLE READ"
    )
    # With `tmpdir`, the caller's cleanup also removes the partial files of a killed process.
    options = {"constant_memory": True, "tmpdir": output_path.parent}
    with Session(engine) as session, Workbook(output_path, options) as workbook:
        business = session.get_one(Business, business_id)
        writer = WorkbookWriter(workbook, business)
        writer.write_table(
            labels.SUMMARY, [labels.ITEM, labels.VALUE], list_summary_rows(session, business, now)
        )
        for table in build_tables(business_id):
            query = table.query.add_columns(*table.columns.values())
            rows = session.execute(query.execution_options(yield_per=FETCH_ROW_COUNT))
            writer.write_table(table.title, list(table.columns), rows)
