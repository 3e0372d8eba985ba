from collections.abc import Callable
from contextlib import AbstractAsyncContextManager
from typing import Protocol

PartialHandler = Callable[[str], None]


class RecognitionStream(Protocol):
    """One speaker's audio, divided into turns. Every coroutine can raise ProviderError."""

    async def send_audio(self, pcm: bytes) -> None:
        """Add `pcm`, in AudioFrame's format, to the turn."""

    async def read_transcript(self) -> str:
        """Return the text of the whole turn so far. It may be cancelled, and more audio may follow.

        The caller sets the timeout.
        """

    def clear_turn(self) -> None:
        """Start the next turn. Call it only after `read_transcript` has covered all audio."""


class Recogniser(Protocol):
    def open_stream(
        self, on_partial: PartialHandler
    ) -> AbstractAsyncContextManager[RecognitionStream]:
        """A streaming server passes `on_partial` the provisional text of the turn so far."""

    async def close_connection(self) -> None: ...
