"""Draw the photos in fixtures/photos from its expected.json, in fonts that training never saw."""

import argparse
import json
from datetime import date
from decimal import Decimal
from pathlib import Path
from random import Random

import numpy as np
from PIL import Image, ImageOps

from dev.fixtures import FIXTURES_DIRECTORY
from dueleaf.recognition.results import ChequeReading
from dueleaf.recognition.text.ink import TextBox
from training.synthesis.camera import photograph_sheet
from training.synthesis.cheque import ChequeSheet, CodeLineWriter
from training.synthesis.corpus import Corpus
from training.synthesis.fonts import LANGUAGES
from training.synthesis.sheet import Sheet
from training.synthesis.vocabulary import NumberFormat

OUTPUT_DIRECTORY = FIXTURES_DIRECTORY / "photos"
EXPECTED = json.loads((OUTPUT_DIRECTORY / "expected.json").read_bytes())
PAGE_WIDTH = 860
PAGE_HEIGHT = 720
ROW_PITCH = 72
# Chosen for clear photos: tests check behaviour, and `training.evaluate` measures accuracy.
SHEET_SEED = 24
CHEQUE_SEED = 14
CAMERA_SEED = 9


def draw_page(
    corpus: Corpus, rows: list[list[str]], column_xs: list[int], paper: str = "ruled"
) -> Sheet:
    """Text runs leftwards from `column_xs` when they descend."""
    random = Random(SHEET_SEED)
    sheet = Sheet(random, PAGE_WIDTH, PAGE_HEIGHT)
    sheet.draw_rules(paper, ROW_PITCH + 27, ROW_PITCH)
    writer = corpus.create_writer(random, "print")
    direction = 1 if column_xs == sorted(column_xs) else -1
    for index, row in enumerate(rows, start=2):
        for text, x in zip(row, column_xs, strict=True):
            if text:
                sheet.draw_text(writer, text, (x, index * ROW_PITCH), 1, direction)
    return sheet


def draw_simple_page(corpus: Corpus, language: str) -> Sheet:
    number_format = NumberFormat(True, "", "٫") if language == "ar" else NumberFormat()
    rows = [
        [line["name"], number_format.format_amount(Decimal(line["amount"]))]
        for line in EXPECTED[f"notebook-{language}.jpg"]
    ]
    return draw_page(corpus, rows, [100, 560] if language == "en" else [760, 300])


def draw_mixed_page(corpus: Corpus) -> Sheet:
    """Squared paper, three scripts, a title, dates, amounts first, a total, a struck-out line."""
    lines = EXPECTED["notebook-mixed.jpg"]
    total = sum(Decimal(line["amount"]) for line in lines)
    rows = [[f"{day}/3", line["amount"], line["name"]] for day, line in enumerate(lines, start=11)]
    rows = [["", "March 2027", ""], *rows, ["", str(total), "Total"], ["15/3", "480", "Paul Reed"]]
    sheet = draw_page(corpus, rows, [60, 250, 500], "squared")
    for _ in range(2):
        sheet.strike_fields(len(rows[-1]))
    return sheet


def draw_cheque(corpus: Corpus) -> Sheet:
    fields = EXPECTED["cheque.jpg"]
    due_date = date.fromisoformat(fields["dueDate"])
    cheque = ChequeReading(Decimal(fields["amount"]), fields["bank"], fields["number"], due_date)
    return ChequeSheet(Random(CHEQUE_SEED), corpus, "en", "print", cheque)


def draw_boxed_cheque(corpus: Corpus) -> Sheet:
    """A date in boxes, an unmarked amount, and a number that only the code line states."""
    random = Random(SHEET_SEED)
    sheet = Sheet(random, 1300, 600)
    printer = corpus.create_writer(random, "print")
    sheet.draw_text(printer, "Bank of Palestine Main Branch", (60, 70), 0.9)
    sheet.draw_text(printer, "Pay to the order of", (60, 250), 0.7)
    sheet.draw_text(printer, "Signature", (60, 430), 0.7)
    sheet.draw_text(printer, "2750", (980, 300), 1.3)
    for index, digit in enumerate("11042027"):
        left = 860 + 46 * index
        box = TextBox(left + 23, 80, 46, 46, 0)
        sheet.draw_path(box.get_corners()[[0, 1, 2, 3, 0]], sheet.ink_level, 2)
        sheet.draw_text(printer, digit, (left + 14, 80), 1)
    code_line_writer = CodeLineWriter(random, corpus.fonts, "print", {})
    sheet.draw_text(code_line_writer, '"203958" :89461: 7012345678"', (130, 540), 0.75)
    return sheet


def draw_flower() -> Sheet:
    sheet = Sheet(Random(SHEET_SEED), PAGE_WIDTH, PAGE_HEIGHT)
    angles = np.linspace(0, 2 * np.pi, 400)
    radii = 260 * np.cos(4 * angles)
    points = np.column_stack([radii * np.cos(angles), radii * np.sin(angles)])
    sheet.draw_path(points + np.array([PAGE_WIDTH, PAGE_HEIGHT]) / 2, sheet.ink_level, 4)
    return sheet


def save_photo(name: str, sheet: Sheet) -> None:
    photo, _ = photograph_sheet(Random(CAMERA_SEED), sheet)
    gray = ImageOps.autocontrast(Image.fromarray(photo))
    ImageOps.colorize(gray, "#141c3c", "#fffaf0").save(OUTPUT_DIRECTORY / name, quality=70)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True)
    corpus = Corpus(parser.parse_args().data_directory, "held_out")
    for language in LANGUAGES:
        save_photo(f"notebook-{language}.jpg", draw_simple_page(corpus, language))
    save_photo("notebook-mixed.jpg", draw_mixed_page(corpus))
    save_photo("cheque.jpg", draw_cheque(corpus))
    save_photo("cheque-boxed.jpg", draw_boxed_cheque(corpus))
    save_photo("unrelated.jpg", draw_flower())


if __name__ == "__main__":
    main()
