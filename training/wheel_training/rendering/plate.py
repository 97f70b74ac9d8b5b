"""Extrudes 2D masks into meshes. A mask is a square uint8 image that spans -1..1."""

from functools import cache

import cv2
import numpy as np
from numpy.typing import ArrayLike

from wheel_training.arrays import Array
from wheel_training.rendering.materials import Material
from wheel_training.rendering.mesh import VISIBILITY, Label, Mesh, build_mesh

# Masks extend past -1..1 so that a shape that reaches radius 1 still has an outside.
MASK_EXTENT = 1.04
SUBPIXEL_BITS = 4


def create_mask(grid_size: int) -> Array:
    """Returns an empty mask with two pixels for each of the `grid_size` vertices of a row."""
    return np.zeros((2 * grid_size, 2 * grid_size), np.uint8)


def fill_polygon(mask: Array, points: Array, value: int = 255) -> None:
    pixels = (points / MASK_EXTENT + 1) * len(mask) / 2 - 0.5
    cv2.fillPoly(mask, [(pixels * 2**SUBPIXEL_BITS).astype(np.int32)], value, shift=SUBPIXEL_BITS)


def fill_circle(mask: Array, center: ArrayLike, radius: float, value: int = 255) -> None:
    fill_polygon(mask, np.add(center, to_cartesian(radius, space_angles(64))), value)


def space_angles(count: int) -> Array:
    return np.arange(count) * (2 * np.pi / count)


def to_cartesian(radii: Array | float, angles: Array) -> Array:
    return np.stack([radii * np.cos(angles), radii * np.sin(angles)], axis=-1)


@cache
def get_grid(grid_size: int) -> tuple[Array, Array, Array]:
    """Returns x, y and the radius of each vertex of a plate."""
    axis = ((np.arange(grid_size, dtype=np.float32) + 0.5) / grid_size * 2 - 1) * MASK_EXTENT
    x, y = np.meshgrid(axis, axis)
    return x, y, np.hypot(x, y)


def compute_signed_distance(mask: Array) -> Array:
    """Returns each vertex's distance from the edge of `mask`, positive inside."""
    inside = cv2.distanceTransform(mask, cv2.DIST_L2, 5)
    outside = cv2.distanceTransform(255 - mask, cv2.DIST_L2, 5)
    pixel_distance = np.clip(inside - outside, -len(mask), len(mask))
    halved = cv2.resize(pixel_distance, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    distance: Array = cv2.GaussianBlur(halved, (0, 0), 0.7) * (2 * MASK_EXTENT / len(mask))
    return distance


def build_plate(
    distance: Array,
    height: Array,
    thickness: Array | float,
    material: Material,
    draft: float = 0.0,
) -> Mesh:
    """Meshes the height field where `distance` is positive, with side walls.

    The first ring of vertices outside the shape snaps to its edge. Vertices further out snap
    to the foot of the wall, `thickness` lower and `draft` further out.
    """
    x, y, _ = get_grid(len(distance))
    cell_size = 2 * MASK_EXTENT / len(distance)
    inward_y, inward_x = np.gradient(distance)
    length = np.sqrt(inward_x**2 + inward_y**2) + 1e-9
    inward_x, inward_y = inward_x / length, inward_y / length

    is_outside = distance < 0
    foot_weight = (distance < -1.45 * cell_size).astype(np.float32)
    offset = np.maximum(-distance, 0) - draft * foot_weight
    positions = np.stack(
        [x + inward_x * offset, y + inward_y * offset, height - thickness * foot_weight], axis=-1
    )
    slope_y, slope_x = np.gradient(height / cell_size)
    normals = np.stack(
        [
            -np.where(is_outside, inward_x, slope_x),
            -np.where(is_outside, inward_y, slope_y),
            np.where(is_outside, 0.3 - 0.25 * foot_weight, 1),
        ],
        axis=-1,
    )
    mesh = build_mesh(positions, material, normals)
    mesh.vertices[..., VISIBILITY] = 1 - 0.6 * foot_weight
    mesh.labels[find_open_quads(is_outside, foot_weight > 0, inward_x, inward_y)] = Label.HOLE
    return mesh


def find_open_quads(is_outside: Array, is_foot: Array, inward_x: Array, inward_y: Array) -> Array:
    """Finds the quads beyond the wall, and those whose corners snap to opposite walls."""

    def test_corners(flags: Array) -> Array:
        result: Array = flags[:-1, :-1] & flags[1:, :-1] & flags[:-1, 1:] & flags[1:, 1:]
        return result

    alignment = np.minimum(
        inward_x[:-1, :-1] * inward_x[1:, 1:] + inward_y[:-1, :-1] * inward_y[1:, 1:],
        inward_x[1:, :-1] * inward_x[:-1, 1:] + inward_y[1:, :-1] * inward_y[:-1, 1:],
    )
    is_open: Array = test_corners(is_foot) | (test_corners(is_outside) & (alignment < 0))
    return is_open
