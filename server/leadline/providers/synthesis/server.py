from collections.abc import AsyncIterator, Sequence

import httpx

from leadline.providers.errors import ProviderError
from leadline.providers.http_client import build_bearer_headers, create_speech_client
from leadline.providers.synthesis.interface import select_voice_id
from leadline.providers.synthesis.wav import WavDecoder
from leadline.providers.voices import Voice

TIMEOUT_SEC = 5


class ServerSynthesiser:
    """Streams speech from `POST {url}/audio/speech`. WAV is requested because it names its rate."""

    def __init__(self, *, url: str, model: str, voices: Sequence[Voice], api_key: str = "") -> None:
        self._model = model
        self._voices = voices
        self._client = create_speech_client(
            url, headers=build_bearer_headers(api_key), timeout_sec=TIMEOUT_SEC
        )

    async def stream_speech(self, text: str, *, voice: str) -> AsyncIterator[bytes]:
        body = {
            "model": self._model,
            "input": text,
            "voice": select_voice_id(voice, self._voices),
            "response_format": "wav",
        }
        decoder = WavDecoder()
        try:
            async with self._client.stream("POST", "audio/speech", json=body) as response:
                response.raise_for_status()
                async for chunk in response.aiter_bytes():
                    if pcm := decoder.decode_chunk(chunk):
                        yield pcm
        except httpx.HTTPError as error:
            raise ProviderError(f"The synthesis request failed: {error!r}") from error
        yield decoder.flush_samples()

    async def close_connection(self) -> None:
        await self._client.aclose()
