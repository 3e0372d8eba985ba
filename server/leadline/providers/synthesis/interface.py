from collections.abc import AsyncIterator, Sequence
from typing import Protocol

from leadline.providers.voices import Voice


class Synthesiser(Protocol):
    def stream_speech(self, text: str, *, voice: str) -> AsyncIterator[bytes]:
        """Yield `text` as PCM in AudioFrame's format, or raise ProviderError.

        Chunks have any even length. An unknown `voice` is replaced by the default one.
        """

    async def close_connection(self) -> None: ...


async def synthesise_text(synthesiser: Synthesiser, text: str, *, voice: str) -> bytes:
    return b"".join([chunk async for chunk in synthesiser.stream_speech(text, voice=voice)])


def select_voice_id(voice_id: str, voices: Sequence[Voice]) -> str:
    """Return `voice_id` if it is one of `voices`, else the first. Agents outlive a voice list."""
    return voice_id if any(voice.id == voice_id for voice in voices) else voices[0].id
