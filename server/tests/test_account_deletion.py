import pytest

from tests.support.builders import build_change, build_padded_jpeg
from tests.support.client import get_error, read_status_code
from tests.support.routes import AUTHENTICATED_ROUTES

ACCOUNT_DELETED = (410, "account_deleted")
REFRESH_TOKEN_PATHS = ["/auth/refresh", "/auth/logout"]


def test_deletion_keeps_only_a_tombstone(user, database, request_reset_token):
    user.upload_photo("photo-1")
    user.push_changes(build_change())
    request_reset_token(user)

    assert user.delete_account().status_code == 204

    assert database.find_tables_containing(user.id) == ["deleted_accounts"]
    assert database.find_tables_containing(user.email) == []


def test_deletion_removes_the_photo_directory(user, photo_directory):
    user.upload_photo("photo-1").raise_for_status()

    user.delete_account()

    assert not (photo_directory / user.id).exists()


def test_deletion_keeps_other_accounts_data(user, other_user):
    other_user.upload_photo("photo-1")
    other_user.push_changes(build_change())

    user.delete_account()

    assert other_user.download_photo("photo-1").status_code == 200
    assert len(other_user.pull_records().json()["records"]) == 1


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_access_token_of_a_deleted_account_gets_410(user, method, path):
    user.delete_account()

    assert get_error(user.request(method, path)) == ACCOUNT_DELETED


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_expired_access_token_of_a_deleted_account_gets_410(user, expire_token, method, path):
    user.delete_account()
    user.access_token = expire_token(user.access_token)

    assert get_error(user.request(method, path)) == ACCOUNT_DELETED


@pytest.mark.parametrize("path", REFRESH_TOKEN_PATHS)
def test_refresh_token_of_a_deleted_account_gets_410(api, user, path):
    user.delete_account()

    assert get_error(api.post(path, json={"refreshToken": user.refresh_token})) == ACCOUNT_DELETED


@pytest.mark.parametrize("path", REFRESH_TOKEN_PATHS)
def test_expired_refresh_token_of_a_deleted_account_gets_410(api, user, expire_token, path):
    user.delete_account()

    response = api.post(path, json={"refreshToken": expire_token(user.refresh_token)})

    assert get_error(response) == ACCOUNT_DELETED


def test_unknown_account_gets_401_so_that_the_phone_keeps_its_data(api, user, database):
    database.execute("DELETE FROM accounts WHERE id = %s", user.id)

    assert user.pull_records().status_code == 401
    assert api.refresh_session(user.refresh_token).status_code == 401


def test_email_of_a_deleted_account_registers_as_a_new_account(api, user):
    user.delete_account()

    assert api.create_user(user.email).id != user.id


def test_upload_that_finishes_after_the_deletion_leaves_no_file(user, photo_directory):
    # More than the socket buffers hold, so the server has authenticated and is reading.
    content = build_padded_jpeg(10_000_000)

    with user.start_upload("photo-1", content, len(content)) as (connection, unsent_bytes):
        user.delete_account()
        connection.sendall(unsent_bytes)

        assert read_status_code(connection) == 410
    assert not (photo_directory / user.id).exists()
