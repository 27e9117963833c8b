"""Lays out a random page of a debt notebook."""

from dataclasses import dataclass
from decimal import Decimal
from random import Random

import numpy as np

from dueleaf.recognition.text.ink import TextBox
from training.synthesis import vocabulary
from training.synthesis.corpus import Corpus
from training.synthesis.fonts import LANGUAGES, Style
from training.synthesis.sheet import Sheet

# In pixels at scale 1.
COLUMN_WIDTHS = {"index": 75, "date": 170, "name": 380, "amount": 230}
COLUMN_ORDER_WEIGHTS = {
    ("name", "amount"): 50,
    ("amount", "name"): 14,
    ("date", "name", "amount"): 14,
    ("name", "amount", "date"): 7,
    ("name", "date", "amount"): 5,
    ("index", "name", "amount"): 8,
}


@dataclass(frozen=True)
class ExpectedLine:
    name: str
    amount: Decimal


class NotebookSheet(Sheet):
    """`lines` holds what an import should find: no title, total or struck-out line."""

    def __init__(
        self, random: Random, corpus: Corpus, language: str, style: Style, row_count: int
    ) -> None:
        self.corpus = corpus
        self.language = language
        self.writer = corpus.create_writer(random, style)
        self.scale = (
            random.uniform(0.85, 1.25) if style == "handwriting" else random.uniform(0.6, 1.1)
        )
        self.pitch = self.scale * random.uniform(46, 76)
        self.direction = 1 if language == "en" else -1
        orders, weights = zip(*COLUMN_ORDER_WEIGHTS.items(), strict=True)
        self.columns: tuple[str, ...] = random.choices(orders, weights)[0]
        self.spacing = random.choices(["columns", "gaps", "inline"], [62, 24, 14])[0]
        self.column_scale = self.scale * random.uniform(1, 1.7)
        self.separator = random.choice([" ", " ", " ", " - ", " - ", ": ", " = "])
        self.has_leaders = random.random() < 0.1
        self.number_format = vocabulary.choose_number_format(random, language)
        self.date_template = vocabulary.choose_date_template(random)
        self.foreign_name_rate = random.choice([0, 0, 0, 0.3])
        self.lines: list[ExpectedLine] = []
        text_width = sum(COLUMN_WIDTHS[column] for column in self.columns) * self.column_scale
        height = self.pitch * (row_count + random.uniform(5, 7))
        super().__init__(random, round(text_width + 240 * self.scale), round(height))
        margin = random.uniform(30, 70)
        self.start_x = margin if self.direction > 0 else self.width - margin
        self.draw_page(row_count)

    def choose_phrase(self, kind: str) -> str:
        return self.random.choice(vocabulary.get_phrases(self.language, kind))

    def draw_page(self, row_count: int) -> None:
        paper = self.random.choices(["ruled", "squared", "plain", "table"], [50, 22, 20, 8])[0]
        # Some writers ignore the rules, which then run through their text.
        rule_pitch = self.pitch * (
            1 if self.random.random() < 0.8 else self.random.uniform(0.7, 1.2)
        )
        self.draw_rules(paper, self.pitch + self.scale * self.random.uniform(9, 24), rule_pitch)
        if paper == "table":
            self.draw_table_borders(row_count)
        if self.random.random() < 0.5:
            self.draw_title()
        if self.random.random() < 0.15:
            headers = vocabulary.get_phrases(self.language, "headers")
            cells = dict(zip(("date", "name", "amount"), headers, strict=True))
            self.draw_cells(cells, 2 * self.pitch)
        for index in range(row_count):
            self.draw_entry(index, (index + 3) * self.pitch)
        if self.lines and self.random.random() < 0.4:
            total = self.number_format.format_amount(
                Decimal(sum(line.amount for line in self.lines))
            )
            cells = {"name": self.choose_phrase("totals"), "amount": total}
            self.draw_cells(cells, (row_count + 3) * self.pitch)
        self.draw_clutter()

    def draw_table_borders(self, row_count: int) -> None:
        level = self.ink_level * self.random.uniform(0.5, 1)
        ys = (np.arange(row_count + 3) + 1.5) * self.pitch
        for y in ys:
            self.draw_path(np.array([[15, y], [self.width - 15, y]]), level)
        x = self.start_x - self.direction * 16
        self.draw_path(np.array([[x, ys[0]], [x, ys[-1]]]), level)
        for column in self.columns if self.spacing == "columns" else ():
            x += self.direction * COLUMN_WIDTHS[column] * self.column_scale
            self.draw_path(np.array([[x, ys[0]], [x, ys[-1]]]), level)

    def draw_title(self) -> None:
        title = self.choose_phrase("titles")
        if self.random.random() < 0.5:
            title = self.choose_phrase("numbered_titles")
            is_month = vocabulary.get_phrases(self.language, "numbered_titles").index(title) > 1
            number = self.random.randint(2020, 2035) if is_month else self.random.randint(1, 40)
            title += f" {self.number_format.localize_digits(str(number))}"
        anchor = (self.width * self.random.uniform(0.2, 0.45), self.pitch)
        box = self.draw_text(self.writer, title, anchor, self.scale * self.random.uniform(1, 1.25))
        if box and self.random.random() < 0.3:
            self.draw_path(box.get_corners()[2:] + np.array([0, 3]), self.ink_level, 2)

    def draw_entry(self, index: int, y: float) -> None:
        is_foreign = self.random.random() < self.foreign_name_rate
        language = self.random.choice(LANGUAGES) if is_foreign else self.language
        name = self.corpus.names[language].choose_name(self.random)
        amount = vocabulary.choose_amount(self.random)
        date = vocabulary.choose_date(self.random, self.date_template)
        index_suffix = {" ": ".", " - ": ")"}.get(self.separator, "")
        cells = {
            "index": self.number_format.localize_digits(f"{index + 1}{index_suffix}"),
            "date": self.number_format.localize_digits(date),
            "name": name,
            "amount": self.number_format.format_amount(amount),
        }
        field_count = self.draw_cells(cells, y)
        if field_count and self.random.random() < 0.06:
            self.strike_fields(field_count)
        elif field_count:
            self.lines.append(ExpectedLine(name, amount))

    def draw_cells(self, cells: dict[str, str], y: float) -> int:
        """Draw one row and return its field count. A row that does not fit is left blank."""
        texts = [cells.get(column, "") for column in self.columns]
        if self.spacing == "inline":
            *leading_texts, last_text = filter(None, texts)
            texts = [" ".join(leading_texts) + self.separator + last_text]
        band = slice(max(0, round(y - self.pitch)), round(y + self.pitch))
        original_band, original_count = self.darkness[band].copy(), len(self.fields)
        offset = column_offset = abs(self.random.gauss(0, 8 * self.writer.irregularity))
        previous_box = None
        for column, text in zip(self.columns, texts, strict=False):
            if text:
                anchor = (self.start_x + self.direction * offset, y)
                box = self.draw_text(self.writer, text, anchor, self.scale, self.direction)
                if box is None:
                    self.darkness[band] = original_band
                    del self.fields[original_count:]
                    return 0
                if previous_box and self.has_leaders:
                    self.draw_leader(previous_box, box)
                previous_box = box
                offset += box.width + self.scale * self.random.uniform(45, 90)
            if self.spacing == "columns":
                column_offset += COLUMN_WIDTHS[column] * self.column_scale
                offset = max(offset, column_offset)
        return len(self.fields) - original_count

    def draw_leader(self, first: TextBox, second: TextBox) -> None:
        left, right = sorted([first, second], key=lambda box: box.center_x)
        y = left.center_y + 12 * self.scale
        dash_length = {" ": 1, " - ": 5}.get(self.separator, 11)
        for x in np.arange(
            left.center_x + left.width / 2 + 18, right.center_x - right.width / 2 - 24, 11
        ):
            self.draw_path(np.array([[x, y], [x + dash_length, y]]), self.ink_level, 2)
