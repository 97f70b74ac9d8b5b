from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from dev.process import LOOPBACK_HOST, find_free_port
from tests.support.polling import TIMEOUT_SECONDS


class SmtpInbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server(**options):
    inbox = SmtpInbox()
    controller = Controller(
        inbox,
        hostname=LOOPBACK_HOST,
        port=inbox.port,
        server_hostname="localhost",
        ready_timeout=TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
