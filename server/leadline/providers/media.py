"""Interface between a telephony adapter, which carries audio, and the turn-taking loop."""

from collections.abc import Callable
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Protocol

from leadline.providers.telephony import CallConnection

SAMPLE_RATE_HZ = 8000
SAMPLE_WIDTH_BYTES = 2
FRAME_DURATION_MS = 20
FRAME_SIZE_BYTES = SAMPLE_RATE_HZ * FRAME_DURATION_MS // 1000 * SAMPLE_WIDTH_BYTES


@dataclass(frozen=True, slots=True)
class AudioFrame:
    """FRAME_SIZE_BYTES of the customer's audio as mono, signed 16-bit little-endian PCM."""

    pcm: bytes


@dataclass(frozen=True, slots=True)
class KeypadDigit:
    digit: str


class MediaStream(Protocol):
    async def receive_input(self) -> AudioFrame | KeypadDigit | None:
        """Return the next input from the customer, or None once the call has ended.

        Frames keep arriving, as silence, while the network sends none. After an accepted transfer
        nothing arrives until the call ends.
        """

    async def send_audio(self, pcm: bytes) -> None:
        """Queue `pcm`, of any length and in AudioFrame's format, for playback in real time."""

    async def wait_for_playback(self) -> None:
        """Return when the queued audio has played, was flushed, or the stream has ended."""

    async def flush_audio(self) -> None:
        """Discard queued audio that has not played, and end a pause."""

    async def pause_playback(self) -> None:
        """Hold the queued audio until `resume_playback` or `flush_audio`."""

    async def resume_playback(self) -> None: ...


# Runs the turn-taking loop over an answered call's audio for the duration of the context.
ConnectionFactory = Callable[[MediaStream], AbstractAsyncContextManager[CallConnection]]
