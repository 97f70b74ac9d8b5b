"""Wheel geometry. The axis is z, and the front lip is the circle of radius 1 at z = 0."""

from dataclasses import dataclass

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
from wheel_training.rendering.plate import (
    build_plate,
    compute_signed_distance,
    get_grid,
)
from wheel_training.rendering.spoke_patterns import SpokePattern, sample_spoke_pattern
from wheel_training.rendering.textures import sample_noise

# A lip narrower than this would be too thin to draw or tap.
MAX_LIP_INNER_RADIUS = 0.91


@dataclass(frozen=True)
class WheelDesign:
    width: float
    spoke_radius: float
    """Radius at which the spokes meet the rim."""
    spoke_depth: float
    """Distance of that joint behind the lip."""
    hub_radius: float
    """Radius of the face, as a fraction of `spoke_radius`."""
    coat: Material
    accent_coat: Material
    is_machined: bool
    """Whether the tops of the spokes and lip take `accent_coat`."""


def sample_design(rng: Generator) -> WheelDesign:
    flush = (rng.uniform(0.94, 0.975), rng.uniform(0.0, 0.02))
    stepped = (rng.uniform(0.86, 0.93), rng.uniform(0.03, 0.12))
    deep_dish = (rng.uniform(0.75, 0.86), rng.uniform(0.1, 0.35))
    spoke_radius, spoke_depth = sample_item(rng, (flush, stepped, deep_dish), (60, 31, 9))
    coat = materials.sample_coat(rng)
    is_dark = coat.albedo.max() < 0.1
    is_silver_accent = is_dark and rng.random() < 0.9
    sample_accent = materials.sample_silver_coat if is_silver_accent else materials.sample_coat
    is_narrow = rng.random() < 0.1
    return WheelDesign(
        width=spoke_depth + rng.uniform(0.2, 0.3) if is_narrow else rng.uniform(0.7, 1.15),
        spoke_radius=spoke_radius,
        spoke_depth=spoke_depth,
        hub_radius=rng.uniform(0.23, 0.36) / spoke_radius,
        coat=coat,
        accent_coat=sample_accent(rng),
        is_machined=rng.random() < (0.42 if is_dark else 0.1),
    )


def build_rim(rng: Generator, design: WheelDesign, lip_inner_radius: float) -> list[Mesh]:
    """Returns the front of the rim and the barrel behind it."""
    flange_radius = max(design.spoke_radius, rng.uniform(0.94, 0.975))
    seat_radius = min(design.spoke_radius - 0.01, rng.uniform(0.87, 0.92))
    seat_depth = max(design.spoke_depth + 0.02, rng.uniform(0.05, 0.12))
    step_depth = min(seat_depth - 0.01, rng.uniform(0.02, 0.08))
    step_radius = rng.uniform(seat_radius, flange_radius - 0.015)
    flange = [(0.95, -0.05), (1, -0.04), (1, 0), (flange_radius, 0)]
    step = [(flange_radius - 0.012, -step_depth * 0.8), (step_radius, -step_depth)]
    front_profile = round_corners([*flange, *step, (seat_radius, -seat_depth)])
    coat = design.coat
    if rng.random() < (0.3 if design.spoke_depth > 0.06 else 0.04):
        coat = sample_item(rng, (materials.sample_chrome, materials.sample_coat))(rng)
    front = build_mesh(revolve_profile(front_profile, 120), coat)
    front.labels[:] = np.where(front_profile[1:, :1] < lip_inner_radius, Label.BARREL, Label.LIP)
    front.accent_material = design.accent_coat
    if rng.random() < (0.8 if design.is_machined else 0.05):
        front.vertices[..., ACCENT] = front_profile[:, 1:] + 0.012
    elif rng.random() < 0.25:
        # Curb rash or lettering along one arc.
        scuffs = front.vertices[:, : sample_integer(rng, 8, 40), ACCENT]
        scuffs[:] = rng.normal(-0.6, 1, scuffs.shape)
    return [front, build_barrel(rng, design, coat, (seat_radius, seat_depth))]


