import asyncio
from uuid import uuid4

import pytest

from leadline.providers.telephony import DialResult
from tests.contract.telephony.adapter import BUSINESS_NUMBER, CUSTOMER_NUMBER, wait_for_release

pytestmark = pytest.mark.contract


async def test_answered_call_is_active_and_shows_the_business_number(adapter, call):
    assert await adapter.provider.list_active_call_ids() == {call.id}
    assert call.customer.caller_number == BUSINESS_NUMBER


@pytest.mark.parametrize(
    ("sip_status", "expected_result"),
    [
        (486, DialResult.BUSY),
        (480, DialResult.NO_ANSWER),
        (603, DialResult.NO_ANSWER),
        (404, DialResult.INVALID_NUMBER),
        (484, DialResult.INVALID_NUMBER),
        (402, DialResult.PROVIDER_FAULT),
        (403, DialResult.PROVIDER_FAULT),
        (503, DialResult.PROVIDER_FAULT),
    ],
)
async def test_carrier_response_gives_dial_result(adapter, carrier, sip_status, expected_result):
    dial = adapter.start_dialling()
    phone = await carrier.wait_for_call(CUSTOMER_NUMBER)

    await phone.reject_call(sip_status)

    assert await dial == expected_result
    assert adapter.lines == {}


async def test_phone_that_rings_out_is_no_answer(open_adapter, carrier, asterisk_server):
    adapter = await open_adapter(ring_timeout_sec=3)
    dial = adapter.start_dialling()
    phone = await carrier.wait_for_call(CUSTOMER_NUMBER)

    await phone.start_ringing()

    assert await dial == DialResult.NO_ANSWER
    await wait_for_release(asterisk_server)


async def test_trunk_that_never_rings_is_a_provider_fault(open_adapter):
    adapter = await open_adapter(ring_timeout_sec=1)

    assert await adapter.start_dialling() == DialResult.PROVIDER_FAULT


async def test_premium_number_is_not_dialled(adapter, carrier):
    assert await adapter.start_dialling("+19005550123") == DialResult.INVALID_NUMBER
    assert carrier.dialled_numbers == []


async def test_dial_prefix_replaces_the_plus_sign(open_adapter, carrier):
    adapter = await open_adapter(dial_prefix="011")
    dial = adapter.start_dialling()

    await carrier.answer_call("01114155550123")

    assert await dial == DialResult.ANSWERED


async def test_one_call_id_is_dialled_once(adapter, carrier):
    call_id = uuid4()
    dials = [adapter.start_dialling(call_id=call_id) for _ in range(2)]

    await carrier.answer_call(CUSTOMER_NUMBER)

    assert await asyncio.gather(*dials) == [DialResult.ANSWERED, DialResult.PROVIDER_FAULT]
    assert carrier.dialled_numbers == [CUSTOMER_NUMBER]


async def test_hanging_up_cancels_a_ringing_call(adapter, carrier):
    call_id = uuid4()
    dial = adapter.start_dialling(call_id=call_id)
    phone = await carrier.wait_for_call(CUSTOMER_NUMBER)

    await adapter.provider.hang_up_call(call_id)

    assert await dial == DialResult.NO_ANSWER
    await phone.wait_for_hang_up()


async def test_hanging_up_ends_both_sides_and_frees_the_call(adapter, call, asterisk_server):
    await adapter.provider.hang_up_call(call.id)

    assert asterisk_server.get_resource("channels") == []
    assert asterisk_server.get_resource("bridges") == []
    await call.customer.wait_for_hang_up()
    await call.agent.wait_for_end()


async def test_customer_hang_up_ends_the_stream_and_frees_the_call(call, asterisk_server):
    await call.customer.hang_up_call()

    await call.agent.wait_for_end()
    await wait_for_release(asterisk_server)


async def test_failed_answer_handler_hangs_up_instead_of_leaving_silence(adapter, carrier):
    async def raise_error(call_id, connection):
        raise RuntimeError("The handler failed")

    adapter.provider.register_answer_handler(raise_error)
    dial = adapter.start_dialling()

    phone = await carrier.answer_call(CUSTOMER_NUMBER)

    await phone.wait_for_hang_up()
    assert await dial == DialResult.ANSWERED
