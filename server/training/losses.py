"""Builds each network's batches and computes its loss."""

import math
from collections.abc import Iterator
from random import Random

import cv2
import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from dueleaf.recognition.text.alphabet import encode_text
from dueleaf.recognition.text.ink import CROP_HEIGHT, NETWORK_STRIDE, Array
from training.shards import PATCH_SIZE, Crop, Patch

READER_BATCH_SIZE = 32
DETECTOR_BATCH_SIZE = 12


def convert_images(images: Array) -> Tensor:
    tensor = torch.from_numpy(images).unsqueeze(1) / 255
    return tensor.contiguous(memory_format=torch.channels_last)


def augment_crop(random: Random, image: Array, width: int) -> Array:
    """Vary a stored crop, so that no two epochs see the same pixels."""
    x_scale = (width - random.uniform(0, 6)) / image.shape[1]
    y_scale, shear = random.uniform(0.92, 1.08), random.gauss(0, 0.08)
    middle = CROP_HEIGHT / 2
    y_shift = (1 - y_scale) * middle + random.gauss(0, 0.6)
    transform = np.array([[x_scale, shear, -shear * middle], [0, y_scale, y_shift]])
    image = cv2.warpAffine(image, transform, (width, CROP_HEIGHT), flags=cv2.INTER_CUBIC)
    gamma_table = np.linspace(0, 1, 256) ** random.lognormvariate(0.05, 0.22) * 255
    return cv2.LUT(image, gamma_table.astype(np.uint8))


def iterate_reader_losses(random: Random, reader: nn.Module, crops: list[Crop]) -> Iterator[Tensor]:
    """Yield one epoch's losses. A batch holds crops of similar width, so none needs padding."""
    crops = sorted(crops, key=lambda crop: crop.image.shape[1] * random.uniform(0.88, 1.12))
    starts = range(0, len(crops) - READER_BATCH_SIZE, READER_BATCH_SIZE)
    for start in random.sample(starts, len(starts)):
        batch = crops[start : start + READER_BATCH_SIZE]
        width = 8 * round(sum(crop.image.shape[1] for crop in batch) / len(batch) / 8)
        images = np.stack([augment_crop(random, crop.image, width) for crop in batch])
        log_probabilities, strike_logits = reader(convert_images(images))
        is_struck = torch.tensor([float(crop.is_struck) for crop in batch])
        text_losses = functional.ctc_loss(
            log_probabilities.transpose(0, 1),
            torch.tensor(encode_text("".join(crop.label for crop in batch))),
            torch.full([len(batch)], width // NETWORK_STRIDE),
            torch.tensor([len(crop.label) for crop in batch]),
            reduction="none",
            zero_infinity=True,
        )
        strike_loss = functional.binary_cross_entropy_with_logits(strike_logits.mean(1), is_struck)
        yield (text_losses * (1 - 0.8 * is_struck)).mean() / math.sqrt(
            width / 2
        ) + 0.3 * strike_loss


def iterate_number_reader_losses(
    random: Random, reader: nn.Module, crops: list[Crop]
) -> Iterator[Tensor]:
    number_crops = [
        crop for crop in crops if any(map(str.isdigit, crop.label)) and not crop.is_struck
    ]
    return iterate_reader_losses(random, reader, number_crops)


def create_detector_targets(patch: Patch) -> Array:
    cell_count = PATCH_SIZE // NETWORK_STRIDE
    ys, xs = np.indices((cell_count, cell_count), dtype=np.float32) * NETWORK_STRIDE
    targets = np.zeros((5, cell_count, cell_count), np.float32)
    for field in patch.fields:
        box = field.box
        cosine, sine = math.cos(box.angle), math.sin(box.angle)
        along = (xs - box.center_x) * cosine + (ys - box.center_y) * sine
        across = (ys - box.center_y) * cosine - (xs - box.center_x) * sine
        is_core = (abs(along) <= box.width / 2 + 1.5) & (abs(across) <= max(0.24 * box.height, 2.4))
        for index, value in enumerate(
            [1, field.is_struck, math.log(box.height / 16), box.angle * 10]
        ):
            targets[index][is_core] = value
        targets[4][is_core] = -across[is_core] / NETWORK_STRIDE
    return targets


def iterate_detector_losses(
    random: Random, detector: nn.Module, patches: list[Patch]
) -> Iterator[Tensor]:
    patches = random.sample(patches, len(patches))
    for start in range(0, len(patches) - DETECTOR_BATCH_SIZE, DETECTOR_BATCH_SIZE):
        batch = patches[start : start + DETECTOR_BATCH_SIZE]
        images = [
            cv2.convertScaleAbs(patch.image, alpha=random.uniform(0.6, 1.4)) for patch in batch
        ]
        maps = detector(convert_images(np.stack(images)))
        targets = torch.from_numpy(np.stack([create_detector_targets(patch) for patch in batch]))
        class_losses = functional.binary_cross_entropy_with_logits(
            maps[:, :2], targets[:, :2], reduction="none"
        )
        errors = functional.smooth_l1_loss(maps[:, 2:], targets[:, 2:], reduction="none", beta=0.05)
        box_losses = class_losses[:, 1] + 2 * errors[:, 0] + 0.6 * (errors[:, 1] + errors[:, 2])
        is_core = targets[:, 0]
        yield 12 * class_losses[:, 0].mean() + (box_losses * is_core).sum() / (is_core.sum() + 1)
