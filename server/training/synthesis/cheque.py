"""Lays out a random cheque."""

from datetime import date, timedelta
from random import Random

import numpy as np

from dueleaf.recognition.results import ChequeReading
from dueleaf.recognition.text.ink import Array, TextBox
from training.synthesis import vocabulary
from training.synthesis.corpus import Corpus
from training.synthesis.fonts import Style, load_font
from training.synthesis.glyphs import DIGIT_HEIGHT
from training.synthesis.sheet import Sheet
from training.synthesis.writer import Writer, draw_string

CODE_LINE_TEMPLATES = [
    '"{number}" :{routing}: {account}"',
    '"{number}" {account}: {routing}" 31',
    '"{number}"12-{routing}:{account}"',
    ':{routing}: {account}" {number}',
]


def choose_cheque(random: Random, language: str) -> ChequeReading:
    return ChequeReading(
        amount=vocabulary.choose_amount(random) + 100,
        bank=random.choice(vocabulary.get_phrases(language, "banks")),
        number=str(random.randrange(1, 10 ** random.randint(3, 6))).zfill(random.randint(6, 8)),
        due_date=date(2026, 1, 1) + timedelta(days=random.randrange(1500)),
    )


class CodeLineWriter(Writer):
    """Prints in E-13B, the magnetic font of a cheque's bottom line."""

    def draw_word(self, word: str) -> Array:
        font = load_font(self.library.paths["GnuMICR"], "0", DIGIT_HEIGHT)
        # The font keeps the transit, on-us and dash symbols at these letters.
        return draw_string(font, word.translate(str.maketrans(':"-', "ACD")))


class ChequeSheet(Sheet):
    def __init__(
        self, random: Random, corpus: Corpus, language: str, style: Style, cheque: ChequeReading
    ) -> None:
        super().__init__(random, 1300, random.randint(560, 640))
        self.language = language
        self.names = corpus.names[language]
        self.printer = corpus.create_writer(random, "print")
        self.writer = corpus.create_writer(random, style)
        self.code_line_writer = CodeLineWriter(random, corpus.fonts, "print", {})
        self.direction = 1 if language == "en" else -1
        self.date_y = random.choice([0.24, 0.72])
        self.draw_security_pattern()
        self.draw_form(cheque)
        self.fill_form(cheque)

    def draw_phrase(
        self, writer: Writer, text: str, x: float, y: float, scale: float
    ) -> TextBox | None:
        """Draw at fractions of the sheet, with x measured from the side where lines start."""
        x += self.random.uniform(-0.008, 0.008)
        anchor = (self.width * (x if self.direction > 0 else 1 - x), self.height * y)
        return self.draw_text(writer, text, anchor, scale, self.direction)

    def draw_security_pattern(self) -> None:
        xs = np.arange(0, self.width + 8, 8)
        wave = self.random.uniform(0, 20) * np.sin(xs / self.random.uniform(10, 70))
        level = self.ink_level * self.random.uniform(0, 0.2)
        for y in range(0, self.height, self.random.randint(6, 18)):
            self.draw_path(np.column_stack([xs, y + wave]), level)

    def draw_form(self, cheque: ChequeReading) -> None:
        pay, total, day, signature, number, branch = vocabulary.get_phrases(
            self.language, "cheque_labels"
        )
        phrase = self.random.choice(vocabulary.get_phrases(self.language, "cheque_phrases"))
        routing, account = self.random.randrange(10**4, 10**5), self.random.randrange(10**9, 10**10)
        for text, x, y, scale in [
            (str(cheque.bank), 0.04, 0.09, self.random.uniform(0.8, 1.25)),
            (f"{branch} {self.names.choose_word(self.random)} {routing % 1000}", 0.04, 0.19, 0.5),
            (f"{number} {cheque.number}", 0.64, 0.09, 0.62),
            (pay, 0.04, 0.37, 0.52),
            (total, 0.04, 0.52, 0.52),
            (day, 0.62, self.date_y, 0.52),
            (signature, 0.04, 0.76, 0.52),
            (phrase, 0.04, 0.64, 0.48),
        ]:
            is_upper_case = text.isascii() and self.random.random() < 0.4
            self.draw_phrase(self.printer, text.upper() if is_upper_case else text, x, y, scale)
        for y in (0.41, 0.57, 0.8):
            ends = np.array([[0.32, y], [0.68, y]]) - [0.1 * self.direction, 0]
            self.draw_path(ends * [self.width, self.height], self.ink_level * 0.8)
        template = self.random.choice(CODE_LINE_TEMPLATES)
        code_line = template.format(number=cheque.number, routing=routing, account=account)
        self.draw_text(
            self.code_line_writer, code_line, (self.width * 0.1, self.height * 0.91), 0.75
        )

    def fill_form(self, cheque: ChequeReading) -> None:
        number_format = vocabulary.NumberFormat(
            self.language == "ar" and self.random.random() < 0.5
        )
        template = self.random.choice(["{}", "#{}#", "**{}**", "$ {}", "₪ {}", "{}/-", "={}="])
        amount = template.format(number_format.localize_digits(f"{cheque.amount:,.2f}"))
        date_format = self.random.choice(["%d/%m/%Y", "%d/%m/%Y", "%d.%m.%y", "%d-%m-%Y"])
        due_date = number_format.localize_digits(format(cheque.due_date, date_format))
        self.draw_phrase(
            self.writer,
            self.names.choose_name(self.random),
            0.3,
            0.375,
            self.random.uniform(0.8, 1.4),
        )
        self.draw_phrase(self.writer, due_date, 0.72, self.date_y, 0.8)
        if box := self.draw_phrase(self.writer, amount, 0.68, 0.51, 0.85):
            frame = TextBox(box.center_x, box.center_y, box.width + 44, box.height + 30, 0)
            self.draw_path(frame.get_corners()[[0, 1, 2, 3, 0]], self.ink_level * 0.8)
