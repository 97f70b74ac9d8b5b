"""Surface materials and the distributions that they are sampled from."""

import colorsys
from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array, sample_integer, sample_item, sample_log_uniform


@dataclass(frozen=True)
class Material:
    albedo: Array
    """Linear RGB in 0..1."""
    metalness: float = 0.0
    reflectance: float = 0.04
    """Reflectance of the clear coat at normal incidence."""
    metal_roughness: int = 2
    """Blur level of the environment map, from 0 (mirror) to 3 (matte)."""
    coat_roughness: int = 3

    def to_row(self) -> list[float]:
        """Returns the row of the material table that the shading kernel reads."""
        roughness = (self.metal_roughness, self.coat_roughness)
        return [*self.albedo, self.metalness, self.reflectance, *roughness]


# A negative albedo makes the shader take the color from the background image.
BACKGROUND_MATERIAL = Material(np.full(3, -1.0))


def sample_gray(rng: Generator, minimum: float, maximum: float) -> Array:
    return rng.uniform(0.93, 1.07, 3) * sample_log_uniform(rng, minimum, maximum)


def sample_saturated_color(rng: Generator) -> Array:
    color = colorsys.hsv_to_rgb(rng.random(), rng.uniform(0.4, 1.0), rng.uniform(0.3, 1.0))
    return np.array([value**2.2 for value in color])


def sample_black_coat(rng: Generator) -> Material:
    return Material(
        sample_gray(rng, 0.003, 0.03),
        reflectance=rng.uniform(0.035, 0.13),
        coat_roughness=sample_item(rng, (0, 1, 2, 3), (5, 3, 2, 1)),
    )


def sample_metallic_coat(rng: Generator, albedo: Array) -> Material:
    return Material(
        albedo,
        metalness=rng.uniform(0.1, 0.9),
        reflectance=rng.uniform(0.02, 0.07),
        metal_roughness=sample_integer(rng, 1, 3),
        coat_roughness=sample_integer(rng, 0, 2),
    )


def sample_silver_coat(rng: Generator) -> Material:
    return sample_metallic_coat(rng, sample_gray(rng, 0.3, 0.85))


def sample_graphite_coat(rng: Generator) -> Material:
    return sample_metallic_coat(rng, sample_gray(rng, 0.04, 0.25))


def sample_bronze_coat(rng: Generator) -> Material:
    color = colorsys.hsv_to_rgb(rng.uniform(0.03, 0.14), rng.uniform(0.2, 0.7), 1.0)
    return sample_metallic_coat(rng, np.array(color) ** 2.2 * rng.uniform(0.1, 0.8))


def sample_colored_coat(rng: Generator) -> Material:
    if rng.random() < 0.5:
        return sample_metallic_coat(rng, sample_saturated_color(rng))
    return Material(sample_saturated_color(rng), coat_roughness=sample_integer(rng, 0, 2))


def sample_white_coat(rng: Generator) -> Material:
    return Material(sample_gray(rng, 0.35, 0.9), coat_roughness=sample_integer(rng, 0, 3))


def sample_chrome(rng: Generator) -> Material:
    return Material(sample_gray(rng, 0.4, 0.9), 0.97, metal_roughness=sample_integer(rng, 0, 1))


def sample_rubber(rng: Generator) -> Material:
    return Material(
        sample_gray(rng, 0.012, 0.22),
        reflectance=rng.uniform(0.01, 0.05),
        coat_roughness=sample_integer(rng, 2, 3),
    )


COAT_WEIGHTS = {
    sample_black_coat: 32,
    sample_silver_coat: 20,
    sample_graphite_coat: 14,
    sample_bronze_coat: 7,
    sample_colored_coat: 18,
    sample_white_coat: 5,
    sample_chrome: 4,
}


def sample_coat(rng: Generator) -> Material:
    return sample_item(rng, list(COAT_WEIGHTS), list(COAT_WEIGHTS.values()))(rng)
