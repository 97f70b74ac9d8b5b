import pytest

from app.rate_limits.service import get_client_network
from tests.support.builders import generate_email
from tests.support.client import get_error
from tests.support.concurrency import run_concurrently


def log_in_from(api, client_ip, email):
    # uvicorn trusts this header from loopback, where the HTTPS proxy runs.
    return api.log_in(email, headers={"X-Forwarded-For": client_ip}).status_code


def test_limited_request_gets_429_with_retry_after(start_api, user):
    api = start_api(login_limit_per_email_and_ip=1, rate_limit_window_seconds=600)
    api.log_in(user.email, "wrong password")

    response = api.log_in(user.email)

    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 600


def test_login_is_limited_per_ip_across_emails(start_api):
    api = start_api(login_limit_per_ip=2)

    assert [api.log_in(generate_email()).status_code for _ in range(3)] == [401, 401, 429]


def test_login_is_limited_per_email_across_ips(start_api, user):
    api = start_api(login_limit_per_email=2)

    status_codes = [log_in_from(api, f"192.0.2.{index}", user.email) for index in range(3)]

    assert status_codes == [200, 200, 429]


def test_one_blocked_client_does_not_lock_the_owner_out(start_api, user):
    api = start_api(login_limit_per_email_and_ip=1, login_limit_per_email=2)
    for _ in range(4):
        log_in_from(api, "192.0.2.1", user.email)

    assert log_in_from(api, "192.0.2.2", user.email) == 200


def test_password_reset_ends_the_login_block(start_api, user, request_reset_token):
    api = start_api(login_limit_per_email_and_ip=1, login_limit_per_email=1)
    api.log_in(user.email, "wrong password")

    api.submit_new_password(request_reset_token(user), "a new password")

    assert api.log_in(user.email, "a new password").status_code == 200


def test_concurrent_registrations_cannot_exceed_the_limit(start_api):
    api = start_api(register_limit_per_ip=3)

    status_codes = run_concurrently(lambda _: api.register(generate_email()).status_code, 8)

    assert sorted(status_codes) == [201] * 3 + [429] * 5


def test_reset_is_limited_per_email_even_without_an_account(start_api):
    api = start_api(reset_limit_per_email=1)
    email = generate_email()

    assert [api.request_reset(text).status_code for text in (email, email.upper())] == [202, 429]


def test_reset_is_limited_per_ip(start_api):
    api = start_api(reset_limit_per_ip=1)

    assert [api.request_reset(generate_email()).status_code for _ in range(2)] == [202, 429]


def test_count_restarts_when_the_window_has_expired(start_api, user, database):
    api = start_api(login_limit_per_ip=1)
    api.log_in(user.email)

    database.execute("UPDATE rate_limit_counters SET expires_at = 'epoch'")

    assert [api.log_in(user.email).status_code for _ in range(2)] == [200, 429]


@pytest.mark.parametrize(
    ("client_ip", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_client_network_is_an_ipv4_address_or_an_ipv6_prefix(client_ip, expected_network):
    assert get_client_network(client_ip) == expected_network
