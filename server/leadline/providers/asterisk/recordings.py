"""Two-track recording: what the customer says, and what the customer hears.

Both tracks are taken from the customer's channel, so they continue through a transfer and never
contain the briefing. They are raw PCM, which stays readable when Asterisk is killed.
"""

import asyncio
import tempfile
import wave
from pathlib import Path
from typing import IO
from uuid import UUID

import numpy as np

from leadline.providers.asterisk.resources import CallResources
from leadline.providers.asterisk.waiting import poll_while
from leadline.providers.media import SAMPLE_RATE_HZ, SAMPLE_WIDTH_BYTES

# Snoop directions of the left and the right track.
DIRECTIONS = ("in", "out")
CHUNK_SIZE_BYTES = 60 * SAMPLE_RATE_HZ * SAMPLE_WIDTH_BYTES


def get_track_name(call_id: UUID, direction: str) -> str:
    """Return the name of the recording, which is also the ID of its snoop channel."""
    return f"{call_id}.track-{direction}"


class CallRecorder:
    def __init__(self, resources: CallResources, directory: Path) -> None:
        self._resources = resources
        self._client = resources.client
        self._directory = directory

    async def start_recording(self, call_id: UUID, channel_id: str) -> None:
        async def record_track(direction: str) -> None:
            name = get_track_name(call_id, direction)
            await self._resources.create_snoop_channel(
                channel_id, snoop_id=name, direction=direction
            )
            await self._client.send_request(
                "POST", f"channels/{name}/record", name=name, format="sln"
            )

        await asyncio.gather(*map(record_track, DIRECTIONS))

    async def discard_recording(self, call_id: UUID) -> None:
        self._get_path(call_id).unlink(missing_ok=True)
        for direction in DIRECTIONS:
            name = get_track_name(call_id, direction)
            await self._resources.hang_up_channel(name)
            await self._wait_for_track(name)
            await self._client.send_optional_request("DELETE", f"recordings/stored/{name}")

    async def download_recording(self, call_id: UUID) -> Path | None:
        with tempfile.TemporaryFile() as left_track, tempfile.TemporaryFile() as right_track:
            for direction, track in zip(DIRECTIONS, (left_track, right_track), strict=True):
                name = get_track_name(call_id, direction)
                await self._wait_for_track(name)
                if not await self._client.download_file(f"recordings/stored/{name}/file", track):
                    return None
            path = self._get_path(call_id)
            await asyncio.to_thread(write_stereo_wav, path, left_track, right_track)
        return path

    async def _wait_for_track(self, name: str) -> None:
        await poll_while(
            lambda: self._client.send_optional_request("GET", f"recordings/live/{name}"),
            f"Recording {name} is still running",
        )

    def _get_path(self, call_id: UUID) -> Path:
        return self._directory / f"{call_id}.wav"


def write_stereo_wav(path: Path, left_track: IO[bytes], right_track: IO[bytes]) -> None:
    """Interleave two PCM files. The shorter one is padded with silence."""
    path.parent.mkdir(parents=True, exist_ok=True)
    tracks = (left_track, right_track)
    for track in tracks:
        track.seek(0)
    with wave.open(str(path), "wb") as writer:
        writer.setparams((len(tracks), SAMPLE_WIDTH_BYTES, SAMPLE_RATE_HZ, 0, "NONE", ""))
        while any(chunks := [track.read(CHUNK_SIZE_BYTES) for track in tracks]):
            size = max(map(len, chunks))
            columns = [np.frombuffer(chunk.ljust(size, b"\0"), np.int16) for chunk in chunks]
            writer.writeframes(np.column_stack(columns).tobytes())
