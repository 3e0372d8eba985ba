"""Streaming recognition. The server sends one reply to every message except the configuration."""

import asyncio
import json
from collections import deque
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager, suppress

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed, WebSocketException

from leadline.providers.errors import ProviderError
from leadline.providers.media import FRAME_SIZE_BYTES, SAMPLE_RATE_HZ
from leadline.providers.recognition.interface import PartialHandler, RecognitionStream

# A server started with VOSK_ALTERNATIVES would otherwise reply with a list instead of "text".
CONFIGURATION_MESSAGE = json.dumps(
    {"config": {"sample_rate": SAMPLE_RATE_HZ, "max_alternatives": 0}}
)
# The large English model transcribes a sound without words as this.
NOISE_TRANSCRIPT = "the"
# The server compares this as an exact string, including the spaces.
RESET_MESSAGE = '{"reset" : 1}'
MESSAGE_SIZE_BYTES = 10 * FRAME_SIZE_BYTES
OPEN_TIMEOUT_SEC = 3
CLOSE_TIMEOUT_SEC = 1


class VoskRecogniser:
    def __init__(self, *, url: str, headers: Mapping[str, str]) -> None:
        self._url = url
        self._headers = headers

    @asynccontextmanager
    async def open_stream(self, on_partial: PartialHandler) -> AsyncIterator[RecognitionStream]:
        try:
            socket = await connect(
                self._url,
                additional_headers=self._headers,
                compression=None,
                open_timeout=OPEN_TIMEOUT_SEC,
                close_timeout=CLOSE_TIMEOUT_SEC,
            )
            await socket.send(CONFIGURATION_MESSAGE)
        except (OSError, WebSocketException) as error:
            raise ProviderError(f"The recognition server is unreachable: {error!r}") from error
        stream = VoskStream(socket, on_partial)
        reader = asyncio.create_task(stream.read_replies())
        try:
            yield stream
        finally:
            reader.cancel()
            await socket.close()

    async def close_connection(self) -> None:
        """Each stream closes its own socket."""


class VoskStream:
    def __init__(self, socket: ClientConnection, on_partial: PartialHandler) -> None:
        self._socket = socket
        self._on_partial = on_partial
        self._unsent_audio = b""
        self._segments: list[str] = []
        # One entry for each unanswered message: a future for a reset, and None for audio.
        self._reply_waiters: deque[asyncio.Future[str] | None] = deque()

    async def send_audio(self, pcm: bytes) -> None:
        self._unsent_audio += pcm
        if len(self._unsent_audio) >= MESSAGE_SIZE_BYTES:
            await self._flush_audio()

    async def read_transcript(self) -> str:
        await self._flush_audio()
        waiter: asyncio.Future[str] = asyncio.get_running_loop().create_future()
        try:
            await self._send_message(RESET_MESSAGE, waiter)
            return await waiter
        finally:
            waiter.cancel()

    def clear_turn(self) -> None:
        self._segments.clear()

    async def read_replies(self) -> None:
        # An invalid reply ends the stream like a lost connection.
        with suppress(ConnectionClosed, ValueError, LookupError, TypeError):
            async for message in self._socket:
                self._handle_reply(json.loads(message))
        await self._socket.close()
        for waiter in self._reply_waiters:
            if waiter and not waiter.done():
                waiter.set_exception(ProviderError("The recognition server sent no transcript"))

    def _handle_reply(self, reply: dict[str, str]) -> None:
        if "partial" in reply:
            words = [*self._segments, reply["partial"]]
        else:
            # The server also ends a segment by itself, in reply to audio.
            self._segments.append(reply["text"])
            words = self._segments
        text = " ".join(filter(None, words))
        if set(text.split()) == {NOISE_TRANSCRIPT}:
            text = ""
        waiter = self._reply_waiters.popleft()
        if waiter is None:
            self._on_partial(text)
        elif not waiter.done():
            waiter.set_result(text)

    async def _flush_audio(self) -> None:
        pcm, self._unsent_audio = self._unsent_audio, b""
        if pcm:
            await self._send_message(pcm, None)

    async def _send_message(self, message: bytes | str, waiter: asyncio.Future[str] | None) -> None:
        self._reply_waiters.append(waiter)
        try:
            await self._socket.send(message)
        except ConnectionClosed as error:
            raise ProviderError("The recognition server closed the connection") from error
