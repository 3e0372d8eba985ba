"""The API, worker, beat and gateway as processes, with a recogniser and a mail server."""

import os
import socket
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path
from urllib.parse import urlsplit

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from tests.contract.end_to_end.phrases import Phrase
from tests.contract.harness.asterisk import ASTERISK_PASSWORD, ASTERISK_URL
from tests.support import wait_until

SERVER_DIRECTORY = Path(__file__).parents[3]
API_PORT = 8000
SMTP_PORT = 1025
RECOGNITION_PORT = 2700
API_URL = f"http://127.0.0.1:{API_PORT}"

COMMANDS = {
    "api": ["-m", "uvicorn", "config.asgi:application", f"--port={API_PORT}", "--no-access-log"],
    "worker": ["-m", "celery", "-A", "config", "worker", "--pool=threads", "--concurrency=2"],
    "beat": ["-m", "celery", "-A", "config", "beat"],
    "gateway": ["manage.py", "run_gateway", "--gateway-id=contract"],
    "recogniser": ["-m", "tests.contract.harness.recogniser", str(RECOGNITION_PORT), *Phrase],
}


class Inbox(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)

    def list_messages(self, address):
        return [message for message in self.messages if message["X-RcptTo"] == address]


class Stack(ExitStack):
    """Each process writes to `<name>.log` in `directory`."""

    def __init__(self, directory, database_name, asterisk):
        super().__init__()
        self.inbox = Inbox()
        self.directory = directory
        self.asterisk = asterisk
        self.processes = {}
        database_url = urlsplit(os.environ["DATABASE_URL"])
        self.environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "tests.contract.end_to_end.settings",
            "DATABASE_URL": f"postgres://{database_url.netloc}/{database_name}?{database_url.query}",
            "DATABASE_POOL_SIZE": "0",
            "PUBLIC_URL": API_URL,
            "EMAIL_URL": f"smtp://127.0.0.1:{SMTP_PORT}",
            "FILE_STORAGE_DIRECTORY": str(directory / "storage"),
            "ASTERISK_URL": ASTERISK_URL,
            "ASTERISK_PASSWORD": ASTERISK_PASSWORD,
            "ALLOWED_CALL_REGIONS": "US",
            "RECOGNITION_URL": f"ws://127.0.0.1:{RECOGNITION_PORT}",
        }

    def start_stack(self):
        mail_server = Controller(
            self.inbox, hostname="127.0.0.1", port=SMTP_PORT, server_hostname="localhost"
        )
        mail_server.start()
        self.callback(mail_server.stop)
        for name in COMMANDS:
            self.start_process(name)
        self.wait_until_ready()

    def start_process(self, name):
        with (self.directory / f"{name}.log").open("ab") as log:
            self.processes[name] = subprocess.Popen(
                [sys.executable, *COMMANDS[name]],
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log,
                stderr=log,
            )
        self.callback(self.kill_process, name)

    def kill_process(self, name):
        self.processes[name].kill()
        self.processes[name].wait()

    def wait_until_ready(self):
        wait_until(self._is_ready, timeout_sec=90)

    def _is_ready(self):
        for name, process in self.processes.items():
            assert process.poll() is None, (self.directory / f"{name}.log").read_text()
        return (
            is_listening(API_PORT)
            and is_listening(RECOGNITION_PORT)
            and "leadline" in self.asterisk.run_command("ari show websocket sessions")
        )


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0
