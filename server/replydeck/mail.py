"""The interface for outgoing mail, and its SMTP implementation."""

import smtplib
import ssl
from contextlib import suppress
from dataclasses import dataclass
from typing import Protocol

from flask import current_app
from flask_mail import Connection, Mail, Message

from replydeck.settings import MailSettings


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Deliver `email`, or raise `OSError`."""


class _SmtpConnection(Connection):
    """Flask-Mail's connection, plus the timeout and certificate verification that it lacks."""

    def __init__(self, mail: Mail, settings: MailSettings) -> None:
        super().__init__(mail)
        self._settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self._settings
        address = (settings.mail_server, settings.mail_port)
        timeout = settings.mail_timeout_seconds
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=timeout, context=context)
            if settings.mail_security == "tls"
            else smtplib.SMTP(*address, timeout=timeout)
        )
        if settings.mail_security == "starttls":
            host.starttls(context=context)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host

    def __exit__(self, *_: object) -> None:
        # A failed QUIT must neither hide the error of `send` nor cause a retry of a sent mail.
        with suppress(OSError):
            if self.host:
                self.host.quit()


class SmtpMailer:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    def send_email(self, email: Email) -> None:
        message = Message(
            subject=email.subject,
            sender=self._settings.mail_sender,
            recipients=[email.recipient],
            body=email.text,
            html=email.html,
            extra_headers={"Auto-Submitted": "auto-generated"},
        )
        with _SmtpConnection(current_app.extensions["mail"], self._settings) as connection:
            connection.send(message)


def get_mailer() -> Mailer:
    mailer: Mailer = current_app.extensions["mailer"]
    return mailer
