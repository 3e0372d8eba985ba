"""Runs a real gateway on a thread, with the fake provider, for synchronous tests."""

import asyncio
import threading
from contextlib import contextmanager
from uuid import uuid4

from dev.telephony import FakeTelephonyProvider
from dev.telephony.scenarios import SCENARIOS, Scenario
from leadline.calls.models import Call, TranscriptStatus
from leadline.calls.scheduler import schedule_due_calls
from leadline.providers.telephony import InboundCall
from leadline.voice.gateway import Gateway
from tests.support import wait_until

TIMEOUT_SEC = 30
RECONCILE_INTERVAL_SEC = 0.1


def create_provider(scenario="books_meeting", provider_class=FakeTelephonyProvider):
    """`scenario` is a Scenario or the name of one."""
    return provider_class(lambda number: resolve_scenario(scenario))


def resolve_scenario(scenario):
    return scenario if isinstance(scenario, Scenario) else SCENARIOS[scenario]


class GatewayThread(threading.Thread):
    def __init__(self, provider, gateway_id):
        super().__init__(daemon=True)
        self.provider = provider
        self.gateway = Gateway(
            provider, gateway_id=gateway_id, reconcile_interval_sec=RECONCILE_INTERVAL_SEC
        )
        self._runner = asyncio.Runner(loop_factory=asyncio.new_event_loop)
        self._loop = self._runner.get_loop()

    def run(self):
        with self._runner:
            self._runner.run(self.gateway.run())

    def call_soon(self, function):
        self._loop.call_soon_threadsafe(function)

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result(TIMEOUT_SEC)


@contextmanager
def run_gateway(provider, gateway_id=None):
    thread = GatewayThread(provider, gateway_id or uuid4().hex)
    thread.start()
    try:
        yield thread
    finally:
        if thread.is_alive():
            thread.call_soon(thread.gateway.interrupt_calls)
        thread.join(TIMEOUT_SEC)
        assert not thread.is_alive()


def wait_for_calls_to_finish():
    """Return when every call has ended and its recording has been processed."""
    pending_calls = Call.objects.filter(transcript_status=TranscriptStatus.PENDING)
    wait_until(lambda: not pending_calls.exists())


def make_due_calls(scenario="books_meeting", provider_class=FakeTelephonyProvider):
    """Run the scheduler, let a gateway finish every call, and return the latest."""
    schedule_due_calls()
    with run_gateway(create_provider(scenario, provider_class)):
        wait_for_calls_to_finish()
    return Call.objects.order_by("started_at").last()


def receive_call(agent, *, from_number, scenario="books_meeting"):
    """Ring the agent's number, and return the finished call, or None if it was rejected."""
    inbound_call = InboundCall(uuid4(), from_number, agent.phone_number.number)
    with run_gateway(create_provider()) as thread:
        thread.run_coroutine(thread.provider.receive_call(inbound_call, resolve_scenario(scenario)))
        wait_for_calls_to_finish()
    return Call.objects.filter(id=inbound_call.call_id).first()


def list_texts(call, speaker):
    return list(call.lines.filter(speaker=speaker).values_list("text", flat=True))


def join_agent_speech(call):
    return " ".join(list_texts(call, "agent"))
