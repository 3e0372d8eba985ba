"""Speaks any text by joining the longest matching clips. `manage.py render_clips` makes them."""

import json
import re
from functools import cache
from pathlib import Path

import av
import numpy as np
from numpy.typing import NDArray
from rapidfuzz import fuzz, process

from leadline.conversation.phrases import split_sentences
from leadline.providers.media import SAMPLE_RATE_HZ

CLIP_DIRECTORY = Path(__file__).parent
INDEX_PATH = CLIP_DIRECTORY / "index.json"
MAX_CLIP_WORD_COUNT = 30
SENTENCE_PAUSE_SAMPLES = SAMPLE_RATE_HZ // 4
NUMBER_UNITS = ((1_000_000, "million"), (1000, "thousand"), (100, "hundred"))

# The first sample and the sample count of a clip in its speaker's file.
Clip = tuple[int, int]


def get_audio_path(speaker: str) -> Path:
    return CLIP_DIRECTORY / f"{speaker}.opus"


def split_words(text: str) -> list[str]:
    """Return lower-case words, with numbers broken into parts below 100."""
    text = re.sub(r"(?<=\d),(?=\d{3})", "", text.lower().replace("’", "'"))
    text = re.sub(r"\$(\d+)", r"\1 dollars", text)
    words = re.findall(r"[a-z]+(?:'[a-z]+)?|[1-9]\d{0,8}|0", text)
    return [
        part for word in words for part in (spell_number(int(word)) if word.isdigit() else [word])
    ]


def spell_number(number: int) -> list[str]:
    for unit, name in NUMBER_UNITS:
        count, remainder = divmod(number, unit)
        if count:
            return [*spell_number(count), name, *(spell_number(remainder) if remainder else [])]
    return [str(number)]


@cache
def load_index() -> dict[str, dict[str, Clip]]:
    return json.loads(INDEX_PATH.read_text())


@cache
def load_samples(speaker: str) -> NDArray[np.int16]:
    resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE_HZ, frame_size=SAMPLE_RATE_HZ)
    with av.open(str(get_audio_path(speaker))) as container:
        frames = [
            output.to_ndarray()[0]
            for frame in (*container.decode(audio=0), None)
            for output in resampler.resample(frame)
        ]
    return np.concatenate(frames).astype(np.int16)


def select_clips(speaker: str, text: str) -> list[Clip]:
    """A word without a clip is spoken as the most similar one that has a clip."""
    clips, words = load_index()[speaker], split_words(text)
    selected_clips = []
    while words:
        word_count = next(
            (
                count
                for count in range(min(len(words), MAX_CLIP_WORD_COUNT), 1, -1)
                if " ".join(words[:count]) in clips
            ),
            1,
        )
        key = " ".join(words[:word_count])
        if key not in clips:
            key = process.extract(key, list(clips), scorer=fuzz.ratio, limit=1)[0][0]
        selected_clips.append(clips[key])
        words = words[word_count:]
    return selected_clips


def list_sentence_clips(speaker: str, text: str) -> list[list[Clip]]:
    return [select_clips(speaker, sentence) for sentence in split_sentences(text)]


def measure_speech(speaker: str, text: str) -> float:
    """Return the duration of `render_speech` in seconds, without decoding any audio."""
    sample_count = sum(
        SENTENCE_PAUSE_SAMPLES + sum(length for _, length in clips)
        for clips in list_sentence_clips(speaker, text)
    )
    return sample_count / SAMPLE_RATE_HZ


def render_speech(speaker: str, text: str) -> NDArray[np.int16]:
    samples, pause = load_samples(speaker), np.zeros(SENTENCE_PAUSE_SAMPLES, np.int16)
    parts = [pause[:0]]
    for clips in list_sentence_clips(speaker, text):
        parts += [*(samples[start : start + length] for start, length in clips), pause]
    return np.concatenate(parts)
