"""Objects that are not wheels, about 1 in radius. Many are round, to be hard negatives."""

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import sample_integer, sample_item, sample_log_uniform
from wheel_training.rendering import materials
from wheel_training.rendering.mesh import (
    ACCENT,
    Mesh,
    build_mesh,
    build_tube,
    revolve_profile,
    round_corners,
)
from wheel_training.rendering.plate import (
    build_plate,
    compute_signed_distance,
    create_mask,
    fill_circle,
    fill_polygon,
    get_grid,
    space_angles,
    to_cartesian,
)
from wheel_training.rendering.spoke_patterns import fill_sectors
from wheel_training.rendering.textures import sample_noise, sample_text
from wheel_training.rendering.vehicle import build_brake, build_tire, sample_tire_radius

GRID_SIZE = 96


def build_tube_frame(rng: Generator) -> list[Mesh]:
    """Bent or straight tubes, like a rack or a bicycle frame. Some share one joint."""
    coat, radius = materials.sample_coat(rng), sample_log_uniform(rng, 0.015, 0.12)
    paths = rng.uniform(-1.2, 1.2, (sample_integer(rng, 2, 9), 3, 3)) * (1, 1, 0.4)
    if rng.random() < 0.3:
        paths[:, 0] = paths[0, 0]
    ratio = rng.uniform(0.03, 0.25)
    return [build_tube(round_corners(path, 2, ratio), radius, coat) for path in paths]


def build_grille(rng: Generator) -> list[Mesh]:
    """Crossed bars, flat like a railing or curved like a cage."""
    coat, radius = materials.sample_coat(rng), sample_log_uniform(rng, 0.012, 0.05)
    curvature = sample_item(rng, (0.0, rng.uniform(0.1, 0.6)))
    along = np.linspace(-1, 1, 10)
    bars = []
    for axes in ([0, 1, 2], [1, 0, 2]):
        for offset in np.linspace(-1, 1, sample_integer(rng, 2, 8)):
            x = along * (1 - curvature * offset**2 / 2)
            y = offset * (1 - curvature * along**2 / 2)
            path = np.column_stack([x, y, -curvature * (along**2 + offset**2)])
            bars.append(build_tube(path[:, axes], radius, coat))
    return bars


def build_spring(rng: Generator) -> list[Mesh]:
    angles = np.linspace(0, 2 * np.pi * rng.uniform(1, 9), 160)
    coils = to_cartesian(rng.uniform(0.3, 0.9), angles)
    path = np.column_stack([coils, np.linspace(0.5, -rng.uniform(0, 1.5), len(angles))])
    return [build_tube(path, rng.uniform(0.03, 0.09), materials.sample_coat(rng))]


def build_turned_object(rng: Generator) -> list[Mesh]:
    """A plate, bowl, lid, pot, tank or other solid of revolution."""
    point_count = sample_integer(rng, 3, 7)
    radii = np.concatenate([[0.001], np.sort(rng.uniform(0.1, 1, point_count)), [1]])
    heights = rng.normal(0, sample_log_uniform(rng, 0.01, 0.12), len(radii))
    heights += (radii**3 - 1) * rng.uniform(-0.4, 0.8)
    base = (rng.uniform(0.6, 1), -sample_log_uniform(rng, 0.08, 2.5))
    profile = round_corners([*zip(radii, heights, strict=True), (1.02, -0.05), base], 2, 0.2)
    mesh = build_mesh(revolve_profile(profile, 60), materials.sample_coat(rng))
    mesh.accent_material = materials.sample_coat(rng)
    start_row = sample_integer(rng, 0, len(profile))
    band = mesh.vertices[start_row : start_row + sample_integer(rng, 2, 16), :, ACCENT]
    band[:] = rng.normal(rng.uniform(-1, 2), 1, band.shape)
    return [mesh, build_heap(rng)] if rng.random() < 0.3 else [mesh]


def build_heap(rng: Generator) -> Mesh:
    """An irregular lump, like food or a rag."""
    distance = rng.uniform(0.3, 0.7) - get_grid(48)[2] + sample_noise(rng, 48, 6) * 0.1
    height = distance * 0.4 + sample_noise(rng, 48, 12) * 0.04
    heap = build_plate(distance, height, 0.1, materials.sample_bronze_coat(rng))
    heap.accent_material = materials.sample_colored_coat(rng)
    heap.vertices[..., ACCENT] = sample_noise(rng, 48, 7)
    return heap


def build_dial(rng: Generator) -> list[Mesh]:
    """A clock or gauge with ticks, numerals, hands and a bezel."""
    marks = create_mask(GRID_SIZE)
    rectangle = np.array([(0, -1), (1, -1), (1, 1), (0, 1)])
    tick = rectangle * (-rng.uniform(0.05, 0.2), rng.uniform(0.004, 0.025))
    fill_sectors(marks, np.add(tick, (0.88, 0)), sample_item(rng, (8, 12, 24, 60)), 255)
    for center in to_cartesian(0.58 * GRID_SIZE, space_angles(sample_item(rng, (4, 8, 12)))):
        origin = (center + GRID_SIZE - (6, -6)).astype(int).tolist()
        cv2.putText(marks, sample_text(rng, 1), origin, cv2.FONT_HERSHEY_DUPLEX, 0.6, 255, 2)
    for cosine, sine in to_cartesian(1.0, rng.uniform(0, 2 * np.pi, sample_integer(rng, 1, 3))):
        hand = rectangle * (rng.uniform(0.5, 0.9), rng.uniform(0.01, 0.04)) - (0.1, 0)
        fill_polygon(marks, hand @ np.array([[cosine, sine], [-sine, cosine]]))
    fill_circle(marks, (0, 0), rng.uniform(0.03, 0.15))
    coats = [materials.sample_black_coat(rng), materials.sample_white_coat(rng)]
    dial_index = sample_integer(rng, 0, 1)
    radius = get_grid(GRID_SIZE)[2]
    dial = build_plate(1 - radius, np.zeros_like(radius), 0.3, coats[dial_index])
    dial.accent_material = coats[1 - dial_index]
    dial.vertices[..., ACCENT] = compute_signed_distance(marks) + 0.005
    circle = revolve_profile([(1, 0)], 60)[0]
    return [dial, build_tube(circle, rng.uniform(0.03, 0.13), materials.sample_coat(rng))]


