"""Inputs of the engine: what the customer did, and the results of its requests."""

from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class CallAnswered:
    """The line is open and the agent should speak first."""


@dataclass(frozen=True)
class Utterance:
    """One customer turn. `at_second` is its start in the recording.

    `is_prompt_heard` is False if the customer cut the agent off before its latest question.
    """

    text: str
    at_second: int = 0
    is_prompt_heard: bool = True


@dataclass(frozen=True)
class KeyPressed:
    digit: str
    at_second: int = 0


@dataclass(frozen=True)
class SilenceElapsed:
    """The customer said nothing for `Expectation.silence_timeout_seconds`."""


@dataclass(frozen=True)
class DurationLimitReached:
    pass


@dataclass(frozen=True)
class SpeechFailed:
    """Recognition or synthesis stopped working. The reply uses only fixed prompts."""


@dataclass(frozen=True)
class FreeSlotsFound:
    slots: tuple[datetime, ...]


@dataclass(frozen=True)
class MeetingBooked:
    representative_name: str = ""


@dataclass(frozen=True)
class BookingRefused:
    """The slot was taken, or is otherwise no longer bookable."""


@dataclass(frozen=True)
class RepresentativeFound:
    pass


@dataclass(frozen=True)
class NoRepresentativeFound:
    pass


@dataclass(frozen=True)
class TransferAccepted:
    pass


@dataclass(frozen=True)
class TransferFailed:
    """Nobody accepted: no answer, declined, voicemail or a provider fault."""


@dataclass(frozen=True)
class CallbackScheduled:
    """`at` is the time after rolling forward to the calling window, or None if none is set."""

    at: datetime | None


ActionResult = (
    FreeSlotsFound
    | MeetingBooked
    | BookingRefused
    | RepresentativeFound
    | NoRepresentativeFound
    | TransferAccepted
    | TransferFailed
    | CallbackScheduled
)
LineEvent = CallAnswered | KeyPressed | SilenceElapsed | DurationLimitReached | SpeechFailed
Event = Utterance | LineEvent | ActionResult
