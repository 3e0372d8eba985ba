import asyncio

import pytest

from leadline.providers.asterisk.sms import SipSmsSender
from leadline.providers.errors import ProviderError
from leadline.providers.telephony import TextMessage
from tests.contract.harness.asterisk import disconnect_trunk
from tests.contract.harness.waiting import TIMEOUT_SEC
from tests.contract.telephony.adapter import BUSINESS_NUMBER, CUSTOMER_NUMBER

pytestmark = pytest.mark.contract


@pytest.fixture
def deliver_sms(configuration, carrier):
    """A function that sends a text, and returns the message that the carrier received."""

    async def deliver_sms(text):
        await asyncio.to_thread(send_sms, text)
        return await asyncio.wait_for(carrier.text_messages.get(), TIMEOUT_SEC)

    return deliver_sms


def send_sms(text):
    SipSmsSender().send_sms(from_number=BUSINESS_NUMBER, to_number=CUSTOMER_NUMBER, text=text)


async def test_message_reaches_the_carrier_with_both_numbers(deliver_sms):
    message = await deliver_sms("See you at 10:00, José ✓")

    assert message["body"] == "See you at 10:00, José ✓"
    assert f"sip:{BUSINESS_NUMBER}@" in message["from"]
    assert f"sip:{CUSTOMER_NUMBER}@" in message["to"]


async def test_line_breaks_in_the_text_add_no_header(deliver_sms):
    text = "Dana\r\nContent-Length: 0\r\nX-Name: value\r\n\r\nsee you soon"

    assert (await deliver_sms(text))["body"] == text


def test_message_for_a_dead_trunk_fails_and_may_be_retried(configuration, asterisk_pair):
    with disconnect_trunk(*asterisk_pair), pytest.raises(ProviderError, match="trunk") as failure:
        send_sms("Hello")

    assert failure.value.retryable


async def test_reply_reaches_the_text_handler(adapter, carrier):
    await carrier.send_text("STOP", from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER)

    message = await asyncio.wait_for(adapter.text_messages.get(), TIMEOUT_SEC)

    assert message == TextMessage(CUSTOMER_NUMBER, BUSINESS_NUMBER, "STOP")
