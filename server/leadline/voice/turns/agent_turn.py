"""Plays one line of the agent's, and tracks how much of it the customer has heard."""

import asyncio
from collections.abc import Sequence

from leadline.providers.errors import ProviderError
from leadline.providers.media import SAMPLE_RATE_HZ, SAMPLE_WIDTH_BYTES, MediaStream
from leadline.voice.turns.speech_cache import Clip

BYTES_PER_SEC = SAMPLE_RATE_HZ * SAMPLE_WIDTH_BYTES
# People start to answer a question this long before it ends.
EARLY_ANSWER_SEC = 1.0


class AgentTurn:
    """`error` is set when a clip could not be synthesised. The clips before it still play."""

    def __init__(
        self, media: MediaStream, clips: Sequence[Clip], *, is_interruptible: bool
    ) -> None:
        self.is_interruptible = is_interruptible
        self.was_interrupted = False
        self.first_audio_time: float | None = None
        self.error: ProviderError | None = None
        self._media = media
        self._clips = clips
        self._get_time = asyncio.get_running_loop().time
        self._sent_sec = 0.0
        self._playback_end_time = 0.0
        self._pause_time: float | None = None
        self._is_unpaused = asyncio.Event()
        self._is_unpaused.set()
        self._task = asyncio.create_task(self._play_clips())

    @property
    def is_ending_question(self) -> bool:
        """Whether a "yes" that starts now is an answer, rather than a sign of attention."""
        return (
            all(clip.is_complete for clip in self._clips)
            and self._clips[-1].text.endswith("?")
            and self.first_audio_time is not None
            and self._get_unplayed_sec() <= EARLY_ANSWER_SEC
        )

    async def wait_until_finished(self) -> None:
        try:
            await asyncio.wait([self._task])
        finally:
            self._task.cancel()
        if not self._task.cancelled():
            self._task.result()

    async def pause_playback(self) -> None:
        if self.is_interruptible and self._pause_time is None and not self._task.done():
            self._pause_time = self._get_time()
            self._is_unpaused.clear()
            await self._media.pause_playback()

    async def resume_playback(self) -> None:
        if self._pause_time is not None and not self.was_interrupted:
            self._playback_end_time = self._get_time() + self._get_unplayed_sec()
            self._pause_time = None
            self._is_unpaused.set()
            await self._media.resume_playback()

    async def stop_playback(self) -> None:
        if not self.was_interrupted and self._task.cancel():
            self.was_interrupted = True
            self._pause_time = self._pause_time or self._get_time()
            await self._media.flush_audio()

    def get_played_text(self) -> str:
        """A sentence that was cut off keeps the same share of its words as of its audio."""
        unplayed_sec = self._get_unplayed_sec() if self.was_interrupted else 0
        remaining_bytes = round((self._sent_sec - unplayed_sec) * BYTES_PER_SEC)
        played_words: list[str] = []
        for clip in self._clips:
            words = clip.text.split()
            if not clip.is_complete:
                break
            if remaining_bytes < len(clip.pcm):
                played_words += words[: len(words) * remaining_bytes // len(clip.pcm)]
                break
            played_words += words
            remaining_bytes -= len(clip.pcm)
        return " ".join(played_words)

    async def _play_clips(self) -> None:
        try:
            for clip in self._clips:
                offset = 0
                while pcm := await clip.read_audio(offset):
                    offset += len(pcm)
                    await self._send_audio(pcm)
        except ProviderError as error:
            self.error = error
        await self._media.wait_for_playback()
        # A pause can arrive with the last frame, and must not carry over to the next line.
        await self._is_unpaused.wait()

    async def _send_audio(self, pcm: bytes) -> None:
        await self._is_unpaused.wait()
        duration_sec = len(pcm) / BYTES_PER_SEC
        self._sent_sec += duration_sec
        self._playback_end_time = max(self._playback_end_time, self._get_time()) + duration_sec
        self.first_audio_time = self.first_audio_time or self._get_time()
        await self._media.send_audio(pcm)

    def _get_unplayed_sec(self) -> float:
        return max(0, self._playback_end_time - (self._pause_time or self._get_time()))
