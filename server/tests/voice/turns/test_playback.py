import asyncio
from unittest.mock import Mock

import pytest

from leadline.conversation.state import Expectation, ReplyKind, Topic
from leadline.voice.playback import Playback
from tests.voice.turns.fakes import AGENT_WORD_MS, SYNTHESIS_SEC
from tests.voice.turns.line import VOICE

EXPECTATION = Expectation(Topic.QUESTION, ReplyKind.YES_NO, None, (), 7)
QUESTION = "Do you have a south-facing roof?"


@pytest.fixture
async def playback(line):
    playback = Playback(line.connection, transcript=Mock(), voice=VOICE, disclosures=())
    task = asyncio.create_task(playback.play_sentences())
    yield playback
    task.cancel()


@pytest.fixture
def play_reply(line, playback):
    """A function that plays a reply, which the customer cuts off after `word_count` words."""

    async def play_reply(*sentences, word_count=None):
        playback.start_turn()
        for sentence in sentences:
            playback.queue_sentence(sentence, EXPECTATION)
        if word_count is not None:
            await asyncio.sleep(SYNTHESIS_SEC + word_count * AGENT_WORD_MS / 1000)
            await line.say_words("no", duration_ms=200, silence_ms=600)
        await playback.wait_until_idle()

    return play_reply


async def test_queued_prompt_is_not_heard(playback):
    playback.queue_sentence(QUESTION, EXPECTATION)

    assert not playback.is_prompt_heard


@pytest.mark.parametrize(("word_count", "expected"), [(2, False), (5, True)])
async def test_prompt_is_heard_from_its_middle(playback, play_reply, word_count, expected):
    await play_reply("Thanks.", QUESTION, word_count=word_count)

    assert playback.is_prompt_heard == expected


async def test_prompt_is_not_heard_because_an_earlier_one_began_alike(playback, play_reply):
    await play_reply("Do you have a minute now?")

    await play_reply("Thanks for that.", QUESTION, word_count=1)

    assert not playback.is_prompt_heard


async def test_confirmation_of_another_time_must_be_heard_again(playback, play_reply):
    await play_reply("That's Monday at ten.", "Shall I book it?")

    await play_reply("That's Friday at two.", "Shall I book it?", word_count=1)

    assert not playback.is_prompt_heard


async def test_repetition_of_a_heard_prompt_may_be_cut_off(playback, play_reply):
    await play_reply("Thanks.", QUESTION)

    await play_reply(QUESTION, word_count=1)

    assert playback.is_prompt_heard
