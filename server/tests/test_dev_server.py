from contextlib import contextmanager
from uuid import uuid4

import pytest

from dev.database import drop_database, replace_database_name
from dev.process import LOOPBACK_HOST, run_module, run_server
from tests.support.client import ApiClient
from tests.support.polling import TIMEOUT_SECONDS, wait_until


@pytest.fixture
def run_dev_server(database, tmp_path):
    """Runs `python -m dev` on a database that does not exist yet."""
    database_url = replace_database_name(database.url, f"coatbook_test_{uuid4().hex[:12]}")
    environment = {"DATABASE_URL": database_url, "PHOTO_DIRECTORY": str(tmp_path / "photos")}

    @contextmanager
    def run_dev_server(*arguments):
        with run_server(["dev", *arguments], environment) as process, ApiClient(process.url) as api:
            yield api

    yield run_dev_server
    drop_database(database_url)


def test_session_survives_a_restart(run_dev_server):
    with run_dev_server() as api:
        user = api.create_user()

    with run_dev_server() as api:
        assert api.refresh_session(user.refresh_token).status_code == 200


def test_reset_database_removes_the_accounts(run_dev_server):
    with run_dev_server() as api:
        user = api.create_user()

    with run_dev_server("--reset-database") as api:
        assert api.log_in(user.email).status_code == 401


def test_mail_directory_receives_a_link_to_this_server(run_dev_server, tmp_path):
    with run_dev_server("--mail-directory", str(tmp_path / "mail")) as api:
        api.request_reset(api.create_user().email)

        text = wait_until(lambda: "".join(path.read_text() for path in tmp_path.glob("mail/*")))

    assert f"{api.base_url.join('/reset-password')}?token=" in text


def test_cors_allows_only_loopback_origins(run_dev_server):
    with run_dev_server() as api:
        loopback_headers = api.get("/health", headers={"Origin": "http://localhost:8081"}).headers
        remote_headers = api.get("/health", headers={"Origin": "http://localhost.test"}).headers

    assert loopback_headers["Access-Control-Allow-Origin"] == "http://localhost:8081"
    assert loopback_headers["Access-Control-Expose-Headers"] == "Retry-After"
    assert "Access-Control-Allow-Origin" not in remote_headers


def test_unreachable_postgresql_prints_one_line_and_exits_with_1(closed_port):
    environment = {
        "DATABASE_URL": f"postgres://shop:hunter2@{LOOPBACK_HOST}:{closed_port}/coatbook"
    }

    with run_module(["dev"], environment) as process:
        assert process.popen.wait(TIMEOUT_SECONDS) == 1
        [line] = process.read_log().splitlines()

    assert line.startswith(f"Cannot use PostgreSQL at postgresql://shop:***@{LOOPBACK_HOST}")
