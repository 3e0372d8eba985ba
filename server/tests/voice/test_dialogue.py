import asyncio
from dataclasses import replace

from leadline.conversation.actions import FindFreeSlots
from leadline.conversation.events import KeyPressed, Utterance
from tests.conversation.businesses import SOLAR, SOLAR_ANSWERS
from tests.conversation.simulation import run_call


async def test_prepared_turn_has_no_effect():
    call = await run_call(SOLAR, "Yes")
    state, spoken = call.dialogue.state, list(call.executor.sentences)

    await call.dialogue.prepare_turn(Utterance("I do"))

    assert (call.dialogue.state, call.executor.sentences) == (state, spoken)
    assert call.executor.actions == []


async def test_prepared_turn_includes_slot_offer():
    call = await run_call(SOLAR, *SOLAR_ANSWERS)

    turn = await call.dialogue.prepare_turn(Utterance("Yes"))

    assert "11 AM" in " ".join(turn.sentences)
    assert isinstance(call.executor.actions[-1], FindFreeSlots)


async def test_booking_waits_for_commit():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Yes", "The first one")

    await call.dialogue.prepare_turn(Utterance("Yes"))

    assert call.meetings == []


async def test_stale_turn_is_prepared_again():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Yes", "The first one")
    turn = await call.dialogue.prepare_turn(Utterance("Yes"))
    await call.play(KeyPressed("1"))

    await call.dialogue.commit_turn(turn)

    assert len(call.meetings) == 1


async def test_answer_keeps_its_second_in_recording():
    call = await run_call(SOLAR, "Yes", Utterance("I do", at_second=42))

    assert call.executor.actions[0].answer.at_second == 42


async def test_call_does_not_wait_for_pending_index():
    call = await run_call(replace(SOLAR, knowledge=asyncio.Future()), "Yes", "I do")

    assert call.answers == {"home": "Yes"}


async def test_product_question_waits_for_pending_index():
    pending = asyncio.Future()
    call = await run_call(replace(SOLAR, knowledge=pending), "Yes")
    asyncio.get_running_loop().call_soon(pending.set_result, SOLAR.knowledge)

    await call.play("How long is the warranty?")

    assert "25 years" in call.last_reply
