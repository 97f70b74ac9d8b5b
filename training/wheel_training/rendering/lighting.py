"""The light of a scene: environment maps, cast shadows and ambient occlusion."""

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array, compile_kernel, sample_integer, sample_log_uniform
from wheel_training.rendering.camera import Camera, build_view
from wheel_training.rendering.mesh import SceneObject
from wheel_training.rendering.rasterizer import GeometryBuffer, rasterize_objects
from wheel_training.rendering.textures import sample_noise

ENVIRONMENT_SIZE = 96
ROUGHNESS_SIGMAS = (0.5, 1.8, 5.0, 12.0)
SHADOW_MAP_SIZE = 256
SHADOW_MAP_RADIUS = 3.2
SHADOW_BIAS = 0.06
LIGHT_DISTANCE = 14.0


def sample_environment(rng: Generator, background: Array, light_direction: Array) -> Array:
    """Returns one linear sphere map for each roughness level, from the linear `background`."""
    size = ENVIRONMENT_SIZE
    colors = cv2.resize(background, (size, size), interpolation=cv2.INTER_AREA)
    gray = colors.mean(axis=2, keepdims=True)
    colors = gray + (colors - gray) * rng.uniform(0.1, 0.8) + 0.03
    variation = sample_noise(rng, size, sample_integer(rng, 3, 12)) * rng.uniform(0.4, 1.6)
    sky_gradient = np.linspace(1, -1, size, dtype=np.float32)[:, None] * rng.uniform(0, 1.8)
    environment = colors * np.exp(variation + sky_gradient)[..., None]
    environment *= rng.uniform(0.35, 0.8) / environment.mean()

    for _ in range(sample_integer(rng, 1, 8)):
        start = rng.integers(0, size, 2)
        end = start + rng.integers(-size // 4, size // 4, 2)
        coolness = rng.normal(0.05, 0.1)
        color = sample_log_uniform(rng, 2, 14) * np.array([1 - coolness, 1, 1 + coolness])
        thickness = round(sample_log_uniform(rng, 1, 12))
        cv2.line(environment, start.tolist(), end.tolist(), color.tolist(), thickness)
    key_position = light_direction[:2] / np.linalg.norm(light_direction - (0, 0, 1))
    key_pixel = ((key_position + 1) * size / 2).astype(int).tolist()
    cv2.circle(environment, key_pixel, sample_integer(rng, 2, 7), [rng.uniform(4, 16)] * 3, -1)
    return np.stack([cv2.GaussianBlur(environment, (0, 0), sigma) for sigma in ROUGHNESS_SIGMAS])


@compile_kernel
def sample_shadow_map(
    inverse_depth: Array, focal_length: float, to_light: Array, shadow_map: Array
) -> Array:
    """Returns 0 for each shadowed pixel and 1 elsewhere. `to_light` maps camera space."""
    size = len(inverse_depth)
    is_lit = np.ones((size, size), np.float32)
    light_focal_length = SHADOW_MAP_SIZE / 2 * LIGHT_DISTANCE / SHADOW_MAP_RADIUS
    for row, column in np.ndindex(size, size):
        if inverse_depth[row, column] == 0:
            continue
        z = 1 / inverse_depth[row, column]
        x = (column - (size - 1) / 2) * z / focal_length
        y = (row - (size - 1) / 2) * z / focal_length
        light_x = to_light[0, 0] * x + to_light[0, 1] * y + to_light[0, 2] * z + to_light[0, 3]
        light_y = to_light[1, 0] * x + to_light[1, 1] * y + to_light[1, 2] * z + to_light[1, 3]
        light_z = to_light[2, 0] * x + to_light[2, 1] * y + to_light[2, 2] * z + to_light[2, 3]
        map_x = int(light_x / light_z * light_focal_length + SHADOW_MAP_SIZE / 2)
        map_y = int(light_y / light_z * light_focal_length + SHADOW_MAP_SIZE / 2)
        is_in_map = 0 <= map_x < SHADOW_MAP_SIZE and 0 <= map_y < SHADOW_MAP_SIZE
        if is_in_map and shadow_map[map_y, map_x] * (light_z - SHADOW_BIAS) > 1:
            is_lit[row, column] = 0
    return is_lit


def compute_shadows(
    casters: list[SceneObject], camera: Camera, buffer: GeometryBuffer, light_direction: Array
) -> Array:
    """Returns the hard shadow mask for a light along `light_direction`, in camera space."""
    light_position = camera.view[:3, :3].T @ light_direction * LIGHT_DISTANCE
    light_camera = Camera(
        build_view(light_position, np.zeros(3)),
        SHADOW_MAP_SIZE / 2 * LIGHT_DISTANCE / SHADOW_MAP_RADIUS,
        SHADOW_MAP_SIZE,
    )
    shadow_map = rasterize_objects(casters, light_camera, is_depth_only=True).inverse_depth
    to_light = light_camera.view @ np.linalg.inv(camera.view)
    return sample_shadow_map(buffer.inverse_depth, camera.focal_length, to_light, shadow_map)


def compute_ambient_visibility(camera: Camera, buffer: GeometryBuffer, strength: float) -> Array:
    """Darkens the pixels that lie behind their neighbors (screen-space ambient occlusion)."""
    subject_depth = float(camera.view[2, 3])
    depth = 1 / np.maximum(buffer.inverse_depth, 1 / (subject_depth + 1.5))
    kernel_size = 2 * round(0.1 * camera.focal_length / subject_depth) + 1
    kernel = (kernel_size, kernel_size)
    recess = np.clip(depth - cv2.blur(cv2.blur(depth, kernel), kernel), 0, 0.35)
    visibility: Array = np.exp(-strength * recess)
    return visibility
