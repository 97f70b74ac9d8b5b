"""Grid meshes, the only geometry that the rasterizer draws, and their basic shapes."""

from dataclasses import dataclass, field
from enum import IntEnum

import cv2
import numpy as np
from numpy.typing import ArrayLike

from wheel_training.arrays import Array, normalize_vectors
from wheel_training.rendering.materials import Material


class Label(IntEnum):
    """The section of a quad. Quads labelled HOLE are not drawn."""

    HOLE = -1
    BACKGROUND = 0
    SPOKES = 1
    LIP = 2
    FACE = 3
    BARREL = 4


# Channels of `Mesh.vertices`.
POSITION = slice(0, 3)
NORMAL = slice(3, 6)
ACCENT = 6
"""The surface takes `Mesh.accent_material` where this channel is positive."""
VISIBILITY = 7
"""Baked fraction of the ambient light that reaches the vertex."""
CHANNEL_COUNT = 8


@dataclass
class Mesh:
    vertices: Array
    """float32, (row_count, column_count, CHANNEL_COUNT)."""
    labels: Array
    """int8 `Label` of each quad, (row_count - 1, column_count - 1)."""
    material: Material
    accent_material: Material


@dataclass
class SceneObject:
    meshes: list[Mesh]
    pose: Array = field(default_factory=lambda: np.eye(4))
    is_wheel: bool = False


def build_pose(
    translation: ArrayLike, rotation_vector: ArrayLike = (0, 0, 0), scale: float = 1.0
) -> Array:
    """Returns the 4 x 4 matrix that scales, rotates and then translates."""
    pose = np.eye(4)
    pose[:3, :3] = scale * cv2.Rodrigues(np.asarray(rotation_vector, np.float64))[0]
    pose[:3, 3] = translation
    return pose


def build_mesh(positions: Array, material: Material, normals: Array | None = None) -> Mesh:
    """Builds a BACKGROUND mesh from a grid of `positions`, by default with smooth normals."""
    positions = positions.astype(np.float32, copy=False)
    if normals is None:
        normals = np.cross(np.gradient(positions, axis=0), np.gradient(positions, axis=1))
    row_count, column_count = positions.shape[:2]
    vertices = np.empty((row_count, column_count, CHANNEL_COUNT), np.float32)
    vertices[..., POSITION] = positions
    vertices[..., NORMAL] = normalize_vectors(normals)
    vertices[..., ACCENT] = -1
    vertices[..., VISIBILITY] = 1
    return Mesh(vertices, np.zeros((row_count - 1, column_count - 1), np.int8), material, material)


def round_corners(points: ArrayLike, iteration_count: int = 1, ratio: float = 0.25) -> Array:
    """Smooths an open polyline by Chaikin's corner cutting."""
    path = np.asarray(points, np.float64)
    for _ in range(iteration_count):
        steps = np.diff(path, axis=0) * ratio
        cuts = np.stack([path[:-1] + steps, path[1:] - steps], axis=1)
        path = np.concatenate([path[:1], cuts.reshape(-1, path.shape[1]), path[-1:]])
    return path


def revolve_profile(profile: ArrayLike, segment_count: int = 72) -> Array:
    """Revolves (radius, z) points around the z axis. Each point becomes a row of positions."""
    radii, heights = np.asarray(profile, np.float32).T[..., None]
    angles = np.linspace(0, 2 * np.pi, segment_count + 1, dtype=np.float32)
    coordinates = np.broadcast_arrays(radii * np.cos(angles), radii * np.sin(angles), heights)
    return np.stack(coordinates, axis=-1)


def build_tube(path: Array, radius: float, material: Material) -> Mesh:
    """Sweeps a circle of `radius` along the 3D points of `path`."""
    tangents = normalize_vectors(np.gradient(path, axis=0))
    sides = normalize_vectors(np.cross(tangents, (0.13, 0.21, 0.97)))
    angles = np.linspace(0, 2 * np.pi, 8)[:, None]
    normals = sides[:, None] * np.cos(angles) + np.cross(tangents, sides)[:, None] * np.sin(angles)
    return build_mesh(path[:, None] + radius * normals, material, normals)
