"""The CallConnection of a real call: text for the runner on one side, audio on the other."""

import asyncio
import logging
import wave
from collections.abc import AsyncIterator, Sequence
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from functools import partial
from pathlib import Path

from leadline.conversation.state import SILENCE_TIMEOUT_SECONDS, ReplyKind
from leadline.providers import telephony
from leadline.providers.errors import ProviderError
from leadline.providers.media import ConnectionFactory, KeypadDigit, MediaStream
from leadline.providers.recognition import Recogniser, create_recogniser
from leadline.providers.synthesis import Synthesiser
from leadline.voice.turns.agent_turn import AgentTurn
from leadline.voice.turns.customer_turn import CustomerTurn
from leadline.voice.turns.listener import Listener
from leadline.voice.turns.speech_cache import Clip, SpeechCache

logger = logging.getLogger(__name__)

# Spoken by flite's "slt" voice. It plays if synthesis failed before the apology was prepared.
APOLOGY_PATH = Path(__file__).with_name("turns") / "apology.wav"
APOLOGY_TEXT = "I'm sorry, I'm having a technical problem."
# How long the call is held for a sentence that the customer began during the goodbye.
LAST_TURN_TIMEOUT_SEC = 4


def create_connection_factory(synthesiser: Synthesiser) -> ConnectionFactory:
    """Raise ImproperlyConfigured, naming the variable, when recognition is not configured."""
    return partial(open_connection, recogniser=create_recogniser(), cache=SpeechCache(synthesiser))


@asynccontextmanager
async def open_connection(
    media: MediaStream, *, recogniser: Recogniser, cache: SpeechCache
) -> AsyncIterator[telephony.CallConnection]:
    connection = AudioConnection(media, cache)
    task = asyncio.create_task(connection.read_media(recogniser))
    try:
        yield connection
    finally:
        task.cancel()
        await asyncio.wait([task])
        if not task.cancelled():
            task.result()


