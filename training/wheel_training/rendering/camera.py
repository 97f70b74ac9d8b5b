"""A pinhole camera. In camera space x points right, y down and z forward."""

from dataclasses import dataclass

import numpy as np

from wheel_training.arrays import Array, normalize_vectors
from wheel_training.rendering.mesh import build_pose


@dataclass(frozen=True)
class Camera:
    view: Array
    """4 x 4 matrix from world space to camera space."""
    focal_length: float
    """In pixels."""
    image_size: int

    def project_points(self, camera_points: Array) -> Array:
        """Returns the pixel coordinates of points in camera space."""
        pixels: Array = camera_points[:, :2] / camera_points[:, 2:] * self.focal_length
        return pixels + (self.image_size - 1) / 2


def build_view(position: Array, target: Array, roll: float = 0.0) -> Array:
    """Returns the view matrix of a camera at `position` that faces `target`, with y up."""
    forward = normalize_vectors(target - position)
    right = normalize_vectors(np.cross(forward, (0, 1, 0)))
    view = np.eye(4)
    view[:3, :3] = [right, np.cross(forward, right), forward]
    view[:3, 3] = -view[:3, :3] @ position
    rolled_view: Array = build_pose((0, 0, 0), (0, 0, roll)) @ view
    return rolled_view
