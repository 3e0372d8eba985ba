"""Interface for turning a finished recording into its transcript."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import IO, Literal, Protocol


@dataclass(frozen=True)
class SpokenLine:
    at_sec: int
    speaker: Literal["agent", "customer", "rep"]
    text: str


@dataclass(frozen=True)
class Recording:
    """`live_lines` were heard during the call. `transfer_sec` is when a representative joined."""

    audio_file: IO[bytes]
    live_lines: Sequence[SpokenLine]
    transfer_sec: int | None = None


@dataclass(frozen=True)
class Transcript:
    """`highlights` add to those that the conversation engine derived."""

    lines: Sequence[SpokenLine]
    highlights: Sequence[str] = field(default_factory=tuple)


class SpeechProvider(Protocol):
    def transcribe_recording(self, recording: Recording) -> Transcript:
        """Return the whole call's lines in order, or raise ProviderError."""
