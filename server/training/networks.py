"""The two networks. Both take ink in 0..1, shaped (batch, 1, height, width)."""

import torch
from torch import Tensor, nn
from torch.nn import functional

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


NETWORKS: dict[str, type[nn.Module]] = {
    "reader": Reader,
    "number_reader": Reader,
    "detector": Detector,
}
