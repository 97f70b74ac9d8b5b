"""The production API and arq worker in separate processes, with Redis and loopback SMTP."""

import os

import pytest
from redis import Redis

from dev.process import run_module
from tests.support.mail import extract_reset_token
from tests.support.polling import wait_until
from tests.support.smtp import run_smtp_server

REDIS_URL = os.environ.get("REDIS_URL")

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="REDIS_URL is not set")


@pytest.fixture
def inbox():
    with run_smtp_server() as inbox:
        yield inbox


@pytest.fixture
def production_environment(production_environment, inbox):
    yield production_environment | {"REDIS_URL": REDIS_URL, "SMTP_PORT": str(inbox.port)}
    with Redis.from_url(REDIS_URL) as redis:
        redis.delete(production_environment["JOB_QUEUE_NAME"])


@pytest.fixture
def run_worker(production_environment):
    return lambda: run_module(["app.worker"], production_environment)


def test_reset_works_from_the_mail_to_a_new_login(start_production_api, run_worker, inbox):
    with run_worker():
        api, _ = start_production_api()
        user = api.create_user()
        api.request_reset(user.email)
        [message] = wait_until(lambda: inbox.messages)

    token = extract_reset_token(message.get_body(["plain"]).get_content())
    api.submit_new_password(token, "a new password")

    assert (message["To"], message["From"]) == (user.email, "Coatbook <no-reply@coatbook.test>")
    assert api.log_in(user.email, "a new password").status_code == 200


def test_mail_is_retried_after_an_smtp_failure(start_production_api, run_worker, inbox, user):
    inbox.remaining_failure_count = 1

    with run_worker():
        api, _ = start_production_api()
        api.request_reset(user.email)
        [message] = wait_until(lambda: inbox.messages)

    assert message["To"] == user.email


def test_worker_finishes_a_deletion_that_is_not_in_redis(run_worker, user, database, list_files):
    user.upload_photo("photo-1").raise_for_status()
    # The state after a crash between the commit and the file deletion.
    database.execute("INSERT INTO pending_deletions VALUES (gen_random_uuid(), %s, now())", user.id)

    with run_worker():
        wait_until(lambda: not database.fetch_column("SELECT id FROM pending_deletions"))

    assert list_files(user) == []


def test_worker_log_holds_no_email_or_token(start_production_api, run_worker, inbox, user):
    with run_worker() as worker:
        api, _ = start_production_api()
        api.request_reset(user.email)
        [message] = wait_until(lambda: inbox.messages)
        log = worker.read_log()

    token = extract_reset_token(message.get_body(["plain"]).get_content())
    assert [value for value in (user.email, token) if value in log] == []
