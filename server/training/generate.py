"""Generate shards of training data. A shard's content depends only on its seed."""

import argparse
from dataclasses import replace
from pathlib import Path
from random import Random

import cv2
import numpy as np

from dueleaf.recognition.text.ink import (
    Array,
    TextBox,
    crop_text,
    extract_ink,
    fit_box,
    scale_image,
)
from training.shards import PATCH_SIZE, Crop, Patch, write_shard
from training.synthesis.camera import photograph_sheet
from training.synthesis.cheque import ChequeSheet, choose_cheque
from training.synthesis.corpus import Corpus
from training.synthesis.fonts import LANGUAGES, Style
from training.synthesis.notebook import NotebookSheet
from training.synthesis.numbers import draw_number_sheet
from training.synthesis.sheet import Field, Sheet

PAGES_PER_SHARD = 200
PATCHES_PER_PAGE = 6


def draw_page(random: Random, corpus: Corpus) -> Sheet:
    language = random.choices(LANGUAGES, [29, 43, 28])[0]
    style: Style = "print" if random.random() < 0.27 else "handwriting"
    if random.random() < 0.1:
        return ChequeSheet(random, corpus, language, style, choose_cheque(random, language))
    return NotebookSheet(random, corpus, language, style, random.randint(10, 22))


def perturb_box(random: Random, box: TextBox) -> TextBox:
    """Imitate the detector's errors."""
    return TextBox(
        random.gauss(box.center_x, 0.08 * box.height),
        random.gauss(box.center_y, 0.045 * box.height),
        box.width + random.uniform(-0.25, 0.4) * box.height,
        max(box.height, 8) * random.uniform(0.88, 1.16),
        random.gauss(box.angle, min(0.025, 0.07 * box.height / box.width)),
    )


def cut_patch(random: Random, ink: Array, fields: list[Field]) -> Patch:
    """Cut a square for the detector, mostly near the text height at which it is run."""
    text_height = random.lognormvariate(np.log(17), random.choice([0.15, 0.5]))
    median_height = float(np.median([field.box.height for field in fields]))
    factor = min(max(text_height, 7), 56) / median_height
    side = round(PATCH_SIZE / factor)
    box = random.choice(fields).box
    center = (random.gauss(box.center_x, side / 4), random.gauss(box.center_y, side / 4))
    if random.random() < 0.2:
        center = (random.uniform(0, ink.shape[1]), random.uniform(0, ink.shape[0]))
    origin = np.round(np.array(center) - side / 2)
    translation = np.column_stack([np.eye(2), -origin])
    square = cv2.warpAffine(ink, translation, (side, side), flags=cv2.INTER_NEAREST)
    visible_fields = []
    for field in fields:
        corners = (field.box.get_corners() - origin) * PATCH_SIZE / side
        if (corners.max(axis=0) > 0).all() and (corners.min(axis=0) < PATCH_SIZE).all():
            visible_fields.append(replace(field, box=fit_box(corners)))
    return Patch(scale_image(square, PATCH_SIZE / side), visible_fields)


def generate_shard(corpus: Corpus, kind: str, seed: int) -> tuple[list[Crop], list[Patch]]:
    random = Random(seed)
    crops: list[Crop] = []
    patches: list[Patch] = []
    for _ in range(PAGES_PER_SHARD):
        sheet = draw_page(random, corpus) if kind == "pages" else draw_number_sheet(random, corpus)
        photo, fields = photograph_sheet(random, sheet)
        ink = extract_ink(photo)
        for field in fields:
            image = crop_text(ink, perturb_box(random, field.box))
            crops.append(Crop(image, field.label, field.is_struck))
        patch_count = PATCHES_PER_PAGE if kind == "pages" else 0
        if fields:
            patches += [cut_patch(random, ink, fields) for _ in range(patch_count)]
    return crops, patches


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("kind", choices=["pages", "numbers"])
    parser.add_argument("--data-directory", type=Path, required=True)
    parser.add_argument("--shards-directory", type=Path, required=True)
    parser.add_argument("--first-seed", type=int, default=0)
    parser.add_argument("--shard-count", type=int, default=60)
    arguments = parser.parse_args()
    cv2.setNumThreads(1)
    corpus = Corpus(arguments.data_directory, "training")
    arguments.shards_directory.mkdir(parents=True, exist_ok=True)
    for seed in range(arguments.first_seed, arguments.first_seed + arguments.shard_count):
        crops, patches = generate_shard(corpus, arguments.kind, seed)
        for suffix, samples in (("crops", crops), ("patches", patches)):
            write_shard(
                arguments.shards_directory / f"{arguments.kind}-{seed:04}.{suffix}", samples
            )
        print(f"seed={seed} crop_count={len(crops)} patch_count={len(patches)}", flush=True)


if __name__ == "__main__":
    main()
