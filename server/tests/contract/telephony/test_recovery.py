import pytest

from leadline.providers.errors import ProviderError
from leadline.providers.telephony import DialResult
from tests.contract.harness.asterisk import wait_for_trunk
from tests.contract.harness.phones import BUSY_NUMBER
from tests.contract.harness.proxy import HttpProxy
from tests.contract.harness.waiting import wait_until
from tests.contract.telephony.adapter import (
    AGENT_TONE_HZ,
    BUSINESS_NUMBER,
    CUSTOMER_NUMBER,
    CUSTOMER_TONE_HZ,
    REPRESENTATIVE_TONE_HZ,
    send_tone,
    wait_for_release,
)

pytestmark = pytest.mark.contract

EVENTS_PATH = "/ari/events"


@pytest.fixture
async def proxy(configuration):
    async with HttpProxy(configuration.url) as proxy:
        yield proxy


@pytest.fixture
async def proxied_adapter(proxy, open_adapter):
    return await open_adapter(url=proxy.url)


async def test_wrong_password_stops_start_up_and_names_the_variable(open_adapter):
    with pytest.raises(ProviderError, match=r"ASTERISK_PASSWORD.*401"):
        await open_adapter(password="wrong")


async def test_asterisk_registers_with_the_carrier(asterisk_server):
    await wait_until(
        lambda: " Registered" in asterisk_server.run_command("pjsip show registrations")
    )


async def test_call_continues_without_the_event_socket(proxy, proxied_adapter, carrier):
    call = await proxied_adapter.connect_call(carrier)

    proxy.cut_connections(EVENTS_PATH)

    await send_tone(call.agent, call.customer, AGENT_TONE_HZ)
    assert await proxied_adapter.start_dialling() == DialResult.PROVIDER_FAULT
    assert carrier.dialled_numbers == [CUSTOMER_NUMBER]


async def test_hang_up_missed_during_a_disconnection_ends_the_call(
    proxy, proxied_adapter, carrier, asterisk_server
):
    call = await proxied_adapter.connect_call(carrier)
    proxy.cut_connections(EVENTS_PATH)
    await call.customer.hang_up_call()
    await wait_until(lambda: len(asterisk_server.get_resource("channels")) == 1)

    proxy.restore_connections()

    await call.agent.wait_for_end()
    await wait_for_release(asterisk_server)


async def test_restarted_gateway_ends_the_calls_of_a_crashed_one(
    proxy, proxied_adapter, open_adapter, carrier, asterisk_server
):
    outbound_call = await proxied_adapter.connect_call(carrier)
    caller = await carrier.place_call(from_number=CUSTOMER_NUMBER, to_number=BUSINESS_NUMBER)
    proxy.cut_connections("/")
    provider = (await open_adapter()).provider

    call_ids = await provider.list_active_call_ids()
    for call_id in call_ids:
        await provider.hang_up_call(call_id)

    assert call_ids == {outbound_call.id, proxied_adapter.inbound_calls[0].call_id}
    await outbound_call.customer.wait_for_hang_up()
    await caller.wait_for_hang_up()
    await wait_for_release(asterisk_server)


async def test_call_that_ended_during_a_crash_leaves_only_its_recording(
    proxy, proxied_adapter, open_adapter, carrier, asterisk_server
):
    call = await proxied_adapter.connect_call(carrier)
    await send_tone(call.customer, call.agent, CUSTOMER_TONE_HZ)
    proxy.cut_connections("/")
    await call.customer.hang_up_call()
    await wait_until(lambda: not asterisk_server.get_resource("channels"))

    provider = (await open_adapter()).provider

    assert asterisk_server.get_resource("bridges") == []
    assert await provider.get_recording_url(call.id) is not None


async def test_transferred_call_survives_a_crash(proxy, proxied_adapter, carrier):
    call = await proxied_adapter.connect_call(carrier)
    representative = await proxied_adapter.complete_transfer(call, carrier)

    proxy.cut_connections("/")

    await send_tone(representative, call.customer, REPRESENTATIVE_TONE_HZ)
    proxy.restore_connections()


async def test_displaced_gateway_finishes_its_call_and_leaves_new_ones_to_the_other(
    adapter, call, open_adapter, carrier
):
    second_adapter = await open_adapter()

    await call.customer.hang_up_call()

    await call.agent.wait_for_end()
    assert await adapter.start_dialling() == DialResult.PROVIDER_FAULT
    await second_adapter.connect_call(carrier)


async def test_gateway_dials_again_after_asterisk_restarts(adapter, call, carrier, asterisk_server):
    asterisk_server.kill_server()
    await call.agent.wait_for_end()

    asterisk_server.start_server()
    wait_for_trunk(asterisk_server)

    async def is_busy_reported():
        return await adapter.start_dialling(BUSY_NUMBER) == DialResult.BUSY

    await wait_until(is_busy_reported)
