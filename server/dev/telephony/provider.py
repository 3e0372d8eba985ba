import asyncio
from collections.abc import Callable, Coroutine
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Any
from uuid import UUID

from channels.db import DatabaseSyncToAsync
from django.conf import settings
from django.db import Error as DatabaseError

from dev.clips.recording import render_recording
from dev.telephony import exchange
from dev.telephony.connection import FakeConnection
from dev.telephony.customer import ScriptedCustomer
from dev.telephony.scenarios import SCENARIOS, Scenario
from leadline.calls.models import Call
from leadline.calls.selectors import list_call_questions
from leadline.conversation.configuration import Question
from leadline.providers.telephony import (
    AnswerHandler,
    DialResult,
    InboundCall,
    InboundHandler,
    TextHandler,
    TransferResult,
)

ANSWER_DELAY_SEC = 2
RING_OUT_SEC = 6
TRANSFER_RING_SEC = 8
INBOUND_POLL_INTERVAL_SEC = 0.2


@dataclass
class FakeCall:
    scenario: Scenario
    connection: FakeConnection | None = None


class FakeTelephonyProvider:
    """Plays the scenario chosen in the simulator, or the one that `choose_scenario` returns."""

    def __init__(self, choose_scenario: Callable[[str], Scenario] | None = None) -> None:
        self._choose_scenario = choose_scenario
        self._active_calls: dict[UUID, FakeCall] = {}
        self._recorded_calls: dict[UUID, FakeCall] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    def register_answer_handler(self, handler: AnswerHandler) -> None:
        self._answer_handler = handler

    def register_inbound_handler(self, handler: InboundHandler) -> None:
        self._inbound_handler = handler

    def register_text_handler(self, handler: TextHandler) -> None:
        self.receive_text = handler

    async def open_connection(self) -> None:
        self._start_task(self._poll_inbound_calls())

    async def close_connection(self) -> None:
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    async def place_call(self, *, call_id: UUID, from_number: str, to_number: str) -> DialResult:
        exchange.record_dial(call_id, from_number=from_number, to_number=to_number)
        organisation_id, questions = await load_call_details(call_id)
        if self._choose_scenario:
            scenario = self._choose_scenario(to_number)
        else:
            scenario = SCENARIOS[exchange.take_scenario_name(to_number, organisation_id)]
        self._active_calls[call_id] = FakeCall(scenario)

        rings_out = scenario.dial_result == DialResult.NO_ANSWER
        ring_sec = RING_OUT_SEC if rings_out else ANSWER_DELAY_SEC
        await asyncio.sleep(ring_sec * settings.SIMULATOR_PACE)
        if self._active_calls.pop(call_id, None) is None:
            return DialResult.NO_ANSWER
        if scenario.dial_result == DialResult.ANSWERED:
            self._answer_call(call_id, scenario, questions).start_greeting()
        return scenario.dial_result

    async def receive_call(self, inbound_call: InboundCall, scenario: Scenario) -> bool:
        """Ring the business, and return whether it answers."""
        is_accepted = await self._inbound_handler(inbound_call)
        if is_accepted:
            _, questions = await load_call_details(inbound_call.call_id)
            self._answer_call(inbound_call.call_id, scenario, questions)
        return is_accepted

    async def transfer_call(
        self, *, call_id: UUID, to_number: str, briefing: str, voice: str
    ) -> TransferResult:
        call = self._active_calls.get(call_id)
        if call is None or call.connection is None:
            return TransferResult.CALLER_HUNG_UP
        exchange.record_dial(call_id, from_number="", to_number=to_number)
        await call.connection.pass_time(TRANSFER_RING_SEC)
        if call.scenario.transfer_result == TransferResult.CALLER_HUNG_UP:
            call.connection.end_call()
        if call.connection.has_ended.is_set():
            return TransferResult.CALLER_HUNG_UP
        if call.scenario.transfer_result == TransferResult.ACCEPTED:
            call.connection.start_handover()
        return call.scenario.transfer_result

    async def hang_up_call(self, call_id: UUID) -> None:
        call = self._active_calls.pop(call_id, None)
        if call and call.connection:
            call.connection.end_call()

    async def list_active_call_ids(self) -> set[UUID]:
        return {
            call_id
            for call_id, call in self._active_calls.items()
            if not (call.connection and call.connection.has_ended.is_set())
        }

    async def discard_recording(self, call_id: UUID) -> None:
        self._recorded_calls.pop(call_id, None)
        get_recording_path(call_id).unlink(missing_ok=True)

    async def get_recording_url(self, call_id: UUID) -> str | None:
        call = self._recorded_calls.get(call_id)
        if call is None or call.connection is None:
            return None
        recording = await asyncio.to_thread(
            render_recording, call.connection.lines, is_transcribable=call.scenario.is_transcribable
        )
        get_recording_path(call_id).write_bytes(recording)
        return get_recording_path(call_id).resolve().as_uri()

    def _answer_call(
        self, call_id: UUID, scenario: Scenario, questions: tuple[Question, ...]
    ) -> FakeConnection:
        connection = FakeConnection(ScriptedCustomer(scenario, questions))
        self._active_calls[call_id] = FakeCall(scenario, connection)
        if scenario.has_recording:
            self._recorded_calls[call_id] = self._active_calls[call_id]

        async def handle_answer() -> None:
            await self._answer_handler(call_id, connection)

        self._start_task(handle_answer())
        return connection

    async def _poll_inbound_calls(self) -> None:
        while True:
            for call_id, request in exchange.take_inbound_calls().items():
                inbound_call = InboundCall(call_id, request["from_number"], request["to_number"])
                await self.receive_call(inbound_call, SCENARIOS[request["scenario_name"]])
            await asyncio.sleep(INBOUND_POLL_INTERVAL_SEC)

    def _start_task(self, coroutine: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)


def get_recording_path(call_id: UUID) -> Path:
    return exchange.get_directory("recordings") / f"{call_id}.wav"


async def load_call_details(call_id: UUID) -> tuple[str, tuple[Question, ...]]:
    """Return the call's organisation, and the questions that its customer will be asked."""
    find_call = DatabaseSyncToAsync(Call.objects.filter(id=call_id).first, thread_sensitive=False)
    with suppress(DatabaseError):
        if call := await find_call():
            return str(call.organisation_id), list_call_questions(call)
    return "", ()