def build_casting(rng: Generator) -> list[Mesh]:
    """A bracket, cover or engine case with ribs, bosses and irregular holes."""
    solid, ribs = create_mask(GRID_SIZE), create_mask(GRID_SIZE)
    for _ in range(sample_integer(rng, 1, 4)):
        fill_polygon(solid, rng.uniform(-1, 1, (4, 2)))
        fill_circle(solid, rng.uniform(-0.45, 0.45, 2), rng.uniform(0.15, 0.55))
    for _ in range(sample_integer(rng, 2, 16)):
        center, radius = rng.uniform(-0.7, 0.7, 2), sample_log_uniform(rng, 0.03, 0.28)
        fill_circle(ribs, center, radius + 0.05)
        fill_circle(sample_item(rng, (solid, ribs)), center, radius, 0)
        start, end = rng.integers(0, len(ribs), (2, 2)).tolist()
        cv2.line(ribs, start, end, 255, 3)
    distance = compute_signed_distance(solid)
    height = np.clip(compute_signed_distance(ribs), -0.03, 0) * rng.uniform(0, 4)
    height += np.minimum(distance, rng.uniform(0.02, 0.2)) * rng.uniform(0, 1)
    return [build_plate(distance, height, rng.uniform(0.05, 0.5), materials.sample_coat(rng))]


def build_toothed_disc(rng: Generator) -> list[Mesh]:
    """A gear, saw blade or embossed cover."""
    solid = create_mask(GRID_SIZE)
    angles = space_angles(360)
    teeth = np.clip(np.sin(angles * sample_integer(rng, 10, 45)) * 2, -1, 1)
    fill_polygon(solid, to_cartesian(0.92 + teeth * rng.uniform(0, 0.07), angles))
    fill_circle(solid, (0, 0), sample_log_uniform(rng, 0.02, 0.7), 0)
    emboss = np.clip(sample_noise(rng, GRID_SIZE, sample_integer(rng, 5, 30)), 0, 0.4)
    height = emboss * rng.uniform(0, 0.06)
    return [build_plate(compute_signed_distance(solid), height, 0.1, materials.sample_coat(rng))]


def build_fan(rng: Generator) -> list[Mesh]:
    """Rounded blades that do not reach the wire guard around them."""
    blades, blade_count = create_mask(GRID_SIZE), sample_integer(rng, 3, 5)
    blade = to_cartesian(1.0, space_angles(24)) * (0.36, rng.uniform(0.5, 1.1) / blade_count)
    fill_sectors(blades, np.add(blade, (0.48, 0.08)), blade_count, 255)
    fill_circle(blades, (0, 0), 0.22)
    distance = compute_signed_distance(blades)
    meshes = [build_plate(distance, distance * 0.3 - 0.15, 0.02, materials.sample_coat(rng))]
    coat, radii = materials.sample_coat(rng), np.linspace(0.15, 1, sample_integer(rng, 5, 14))
    guard = revolve_profile(np.column_stack([radii, 0.2 - 0.2 * radii**3]), 48)
    wires = guard if rng.random() < 0.5 else [*guard.swapaxes(0, 1), guard[-1]]
    return meshes + [build_tube(wire, 0.006, coat) for wire in wires]


def build_box(rng: Generator) -> list[Mesh]:
    x, y, _ = get_grid(32)
    distance = np.minimum(0.95 - np.abs(x), rng.uniform(0.15, 0.9) - np.abs(y))
    return [build_plate(distance, x * 0, rng.uniform(0.1, 1.5), materials.sample_coat(rng))]


def build_loose_tire(rng: Generator) -> list[Mesh]:
    radius = sample_tire_radius(rng) + 0.15
    tire = build_tire(rng, radius, rng.uniform(0.7, 1.1))
    tire.vertices[..., :3] /= radius
    return [tire]


def build_loose_brake(rng: Generator) -> list[Mesh]:
    return build_brake(rng, depth=0)


PROP_WEIGHTS = {
    build_tube_frame: 16,
    build_grille: 8,
    build_spring: 7,
    build_turned_object: 18,
    build_dial: 8,
    build_casting: 16,
    build_toothed_disc: 5,
    build_fan: 3,
    build_box: 8,
    build_loose_tire: 8,
    build_loose_brake: 3,
}


def sample_prop(rng: Generator) -> list[Mesh]:
    return sample_item(rng, list(PROP_WEIGHTS), list(PROP_WEIGHTS.values()))(rng)
