"""Interface between the voice gateway and a telephone network. Vendor payloads stop at adapters."""

from collections.abc import Awaitable, Callable, Coroutine, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any, Protocol
from uuid import UUID


class DialResult(StrEnum):
    ANSWERED = "answered"
    NO_ANSWER = "no_answer"
    BUSY = "busy"
    INVALID_NUMBER = "invalid_number"
    PROVIDER_FAULT = "provider_fault"


class TransferResult(StrEnum):
    ACCEPTED = "accepted"
    DECLINED = "declined"
    NO_ANSWER = "no_answer"
    # The leg was answered and no key was pressed.
    VOICEMAIL = "voicemail"
    CALLER_HUNG_UP = "caller_hung_up"
    FAILED = "failed"


@dataclass(frozen=True)
class PartialUtterance:
    """The words of an unfinished turn.

    `is_paused` is true when the customer has gone quiet, so that `text` is likely to be the whole
    turn and a reply may be prepared. Only an Utterance commits a turn; the prepared reply is used
    if that Utterance has the same `text` and `start_sec`.
    """

    text: str
    is_paused: bool = False
    start_sec: float = 0.0


@dataclass(frozen=True)
class Utterance:
    """A finished turn. `start_sec` is its offset from the answer of the call."""

    text: str
    start_sec: float


@dataclass(frozen=True)
class KeyPress:
    digit: str


@dataclass(frozen=True)
class Silence:
    """No words arrived for the last `silence_timeout_sec` since either side spoke. It repeats."""


@dataclass(frozen=True)
class SpeechFault:
    """Recognition or synthesis failed. Speech passed to `prepare_speech` earlier still plays."""


@dataclass(frozen=True)
class HangUp:
    """The call has ended. Every later `receive_event` returns HangUp again."""


CallEvent = PartialUtterance | Utterance | KeyPress | Silence | SpeechFault | HangUp


@dataclass(frozen=True)
class PlayedSpeech:
    """What the customer heard. `latency_ms` maps each stage of the reply to its duration."""

    text: str
    start_sec: float
    was_interrupted: bool = False
    latency_ms: dict[str, int] = field(default_factory=dict)


class CallConnection(Protocol):
    """One answered call, as text."""

    async def receive_event(self) -> CallEvent: ...

    def prepare_speech(self, sentences: Sequence[str], *, voice: str) -> None:
        """Start synthesising `sentences` in the background, so that `speak_text` starts sooner."""

    async def speak_text(
        self,
        sentences: Sequence[str],
        *,
        voice: str,
        expected_reply: str,
        silence_timeout_sec: float = 7,
        interruptible: bool = True,
    ) -> PlayedSpeech:
        """Play `sentences` and return when they end, are interrupted, or the call ends.

        `expected_reply` is the engine's kind of expected reply; it tunes the end of the next turn.
        """


@dataclass(frozen=True)
class InboundCall:
    """A call that is ringing. `from_number` is empty when the caller withholds it."""

    call_id: UUID
    from_number: str
    to_number: str


@dataclass(frozen=True)
class TextMessage:
    """A text sent to one of the trunk's numbers. A number that is not known is empty."""

    from_number: str
    to_number: str
    text: str = field(repr=False)


AnswerHandler = Callable[[UUID, CallConnection], Awaitable[None]]
InboundHandler = Callable[[InboundCall], Awaitable[bool]]
TextHandler = Callable[[TextMessage], Coroutine[Any, Any, None]]


class TelephonyProvider(Protocol):
    """Every operation names a call by Leadline's ID, so it can be found again after a restart."""

    def register_answer_handler(self, handler: AnswerHandler) -> None:
        """Run `handler` in a task of its own for each answered call, outbound or inbound."""

    def register_inbound_handler(self, handler: InboundHandler) -> None:
        """Ask `handler` about each inbound call. True answers it and False rejects it."""

    def register_text_handler(self, handler: TextHandler) -> None:
        """Run `handler` in a task of its own for each text message that arrives."""

    async def open_connection(self) -> None: ...

    async def close_connection(self) -> None: ...

    async def place_call(self, *, call_id: UUID, from_number: str, to_number: str) -> DialResult:
        """Dial once, and return when the call is answered or has failed."""

    async def transfer_call(
        self, *, call_id: UUID, to_number: str, briefing: str, voice: str
    ) -> TransferResult:
        """Ring `to_number` for 20 seconds, speak `briefing`, and join both people on keypad 1.

        After ACCEPTED the connection yields HangUp when the two people have finished.
        """

    async def hang_up_call(self, call_id: UUID) -> None:
        """End every leg of the call. An unknown or ended `call_id` is not an error."""

    async def list_active_call_ids(self) -> set[UUID]: ...

    async def discard_recording(self, call_id: UUID) -> None:
        """Stop recording, if it still runs, and delete the provider's copy."""

    async def get_recording_url(self, call_id: UUID) -> str | None:
        """Return a file: URL of the ended call's recording, or None when there is none.

        The recording is a stereo WAV that starts at the answer. The left track is the customer;
        the right track is the agent and, after a transfer, the representative.
        """
