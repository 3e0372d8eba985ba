"""Converts a provider's two-track WAV into what the app plays and draws."""

import wave
from dataclasses import dataclass
from typing import IO

import av
import numpy as np

PEAK_COUNT = 56
LEVELS_PER_SECOND = 10
# Constant-bit-rate MP3 seeks exactly on iOS and Android, and plays in every browser.
PLAYBACK_SAMPLE_RATE_HZ = 16000
PLAYBACK_BIT_RATE = 32000
PLAYBACK_CONTENT_TYPE = "audio/mpeg"


class UnreadableAudioError(Exception):
    """The input is not a 16-bit PCM WAV with at least one sample."""


@dataclass(frozen=True)
class AudioSummary:
    """`peaks` holds PEAK_COUNT levels from 0 to 1."""

    duration_sec: int
    peaks: list[float]


def encode_playback_audio(wav_file: IO[bytes], output_file: IO[bytes]) -> AudioSummary:
    """Write `wav_file` to `output_file` as mono MP3, in constant memory."""
    try:
        with wave.open(wav_file, "rb") as reader:
            levels = write_mp3(reader, output_file) if reader.getsampwidth() == 2 else []
    except (wave.Error, EOFError) as error:
        raise UnreadableAudioError(str(error)) from error
    if not levels:
        raise UnreadableAudioError("The recording has no 16-bit samples")
    return AudioSummary(max(1, round(len(levels) / LEVELS_PER_SECOND)), calculate_peaks(levels))


def write_mp3(reader: wave.Wave_read, output_file: IO[bytes]) -> list[float]:
    """Return the RMS level of each tenth of a second."""
    levels = []
    with av.open(output_file, "w", format="mp3") as container:
        stream = container.add_stream("libmp3lame", rate=PLAYBACK_SAMPLE_RATE_HZ, layout="mono")
        assert isinstance(stream, av.AudioStream)
        stream.cctx.bit_rate = PLAYBACK_BIT_RATE
        while pcm := reader.readframes(reader.getframerate() // LEVELS_PER_SECOND):
            track_count = reader.getnchannels()
            tracks = np.frombuffer(pcm, "<i2", len(pcm) // (2 * track_count) * track_count)
            samples = tracks.reshape(-1, track_count).sum(axis=1).clip(-32768, 32767)
            if not samples.size:
                break
            levels.append(float(np.sqrt(np.mean(np.square(samples)))))
            frame = av.AudioFrame.from_ndarray(samples.astype(np.int16)[None], layout="mono")
            frame.sample_rate = reader.getframerate()
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return levels


def calculate_peaks(levels: list[float]) -> list[float]:
    bars = np.repeat(levels, PEAK_COUNT).reshape(PEAK_COUNT, -1).mean(axis=1)
    return [round(float(bar), 2) for bar in bars / (bars.max() or 1)]