def build_barrel(
    rng: Generator, design: WheelDesign, coat: Material, seat: tuple[float, float]
) -> Mesh:
    seat_radius, seat_depth = seat
    well_radius = seat_radius - rng.uniform(0.02, 0.1)
    well_end = rng.uniform(0.35, 0.7)
    rear_radius = rng.uniform(0.86, 0.92)
    radii = [seat_radius] * 2 + [well_radius] * 2 + [rear_radius - 0.03, rear_radius, 0.99, 1]
    fractions = np.array([0, 0.12, 0.2, well_end, well_end + 0.1, 0.94, 0.96, 1])
    depths = seat_depth + fractions * (design.width - seat_depth)
    if rng.random() < 0.15:
        coat = materials.sample_graphite_coat(rng)
    profile = round_corners(np.column_stack([radii, -depths]), ratio=0.12)
    barrel = build_mesh(revolve_profile(profile, 120), coat)
    barrel.labels[:] = Label.BARREL
    # Bands stand in for the reflections of the spokes, and patches for stickers and weights.
    angles = np.linspace(0, 2 * np.pi, 121) + profile[:, 1:] * rng.normal(0, 0.5)
    bands = 1 + np.sin(angles * sample_integer(rng, 4, 16))
    barrel.vertices[..., VISIBILITY] = 1 - bands * rng.uniform(0, 0.55) ** 2
    barrel.accent_material = materials.sample_white_coat(rng)
    for _ in range(sample_integer(rng, 0, 2)):
        row, column = sample_integer(rng, 3, 11), sample_integer(rng, 0, 110)
        barrel.vertices[row : row + 2, column : column + sample_integer(rng, 2, 8), ACCENT] = 0.3
    return barrel


def sample_relief(
    rng: Generator, distance: Array, pattern: SpokePattern, is_machined: bool
) -> tuple[Array, Array]:
    """Returns the spokes' cross-section as a height field, and the field of their tops."""
    bevel_width = sample_log_uniform(rng, 0.006, 0.022 if is_machined else 0.07)
    bevel = 1 - np.clip(distance / bevel_width, 0, 1)
    height = -(bevel ** sample_item(rng, (1, 2))) * bevel_width * rng.uniform(0.3, 1)
    tops = distance - bevel_width * 0.7
    style = sample_item(rng, ("flat", "ridge", "pocket"), (9, 5, 6))
    if not is_machined and rng.random() < 0.5:
        # A crown or a waviness breaks the reflections of a glossy coat into streaks.
        height += np.minimum(distance - 0.05, 0.03) * rng.uniform(0, 0.35)
        height += sample_noise(rng, len(distance), 14) * rng.uniform(0, 0.005)
    if style == "ridge" or pattern.has_webs:
        ridge_distance = compute_signed_distance(pattern.ridge_mask)
        height += np.clip(ridge_distance, -rng.uniform(0.015, 0.06), 0) * rng.uniform(0.4, 1.2)
        tops = np.minimum(distance, ridge_distance)
    elif style == "pocket":
        pocket_distance = distance - bevel_width - rng.uniform(0.015, 0.05)
        height -= np.clip(pocket_distance, 0, rng.uniform(0.01, 0.035))
        tops = np.minimum(tops, -pocket_distance)
    return height, tops


def compute_ring_distance(grid_size: int, point_count: int, ring_radius: float) -> Array:
    """Returns each vertex's distance from the nearest of `point_count` points on a circle."""
    x, y, radius = get_grid(grid_size)
    sectors = np.arctan2(y, x) * (point_count / (2 * np.pi))
    angle = (sectors - np.floor(sectors) - 0.5) * (2 * np.pi / point_count)
    squared = radius**2 + ring_radius**2 - 2 * ring_radius * radius * np.cos(angle)
    distance: Array = np.sqrt(np.abs(squared))
    return distance


def sample_dish_height(rng: Generator, design: WheelDesign, radius: Array) -> Array:
    """Returns the height of a concave or convex center at each `radius`."""
    span = np.clip((1 - radius) / (1 - design.hub_radius * 0.8), 0, 1)
    concavity = rng.uniform(-0.08, 0.24) * span ** rng.uniform(1, 2.5)
    bow = rng.uniform(0, 0.06) * np.sin(span * np.pi)
    recess = np.clip((design.hub_radius - radius) / rng.uniform(0.02, 0.12), 0, 1)
    recess_depth = rng.uniform(-0.03, 0.07) if rng.random() < 0.65 else 0.0
    height: Array = bow - concavity - recess * recess_depth - design.spoke_depth
    return height


def build_center_cap(rng: Generator, design: WheelDesign, radius: float, z: float) -> Mesh:
    grid_radius = get_grid(32)[2]
    coat = design.coat if rng.random() < 0.5 else materials.sample_coat(rng)
    cap = build_plate(1 - grid_radius, -(grid_radius**2) * rng.uniform(0, 0.25), 0.8, coat)
    cap.accent_material = materials.sample_coat(rng)
    logo = np.minimum(sample_noise(rng, 32, 9), (rng.uniform(0.3, 0.8) - grid_radius) * 9)
    cap.vertices[..., ACCENT] = np.maximum(logo, (grid_radius - rng.uniform(0.75, 1.3)) * 9)
    cap.vertices[..., :3] *= radius
    cap.vertices[..., 2] += z
    cap.labels[cap.labels != Label.HOLE] = Label.FACE
    return cap


