"""Validates uploads by their structure. The server never decodes pixels."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from app.core.errors import ImageTooLargeError, InvalidImageError

MAX_PIXEL_COUNT = 50_000_000


@dataclass(frozen=True)
class ImageFormat:
    media_type: str
    extension: str
    end_marker: bytes


JPEG = ImageFormat("image/jpeg", "jpg", end_marker=b"\xff\xd9")
PNG = ImageFormat("image/png", "png", end_marker=b"IEND\xae\x42\x60\x82")


def validate_image(content: bytes) -> ImageFormat:
    """Return the format of a complete JPEG or PNG file, or raise InvalidImageError."""
    stream = BytesIO(content)
    try:
        image = Image.open(stream, formats=["JPEG", "PNG"])
        header_end_offset = stream.tell()
        # Checks the CRC of every PNG chunk. It does nothing for a JPEG.
        image.verify()
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except Exception as error:
        # Pillow's parsers raise many unrelated exception types for malformed input.
        raise InvalidImageError from error

    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError
    image_format = PNG if image.format == "PNG" else JPEG
    # The header is excluded because an EXIF thumbnail has its own end marker.
    if content.rfind(image_format.end_marker, header_end_offset) == -1:
        raise InvalidImageError
    return image_format
