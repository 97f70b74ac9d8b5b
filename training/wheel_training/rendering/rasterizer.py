"""Z-buffer rasterization of grid meshes into a geometry buffer."""

from dataclasses import dataclass

import numpy as np

from wheel_training.arrays import Array, compile_kernel
from wheel_training.rendering.camera import Camera
from wheel_training.rendering.mesh import ACCENT, VISIBILITY, SceneObject

NEAR_PLANE = 0.3
ATTRIBUTE_COUNT = 5


@dataclass(frozen=True)
class GeometryBuffer:
    inverse_depth: Array
    """float32 1 / z of each pixel, or 0 where nothing was drawn."""
    attributes: Array
    """float32 camera-space normal (3), accent and visibility of each pixel."""
    identifiers: Array
    """int16 object index, mesh index and `Label` of each pixel."""


@compile_kernel
def transform_vertices(vertices: Array, matrix: Array, focal_length: float, size: int) -> Array:
    """Returns pixel x, pixel y, 1 / z and the attributes. 1 / z is 0 before the near plane."""
    row_count, column_count = vertices.shape[:2]
    result = np.empty((row_count * column_count, 3 + ATTRIBUTE_COUNT), np.float32)
    flat = vertices.reshape(row_count * column_count, -1)
    for index in range(len(flat)):
        for axis in range(3):
            position, normal = matrix[axis, 3], 0.0
            for source_axis in range(3):
                position += matrix[axis, source_axis] * flat[index, source_axis]
                normal += matrix[axis, source_axis] * flat[index, 3 + source_axis]
            result[index, axis] = position
            result[index, 3 + axis] = normal
        inverse_depth = 1 / result[index, 2] if result[index, 2] > NEAR_PLANE else 0.0
        for axis in range(2):
            result[index, axis] *= inverse_depth * focal_length
            result[index, axis] += (size - 1) / 2
        result[index, 2] = inverse_depth
        result[index, 6] = flat[index, ACCENT]
        result[index, 7] = flat[index, VISIBILITY]
    return result


@compile_kernel
def draw_quads(
    points: Array,
    labels: Array,
    indices: tuple[int, int],
    buffers: tuple[Array, Array, Array],
    is_depth_only: bool,
) -> None:
    """Draws each quad as two triangles. `indices` holds the object index and the mesh index."""
    inverse_depth, attributes, identifiers = buffers
    last_pixel = len(inverse_depth) - 1
    stride = labels.shape[1] + 1
    for row, column, half in np.ndindex(labels.shape[0], labels.shape[1], 2):
        if labels[row, column] < 0:
            continue
        a = row * stride + column
        b, c = a + (stride if half else 1), a + stride + 1
        ax, bx, cx = points[a, 0], points[b, 0], points[c, 0]
        ay, by, cy = points[a, 1], points[b, 1], points[c, 1]
        area = (bx - ax) * (cy - ay) - (by - ay) * (cx - ax)
        if abs(area) < 1e-7 or min(points[a, 2], points[b, 2], points[c, 2]) == 0:
            continue
        left, top = max(int(np.ceil(min(ax, bx, cx))), 0), max(int(np.ceil(min(ay, by, cy))), 0)
        right, bottom = min(int(max(ax, bx, cx)), last_pixel), min(int(max(ay, by, cy)), last_pixel)
        inverse_area = 1 / area
        for y in range(top, bottom + 1):
            for x in range(left, right + 1):
                weight_a = ((bx - x) * (cy - y) - (by - y) * (cx - x)) * inverse_area
                weight_b = ((cx - x) * (ay - y) - (cy - y) * (ax - x)) * inverse_area
                weight_c = 1 - weight_a - weight_b
                if min(weight_a, weight_b, weight_c) < -1e-4:
                    continue
                weight_a *= points[a, 2]
                weight_b *= points[b, 2]
                weight_c *= points[c, 2]
                total = weight_a + weight_b + weight_c
                if total <= inverse_depth[y, x]:
                    continue
                inverse_depth[y, x] = total
                if is_depth_only:
                    continue
                identifiers[y, x, 0], identifiers[y, x, 1] = indices
                identifiers[y, x, 2] = labels[row, column]
                for channel in range(3, 3 + ATTRIBUTE_COUNT):
                    attributes[y, x, channel - 3] = (
                        weight_a * points[a, channel]
                        + weight_b * points[b, channel]
                        + weight_c * points[c, channel]
                    ) / total


def rasterize_objects(
    objects: list[SceneObject], camera: Camera, *, is_depth_only: bool = False
) -> GeometryBuffer:
    """Mesh indices count through the meshes of all `objects` in order."""
    size = camera.image_size
    buffers = (
        np.zeros((size, size), np.float32),
        np.zeros((size, size, ATTRIBUTE_COUNT), np.float32),
        np.zeros((size, size, 3), np.int16),
    )
    mesh_index = 0
    for object_index, scene_object in enumerate(objects):
        matrix = camera.view @ scene_object.pose
        for mesh in scene_object.meshes:
            points = transform_vertices(mesh.vertices, matrix, camera.focal_length, size)
            draw_quads(points, mesh.labels, (object_index, mesh_index), buffers, is_depth_only)
            mesh_index += 1
    return GeometryBuffer(*buffers)
