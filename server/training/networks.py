"""The networks. Each takes ink in 0..1 or a spectrogram, shaped (batch, 1, height, width)."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from dueleaf.recognition.speech.phone_network import BAND_COUNT, PHONES
from dueleaf.recognition.text.alphabet import ALPHABET


def create_convolution(
    input_channels: int,
    output_channels: int,
    stride: int | tuple[int, int] = 1,
    kernel_size: int = 3,
    dilation: int = 1,
) -> nn.Sequential:
    padding = dilation * (kernel_size // 2)
    convolution = nn.Conv2d(
        input_channels, output_channels, kernel_size, stride, padding, dilation, bias=False
    )
    return nn.Sequential(convolution, nn.BatchNorm2d(output_channels), nn.ReLU(inplace=True))


class Reader(nn.Module):
    """For each frame of 4 columns: log-probabilities of the classes, and a strike-out logit."""

    def __init__(self) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            create_convolution(1, 16, 2, kernel_size=5),
            create_convolution(16, 32),
            nn.MaxPool2d(2),
            create_convolution(32, 64),
            create_convolution(64, 96, (2, 1)),
            nn.Conv2d(96, 192, (4, 3), padding=(0, 1), bias=False),
            nn.BatchNorm2d(192),
            nn.ReLU(inplace=True),
        )
        self.recurrence = nn.LSTM(192, 96, bidirectional=True, batch_first=True)
        self.head = nn.Linear(384, len(ALPHABET) + 1)

    def forward(self, ink: Tensor) -> tuple[Tensor, Tensor]:
        features = self.convolutions(ink).squeeze(2).transpose(1, 2)
        context, _ = self.recurrence(features)
        logits = self.head(torch.cat([features, context], dim=2))
        return logits[..., :-1].log_softmax(dim=2), logits[..., -1]


class Detector(nn.Module):
    """For each cell of 4x4 pixels: the five maps that `text.detection` describes."""

    def __init__(self) -> None:
        super().__init__()
        self.fine = nn.Sequential(
            create_convolution(1, 16, 2, kernel_size=5), create_convolution(16, 24, 2)
        )
        self.medium = nn.Sequential(create_convolution(24, 48, 2), create_convolution(48, 48))
        self.coarse = nn.Sequential(
            create_convolution(48, 64, 2),
            create_convolution(64, 64),
            create_convolution(64, 48, dilation=2),
        )
        self.merge = create_convolution(48, 24)
        self.head = nn.Sequential(create_convolution(24, 24), nn.Conv2d(24, 5, 1))

    def forward(self, ink: Tensor) -> Tensor:
        fine = self.fine(ink)
        medium = self.medium(fine)
        medium = self.merge(medium + functional.interpolate(self.coarse(medium), scale_factor=2))
        maps: Tensor = self.head(
            fine + functional.interpolate(medium, scale_factor=2, mode="bilinear")
        )
        return maps


class TimeBlock(nn.Module):
    """Refines features shaped (batch, 1, time, width) from those of the neighbouring frames."""

    def __init__(self, width: int) -> None:
        super().__init__()
        self.time_filter = nn.Conv2d(width, width, (1, 5), padding=(0, 2), groups=width)
        # The average over the whole recording tells the voice and the microphone.
        self.adaptation = nn.Sequential(
            nn.LayerNorm(width), nn.Linear(width, 32), nn.Tanh(), nn.Linear(32, 2 * width)
        )
        self.normalization = nn.LayerNorm(width)
        self.expansion = nn.Linear(width, 2 * width)
        self.reduction = nn.Linear(2 * width, width)

    def forward(self, features: Tensor) -> Tensor:
        filtered = self.time_filter(features.permute(0, 3, 1, 2)).permute(0, 2, 3, 1)
        hidden = self.expansion(self.normalization(filtered))
        hidden = hidden + self.adaptation(features.mean(dim=2, keepdim=True))
        return features + self.reduction(hidden.relu_())


class PhoneNetwork(nn.Module):
    """For each 3 rows of a spectrogram: log-probabilities of the phones.

    It sees the order of sounds within one second, too little to complete a sentence from memory.
    """

    def __init__(self, width: int = 256, block_count: int = 7) -> None:
        super().__init__()
        self.convolutions = nn.Sequential(
            create_convolution(1, 24, (3, 2), kernel_size=5), create_convolution(24, 32, (1, 2))
        )
        self.projection = nn.Linear(32 * BAND_COUNT // 4, width)
        self.blocks = nn.Sequential(*(TimeBlock(width) for _ in range(block_count)))
        self.head = nn.Sequential(nn.LayerNorm(width), nn.Linear(width, len(PHONES)))

    def forward(self, spectrogram: Tensor) -> Tensor:
        # Relative to the peak, so that the recording's volume does not matter.
        levels = (spectrogram - spectrogram.amax(dim=(2, 3), keepdim=True)).clamp(min=-18) / 4 + 2.5
        maps = self.convolutions(levels.contiguous(memory_format=torch.channels_last))
        features = self.projection(maps.permute(0, 2, 3, 1).flatten(2)).unsqueeze(1)
        return self.head(self.blocks(features)[:, 0]).log_softmax(dim=2)


NETWORKS: dict[str, type[nn.Module]] = {
    "reader": Reader,
    "number_reader": Reader,
    "detector": Detector,
    "phone_network": PhoneNetwork,
}
