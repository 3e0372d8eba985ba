from dataclasses import replace
from uuid import uuid4

import pytest

from dev.telephony import FakeTelephonyProvider
from dev.telephony.scenarios import Scenario
from leadline.providers.telephony import HangUp, InboundCall
from tests.telephony_contract import BUSINESS_NUMBER, CUSTOMER_NUMBER, TelephonyProviderContract


class FakeNetwork:
    def __init__(self):
        self._scenario = Scenario()
        self.provider = FakeTelephonyProvider(lambda number: self._scenario)

    def script_customer(self, dial_result):
        self._scenario = replace(self._scenario, dial_result=dial_result)

    def script_transfer(self, transfer_result):
        self._scenario = replace(self._scenario, transfer_result=transfer_result)

    async def call_business(self):
        inbound_call = InboundCall(uuid4(), CUSTOMER_NUMBER, BUSINESS_NUMBER)
        await self.provider.receive_call(inbound_call, self._scenario)

    async def speak(self, connection):
        await connection.speak_text(["Got it."], voice="slt", expected_reply="none")

    async def wait_for_end(self, connection):
        while await connection.receive_event() != HangUp():
            pass


@pytest.mark.django_db
class TestFakeTelephonyProvider(TelephonyProviderContract):
    @pytest.fixture
    def network(self):
        return FakeNetwork()
