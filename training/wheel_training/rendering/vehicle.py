"""The parts that surround a wheel, in the wheel's coordinates: tire, brake and car body."""

from dataclasses import replace

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array, sample_integer, sample_item, sample_log_uniform
from wheel_training.rendering import materials
from wheel_training.rendering.materials import Material
from wheel_training.rendering.mesh import (
    ACCENT,
    VISIBILITY,
    Label,
    Mesh,
    build_mesh,
    revolve_profile,
    round_corners,
)

TIRE_SEGMENT_COUNT = 240
SIDEWALL_ROW_COUNT = 16
TREAD_ROW_COUNT = 20


def sample_tire_radius(rng: Generator) -> float:
    return 1 + sample_log_uniform(rng, 0.14, 0.75)


def sample_tread_grooves(rng: Generator, row_count: int) -> Array:
    """Returns 1 for each vertex of a tire that lies in a groove, and 0 elsewhere."""
    rows, columns = np.indices((row_count, TIRE_SEGMENT_COUNT + 1))
    pitch = sample_item(rng, (3, 4, 5, 6, 8))
    is_sipe = (columns + rows * sample_integer(rng, 0, 2) // 2) % pitch < pitch / 3.5
    is_channel = (rows > SIDEWALL_ROW_COUNT + 1) & (rows % sample_integer(rng, 4, 5) == 0)
    is_tread = rows >= SIDEWALL_ROW_COUNT - sample_integer(rng, 1, 4)
    grooves: Array = np.maximum(is_sipe * rng.uniform(0.2, 1), is_channel) * is_tread
    return grooves


def build_tire(rng: Generator, radius: float, width: float) -> Mesh:
    fractions = np.linspace(0, 1, SIDEWALL_ROW_COUNT)
    bulge = rng.uniform(0.05, 0.3) * (radius - 0.9) * np.sin(fractions**0.8 * np.pi) ** 0.7
    ribs = rng.normal(0, rng.uniform(0, 0.004), SIDEWALL_ROW_COUNT)
    sidewall_z = bulge + ribs - 0.045 - 0.08 * fractions**6
    sidewall = np.column_stack([0.985 + fractions * (radius - 0.995), sidewall_z])
    tread_z = np.linspace(-0.14, min(0.1 - width, -0.2), TREAD_ROW_COUNT)
    tread = np.column_stack([np.full(TREAD_ROW_COUNT, radius), tread_z])
    rear = [(radius - 0.06, -width - 0.03), (0.97, -width)]
    positions = revolve_profile(np.concatenate([sidewall, tread, rear]), TIRE_SEGMENT_COUNT)

    grooves = sample_tread_grooves(rng, len(positions))
    positions[..., :2] *= 1 - grooves[..., None] * sample_log_uniform(rng, 0.004, 0.035)
    lettering = np.zeros(positions.shape[:2])
    for _ in range(sample_integer(rng, 0, 5)):
        row, column = sample_integer(rng, 4, 9), sample_integer(rng, 0, 200)
        word = lettering[row : row + sample_integer(rng, 2, 4), column : column + 40]
        word[:] = rng.random(word.shape) < 0.5
    positions[..., 2] += lettering * 0.006

    rubber = materials.sample_rubber(rng)
    tire = build_mesh(positions, rubber)
    tire.vertices[..., VISIBILITY] = 1 - grooves * rng.uniform(0.5, 0.95)
    tire.vertices[:2, :, VISIBILITY] = rng.uniform(0.2, 1)
    tire.vertices[..., ACCENT] = lettering - 0.5
    lettering_albedo = np.minimum(rubber.albedo * sample_item(rng, (1, 1.5, 2, 20)), 0.8)
    tire.accent_material = replace(rubber, albedo=lettering_albedo)
    if rng.random() < 0.1:
        # A whitewall, a protective film or masking tape.
        colors = (materials.sample_saturated_color(rng), materials.sample_gray(rng, 0.2, 0.8))
        tire.accent_material = Material(sample_item(rng, colors, (3, 1)))
        tire.vertices[sample_integer(rng, 0, 5) : sample_integer(rng, 8, 24), :, ACCENT] = 1
    return tire


def build_brake(rng: Generator, depth: float) -> list[Mesh]:
    """Returns a rotor whose front is `depth` behind the lip, and its caliper."""
    radius = rng.uniform(0.5, 0.76)
    profile = [(0.001, 0.04), (0.36, 0.04), (0.38, 0), (radius, 0), (radius, -0.08)]
    steel = materials.sample_metallic_coat(rng, materials.sample_gray(rng, 0.05, 0.6))
    rotor = build_mesh(revolve_profile(round_corners(profile, ratio=0.05) - (0, depth)), steel)
    rotor.accent_material = materials.sample_graphite_coat(rng)
    rotor.vertices[:5, :, ACCENT] = 1
    rotor.vertices[..., VISIBILITY] = rng.uniform(0.15, 0.8)

    inner_radius, outer_radius = radius - rng.uniform(0.15, 0.28), radius + 0.06
    section = [(inner_radius, 0), (inner_radius, 0.1), (outer_radius, 0.1), (outer_radius, -0.1)]
    ring = revolve_profile(round_corners(section) - (0, depth))[:, :-1]
    arc = np.roll(ring, sample_integer(rng, 0, 71), axis=1)[:, : sample_integer(rng, 9, 19)]
    paint = sample_item(rng, (materials.sample_colored_coat, materials.sample_graphite_coat))(rng)
    caliper = build_mesh(arc, paint)
    caliper.vertices[..., VISIBILITY] = rng.uniform(0.4, 1)
    return [rotor, caliper]


def build_car_body(rng: Generator, tire_radius: float, width: float) -> list[Mesh]:
    """Returns a side panel with a wheel arch, and the dark wheel well behind it."""
    arch_radius = tire_radius + rng.uniform(0.03, 0.35)
    offsets = np.array([0, 0, 0.03, 0.12, 0.16, 0.3, 0.6, 1, 1.5, 2.2, 3.2, 4.5, 7])
    flare = rng.uniform(0.03, 0.25) * np.exp(-offsets * rng.uniform(1, 4))
    heights = flare - rng.uniform(0.05, 0.2)
    heights[0] -= 0.15
    positions = revolve_profile(np.column_stack([arch_radius + offsets, heights]))
    sill_y, roof_y = -tire_radius * rng.uniform(0.3, 0.65), arch_radius + rng.uniform(0.5, 3)
    positions[..., 0] = np.minimum(positions[..., 0], arch_radius + rng.uniform(0.6, 4))
    is_below_sill = positions[1:, 1:, 1] < sill_y
    positions[..., 1] = np.clip(positions[..., 1], sill_y, roof_y)
    creases = cv2.resize(rng.normal(0, 0.03, (4, 9)), positions.shape[1::-1])
    positions[..., 2] += creases - np.maximum(positions[..., 1], 0) ** 2 * rng.uniform(0, 0.05)
    panel = build_mesh(positions, replace(materials.sample_coat(rng), coat_roughness=0))
    panel.labels[is_below_sill & is_below_sill[:1]] = Label.HOLE
    if rng.random() < 0.25:
        panel.accent_material = materials.sample_rubber(rng)
        panel.vertices[:5, :, ACCENT] = 1

    well_profile = [(arch_radius + 0.05, -0.4), (arch_radius + 0.05, -width), (0.001, -width)]
    well_positions = revolve_profile(well_profile, 36)
    well = build_mesh(well_positions, materials.sample_rubber(rng))
    well.vertices[..., VISIBILITY] = rng.uniform(0.02, 0.25)
    return [panel, well]
