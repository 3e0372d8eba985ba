"""A telephone line and speech engines that follow the event loop's clock."""

import asyncio
from collections import deque
from contextlib import asynccontextmanager

from benchmarks.voice.speech import SILENT_FRAME, VOICED_FRAME
from leadline.providers.errors import ProviderError
from leadline.providers.media import FRAME_DURATION_MS, FRAME_SIZE_BYTES, AudioFrame, KeypadDigit

RECOGNITION_SEC = 0.15
SYNTHESIS_SEC = 0.1
AGENT_WORD_MS = 300


class FakeMedia:
    """Each 20 ms it delivers a frame of the customer's and plays a frame of the agent's."""

    def __init__(self):
        self.customer_frames = deque()
        self.inputs = asyncio.Queue()
        self.queued_ms = 0
        self.played_ms = 0
        self.is_paused = False
        self.is_drained = asyncio.Event()
        self.is_drained.set()

    async def run_clock(self):
        while True:
            await asyncio.sleep(FRAME_DURATION_MS / 1000)
            frame = self.customer_frames.popleft() if self.customer_frames else SILENT_FRAME
            self.inputs.put_nowait(AudioFrame(frame))
            if self.queued_ms and not self.is_paused:
                self.queued_ms -= FRAME_DURATION_MS
                self.played_ms += FRAME_DURATION_MS
                if not self.queued_ms:
                    self.is_drained.set()

    def press_key(self, digit):
        self.inputs.put_nowait(KeypadDigit(digit))

    def hang_up(self):
        self.inputs.put_nowait(None)

    async def receive_input(self):
        return await self.inputs.get()

    async def send_audio(self, pcm):
        self.queued_ms += len(pcm) // FRAME_SIZE_BYTES * FRAME_DURATION_MS
        self.is_drained.clear()

    async def wait_for_playback(self):
        await self.is_drained.wait()

    async def flush_audio(self):
        self.queued_ms, self.is_paused = 0, False
        self.is_drained.set()

    async def pause_playback(self):
        self.is_paused = True

    async def resume_playback(self):
        self.is_paused = False


class FakeEngine:
    """`failure` is None, "error" or "hang"."""

    failure = None

    async def simulate_request(self, duration_sec):
        if self.failure == "error":
            raise ProviderError("The engine is down")
        await asyncio.sleep(3600 if self.failure == "hang" else duration_sec)


class FakeRecogniser(FakeEngine):
    """Transcribes a turn as the `phrases` that the test has added since the last one."""

    def __init__(self):
        self.phrases = []
        self.received_byte_count = 0

    @asynccontextmanager
    async def open_stream(self, on_partial):
        await self.simulate_request(0)
        self.on_partial = on_partial
        yield self

    async def send_audio(self, pcm):
        self.received_byte_count += len(pcm)

    async def read_transcript(self):
        text = " ".join(filter(None, self.phrases))
        await self.simulate_request(RECOGNITION_SEC)
        return text

    def clear_turn(self):
        self.phrases.clear()


class FakeSynthesiser(FakeEngine):
    def __init__(self):
        self.texts = []

    async def stream_speech(self, text, *, voice):
        self.texts.append(text)
        await self.simulate_request(SYNTHESIS_SEC)
        for _ in text.split():
            yield VOICED_FRAME * (AGENT_WORD_MS // FRAME_DURATION_MS)
