"""The U-Net that maps an RGB image to one logit per pixel and output channel."""

from itertools import pairwise

import torch
from torch import Tensor, nn
from torch.nn import functional

# src/detection/modelFormat.js declares the same size and channel order.
INPUT_SIZE = 192
OUTPUT_CHANNELS = ("spokes", "lip", "face", "barrel", "disc")

LEVEL_WIDTHS = (16, 32, 64, 96, 128)
RESIDUAL_COUNTS = (1, 1, 2, 2)
HEAD_UPSCALE = 2


class Convolution(nn.Module):
    """Convolution and batch normalization, with an optional ReLU.

    `weight` is stored as a matrix because `torch.optim.Muon` accepts only 2D parameters.
    """

    def __init__(
        self,
        input_width: int,
        output_width: int,
        *,
        kernel_size: int = 3,
        stride: int = 1,
        has_relu: bool = True,
    ) -> None:
        super().__init__()
        self.kernel_shape = (output_width, kernel_size, kernel_size, input_width)
        self.stride = stride
        self.padding = (kernel_size - 1) // 2
        self.has_relu = has_relu
        fan_in = kernel_size * kernel_size * input_width
        self.weight = nn.Parameter(torch.randn(output_width, fan_in) / fan_in**0.5)
        self.normalization = nn.BatchNorm2d(output_width)

    def forward(self, features: Tensor) -> Tensor:
        kernel = self.weight.view(self.kernel_shape).permute(0, 3, 1, 2)
        features = functional.conv2d(features, kernel, None, self.stride, self.padding)
        normalized: Tensor = self.normalization(features)
        return normalized.relu_() if self.has_relu else normalized


class EncoderLevel(nn.Module):
    """Halves the resolution, then applies `residual_count` residual convolutions."""

    def __init__(self, input_width: int, output_width: int, residual_count: int) -> None:
        super().__init__()
        self.downsample = Convolution(input_width, output_width, stride=2)
        self.residuals = nn.ModuleList(
            Convolution(output_width, output_width) for _ in range(residual_count)
        )

    def forward(self, features: Tensor) -> Tensor:
        encoded: Tensor = self.downsample(features)
        for residual in self.residuals:
            encoded = torch.add(encoded, residual(encoded))
        return encoded


class DecoderLevel(nn.Module):
    """Doubles the resolution and merges the encoder's features of that resolution."""

    def __init__(self, input_width: int, output_width: int) -> None:
        super().__init__()
        self.projection = Convolution(input_width, output_width, kernel_size=1, has_relu=False)
        self.merge = Convolution(output_width, output_width)

    def forward(self, features: Tensor, skip_features: Tensor) -> Tensor:
        upsampled = functional.interpolate(self.projection(features), scale_factor=2)
        merged: Tensor = self.merge(upsampled + skip_features)
        return merged


class SegmentationNetwork(nn.Module):
    """Takes NCHW RGB in 0..1, with sides divisible by 32, and returns NCHW logits."""

    def __init__(self) -> None:
        super().__init__()
        self.stem = Convolution(3, LEVEL_WIDTHS[0], kernel_size=4, stride=2)
        self.encoder = nn.ModuleList(
            EncoderLevel(*widths, residual_count)
            for widths, residual_count in zip(pairwise(LEVEL_WIDTHS), RESIDUAL_COUNTS, strict=True)
        )
        self.decoder = nn.ModuleList(
            DecoderLevel(*widths) for widths in pairwise(reversed(LEVEL_WIDTHS))
        )
        self.head = nn.Conv2d(LEVEL_WIDTHS[0], len(OUTPUT_CHANNELS) * HEAD_UPSCALE**2, 1)
        # Start at the class prior: most pixels are background.
        nn.init.zeros_(self.head.weight)
        nn.init.constant_(self.head.get_parameter("bias"), -2.0)

    def forward(self, images: Tensor) -> Tensor:
        # The square root expands the dark range, where a black wheel has all its contrast.
        features = self.stem(torch.sqrt(images))
        skips = []
        for level in self.encoder:
            skips.append(features)
            features = level(features)
        for level in self.decoder:
            features = level(features, skips.pop())
        return functional.pixel_shuffle(self.head(features), HEAD_UPSCALE)
