import secrets
import socket
from contextlib import ExitStack
from uuid import uuid4

import pytest

from app.core.settings import ProductionSettings
from dev.database import DatabaseSetupError, create_temporary_database
from dev.process import LOOPBACK_HOST, run_server
from tests.support.builders import resign_token
from tests.support.client import ApiClient
from tests.support.database import Database
from tests.support.mail import RecordingMailer, extract_reset_token
from tests.support.server import PUBLIC_URL, build_settings, serve_in_thread


@pytest.fixture(scope="session")
def database():
    """One temporary database for the run. Tests stay independent by using their own accounts."""
    try:
        with create_temporary_database("coatbook_test") as database_url:
            yield Database(database_url)
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def photo_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("photos")


@pytest.fixture(scope="session")
def settings(database, photo_directory):
    return build_settings(database.url, photo_directory)


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
def api(settings, mailer):
    with serve_in_thread(settings, mailer) as base_url, ApiClient(base_url) as client:
        yield client


@pytest.fixture
def start_api(database, photo_directory, mailer):
    """Starts another server with other settings, for the duration of one test."""
    with ExitStack() as exit_stack:

        def start_api(database_url=database.url, photo_storage=None, **overrides):
            settings = build_settings(database_url, photo_directory, **overrides)
            base_url = exit_stack.enter_context(serve_in_thread(settings, mailer, photo_storage))
            return exit_stack.enter_context(ApiClient(base_url))

        yield start_api


@pytest.fixture
def user(api):
    return api.create_user()


@pytest.fixture
def other_user(api):
    return api.create_user()


@pytest.fixture
def list_files(photo_directory):
    return lambda user: list(photo_directory.glob(f"{user.id}/*"))


@pytest.fixture
def expire_token(settings):
    return lambda token: resign_token(token, settings.secret_key.get_secret_value(), exp=1)


@pytest.fixture
def request_reset_token(api, mailer):
    def request_reset_token(user):
        api.request_reset(user.email)
        return extract_reset_token(mailer.pop_mail(user.email).text)

    return request_reset_token


@pytest.fixture
def closed_port():
    """A loopback port that this test holds without listening, so connections are refused."""
    with socket.socket() as holder:
        holder.bind((LOOPBACK_HOST, 0))
        yield holder.getsockname()[1]


@pytest.fixture
def production_environment(database, photo_directory, closed_port):
    """Valid production settings, with Redis and SMTP unreachable."""
    return {
        "DATABASE_URL": database.url,
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": PUBLIC_URL,
        "PHOTO_DIRECTORY": str(photo_directory),
        "BCRYPT_ROUNDS": "10",
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{closed_port}",
        "JOB_QUEUE_NAME": f"coatbook-test:{uuid4().hex}",
        "MAIL_FROM": "Coatbook <no-reply@coatbook.test>",
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(closed_port),
        "SMTP_SECURITY": "none",
    }


@pytest.fixture
def start_production_api(production_environment):
    """Starts `python -m app`, and returns its client and process."""
    with ExitStack() as exit_stack:

        def start_production_api(*arguments):
            process = exit_stack.enter_context(
                run_server(["app", *arguments], production_environment)
            )
            return exit_stack.enter_context(ApiClient(process.url)), process

        yield start_production_api


@pytest.fixture
def load_production_settings(production_environment, monkeypatch):
    def load_production_settings(**overrides):
        for name, value in (production_environment | overrides).items():
            monkeypatch.setenv(name, value)
        return ProductionSettings()

    return load_production_settings
