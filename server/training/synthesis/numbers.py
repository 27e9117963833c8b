"""Fills a sheet with numbers by many writers, for the number reader."""

from random import Random

from training.synthesis import vocabulary
from training.synthesis.corpus import Corpus
from training.synthesis.fonts import LANGUAGES
from training.synthesis.sheet import Sheet
from training.synthesis.writer import Writer

ROW_COUNT = 12


def create_number_writer(random: Random, corpus: Corpus) -> Writer:
    """Return a writer whose digits vary more in shape and spacing than those of a page."""
    if random.random() < 0.15:
        return corpus.create_writer(random, "print")
    writer = corpus.create_writer(random, "handwriting")
    # Distorted print fonts add digit shapes that few handwriting fonts have.
    if random.random() < 0.2:
        writer.fonts = corpus.create_writer(random, "print").fonts
    if random.random() < 0.2:
        writer.letter_gap = random.uniform(-3, 1)
    writer.stretch *= random.uniform(0.85, 1.2)
    return writer


def draw_number_sheet(random: Random, corpus: Corpus) -> Sheet:
    scale = random.uniform(0.65, 1.1)
    pitch = 56 * scale
    sheet = Sheet(random, 1000, round(pitch * (ROW_COUNT + 1)))
    sheet.draw_rules(
        random.choice(["ruled", "ruled", "squared", "plain"]), scale * random.uniform(8, 26), pitch
    )
    for row_index in range(1, ROW_COUNT + 1):
        language = random.choices(LANGUAGES, [40, 45, 15])[0]
        number_format = vocabulary.choose_number_format(random, language)
        writer = create_number_writer(random, corpus)
        x = 30.0
        while True:
            text = number_format.format_amount(vocabulary.choose_amount(random))
            box = sheet.draw_text(writer, text, (x, row_index * pitch), scale)
            if box is None:
                break
            x += box.width + 36 * scale
    return sheet
