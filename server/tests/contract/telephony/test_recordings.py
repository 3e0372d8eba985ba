import asyncio
import wave
from pathlib import Path
from urllib.parse import urlsplit
from urllib.request import url2pathname
from uuid import uuid4

import numpy as np
import pytest

from tests.contract.harness.audio import measure_tone_sec
from tests.contract.telephony.adapter import (
    AGENT_TONE_HZ,
    BRIEFING_TONE_HZ,
    CUSTOMER_TONE_HZ,
    REPRESENTATIVE_TONE_HZ,
    send_tone,
)

pytestmark = pytest.mark.contract

TONES_HZ = (CUSTOMER_TONE_HZ, AGENT_TONE_HZ, REPRESENTATIVE_TONE_HZ, BRIEFING_TONE_HZ)


def get_path(url):
    return Path(url2pathname(urlsplit(url).path))


def list_tones_by_track(url):
    with wave.open(str(get_path(url))) as reader:
        samples = np.frombuffer(reader.readframes(reader.getnframes()), np.int16)
    return [
        [tone_hz for tone_hz in TONES_HZ if measure_tone_sec(track.tobytes(), tone_hz) > 0]
        for track in samples.reshape(-1, 2).T
    ]


async def test_every_recording_keeps_the_sides_apart_through_a_transfer(adapter, carrier):
    """Several calls, because Asterisk loses a track by chance when a transfer is done wrongly."""

    async def record_transferred_call(index):
        call = await adapter.connect_call(carrier, f"+1415555015{index}")
        await send_tone(call.agent, call.customer, AGENT_TONE_HZ)
        representative = await adapter.complete_transfer(call, carrier, f"+1917555015{index}")
        await send_tone(representative, call.customer, REPRESENTATIVE_TONE_HZ)
        await send_tone(call.customer, representative, CUSTOMER_TONE_HZ)
        await call.customer.hang_up_call()
        return list_tones_by_track(await adapter.provider.get_recording_url(call.id))

    recordings = await asyncio.gather(*map(record_transferred_call, range(6)))

    assert recordings == [[[CUSTOMER_TONE_HZ], [AGENT_TONE_HZ, REPRESENTATIVE_TONE_HZ]]] * 6


async def test_discarding_mid_call_keeps_the_call_and_no_recording(adapter, call, asterisk_server):
    await send_tone(call.customer, call.agent, CUSTOMER_TONE_HZ)

    await adapter.provider.discard_recording(call.id)

    await send_tone(call.agent, call.customer, AGENT_TONE_HZ)
    await adapter.provider.hang_up_call(call.id)
    assert await adapter.provider.get_recording_url(call.id) is None
    assert list(asterisk_server.directory.rglob(f"{call.id}*")) == []


async def test_discarding_after_the_call_deletes_every_copy(adapter, call, asterisk_server):
    await send_tone(call.customer, call.agent, CUSTOMER_TONE_HZ)
    await adapter.provider.hang_up_call(call.id)
    url = await adapter.provider.get_recording_url(call.id)

    await adapter.provider.discard_recording(call.id)

    assert not get_path(url).exists()
    assert list(asterisk_server.directory.rglob(f"{call.id}*")) == []


async def test_unknown_call_has_no_recording(adapter):
    assert await adapter.provider.get_recording_url(uuid4()) is None
