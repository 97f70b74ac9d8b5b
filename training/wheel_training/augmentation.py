"""Turns a render into a training example, framed like one of the detector's passes."""

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array, sample_integer, sample_item, sample_log_uniform
from wheel_training.rendering.render import DISC_BIT, Render
from wheel_training.rendering.textures import sample_noise

# src/detection/modelFormat.js declares the same padding value and crop scale.
PADDING_VALUE = 0.5
CROP_SCALE = 1.2

CROP_PROBABILITY = 0.72
BIT_TABLE = ((np.arange(256)[:, None] >> np.arange(DISC_BIT + 1)) & 1).astype(np.float32)


def sample_crop_region(rng: Generator, outline: Array) -> tuple[Array, Array]:
    """Frames `outline` loosely, as the refinement pass does.

    Returns the region and the photo's bounds, each as ((left, top), (right, bottom)).
    """
    minimum, maximum = outline.min(axis=0), outline.max(axis=0)
    extent = maximum - minimum
    error = sample_item(rng, (0.025, 0.09), (3, 1))
    center = (minimum + maximum) / 2 + extent * rng.normal(0, error, 2)
    scale = CROP_SCALE * np.exp(rng.normal(0, error * 1.6) + rng.normal(0, error, 2))
    region = np.array([center - extent * scale / 2, center + extent * scale / 2])
    margins = np.where(rng.random((2, 2)) < 0.2, rng.uniform(-0.09, 0.1, (2, 2)), 1) * extent
    return region, np.array([minimum - margins[0], maximum + margins[1]])


def sample_photo_region(rng: Generator, outline: Array, render_size: int) -> tuple[Array, Array]:
    """Frames a letterboxed photo around `outline`, as the first pass does."""
    minimum, maximum = outline.min(axis=0), outline.max(axis=0)
    aspect_ratio = sample_item(rng, (1.0, 0.75, 0.5625), (2, 6, 2))
    shape = np.array(sample_item(rng, ((aspect_ratio, 1), (1, aspect_ratio)), (2, 1)))
    tight_side = min(((maximum - minimum) / shape).max() * 0.85, render_size)
    side = rng.uniform(tight_side, render_size * 1.12)
    slack = np.maximum(side * shape - (maximum - minimum), side * 0.12)
    center = (minimum + maximum) / 2 + slack * rng.uniform(-0.4, 0.4, 2)
    limit = np.maximum(render_size - side * shape, 0) / 2
    center = np.clip(center, render_size / 2 - limit, render_size / 2 + limit)
    half_extents = np.array([[-side], [side]]) / 2
    return center + half_extents, center + half_extents * shape


def sample_orientation(rng: Generator, render_size: int) -> Array:
    """Returns a 2 x 3 rotation about the render's center, mirrored half of the time."""
    degrees = rng.normal(0, 7) + sample_item(rng, (0, 90, 180, 270), (14, 1, 1, 1))
    center = (render_size - 1) / 2
    matrix: Array = cv2.getRotationMatrix2D((center, center), degrees, 1)
    if rng.random() < 0.5:
        matrix[0] = (0, 0, render_size - 1) - matrix[0]
    return matrix


def distort_colors(rng: Generator, image: Array) -> Array:
    """Varies a uint8 RGB image as phone cameras do."""
    size = len(image)
    if rng.random() < 0.3:
        image = image[..., rng.permutation(3)]
    saturation = rng.uniform(0.5, 1.5)
    mixing = np.eye(3) * saturation + (1 - saturation) / 3
    image = cv2.transform(image, mixing * rng.normal(1, 0.03, (3, 1)))
    curve = np.linspace(0, 1, 256) ** sample_log_uniform(rng, 0.65, 1.3)
    curve = curve * rng.uniform(0.8, 1.2) + rng.uniform(-0.025, 0.05)
    image = cv2.LUT(image, (curve.clip(0, 1) * 255).astype(np.uint8))

    # A negative amount blurs and a positive amount sharpens.
    amount = rng.uniform(-0.7, 1)
    blurred = cv2.GaussianBlur(image, sample_item(rng, ((3, 3), (5, 5))), 0)
    image = cv2.addWeighted(image, 1 + amount, blurred, -amount, 0)
    gain = 1 + sample_noise(rng, size, sample_integer(rng, 2, 7)) * rng.uniform(0, 0.16)
    image = cv2.multiply(image, cv2.merge([cv2.convertScaleAbs(gain * 128)] * 3), scale=1 / 128)
    grain = np.frombuffer(rng.bytes(size * size), np.uint8).reshape(size, size)
    amplitude = sample_log_uniform(rng, 0.004, 0.06)
    return cv2.addWeighted(image, 1, cv2.merge([grain] * 3), amplitude, -128 * amplitude)


def build_example(rng: Generator, render: Render, size: int) -> tuple[Array, Array]:
    """Returns the float32 HWC image and the float32 HWC targets, both in 0..1."""
    render_size = len(render.image)
    matrix = sample_orientation(rng, render_size)
    outline = render.subject_outline @ matrix[:, :2].T + matrix[:, 2]
    has_enough_detail = np.ptp(outline, axis=0).max() > 0.7 * size
    if has_enough_detail and rng.random() < CROP_PROBABILITY:
        if not render.has_wheel:
            outline = outline + (outline.mean(axis=0) - outline) * rng.uniform(0, 0.7) ** 2
        region, photo_bounds = sample_crop_region(rng, outline)
    else:
        region, photo_bounds = sample_photo_region(rng, outline, render_size)

    scale = size / (region[1] - region[0])
    matrix[:, 2] -= region[0]
    matrix *= scale[:, None]

    def warp_image(source: Array, interpolation: int) -> Array:
        return cv2.warpAffine(source, matrix, (size, size), None, interpolation, cv2.BORDER_REFLECT)

    photo = distort_colors(rng, warp_image(render.image, cv2.INTER_LINEAR))
    (left, top), (right, bottom) = ((photo_bounds - region[0]) * scale).clip(0).astype(int)
    window = np.s_[top : bottom + 1, left : right + 1]
    image = np.full(photo.shape, PADDING_VALUE, np.float32)
    image[window] = photo[window] * np.float32(1 / 255)
    label_bits = np.zeros((size, size), np.uint8)
    label_bits[window] = warp_image(render.label_bits, cv2.INTER_NEAREST)[window]
    return image, BIT_TABLE.take(label_bits, axis=0)
