"""Validates uploads by their structure. The server never decodes pixels."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image

from app.core.errors import ImageTooLargeError, InvalidImageError

MAX_PIXEL_COUNT = 50_000_000
JPEG_END_MARKER = b"\xff\xd9"


@dataclass(frozen=True)
class ImageFormat:
    media_type: str
    extension: str


JPEG = ImageFormat("image/jpeg", "jpg")
PNG = ImageFormat("image/png", "png")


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
    if image.format == "PNG":
        return PNG
    # The header is excluded because an EXIF thumbnail has its own end marker.
    if content.rfind(JPEG_END_MARKER, header_end_offset) == -1:
        raise InvalidImageError
    return JPEG
