import asyncio
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from aiosmtplib import SMTPException

from app.core.mail import Mail, SmtpMailer
from dev.process import LOOPBACK_HOST
from tests.support.smtp import run_smtp_server

MAIL = Mail(recipient="shop@example.com", subject="Subject", text="Łukasz", html="<p>王伟</p>")


@pytest.fixture
def send_mail(load_production_settings):
    def send_mail(inbox, **overrides):
        settings = load_production_settings(SMTP_PORT=str(inbox.port), **overrides)
        asyncio.run(SmtpMailer(settings).send_mail(MAIL))

    return send_mail


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate the mailer trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


def check_login(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (b"coatbook", b"smtp password"), handled=False)


def test_mail_has_a_text_and_an_html_part(send_mail):
    with run_smtp_server() as inbox:
        send_mail(inbox)

    [message] = inbox.messages
    assert [part.get_content().strip() for part in message.iter_parts()] == [MAIL.text, MAIL.html]


def test_mail_is_sent_with_a_login_over_starttls(send_mail, tls_context):
    with run_smtp_server(
        tls_context=tls_context,
        require_starttls=True,
        auth_required=True,
        authenticator=check_login,
    ) as inbox:
        send_mail(
            inbox, SMTP_SECURITY="starttls", SMTP_USERNAME="coatbook", SMTP_PASSWORD="smtp password"
        )

    assert [message["To"] for message in inbox.messages] == [MAIL.recipient]


def test_mail_is_sent_over_implicit_tls(send_mail, tls_context):
    with run_smtp_server(ssl_context=tls_context) as inbox:
        send_mail(inbox, SMTP_SECURITY="tls")

    assert [message["To"] for message in inbox.messages] == [MAIL.recipient]


def test_starttls_does_not_fall_back_to_plain_text(send_mail):
    with run_smtp_server() as inbox, pytest.raises(SMTPException, match="STARTTLS"):
        send_mail(inbox, SMTP_SECURITY="starttls")
