"""Fills a sheet with numbers by many writers, for the number reader."""

from random import Random

from training.synthesis import vocabulary
from training.synthesis.corpus import Corpus
from training.synthesis.sheet import Sheet

ROW_COUNT = 12


def draw_number_sheet(random: Random, corpus: Corpus) -> Sheet:
    scale = random.uniform(0.65, 1.1)
    pitch = 56 * scale
    sheet = Sheet(random, 1000, round(pitch * (ROW_COUNT + 1)))
    sheet.draw_rules(
        random.choice(["ruled", "ruled", "squared", "plain"]), scale * random.uniform(8, 26), pitch
    )
    for row_index in range(1, ROW_COUNT + 1):
        language = "ar" if random.random() < 0.6 else "en"
        writer = corpus.create_writer(random, "print" if random.random() < 0.22 else "handwriting")
        number_format = vocabulary.choose_number_format(random, language)
        if writer.is_handwriting and not number_format.is_arabic_indic and random.random() < 0.35:
            writer.glyph_source = "scan"
        x = 30.0
        while True:
            text = number_format.format_amount(vocabulary.choose_amount(random))
            box = sheet.draw_text(writer, text, (x, row_index * pitch), scale)
            if box is None:
                break
            x += box.width + 36 * scale
    return sheet
