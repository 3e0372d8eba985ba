"""Hides a single failure of the recognition server, such as a dropped connection."""

import logging
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from leadline.providers.errors import ProviderError
from leadline.providers.recognition.interface import PartialHandler, Recogniser, RecognitionStream

logger = logging.getLogger(__name__)


class ReconnectingRecogniser:
    def __init__(self, recogniser: Recogniser) -> None:
        self._recogniser = recogniser

    @asynccontextmanager
    async def open_stream(self, on_partial: PartialHandler) -> AsyncIterator[RecognitionStream]:
        async with AsyncExitStack() as stack:
            stream = ReconnectingStream(self._recogniser, on_partial, stack)
            await stream.replace_connection()
            yield stream

    async def close_connection(self) -> None:
        await self._recogniser.close_connection()


class ReconnectingStream:
    """Keeps the turn's audio, so that `read_transcript` can send it again on a new connection."""

    def __init__(
        self, recogniser: Recogniser, on_partial: PartialHandler, stack: AsyncExitStack
    ) -> None:
        self._recogniser = recogniser
        self._on_partial = on_partial
        self._stack = stack
        self._stream: RecognitionStream | None = None
        self._turn_audio = bytearray()

    async def send_audio(self, pcm: bytes) -> None:
        self._turn_audio += pcm
        if stream := self._stream:
            try:
                await stream.send_audio(pcm)
            except ProviderError as error:
                self._drop_stream(stream, error)

    async def read_transcript(self) -> str:
        if stream := self._stream:
            try:
                return await stream.read_transcript()
            except ProviderError as error:
                self._drop_stream(stream, error)
        stream = await self.replace_connection()
        await stream.send_audio(bytes(self._turn_audio))
        return await stream.read_transcript()

    def clear_turn(self) -> None:
        self._turn_audio.clear()
        if self._stream:
            self._stream.clear_turn()

    async def replace_connection(self) -> RecognitionStream:
        await self._stack.aclose()
        connection = self._recogniser.open_stream(self._on_partial)
        self._stream = await self._stack.enter_async_context(connection)
        return self._stream

    def _drop_stream(self, stream: RecognitionStream, error: ProviderError) -> None:
        if stream is self._stream:
            logger.warning("Recognition failed and will be retried once: %s", error)
            self._stream = None
