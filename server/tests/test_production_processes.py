"""The production entry point in its own processes, with PostgreSQL but without Redis."""

import pytest

from tests.support.builders import build_change, build_image, build_padded_jpeg
from tests.support.client import PASSWORD, get_error, receive_event

# More than the socket buffers hold, so the server is reading the body once it has been sent.
LARGE_JPEG = build_padded_jpeg(10_000_000)


def stop_and_read_log(process):
    process.popen.terminate()
    process.popen.wait()
    return process.read_log()


def test_api_refuses_to_start_without_a_secret(start_production_api, production_environment):
    production_environment["SECRET_KEY"] = ""

    with pytest.raises(RuntimeError, match=r"secret_key\s+Field required"):
        start_production_api("--workers", "2")


def test_events_reach_a_socket_on_another_process(start_production_api):
    first_api, _ = start_production_api()
    second_api, _ = start_production_api()
    user = first_api.create_user()

    with second_api.create_session(user.email).open_events() as websocket:
        user.push_changes(build_change())
        user.delete_account()

        assert receive_event(websocket) == {"type": "records_changed", "revision": 1}
        assert receive_event(websocket) == {"type": "account_deleted"}


def test_rate_limit_holds_across_processes(start_production_api, production_environment, user):
    production_environment["LOGIN_LIMIT_PER_EMAIL_AND_IP"] = "1"
    first_api, _ = start_production_api()
    second_api, _ = start_production_api()

    assert first_api.log_in(user.email).status_code == 200
    assert second_api.log_in(user.email).status_code == 429


def test_server_killed_during_an_upload_keeps_the_stored_photo_and_accepts_a_retry(
    start_production_api, list_files
):
    api, process = start_production_api()
    user = api.create_user()
    user.upload_photo("photo-1", build_image())

    with user.start_upload("photo-1", LARGE_JPEG, len(LARGE_JPEG)):
        process.popen.kill()
        process.popen.wait()
    user.api, _ = start_production_api()

    assert [path.read_bytes() for path in list_files(user)] == [build_image()]
    assert user.upload_photo("photo-1", LARGE_JPEG).status_code == 200
    assert [path.stat().st_size for path in list_files(user)] == [len(LARGE_JPEG)]


def test_dropped_connections_log_no_error(start_production_api):
    api, process = start_production_api()
    user = api.create_user()

    with (
        user.start_upload("photo-1", LARGE_JPEG, len(LARGE_JPEG)),
        user.open_events(),
        api.open_socket(),
    ):
        pass

    assert "Traceback" not in stop_and_read_log(process)


def test_reset_reports_a_redis_outage(start_production_api, user):
    api, _ = start_production_api()

    assert get_error(api.request_reset(user.email)) == (503, "service_unavailable")


def test_log_holds_no_password_or_token(start_production_api, request_reset_token):
    api, process = start_production_api()
    user = api.create_user()
    reset_token = request_reset_token(user)

    with user.open_events():
        api.register("not an email")
        api.refresh_session(user.refresh_token)
        api.get("/reset-password", params={"token": reset_token})
        api.submit_new_password(reset_token, PASSWORD)

    log = stop_and_read_log(process)
    secrets = [PASSWORD, reset_token, user.access_token, user.refresh_token]
    assert "GET /reset-password" in log
    assert [secret for secret in secrets if secret in log] == []
