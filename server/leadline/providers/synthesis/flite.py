import asyncio
import os
import subprocess
import unicodedata
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor

from leadline.providers.errors import ProviderError
from leadline.providers.synthesis.interface import select_voice_id
from leadline.providers.synthesis.wav import WavDecoder
from leadline.providers.voices import Voice

FLITE_VOICES = (
    Voice("slt", "Clara", "Female, American, calm"),
    Voice("rms", "Robert", "Male, American, measured and clear"),
    Voice("awb", "Alasdair", "Male, Scottish, warm"),
    Voice("kal16", "Kevin", "Male, American, brisk"),
)
TIMEOUT_SEC = 10
ASCII_REPLACEMENTS = str.maketrans({"’": "'", "–": "-", "—": ", ", "\0": " "})


class FliteSynthesiser:
    """Runs one flite process for each text, at most one per processor core at a time."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(os.cpu_count(), thread_name_prefix="flite")

    async def stream_speech(self, text: str, *, voice: str) -> AsyncIterator[bytes]:
        # flite would load a path or a URL given as the voice.
        voice_id = select_voice_id(voice, FLITE_VOICES)
        yield await asyncio.wrap_future(self._executor.submit(run_flite, text, voice_id))

    async def close_connection(self) -> None:
        self._executor.shutdown(wait=False, cancel_futures=True)


def run_flite(text: str, voice_id: str) -> bytes:
    # flite reads ASCII only, and skips a whole accented letter instead of its accent.
    ascii_text = unicodedata.normalize("NFKD", text.translate(ASCII_REPLACEMENTS)).encode(
        "ascii", "ignore"
    )
    try:
        process = subprocess.run(
            ["flite", "-voice", voice_id, "-o", "/dev/stdout", "-t", ascii_text],
            capture_output=True,
            check=True,
            timeout=TIMEOUT_SEC,
        )
    except (OSError, subprocess.SubprocessError) as error:
        raise ProviderError(f"flite failed with {type(error).__name__}") from None
    decoder = WavDecoder()
    return decoder.decode_chunk(process.stdout) + decoder.flush_samples()
