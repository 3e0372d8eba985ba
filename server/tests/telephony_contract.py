"""What the gateway relies on from every TelephonyProvider.

Subclass TelephonyProviderContract and supply a `network` fixture with:

- `provider`: the provider under test, not yet opened.
- `script_customer(dial_result)`: the next call to CUSTOMER_NUMBER gets that result.
- `script_transfer(transfer_result)`: the transfer of that call gets that result.
- `async call_business()`: CUSTOMER_NUMBER rings BUSINESS_NUMBER; returns once answered or refused.
- `async speak(connection)`: puts some audio on the answered line.
- `async wait_for_end(connection)`: returns when `connection` reports the end of the call.
"""

import asyncio
import wave
from collections import defaultdict
from types import SimpleNamespace
from urllib.parse import urlsplit
from urllib.request import url2pathname
from uuid import uuid4

import pytest

from leadline.providers.telephony import DialResult, TransferResult

BUSINESS_NUMBER = "+12125550100"
CUSTOMER_NUMBER = "+14155550123"
REPRESENTATIVE_NUMBER = "+19175550101"
TIMEOUT_SEC = 30


class Handlers:
    """Holds each answered call open, as the gateway does."""

    def __init__(self):
        self.connections = defaultdict(asyncio.Future)
        self.inbound_calls = []
        self.accepts_inbound_calls = True
        self.is_released = asyncio.Event()

    async def handle_answer(self, call_id, connection):
        self.connections[call_id].set_result(connection)
        await self.is_released.wait()

    async def handle_inbound_call(self, inbound_call):
        self.inbound_calls.append(inbound_call)
        return self.accepts_inbound_calls

    async def wait_for_answer(self, call_id):
        return await asyncio.wait_for(self.connections[call_id], TIMEOUT_SEC)


def place_call(provider, call_id):
    return provider.place_call(
        call_id=call_id, from_number=BUSINESS_NUMBER, to_number=CUSTOMER_NUMBER
    )


class TelephonyProviderContract:
    @pytest.fixture
    def handlers(self):
        return Handlers()

    @pytest.fixture
    async def provider(self, network, handlers):
        network.provider.register_answer_handler(handlers.handle_answer)
        network.provider.register_inbound_handler(handlers.handle_inbound_call)
        await network.provider.open_connection()
        yield network.provider
        handlers.is_released.set()
        await network.provider.close_connection()

    @pytest.fixture
    def connect_call(self, network, provider, handlers):
        async def connect_call():
            call_id = uuid4()
            network.script_customer(DialResult.ANSWERED)
            assert await place_call(provider, call_id) == DialResult.ANSWERED
            return SimpleNamespace(id=call_id, connection=await handlers.wait_for_answer(call_id))

        return connect_call

    async def test_answered_call_is_active(self, provider, connect_call):
        call = await connect_call()

        assert await provider.list_active_call_ids() == {call.id}

    @pytest.mark.parametrize("result", sorted(set(DialResult) - {DialResult.ANSWERED}))
    async def test_unanswered_call_reports_why(self, network, provider, handlers, result):
        network.script_customer(result)

        assert await place_call(provider, uuid4()) == result
        assert handlers.connections == {}

    async def test_hanging_up_ends_the_call(self, network, provider, connect_call):
        call = await connect_call()

        await provider.hang_up_call(call.id)

        await asyncio.wait_for(network.wait_for_end(call.connection), TIMEOUT_SEC)
        assert await provider.list_active_call_ids() == set()

    async def test_hanging_up_an_unknown_call_leaves_others_alone(self, provider, connect_call):
        call = await connect_call()

        await provider.hang_up_call(uuid4())

        assert await provider.list_active_call_ids() == {call.id}

    async def test_accepted_inbound_call_is_answered(self, network, provider, handlers):
        await network.call_business()

        [call] = handlers.inbound_calls
        assert (call.from_number, call.to_number) == (CUSTOMER_NUMBER, BUSINESS_NUMBER)
        assert await handlers.wait_for_answer(call.call_id) is not None

    async def test_rejected_inbound_call_is_not_answered(self, network, provider, handlers):
        handlers.accepts_inbound_calls = False

        await network.call_business()

        assert len(handlers.inbound_calls) == 1
        assert handlers.connections == {}

    @pytest.mark.parametrize("result", [TransferResult.ACCEPTED, TransferResult.DECLINED])
    async def test_transfer_reports_its_result(self, network, provider, connect_call, result):
        network.script_transfer(result)
        call = await connect_call()

        transfer_result = await provider.transfer_call(
            call_id=call.id,
            to_number=REPRESENTATIVE_NUMBER,
            briefing="Dana is calling.",
            voice="slt",
        )

        assert transfer_result == result

    async def test_recording_is_a_stereo_wav(self, network, provider, connect_call):
        call = await connect_call()
        await network.speak(call.connection)
        await provider.hang_up_call(call.id)

        recording_url = await provider.get_recording_url(call.id)

        with wave.open(url2pathname(urlsplit(recording_url).path)) as recording:
            assert (recording.getnchannels(), recording.getsampwidth()) == (2, 2)
            assert recording.getnframes() > 0

    async def test_discarded_recording_is_gone(self, network, provider, connect_call):
        call = await connect_call()
        await network.speak(call.connection)

        await provider.discard_recording(call.id)

        await provider.hang_up_call(call.id)
        assert await provider.get_recording_url(call.id) is None

    async def test_unknown_call_has_no_recording(self, provider):
        assert await provider.get_recording_url(uuid4()) is None
