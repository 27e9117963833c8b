"""A flat sheet of paper that records where text is drawn on it."""

from dataclasses import dataclass
from random import Random

import cv2
import numpy as np

from dueleaf.recognition.text.ink import Array, TextBox
from training.synthesis.writer import Writer


@dataclass(frozen=True)
class Field:
    """A run of text. `label` is in left-to-right order."""

    label: str
    box: TextBox
    is_struck: bool = False


class Sheet:
    """`darkness` is 0 for bare paper and 255 for black ink."""

    def __init__(self, random: Random, width: int, height: int) -> None:
        self.random = random
        self.width = width
        self.height = height
        self.darkness: Array = np.zeros((height, width), np.uint8)
        self.ink_level = random.triangular(95, 250, 215)
        self.fields: list[Field] = []

    def draw_text(
        self,
        writer: Writer,
        text: str,
        anchor: tuple[float, float],
        scale: float,
        direction: int = 1,
    ) -> TextBox | None:
        """Draw text rightwards (direction=1) or leftwards (-1) from anchor, if it fits."""
        mask, label = writer.write_text(text)
        scale *= 1 + self.random.gauss(0, 0.05 * writer.irregularity)
        width = max(2, round(mask.shape[1] * scale * writer.stretch))
        height = max(2, round(mask.shape[0] * scale))
        mask = cv2.resize(mask, (width, height), interpolation=cv2.INTER_AREA)
        slope = self.random.gauss(0, 0.02 * writer.irregularity)
        padding = int(abs(slope) * width / 2) + 1
        shear = np.array([[1, 0, 0], [slope, 1, padding - slope * width / 2]])
        mask = cv2.warpAffine(mask, shear, (width, height + 2 * padding))
        left = round(anchor[0] if direction > 0 else anchor[0] - width)
        top = round(self.random.gauss(anchor[1], 2.5 * scale * writer.irregularity) - len(mask) / 2)
        if left < 0 or top < 0 or left + width > self.width or top + len(mask) > self.height:
            return None
        pressures = [[1 - self.random.random() * 0.4 * writer.irregularity for _ in range(12)]]
        pressure = cv2.resize(np.array(pressures), (width, 1)) * self.ink_level / max(mask.max(), 1)
        self.draw_mask(mask * pressure, left, top)
        box = TextBox(left + width / 2, top + len(mask) / 2, width, height, slope)
        self.fields.append(Field(label, box))
        return box

    def draw_mask(self, mask: Array, left: int, top: int) -> None:
        region = self.darkness[top : top + mask.shape[0], left : left + mask.shape[1]]
        region[:] = region + mask * (1 - region / 255)

    def draw_path(self, points: Array, level: float, thickness: int = 1) -> None:
        path = (points * 16).astype(np.int32)
        cv2.polylines(self.darkness, [path], False, level, thickness, cv2.LINE_AA, 4)

    def draw_rules(self, kind: str, first_y: float, pitch: float) -> None:
        """Draw the lines of "ruled" or "squared" paper, and nothing for any other kind."""
        if kind not in ("ruled", "squared"):
            return
        level = self.random.uniform(0.12, 0.55 if kind == "ruled" else 0.42) * self.ink_level
        thickness = self.random.choice([1, 1, 2])
        step = pitch / self.random.choice([1, 2, 2]) if kind == "squared" else pitch
        for y in np.arange(first_y % step, self.height, step):
            self.draw_path(np.array([[0, y], [self.width, y]]), level, thickness)
        margin_x = self.width * self.random.choice([0.04, 0.08, 0.92, 0.96])
        for x in np.arange(0, self.width, step) if kind == "squared" else [margin_x]:
            self.draw_path(np.array([[x, 0], [x, self.height]]), level, thickness)

    def strike_fields(self, field_count: int) -> None:
        """Cross out the last field_count fields, with one stroke or with one each."""
        fields = self.fields[-field_count:]
        self.fields[-field_count:] = [Field(field.label, field.box, True) for field in fields]
        boxes = sorted((field.box for field in fields), key=lambda box: box.center_x)
        groups = [boxes] if self.random.random() < 0.65 else [[box] for box in boxes]
        jitter = self.random.uniform(0, 0.08) * boxes[0].height
        for group in groups * self.random.choice([1, 1, 1, 2]):
            ends = [(box, side) for box in group for side in (-1, 1)]
            end_xs = [box.center_x + side * (box.width / 2 + 6) for box, side in ends]
            end_ys = [self.random.gauss(box.center_y, 0.1 * box.height) for box, _ in ends]
            xs = np.arange(end_xs[0], end_xs[-1] + 10, 10)
            ys = np.interp(xs, end_xs, end_ys) + [self.random.gauss(0, jitter) for _ in xs]
            level = self.ink_level * self.random.uniform(0.85, 1)
            self.draw_path(np.column_stack([xs, ys]), level, self.random.choice([1, 2, 2]))

    def draw_scribble(self) -> None:
        x = self.random.uniform(0, self.width)
        points = [
            (self.random.gauss(x, 70), self.random.gauss(self.height - 30, 18)) for _ in range(7)
        ]
        path = cv2.resize(np.array(points), (2, 70), interpolation=cv2.INTER_CUBIC)
        self.draw_path(path, self.ink_level, self.random.choice([1, 2, 3]))

    def draw_clutter(self) -> None:
        """Add marks that are not text: a scribble, the back page's writing, a binding, specks."""
        if self.random.random() < 0.3:
            self.draw_scribble()
        if self.random.random() < 0.25:
            reverse_side = cv2.blur(np.roll(self.darkness[:, ::-1], 17, axis=0), (4, 4))
            reverse_side = cv2.convertScaleAbs(reverse_side, alpha=self.random.uniform(0.04, 0.16))
            self.darkness = cv2.max(self.darkness, reverse_side)
        if self.random.random() < 0.25:
            x = self.random.choice([10, self.width - 10])
            axes = (self.random.randint(5, 16), self.random.randint(3, 8))
            thickness = self.random.choice([-1, 2, 3])
            for y in range(20, self.height, self.random.randint(22, 60)):
                cv2.ellipse(self.darkness, (x, y), axes, 0, 0, 360, 200, thickness, cv2.LINE_AA)
        for _ in range(self.random.choice([0, 0, 4, 20])):
            center = (self.random.randrange(self.width), self.random.randrange(self.height))
            cv2.circle(
                self.darkness, center, self.random.randint(1, 2), self.random.randint(20, 90), -1
            )
