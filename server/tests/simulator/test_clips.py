import io
import wave

import numpy as np
import pytest

from dev.clips.library import measure_speech, render_speech, split_words
from dev.clips.recording import TimedLine, render_recording


def test_numbers_are_split_into_words_that_have_clips():
    assert split_words("$1,250 at 10:30") == [
        *["1", "thousand", "2", "hundred", "50", "dollars"],
        *["at", "10", "30"],
    ]


@pytest.mark.parametrize("text", ["Got it.", "Zygmunt's 12 gazebos?", "你好"])
def test_any_text_is_as_long_as_it_was_measured(text):
    assert len(render_speech("agent", text)) == round(measure_speech("agent", text) * 8000)


def test_each_side_is_heard_on_its_own_track_at_its_time():
    recording = render_recording(
        [TimedLine(0, "customer", "Hello?"), TimedLine(2, "agent", "Got it.")]
    )

    with wave.open(io.BytesIO(recording)) as reader:
        samples = np.frombuffer(reader.readframes(3 * 8000), np.int16)
    has_sound = np.abs(samples.reshape(3, 8000, 2)).max(axis=1) > 1000

    assert has_sound.tolist() == [[True, False], [False, False], [False, True]]
