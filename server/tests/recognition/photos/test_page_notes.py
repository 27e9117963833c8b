from decimal import Decimal
from uuid import UUID

import pytest

from dueleaf.imports.lines import build_page_lines
from dueleaf.imports.models import LineKind
from dueleaf.recognition.results import NotebookPage
from tests.recognition.photos.support import build_rows, read_lines

GOODS_ROWS = ["Dana Fox | bread | 8", "Omar Said | oil | 45"]


@pytest.mark.parametrize(
    ("text", "name", "note"),
    [
        ("Sam Reed | milk and eggs | 20", "Sam Reed", "milk and eggs"),
        ("Sam Reed - Milk | | 20", "Sam Reed", "Milk"),
        ("Sam Reed (milk) | | 20", "Sam Reed", "milk"),
        ("Sam Reed flour 5 kg | | 20", "Sam Reed", "flour 5 kg"),
        ("٢٠ | حليب وخبز | سامي حداد", "سامي حداد", "حليب وخبز"),
        ("20 | שמן זית | דוד לוי", "דוד לוי", "שמן זית"),
    ],
)
def test_goods_become_the_note(text, name, note):
    line = read_lines(build_rows(text, text))[0]

    assert (line.name, line.note, line.amount, line.needs_review) == (name, note, 20, False)


def test_customers_are_matched_without_the_goods():
    lines = read_lines(build_rows("٢٠ | سامي حداد حليب", "٨ | ليلى خبز"), ["سامي حداد", "ليلى"])

    assert [line.customer_id for line in lines] == [UUID(int=0), UUID(int=1)]


@pytest.mark.parametrize(
    "texts",
    [
        ["Sam Reed | 20", "Dana Fox | 8"],
        ["Sam Reed | milk | 20", *GOODS_ROWS],
        ["Sam Reed paid 20"],
    ],
)
def test_surname_of_a_new_customer_is_not_a_note(texts):
    line = read_lines(build_rows(*texts), ["Sam"])[0]

    assert (line.name, line.customer_id) == ("Sam Reed", None)


@pytest.mark.parametrize(
    "text",
    [
        "Sam paid 50",
        "Sam | payment | 50",
        "payment from Sam | 50",
        "٥٠ | دفعة | سامي",
        "دفع سامي ٥٠",
        "דוד שילם 50",
    ],
)
def test_payment_word_makes_a_payment(text):
    [line] = read_lines(build_rows(text), ["Sam", "سامي", "דוד"])

    assert (line.is_payment, line.amount, line.note, line.needs_review) == (True, 50, None, False)


@pytest.mark.parametrize("text", ["Sam not paid 50", "سامي ما دفع ٥٠", "דוד לא שילם 50"])
def test_negated_payment_word_makes_no_payment(text):
    [line] = read_lines(build_rows(text), ["Sam", "سامي", "דוד"])

    assert not line.is_payment


def test_payment_word_in_a_customers_name_makes_no_payment():
    [line] = read_lines(build_rows("Ali Jama | 50"), ["Ali", "Ali Jama"])

    assert (line.customer_id, line.is_payment) == (UUID(int=1), False)


@pytest.mark.parametrize(
    "text",
    [
        "Sam | 250 paid",
        "Sam 300 paid 100",
        "Sam | milk 12 bread 8",
        "Sam | returned milk | 20",
        "Sam | transferred | 20",
        "Sam | milk paid | 20",
    ],
)
def test_line_with_several_meanings_needs_review(text):
    assert read_lines(build_rows(text, *GOODS_ROWS), ["Sam"])[0].needs_review


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Sam | 50", (LineKind.BALANCE, Decimal(50), None)),
        ("Sam took milk | 50", (LineKind.TRANSACTION, Decimal(50), "took milk")),
        ("Sam paid | 50", (LineKind.TRANSACTION, Decimal(-50), None)),
    ],
)
def test_import_line_has_the_kind_sign_and_note_of_its_row(text, expected):
    page = NotebookPage(tuple(read_lines(build_rows(text))))

    [line] = build_page_lines(page).lines

    assert (line.kind, line.amount, line.note) == expected
