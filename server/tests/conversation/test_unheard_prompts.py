"""The customer went on speaking, and so did not hear the question that followed their answer."""

from leadline.conversation.actions import Outcome
from leadline.conversation.events import Utterance
from tests.conversation.businesses import SOLAR, SOLAR_ANSWERS
from tests.conversation.simulation import run_call


def create_continuation(text):
    return Utterance(text, is_prompt_heard=False)


async def test_continuation_is_not_stored_as_the_next_answer():
    call = await run_call(SOLAR, "Yes", "I do", create_continuation("For about 12 years now"))

    assert call.answers == {"home": "Yes"}
    assert call.last_reply == "Roughly what's your monthly power bill?"


async def test_continuation_does_not_confirm_a_meeting():
    turns = (*SOLAR_ANSWERS, "Yes", "The first one", create_continuation("Yes, that's fine"))

    call = await run_call(SOLAR, *turns)

    assert call.meetings == []


async def test_continuation_can_correct_the_previous_answer():
    call = await run_call(SOLAR, "Yes", "I do", create_continuation("Actually no, I don't own it"))

    assert call.answers == {"home": "No"}


async def test_continuation_can_opt_out():
    call = await run_call(SOLAR, "Yes", "No", create_continuation("And stop calling me"))

    assert call.outcome == Outcome.OPTED_OUT
