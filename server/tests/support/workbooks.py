from io import BytesIO

from python_calamine import CalamineWorkbook


async def download_workbook(client, path="/backup", **params):
    response = await client.get(path, params=params)
    assert response.status_code == 200, response.text
    return response.content


def read_rows(content, sheet_name):
    sheet = CalamineWorkbook.from_filelike(BytesIO(content)).get_sheet_by_name(
        sheet_name, load_merged_cells=False
    )
    header, *rows = sheet.to_python()
    return [dict(zip(header, row, strict=True)) for row in rows]
