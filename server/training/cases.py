"""The pages and cheques that `training.evaluate` measures."""

import json
from collections.abc import Iterator
from decimal import Decimal
from itertools import product
from pathlib import Path
from random import Random
from typing import get_args

import cv2
import numpy as np
from PIL import Image

from dueleaf.recognition.results import ChequeReading
from dueleaf.recognition.text.ink import Array, scale_image
from training.scoring import PageCase
from training.synthesis.camera import photograph_sheet
from training.synthesis.cheque import ChequeSheet, choose_cheque
from training.synthesis.corpus import Corpus
from training.synthesis.fonts import LANGUAGES, Style
from training.synthesis.glyphs import draw_scanned_digit
from training.synthesis.notebook import ExpectedLine, NotebookSheet
from training.synthesis.sheet import Sheet
from training.synthesis.vocabulary import choose_amount
from training.synthesis.writer import join_strips

CUSTOMER_COUNT = 300
AMOUNTS_PER_PAGE = 10
MADBASE_AMOUNT_COUNT = 200


def encode_photo(random: Random, sheet: Sheet) -> bytes:
    photo, _ = photograph_sheet(random, sheet)
    return cv2.imencode(".png", photo)[1].tobytes()


def read_gray_image(path: Path) -> Array:
    return np.asarray(Image.open(path).convert("L"))


def generate_pages(corpus: Corpus, seeds: range) -> Iterator[PageCase]:
    for style, language, seed in product(get_args(Style), LANGUAGES, seeds):
        random = Random(f"page {style} {language} {seed}")
        sheet = NotebookSheet(random, corpus, language, style, random.randint(3, 18))
        names = [corpus.names[language].choose_name(random) for _ in range(CUSTOMER_COUNT)]
        yield PageCase(
            f"generated {style}/{language}", encode_photo(random, sheet), sheet.lines, names
        )


def generate_cheques(corpus: Corpus, seeds: range) -> Iterator[tuple[bytes, ChequeReading]]:
    for style, language, seed in product(get_args(Style), LANGUAGES, seeds):
        random = Random(f"cheque {style} {language} {seed}")
        cheque = choose_cheque(random, language)
        yield encode_photo(random, ChequeSheet(random, corpus, language, style, cheque)), cheque


def load_sample_pages(directory: Path) -> Iterator[PageCase]:
    customers = json.loads((directory / "customers.json").read_bytes())
    for page in json.loads((directory / "expected.json").read_bytes()):
        lines = [ExpectedLine(line["name"], Decimal(line["amount"])) for line in page["lines"]]
        image_bytes = (directory / page["file"]).read_bytes()
        yield PageCase(
            f"notebook-pages {page['tier']}", image_bytes, lines, customers[page["language"]]
        )


def load_sample_amounts(directory: Path) -> list[tuple[Array, Decimal]]:
    return [
        (255 - read_gray_image(directory / sample["file"]), Decimal(sample["text"]))
        for sample in json.loads((directory / "expected.json").read_bytes())
    ]


def compose_madbase_amounts(directory: Path) -> list[tuple[Array, Decimal]]:
    """Compose amounts from MADBase's test images, which are named id_N_label_DIGIT.png."""
    random = Random(0)
    images = {
        digit: np.stack(
            [read_gray_image(path) for path in sorted(directory.glob(f"*_{digit}.png"))]
        )
        for digit in "0123456789"
    }
    # MADBase enlarges the zero, which is a dot, to the size of the other digits.
    images["0"] = np.stack([np.pad(scale_image(image, 8 / 28), 10) for image in images["0"]])
    amounts = []
    for _ in range(MADBASE_AMOUNT_COUNT):
        text = str(int(choose_amount(random)))
        glyphs = [draw_scanned_digit(random, images[digit]) for digit in text]
        amounts.append((join_strips(glyphs, [random.randint(3, 8) for _ in text]), Decimal(text)))
    return amounts


def compose_amount_pages(
    group: str, corpus: Corpus, amounts: list[tuple[Array, Decimal]]
) -> Iterator[PageCase]:
    """Put masks of real handwriting on ruled pages beside names, to pass the whole pipeline."""
    random = Random(group)
    for start in range(0, len(amounts), AMOUNTS_PER_PAGE):
        sheet = Sheet(random, 1000, 1100)
        sheet.draw_rules("ruled", 122, 90)
        writer = corpus.create_writer(random, "handwriting")
        lines = []
        for index, (mask, amount) in enumerate(amounts[start : start + AMOUNTS_PER_PAGE]):
            name, y = corpus.names["en"].choose_word(random), 100 + 90 * index
            sheet.draw_text(writer, name, (100, y), 1.1)
            sheet.draw_mask(mask * (sheet.ink_level / 255), 600, y - len(mask) // 2)
            lines.append(ExpectedLine(name, amount))
        yield PageCase(group, encode_photo(random, sheet), lines, [])
