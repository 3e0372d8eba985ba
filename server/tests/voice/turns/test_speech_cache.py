import asyncio

import pytest

from leadline.voice.turns.speech_cache import BACKGROUND_CONCURRENCY, SpeechCache
from tests.voice.turns.fakes import FakeSynthesiser

WORD_BYTES = 4800
PROMPTS = [f"prompt{index}" for index in range(10)]


@pytest.fixture
def synthesiser():
    return FakeSynthesiser()


@pytest.fixture
def cache(synthesiser):
    return SpeechCache(synthesiser, max_bytes=2 * WORD_BYTES)


async def request_in_sequence(cache, *texts, voice="slt"):
    for text in texts:
        cache.start_clips([text], voice)
        await asyncio.sleep(1)


async def test_concurrent_requests_share_one_synthesis(cache, synthesiser):
    cache.start_clips(["one"], "slt")

    await request_in_sequence(cache, "one")

    assert synthesiser.texts == ["one"]


async def test_each_voice_has_its_own_clip(cache, synthesiser):
    await request_in_sequence(cache, "one")

    await request_in_sequence(cache, "one", voice="rms")

    assert synthesiser.texts == ["one", "one"]


async def test_least_recently_used_clip_is_evicted(cache, synthesiser):
    await request_in_sequence(cache, "one", "two", "one", "three", "one", "two")

    assert synthesiser.texts == ["one", "two", "three", "two"]


async def test_clip_that_a_call_holds_survives_eviction(cache, synthesiser):
    held_clips = cache.queue_clips(["sorry"], "slt")

    await request_in_sequence(cache, "one", "two", "three")

    assert cache.start_clips(["sorry"], "slt") == held_clips


async def test_reply_does_not_wait_for_queued_prompts(cache, synthesiser):
    cache.queue_clips(PROMPTS, "slt")

    await request_in_sequence(cache, "reply")

    assert synthesiser.texts.index("reply") == BACKGROUND_CONCURRENCY


async def test_opening_of_a_new_call_overtakes_queued_prompts(cache, synthesiser):
    cache.queue_clips(PROMPTS, "slt")

    cache.queue_clips(["opening"], "slt")

    await asyncio.sleep(1)
    assert synthesiser.texts.index("opening") == BACKGROUND_CONCURRENCY
