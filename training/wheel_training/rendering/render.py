"""Renders the labelled image of a seed."""

from collections.abc import Callable
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array
from wheel_training.rendering.hard_negatives import sample_hard_negative_scene
from wheel_training.rendering.mesh import Label, revolve_profile
from wheel_training.rendering.rasterizer import NEAR_PLANE, GeometryBuffer, rasterize_objects
from wheel_training.rendering.scene import Scene, sample_non_wheel_scene, sample_wheel_scene
from wheel_training.rendering.shading import shade_scene
from wheel_training.rendering.textures import sample_background

WHEEL_PROBABILITY = 0.87
HARD_NEGATIVE_SEEDS = range(12_000, 13_000)
LIP_CIRCLE = revolve_profile([(1, 0)], 90)[0]
SECTION_LABELS = (Label.SPOKES, Label.LIP, Label.FACE, Label.BARREL)
DISC_BIT = len(SECTION_LABELS)


@dataclass(frozen=True)
class Render:
    image: Array
    """uint8 RGB."""
    label_bits: Array
    """uint8. Bit i is set where the model's output channel i should be 1."""
    subject_outline: Array
    """Pixel coordinates of the subject's lip, or of the unit circle around a non-wheel."""
    has_wheel: bool


def compute_disc_mask(scene: Scene, buffer: GeometryBuffer, object_index: int) -> Array:
    """Returns the pixels inside a wheel's lip that no other object hides, as uint8 0 or 1."""
    camera = scene.camera
    matrix = camera.view @ scene.objects[object_index].pose
    mask = np.zeros(buffer.inverse_depth.shape, np.uint8)
    points = LIP_CIRCLE @ matrix[:3, :3].T + matrix[:3, 3]
    if points[:, 2].min() < NEAR_PLANE:
        return mask
    cv2.fillPoly(mask, [(camera.project_points(points) * 16).astype(np.int32)], 1, shift=4)

    plane = (matrix[:3, 2] / (matrix[:3, 2] @ matrix[:3, 3])).astype(np.float32)
    pixels = np.arange(camera.image_size, dtype=np.float32)
    rays = (pixels - (camera.image_size - 1) / 2) / camera.focal_length
    plane_inverse_depth = plane[0] * rays + plane[1] * rays[:, None] + plane[2]
    is_other_object = buffer.identifiers[..., 0] != object_index
    mask[is_other_object & (buffer.inverse_depth > plane_inverse_depth)] = 0
    return mask


def fill_center_bores(labels: Array) -> None:
    """Labels whatever shows through the holes of a face as FACE, in place."""
    face_mask = (labels == Label.FACE).astype(np.uint8)
    contours, _ = cv2.findContours(face_mask, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    cv2.drawContours(labels, contours, -1, int(Label.FACE), cv2.FILLED)


def compute_label_bits(scene: Scene, buffer: GeometryBuffer) -> Array:
    labels = buffer.identifiers[..., 2].astype(np.uint8)
    fill_center_bores(labels)
    discs = np.zeros_like(labels)
    for object_index, scene_object in enumerate(scene.objects):
        if scene_object.is_wheel:
            # The gap keeps the discs of touching wheels separate.
            is_free = cv2.dilate(discs, np.ones((11, 11), np.uint8)) == 0
            discs |= compute_disc_mask(scene, buffer, object_index) & is_free
    label_bits: Array = discs << DISC_BIT
    for bit, label in enumerate(SECTION_LABELS):
        label_bits |= (labels == label.value).astype(np.uint8) << bit
    return label_bits


def render_seed(
    seed: int,
    image_size: int,
    create_background: Callable[[Generator, int], Array] = sample_background,
) -> Render:
    rng = np.random.default_rng(seed)
    if seed in HARD_NEGATIVE_SEEDS:
        scene = sample_hard_negative_scene(rng, image_size)
    elif rng.random() < WHEEL_PROBABILITY:
        scene = sample_wheel_scene(rng, image_size)
    else:
        scene = sample_non_wheel_scene(rng, image_size)
    buffer = rasterize_objects(scene.get_visible_objects(), scene.camera)
    view = scene.camera.view
    return Render(
        image=shade_scene(rng, scene, buffer, create_background(rng, image_size)),
        label_bits=compute_label_bits(scene, buffer),
        subject_outline=scene.camera.project_points(LIP_CIRCLE @ view[:3, :3].T + view[:3, 3]),
        has_wheel=scene.objects[0].is_wheel,
    )
