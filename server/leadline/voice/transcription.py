"""Completes a call's transcript with what was said after a transfer, which no agent heard."""

import asyncio
import wave
from collections import deque
from collections.abc import Iterable, Iterator
from typing import IO, Literal

import numpy as np
from asgiref.sync import async_to_sync

from leadline.providers.errors import ProviderError
from leadline.providers.media import (
    FRAME_DURATION_MS,
    FRAME_SIZE_BYTES,
    SAMPLE_RATE_HZ,
    SAMPLE_WIDTH_BYTES,
)
from leadline.providers.recognition import RecognitionStream, create_recogniser
from leadline.providers.speech import Recording, SpeechProvider, SpokenLine, Transcript
from leadline.voice.turns.listener import LEADING_FRAME_COUNT, MAX_TURN_MS
from leadline.voice.turns.voice_activity import VoiceActivityDetector

TRACK_SPEAKERS: tuple[Literal["customer", "rep"], ...] = ("customer", "rep")
LINE_GAP_MS = 800
LINE_TIMEOUT_SEC = 60


def create_speech_provider() -> SpeechProvider:
    return RecognitionSpeechProvider()


class RecognitionSpeechProvider:
    """Keeps the live lines, so a call without a transfer needs no recognition."""

    def transcribe_recording(self, recording: Recording) -> Transcript:
        if recording.transfer_sec is None:
            return Transcript(recording.live_lines)
        lines = async_to_sync(transcribe_tracks)(recording.audio_file, recording.transfer_sec)
        return Transcript([*recording.live_lines, *lines])


async def transcribe_tracks(audio_file: IO[bytes], start_sec: int) -> list[SpokenLine]:
    lines: list[tuple[int, SpokenLine]] = []
    recogniser = create_recogniser()
    try:
        for track_index, speaker in enumerate(TRACK_SPEAKERS):
            async with recogniser.open_stream(lambda _: None) as stream:
                frames = read_track(audio_file, track_index, start_sec)
                for offset_ms, speech_frames in split_speech(frames):
                    if text := await transcribe_speech(stream, speech_frames):
                        at_sec = start_sec + offset_ms // 1000
                        lines.append((offset_ms, SpokenLine(at_sec, speaker, text)))
    finally:
        await recogniser.close_connection()
    return [line for _, line in sorted(lines, key=lambda entry: entry[0])]


async def transcribe_speech(stream: RecognitionStream, frames: Iterable[bytes]) -> str:
    try:
        async with asyncio.timeout(LINE_TIMEOUT_SEC):
            for frame in frames:
                await stream.send_audio(frame)
            text = await stream.read_transcript()
    except TimeoutError:
        raise ProviderError(f"No transcript of a line in {LINE_TIMEOUT_SEC} s") from None
    stream.clear_turn()
    return text


def read_track(audio_file: IO[bytes], track_index: int, start_sec: int) -> Iterator[bytes]:
    audio_file.seek(0)
    with wave.open(audio_file, "rb") as reader:
        if reader.getparams()[:3] != (len(TRACK_SPEAKERS), SAMPLE_WIDTH_BYTES, SAMPLE_RATE_HZ):
            raise ProviderError("The recording is not 8 kHz 16-bit stereo", retryable=False)
        reader.setpos(min(start_sec * SAMPLE_RATE_HZ, reader.getnframes()))
        while stereo_pcm := reader.readframes(FRAME_SIZE_BYTES // SAMPLE_WIDTH_BYTES):
            samples = np.frombuffer(stereo_pcm, np.int16)[track_index :: len(TRACK_SPEAKERS)]
            yield samples.tobytes().ljust(FRAME_SIZE_BYTES, b"\0")


def split_speech(frames: Iterable[bytes]) -> Iterator[tuple[int, list[bytes]]]:
    """Yield the offset in milliseconds and the frames of each stretch of speech."""
    detector = VoiceActivityDetector()
    leading_frames: deque[bytes] = deque(maxlen=LEADING_FRAME_COUNT)
    speech_frames: list[bytes] = []
    offset_ms = 0
    for index, frame in enumerate(frames):
        detector.process_frame(frame)
        if speech_frames:
            speech_frames.append(frame)
            is_too_long = len(speech_frames) * FRAME_DURATION_MS >= MAX_TURN_MS
            if detector.silence_ms >= LINE_GAP_MS or is_too_long:
                yield offset_ms, speech_frames
                speech_frames = []
        elif detector.is_speech:
            offset_ms, speech_frames = index * FRAME_DURATION_MS, [*leading_frames, frame]
            leading_frames.clear()
        else:
            leading_frames.append(frame)
    if speech_frames:
        yield offset_ms, speech_frames
