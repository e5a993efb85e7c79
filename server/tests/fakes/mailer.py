import re

from replydeck.mail import Email


def extract_link(text: str) -> str:
    """Return the sign-in link in the plain-text part of a mail."""
    return re.findall(r"https?://\S+", text)[0]


class RecordingMailer:
    """Keeps each mail in `emails`, oldest first."""

    def __init__(self) -> None:
        self.emails: list[Email] = []

    def send_email(self, email: Email) -> None:
        self.emails.append(email)