class AudioConnection:
    def __init__(self, media: MediaStream, cache: SpeechCache) -> None:
        self._media = media
        self._cache = cache
        self._get_time = asyncio.get_running_loop().time
        self._answer_time = self._get_time()
        self._events: asyncio.Queue[telephony.CallEvent] = asyncio.Queue()
        self._listener = Listener(
            answer_time=self._answer_time, on_event=self._add_event, on_error=self._report_fault
        )
        self._is_line_finished = asyncio.Event()
        self._prompts: list[Clip] = []
        self._silence_timeout_sec: float = SILENCE_TIMEOUT_SECONDS
        self._last_activity_time = self._answer_time
        self._has_fault = False
        self._is_apology_due = False
        self._is_ended = False

    async def receive_event(self) -> telephony.CallEvent:
        if self._is_ended and self._events.empty():
            return telephony.HangUp()
        event = await self._events.get()
        # The runner learns how much of a line was heard before it gets the words that cut it off.
        if (agent_turn := self._listener.agent_turn) and agent_turn.was_interrupted:
            await self._is_line_finished.wait()
        return event

    def prepare_speech(self, sentences: Sequence[str], *, voice: str) -> None:
        """The first batch is the call's prompts, which are held for it. Later ones are urgent."""
        if self._prompts:
            self._cache.start_clips(sentences, voice)
        else:
            self._prompts = self._cache.queue_clips(sentences, voice)

    async def speak_text(
        self,
        sentences: Sequence[str],
        *,
        voice: str,
        expected_reply: str,
        silence_timeout_sec: float = SILENCE_TIMEOUT_SECONDS,
        interruptible: bool = True,
    ) -> telephony.PlayedSpeech:
        request_time = self._get_time()
        if self._is_ended or not sentences:
            return telephony.PlayedSpeech("", request_time - self._answer_time)
        listener = self._listener
        listener.expected_reply = expected_reply
        self._silence_timeout_sec = silence_timeout_sec
        customer_turn, listener.committed_turn = listener.committed_turn, None
        is_apology_due, self._is_apology_due = self._is_apology_due, False

        turn = await self._play_clips(self._cache.start_clips(sentences, voice), interruptible)
        if turn.error:
            self._report_fault(turn.error)
            if is_apology_due and turn.first_audio_time is None:
                turn = await self._play_clips([load_apology()], is_interruptible=False)
        if not interruptible:
            with suppress(TimeoutError):
                await asyncio.wait_for(listener.is_idle.wait(), LAST_TURN_TIMEOUT_SEC)
        return telephony.PlayedSpeech(
            turn.get_played_text(),
            (turn.first_audio_time or request_time) - self._answer_time,
            turn.was_interrupted,
            measure_latency_ms(customer_turn, request_time, turn.first_audio_time),
        )

    async def read_media(self, recogniser: Recogniser) -> None:
        """Run until the call ends. Keys and the hang-up are still reported after a fault."""
        listener = self._listener
        async with AsyncExitStack() as stack:
            try:
                stream = recogniser.open_stream(listener.handle_partial)
                listener.stream = await stack.enter_async_context(stream)
            except ProviderError as error:
                self._report_fault(error)
            finally:
                stack.push_async_callback(self._end_call)
            while media_input := await self._media.receive_input():
                if isinstance(media_input, KeypadDigit):
                    await self._handle_key(media_input.digit)
                else:
                    self._check_silence()
                    await listener.process_frame(media_input.pcm)
            await listener.finish_last_turn()

    async def _end_call(self) -> None:
        self._listener.stop_listening()
        self._is_ended = True
        self._events.put_nowait(telephony.HangUp())
        if self._listener.agent_turn:
            await self._listener.agent_turn.stop_playback()

    async def _play_clips(self, clips: Sequence[Clip], is_interruptible: bool) -> AgentTurn:
        turn = AgentTurn(self._media, clips, is_interruptible=is_interruptible)
        self._listener.agent_turn = turn
        self._is_line_finished.clear()
        try:
            # The customer may have started to speak again since the reply was requested.
            await self._listener.update_agent_turn()
            await turn.wait_until_finished()
        finally:
            self._listener.agent_turn = None
            self._is_line_finished.set()
            self._last_activity_time = self._get_time()
        return turn

    async def _handle_key(self, digit: str) -> None:
        agent_turn = self._listener.agent_turn
        if agent_turn and agent_turn.is_interruptible:
            await agent_turn.stop_playback()
        self._add_event(telephony.KeyPress(digit))

    def _check_silence(self) -> None:
        listener = self._listener
        if (
            self._get_time() - self._last_activity_time >= self._silence_timeout_sec
            and listener.agent_turn is None
            and listener.is_idle.is_set()
            and listener.expected_reply != ReplyKind.NONE
        ):
            # The next line is then a prompt, and has no reply latency.
            listener.committed_turn = None
            self._add_event(telephony.Silence())

    def _add_event(self, event: telephony.CallEvent) -> None:
        self._last_activity_time = self._get_time()
        self._events.put_nowait(event)

    def _report_fault(self, error: ProviderError) -> None:
        logger.warning("Speech failed during a call: %s", error)
        if not self._has_fault:
            self._has_fault = self._is_apology_due = True
            self._add_event(telephony.SpeechFault())


def load_apology() -> Clip:
    clip = Clip(APOLOGY_TEXT, voice="")
    with wave.open(str(APOLOGY_PATH)) as reader:
        clip.pcm += reader.readframes(reader.getnframes())
    clip.is_complete = True
    return clip


def measure_latency_ms(
    turn: CustomerTurn | None, request_time: float, first_audio_time: float | None
) -> dict[str, int]:
    """`total` is `endpoint` + `reply` + `synthesis`. `recognition` runs within `endpoint`."""
    if turn is None or first_audio_time is None:
        return {}
    durations_sec = {
        "recognition": turn.recognition_sec,
        "endpoint": turn.commit_time - turn.speech_end_time,
        "reply": request_time - turn.commit_time,
        "synthesis": first_audio_time - request_time,
        "total": first_audio_time - turn.speech_end_time,
    }
    return {stage: round(duration_sec * 1000) for stage, duration_sec in durations_sec.items()}
