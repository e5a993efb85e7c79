import re
from urllib.parse import parse_qs, urlsplit

from replydeck.mail import Email


def extract_link(text: str) -> str:
    """Return the sign-in link in the plain-text part of a mail."""
    return re.findall(r"https?://\S+", text)[0]


def extract_token(text: str) -> str:
    return parse_qs(urlsplit(extract_link(text)).query)["token"][0]


class RecordingMailer:
    """Keeps each mail in `emails`, oldest first."""

    def __init__(self) -> None:
        self.emails: list[Email] = []

    def send_email(self, email: Email) -> None:
        self.emails.append(email)
