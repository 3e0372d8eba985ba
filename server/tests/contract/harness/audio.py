import numpy as np

from leadline.providers.media import SAMPLE_RATE_HZ, SAMPLE_WIDTH_BYTES

BYTES_PER_SEC = SAMPLE_RATE_HZ * SAMPLE_WIDTH_BYTES
TONE_AMPLITUDE = 8000
SOUND_AMPLITUDE = 300
BLOCK_SAMPLE_COUNT = 160


def create_tone(frequency_hz, duration_sec):
    times = np.arange(round(duration_sec * SAMPLE_RATE_HZ)) / SAMPLE_RATE_HZ
    return (TONE_AMPLITUDE * np.sin(2 * np.pi * frequency_hz * times)).astype(np.int16).tobytes()


def split_blocks(pcm):
    samples = np.frombuffer(bytes(pcm), np.int16)
    block_count = len(samples) // BLOCK_SAMPLE_COUNT
    return samples[: block_count * BLOCK_SAMPLE_COUNT].reshape(-1, BLOCK_SAMPLE_COUNT).astype(float)


def measure_tone_sec(pcm, frequency_hz):
    """Return how much of `pcm` is a pure tone of `frequency_hz`, which is a multiple of 50."""
    power = np.abs(np.fft.rfft(split_blocks(pcm))) ** 2
    tone_power = power[:, frequency_hz * BLOCK_SAMPLE_COUNT // SAMPLE_RATE_HZ]
    is_loud = tone_power > (TONE_AMPLITUDE * BLOCK_SAMPLE_COUNT / 4) ** 2
    is_pure = tone_power > 0.9 * power.sum(axis=1)
    return np.count_nonzero(is_loud & is_pure) * BLOCK_SAMPLE_COUNT / SAMPLE_RATE_HZ


def measure_sound_sec(pcm):
    is_sound = np.abs(split_blocks(pcm)).mean(axis=1) > SOUND_AMPLITUDE
    return np.count_nonzero(is_sound) * BLOCK_SAMPLE_COUNT / SAMPLE_RATE_HZ
