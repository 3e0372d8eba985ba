import pytest

from tests.contract.telephony.adapter import (
    BUSINESS_NUMBER,
    CUSTOMER_NUMBER,
    CUSTOMER_TONE_HZ,
    send_tone,
    wait_for_release,
)

pytestmark = pytest.mark.contract


async def test_accepted_call_reaches_the_answer_handler_under_its_id(adapter, carrier):
    phone = await carrier.place_call(from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER)

    (inbound_call,) = adapter.inbound_calls
    await send_tone(phone, await adapter.wait_for_line(inbound_call.call_id), CUSTOMER_TONE_HZ)
    assert await adapter.provider.list_active_call_ids() == {inbound_call.call_id}


@pytest.mark.parametrize(
    ("from_number", "to_number", "expected_from_number"),
    [
        (CUSTOMER_NUMBER, BUSINESS_NUMBER, CUSTOMER_NUMBER),
        ("4155550123", "12125550100", CUSTOMER_NUMBER),
        ("anonymous", BUSINESS_NUMBER, ""),
    ],
)
async def test_numbers_arrive_in_e164(
    adapter, carrier, from_number, to_number, expected_from_number
):
    await carrier.place_call(from_number=from_number, to_number=to_number)

    (call,) = adapter.inbound_calls
    assert (call.from_number, call.to_number) == (expected_from_number, BUSINESS_NUMBER)


async def test_call_to_the_registered_contact_is_routed_by_its_to_header(adapter, carrier):
    await carrier.place_call(
        from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER, endpoint="registered-contact"
    )

    assert [call.to_number for call in adapter.inbound_calls] == [BUSINESS_NUMBER]


async def test_rejected_call_is_never_answered(adapter, carrier, asterisk_server):
    adapter.accepts_inbound_calls = False

    phone = await carrier.place_call(from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER)

    assert phone.channel.sip_status == 486
    assert adapter.lines == {}
    await wait_for_release(asterisk_server)


async def test_call_without_a_gateway_is_refused_for_failover(carrier, asterisk_server):
    phone = await carrier.place_call(from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER)

    assert phone.channel.sip_status == 503


async def test_call_from_an_address_outside_the_trunk_is_refused(adapter, carrier):
    phone = await carrier.place_call(
        from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER, endpoint="unlisted"
    )

    assert phone.channel.sip_status == 401
    assert adapter.inbound_calls == []


async def test_call_is_not_listed_before_the_gateway_has_accepted_it(adapter, carrier):
    listings = []

    async def list_calls_and_reject(call):
        listings.append(await adapter.provider.list_active_call_ids())
        return False

    adapter.provider.register_inbound_handler(list_calls_and_reject)

    await carrier.place_call(from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER)

    assert listings == [set()]
