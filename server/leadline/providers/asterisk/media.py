"""MediaStream over a chan_websocket connection that carries 8 kHz signed linear PCM."""

import asyncio
import json
import logging
from collections import deque
from contextlib import suppress

from websockets.asyncio.client import ClientConnection
from websockets.exceptions import ConnectionClosed

from leadline.providers.media import FRAME_DURATION_MS, FRAME_SIZE_BYTES, AudioFrame, KeypadDigit

logger = logging.getLogger(__name__)

MAX_MESSAGE_BYTES = 50 * FRAME_SIZE_BYTES
# Asterisk drops audio past 1,000 queued frames, and its MEDIA_XOFF at 900 arrives too late for a
# burst. Each message is followed by a mark, and at most this many marks are outstanding.
MAX_UNPLAYED_MESSAGE_COUNT = 10
GAP_CHECK_FRAME_COUNT = 5
GAP_CHECK_INTERVAL_SEC = GAP_CHECK_FRAME_COUNT * FRAME_DURATION_MS / 1000
SILENT_FRAME = AudioFrame(bytes(FRAME_SIZE_BYTES))


class AsteriskMediaStream:
    """Input is delivered between `start_input` and `stop_input`, and ends at `close_stream`.

    `disconnected` is set when the socket closes. That alone does not end the stream, because a
    transferred call continues without it.
    """

    def __init__(self, socket: ClientConnection) -> None:
        self.disconnected = asyncio.Event()
        self._socket = socket

        self._inputs: asyncio.Queue[AudioFrame | KeypadDigit | None] = asyncio.Queue()
        self._partial_frame = b""
        self._idle_check_count = 0
        self._gap_timer: asyncio.TimerHandle | None = None

        self._outgoing_messages: asyncio.Queue[bytes | str] = asyncio.Queue()
        self._unsent_audio = bytearray()
        self._unplayed_marks: deque[int] = deque()
        self._last_mark = 0
        self._playback_waiters: list[asyncio.Future[None]] = []

        self._tasks = [
            asyncio.create_task(self._read_messages()),
            asyncio.create_task(self._write_messages()),
        ]

    def start_input(self) -> None:
        self._gap_timer = asyncio.get_running_loop().call_later(
            GAP_CHECK_INTERVAL_SEC, self._fill_gap
        )

    def stop_input(self) -> None:
        if self._gap_timer is not None:
            self._gap_timer.cancel()
            self._gap_timer = None

    async def close_stream(self) -> None:
        self.stop_input()
        self._inputs.put_nowait(None)
        await self._socket.close()
        await asyncio.wait(self._tasks)

    async def receive_input(self) -> AudioFrame | KeypadDigit | None:
        received_input = await self._inputs.get()
        if received_input is None:
            self._inputs.put_nowait(None)
        return received_input

    async def send_audio(self, pcm: bytes) -> None:
        if not self.disconnected.is_set():
            self._unsent_audio += pcm
            self._send_whole_frames()

    async def wait_for_playback(self) -> None:
        # Asterisk drops a partial frame.
        await self.send_audio(bytes(-len(self._unsent_audio) % FRAME_SIZE_BYTES))
        if self._unplayed_marks:
            waiter = asyncio.get_running_loop().create_future()
            self._playback_waiters.append(waiter)
            await waiter

    async def flush_audio(self) -> None:
        self._send_command("FLUSH_MEDIA")
        self._send_command("CONTINUE_MEDIA")
        # The flush also discards the marks, so they will never be reported.
        self._discard_playback()

    async def pause_playback(self) -> None:
        self._send_command("PAUSE_MEDIA")

    async def resume_playback(self) -> None:
        self._send_command("CONTINUE_MEDIA")

    async def _read_messages(self) -> None:
        try:
            with suppress(ConnectionClosed):
                async for message in self._socket:
                    if isinstance(message, bytes):
                        self._handle_audio(message)
                    else:
                        self._handle_event(json.loads(message))
        finally:
            self.disconnected.set()
            self._discard_playback()
            self._tasks[1].cancel()

    async def _write_messages(self) -> None:
        with suppress(ConnectionClosed):
            while True:
                await self._socket.send(await self._outgoing_messages.get())

    def _handle_audio(self, pcm: bytes) -> None:
        if self._gap_timer is None:
            return
        self._idle_check_count = 0
        # A carrier may send packets of 10 or 30 ms.
        pcm = self._partial_frame + pcm
        while len(pcm) >= FRAME_SIZE_BYTES:
            self._inputs.put_nowait(AudioFrame(pcm[:FRAME_SIZE_BYTES]))
            pcm = pcm[FRAME_SIZE_BYTES:]
        self._partial_frame = pcm

    def _handle_event(self, event: dict[str, str]) -> None:
        match event["event"]:
            case "DTMF_END" if self._gap_timer is not None:
                self._inputs.put_nowait(KeypadDigit(event["digit"]))
            case "MEDIA_MARK_PROCESSED":
                while self._unplayed_marks and self._unplayed_marks[0] <= int(
                    event["correlation_id"]
                ):
                    self._unplayed_marks.popleft()
                self._send_whole_frames()
                if not self._unplayed_marks:
                    self._release_waiters()
            case "ERROR":
                logger.error("chan_websocket refused a command: %s", event["error_text"])

    def _fill_gap(self) -> None:
        """Supply the silence that a carrier with silence suppression leaves out.

        One idle check can be a stall of the event loop, so filling starts at the second.
        """
        if self._idle_check_count >= 2:
            interval_count = 2 if self._idle_check_count == 2 else 1
            for _ in range(interval_count * GAP_CHECK_FRAME_COUNT):
                self._inputs.put_nowait(SILENT_FRAME)
        self._idle_check_count += 1
        self.start_input()

    def _send_whole_frames(self) -> None:
        while (
            len(self._unsent_audio) >= FRAME_SIZE_BYTES
            and len(self._unplayed_marks) < MAX_UNPLAYED_MESSAGE_COUNT
        ):
            size = min(len(self._unsent_audio), MAX_MESSAGE_BYTES)
            size -= size % FRAME_SIZE_BYTES
            self._outgoing_messages.put_nowait(bytes(self._unsent_audio[:size]))
            del self._unsent_audio[:size]
            self._last_mark += 1
            self._unplayed_marks.append(self._last_mark)
            self._send_command("MARK_MEDIA", correlation_id=str(self._last_mark))

    def _send_command(self, command: str, **parameters: str) -> None:
        self._outgoing_messages.put_nowait(json.dumps({"command": command, **parameters}))

    def _discard_playback(self) -> None:
        self._unsent_audio.clear()
        self._unplayed_marks.clear()
        self._release_waiters()

    def _release_waiters(self) -> None:
        for waiter in self._playback_waiters:
            if not waiter.done():
                waiter.set_result(None)
        self._playback_waiters.clear()
