"""Scenes of round objects that face the camera, which are the easiest to mistake for wheels."""

import numpy as np
from numpy.random import Generator

from wheel_training.arrays import sample_integer, sample_item
from wheel_training.rendering import materials, props
from wheel_training.rendering.mesh import (
    SceneObject,
    build_mesh,
    build_pose,
    build_tube,
    revolve_profile,
    round_corners,
)
from wheel_training.rendering.scene import Scene, build_floor, sample_camera


def sample_instrument(rng: Generator) -> list[SceneObject]:
    """A dial in a wide housing, with raised hands on a hub."""
    dial_radius = rng.uniform(0.7, 0.92)
    dial = props.build_dial(rng)[0]
    profile = [(dial_radius - 0.02, -0.12), (dial_radius, 0), (1, 0), (1, -rng.uniform(0.1, 0.6))]
    housing_coat = sample_item(rng, (dial.material, materials.sample_coat(rng)))
    hand_coat = materials.sample_coat(rng)
    hub_radius = rng.uniform(0.04, 0.2)
    hub_profile = [(0.001, 0), (hub_radius, -0.01), (hub_radius, -0.1)]
    meshes = [
        build_mesh(revolve_profile(round_corners(profile, 2)), housing_coat),
        build_mesh(revolve_profile(hub_profile), hand_coat),
    ]
    for angle in rng.uniform(0, 2 * np.pi, sample_integer(rng, 1, 4)):
        tip = np.array([np.cos(angle), np.sin(angle)]) * dial_radius * rng.uniform(0.5, 0.9)
        path = np.array([(0, 0, -0.05), (*tip, -0.05)])
        meshes.append(build_tube(path, rng.uniform(0.01, 0.035), hand_coat))
    return [SceneObject(meshes), SceneObject([dial], build_pose((0, 0, -0.1), scale=dial_radius))]


def sample_nested_objects(rng: Generator) -> list[SceneObject]:
    """A round object with a smaller one at its center, like a lid, speaker or bearing."""
    builders = (
        props.build_turned_object,
        props.build_casting,
        props.build_toothed_disc,
        props.build_fan,
    )
    outer, inner = (sample_item(rng, builders, (5, 2, 2, 1))(rng) for _ in range(2))
    inner_pose = build_pose((0, 0, 0.08), scale=rng.uniform(0.15, 0.6))
    return [SceneObject(outer), SceneObject(inner, inner_pose)]


def sample_scattered_objects(rng: Generator) -> list[SceneObject]:
    """Small round objects, like washers or coins. The gaps between them resemble spokes."""
    meshes = sample_item(rng, (props.build_turned_object, props.build_toothed_disc), (3, 1))(rng)
    positions = rng.uniform(-1, 1, (sample_integer(rng, 4, 12), 3)) * (1, 1, 0.02)
    return [
        SceneObject(meshes, build_pose(position, scale=rng.uniform(0.12, 0.3)))
        for position in positions
    ]


def sample_hard_negative_scene(rng: Generator, image_size: int) -> Scene:
    samplers = (sample_instrument, sample_nested_objects, sample_scattered_objects)
    objects = sample_item(rng, samplers, (3, 5, 2))(rng)
    floor = build_floor(build_pose((0, 0, -rng.uniform(0.2, 0.9))))
    return Scene(sample_camera(rng, image_size, is_lying=False), objects, floor)
