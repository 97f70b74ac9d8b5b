import pytest

from tests.support.builders import build_padded_jpeg
from tests.support.client import get_error
from tests.support.concurrency import run_concurrently

QUOTA_BYTES = 6000


@pytest.fixture
def user(start_api):
    return start_api(photo_quota_bytes=QUOTA_BYTES).create_user()


def test_upload_over_the_quota_is_rejected_and_not_stored(user, list_files):
    response = user.upload_photo("photo-1", build_padded_jpeg(QUOTA_BYTES + 1))

    assert get_error(response) == (413, "quota_exceeded")
    assert list_files(user) == []


def test_concurrent_uploads_cannot_exceed_the_quota(user):
    content = build_padded_jpeg(QUOTA_BYTES // 3)

    responses = run_concurrently(lambda index: user.upload_photo(f"photo-{index}", content), 8)

    assert sorted(response.status_code for response in responses) == [200] * 3 + [413] * 5


def test_upload_can_be_repeated_when_it_filled_the_quota(user):
    content = build_padded_jpeg(QUOTA_BYTES)
    user.upload_photo("photo-1", content)

    assert user.upload_photo("photo-1", content).status_code == 200


def test_repeated_upload_is_charged_once(user):
    content = build_padded_jpeg(QUOTA_BYTES // 2)
    user.upload_photo("photo-1", content)
    user.upload_photo("photo-1", content)

    assert user.upload_photo("photo-2", content).status_code == 200


def test_deleting_a_photo_frees_its_quota(user):
    content = build_padded_jpeg(QUOTA_BYTES)
    user.upload_photo("photo-1", content)

    user.delete_photo("photo-1")

    assert user.upload_photo("photo-2", content).status_code == 200


def test_rejected_replacement_keeps_the_stored_photo(user):
    content = build_padded_jpeg(QUOTA_BYTES)
    user.upload_photo("photo-1", content)

    assert user.upload_photo("photo-1", build_padded_jpeg(QUOTA_BYTES + 1)).status_code == 413

    assert user.download_photo("photo-1").content == content
