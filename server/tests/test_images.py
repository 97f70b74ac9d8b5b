from io import BytesIO

import pytest
from PIL import Image

from app.core.errors import InvalidImageError
from app.photos.images import JPEG, validate_image
from tests.support.builders import build_image, build_jpeg_declaring


def encode_jpeg(**options):
    output = BytesIO()
    Image.effect_noise((64, 64), 50).save(output, "JPEG", **options)
    return output.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_jpeg(), id="baseline"),
        pytest.param(encode_jpeg(progressive=True), id="progressive"),
        pytest.param(encode_jpeg(comment=build_image()), id="embedded-thumbnail"),
        pytest.param(build_image("PNG"), id="png"),
    ],
)
def test_every_truncation_of_a_valid_image_is_rejected(content):
    validate_image(content)

    for length in range(len(content)):
        with pytest.raises(InvalidImageError):
            validate_image(content[:length])


def test_exactly_50_megapixels_is_accepted():
    assert validate_image(build_jpeg_declaring(10_000, 5_000)) == JPEG
