"""Renders the preview's sample photos and the labelled fixtures of the app's tests."""

import json
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array
from wheel_training.rendering.render import Render, render_seed
from wheel_training.rendering.textures import sample_fractal_noise, sample_noise

ROOT_DIRECTORY = Path(__file__).parents[2]
SAMPLE_DIRECTORY = ROOT_DIRECTORY / "dev/scan/samples"
FIXTURE_DIRECTORY = ROOT_DIRECTORY / "tests/detection/fixtures"
SUPERSAMPLING = 2
CONCRETE_COLOR = (158, 152, 145)


@dataclass(frozen=True)
class Photo:
    name: str
    seed: int
    """Outside the seeds that any training stage uses."""
    width: int
    height: int


SAMPLES = (
    Photo("gold-wheel", 900_145, 800, 600),
    Photo("machined-wheel", 900_037, 640, 800),
    Photo("mounted-wheel", 900_047, 840, 720),
    Photo("spring", 900_035, 800, 800),
)
FIXTURES = (
    Photo("bare-wheel", 900_117, 480, 360),
    Photo("wheel-among-others", 900_137, 288, 360),
    Photo("wheel-on-car", 900_022, 360, 240),
    Photo("clock", 900_133, 320, 320),
    Photo("spring", 900_035, 320, 240),
)


def create_concrete(rng: Generator, size: int) -> Array:
    gain = 1 + sample_fractal_noise(rng, size) * 0.035 + sample_noise(rng, size, 3) * 0.06
    gain += sample_noise(rng, size, 500) * 0.02
    return cv2.convertScaleAbs(gain[..., None] * CONCRETE_COLOR)


def frame_render(render: Render, photo: Photo) -> Render:
    """Downsamples `render` and crops it around its subject to the size of `photo`."""
    side = max(photo.width, photo.height)
    image = cv2.resize(render.image, (side, side), interpolation=cv2.INTER_AREA)
    label_bits = render.label_bits[::SUPERSAMPLING, ::SUPERSAMPLING]
    outline = render.subject_outline / SUPERSAMPLING
    extent = np.array([photo.width, photo.height])
    center = (outline.min(axis=0) + outline.max(axis=0)) / 2
    left, top = np.clip(center - extent / 2, 0, side - extent).astype(int)
    window = np.s_[top : top + photo.height, left : left + photo.width]
    return Render(image[window], label_bits[window], outline - (left, top), render.has_wheel)


def get_render_size(photo: Photo) -> int:
    return max(photo.width, photo.height) * SUPERSAMPLING


def write_jpeg(path: Path, image: Array) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    cv2.imwrite(str(path), cv2.cvtColor(image, cv2.COLOR_RGB2BGR), [cv2.IMWRITE_JPEG_QUALITY, 85])


def write_sample(photo: Photo) -> None:
    render = render_seed(photo.seed, get_render_size(photo), create_concrete)
    write_jpeg(SAMPLE_DIRECTORY / f"{photo.name}.jpg", frame_render(render, photo).image)


def write_fixture(photo: Photo) -> dict[str, object]:
    """Writes the image and a wheel's spoke mask, and returns the entry for labels.json."""
    render = frame_render(render_seed(photo.seed, get_render_size(photo)), photo)
    write_jpeg(FIXTURE_DIRECTORY / f"images/{photo.name}.jpg", render.image)
    label: dict[str, object] = {"file": f"{photo.name}.jpg", "has_wheel": render.has_wheel}
    if render.has_wheel:
        outline = (render.subject_outline / (photo.width, photo.height)).clip(0, 1).round(3)
        label["lip_bounding_box"] = [*outline.min(axis=0), *outline.max(axis=0)]
        label["spoke_mask"] = mask_name = f"{photo.name}-spokes.png"
        cv2.imwrite(str(FIXTURE_DIRECTORY / mask_name), (render.label_bits & 1) * 255)
    return label


def main() -> None:
    for photo in SAMPLES:
        write_sample(photo)
    labels = [write_fixture(photo) for photo in FIXTURES]
    (FIXTURE_DIRECTORY / "labels.json").write_text(json.dumps(labels, indent=2) + "\n")


if __name__ == "__main__":
    main()
