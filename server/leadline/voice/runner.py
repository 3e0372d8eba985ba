"""Holds one conversation: passes the line's events to the dialogue until the call ends."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass

from django.conf import settings

from leadline.calls.lifecycle import CallEnding
from leadline.calls.models import CallStatus, Speaker
from leadline.conversation import events
from leadline.conversation.actions import Outcome
from leadline.conversation.highlights import build_highlights
from leadline.conversation.prompts import build_opening, list_fault_prompts, list_fixed_prompts
from leadline.conversation.state import Topic
from leadline.providers import telephony
from leadline.providers.language_model import LanguageModel
from leadline.voice.call_setup import CallSetup
from leadline.voice.database import Database, WriteQueue
from leadline.voice.dialogue import PendingKnowledge, PreparedTurn
from leadline.voice.executor import CallExecutor
from leadline.voice.live_transcript import LiveTranscript
from leadline.voice.playback import Playback

# On an outbound call the agent first listens, to tell a person from voicemail or screening.
GREETING_WAIT_SEC = 2


@dataclass(frozen=True)
class Speculation:
    """A reply that is prepared while it is not yet certain that the customer has finished."""

    utterance: events.Utterance
    task: asyncio.Task[PreparedTurn]

    def discard(self) -> None:
        if not self.task.cancel() and not self.task.cancelled() and not self.task.exception():
            self.task.result().discard()


class CallRunner:
    def __init__(
        self,
        setup: CallSetup,
        connection: telephony.CallConnection,
        *,
        provider: telephony.TelephonyProvider,
        database: Database,
        writes: WriteQueue,
        knowledge: PendingKnowledge | None = None,
        language_model: LanguageModel | None = None,
    ) -> None:
        self.transcript = LiveTranscript(setup.call, database)
        self._setup = setup
        self._connection = connection
        self._playback = Playback(
            connection, self.transcript, setup.voice, build_opening(setup.configuration).statements
        )
        self._executor = CallExecutor(
            setup,
            provider=provider,
            database=database,
            writes=writes,
            transcript=self.transcript,
            playback=self._playback,
            knowledge=knowledge,
            language_model=language_model,
        )
        self.dialogue = self._executor.dialogue
        self._events: asyncio.Queue[telephony.CallEvent | events.LineEvent] = asyncio.Queue()
        self._speculation: Speculation | None = None
        self._greeting_timer: asyncio.TimerHandle | None = None
        self._has_speech_fault = False

    async def run_conversation(self, *, on_transfer: Callable[[], None]) -> None:
        """Return when the customer has hung up, or the agent has finished its goodbye."""
        self._prepare_prompts()
        self._start_greeting_timer()
        duration_timer = asyncio.get_running_loop().call_later(
            settings.CALL_DURATION_LIMIT_SEC, self._events.put_nowait, events.DurationLimitReached()
        )
        try:
            async with asyncio.TaskGroup() as tasks:
                reader = tasks.create_task(self._read_events())
                player = tasks.create_task(self._playback.play_sentences())
                await self._handle_events()
                if self.dialogue.result.outcome == Outcome.TRANSFERRED:
                    on_transfer()
                    await reader
                await self._playback.wait_until_idle()
                reader.cancel()
                player.cancel()
        finally:
            duration_timer.cancel()
            self._discard_speculation()

    def build_ending(self) -> CallEnding:
        result, state = self.dialogue.result, self.dialogue.state
        # After a speech fault the customer may have spoken unheard, so it is not "no answer".
        is_answered = result.is_contact or self._has_speech_fault
        return CallEnding(
            status=CallStatus.COMPLETED if is_answered else CallStatus.NO_ANSWER,
            outcome=result.outcome,
            is_finished=result.is_finished,
            has_callback=state.callback is not None and state.topic == Topic.ENDED,
            highlights=build_highlights(self.dialogue.configuration, state),
        )

    def _prepare_prompts(self) -> None:
        configuration = self._setup.configuration
        prompts = [
            *build_opening(configuration).statements,
            *list_fault_prompts(),
            *list_fixed_prompts(configuration),
        ]
        self._connection.prepare_speech(list(dict.fromkeys(prompts)), voice=self._setup.voice)

    def _start_greeting_timer(self) -> None:
        """Have the agent speak first, unless more words arrive before the timer fires."""
        if self._greeting_timer:
            self._greeting_timer.cancel()
        delay_sec = 0 if self._setup.configuration.is_inbound else GREETING_WAIT_SEC
        self._greeting_timer = asyncio.get_running_loop().call_later(
            delay_sec, self._events.put_nowait, events.CallAnswered()
        )

    async def _read_events(self) -> None:
        """Runs beside the dialogue, so that words and a hang-up are noticed while it is busy."""
        while not self._executor.is_disconnected:
            event = await self._connection.receive_event()
            if isinstance(event, telephony.HangUp):
                break
            if isinstance(event, telephony.PartialUtterance):
                self.transcript.publish_partial(Speaker.CUSTOMER, event.text)
            self._events.put_nowait(event)
        self._executor.is_disconnected = True
        self._events.put_nowait(telephony.HangUp())

    async def _handle_events(self) -> None:
        """Words spoken during the goodbye are still handled, because they can be an opt-out."""
        while not (self.dialogue.is_ended and self._events.empty()):
            match await self._events.get():
                case telephony.HangUp():
                    return
                case telephony.PartialUtterance() as partial_utterance:
                    self._handle_partial(partial_utterance)
                case telephony.Utterance(text, start_sec):
                    self.transcript.add_line(Speaker.CUSTOMER, text, start_sec=start_sec)
                    await self._commit_event(self._create_utterance(text, start_sec))
                case telephony.KeyPress(digit):
                    at_second = self.transcript.get_elapsed_sec()
                    await self._commit_event(events.KeyPressed(digit, at_second))
                # A silence that has a reply waiting was the agent's own.
                case telephony.Silence() if self._playback.is_idle:
                    await self._commit_event(events.SilenceElapsed())
                case telephony.SpeechFault() if not self._has_speech_fault:
                    self._has_speech_fault = True
                    await self._commit_event(events.SpeechFailed())
                case events.CallAnswered() if self.dialogue.state.topic == Topic.CONNECTING:
                    await self._commit_event(events.CallAnswered())
                case events.DurationLimitReached():
                    await self._commit_event(events.DurationLimitReached())

    def _handle_partial(self, partial_utterance: telephony.PartialUtterance) -> None:
        if self.dialogue.state.topic == Topic.CONNECTING:
            self._start_greeting_timer()
        utterance = self._create_utterance(partial_utterance.text, partial_utterance.start_sec)
        if self._speculation and self._speculation.utterance == utterance:
            return
        self._discard_speculation()
        if partial_utterance.is_paused and utterance.text:
            task = asyncio.create_task(self._prepare_reply(utterance))
            self._speculation = Speculation(utterance, task)

    def _create_utterance(self, text: str, start_sec: float) -> events.Utterance:
        return events.Utterance(text, int(start_sec), self._playback.is_prompt_heard)

    async def _prepare_reply(self, utterance: events.Utterance) -> PreparedTurn:
        turn = await self.dialogue.prepare_turn(utterance)
        self._connection.prepare_speech(turn.sentences, voice=self._setup.voice)
        return turn

    async def _commit_event(self, event: events.Utterance | events.LineEvent) -> None:
        if self._speculation and self._speculation.utterance == event:
            turn = await self._speculation.task
            self._speculation = None
        else:
            self._discard_speculation()
            turn = await self.dialogue.prepare_turn(event)
        if turn.sentences:
            self._playback.start_turn()
        await self.dialogue.commit_turn(turn)

    def _discard_speculation(self) -> None:
        if self._speculation:
            self._speculation.discard()
            self._speculation = None
