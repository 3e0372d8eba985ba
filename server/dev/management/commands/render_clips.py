import json
import re
from collections.abc import Iterator
from typing import Any

import av
import numpy as np
from django.core.management.base import BaseCommand
from numpy.typing import NDArray

from dev.clips.library import CLIP_DIRECTORY, INDEX_PATH, Clip, get_audio_path, split_words
from dev.telephony.scenarios import DEFAULT_REPLIES, HANDOVER_LINES, SCENARIOS
from leadline.conversation.phrases import Phrase, split_sentences
from leadline.providers.media import SAMPLE_RATE_HZ
from leadline.providers.synthesis.flite import run_flite

VOICES = {"agent": "slt", "customer": "rms", "rep": "awb"}
NUMBER_WORDS = [*map(str, range(100)), "hundred", "thousand", "million"]
BIT_RATE = 12000
SILENCE_AMPLITUDE = 300
CLIP_GAP_SAMPLES = SAMPLE_RATE_HZ // 25


class Command(BaseCommand):
    help = "Render dev/clips with flite. Run it after changing a phrase, scenario or word list."

    def handle(self, *arguments: Any, **options: Any) -> None:
        index = {speaker: render_speaker(speaker) for speaker in VOICES}
        INDEX_PATH.write_text(json.dumps(index, separators=(",", ":")) + "\n")


def iterate_texts(speaker: str) -> Iterator[str]:
    for line in (CLIP_DIRECTORY / f"{speaker}.txt").read_text().splitlines():
        if not line.startswith("#"):
            yield from line.split("|")
    yield from (text for line_speaker, text in HANDOVER_LINES if line_speaker == speaker)
    if speaker != "rep":
        yield from NUMBER_WORDS
    if speaker == "agent":
        for phrase in Phrase:
            for variant in phrase.value:
                yield from re.split(r"\{\w+\}", variant)
    if speaker == "customer":
        yield from DEFAULT_REPLIES.values()
        for scenario in SCENARIOS.values():
            turns = [turn for replies in scenario.replies.values() for turn in replies]
            yield from (turn for turn in turns if isinstance(turn, str))


def render_speaker(speaker: str) -> dict[str, Clip]:
    """Write the speaker's clips to one file, and return where each one is."""
    clips: dict[str, Clip] = {}
    parts, offset = [], 0
    for text in iterate_texts(speaker):
        for sentence in split_sentences(text):
            # "A M" is spelled out for flite and looked up as "am".
            key = " ".join(split_words(re.sub(r"\b([AP]) M\b", r"\1M", sentence)))
            if key and key not in clips:
                parts.append(synthesise_clip(sentence.lstrip(",.? "), VOICES[speaker]))
                clips[key] = (offset, len(parts[-1]))
                offset += len(parts[-1])

    with av.open(str(get_audio_path(speaker)), "w") as container:
        stream = container.add_stream("libopus", rate=SAMPLE_RATE_HZ, layout="mono")
        assert isinstance(stream, av.AudioStream)
        stream.cctx.bit_rate = BIT_RATE
        frame = av.AudioFrame.from_ndarray(np.concatenate(parts)[None], layout="mono")
        frame.sample_rate = SAMPLE_RATE_HZ
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return clips


def synthesise_clip(text: str, voice: str) -> NDArray[np.int16]:
    samples = np.frombuffer(run_flite(text, voice), np.int16)
    sound_indexes = np.flatnonzero(np.abs(samples) > SILENCE_AMPLITUDE)
    return np.pad(samples[sound_indexes[0] : sound_indexes[-1]], (0, CLIP_GAP_SAMPLES))
