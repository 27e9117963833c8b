import json
from io import BytesIO
from uuid import UUID

import numpy as np
from PIL import Image

from dev.fixtures import read_fixture
from dueleaf.core.geometry import BoundingBox
from dueleaf.parsing.customers import KnownCustomer
from dueleaf.recognition.pages.reader import read_page_lines
from dueleaf.recognition.text.alphabet import (
    ALPHABET,
    BLANK,
    encode_text,
    is_right_to_left,
    reverse_if_right_to_left,
)
from dueleaf.recognition.text.ink import TextBox
from dueleaf.recognition.text.scan import TextRun
from dueleaf.recognition.text.words import split_words

EXPECTED = json.loads(read_fixture("photos/expected.json"))
COLUMN_WIDTH = 400
CHARACTER_WIDTH = 12
# In `build_rows`, each of these stands for a character that the reader cannot decide on.
AMBIGUOUS_CHARACTERS = {"?": "17", "_": "ao"}


def read_photo(name):
    return read_fixture(f"photos/{name}")


def open_photo(name):
    return Image.open(BytesIO(read_photo(name)))


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def summarize_lines(lines):
    return [{"name": line.name, "amount": str(line.amount)} for line in lines]


def read_lines(rows, customer_names=(), currency="ILS"):
    customers = [KnownCustomer(UUID(int=index), name) for index, name in enumerate(customer_names)]
    return read_page_lines(rows, customers, currency, lambda boxes: BoundingBox(0, 0, 1, 1))


def build_rows(*texts):
    """Stand in for the networks. "|" separates a row's columns."""
    return [
        [
            build_run(cell.strip(), column_index * COLUMN_WIDTH, row_index * 50)
            for column_index, cell in enumerate(text.split("|"))
            if cell.strip()
        ]
        for row_index, text in enumerate(texts)
    ]


def build_run(text, left, center_y):
    words = text.split()[::-1] if is_right_to_left(text) else text.split()
    path = BLANK.join(" ".join(map(reverse_if_right_to_left, words)))
    frames = np.full((len(path), len(ALPHABET)), 1e-7)
    for frame, character in zip(frames, path, strict=True):
        classes = encode_text(AMBIGUOUS_CHARACTERS.get(character, character))
        frame[classes] = 1 / len(classes)
    width = len(text) * CHARACTER_WIDTH
    frame_edges = np.linspace(left, left + width, len(frames) + 1)
    box = TextBox(left + width / 2, center_y, width, 24, 0)
    return TextRun(
        box,
        split_words(np.array([frames, frames]), frame_edges),
        detection_logit=10,
        strike_logit=-10,
    )