def build_lug_nuts(rng: Generator, count: int, ring_radius: float, z: float) -> list[Mesh]:
    coat = sample_item(rng, (materials.sample_chrome, materials.sample_graphite_coat))(rng)
    nut = revolve_profile([(0.001, 0), (0.024, -0.002), (0.032, -0.012), (0.034, -0.08)], 6)
    angles = (np.arange(count) + 0.5) * 2 * np.pi / count
    centers = [(ring_radius * np.cos(angle), ring_radius * np.sin(angle), z) for angle in angles]
    nuts = [build_mesh(nut + center, coat) for center in centers]
    for mesh in nuts:
        mesh.labels[:] = Label.FACE
    return nuts


def build_center(
    rng: Generator, design: WheelDesign, pattern: SpokePattern, lip_inner_radius: float
) -> list[Mesh]:
    """Returns the plate of spokes and face, with its optional cap and lug nuts."""
    distance = compute_signed_distance(pattern.solid_mask)
    grid_size = len(distance)
    radius = get_grid(grid_size)[2]
    relief, tops = sample_relief(rng, distance, pattern, design.is_machined)
    height = relief + sample_dish_height(rng, design, radius)
    hub_z = float(height[grid_size // 2, grid_size // 2])

    lug_count = sample_item(rng, (4, 5, 6, 8), (3, 14, 3, 1))
    lug_ring_radius = design.hub_radius * rng.uniform(0.64, 0.72)
    hole_radius = design.hub_radius * rng.uniform(0.1, 0.2)
    lug_distance = compute_ring_distance(grid_size, lug_count, lug_ring_radius)
    holes = np.clip((hole_radius - lug_distance) / 0.015, 0, 1)
    if pattern.window_radius < 0.93 and rng.random() < 0.4:
        rivet_distance = compute_ring_distance(grid_size, sample_integer(rng, 12, 36), 0.955)
        holes += np.clip((0.022 - rivet_distance) / 0.015, 0, 0.7)
    bore_radius = design.hub_radius * rng.uniform(0.32, 0.48)
    distance = np.minimum(np.minimum(distance, 1.012 - radius), radius - bore_radius)
    thickness = rng.uniform(0.04, 0.17) * np.clip((1.06 - radius) * 5, 0, 1)

    plate = build_plate(
        distance, height - holes * 0.04, thickness, design.coat, draft=rng.uniform(0, 0.018)
    )
    plate.vertices[..., :2] *= design.spoke_radius
    plate.vertices[..., VISIBILITY] *= 1 - holes * rng.uniform(0.6, 1)
    if design.is_machined:
        plate.accent_material = design.accent_coat
        machined_start = design.hub_radius * sample_item(rng, (0.0, 0.0, 1.0, 1.7))
        plate.vertices[..., ACCENT] = np.minimum(tops, radius - machined_start) - holes

    quad_radius = (radius[:-1, :-1] + radius[1:, 1:]) / 2
    is_lip = quad_radius * design.spoke_radius > lip_inner_radius
    is_face = (quad_radius < design.hub_radius) | (not pattern.has_spokes)
    conditions = [plate.labels == Label.HOLE, is_lip, is_face]
    plate.labels[:] = np.select(conditions, [Label.HOLE, Label.LIP, Label.FACE], Label.SPOKES)

    meshes = [plate]
    if rng.random() < 0.6:
        cap_radius = bore_radius * 1.05 if rng.random() < 0.85 else design.hub_radius * 0.95
        meshes.append(build_center_cap(rng, design, cap_radius * design.spoke_radius, hub_z + 0.03))
    if rng.random() < 0.35:
        meshes += build_lug_nuts(rng, lug_count, lug_ring_radius * design.spoke_radius, hub_z)
    return meshes


def build_wheel(
    rng: Generator, design: WheelDesign, grid_size: int, interior_visibility: float
) -> list[Mesh]:
    """Builds a wheel whose barrel gets `interior_visibility` of the ambient light."""
    pattern = sample_spoke_pattern(rng, grid_size, design.hub_radius)
    lip_inner_radius = min(design.spoke_radius * pattern.window_radius, MAX_LIP_INNER_RADIUS)
    front, barrel = build_rim(rng, design, lip_inner_radius - 0.02)
    barrel.vertices[2:, :, VISIBILITY] *= interior_visibility
    return [*build_center(rng, design, pattern, lip_inner_radius - 0.008), front, barrel]
