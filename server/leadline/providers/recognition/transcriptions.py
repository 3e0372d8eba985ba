"""Whole-utterance recognition with `POST {url}/audio/transcriptions`."""

import re
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from contextlib import asynccontextmanager

import httpx

from leadline.providers.errors import ProviderError
from leadline.providers.http_client import create_speech_client
from leadline.providers.recognition.interface import PartialHandler, RecognitionStream
from leadline.providers.synthesis.wav import encode_wav

# Whisper models describe other sounds as "[BLANK_AUDIO]", "(coughs)" or "*music*".
SOUND_DESCRIPTION = re.compile(r"\[[^\]]*\]|\([A-Za-z ]*\)|\*[A-Za-z ]+\*")


class TranscriptionsRecogniser:
    def __init__(self, *, url: str, model: str, headers: Mapping[str, str]) -> None:
        self._model = model
        self._client = create_speech_client(url, headers=headers, timeout_sec=None)

    @asynccontextmanager
    async def open_stream(self, on_partial: PartialHandler) -> AsyncIterator[RecognitionStream]:
        yield BufferedStream(self._transcribe_audio)

    async def close_connection(self) -> None:
        await self._client.aclose()

    async def _transcribe_audio(self, pcm: bytes) -> str:
        try:
            response = await self._client.post(
                "audio/transcriptions",
                data={"model": self._model, "language": "en", "response_format": "json"},
                files={"file": ("turn.wav", encode_wav(pcm), "audio/wav")},
            )
            response.raise_for_status()
            return " ".join(SOUND_DESCRIPTION.sub(" ", response.json()["text"]).split())
        except (httpx.HTTPError, ValueError, KeyError, TypeError) as error:
            raise ProviderError(f"The recognition request failed: {error!r}") from error


class BufferedStream:
    """Uploads the turn from its start each time, because words are misheard without context."""

    def __init__(self, transcribe_audio: Callable[[bytes], Awaitable[str]]) -> None:
        self._transcribe_audio = transcribe_audio
        self._audio = bytearray()

    async def send_audio(self, pcm: bytes) -> None:
        self._audio += pcm

    async def read_transcript(self) -> str:
        return await self._transcribe_audio(bytes(self._audio))

    def clear_turn(self) -> None:
        self._audio.clear()
