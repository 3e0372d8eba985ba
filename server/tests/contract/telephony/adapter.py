"""The Asterisk provider without turn-taking: a test holds each call's raw MediaStream."""

import asyncio
from contextlib import nullcontext
from dataclasses import dataclass
from uuid import UUID, uuid4

from leadline.providers.asterisk.provider import AsteriskTelephonyProvider
from leadline.providers.errors import ProviderError
from leadline.providers.media import AudioFrame, KeypadDigit
from tests.contract.harness.audio import create_tone, measure_tone_sec
from tests.contract.harness.phones import Phone
from tests.contract.harness.waiting import wait_until

BUSINESS_NUMBER = "+12125550100"
CUSTOMER_NUMBER = "+14155550123"
REPRESENTATIVE_NUMBER = "+19175550101"

CUSTOMER_TONE_HZ = 600
AGENT_TONE_HZ = 1100
REPRESENTATIVE_TONE_HZ = 1800
BRIEFING_TONE_HZ = 2400


class ToneSynthesiser:
    """Speaks every text as one second of BRIEFING_TONE_HZ, so a test can tell who heard it."""

    def __init__(self):
        self.texts = []
        self.is_failing = False

    async def stream_speech(self, text, *, voice):
        if self.is_failing:
            raise ProviderError("The synthesiser is down")
        self.texts.append(text)
        yield create_tone(BRIEFING_TONE_HZ, 1)

    async def close_connection(self):
        pass


class AgentLine:
    """The agent's end of a call, with all that it has received."""

    def __init__(self, media):
        self.media = media
        self.received_audio = bytearray()
        self.digits = []
        self.has_ended = False

    async def read_inputs(self):
        while received_input := await self.media.receive_input():
            match received_input:
                case AudioFrame(pcm):
                    self.received_audio += pcm
                case KeypadDigit(digit):
                    self.digits.append(digit)
        self.has_ended = True

    async def play_audio(self, pcm):
        await self.media.send_audio(pcm)
        await self.media.wait_for_playback()

    async def wait_for_end(self):
        await wait_until(lambda: self.has_ended)


@dataclass
class AnsweredCall:
    id: UUID
    agent: AgentLine
    customer: Phone


class Adapter:
    def __init__(self, configuration):
        self.synthesiser = ToneSynthesiser()
        self.provider = AsteriskTelephonyProvider(
            configuration, synthesiser=self.synthesiser, connection_factory=nullcontext
        )
        self.lines = {}
        self.inbound_calls = []
        self.text_messages = asyncio.Queue()
        self.accepts_inbound_calls = True
        self.provider.register_answer_handler(self._handle_answer)
        self.provider.register_inbound_handler(self._handle_inbound_call)
        self.provider.register_text_handler(self.text_messages.put)

    def start_dialling(self, to_number=CUSTOMER_NUMBER, call_id=None):
        return asyncio.create_task(
            self.provider.place_call(
                call_id=call_id or uuid4(), from_number=BUSINESS_NUMBER, to_number=to_number
            )
        )

    def start_transfer(self, call, to_number=REPRESENTATIVE_NUMBER):
        return asyncio.create_task(
            self.provider.transfer_call(
                call_id=call.id, to_number=to_number, briefing="Dana is calling.", voice="slt"
            )
        )

    async def connect_call(self, carrier, to_number=CUSTOMER_NUMBER):
        call_id = uuid4()
        dial = self.start_dialling(to_number, call_id)
        customer = await carrier.answer_call(to_number)
        await dial
        return AnsweredCall(call_id, await self.wait_for_line(call_id), customer)

    async def complete_transfer(self, call, carrier, to_number=REPRESENTATIVE_NUMBER):
        """Return the representative's phone, joined to the customer."""
        transfer = self.start_transfer(call, to_number)
        representative = await carrier.answer_call(to_number)
        await wait_for_tone(representative, BRIEFING_TONE_HZ)
        await representative.press_key("1")
        assert await transfer == "accepted"
        return representative

    async def wait_for_line(self, call_id):
        return await wait_until(lambda: self.lines.get(call_id))

    async def _handle_answer(self, call_id, media):
        self.lines[call_id] = AgentLine(media)
        await self.lines[call_id].read_inputs()

    async def _handle_inbound_call(self, call):
        self.inbound_calls.append(call)
        return self.accepts_inbound_calls


async def wait_for_tone(listener, frequency_hz, duration_sec=0.2):
    await wait_until(
        lambda: measure_tone_sec(listener.received_audio, frequency_hz) >= duration_sec
    )


async def send_tone(speaker, listener, frequency_hz):
    """Play a tone, and return when `listener` has heard it."""
    await speaker.play_audio(create_tone(frequency_hz, 0.8))
    await wait_for_tone(listener, frequency_hz)


async def wait_for_release(server):
    await wait_until(
        lambda: not server.get_resource("channels") and not server.get_resource("bridges")
    )
