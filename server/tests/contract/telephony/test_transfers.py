import pytest

from leadline.providers.telephony import TransferResult
from tests.contract.harness.audio import measure_tone_sec
from tests.contract.telephony.adapter import (
    AGENT_TONE_HZ,
    BRIEFING_TONE_HZ,
    BUSINESS_NUMBER,
    CUSTOMER_NUMBER,
    CUSTOMER_TONE_HZ,
    REPRESENTATIVE_NUMBER,
    REPRESENTATIVE_TONE_HZ,
    send_tone,
    wait_for_release,
    wait_for_tone,
)

pytestmark = pytest.mark.contract


async def test_accepted_transfer_joins_the_two_people_without_the_agent(adapter, call, carrier):
    representative = await adapter.complete_transfer(call, carrier)

    await send_tone(representative, call.customer, REPRESENTATIVE_TONE_HZ)
    await send_tone(call.customer, representative, CUSTOMER_TONE_HZ)
    assert measure_tone_sec(call.agent.received_audio, CUSTOMER_TONE_HZ) == 0
    assert not call.agent.has_ended


async def test_only_the_representative_hears_the_briefing(adapter, call, carrier):
    representative = await adapter.complete_transfer(call, carrier)

    assert adapter.synthesiser.texts[-1].startswith("Dana is calling. Press 1")
    assert representative.caller_number == BUSINESS_NUMBER
    assert measure_tone_sec(call.customer.received_audio, BRIEFING_TONE_HZ) == 0


async def test_customer_hears_ringing_while_waiting(adapter, call, carrier):
    transfer = adapter.start_transfer(call)
    representative = await carrier.wait_for_call(REPRESENTATIVE_NUMBER)

    await call.customer.wait_for_sound()

    await representative.reject_call(486)
    await transfer


@pytest.mark.parametrize("customer_leaves_first", [True, False])
async def test_either_person_ends_a_transferred_call(
    adapter, call, carrier, asterisk_server, customer_leaves_first
):
    representative = await adapter.complete_transfer(call, carrier)
    first, second = (call.customer, representative)[:: 1 if customer_leaves_first else -1]

    await first.hang_up_call()

    await second.wait_for_hang_up()
    await call.agent.wait_for_end()
    await wait_for_release(asterisk_server)


async def test_voicemail_cannot_take_a_transfer(open_adapter, carrier):
    adapter = await open_adapter(transfer_key_timeout_sec=0.2)
    call = await adapter.connect_call(carrier)
    transfer = adapter.start_transfer(call)

    voicemail = await carrier.answer_call(REPRESENTATIVE_NUMBER)

    assert await transfer == TransferResult.VOICEMAIL
    await voicemail.wait_for_hang_up()
    await send_tone(call.agent, call.customer, AGENT_TONE_HZ)


async def test_key_2_declines_and_other_keys_are_ignored(adapter, call, carrier):
    transfer = adapter.start_transfer(call)
    representative = await carrier.answer_call(REPRESENTATIVE_NUMBER)
    await wait_for_tone(representative, BRIEFING_TONE_HZ)

    await representative.press_key("42")

    assert await transfer == TransferResult.DECLINED
    await representative.wait_for_hang_up()


@pytest.mark.parametrize(
    ("sip_status", "expected_result"),
    [
        (486, TransferResult.DECLINED),
        (603, TransferResult.DECLINED),
        (480, TransferResult.NO_ANSWER),
        (503, TransferResult.FAILED),
    ],
)
async def test_refused_transfer_returns_the_customer_to_the_agent(
    adapter, call, carrier, sip_status, expected_result
):
    transfer = adapter.start_transfer(call)
    representative = await carrier.wait_for_call(REPRESENTATIVE_NUMBER)

    await representative.reject_call(sip_status)

    assert await transfer == expected_result
    await send_tone(call.agent, call.customer, AGENT_TONE_HZ)


async def test_second_representative_accepts_after_the_first_rings_out(open_adapter, carrier):
    adapter = await open_adapter(transfer_ring_timeout_sec=3)
    call = await adapter.connect_call(carrier)
    transfer = adapter.start_transfer(call)
    await (await carrier.wait_for_call(REPRESENTATIVE_NUMBER)).start_ringing()
    assert await transfer == TransferResult.NO_ANSWER

    representative = await adapter.complete_transfer(call, carrier)

    await send_tone(representative, call.customer, REPRESENTATIVE_TONE_HZ)


@pytest.mark.parametrize("is_answered", [False, True])
async def test_customer_hang_up_cancels_the_second_leg(
    adapter, call, carrier, asterisk_server, is_answered
):
    transfer = adapter.start_transfer(call)
    representative = await carrier.wait_for_call(REPRESENTATIVE_NUMBER)
    await (representative.answer_call() if is_answered else representative.start_ringing())

    await call.customer.hang_up_call()

    assert await transfer == TransferResult.CALLER_HUNG_UP
    await representative.wait_for_hang_up()
    await wait_for_release(asterisk_server)


async def test_cancelled_transfer_hangs_up_the_second_leg(adapter, call, carrier):
    transfer = adapter.start_transfer(call)
    representative = await carrier.wait_for_call(REPRESENTATIVE_NUMBER)

    transfer.cancel()

    await representative.wait_for_hang_up()
    await send_tone(call.agent, call.customer, AGENT_TONE_HZ)


async def test_transfer_uses_the_prepared_briefing_when_synthesis_is_down(adapter, call, carrier):
    adapter.synthesiser.is_failing = True

    representative = await adapter.complete_transfer(call, carrier)

    assert measure_tone_sec(representative.received_audio, BRIEFING_TONE_HZ) > 0


async def test_transfer_outside_the_allowed_regions_is_not_dialled(adapter, call, carrier):
    result = await adapter.start_transfer(call, "+442079460123")

    assert result == TransferResult.FAILED
    assert carrier.dialled_numbers == [CUSTOMER_NUMBER]
