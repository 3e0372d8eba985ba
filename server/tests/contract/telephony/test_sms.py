import asyncio
import json

import pytest

from leadline.providers.asterisk.ari import AriClient
from leadline.providers.asterisk.sms import SipSmsSender
from leadline.providers.errors import ProviderError
from tests.contract.harness.asterisk import ASTERISK_PASSWORD, CARRIER_URL, disconnect_trunk
from tests.contract.telephony.adapter import BUSINESS_NUMBER, CUSTOMER_NUMBER

pytestmark = pytest.mark.contract


@pytest.fixture
async def deliver_sms(configuration):
    """A function that sends a text, and returns the message that the carrier received."""
    client = AriClient(CARRIER_URL, ASTERISK_PASSWORD)
    socket = await client.open_event_socket()
    await client.send_request(
        "POST", "applications/leadline/subscription", eventSource="endpoint:PJSIP/account"
    )

    async def deliver_sms(text):
        await asyncio.to_thread(send_sms, text)
        async with asyncio.timeout(30):
            while "message" not in (event := json.loads(await socket.recv())):
                pass
        return event["message"]

    yield deliver_sms
    await socket.close()
    await client.close_connection()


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
