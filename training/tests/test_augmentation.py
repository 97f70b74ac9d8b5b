import cv2
import numpy as np
import pytest

from wheel_training.augmentation import PADDING_VALUE, build_example
from wheel_training.rendering.render import Render

EXAMPLE_SIZE = 96


def build_marked_render() -> Render:
    """A black render with one off-center white rectangle, labelled in channel 0."""
    label_bits = np.zeros((192, 192), np.uint8)
    label_bits[60:100, 55:85] = 1
    outline = np.array([(40, 96), (96, 40), (152, 96), (96, 152)], np.float64)
    return Render(cv2.merge([label_bits * 255] * 3), label_bits, outline, has_wheel=True)


@pytest.mark.parametrize("seed", range(8))
def test_targets_stay_aligned_with_the_image(seed: int) -> None:
    image, targets = build_example(np.random.default_rng(seed), build_marked_render(), EXAMPLE_SIZE)

    is_bright, is_target = image[..., 1] > PADDING_VALUE, targets[..., 0] == 1
    assert (is_bright & is_target).sum() / (is_bright | is_target).sum() > 0.9
