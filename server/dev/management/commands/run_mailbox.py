import signal
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from django.conf import settings
from django.core.management.base import BaseCommand

from dev.mailbox import get_mailbox_directory, open_mailbox


class Command(BaseCommand):
    help = "Receive SMTP on loopback, at the port of EMAIL_URL, into the development mailbox."
    requires_system_checks = ()

    def handle(self, *arguments: Any, **options: Any) -> None:
        stop_signals = {signal.SIGINT, signal.SIGTERM}
        signal.pthread_sigmask(signal.SIG_BLOCK, stop_signals)
        open_mailbox()
        controller = Controller(
            Mailbox(get_mailbox_directory()),
            hostname="127.0.0.1",
            port=settings.EMAIL_PORT,
            server_hostname="localhost",
        )
        controller.start()
        signal.sigwait(stop_signals)
        controller.stop()
