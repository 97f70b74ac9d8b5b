import unicodedata
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest

from tests.support.builders import generate_email
from tests.support.client import PASSWORD, get_error, get_field_errors
from tests.support.concurrency import run_concurrently
from tests.support.polling import wait_until


def test_registration_returns_a_session(api):
    email = generate_email()

    response = api.register(email)

    assert response.status_code == 201
    assert response.json().keys() == {"accessToken", "refreshToken", "user"}
    assert response.json()["user"]["email"] == email


def test_login_ignores_email_case_and_surrounding_spaces(api, user):
    response = api.log_in(f" {user.email.upper()} ")

    assert response.json()["user"] == {"id": user.id, "email": user.email}


def test_email_is_taken_in_any_case(api, user):
    assert get_error(api.register(user.email.upper())) == (409, "email_taken")


def test_concurrent_registrations_of_one_email_create_one_account(api):
    email = generate_email()

    status_codes = run_concurrently(lambda _: api.register(email).status_code, 8)

    assert sorted(status_codes) == [201] + [409] * 7


def test_wrong_password_and_unknown_email_get_the_same_response(api, user):
    wrong_password = api.log_in(user.email, "short")
    unknown_email = api.log_in(generate_email())

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert (unknown_email.status_code, unknown_email.text) == (401, wrong_password.text)


@pytest.mark.parametrize(
    "prefix",
    ["a" * 1023, "🛞" * 1023, "пароль-王伟-", "before\0after"],
    ids=["ascii", "emoji", "non-latin", "nul"],
)
def test_the_last_character_of_a_password_counts(api, prefix):
    email = generate_email()
    api.register(email, prefix + "1")

    assert api.log_in(email, prefix + "1").status_code == 200
    assert api.log_in(email, prefix + "2").status_code == 401


def test_composed_and_decomposed_accents_are_the_same_password(api):
    email = generate_email()
    api.register(email, unicodedata.normalize("NFC", "crème brûlée"))

    assert api.log_in(email, unicodedata.normalize("NFD", "crème brûlée")).status_code == 200


def test_password_is_stored_only_as_a_bcrypt_hash(user, database):
    [stored] = database.fetch_column("SELECT password_hash FROM accounts WHERE id = %s", user.id)

    assert stored.startswith("$bcrypt-sha256$")
    assert database.find_tables_containing(PASSWORD) == []


def test_field_errors_are_in_the_users_words(api):
    assert get_field_errors(api.register("not an email", "1234567")) == {
        "email": "Enter an email address like name@shop.com.",
        "password": "Use at least 8 characters.",
    }


def test_validation_response_does_not_echo_the_password(api):
    response = api.post("/auth/register", json={"password": PASSWORD})

    assert get_field_errors(response) == {"email": "This is required."}
    assert PASSWORD not in response.text


def test_login_fails_if_the_password_changes_during_its_verification(api, user, database):
    with ThreadPoolExecutor() as executor, psycopg.connect(database.url) as connection:
        connection.execute("UPDATE accounts SET password_hash = 'new' WHERE id = %s", [user.id])
        login = executor.submit(api.log_in, user.email)
        wait_until(database.count_blocked_queries)

    assert get_error(login.result()) == (401, "invalid_credentials")
