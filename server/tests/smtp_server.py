import asyncio
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.fakes.mailer import extract_token
from tests.loopback import HOST, find_free_port, wait_until


class SmtpServer:
    """Records messages. While `is_hanging` is true, it never acknowledges or keeps one."""

    def __init__(self, **controller_options):
        self.port = find_free_port()
        self.messages = []
        self.is_hanging = False
        self.hung_message_count = 0
        self._controller = Controller(
            self, hostname=HOST, port=self.port, ready_timeout=60, **controller_options
        )

    def __enter__(self):
        self._controller.start()
        return self

    def __exit__(self, *_):
        self._controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_hanging:
            self.hung_message_count += 1
            await asyncio.Event().wait()
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def wait_for_token(self, recipient):
        """Remove the oldest message for `recipient`, and return its sign-in token."""
        message = wait_until(lambda: next((m for m in self.messages if m["To"] == recipient), None))
        self.messages.remove(message)
        return extract_token(message.get_body("plain").get_content())
