import cv2
import numpy as np
import pytest

from wheel_training.arrays import Array
from wheel_training.network import OUTPUT_CHANNELS
from wheel_training.rendering.render import Render, render_seed

IMAGE_SIZE = 192
WHEEL_SEED = 0
NON_WHEEL_SEED = 4


@pytest.fixture(scope="module")
def wheel_render() -> Render:
    return render_seed(WHEEL_SEED, IMAGE_SIZE)


def get_mask(render: Render, channel: str) -> Array:
    mask: Array = (render.label_bits >> OUTPUT_CHANNELS.index(channel)) & 1
    return mask


def test_same_seed_renders_the_same_image(wheel_render: Render) -> None:
    np.testing.assert_array_equal(render_seed(WHEEL_SEED, IMAGE_SIZE).image, wheel_render.image)


@pytest.mark.parametrize("channel", OUTPUT_CHANNELS)
def test_wheel_has_labels_for_each_channel(wheel_render: Render, channel: str) -> None:
    assert get_mask(wheel_render, channel).any()


def test_lip_label_ends_at_the_subject_outline(wheel_render: Render) -> None:
    lip_box = cv2.boundingRect(get_mask(wheel_render, "lip"))
    outline_box = cv2.boundingRect(wheel_render.subject_outline.astype(np.float32))

    np.testing.assert_allclose(lip_box, outline_box, atol=3)


def test_non_wheel_has_no_labels() -> None:
    assert not render_seed(NON_WHEEL_SEED, IMAGE_SIZE).label_bits.any()
