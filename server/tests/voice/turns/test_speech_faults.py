import asyncio
from unittest.mock import AsyncMock

import pytest

from leadline.providers.telephony import HangUp, KeyPress, SpeechFault
from leadline.voice.connection import APOLOGY_TEXT
from tests.voice.turns.line import VOICE, Line

PREPARED_APOLOGY = "Sorry, something went wrong."
each_failure = pytest.mark.parametrize("failure", ["error", "hang"])


@each_failure
async def test_recognition_failure_is_a_fault(line, failure):
    await asyncio.sleep(1)
    line.recogniser.failure = failure

    await line.say_words("yes", silence_ms=6000)

    assert line.events == [SpeechFault()]


async def test_keypad_works_when_recognition_is_down_at_the_answer():
    line = Line()
    line.recogniser.failure = "error"

    async with line.answer_call():
        line.media.press_key("9")
        await asyncio.sleep(0.1)

    assert line.events == [SpeechFault(), KeyPress("9")]


async def test_recognition_failure_resumes_paused_playback(line):
    speech = line.start_speech("Panels are covered for twenty five years.")
    await asyncio.sleep(0.5)
    line.recogniser.failure = "error"

    await line.say_words("wait")

    assert (await speech).text == "Panels are covered for twenty five years."


@each_failure
async def test_synthesis_failure_is_a_fault(line, failure):
    line.synthesiser.failure = failure

    speech = await line.start_speech("It costs less than you think.")

    await asyncio.sleep(0.1)
    assert speech.text == ""
    assert line.events == [SpeechFault()]


async def test_prepared_apology_plays_after_synthesis_fails(line):
    line.connection.prepare_speech([PREPARED_APOLOGY], voice=VOICE)
    await asyncio.sleep(1)
    line.synthesiser.failure = "error"
    await line.start_speech("It costs less than you think.")

    assert (await line.start_speech(PREPARED_APOLOGY)).text == PREPARED_APOLOGY


async def test_recorded_apology_plays_when_synthesis_never_worked(line):
    line.synthesiser.failure = "error"
    line.connection.prepare_speech([PREPARED_APOLOGY], voice=VOICE)
    await line.start_speech("Hello.")

    speech = await line.start_speech(PREPARED_APOLOGY)

    assert speech.text == APOLOGY_TEXT
    assert line.media.played_ms > 1000


async def test_failed_preparation_is_retried_when_the_sentence_is_needed(line):
    line.synthesiser.failure = "error"
    line.connection.prepare_speech(["Hello."], voice=VOICE)
    await asyncio.sleep(1)
    line.synthesiser.failure = None

    assert (await line.start_speech("Hello.")).text == "Hello."
    assert line.events == []


async def test_unexpected_exception_in_a_turn_ends_the_call_instead_of_leaving_silence():
    line = Line()
    line.recogniser.read_transcript = AsyncMock(side_effect=RuntimeError("A defect"))

    with pytest.raises(RuntimeError, match="A defect"):
        async with line.answer_call():
            await line.say_words("yes", silence_ms=1000)

    assert line.events == [HangUp()]
