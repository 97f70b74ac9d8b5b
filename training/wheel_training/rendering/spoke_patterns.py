"""2D spoke patterns. Radius 1 is where the spokes meet the rim."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.random import Generator

from wheel_training.arrays import (
    Array,
    normalize_vectors,
    sample_integer,
    sample_item,
    sample_log_uniform,
)
from wheel_training.rendering.mesh import round_corners
from wheel_training.rendering.plate import (
    create_mask,
    fill_circle,
    fill_polygon,
    space_angles,
    to_cartesian,
)

Stroke = list[tuple[float, float, float]]
"""Control points of (radius, angle as a fraction of one sector, half width)."""

END_RADIUS = 1.06


@dataclass(frozen=True)
class SpokeLayout:
    sector_count: int
    strokes: list[Stroke]
    is_mirrored: bool = True
    web_probability: float = 0.25


@dataclass(frozen=True)
class SpokePattern:
    solid_mask: Array
    ridge_mask: Array
    """The raised part of the spokes, which a machined finish exposes."""
    window_radius: float
    """Outer radius of the openings between the spokes."""
    has_spokes: bool = True
    has_webs: bool = False
    """Whether recessed webs join the ridges into wide spokes."""


def sample_straight_layout(rng: Generator) -> SpokeLayout:
    count = sample_item(rng, (3, 4, 5, 6, 7, 8, 9, 10, 12), (1, 1, 9, 5, 2, 2, 2, 4, 2))
    root_width = rng.uniform(0.3, 1.15) / max(count, 5)
    tip_width = root_width * sample_log_uniform(rng, 0.25, 1.7)
    middle_width = (root_width + tip_width) / 2 * rng.uniform(0.7, 1.1)
    stroke = [(0.1, 0.0, root_width), (0.6, 0.0, middle_width), (END_RADIUS, 0.0, tip_width)]
    return SpokeLayout(count, [stroke], is_mirrored=False)


def sample_multi_spoke_layout(rng: Generator) -> SpokeLayout:
    count = sample_integer(rng, 12, 28)
    width = rng.uniform(0.28, 0.62) / count
    twist = rng.uniform(-1.5, 1.5) if rng.random() < 0.3 else 0.0
    stroke = [(0.1, 0.0, width), (0.6, twist / 3, width)]
    stroke.append((END_RADIUS, twist, width * rng.uniform(0.7, 1.9)))
    return SpokeLayout(count, [stroke], is_mirrored=False)


def sample_twin_layout(rng: Generator) -> SpokeLayout:
    count = sample_item(rng, (5, 6, 7, 8, 10), (9, 3, 2, 1, 2))
    width = rng.uniform(0.1, 0.3) / count
    root_angle, tip_angle = rng.uniform(0.05, 0.45), rng.uniform(0.05, 0.3)
    stroke = [(0.2, root_angle, width * rng.uniform(1, 1.6)), (END_RADIUS, tip_angle, width)]
    if rng.random() < 0.5:
        stroke.insert(1, (rng.uniform(0.4, 0.75), rng.uniform(0.1, 0.25), width))
    strokes = [stroke]
    if rng.random() < 0.15:
        angle = sample_item(rng, (0.0, 0.5))
        strokes.append([(0.1, angle, width), (END_RADIUS, angle, width)])
    return SpokeLayout(count, strokes)


def sample_ribbed_layout(rng: Generator) -> SpokeLayout:
    """Wide spokes that each consist of two or three close ribs."""
    count = sample_item(rng, (5, 6, 7), (7, 2, 1))
    width, root_offset = rng.uniform(0.018, 0.04), rng.uniform(0.06, 0.17)
    tip_offset = rng.uniform(0.02, 0.16)
    sectors_per_radian = count / (2 * np.pi)
    root = (0.28, np.arcsin(root_offset / 0.28) * sectors_per_radian, width)
    strokes = [[root, (END_RADIUS, tip_offset * sectors_per_radian, width)]]
    if rng.random() < 0.3:
        strokes.append([(0.1, 0.0, width), (END_RADIUS, 0.0, width)])
    return SpokeLayout(count, strokes, web_probability=0.8)


def sample_fork_layout(rng: Generator) -> SpokeLayout:
    count = sample_item(rng, (5, 6, 7, 8, 9, 10), (6, 2, 3, 2, 1, 2))
    width = rng.uniform(0.018, 0.025 + 0.18 / count)
    fork_radius = rng.uniform(0.35, 0.72)
    stem_width = width * rng.uniform(1.1, 2.2)
    stem = [(0.1, 0.0, stem_width * rng.uniform(1, 1.4)), (fork_radius + 0.04, 0.0, stem_width)]
    branch = [(fork_radius - 0.04, 0.0, width * 1.2), (END_RADIUS, rng.uniform(0.15, 0.5), width)]
    return SpokeLayout(count, [stem, branch])


def sample_mesh_layout(rng: Generator) -> SpokeLayout:
    count = sample_integer(rng, 6, 18)
    width = rng.uniform(0.01, 0.012 + 0.24 / count)
    sweep = rng.uniform(0.55, 0.6 + count * 0.06)
    stroke = [(0.22, 0.0, width * 1.4), (0.62, sweep * rng.uniform(0.45, 0.75), width)]
    return SpokeLayout(count, [[*stroke, (END_RADIUS, sweep, width)]])


def sample_turbine_layout(rng: Generator) -> SpokeLayout:
    count = sample_item(rng, (3, 5, 6, 7, 8, 9, 10, 12), (1, 8, 2, 1, 1, 1, 3, 1))
    stroke_count = sample_integer(rng, 1, 2)
    strokes = []
    for _ in range(stroke_count):
        widths = rng.uniform(0.2, 0.75, 3) / max(count, 5) / stroke_count**0.8
        twist = rng.uniform(-0.11, 0.11) * count
        middle = (rng.uniform(0.45, 0.75), twist * rng.uniform(0, 0.8), widths[1])
        strokes.append([(0.1, 0.0, widths[0]), middle, (END_RADIUS, twist, widths[2] * 1.4)])
    return SpokeLayout(count, strokes, is_mirrored=False)


def sample_angular_layout(rng: Generator) -> SpokeLayout:
    count = sample_item(rng, (4, 5, 6, 7, 8), (1, 8, 3, 2, 2))
    widths = rng.uniform(0.1, 0.3) / count * rng.uniform(0.8, 1.4, 4)
    elbow = (rng.uniform(0.45, 0.8), rng.uniform(0.08, 0.4), widths[1])
    tip = (END_RADIUS, rng.uniform(0, 0.5), widths[2])
    strokes = [[(0.18, rng.uniform(0, 0.5), widths[0]), elbow, tip]]
    if rng.random() < 0.7:
        ends = ((END_RADIUS, rng.uniform(0, 0.5)), (rng.uniform(0.4, 0.9), 0.5))
        strokes.append([elbow, (*sample_item(rng, ends), widths[3])])
    return SpokeLayout(count, strokes)


LAYOUT_WEIGHTS = {
    sample_straight_layout: 20,
    sample_multi_spoke_layout: 11,
    sample_twin_layout: 19,
    sample_ribbed_layout: 10,
    sample_fork_layout: 16,
    sample_mesh_layout: 9,
    sample_turbine_layout: 10,
    sample_angular_layout: 13,
}


def fill_sectors(mask: Array, polygon: Array, sector_count: int, value: int) -> None:
    """Fills `sector_count` evenly rotated copies of `polygon`."""
    for cosine, sine in to_cartesian(1.0, space_angles(sector_count)):
        fill_polygon(mask, polygon @ np.array([[cosine, sine], [-sine, cosine]]), value)


def draw_layout(
    layout: SpokeLayout, grid_size: int, width_scale: float, smoothing_count: int
) -> Array:
    mask = create_mask(grid_size)
    for stroke in layout.strokes:
        radii, fractions, widths = np.array(stroke).T
        centers = to_cartesian(radii, fractions * 2 * np.pi / layout.sector_count)
        path = round_corners(np.column_stack([centers, widths * width_scale]), smoothing_count)
        tangents = normalize_vectors(np.gradient(path[:, :2], axis=0))
        offsets = tangents[:, ::-1] * (-1, 1) * path[:, 2:]
        polygon = np.concatenate([path[:, :2] + offsets, (path[:, :2] - offsets)[::-1]])
        fill_sectors(mask, polygon, layout.sector_count, 255)
        if layout.is_mirrored:
            fill_sectors(mask, polygon * (1, -1), layout.sector_count, 255)
    return mask


def add_webs(solid: Array, max_gap: int) -> Array:
    """Fills each window of `solid` that is nowhere wider than `max_gap` pixels."""
    _, window_indices = cv2.connectedComponents(~solid)
    is_wide = cv2.distanceTransform(~solid, cv2.DIST_L2, 3) > max_gap / 2
    is_open = np.isin(window_indices, np.unique(window_indices[is_wide]))
    return np.where(is_open, 0, 255).astype(np.uint8)


def sample_stroke_pattern(rng: Generator, grid_size: int, hub_radius: float) -> SpokePattern:
    layout = sample_item(rng, list(LAYOUT_WEIGHTS), list(LAYOUT_WEIGHTS.values()))(rng)
    smoothing_count = sample_item(rng, (0, 2))
    window_radius = 1.0 if rng.random() < 0.65 else rng.uniform(0.88, 0.98)
    windows = create_mask(grid_size)
    fill_circle(windows, (0, 0), window_radius)
    fill_circle(windows, (0, 0), hub_radius * rng.uniform(0.9, 1.2), 0)
    solid: Array = draw_layout(layout, grid_size, 1.0, smoothing_count) | ~windows
    # Blurring and thresholding adds fillets where spokes meet.
    blurred = cv2.GaussianBlur(solid, (0, 0), grid_size * sample_log_uniform(rng, 0.006, 0.03))
    solid[blurred > 127] = 255
    ridges = draw_layout(layout, grid_size, rng.uniform(0.25, 0.6), smoothing_count)
    if layout.is_mirrored and rng.random() < layout.web_probability:
        webbed = add_webs(solid, max_gap=round(grid_size * rng.uniform(0.08, 0.22)))
        if cv2.countNonZero(~webbed) > 0.55 * cv2.countNonZero(~solid):
            return SpokePattern(webbed, solid, window_radius, has_webs=True)
    return SpokePattern(solid, ridges, window_radius)


def sample_window_pattern(rng: Generator, grid_size: int, hub_radius: float) -> SpokePattern:
    """Cuts round, oval or trapezoid windows from a disc, which leaves wide spokes."""
    count = sample_item(rng, (4, 5, 6, 7, 8, 9, 10, 12), (1, 8, 3, 1, 3, 1, 2, 2))
    inner_radius, outer_radius = hub_radius + rng.uniform(0.04, 0.22), rng.uniform(0.87, 0.98)
    circle = to_cartesian(1.0, space_angles(40))
    along, across = (np.sign(circle) * np.abs(circle) ** rng.uniform(0.45, 1.1)).T
    middle_radius = (inner_radius + outer_radius) / 2
    radii = middle_radius + along * (outer_radius - inner_radius) / 2
    half_angle = np.pi / count * rng.uniform(0.45, 0.78)
    angles = across * half_angle * (radii / middle_radius) ** rng.uniform(-0.8, 0.6)
    solid = ~create_mask(grid_size)
    fill_sectors(solid, to_cartesian(radii, angles), count, 0)
    if rng.random() < 0.3:
        slot = to_cartesian(radii * 0.7 + 0.25, angles * 0.18 + np.pi / count)
        fill_sectors(solid, slot, count, 0)
    ridges = cv2.erode(solid, np.ones((3, 3), np.uint8), iterations=grid_size // 30)
    return SpokePattern(solid, ridges, outer_radius)


def sample_disc_pattern(rng: Generator, grid_size: int) -> SpokePattern:
    """Returns a steel or dish wheel: a disc with one ring of small vents and no spokes."""
    count = sample_integer(rng, 6, 20)
    vent_radius = rng.uniform(0.045, min(0.1, 1.5 / count))
    vent = to_cartesian(vent_radius, space_angles(24)) * (rng.uniform(0.6, 1), 1)
    solid = ~create_mask(grid_size)
    fill_sectors(solid, np.add(vent, (rng.uniform(0.65, 0.86), 0)), count, 0)
    ridges = create_mask(grid_size)
    fill_circle(ridges, (0, 0), rng.uniform(0.5, 0.6))
    return SpokePattern(solid, ridges, window_radius=1.0, has_spokes=False)


def sample_spoke_pattern(rng: Generator, grid_size: int, hub_radius: float) -> SpokePattern:
    choice = rng.random()
    if choice < 0.035:
        return sample_disc_pattern(rng, grid_size)
    if choice < 0.17:
        return sample_window_pattern(rng, grid_size, hub_radius)
    return sample_stroke_pattern(rng, grid_size, hub_radius)
