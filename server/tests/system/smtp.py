import contextlib
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.system.processes import find_free_port


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextlib.contextmanager
def run_smtp_server():
    """Yield a loopback server with a `port`, whose `handler.messages` are the emails received."""
    server = Controller(
        RecordingSmtpHandler(), hostname="127.0.0.1", port=find_free_port(), ready_timeout=30
    )
    server.start()
    try:
        yield server
    finally:
        server.stop()
