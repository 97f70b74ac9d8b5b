"""Procedural 2D textures for backgrounds and reflections, as uint8 sRGB."""

import string

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array, sample_integer, sample_item, sample_log_uniform


def sample_noise(rng: Generator, size: int, cell_count: int) -> Array:
    """Returns smooth float32 noise of `size` x `size` pixels, with a deviation near 1."""
    cells = rng.standard_normal((cell_count, cell_count), np.float32)
    return cv2.resize(cells, (size, size), interpolation=cv2.INTER_CUBIC)


def sample_fractal_noise(rng: Generator, size: int) -> Array:
    persistence = rng.uniform(0.5, 1.1)
    noise: Array = rng.standard_normal((3, 3), np.float32)
    for octave in range(1, 7):
        noise = cv2.pyrUp(noise)
        noise += (rng.random(noise.shape, np.float32) - 0.5) * (3 * persistence**octave)
    standardized: Array = (noise - noise.mean()) / noise.std()
    return cv2.resize(standardized, (size, size))


def sample_color(rng: Generator, saturated_probability: float = 0.25) -> list[float]:
    if rng.random() < saturated_probability:
        return [rng.uniform(0, 255) for _ in range(3)]
    gray, warmth = rng.uniform(10, 235), rng.normal(0.03, 0.07)
    return [gray * (1 + warmth), gray, gray * (1 - warmth)]


def sample_text(rng: Generator, length: int) -> str:
    return "".join(rng.choice(list(string.ascii_uppercase + string.digits), length))


def draw_panels(rng: Generator, image: Array) -> None:
    """Draws rectangles of all sizes, like walls, boxes and shelves."""
    size = len(image)
    count = round(sample_log_uniform(rng, 2, 90))
    for _ in range(count):
        corner = rng.integers(-size // 8, size, 2)
        extent = (rng.uniform(0.1, 1.4, 2) * size / count**0.5).astype(int)
        cv2.rectangle(image, corner.tolist(), (corner + extent).tolist(), sample_color(rng), -1)


def draw_tiles(rng: Generator, image: Array) -> None:
    """Draws planks, tiles or bricks."""
    size = len(image)
    pitch = round(size * sample_log_uniform(rng, 0.025, 0.3))
    color, thickness = sample_color(rng, 0.1), sample_integer(rng, 1, max(2, pitch // 5))
    length, stagger = pitch * sample_item(rng, (1, 2, 100)), sample_integer(rng, 0, 1)
    for row, y in enumerate(range(sample_item(rng, (0, size // 2)), size, pitch)):
        cv2.line(image, (0, y), (size, y), color, thickness)
        for x in range(row % 2 * stagger * length // 2, size, length):
            cv2.line(image, (x, y), (x, y + pitch), color, thickness)


def draw_foliage(rng: Generator, image: Array) -> None:
    """Draws a cluster of small patches of one hue, like leaves or gravel."""
    size = len(image)
    color = np.array(sample_item(rng, ([70.0, 110.0, 40.0], sample_color(rng, 0.4))))
    count = 500
    centers = rng.normal(rng.uniform(0, size, 2), size / 3, (count, 1, 2))
    shapes = centers + rng.normal(0, size * sample_log_uniform(rng, 0.006, 0.03), (count, 4, 2))
    for group in np.split(shapes.astype(np.int32), 10):
        shade = color * rng.uniform(0.2, 1.7) + rng.normal(0, 8, 3)
        cv2.fillPoly(image, list(group), shade.tolist())


def draw_markings(rng: Generator, image: Array) -> None:
    """Draws lines, arcs and text, like hoses, floor markings and signs."""
    size = len(image)
    for _ in range(sample_integer(rng, 1, 10)):
        start, end = rng.integers(0, size, (2, 2)).tolist()
        color, thickness = sample_color(rng), round(sample_log_uniform(rng, 1, size / 30))
        shape = sample_item(rng, ("line", "arc", "text"), (3, 1, 1))
        if shape == "line":
            cv2.line(image, start, end, color, thickness)
        elif shape == "arc":
            axes = rng.integers(5, size // 3, 2).tolist()
            angle, sweep = rng.uniform(0, 360), rng.uniform(90, 400)
            cv2.ellipse(image, start, axes, angle, 0, sweep, color, thickness)
        else:
            text, scale = sample_text(rng, 7), rng.uniform(0.4, 2)
            cv2.putText(image, text, start, cv2.FONT_HERSHEY_DUPLEX, scale, color, 2)


def sample_background(rng: Generator, size: int) -> Array:
    image: Array = np.empty((size, size, 3), np.uint8)
    cv2.rectangle(image, (0, 0), (size, size), sample_color(rng, 0.12), -1)
    layers = (draw_panels, draw_tiles, draw_foliage, draw_markings)
    for _ in range(sample_integer(rng, 0, 5)):
        sample_item(rng, layers, (4, 2, 1.5, 3))(rng, image)

    corners = np.array([(0, 0), (size, 0), (size, size), (0, size)], np.float32)
    moved_corners = corners + rng.normal(0, size * 0.1, (4, 2)).astype(np.float32)
    homography = cv2.getPerspectiveTransform(corners, moved_corners)
    image = cv2.warpPerspective(image, homography, (size, size), borderMode=cv2.BORDER_REFLECT)
    gain = 1 + sample_fractal_noise(rng, size) * sample_log_uniform(rng, 0.02, 0.3)
    gain += sample_noise(rng, size, 3) * rng.uniform(0, 0.2)
    image = cv2.multiply(image, cv2.merge([gain] * 3), dtype=cv2.CV_8U)
    return cv2.GaussianBlur(image, (0, 0), sample_log_uniform(rng, 0.3, 2))
