from dataclasses import replace
from decimal import Decimal
from uuid import UUID

import pytest

from tests.recognition.photos.support import build_rows, read_lines, summarize_lines

DEBT_ROWS = ["Sam Reed | 250", "Dana Fox | 80"]
DEBT_LINES = [{"name": "Sam Reed", "amount": "250.00"}, {"name": "Dana Fox", "amount": "80.00"}]


@pytest.mark.parametrize(
    "texts",
    [
        ["250 | Sam Reed", "80 | Dana Fox"],
        ["Sam Reed - 250", "Dana Fox:80"],
        ["1. | Sam Reed | 250", "2. | Dana Fox | 80"],
        ["3/10 | Sam Reed | 250", "4.10.26 | Dana Fox | 80"],
        ["Sam Reed | 250 | 3.10", "Dana Fox | 80 | 14.10"],
        ["Sam Reed | 0523456789 | 250", "Dana Fox | 052-345-6780 | 80"],
        ["Sam Reed | ₪250", "Dana Fox | 80 NIS"],
        ["Sam Reed | 250 | Dana Fox | 80"],
    ],
)
def test_layout_does_not_change_the_lines(texts):
    assert summarize_lines(read_lines(build_rows(*texts))) == DEBT_LINES


@pytest.mark.parametrize(
    "heading", ["March 2026", "Page 12", "Name | Amount", "| Corner shop", "آذار ٢٠٢٦", "עמוד 12"]
)
def test_heading_is_left_out(heading):
    assert summarize_lines(read_lines(build_rows(heading, *DEBT_ROWS))) == DEBT_LINES


@pytest.mark.parametrize(
    "total", ["Total | 999", "المجموع | ٣٣٠", 'סה"כ | 330', "| 330", "Tatal | 330"]
)
def test_total_is_left_out(total):
    assert summarize_lines(read_lines(build_rows(*DEBT_ROWS, total))) == DEBT_LINES


@pytest.mark.parametrize("text", ["April | 2026", "Ann Page | 12", "Ann Page 12"])
def test_first_debt_that_resembles_a_heading_is_kept(text):
    assert len(read_lines(build_rows(text, *DEBT_ROWS))) == 3


def test_last_debt_that_equals_the_total_is_kept_for_review():
    last_line = read_lines(build_rows(*DEBT_ROWS, "Omar Said | 330"))[-1]

    assert (last_line.name, last_line.needs_review) == ("Omar Said", True)


def test_struck_out_line_is_left_out():
    rows = build_rows(*DEBT_ROWS, "Omar Said | 40")
    rows[2] = [replace(run, strike_logit=5) for run in rows[2]]

    assert summarize_lines(read_lines(rows)) == DEBT_LINES


def test_line_that_may_be_struck_out_is_kept_for_review():
    [row] = build_rows("Omar Said | 40")

    [line] = read_lines([[replace(run, strike_logit=0) for run in row]])

    assert line.needs_review


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2 400", "2400"),
        ("2.400,75", "2400.75"),
        ("٣٧٥,٥٠", "375.50"),
        ("١,٢٠٠,٥٠", "1200.50"),
        ("٦.", "60"),
        ("500/-", "500"),
    ],
)
def test_amount_notation_is_understood(text, expected):
    [line] = read_lines(build_rows(f"Sam Reed | {text}"))

    assert line.amount == Decimal(expected)


@pytest.mark.parametrize(
    ("text", "currency"), [("18.375", "ILS"), ("2,400", "JOD"), ("-60", "ILS"), ("", "ILS")]
)
def test_ambiguous_or_invalid_amount_is_left_empty_for_review(text, currency):
    [line] = read_lines(build_rows(f"Sam Reed | {text}"), currency=currency)

    assert (line.amount, line.needs_review) == (None, True)


@pytest.mark.parametrize("text", ["Sam Reed | 2?0", "Sam Reed | 300 | 120", "Sam Reed | 80 USD"])
def test_doubtful_amount_needs_review(text):
    [line] = read_lines(build_rows(text))

    assert line.needs_review


@pytest.mark.parametrize(
    ("written_name", "customer_name"),
    [
        ("اسامه", "أُسامة"),
        ("مصطفي", "مصطفى"),
        ("عبدالله", "عبد الله"),
        ("ג'ורג'", "ג׳ורג׳"),
        ("jose", "José"),
        ("Dana F_x", "Dana Fox"),
    ],
)
def test_spelling_variant_is_preselected(written_name, customer_name):
    [line] = read_lines(build_rows(f"{written_name} | 50"), [customer_name])

    assert line.customer_id == UUID(int=0)


@pytest.mark.parametrize(
    ("written_name", "customer_names"),
    [("حسن", ["حسين"]), ("Sam", ["Sam", "Sam"]), ("D_n Fox", ["Dan Fox", "Don Fox"])],
)
def test_similar_or_shared_name_is_only_suggested(written_name, customer_names):
    [line] = read_lines(build_rows(f"{written_name} | 50"), customer_names)

    assert (line.customer_id, len(line.suggested_customer_ids)) == (None, len(customer_names))
