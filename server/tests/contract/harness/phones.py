"""The telephone network as the people on it see it, driven through the carrier's ARI."""

import asyncio
from collections import defaultdict
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import uuid4

from leadline.providers.asterisk.ari import AriClient
from leadline.providers.asterisk.configuration import DIALLED_NUMBER_VARIABLE
from leadline.providers.asterisk.events import ChannelMonitor
from leadline.providers.asterisk.resources import CallResources
from leadline.providers.asterisk.waiting import wait_for_any
from leadline.providers.media import AudioFrame
from tests.contract.harness.asterisk import ASTERISK_PASSWORD, CARRIER_URL
from tests.contract.harness.audio import BYTES_PER_SEC, measure_sound_sec
from tests.contract.harness.waiting import TIMEOUT_SEC, wait_until

# The carrier's dialplan refuses this number by itself.
BUSY_NUMBER = "+14155550186"


class Phone:
    """One person's end of a call. After the answer, `received_audio` holds all that they heard."""

    def __init__(self, carrier, channel, caller_number=""):
        self.channel = channel
        self.caller_number = caller_number
        self.media = None
        self.received_audio = bytearray()
        self._carrier = carrier
        self._path = f"channels/{channel.id}"

    async def start_ringing(self):
        await self._carrier.client.send_request("POST", f"{self._path}/ring")

    async def reject_call(self, sip_status):
        await self._carrier.client.send_request(
            "POST", f"{self._path}/continue", context="reject", extension=str(sip_status)
        )

    async def answer_call(self, *, record_audio=True):
        """Connect `media`. With `record_audio` false, the caller reads `media` instead."""
        resources = self._carrier.resources
        bridge = await self._carrier.exit_stack.enter_async_context(
            resources.open_media_bridge(str(uuid4()))
        )
        self.media = bridge.media
        self.media.start_input()
        if record_audio:
            self._carrier.tasks.append(asyncio.create_task(self._record_audio()))
        await resources.answer_channel(self.channel.id)
        await resources.join_bridge(bridge.id, self.channel.id)

    async def play_audio(self, pcm):
        """Return when `pcm` has played. Two seconds of silence follow it, as from a microphone."""
        await self.media.flush_audio()
        await self.media.send_audio(pcm)
        await self.media.wait_for_playback()
        await self.media.send_audio(bytes(2 * BYTES_PER_SEC))

    async def press_key(self, digit):
        await self._carrier.client.send_request("POST", f"{self._path}/dtmf", dtmf=digit)

    async def hang_up_call(self):
        await self._carrier.resources.hang_up_channel(self.channel.id)

    async def wait_for_hang_up(self):
        await asyncio.wait_for(self.channel.ended.wait(), TIMEOUT_SEC)

    async def wait_for_sound(self, duration_sec=0.2):
        start_index = len(self.received_audio)
        await wait_until(
            lambda: measure_sound_sec(self.received_audio[start_index:]) >= duration_sec
        )

    async def wait_for_silence(self, duration_sec=0.6):
        size = round(duration_sec * BYTES_PER_SEC)
        await wait_until(lambda: measure_sound_sec(self.received_audio[-size:]) == 0)

    async def _record_audio(self):
        while received_input := await self.media.receive_input():
            if isinstance(received_input, AudioFrame):
                self.received_audio += received_input.pcm


class Carrier:
    """`dialled_numbers` lists every call that Leadline has placed, in order."""

    def __init__(self):
        self.text_messages = asyncio.Queue()
        self.client = AriClient(CARRIER_URL, ASTERISK_PASSWORD)
        self.monitor = ChannelMonitor(
            self.client,
            endpoint="account",
            on_inbound_channel=self._handle_call,
            on_text_message=self.text_messages.put_nowait,
        )
        self.resources = CallResources(self.client, self.monitor)
        self.exit_stack = AsyncExitStack()
        self.tasks = []
        self.dialled_numbers = []
        self._unanswered_phones = defaultdict(asyncio.Queue)

    async def wait_for_call(self, number):
        """Return the phone of `number` once Leadline dials it. It neither rings nor answers."""
        return await asyncio.wait_for(self._unanswered_phones[number].get(), TIMEOUT_SEC)

    async def answer_call(self, number):
        phone = await self.wait_for_call(number)
        await phone.answer_call()
        return phone

    async def place_call(self, *, from_number, to_number, endpoint="account"):
        """Call Leadline, and return the phone when the call is answered or refused."""
        channel = self.monitor.track_channel(str(uuid4()))
        await self.resources.dial_channel(
            channel,
            dial_string=f"PJSIP/{endpoint}/sip:{to_number}@127.0.0.1:5060",
            from_number=from_number,
            timeout_sec=TIMEOUT_SEC,
        )
        await wait_for_any(channel.started, channel.ended, timeout_sec=2 * TIMEOUT_SEC)
        phone = Phone(self, channel)
        if not channel.ended.is_set():
            await phone.answer_call()
        return phone

    async def send_text(self, text, *, from_number, to_number):
        message = {
            "from": f"sip:{from_number}@127.0.0.2",
            "to": f"pjsip:account/sip:{to_number}@127.0.0.1:5060",
            "body": text,
        }
        await self.client.send_request("PUT", "endpoints/sendMessage", **message)

    def _handle_call(self, snapshot):
        number = snapshot["channelvars"][DIALLED_NUMBER_VARIABLE]
        channel = self.monitor.track_channel(snapshot["id"])
        self.dialled_numbers.append(number)
        self._unanswered_phones[number].put_nowait(
            Phone(self, channel, snapshot["caller"]["number"])
        )


@asynccontextmanager
async def open_carrier():
    carrier = Carrier()
    await carrier.monitor.open_connection()
    try:
        async with carrier.exit_stack:
            yield carrier
        await asyncio.gather(*carrier.tasks)
        for snapshot in await carrier.client.send_request("GET", "channels"):
            await carrier.resources.hang_up_channel(snapshot["id"])
    finally:
        await carrier.monitor.close_connection()
        await carrier.client.close_connection()
