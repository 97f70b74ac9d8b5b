import struct
from io import BytesIO
from uuid import uuid4

import jwt
from PIL import Image

JPEG_FRAME_MARKER = b"\xff\xc0"


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_image(image_format="JPEG", color="red"):
    output = BytesIO()
    Image.new("RGB", (64, 48), color).save(output, image_format)
    return output.getvalue()


def build_padded_jpeg(size_bytes):
    return build_image().ljust(size_bytes, b"\0")


def build_jpeg_declaring(width, height):
    """Return a small JPEG whose header declares the given dimensions."""
    content = bytearray(build_image())
    struct.pack_into(">HH", content, content.index(JPEG_FRAME_MARKER) + 5, height, width)
    return bytes(content)


def build_change(**overrides):
    return {
        "kind": "quote",
        "id": str(uuid4()),
        "changeId": str(uuid4()),
        "baseRevision": 0,
        "schemaVersion": 1,
        "deleted": False,
        "data": {"number": "Q-0001"},
    } | overrides


def resign_token(token, secret_key, **claim_overrides):
    claims = jwt.decode(token, options={"verify_signature": False})
    return jwt.encode(claims | claim_overrides, jwt.Key.load(secret_key, "HS256"))


def build_sized_data(size_bytes):
    """Return record data whose compact JSON has exactly `size_bytes`."""
    return {"notes": "x" * (size_bytes - len('{"notes":""}'))}
