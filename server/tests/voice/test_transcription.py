import io
import wave

import numpy as np
import pytest
from asgiref.sync import sync_to_async

from benchmarks.voice.speech import SILENT_FRAME, VOICED_FRAME
from leadline.providers.errors import ProviderError
from leadline.providers.speech import Recording, SpokenLine
from leadline.voice.transcription import create_speech_provider
from tests.providers.recognition_servers import VoskServer

LIVE_LINES = [SpokenLine(0, "agent", "I'll connect you now.")]


def create_track(activity):
    """Each character of `activity` is one second: "#" is speech."""
    pcm = b"".join((VOICED_FRAME if mark == "#" else SILENT_FRAME) * 50 for mark in activity)
    return np.frombuffer(pcm, np.int16)


def create_recording(left_activity, right_activity, *, transfer_sec):
    audio_file = io.BytesIO()
    with wave.open(audio_file, "wb") as writer:
        writer.setparams((2, 2, 8000, 0, "NONE", ""))
        tracks = [create_track(left_activity), create_track(right_activity)]
        writer.writeframes(np.column_stack(tracks).tobytes())
    return Recording(audio_file, LIVE_LINES, transfer_sec)


@pytest.fixture
def transcribe_recording(settings):
    async def transcribe_with_server(recording, *texts):
        async with VoskServer(*texts).listen() as settings.RECOGNITION_URL:
            transcript = await sync_to_async(create_speech_provider().transcribe_recording)(
                recording
            )
        return transcript.lines

    return transcribe_with_server


def test_call_without_transfer_needs_no_recognition():
    recording = create_recording("#.", ".#", transfer_sec=None)

    assert create_speech_provider().transcribe_recording(recording).lines == LIVE_LINES


async def test_both_people_are_transcribed_in_order_after_the_transfer(transcribe_recording):
    recording = create_recording(".#..#..", "#..#..#", transfer_sec=3)

    lines = await transcribe_recording(recording, "hello daniel", "this is daniel", "great")

    assert lines == [
        *LIVE_LINES,
        SpokenLine(3, "rep", "this is daniel"),
        SpokenLine(4, "customer", "hello daniel"),
        SpokenLine(6, "rep", "great"),
    ]


async def test_sound_without_words_adds_no_line(transcribe_recording):
    recording = create_recording(".#.", "...", transfer_sec=1)

    assert await transcribe_recording(recording, "") == LIVE_LINES


async def test_transfer_after_the_end_of_the_audio_adds_no_line(transcribe_recording):
    recording = create_recording("#", "#", transfer_sec=5)

    assert await transcribe_recording(recording) == LIVE_LINES


async def test_recognition_failure_is_retryable(transcribe_recording):
    with pytest.raises(ProviderError) as raised:
        await transcribe_recording(create_recording(".#.", "...", transfer_sec=1))

    assert raised.value.retryable
