import re

import pytest

from app.photos.service import MAX_PHOTO_BYTES
from tests.support.builders import build_image, build_jpeg_declaring, build_padded_jpeg
from tests.support.client import get_error, get_field_errors, read_status_code
from tests.support.concurrency import run_concurrently

RED_JPEG = build_image(color="red")
BLUE_JPEG = build_image(color="blue")
PNG = build_image("PNG")


def test_uploaded_photo_is_served_at_its_remote_path(user):
    remote_path = user.upload_photo("photo-1", RED_JPEG, quoteId="quote-1").json()["remotePath"]

    response = user.request("GET", remote_path)

    assert (response.content, response.headers["Content-Type"]) == (RED_JPEG, "image/jpeg")


def test_media_type_comes_from_the_content(user):
    user.upload_photo("logo", PNG, file_name="logo.jpg")

    assert user.download_photo("logo").headers["Content-Type"] == "image/png"


def test_file_name_is_made_by_the_server(user, list_files):
    user.upload_photo("photo-1", file_name="../../wheel.html")

    [path] = list_files(user)
    assert re.fullmatch(r"[0-9a-f]{32}\.jpg", path.name)


def test_concurrent_uploads_of_one_id_store_one_file(user, list_files):
    responses = run_concurrently(lambda _: user.upload_photo("photo-1"), 8)

    assert [response.json() for response in responses] == [{"remotePath": "/photos/photo-1"}] * 8
    assert len(list_files(user)) == 1


def test_upload_replaces_the_photo_with_the_same_id(user, list_files):
    user.upload_photo("photo-1", RED_JPEG)
    user.upload_photo("photo-1", BLUE_JPEG)

    assert user.download_photo("photo-1").content == BLUE_JPEG
    assert [path.read_bytes() for path in list_files(user)] == [BLUE_JPEG]


def test_delete_removes_the_photo_and_its_file(user, list_files):
    user.upload_photo("photo-1")

    assert user.delete_photo("photo-1").status_code == 204

    assert get_error(user.download_photo("photo-1")) == (404, "not_found")
    assert list_files(user) == []


def test_deleting_an_unknown_photo_succeeds(user):
    assert user.delete_photo("photo-1").status_code == 204


def test_photo_whose_file_is_missing_is_not_found(user, list_files):
    user.upload_photo("photo-1")
    list_files(user)[0].unlink()

    assert user.download_photo("photo-1").status_code == 404


def test_another_account_cannot_read_a_photo(user, other_user):
    user.upload_photo("photo-1")

    assert other_user.download_photo("photo-1").status_code == 404


def test_another_account_cannot_replace_a_photo(user, other_user):
    user.upload_photo("photo-1", RED_JPEG)

    assert other_user.upload_photo("photo-1", BLUE_JPEG).status_code == 200

    assert user.download_photo("photo-1").content == RED_JPEG


def test_another_account_cannot_delete_a_photo(user, other_user):
    user.upload_photo("photo-1", RED_JPEG)

    assert other_user.delete_photo("photo-1").status_code == 204

    assert user.download_photo("photo-1").content == RED_JPEG


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="svg"),
        pytest.param(build_image("GIF"), id="gif"),
        pytest.param(RED_JPEG[:-10], id="truncated-jpeg"),
        pytest.param(PNG[:-20], id="truncated-png"),
        pytest.param(build_jpeg_declaring(10_000, 5_001), id="over-50-megapixels"),
        pytest.param(build_jpeg_declaring(65_000, 65_000), id="gigapixels"),
    ],
)
def test_invalid_image_is_rejected_and_not_stored(user, list_files, content):
    assert get_error(user.upload_photo("photo-1", content)) == (400, "invalid_image")
    assert list_files(user) == []


@pytest.mark.parametrize("photo_id", ["", "..", "../photo", "a\0b", "a" * 65, "photo\n"])
def test_invalid_photo_id_is_a_field_error(user, photo_id):
    assert get_field_errors(user.upload_photo(photo_id)).keys() == {"photoId"}


def test_file_sent_as_a_text_field_is_a_field_error(user):
    response = user.request("POST", "/photos", data={"photoId": "photo-1", "file": "text"})

    assert get_field_errors(response).keys() == {"file"}


def test_photo_at_the_size_limit_is_accepted(user):
    assert user.upload_photo("photo-1", build_padded_jpeg(MAX_PHOTO_BYTES)).status_code == 200


def test_photo_one_byte_over_the_size_limit_is_rejected(user):
    response = user.upload_photo("photo-1", build_padded_jpeg(MAX_PHOTO_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_oversized_upload_is_rejected_before_its_body_is_sent(user):
    content = build_padded_jpeg(2 * MAX_PHOTO_BYTES)

    with user.start_upload("photo-1", content, sent_byte_count=0) as (connection, _):
        assert read_status_code(connection) == 413


def test_unauthenticated_upload_is_rejected_before_its_body_is_sent(user):
    user.access_token = "invalid"

    with user.start_upload("photo-1", RED_JPEG, sent_byte_count=0) as (connection, _):
        assert read_status_code(connection) == 401


def test_oversized_upload_without_a_content_length_is_rejected(user):
    part_header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
    chunks = iter([part_header, build_padded_jpeg(2 * MAX_PHOTO_BYTES)])
    headers = {"Content-Type": "multipart/form-data; boundary=x"}

    response = user.request("POST", "/photos", headers, content=chunks)

    assert get_error(response) == (413, "payload_too_large")
