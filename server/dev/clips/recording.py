"""Renders timed lines as the two-track WAV that a telephony provider would record."""

import io
import json
from collections.abc import Sequence
from dataclasses import asdict, dataclass
from typing import IO

import av
import numpy as np

from dev.clips.library import measure_speech, render_speech
from leadline.providers.media import SAMPLE_RATE_HZ

CUSTOMER_TRACK = 0
BUSINESS_TRACK = 1
TRAILING_SILENCE_SEC = 1


@dataclass(frozen=True)
class TimedLine:
    """`speaker` is "agent", "customer" or "rep"."""

    start_sec: float
    speaker: str
    text: str

    @property
    def end_sec(self) -> float:
        return self.start_sec + measure_speech(self.speaker, self.text)


def render_recording(lines: Sequence[TimedLine], *, is_transcribable: bool = True) -> bytes:
    """Return a stereo WAV of `lines`. Its comment tag holds them for the fake speech provider."""
    duration_sec = max((line.end_sec for line in lines), default=0) + TRAILING_SILENCE_SEC
    tracks = np.zeros((int(duration_sec * SAMPLE_RATE_HZ), 2), np.int16)
    for line in lines:
        samples = render_speech(line.speaker, line.text)
        start = int(line.start_sec * SAMPLE_RATE_HZ)
        track = CUSTOMER_TRACK if line.speaker == "customer" else BUSINESS_TRACK
        tracks[start : start + len(samples), track] = samples

    output = io.BytesIO()
    with av.open(output, "w", format="wav") as container:
        if is_transcribable:
            container.metadata["comment"] = json.dumps([asdict(line) for line in lines])
        stream = container.add_stream("pcm_s16le", rate=SAMPLE_RATE_HZ, layout="stereo")
        frame = av.AudioFrame.from_ndarray(tracks.reshape(1, -1), layout="stereo")
        frame.sample_rate = SAMPLE_RATE_HZ
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()


def read_recorded_lines(wav_file: IO[bytes]) -> list[TimedLine] | None:
    """Return the lines of a transcribable `render_recording` result, or else None."""
    with av.open(wav_file, "r", format="wav") as container:
        comment = container.metadata.get("comment")
    return [TimedLine(**fields) for fields in json.loads(comment)] if comment else None
