"""Renders scenes to compressed files and reads them back."""

import multiprocessing
from functools import partial
from pathlib import Path

import cv2
import numpy as np

from wheel_training.rendering.render import Render, render_seed

RENDER_SIZE = 384
JPEG_QUALITY = 93


def get_scene_path(directory: Path, seed: int) -> Path:
    return directory / f"{seed}.npz"


def write_scene(directory: Path, seed: int) -> None:
    render = render_seed(seed, RENDER_SIZE)
    bgr_image = cv2.cvtColor(render.image, cv2.COLOR_RGB2BGR)
    np.savez(
        get_scene_path(directory, seed),
        image=cv2.imencode(".jpg", bgr_image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])[1],
        label_bits=cv2.imencode(".png", render.label_bits)[1],
        subject_outline=render.subject_outline,
        has_wheel=render.has_wheel,
    )


def read_scene(directory: Path, seed: int) -> Render:
    with np.load(get_scene_path(directory, seed)) as arrays:
        image = cv2.imdecode(arrays["image"], cv2.IMREAD_COLOR_RGB)
        label_bits = cv2.imdecode(arrays["label_bits"], cv2.IMREAD_GRAYSCALE)
        if image is None or label_bits is None:
            raise ValueError(f"Cannot decode the scene with seed={seed} in directory={directory}")
        # The rasterizer takes one sample a pixel, so a slight blur stands in for antialiasing.
        image = cv2.GaussianBlur(image, (3, 3), 0.6)
        return Render(image, label_bits, arrays["subject_outline"], bool(arrays["has_wheel"]))


def write_scenes(directory: Path, seeds: range, process_count: int) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    context = multiprocessing.get_context("spawn")
    with context.Pool(process_count, initializer=use_one_thread) as pool:
        pool.map(partial(write_scene, directory), seeds, chunksize=50)


def use_one_thread() -> None:
    cv2.setNumThreads(1)
