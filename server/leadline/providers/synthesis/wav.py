import io
import wave

import av
import numpy as np

from leadline.providers.errors import ProviderError
from leadline.providers.media import SAMPLE_RATE_HZ, SAMPLE_WIDTH_BYTES

MAX_HEADER_BYTES = 4096
CHUNK_HEADER_BYTES = 8
# About -50 dBFS. Engines start a clip with up to 300 ms below it, which would delay every reply.
SILENCE_AMPLITUDE = 100


class WavDecoder:
    """Converts a mono 16-bit WAV, fed in chunks, to telephone PCM without leading silence."""

    def __init__(self) -> None:
        self._buffer = b""
        self._input_rate_hz: int | None = None
        self._has_sound = False
        self._resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE_HZ)

    def decode_chunk(self, chunk: bytes) -> bytes:
        self._buffer += chunk
        if self._input_rate_hz is None:
            self._read_header()
        sample_count = len(self._buffer) // SAMPLE_WIDTH_BYTES
        if self._input_rate_hz is None or sample_count == 0:
            return b""
        samples = np.frombuffer(self._buffer, np.int16, sample_count)
        self._buffer = self._buffer[samples.nbytes :]
        frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="s16", layout="mono")
        frame.sample_rate = self._input_rate_hz
        return self._resample_frame(frame)

    def flush_samples(self) -> bytes:
        if self._input_rate_hz is None:
            raise ProviderError("The synthesiser returned no WAV audio")
        return self._resample_frame(None)

    def _read_header(self) -> None:
        data_index = self._buffer.find(b"data", 0, MAX_HEADER_BYTES)
        header_size = data_index + CHUNK_HEADER_BYTES
        if data_index < 0 or len(self._buffer) < header_size:
            return
        try:
            with wave.open(io.BytesIO(self._buffer[:header_size])) as header:
                parameters = header.getparams()
        except (wave.Error, EOFError) as error:
            raise ProviderError(f"The synthesiser returned an invalid WAV: {error}") from error
        if (parameters.nchannels, parameters.sampwidth) != (1, SAMPLE_WIDTH_BYTES):
            raise ProviderError("The synthesiser's WAV is not mono 16-bit PCM", retryable=False)
        self._input_rate_hz = parameters.framerate
        self._buffer = self._buffer[header_size:]

    def _resample_frame(self, frame: av.AudioFrame | None) -> bytes:
        pcm = b"".join(output.to_ndarray().tobytes() for output in self._resampler.resample(frame))
        if self._has_sound:
            return pcm
        sound_indexes = np.flatnonzero(np.abs(np.frombuffer(pcm, np.int16)) > SILENCE_AMPLITUDE)
        self._has_sound = sound_indexes.size > 0
        return pcm[sound_indexes[0] * SAMPLE_WIDTH_BYTES :] if self._has_sound else b""


def encode_wav(pcm: bytes) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, SAMPLE_WIDTH_BYTES, SAMPLE_RATE_HZ, 0, "NONE", ""))
        writer.writeframes(pcm)
    return output.getvalue()
