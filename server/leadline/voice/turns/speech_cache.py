"""Synthesised sentences, shared by all of a gateway's calls."""

import asyncio
import heapq
import itertools
from collections import OrderedDict
from collections.abc import Sequence
from weakref import WeakValueDictionary

from leadline.providers.errors import ProviderError
from leadline.providers.synthesis import Synthesiser

# About 70 minutes of speech. The fixed prompts of one voice take about 10 minutes.
MAX_CACHE_BYTES = 64 * 1024 * 1024
# Low, so that the synthesiser has capacity left for replies that a customer is waiting for.
BACKGROUND_CONCURRENCY = 2
CHUNK_TIMEOUT_SEC = 3


class Clip:
    """One sentence's audio, which can be read while it is still being synthesised."""

    def __init__(self, text: str, voice: str) -> None:
        self.text = text
        self.voice = voice
        self.pcm = bytearray()
        self.is_started = False
        self.is_complete = False
        self.error: Exception | None = None
        self.changed = asyncio.Event()

    async def read_audio(self, offset: int) -> bytes:
        """Return the audio after `offset`, which is empty at the end, or raise ProviderError."""
        while len(self.pcm) == offset and not self.is_complete:
            if self.error:
                raise ProviderError(f"Synthesis failed: {self.error!r}")
            self.changed.clear()
            await self.changed.wait()
        return bytes(self.pcm[offset:])


class SpeechCache:
    """Keeps the most recently used clips up to `max_bytes`, and any clip that a call holds."""

    def __init__(self, synthesiser: Synthesiser, *, max_bytes: int = MAX_CACHE_BYTES) -> None:
        self._synthesiser = synthesiser
        self._max_bytes = max_bytes
        self._clips: WeakValueDictionary[tuple[str, str], Clip] = WeakValueDictionary()
        self._recent_clips: OrderedDict[Clip, None] = OrderedDict()
        self._size_bytes = 0
        self._backlog: list[tuple[int, int, Clip]] = []
        self._sequence_numbers = itertools.count()
        self._tasks: set[asyncio.Task[None]] = set()

    def start_clips(self, sentences: Sequence[str], voice: str) -> list[Clip]:
        """Return a clip for each sentence, and start synthesising the missing ones at once."""
        clips = [self._get_clip(sentence, voice) for sentence in sentences]
        for clip in clips:
            self._start_synthesis(clip)
        return clips

    def queue_clips(self, sentences: Sequence[str], voice: str) -> list[Clip]:
        """Like `start_clips`, in the background. Every call's first sentences come first."""
        clips = [self._get_clip(sentence, voice) for sentence in sentences]
        for index, clip in enumerate(clips):
            if not clip.is_started:
                heapq.heappush(self._backlog, (index, next(self._sequence_numbers), clip))
        self._start_backlog()
        return clips

    def _get_clip(self, text: str, voice: str) -> Clip:
        clip = self._clips.get((text, voice))
        if clip is None or clip.error:
            clip = self._clips[text, voice] = Clip(text, voice)
        elif clip.is_complete:
            self._mark_as_recent(clip)
        return clip

    def _mark_as_recent(self, clip: Clip) -> None:
        if clip not in self._recent_clips:
            self._recent_clips[clip] = None
            self._size_bytes += len(clip.pcm)
        self._recent_clips.move_to_end(clip)
        while self._size_bytes > self._max_bytes:
            evicted_clip, _ = self._recent_clips.popitem(last=False)
            self._size_bytes -= len(evicted_clip.pcm)

    def _start_backlog(self) -> None:
        while self._backlog and len(self._tasks) < BACKGROUND_CONCURRENCY:
            self._start_synthesis(heapq.heappop(self._backlog)[-1])

    def _start_synthesis(self, clip: Clip) -> None:
        if not clip.is_started:
            clip.is_started = True
            task = asyncio.create_task(self._synthesise_clip(clip))
            self._tasks.add(task)
            task.add_done_callback(self._handle_task_end)

    def _handle_task_end(self, task: asyncio.Task[None]) -> None:
        self._tasks.discard(task)
        if not task.cancelled():
            self._start_backlog()

    async def _synthesise_clip(self, clip: Clip) -> None:
        try:
            async with asyncio.timeout(CHUNK_TIMEOUT_SEC) as timeout:
                async for chunk in self._synthesiser.stream_speech(clip.text, voice=clip.voice):
                    timeout.reschedule(asyncio.get_running_loop().time() + CHUNK_TIMEOUT_SEC)
                    clip.pcm += chunk
                    clip.changed.set()
        except Exception as error:
            # The call that plays the clip reports the error.
            clip.error = error
        else:
            clip.is_complete = True
            self._mark_as_recent(clip)
        clip.changed.set()
