import asyncio

import pytest

from leadline.conversation.state import ReplyKind
from leadline.providers.telephony import KeyPress
from tests.voice.turns.fakes import AGENT_WORD_MS

STATEMENT = "Panels are covered for twenty five years and batteries for ten."
QUESTION = "Do you own the home where you live?"


@pytest.fixture
async def speech(line):
    """The agent is four words into a statement that is followed by a question."""
    task = line.start_speech(STATEMENT, QUESTION, expected_reply=ReplyKind.YES_NO)
    await asyncio.sleep(0.1 + 4 * AGENT_WORD_MS / 1000)
    return task


async def test_onset_of_speech_pauses_playback(line, speech):
    await line.say_words("wait", duration_ms=160)

    assert line.media.is_paused


async def test_wait_in_mid_sentence_clears_queued_audio(line, speech):
    await line.say_words("wait", duration_ms=300, silence_ms=600)

    assert (await speech).was_interrupted
    assert line.media.queued_ms == 0
    assert line.list_turns() == ["wait"]


async def test_interrupted_line_holds_only_the_played_words(line, speech):
    await line.say_words("wait", duration_ms=300)

    assert (await speech).text == "Panels are covered for"


async def test_several_provisional_words_interrupt_before_the_pause(line, speech):
    await line.say_words("how much is it")
    line.recogniser.on_partial("how much is")

    await line.say_words("", duration_ms=100)

    assert speech.done()


@pytest.mark.parametrize("text", ["uh-huh", "yeah", "okay i see", ""])
async def test_agent_continues_after_backchannel_or_cough(line, speech, text):
    await line.say_words(text, duration_ms=300)

    assert (await speech).text == f"{STATEMENT} {QUESTION}"
    assert line.media.played_ms == len(f"{STATEMENT} {QUESTION}".split()) * AGENT_WORD_MS
    assert line.events == []


async def test_played_words_exclude_an_earlier_pause(line, speech):
    await line.say_words("uh-huh", duration_ms=300, silence_ms=1000)

    await line.say_words("wait", duration_ms=300)

    assert len((await speech).text.split()) == line.media.played_ms // AGENT_WORD_MS


async def test_yes_over_the_last_words_of_a_question_is_its_answer(line):
    line.start_speech(QUESTION, expected_reply=ReplyKind.YES_NO)
    await asyncio.sleep(2)

    await line.say_words("yes", duration_ms=300, silence_ms=500)

    assert line.list_turns() == ["yes"]


async def test_agent_continues_through_lasting_noise(line, speech):
    await line.say_words("", duration_ms=10_000)

    assert speech.result().text == f"{STATEMENT} {QUESTION}"


async def test_backchannel_within_lasting_noise_is_not_the_answer(line):
    await line.say_words("", duration_ms=200)
    line.start_speech(STATEMENT, QUESTION, expected_reply=ReplyKind.YES_NO)
    await line.say_words("", duration_ms=3000)

    await line.say_words("yeah", duration_ms=35_000)

    assert line.list_turns() == []


async def test_answer_after_a_line_spoken_through_noise_is_a_turn(line, speech):
    await line.say_words("", duration_ms=8000)

    await line.say_words("yeah", duration_ms=8000)

    assert line.list_turns() == ["yeah"]


async def test_reply_is_dropped_when_the_customer_has_resumed(line):
    await line.say_words("one more thing")

    played_speech = await line.start_speech(QUESTION)

    assert (played_speech.text, played_speech.was_interrupted) == ("", True)
    assert line.media.played_ms == 0


async def test_key_press_interrupts(line, speech):
    line.media.press_key("9")

    assert (await speech).was_interrupted
    assert line.events == [KeyPress("9")]


async def test_hang_up_ends_the_line(line, speech):
    line.media.hang_up()

    assert (await speech).text == "Panels are covered for"


async def test_uninterruptible_line_plays_on_and_words_are_still_heard(line):
    speech = line.start_speech(STATEMENT, expected_reply=ReplyKind.NONE, interruptible=False)
    await asyncio.sleep(0.5)

    await line.say_words("bye")

    assert (await speech).text == STATEMENT
    assert line.list_turns() == ["bye"]


async def test_goodbye_waits_for_a_sentence_that_began_during_it(line):
    speech = line.start_speech("Goodbye.", expected_reply=ReplyKind.NONE, interruptible=False)
    talking = asyncio.create_task(line.say_words("and do not call again", duration_ms=1500))

    await speech

    assert talking.done()
    assert line.list_turns() == ["and do not call again"]
