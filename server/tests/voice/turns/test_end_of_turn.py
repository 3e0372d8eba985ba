import asyncio

import pytest

from leadline.conversation.state import ReplyKind
from leadline.providers.telephony import HangUp, PartialUtterance, Silence, Utterance
from tests.voice.turns.line import VOICE


async def test_150_ms_no_after_question_is_a_turn(line):
    await line.start_speech("Do you own your home?", expected_reply=ReplyKind.YES_NO)

    await line.say_words("no", duration_ms=150, silence_ms=400)

    assert line.list_turns() == ["no"]


@pytest.mark.parametrize("expected_reply", [ReplyKind.PHONE_NUMBER, ReplyKind.OPEN])
async def test_digit_groups_900_ms_apart_are_one_turn(line, expected_reply):
    await line.start_speech("What's your number?", expected_reply=expected_reply)

    await line.say_words("415", silence_ms=900)
    await line.say_words("555 0123", silence_ms=600)

    assert line.list_turns() == ["415 555 0123"]


async def test_turn_continues_through_pause_after_conjunction(line):
    await line.say_words("we have a house and", silence_ms=1000)
    await line.say_words("a barn", silence_ms=600)

    assert line.list_turns() == ["we have a house and a barn"]


async def test_paused_partial_precedes_the_end_of_the_turn(line):
    await line.say_words("in the spring", silence_ms=400)

    assert [(event.text, event.is_paused) for event in line.events] == [("in the spring", True)]


async def test_utterance_matches_its_paused_partial(line):
    await line.say_words("in the spring", silence_ms=600)

    partial, utterance = line.events
    assert utterance == Utterance(partial.text, partial.start_sec)


async def test_provisional_words_are_reported_during_speech(line):
    await line.say_words("in the spring")

    line.recogniser.on_partial("in the")

    await asyncio.sleep(0.01)
    assert [(event.text, event.is_paused) for event in line.events] == [("in the", False)]


async def test_transcript_is_not_committed_after_speech_resumes(line):
    await line.say_words("in the spring", silence_ms=260)
    await line.say_words("or summer", silence_ms=600)

    assert [event.text for event in line.list_events(PartialUtterance)] == line.list_turns()
    assert line.list_turns() == ["in the spring or summer"]


async def test_provisional_words_are_withdrawn_when_final_transcript_is_empty(line):
    await line.say_words("")
    line.recogniser.on_partial("the")

    await asyncio.sleep(1)

    assert line.list_turns() == [""]


async def test_cough_does_not_postpone_the_silence_timeout(line):
    await line.start_speech("Do you own your home?", silence_timeout_sec=5)
    await asyncio.sleep(3)

    await line.say_words("", duration_ms=300, silence_ms=1800)

    assert line.events == [Silence()]


async def test_silence_repeats(line):
    await line.start_speech("Hello?", silence_timeout_sec=5)

    await asyncio.sleep(11)

    assert line.events == [Silence(), Silence()]


async def test_silence_is_not_reported_while_no_reply_is_expected(line):
    await line.start_speech("I'll connect you now.", expected_reply=ReplyKind.NONE)

    await asyncio.sleep(30)

    assert line.events == []


async def test_silence_is_not_sent_to_the_recogniser(line):
    await asyncio.sleep(5)

    assert line.recogniser.received_byte_count == 0


async def test_turn_without_pause_ends_at_the_length_limit(line):
    for _ in range(15):
        await line.say_words("talk", duration_ms=2000)

    await line.say_words("", duration_ms=2000)

    assert line.list_turns() == [" ".join(["talk"] * 15)]


async def test_answer_over_lasting_noise_ends_when_provisional_words_stop(line):
    await line.say_words("in the spring", duration_ms=1000)
    line.recogniser.on_partial("in the spring")

    await line.say_words("", duration_ms=4000)

    assert line.list_turns() == ["in the spring"]


async def test_answer_over_lasting_noise_ends_without_provisional_words(line):
    await line.say_words("in the spring", duration_ms=7500)

    assert line.list_turns() == ["in the spring"]


async def test_silence_is_reported_through_lasting_noise(line):
    await line.say_words("", duration_ms=32_000)

    assert line.events == [Silence()]


async def test_words_cut_off_by_hang_up_are_delivered_first(line):
    await line.say_words("stop calling me")

    line.media.hang_up()

    await asyncio.sleep(1)
    assert line.list_turns() == ["stop calling me"]
    assert line.events[-1] == HangUp()


async def test_hang_up_repeats(line):
    line.media.hang_up()
    await asyncio.sleep(0.1)

    assert await line.connection.receive_event() == HangUp()


async def test_latency_is_reported_by_stage(line):
    await line.say_words("in the spring", silence_ms=500)

    latency_ms = (await line.start_speech("Thanks.")).latency_ms

    expected = {"recognition": 150, "endpoint": 460, "reply": 40, "synthesis": 100, "total": 600}
    assert latency_ms == pytest.approx(expected, abs=20)


async def test_prepared_sentence_adds_no_synthesis_latency(line):
    line.connection.prepare_speech(["Thanks."], voice=VOICE)
    await line.say_words("in the spring", silence_ms=500)

    speech = await line.start_speech("Thanks.")

    assert speech.latency_ms["synthesis"] == 0
