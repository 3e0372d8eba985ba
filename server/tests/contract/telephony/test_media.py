import asyncio

import pytest

from leadline.providers.asterisk.ari import AriClient, AriError
from tests.contract.harness.audio import BYTES_PER_SEC, create_tone, measure_tone_sec
from tests.contract.harness.waiting import wait_until
from tests.contract.telephony.adapter import (
    AGENT_TONE_HZ,
    CUSTOMER_TONE_HZ,
    send_tone,
    wait_for_release,
    wait_for_tone,
)

pytestmark = pytest.mark.contract

SECOND_TONE_HZ = 1500


async def test_agent_hears_the_customer(call):
    await send_tone(call.customer, call.agent, CUSTOMER_TONE_HZ)

    assert measure_tone_sec(call.customer.received_audio, CUSTOMER_TONE_HZ) == 0


async def test_audio_sent_in_partial_frames_is_played_whole(call):
    tone = create_tone(AGENT_TONE_HZ, 1)

    for index in range(0, len(tone), 250):
        await call.agent.media.send_audio(tone[index : index + 250])

    await wait_for_tone(call.customer, AGENT_TONE_HZ, 0.9)


async def test_audio_longer_than_asterisks_queue_is_played_to_its_end(call):
    await call.agent.play_audio(bytes(21 * BYTES_PER_SEC) + create_tone(AGENT_TONE_HZ, 0.5))

    await wait_for_tone(call.customer, AGENT_TONE_HZ)


async def test_flush_stops_the_audio_and_releases_its_waiter(call):
    playback = asyncio.create_task(call.agent.play_audio(create_tone(AGENT_TONE_HZ, 120)))
    await wait_for_tone(call.customer, AGENT_TONE_HZ)

    await call.agent.media.flush_audio()

    await asyncio.wait_for(playback, 30)
    await send_tone(call.agent, call.customer, SECOND_TONE_HZ)
    assert measure_tone_sec(call.customer.received_audio, AGENT_TONE_HZ) < 9


async def test_paused_audio_plays_only_after_resuming(call):
    await call.agent.media.pause_playback()
    await call.agent.media.send_audio(create_tone(AGENT_TONE_HZ, 0.5))
    await send_tone(call.customer, call.agent, CUSTOMER_TONE_HZ)
    assert measure_tone_sec(call.customer.received_audio, AGENT_TONE_HZ) == 0

    await call.agent.media.resume_playback()

    await wait_for_tone(call.customer, AGENT_TONE_HZ, 0.4)


async def test_flush_ends_a_pause(call):
    await call.agent.media.pause_playback()

    await call.agent.media.flush_audio()

    await asyncio.wait_for(send_tone(call.agent, call.customer, AGENT_TONE_HZ), 30)


async def test_silence_is_supplied_while_the_carrier_sends_no_audio(call):
    await wait_until(lambda: len(call.agent.received_audio) >= BYTES_PER_SEC // 2)

    assert not any(call.agent.received_audio)


async def test_each_key_press_arrives_once(call):
    await call.customer.press_key("9#")

    await wait_until(lambda: "#" in call.agent.digits)
    assert call.agent.digits == ["9", "#"]


async def test_hang_up_releases_a_playback_waiter(call):
    playback = asyncio.create_task(call.agent.play_audio(create_tone(AGENT_TONE_HZ, 120)))

    await call.customer.hang_up_call()

    await asyncio.wait_for(playback, 30)


async def test_lost_media_socket_ends_the_call(call, asterisk_server):
    media_channel = asterisk_server.get_resource(f"channels/{call.id}.agent-media")

    asterisk_server.run_command(f"channel request hangup {media_channel['name']}")

    await call.customer.wait_for_hang_up()
    await wait_for_release(asterisk_server)


@pytest.mark.parametrize(("is_issued", "expected_status"), [(True, "409"), (False, "404")])
async def test_media_socket_accepts_only_an_unused_connection_id(
    call, configuration, asterisk_server, is_issued, expected_status
):
    path = f"channels/{call.id}.agent-media/variable?variable=MEDIA_WEBSOCKET_CONNECTION_ID"
    connection_id = asterisk_server.get_resource(path)["value"] if is_issued else "unknown"
    client = AriClient(configuration.url, configuration.password)

    with pytest.raises(AriError, match=expected_status):
        await client.open_media_socket(connection_id)
