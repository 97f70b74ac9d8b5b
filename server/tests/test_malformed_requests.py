"""No malformed request gets a 5xx response."""

import json
import random
from itertools import product

import pytest

from tests.support.builders import build_change, build_image
from tests.support.client import PASSWORD, get_error

CREDENTIALS = {"email": "malformed@example.com", "password": PASSWORD}
BODIES_BY_PATH = {
    "/auth/register": CREDENTIALS,
    "/auth/login": CREDENTIALS,
    "/auth/refresh": {"refreshToken": "a.b.c"},
    "/auth/logout": {"refreshToken": "a.b.c"},
    "/auth/reset": {"email": CREDENTIALS["email"]},
    "/sync/push": {"changes": []},
}
JSON_FIELDS = [(path, field) for path, body in BODIES_BY_PATH.items() for field in body]
INVALID_VALUES = [
    *(None, True, -1, 1.5, 2**64, float("inf"), [], [None], {}, {"\ud800": 1}),
    *("", "\0" * 9, "\ud800" * 9, "a" * 50_000, "é.é.é"),
    *("a\0@example.com", "a@example.com\r\nBcc: b@example.com", "a@xn--.com"),
]
CONTENT_TYPES = [
    "application/json",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
    "multipart/form-data; boundary=x; charset=utf-7",
    "multipart/form-data; boundary=x; charset=idna",
    "multipart/form-data; boundary=x; charset=undefined",
    "multipart/form-data; boundary=" + "x" * 1000,
    "text/plain",
]
INVALID_BODIES = [
    *(b"", b"{", b"null", b"\0\0\0\0", b"\xff\xfe\xfd", b"9" * 5000),
    b"[" * 20_000 + b"]" * 20_000,
    b"token=%00%ff&password=%ed%a0%80&photoId=%",
    b"--x\r\n\r\n\r\n--x--",
    b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n\xff\xd8',
    b'--x\r\nContent-Disposition: form-data; name="token"; filename="a"\r\n\r\na\r\n--x--',
    b'--x\r\nContent-Disposition: form-data; name="token"\r\n\r\n+2AA-\r\n--x--',
]
URL_TEMPLATES = [
    "/photos/{}",
    "/sync/pull?cursor={}",
    "/sync/pull?limit={}",
    "/reset-password?token={}",
    "/static/{}",
]
INVALID_URL_VALUES = ["", "%00", "%ff", "%ed%a0%80", "..%2f..%2fmain.py", "-1", "9" * 5000]


@pytest.fixture(scope="module")
def user(api):
    return api.create_user()


def find_server_errors(send_request, inputs):
    return [ascii(value)[:80] for value in inputs if send_request(value).is_server_error]


@pytest.mark.parametrize(("path", "field"), JSON_FIELDS)
def test_invalid_json_field(user, path, field):
    def send_request(value):
        content = json.dumps(BODIES_BY_PATH[path] | {field: value})
        return user.request("POST", path, {"Content-Type": "application/json"}, content=content)

    assert find_server_errors(send_request, INVALID_VALUES) == []


@pytest.mark.parametrize("field", build_change())
def test_invalid_change_field(user, field):
    def send_request(value):
        return user.push_changes(build_change(**{field: value}))

    assert find_server_errors(send_request, INVALID_VALUES) == []


def test_record_data_nested_near_the_recursion_limit(user):
    def send_request(depth):
        body = json.dumps({"changes": [build_change(data={"value": "NESTED"})]})
        content = body.replace('"NESTED"', "[" * depth + "]" * depth)
        return user.request(
            "POST", "/sync/push", {"Content-Type": "application/json"}, content=content
        )

    assert find_server_errors(send_request, range(940, 1000)) == []
    assert user.pull_records().status_code == 200


@pytest.mark.parametrize("path", [*BODIES_BY_PATH, "/photos", "/reset-password"])
def test_invalid_body(user, path):
    def send_request(case):
        content_type, body = case
        return user.request("POST", path, {"Content-Type": content_type}, content=body)

    assert find_server_errors(send_request, product(CONTENT_TYPES, INVALID_BODIES)) == []


@pytest.mark.parametrize("template", URL_TEMPLATES)
def test_invalid_url_value(user, template):
    def send_request(value):
        return user.request("GET", template.format(value))

    assert find_server_errors(send_request, INVALID_URL_VALUES) == []


@pytest.mark.parametrize(
    "value", [b"Bearer", b"Basic YTpi", b"Bearer \xff.\xff.\xff", b"Bearer .."]
)
def test_invalid_authorization_header(api, value):
    response = api.get("/sync/pull", headers={"Authorization": value})

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_corrupted_image(user, image_format):
    def send_request(seed):
        generator = random.Random(seed)
        content = bytearray(build_image(image_format))
        for _ in range(4):
            content[generator.randrange(len(content))] = generator.randrange(256)
        return user.upload_photo("photo-1", bytes(content))

    assert find_server_errors(send_request, range(50)) == []


def test_oversized_json_body_gets_a_json_error(api):
    assert get_error(api.log_in("a" * 100_000)) == (413, "payload_too_large")


def test_unknown_path_gets_a_json_error(api):
    assert get_error(api.get("/quotes")) == (404, "not_found")


def test_unknown_method_gets_a_json_error(api):
    assert get_error(api.put("/health")) == (405, "method_not_allowed")
