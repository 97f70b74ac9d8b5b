import jwt
import pytest

from tests.support.builders import resign_token
from tests.support.client import UserClient, get_error
from tests.support.concurrency import run_concurrently
from tests.support.routes import AUTHENTICATED_ROUTES

INVALID_TOKEN = (401, "invalid_token")
OTHER_SECRET_KEY = "0123456789abcdef" * 4


def rotate_token(api, refresh_token):
    return api.refresh_session(refresh_token).raise_for_status().json()["refreshToken"]


def sign_with_another_key(token):
    return resign_token(token, OTHER_SECRET_KEY)


def extend_expiry_keeping_signature(token):
    content, _, _ = resign_token(token, OTHER_SECRET_KEY, exp=2**40).rpartition(".")
    return f"{content}.{token.rpartition('.')[2]}"


def remove_signature(token):
    return jwt.encode(jwt.decode(token, options={"verify_signature": False}), None, "none")


TOKEN_ALTERATIONS = [sign_with_another_key, extend_expiry_keeping_signature, remove_signature]


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_route_requires_a_token(api, method, path):
    assert get_error(api.request(method, path)) == INVALID_TOKEN


@pytest.mark.parametrize(("method", "path"), AUTHENTICATED_ROUTES)
def test_route_rejects_an_expired_access_token(user, expire_token, method, path):
    user.access_token = expire_token(user.access_token)

    assert get_error(user.request(method, path)) == INVALID_TOKEN


def test_expired_refresh_token_is_rejected(api, user, expire_token):
    assert get_error(api.refresh_session(expire_token(user.refresh_token))) == INVALID_TOKEN


@pytest.mark.parametrize("alter_token", TOKEN_ALTERATIONS)
def test_altered_access_token_is_rejected(user, alter_token):
    user.access_token = alter_token(user.access_token)

    assert get_error(user.pull_records()) == INVALID_TOKEN


@pytest.mark.parametrize("alter_token", TOKEN_ALTERATIONS)
def test_altered_refresh_token_is_rejected(api, user, alter_token):
    assert get_error(api.refresh_session(alter_token(user.refresh_token))) == INVALID_TOKEN


def test_refresh_token_is_not_an_access_token(user):
    user.access_token = user.refresh_token

    assert get_error(user.pull_records()) == INVALID_TOKEN


def test_access_token_is_not_a_refresh_token(api, user):
    assert get_error(api.refresh_session(user.access_token)) == INVALID_TOKEN


def test_refresh_returns_a_new_refresh_token_and_a_working_access_token(api, user):
    refreshed_user = UserClient(api, api.refresh_session(user.refresh_token).json())

    assert refreshed_user.refresh_token != user.refresh_token
    assert refreshed_user.pull_records().status_code == 200


def test_refresh_can_be_repeated_after_lost_responses(api, user):
    rotate_token(api, user.refresh_token)
    rotate_token(api, user.refresh_token)

    successor = rotate_token(api, user.refresh_token)

    assert api.refresh_session(successor).status_code == 200


def test_concurrent_refreshes_each_return_a_usable_token(api, user):
    successors = run_concurrently(lambda _: rotate_token(api, user.refresh_token), 6)

    assert [api.refresh_session(token).status_code for token in successors] == [200] * 6


def test_refresh_token_is_rejected_once_its_successor_was_used(api, user):
    rotate_token(api, rotate_token(api, user.refresh_token))

    assert get_error(api.refresh_session(user.refresh_token)) == INVALID_TOKEN


def test_reuse_of_a_superseded_refresh_token_revokes_the_session(api, user):
    newest_token = rotate_token(api, rotate_token(api, user.refresh_token))

    api.refresh_session(user.refresh_token)

    assert get_error(api.refresh_session(newest_token)) == INVALID_TOKEN


def test_session_survives_a_restore_from_an_older_backup(api, user, database):
    newest_token = rotate_token(api, rotate_token(api, user.refresh_token))
    database.execute("UPDATE auth_sessions SET generation = 0 WHERE account_id = %s", user.id)

    assert api.refresh_session(newest_token).status_code == 200


def test_logout_revokes_both_tokens(api, user):
    assert api.log_out(user.refresh_token).status_code == 204

    assert get_error(api.refresh_session(user.refresh_token)) == INVALID_TOKEN
    assert get_error(user.pull_records()) == INVALID_TOKEN


def test_logout_keeps_the_accounts_other_sessions(api, user):
    other_session = api.create_session(user.email)

    api.log_out(user.refresh_token)

    assert other_session.pull_records().status_code == 200


def test_logout_can_be_repeated(api, user):
    api.log_out(user.refresh_token)

    assert api.log_out(user.refresh_token).status_code == 204


def test_logout_with_an_altered_token_revokes_nothing(api, user):
    assert api.log_out(sign_with_another_key(user.refresh_token)).status_code == 204

    assert user.pull_records().status_code == 200
