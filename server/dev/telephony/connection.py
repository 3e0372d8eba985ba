"""One answered fake call. Its clock follows the speech, so a recording suits any pace."""

import asyncio
import time
from collections.abc import Coroutine, Sequence
from contextlib import suppress
from typing import Any

from django.conf import settings

from dev.clips.library import measure_speech
from dev.clips.recording import TimedLine
from dev.telephony.customer import ScriptedCustomer
from dev.telephony.scenarios import HANDOVER_LINES, Turn
from leadline.conversation.state import ReplyKind
from leadline.providers.telephony import (
    CallEvent,
    HangUp,
    PartialUtterance,
    PlayedSpeech,
    Silence,
    Utterance,
)

TURN_GAP_SEC = 0.5
END_OF_TURN_SEC = 0.3


class FakeConnection:
    def __init__(self, customer: ScriptedCustomer) -> None:
        self.lines: list[TimedLine] = []
        self.has_ended = asyncio.Event()
        self._customer = customer
        self._events: asyncio.Queue[CallEvent] = asyncio.Queue()
        self._answer_time = time.monotonic()
        self._elapsed_sec = 0.0
        self._customer_task: asyncio.Task[None] | None = None

    async def receive_event(self) -> CallEvent:
        if self.has_ended.is_set() and self._events.empty():
            return HangUp()
        return await self._events.get()

    def prepare_speech(self, sentences: Sequence[str], *, voice: str) -> None:
        """The clips are rendered already."""

    async def speak_text(
        self,
        sentences: Sequence[str],
        *,
        voice: str,
        expected_reply: str,
        silence_timeout_sec: float = 7,
        interruptible: bool = True,
    ) -> PlayedSpeech:
        if self.has_ended.is_set():
            return PlayedSpeech("", self._elapsed_sec, was_interrupted=True)
        self._stop_customer()
        line = self._start_line("agent", " ".join(sentences))
        await self.pass_time(line.end_sec - line.start_sec)
        if expected_reply != ReplyKind.NONE:
            self._start_customer(self._play_reply(line.text, expected_reply, silence_timeout_sec))
        return PlayedSpeech(line.text, line.start_sec)

    def start_greeting(self) -> None:
        self._start_customer(self._take_turn(self._customer.choose_greeting(), 0))

    def start_handover(self) -> None:
        self._start_customer(self._play_handover())

    def end_call(self) -> None:
        self.has_ended.set()
        self._events.put_nowait(HangUp())
        self._stop_customer()

    async def pass_time(self, duration_sec: float) -> None:
        """Advance the call's clock, waiting in proportion unless the call ends."""
        self._elapsed_sec += duration_sec
        with suppress(TimeoutError):
            async with asyncio.timeout(duration_sec * settings.SIMULATOR_PACE):
                await self.has_ended.wait()

    def _start_line(self, speaker: str, text: str) -> TimedLine:
        real_elapsed_sec = (time.monotonic() - self._answer_time) / max(settings.SIMULATOR_PACE, 1)
        self._elapsed_sec = max(self._elapsed_sec, real_elapsed_sec)
        self.lines.append(TimedLine(round(self._elapsed_sec, 2), speaker, text))
        return self.lines[-1]

    def _start_customer(self, coroutine: Coroutine[Any, Any, None]) -> None:
        self._stop_customer()
        self._customer_task = asyncio.create_task(coroutine)

    def _stop_customer(self) -> None:
        if self._customer_task:
            # Deferred, so that a task that has not started yet is not dropped unawaited.
            asyncio.get_running_loop().call_soon(self._customer_task.cancel)

    async def _play_reply(self, agent_text: str, expected_reply: str, silence_sec: float) -> None:
        await self._take_turn(self._customer.choose_reply(agent_text, expected_reply), silence_sec)

    async def _take_turn(self, turn: Turn, silence_sec: float) -> None:
        await self.pass_time(silence_sec if isinstance(turn, Silence) else TURN_GAP_SEC)
        if isinstance(turn, HangUp):
            self.end_call()
        elif isinstance(turn, str):
            await self._say_text(turn)
        elif turn:
            self._events.put_nowait(turn)

    async def _say_text(self, text: str) -> None:
        start_sec, words = self._start_line("customer", text).start_sec, text.split()
        word_duration_sec = measure_speech("customer", text) / len(words)
        for word_count in range(1, len(words) + 1):
            await self.pass_time(word_duration_sec)
            is_paused = word_count == len(words)
            partial_text = " ".join(words[:word_count])
            self._events.put_nowait(PartialUtterance(partial_text, is_paused, start_sec))
        await self.pass_time(END_OF_TURN_SEC)
        self._events.put_nowait(Utterance(text, start_sec))

    async def _play_handover(self) -> None:
        for speaker, text in HANDOVER_LINES:
            line = self._start_line(speaker, text)
            await self.pass_time(line.end_sec - line.start_sec + TURN_GAP_SEC)
        self.end_call()
