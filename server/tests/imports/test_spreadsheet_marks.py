from io import BytesIO

import pytest
import xlwt

from tests.support.spreadsheets import build_ods, build_xlsx, read_balances, read_file, read_lines

ROWS = [["Name", "Balance"], ["Sam", 90], ["Dana", 20]]


def build_styled_xlsx(rows, styles_by_row_index):
    def write_cells(workbook, sheet):
        for index, row in enumerate(rows):
            sheet.write_row(index, 0, row, workbook.add_format(styles_by_row_index.get(index, {})))

    return build_xlsx(write_cells)


def build_edited_xlsx(edit_sheet):
    def write_cells(_, sheet):
        for index, row in enumerate(ROWS):
            sheet.write_row(index, 0, row)
        edit_sheet(sheet)

    return build_xlsx(write_cells)


def build_styled_xls(last_row_style="", is_last_row_hidden=False):
    workbook = xlwt.Workbook()
    sheet = workbook.add_sheet("Debts")
    for row_index, style in enumerate(["", "", last_row_style]):
        for index, value in enumerate(ROWS[row_index]):
            sheet.write(row_index, index, value, xlwt.easyxf(style))
    sheet.row(2).hidden = is_last_row_hidden
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_styled_ods(last_row_attributes="", last_cell_attributes=""):
    return build_ods(
        '<style:style style:name="struck">'
        '<style:text-properties style:text-line-through-style="solid"/></style:style>'
        "<row><cell><p>Name</p></cell><cell><p>Balance</p></cell></row>"
        '<row><cell><p>Sam</p></cell><cell office:value="90"/></row>'
        f"<row {last_row_attributes}><cell><p>Dana</p></cell>"
        f'<cell office:value="20" {last_cell_attributes}/></row>'
    )


FILES_WITH_MARKED_LAST_ROW = {
    "xlsx_struck_out": build_styled_xlsx(ROWS, {2: {"font_strikeout": True}}),
    "xlsx_text_color": build_styled_xlsx(ROWS, {2: {"font_color": "red"}}),
    "xlsx_fill_color": build_styled_xlsx(ROWS, {2: {"bg_color": "yellow"}}),
    "xlsx_hidden": build_edited_xlsx(lambda sheet: sheet.set_row(2, options={"hidden": True})),
    "xlsx_comment": build_edited_xlsx(lambda sheet: sheet.write_comment("B3", "Paid on Sunday")),
    "xls_struck_out": build_styled_xls("font: struck_out on"),
    "xls_fill_color": build_styled_xls("pattern: pattern solid, fore_colour yellow"),
    "xls_hidden": build_styled_xls(is_last_row_hidden=True),
    "ods_struck_out": build_styled_ods(last_cell_attributes='table:style-name="struck"'),
    "ods_hidden": build_styled_ods(last_row_attributes='table:visibility="filter"'),
}


@pytest.mark.parametrize("name", FILES_WITH_MARKED_LAST_ROW)
def test_row_that_its_formatting_sets_apart_is_flagged(name):
    lines = read_lines(FILES_WITH_MARKED_LAST_ROW[name])

    assert [line.review_reason for line in lines] == [None, "marked_row"]


def test_marked_row_is_asked_about():
    reading = read_file(FILES_WITH_MARKED_LAST_ROW["xlsx_fill_color"])

    assert [question.code for question in reading.preview.questions] == ["marked_rows"]


def test_marked_row_stays_unchecked_after_the_mapping_is_confirmed():
    content = FILES_WITH_MARKED_LAST_ROW["xlsx_struck_out"]

    assert read_balances(content, row_kind="balance") == {"Sam": 90}


@pytest.mark.parametrize(
    ("rows", "styles"),
    [
        pytest.param(ROWS, {1: {"bg_color": "yellow"}, 2: {"bg_color": "yellow"}}, id="all_rows"),
        pytest.param(ROWS, {2: {"font_color": "black", "bg_color": "white"}}, id="black_on_white"),
        pytest.param([*ROWS, ["Ali", -7]], {3: {"font_color": "red"}}, id="all_credits"),
        pytest.param(
            [ROWS[0], *([f"Shop {letter}", 10] for letter in "ABCDEFGH"), ["Total", 80]],
            {index: {"bg_color": "silver"} for index in (1, 3, 5, 7)},
            id="every_second_row",
        ),
    ],
)
def test_decorative_color_needs_no_question(rows, styles):
    assert not read_file(build_styled_xlsx(rows, styles)).needs_mapping
