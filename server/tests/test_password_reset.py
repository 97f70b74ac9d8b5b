import re

import pytest

from tests.support.builders import generate_email
from tests.support.concurrency import run_concurrently
from tests.support.server import PUBLIC_URL

NEW_PASSWORD = "satin bronze lip"
INVALID_LINK_TEXT = "This link no longer works"


@pytest.fixture
def token(user, request_reset_token):
    return request_reset_token(user)


def open_link(api, token):
    return api.get("/reset-password", params={"token": token})


def test_known_and_unknown_emails_get_the_same_response(api, user):
    responses = [api.request_reset(email) for email in (user.email, generate_email())]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 2


def test_unknown_email_gets_no_mail(api, user, mailer):
    unknown_email = generate_email()

    api.request_reset(unknown_email)
    # Jobs run in order, so this mail shows that the first job has finished.
    api.request_reset(user.email)
    mailer.pop_mail(user.email)

    assert mailer.list_mails(unknown_email) == []


def test_link_is_built_from_configuration_and_not_the_host_header(api, user, mailer):
    api.post("/auth/reset", json={"email": user.email}, headers={"Host": "other.test"})

    mail = mailer.pop_mail(user.email)
    assert f"{PUBLIC_URL}/reset-password?token=" in mail.text
    assert f'href="{PUBLIC_URL}/reset-password?token=' in mail.html


def test_reset_replaces_the_password(api, user, token):
    assert "Password changed" in api.submit_new_password(token, NEW_PASSWORD).text

    assert api.log_in(user.email, NEW_PASSWORD).status_code == 200
    assert api.log_in(user.email).status_code == 401


def test_password_from_the_form_matches_the_same_text_in_json(api, user, token):
    password = " Łukasz & 王伟 = 100% 🛞+"
    api.submit_new_password(token, password)

    assert api.log_in(user.email, password).status_code == 200


def test_reset_revokes_every_session(api, user, token):
    other_session = api.create_session(user.email)

    api.submit_new_password(token, NEW_PASSWORD)

    assert user.pull_records().status_code == 401
    assert api.refresh_session(other_session.refresh_token).status_code == 401


def test_token_is_not_stored_in_plain_text(token, database):
    assert database.find_tables_containing(token) == []


def test_opening_the_link_does_not_consume_it(api, token):
    assert "New password" in open_link(api, token).text

    assert api.submit_new_password(token, NEW_PASSWORD).status_code == 200


def test_used_link_cannot_change_the_password_again(api, user, token):
    api.submit_new_password(token, NEW_PASSWORD)

    assert INVALID_LINK_TEXT in api.submit_new_password(token, "another password").text
    assert api.log_in(user.email, NEW_PASSWORD).status_code == 200


def test_concurrent_submissions_use_the_link_once(api, token):
    responses = run_concurrently(
        lambda index: api.submit_new_password(token, f"password {index}"), 6
    )

    assert sorted(response.status_code for response in responses) == [200] + [400] * 5


def test_reset_invalidates_the_accounts_other_links(api, user, token, request_reset_token):
    api.submit_new_password(request_reset_token(user), NEW_PASSWORD)

    assert INVALID_LINK_TEXT in open_link(api, token).text


def test_expired_link_is_refused(api, user, token, database):
    database.execute(
        "UPDATE password_reset_tokens SET expires_at = 'epoch' WHERE account_id = %s", user.id
    )

    assert INVALID_LINK_TEXT in open_link(api, token).text
    assert INVALID_LINK_TEXT in api.submit_new_password(token, NEW_PASSWORD).text


def test_short_password_shows_an_error_and_keeps_the_link(api, token):
    assert "Use at least 8 characters." in api.submit_new_password(token, "short").text

    assert api.submit_new_password(token, NEW_PASSWORD).status_code == 200


def test_page_escapes_the_email(api, request_reset_token):
    user = api.create_user(f"o'brien&lt{generate_email()}")

    assert "o&#39;brien&amp;lt" in open_link(api, request_reset_token(user)).text


def test_page_is_not_cached_and_sends_no_referrer(api, token):
    headers = open_link(api, token).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_every_asset_of_the_page_is_served(api, token):
    page_assets = re.findall(r'"static/([^"]+)"', open_link(api, token).text)
    style_assets = re.findall(r"url\('([^']+)'\)", api.get("/static/page.css").text)

    responses = [api.get(f"/static/{name}") for name in page_assets + style_assets]

    assert {response.status_code for response in responses} == {200}
