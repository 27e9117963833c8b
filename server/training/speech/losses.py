"""Builds the phone network's batches and computes its loss."""

from collections.abc import Iterator
from random import Random

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from dueleaf.recognition.speech.phone_network import PHONES
from training.shards import Clip
from training.speech.augmentation import augment_spectrogram

# 100 s of audio.
BATCH_FRAME_COUNT = 10_000


def split_batches(random: Random, clips: list[Clip]) -> list[list[Clip]]:
    """A batch holds clips of similar length, which are stretched and need no padding."""
    batches: list[list[Clip]] = [[]]
    for clip in sorted(clips, key=lambda item: len(item.spectrogram) * random.uniform(0.85, 1.15)):
        if sum(len(item.spectrogram) for item in batches[-1]) >= BATCH_FRAME_COUNT:
            batches.append([])
        batches[-1].append(clip)
    return random.sample(batches, len(batches))


def iterate_phone_network_losses(
    random: Random, network: nn.Module, clips: list[Clip]
) -> Iterator[Tensor]:
    for batch in split_batches(random, clips):
        # Few distinct lengths, because torch prepares its convolutions anew for each.
        frame_count = 12 * round(sum(len(item.spectrogram) for item in batch) / len(batch) / 12)
        spectrograms = [
            augment_spectrogram(
                random, item.spectrogram, random.choice(clips).spectrogram, frame_count
            )
            for item in batch
        ]
        log_probabilities = network(torch.from_numpy(np.stack(spectrograms)).unsqueeze(1))
        labels = [PHONES.index(phone) for item in batch for phone in item.phones]
        loss = functional.ctc_loss(
            log_probabilities.transpose(0, 1),
            torch.tensor(labels),
            torch.full([len(batch)], log_probabilities.shape[1]),
            torch.tensor([len(item.phones) for item in batch]),
            reduction="sum",
            zero_infinity=True,
        )
        yield loss / len(labels)
