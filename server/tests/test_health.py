import pytest

from dev.database import connect_to_server, create_temporary_database, get_database_name
from tests.support.client import get_error
from tests.support.polling import wait_until

SERVICE_UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
def database_url():
    with create_temporary_database("coatbook_test") as database_url:
        yield database_url


def start_outage(database_url):
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        connection.execute(
            "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = %s",
            [name],
        )


def end_outage(database_url):
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


def test_health_reports_ok(api):
    assert api.get("/health").json() == {"status": "ok"}


def test_health_fails_during_a_database_outage_and_recovers(database_url, start_api):
    api = start_api(database_url)
    api.get("/health")

    start_outage(database_url)
    assert get_error(api.get("/health")) == SERVICE_UNAVAILABLE

    end_outage(database_url)
    assert wait_until(lambda: api.get("/health").is_success)


def test_database_outage_is_a_503_and_never_signs_a_user_out(database_url, start_api):
    api = start_api(database_url)
    user = api.create_user()
    user.pull_records()

    start_outage(database_url)

    assert get_error(user.pull_records()) == SERVICE_UNAVAILABLE
    assert get_error(api.refresh_session(user.refresh_token)) == SERVICE_UNAVAILABLE
