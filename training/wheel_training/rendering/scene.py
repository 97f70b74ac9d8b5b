"""Arranges wheels, props, a floor and a camera. The subject is at the origin, facing +z."""

from dataclasses import dataclass

import numpy as np
from numpy.random import Generator

from wheel_training.arrays import Array, sample_integer, sample_item, sample_log_uniform
from wheel_training.rendering.camera import Camera, build_view
from wheel_training.rendering.materials import BACKGROUND_MATERIAL
from wheel_training.rendering.mesh import SceneObject, build_mesh, build_pose
from wheel_training.rendering.props import sample_prop
from wheel_training.rendering.vehicle import (
    build_brake,
    build_car_body,
    build_tire,
    sample_tire_radius,
)
from wheel_training.rendering.wheel import build_wheel, sample_design

Z_TO_Y_ROTATION = (-np.pi / 2, 0, 0)
SETTING_WEIGHTS = {"lying": 38, "standing": 31, "hanging": 13, "on_car": 18}
TIRE_PROBABILITIES = {"lying": 0.42, "standing": 0.35, "hanging": 0.1, "on_car": 1.0}


@dataclass(frozen=True)
class Scene:
    camera: Camera
    objects: list[SceneObject]
    """The subject comes first."""
    floor: SceneObject | None
    """Receives shadows and shows the background image."""

    def get_visible_objects(self) -> list[SceneObject]:
        return [*self.objects, self.floor] if self.floor else self.objects


def build_floor(pose: Array) -> SceneObject:
    x, y = np.meshgrid(np.linspace(-6, 6, 25), np.linspace(-6, 6, 25))
    return SceneObject([build_mesh(np.stack([x, y, x * 0], axis=-1), BACKGROUND_MATERIAL)], pose)


def sample_camera(rng: Generator, image_size: int, is_lying: bool) -> Camera:
    """Looks across a lying subject from its near side, and down at an upright one."""
    if is_lying:
        yaw, pitch = rng.normal(0, 0.15), -rng.triangular(0, 0.45, 1.25)
    else:
        yaw, pitch = np.clip(rng.normal(0, 0.42), -1, 1), rng.triangular(-0.2, 0.15, 0.8)
    distance = sample_log_uniform(rng, 2.1, 7)
    direction = np.array([np.sin(yaw) * np.cos(pitch), np.sin(pitch), np.cos(yaw) * np.cos(pitch)])
    # The fraction of the image's side that the subject's diameter covers.
    coverage = rng.uniform(0.5, 0.8) if rng.random() < 0.88 else rng.uniform(0.18, 0.45)
    distance = max(distance, 1.3 / coverage)
    target = rng.uniform(-1, 1, 3) * (1, 1, 0) * (1 / coverage - 1) * 0.45
    view = build_view(direction * distance, target, rng.normal(0, 0.1))
    return Camera(view, coverage * image_size / 2 * (distance - 0.15), image_size)


def sample_surrounding_position(rng: Generator, minimum_distance: float) -> Array:
    """Returns a position beside and behind the subject."""
    angle, distance = rng.uniform(-0.6, np.pi + 0.6), minimum_distance + rng.uniform(0, 1.2)
    return np.array([distance * np.cos(angle), distance * np.sin(angle), -rng.uniform(0.7, 2)])


def sample_clutter(rng: Generator, subject_radius: float) -> list[SceneObject]:
    clutter = []
    for _ in range(sample_item(rng, (0, 1, 2, 3), (4, 3, 2, 1))):
        position = sample_surrounding_position(rng, subject_radius + 0.6)
        pose = build_pose(position, rng.normal(0, 0.6, 3), rng.uniform(0.5, 1.3))
        clutter.append(SceneObject(sample_prop(rng), pose))
    return clutter


def sample_matching_wheels(
    rng: Generator, wheel: SceneObject, radius: float, is_lying: bool
) -> list[SceneObject]:
    """Returns other wheels of the same set, beside or behind the subject."""
    first_angle = rng.uniform(0, np.pi) if is_lying else sample_item(rng, (0, np.pi / 2, np.pi))
    wheels = []
    for index in range(sample_integer(rng, 1, 2)):
        angle, distance = first_angle + index * 1.15, radius * rng.uniform(2.03, 2.4)
        depth = 0.0 if is_lying else rng.uniform(0.2, 2.5)
        if depth > 1.3:
            distance *= rng.uniform(0.5, 1)
        position = (distance * np.cos(angle), distance * np.sin(angle), -depth)
        pose = build_pose(position, (0, 0, rng.uniform(0, np.pi)))
        wheels.append(SceneObject(wheel.meshes, pose, is_wheel=True))
    return wheels


def sample_wheel_scene(rng: Generator, image_size: int) -> Scene:
    setting = sample_item(rng, list(SETTING_WEIGHTS), list(SETTING_WEIGHTS.values()))
    is_lying, is_on_car = setting == "lying", setting == "on_car"
    has_tire = rng.random() < TIRE_PROBABILITIES[setting]
    design = sample_design(rng)
    interior_visibility = rng.uniform(0.25, 1) if has_tire else rng.uniform(0.55, 1.25)
    if is_on_car:
        interior_visibility *= 0.4
    meshes = build_wheel(rng, design, image_size // 2, interior_visibility)
    radius = sample_tire_radius(rng) if has_tire else 1.0
    if has_tire:
        meshes.append(build_tire(rng, radius, design.width))
    spin = build_pose((0, 0, 0), (0, 0, rng.uniform(-np.pi, np.pi)))
    objects = [SceneObject(meshes, spin, is_wheel=True)]

    if is_on_car:
        brake = build_brake(rng, design.spoke_depth + rng.uniform(0.36, 0.46))
        objects.append(SceneObject(brake + build_car_body(rng, radius, max(design.width, 0.9))))
    else:
        if rng.random() < 0.25:
            objects += sample_matching_wheels(rng, objects[0], radius, is_lying)
        objects += sample_clutter(rng, radius)

    # Shops often rest a finished wheel on a loose tire.
    is_on_tire = setting in ("lying", "standing") and rng.random() < 0.2
    support = build_pose((0, 0, -design.width - 0.04))
    if not is_lying:
        support = build_pose((0, -radius, -design.width / 2), Z_TO_Y_ROTATION)
    if is_on_tire:
        pose = support @ build_pose((0, 0, 0), scale=rng.uniform(0.7, 1))
        objects.append(SceneObject([build_tire(rng, rng.uniform(1.3, 1.6), 1.0)], pose))
        support = support @ build_pose((0, 0, -1))
    floor = None if setting == "hanging" else build_floor(support)
    return Scene(sample_camera(rng, image_size, is_lying), objects, floor)


def sample_non_wheel_scene(rng: Generator, image_size: int) -> Scene:
    meshes = sample_prop(rng)
    rotation = rng.normal(0, sample_item(rng, (0.1, 0.8)), 3)
    objects = [SceneObject(meshes, build_pose((0, 0, 0), rotation))]
    for _ in range(sample_item(rng, (0, 2, 5), (6, 2, 1))):
        position = rng.uniform(-1.6, 1.6, 3) * (1, 1, 0.2)
        pose = build_pose(position, rotation + rng.normal(0, 0.4, 3), rng.uniform(0.4, 1))
        objects.append(SceneObject(meshes, pose))
    objects += sample_clutter(rng, subject_radius=0.3)
    floor = build_floor(build_pose((0, 0, -rng.uniform(0.6, 2))))
    return Scene(sample_camera(rng, image_size, is_lying=rng.random() < 0.5), objects, floor)
