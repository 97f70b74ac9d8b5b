"""Turns a geometry buffer into a photo-like sRGB image."""

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array, compile_kernel, normalize_vectors, sample_log_uniform
from wheel_training.rendering.lighting import (
    compute_ambient_visibility,
    compute_shadows,
    sample_environment,
)
from wheel_training.rendering.rasterizer import GeometryBuffer
from wheel_training.rendering.scene import Scene
from wheel_training.rendering.textures import sample_fractal_noise

GAMMA = 2.2
SRGB_TO_LINEAR = np.linspace(0, 1, 256, dtype=np.float32) ** GAMMA
DUST_COLOR = (0.2, 0.17, 0.13)


@compile_kernel
def read_bilinear(maps: Array, level: int, x: float, y: float, channel: int) -> float:
    left, top = int(x), int(y)
    right_weight, bottom_weight = x - left, y - top
    upper = maps[level, top, left, channel]
    upper += (maps[level, top, left + 1, channel] - upper) * right_weight
    lower = maps[level, top + 1, left, channel]
    lower += (maps[level, top + 1, left + 1, channel] - lower) * right_weight
    return float(upper + (lower - upper) * bottom_weight)


@compile_kernel
def shade_pixels(
    image: Array,
    buffers: tuple[Array, Array, Array],
    fields: tuple[Array, Array, Array],
    material_table: Array,
    environment: Array,
    light: Array,
    focal_length: float,
) -> None:
    """Shades the covered pixels of the linear `image` in place.

    `fields` holds each pixel's key light visibility, ambient visibility and dust cover.
    `light` is the key light's direction, scaled by its share of the total light.
    """
    inverse_depth, attributes, identifiers = buffers
    shadows, ambient_visibility, dust = fields
    size = len(image)
    key_share = np.sqrt((light**2).sum())
    map_radius = (environment.shape[1] - 1.01) / 2
    for y, x in np.ndindex(size, size):
        if inverse_depth[y, x] == 0:
            continue
        row = 2 * identifiers[y, x, 1] + (attributes[y, x, 3] > 0)
        if material_table[row, 0] < 0:
            shade = key_share * shadows[y, x] + (1 - key_share) * np.sqrt(ambient_visibility[y, x])
            for channel in range(3):
                image[y, x, channel] *= shade
            continue

        ray_x, ray_y = (x - size / 2) / focal_length, (y - size / 2) / focal_length
        ray_z = 1 / np.sqrt(ray_x**2 + ray_y**2 + 1)
        ray_x, ray_y = ray_x * ray_z, ray_y * ray_z
        normal_x, normal_y, normal_z = attributes[y, x, 0], attributes[y, x, 1], attributes[y, x, 2]
        facing = -(normal_x * ray_x + normal_y * ray_y + normal_z * ray_z)
        # Surfaces are two-sided: the sign turns the normal toward the camera.
        scale = np.sign(facing) / np.sqrt(normal_x**2 + normal_y**2 + normal_z**2 + 1e-12)
        normal_x, normal_y, normal_z = normal_x * scale, normal_y * scale, normal_z * scale
        facing *= scale

        mirror_x, mirror_y = ray_x + 2 * facing * normal_x, ray_y + 2 * facing * normal_y
        mirror_z = ray_z + 2 * facing * normal_z
        map_scale = map_radius / np.sqrt(mirror_x**2 + mirror_y**2 + (mirror_z - 1) ** 2 + 1e-6)
        map_x, map_y = map_radius + mirror_x * map_scale, map_radius + mirror_y * map_scale

        baked_visibility = max(attributes[y, x, 4], 0.0)
        visibility = baked_visibility * ambient_visibility[y, x]
        key = max(normal_x * light[0] + normal_y * light[1] + normal_z * light[2], 0.0)
        ambient = (1 - key_share) * (0.6 + 0.35 * facing - 0.3 * normal_y)
        diffuse = 1.4 * key * shadows[y, x] * baked_visibility + ambient * visibility
        specular = visibility * (1 - key_share * 0.7 * (1 - shadows[y, x])) * (1 - dust[y, x])
        metalness, reflectance = material_table[row, 3], material_table[row, 4]
        metal_level, coat_level = int(material_table[row, 5]), int(material_table[row, 6])
        fresnel = reflectance + (0.6 - 0.17 * coat_level) * (1 - facing) ** 5
        for channel in range(3):
            metal = read_bilinear(environment, metal_level, map_x, map_y, channel) * specular
            coat = read_bilinear(environment, coat_level, map_x, map_y, channel) * specular
            albedo = material_table[row, channel]
            albedo += (DUST_COLOR[channel] - albedo) * dust[y, x]
            base = albedo * (diffuse + (metal - diffuse) * metalness)
            image[y, x, channel] = base + coat * fresnel


def apply_tone_curve(rng: Generator, image: Array) -> Array:
    """Converts linear light to uint8 sRGB, with a camera's toe and shoulder."""
    exposed = np.maximum(image, 1e-6) * sample_log_uniform(rng, 0.8, 2)
    exposed *= exposed / (exposed + sample_log_uniform(rng, 0.01, 0.16))
    return cv2.convertScaleAbs((exposed / (1 + 0.55 * exposed)) ** (1 / GAMMA), alpha=255)


def shade_scene(rng: Generator, scene: Scene, buffer: GeometryBuffer, background: Array) -> Array:
    """Returns the uint8 RGB image of `scene` under random light, over `background`."""
    size = scene.camera.image_size
    image = cv2.LUT(background, SRGB_TO_LINEAR)
    light_direction = normalize_vectors(rng.normal((0, -0.6, -0.8), (0.6, 0.4, 0.2)))
    hard_shadows = compute_shadows(scene.objects, scene.camera, buffer, light_direction)
    penumbra = 2 * round(size * sample_log_uniform(rng, 0.002, 0.025)) + 1
    dust_cover = sample_log_uniform(rng, 0.02, 0.3) if rng.random() < 0.3 else 0.004
    fields = (
        cv2.blur(cv2.blur(hard_shadows, (penumbra, penumbra)), (penumbra, penumbra)),
        compute_ambient_visibility(scene.camera, buffer, strength=rng.uniform(0.3, 3.5)),
        np.clip((sample_fractal_noise(rng, size) + 0.7) * dust_cover, 0, 1),
    )
    material_table = np.array(
        [
            material.to_row()
            for scene_object in scene.get_visible_objects()
            for mesh in scene_object.meshes
            for material in (mesh.material, mesh.accent_material)
        ]
    )
    shade_pixels(
        image,
        (buffer.inverse_depth, buffer.attributes, buffer.identifiers),
        fields,
        material_table,
        sample_environment(rng, image, light_direction),
        light_direction * rng.uniform(0.15, 0.8),
        scene.camera.focal_length,
    )
    return apply_tone_curve(rng, image)
