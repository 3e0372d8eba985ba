import asyncio
from contextlib import nullcontext

import pytest

from leadline.providers.asterisk.provider import AsteriskTelephonyProvider
from leadline.providers.telephony import DialResult, TransferResult
from tests.contract.harness.audio import create_tone
from tests.contract.telephony.adapter import (
    AGENT_TONE_HZ,
    BRIEFING_TONE_HZ,
    ToneSynthesiser,
    wait_for_tone,
)
from tests.telephony_contract import (
    BUSINESS_NUMBER,
    CUSTOMER_NUMBER,
    REPRESENTATIVE_NUMBER,
    TelephonyProviderContract,
)

SIP_STATUSES = {
    DialResult.BUSY: 486,
    DialResult.NO_ANSWER: 480,
    DialResult.INVALID_NUMBER: 404,
    DialResult.PROVIDER_FAULT: 503,
}
TRANSFER_KEYS = {TransferResult.ACCEPTED: "1", TransferResult.DECLINED: "2"}


class SipNetwork:
    def __init__(self, configuration, carrier):
        self.provider = AsteriskTelephonyProvider(
            configuration, synthesiser=ToneSynthesiser(), connection_factory=nullcontext
        )
        self._carrier = carrier

    def script_customer(self, dial_result):
        self._carrier.tasks.append(asyncio.create_task(self._act_as_customer(dial_result)))

    def script_transfer(self, transfer_result):
        self._carrier.tasks.append(asyncio.create_task(self._act_as_rep(transfer_result)))

    async def call_business(self):
        await self._carrier.place_call(from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER)

    async def speak(self, media):
        await media.send_audio(create_tone(AGENT_TONE_HZ, 0.5))
        await media.wait_for_playback()

    async def wait_for_end(self, media):
        while await media.receive_input():
            pass

    async def _act_as_customer(self, dial_result):
        phone = await self._carrier.wait_for_call(CUSTOMER_NUMBER)
        if dial_result == DialResult.ANSWERED:
            await phone.answer_call()
        else:
            await phone.reject_call(SIP_STATUSES[dial_result])

    async def _act_as_rep(self, transfer_result):
        phone = await self._carrier.answer_call(REPRESENTATIVE_NUMBER)
        await wait_for_tone(phone, BRIEFING_TONE_HZ)
        await phone.press_key(TRANSFER_KEYS[transfer_result])


@pytest.mark.contract
class TestAsteriskTelephonyProvider(TelephonyProviderContract):
    @pytest.fixture
    def network(self, configuration, carrier):
        return SipNetwork(configuration, carrier)
