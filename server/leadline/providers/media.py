"""Interface between a telephony adapter, which carries audio, and the turn-taking loop."""

from dataclasses import dataclass
from typing import Protocol

SAMPLE_RATE_HZ = 8000
FRAME_DURATION_MS = 20
FRAME_SIZE_BYTES = SAMPLE_RATE_HZ * FRAME_DURATION_MS // 1000 * 2


@dataclass(frozen=True, slots=True)
class AudioFrame:
    """FRAME_SIZE_BYTES of the customer's audio as mono, signed 16-bit little-endian PCM."""

    pcm: bytes


@dataclass(frozen=True, slots=True)
class KeypadDigit:
    digit: str


class MediaStream(Protocol):
    async def receive_input(self) -> AudioFrame | KeypadDigit | None:
        """Return the next input from the customer, or None once the stream has ended."""

    async def send_audio(self, pcm: bytes) -> None:
        """Queue `pcm`, of any length and in AudioFrame's format, for playback in real time."""

    async def wait_for_playback(self) -> None:
        """Return when the queued audio has played, was flushed, or the stream has ended."""

    async def flush_audio(self) -> None:
        """Discard queued audio that has not played."""
