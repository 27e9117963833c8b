import pytest

from tests.support.spreadsheets import read_file, read_lines


@pytest.mark.parametrize(
    "rows",
    [
        "Ali,10\nBen,25\nSubtotal,35\nCy,4\nTotal,39",
        "Ali,10\nBen,25\nCy,4\nTotal for Ben,29\nTotal,39",
        "Ali,10\nTotal for Ali,10\nBen,25\nCy,4\nTotal north,29",
        "Ali,10\nBen,25\nCarried over,35\nName,Balance\nBrought forward,35\nCy,4",
        "Ali,10\nBen,25\nCy,4\n,39",
    ],
)
def test_totals_are_left_out(rows):
    assert [line.name for line in read_lines(f"Name,Balance\n{rows}")] == ["Ali", "Ben", "Cy"]


def test_row_that_equals_the_sum_above_is_flagged_whatever_its_label():
    lines = read_lines("Name,Balance\nA,1\nB,5\nNorth,6\nC,4\nD,5\nSouth,9\nEverybody,15")

    flagged_names = [line.name for line in lines if line.review_reason == "possible_total"]
    assert flagged_names == ["North", "South", "Everybody"]


def test_total_above_its_rows_is_flagged():
    line, *_ = read_lines("Name,Balance\nEverybody,39\nAli,10\nBen,25\nCy,4")

    assert line.review_reason == "possible_total"


def test_totals_that_head_their_groups_are_flagged():
    lines = read_lines("Name,Balance\nNorth,35\nAli,10\nBen,25\nSouth,4\nCy,4")

    assert [line.name for line in lines if line.checked] == ["Ali", "Ben", "Cy"]


def test_figures_between_the_rows_and_their_total_are_flagged():
    lines = read_lines("Name,Balance\nAli,10\nBen,25\nCy,4\nAccounts,3\nAverage,13\nNet,39")

    assert [line.name for line in lines if line.checked] == ["Ali", "Ben", "Cy"]


def test_files_total_shows_that_such_a_row_is_a_customer():
    lines = read_lines("Name,Balance\nAli,100\nBen,200\nCy,300\nTotal,600")

    assert [line.checked for line in lines] == [True, True, True]


def test_customer_named_like_a_total_is_kept():
    *_, line = read_lines("Name,Balance\nSam,5\nTotal Garage,5")

    assert (line.name, line.checked) == ("Total Garage", True)


def test_preview_has_both_totals():
    preview = read_file("Name,Balance\nAli,10\nBen,25\nGrand total:,99").preview

    assert (preview.customer_count, preview.total, preview.file_total) == (2, 35, 99)
