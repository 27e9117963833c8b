import re
from collections import defaultdict
from datetime import date
from decimal import Decimal
from io import BytesIO
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
import xlwt
from xlsxwriter import Workbook

from dueleaf.draft_store.errors import RecognitionError
from dueleaf.imports.schemas import MappingChange
from dueleaf.imports.spreadsheet.context import SheetContext
from dueleaf.imports.spreadsheet.reader import read_spreadsheet
from tests.support.http import get_json

TODAY = date(2027, 3, 15)


def build_workbook(**rows_by_sheet):
    output = BytesIO()
    options = {"in_memory": True, "default_date_format": "mm/dd/yyyy"}
    with Workbook(output, options) as workbook:
        for name, rows in rows_by_sheet.items():
            sheet = workbook.add_worksheet(name)
            for index, row in enumerate(rows):
                sheet.write_row(index, 0, row)
    return output.getvalue()


def build_xlsx(write_cells):
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        write_cells(workbook, workbook.add_worksheet())
    return output.getvalue()


def build_xls(rows, number_format="General", merged_ranges=()):
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Debts", cell_overwrite_ok=True)
    for merged_range in merged_ranges:
        sheet.merge(*merged_range)
    for row_index, row in enumerate(rows):
        for index, value in enumerate(row):
            code = "dd/mm/yyyy" if isinstance(value, date) else number_format
            sheet.write(row_index, index, value, xlwt.easyxf(num_format_str=code))
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_ods(rows_xml):
    """In `rows_xml`, `<row>`, `<cell>` and `<p>` stand for their OpenDocument elements."""
    rows_xml = re.sub(r"(</?)(row|cell)", r"\1table:table-\2", rows_xml)
    rows_xml = re.sub(r"(</?)p>", r"\1text:p>", rows_xml)
    namespaces = " ".join(
        f'xmlns:{name}="urn:oasis:names:tc:opendocument:xmlns:{name}:1.0"'
        for name in ("office", "style", "table", "text")
    )
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr(
            "content.xml",
            f'<office:document-content {namespaces}><table:table table:name="Debts">'
            f"{rows_xml}</table:table></office:document-content>",
        )
    return output.getvalue()


def read_file(content, customers=(), currency="ILS", country="IL", **edits):
    """With `edits`, read as the owner's confirmed mapping says."""
    content = content.encode() if isinstance(content, str) else content
    context = SheetContext(currency, country, TODAY)
    change = MappingChange(client_id=uuid4(), mapping=edits) if edits else None
    return read_spreadsheet(content, customers, context, change)


def read_lines(content, customers=(), **options):
    return read_file(content, customers, **options).lines


def read_balances(content, **options):
    """Return the sum of the checked lines of each name."""
    balances = defaultdict(Decimal)
    for line in read_lines(content, **options):
        if line.checked:
            balances[line.name] += line.amount
    return dict(balances)


def read_refusal(content):
    with pytest.raises(RecognitionError) as raised:
        read_file(content)
    return raised.value.args


async def get_balances(client):
    """Return the name and balance of each customer, sorted."""
    ledger = await get_json(client, "/ledger")
    return sorted((customer["name"], customer["balance"]) for customer in ledger["customers"])
