import json

import pytest

from app.events.listener import LISTENER_APPLICATION_NAME
from tests.support.builders import build_change
from tests.support.client import receive_close_code, receive_event
from tests.support.polling import wait_until


def get_close_code_for(api, message):
    with api.open_socket() as websocket:
        websocket.send(message)
        return receive_close_code(websocket)


def build_message(access_token):
    return json.dumps({"accessToken": access_token})


def terminate_listener_connections(database):
    database.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = %s",
        LISTENER_APPLICATION_NAME,
    )


def test_push_notifies_the_accounts_other_session(api, user):
    with api.create_session(user.email).open_events() as websocket:
        user.push_changes(build_change(), build_change())

        assert receive_event(websocket) == {"type": "records_changed", "revision": 2}


def test_push_does_not_notify_another_account(user, other_user):
    with user.open_events() as websocket:
        other_user.push_changes(build_change(), build_change())
        user.push_changes(build_change())

        assert receive_event(websocket)["revision"] == 1


def test_repeated_push_sends_no_second_event(user):
    change = build_change()
    with user.open_events() as websocket:
        user.push_changes(change)
        user.push_changes(change)
        user.push_changes(build_change())

        assert [receive_event(websocket)["revision"] for _ in range(2)] == [1, 2]


def test_logout_ends_the_sessions_connection(api, user):
    with user.open_events() as websocket:
        api.log_out(user.refresh_token)

        assert receive_event(websocket) == {"type": "session_revoked"}
        assert receive_close_code(websocket) == 4401


def test_logout_does_not_notify_the_accounts_other_session(api, user):
    with user.open_events() as websocket:
        api.log_out(api.create_session(user.email).refresh_token)
        user.push_changes(build_change())

        assert receive_event(websocket)["type"] == "records_changed"


def test_password_reset_notifies_every_session(api, user, request_reset_token):
    with user.open_events() as first, api.create_session(user.email).open_events() as second:
        api.submit_new_password(request_reset_token(user), "a new password")

        assert [receive_event(first), receive_event(second)] == [{"type": "session_revoked"}] * 2


def test_account_deletion_ends_the_other_sessions_connection(api, user):
    with api.create_session(user.email).open_events() as websocket:
        user.delete_account()

        assert receive_event(websocket) == {"type": "account_deleted"}
        assert receive_close_code(websocket) == 4410


@pytest.mark.parametrize(
    "message", [build_message("invalid"), build_message(7), "{", "[]", "", b"\xff"], ids=ascii
)
def test_invalid_first_message_closes_with_4401(api, message):
    assert get_close_code_for(api, message) == 4401


def test_expired_token_closes_with_4401(api, user, expire_token):
    assert get_close_code_for(api, build_message(expire_token(user.access_token))) == 4401


def test_refresh_token_closes_with_4401(api, user):
    assert get_close_code_for(api, build_message(user.refresh_token)) == 4401


def test_expired_token_of_a_deleted_account_closes_with_4410(api, user, expire_token):
    user.delete_account()

    assert get_close_code_for(api, build_message(expire_token(user.access_token))) == 4410


def test_connection_does_not_outlive_its_token(start_api):
    api = start_api(access_token_ttl_seconds=2)

    with api.open_socket() as websocket:
        websocket.send(build_message(api.create_user().access_token))

        assert wait_until(lambda: websocket.close_code) == 4401


def test_lost_database_connection_closes_sockets_that_may_have_missed_events(user, database):
    with user.open_events() as websocket:
        terminate_listener_connections(database)

        assert receive_close_code(websocket) == 1013


def test_events_resume_after_a_lost_database_connection(user, database):
    with user.open_events() as websocket:
        terminate_listener_connections(database)
        receive_close_code(websocket)

    with user.open_events() as websocket:
        user.push_changes(build_change())

        assert receive_event(websocket)["type"] == "records_changed"
