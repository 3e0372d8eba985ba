import asyncio
import os
import signal
import socket
from argparse import ArgumentParser
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from django.utils.module_loading import import_string

from leadline.providers.errors import ProviderError
from leadline.providers.telephony import TelephonyProvider
from leadline.voice.event_loop import run_event_loop
from leadline.voice.gateway import Gateway


class Command(BaseCommand):
    help = "Dial and answer calls. SIGTERM lets live calls finish; SIGINT hangs them up."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--gateway-id",
            default=f"{socket.gethostname()[:80]}:{os.getpid()}",
            help="Unique among running gateways. With a fixed ID, a restarted gateway ends its"
            " earlier calls at once instead of when their leases expire.",
        )

    def handle(self, *arguments: Any, **options: Any) -> None:
        provider = import_string(settings.TELEPHONY_PROVIDER)()
        try:
            run_event_loop(run_gateway(provider, options["gateway_id"]))
        except ProviderError as error:
            raise CommandError(f"The telephony provider is unavailable: {error}") from error


async def run_gateway(provider: TelephonyProvider, gateway_id: str) -> None:
    gateway = Gateway(provider, gateway_id=gateway_id)
    loop = asyncio.get_running_loop()
    loop.add_signal_handler(signal.SIGTERM, gateway.drain_calls)
    loop.add_signal_handler(signal.SIGINT, gateway.interrupt_calls)
    await gateway.run()
