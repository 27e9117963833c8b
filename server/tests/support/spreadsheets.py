from datetime import date
from io import BytesIO

import pytest
from xlsxwriter import Workbook

from dueleaf.draft_store.errors import RecognitionError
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


def read_lines(content, customers=(), currency="ILS", timezone="Asia/Jerusalem"):
    content = content.encode() if isinstance(content, str) else content
    return read_spreadsheet(content, customers, currency, timezone, TODAY)


def read_refusal(content, **options):
    with pytest.raises(RecognitionError) as raised:
        read_lines(content, **options)
    return raised.value.args


async def get_balances(client):
    """Return the name and balance of each customer, sorted."""
    ledger = await get_json(client, "/ledger")
    return sorted((customer["name"], customer["balance"]) for customer in ledger["customers"])
