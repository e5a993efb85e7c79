import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from replydeck.mail import Email, SmtpMailer
from replydeck.settings import MailSettings
from tests.loopback import HOST
from tests.smtp_server import SmtpServer

EMAIL = Email("sam@northwind.example", "Sign in", "Grüße\n" * 3, "<p>Grüße</p>")


@pytest.fixture(scope="module")
def certificate_authority():
    return trustme.CA()


@pytest.fixture
def tls_context(certificate_authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(HOST).configure_cert(context)
    return context


@pytest.fixture
def trusted_certificate(certificate_authority, monkeypatch):
    with certificate_authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture
def send_email(app):
    def send(smtp, **settings):
        mail_settings = MailSettings(
            mail_server=HOST, mail_port=smtp.port, mail_sender="a@replydeck.example", **settings
        )
        with app.app_context():
            SmtpMailer(mail_settings).send_email(EMAIL)

    return send


def test_mail_has_a_text_and_an_html_part(send_email):
    with SmtpServer() as smtp:
        send_email(smtp, mail_security="none")

    [message] = smtp.messages
    assert message.get_body("plain").get_content().splitlines() == ["Grüße"] * 3
    assert message.get_body("html").get_content() == EMAIL.html


@pytest.mark.usefixtures("trusted_certificate")
def test_credentials_are_sent_after_starttls(send_email, tls_context):
    logins = []

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        logins.append(tuple(credentials))
        return AuthResult(success=True)

    with SmtpServer(tls_context=tls_context, authenticator=authenticate) as smtp:
        send_email(smtp, mail_username="user", mail_password="password")

    assert (logins, len(smtp.messages)) == ([(b"user", b"password")], 1)


@pytest.mark.usefixtures("trusted_certificate")
def test_mail_is_sent_over_implicit_tls(send_email, tls_context):
    with SmtpServer(ssl_context=tls_context) as smtp:
        send_email(smtp, mail_security="tls")

    assert len(smtp.messages) == 1


def test_untrusted_certificate_is_refused(send_email, tls_context):
    with SmtpServer(tls_context=tls_context) as smtp, pytest.raises(ssl.SSLCertVerificationError):
        send_email(smtp)


def test_server_without_starttls_is_refused_by_default(send_email):
    with SmtpServer() as smtp, pytest.raises(OSError, match="STARTTLS"):
        send_email(smtp)


def test_hanging_server_raises_a_timeout_that_the_task_retries(send_email):
    with SmtpServer() as smtp:
        smtp.is_hanging = True
        with pytest.raises(OSError, match="timed out"):
            send_email(smtp, mail_security="none", mail_timeout_seconds=0.3)
