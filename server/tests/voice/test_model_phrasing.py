import asyncio

import pytest

from leadline.conversation.events import Utterance
from leadline.providers.language_model import LanguageModelError
from tests.conversation.businesses import SOLAR
from tests.conversation.simulation import run_call
from tests.voice.scripted_model import HANG, ScriptedModel

QUESTION = "How long is the warranty?"
DRAFT = "Panels are covered for 25 years and batteries for 10."
INSTRUCTIONS = "Sound upbeat."


async def start_call(model, *turns):
    return await run_call(SOLAR, "Yes", *turns, language_model=model, instructions=INSTRUCTIONS)


async def test_knowledge_answer_is_reworded_under_instructions():
    model = ScriptedModel(["Good news! You get 25", " years on the panels."])

    call = await start_call(model, QUESTION)

    assert call.last_reply.startswith("Good news! You get 25 years on the panels. ")
    assert INSTRUCTIONS in model.requests[0][0]["content"]


async def test_first_clause_is_ready_before_model_finishes():
    model = ScriptedModel(["You will like this, ", asyncio.Event(), "it is 25 years."])
    call = await start_call(model)

    turn = await call.dialogue.prepare_turn(Utterance(QUESTION))

    assert turn.sentences[0] == "You will like this,"
    turn.discard()


async def test_discarded_turn_stops_generation():
    model = ScriptedModel(["Good news! ", HANG])
    call = await start_call(model)
    turn = await call.dialogue.prepare_turn(Utterance(QUESTION))

    turn.discard()

    assert await asyncio.wait_for(model.closed.wait(), timeout=10)


@pytest.mark.parametrize(
    "reply",
    [
        [HANG],
        [LanguageModelError("Unavailable")],
        [],
        ["Panels are covered for 40 years."],
        ["Panels are covered for forty years."],
        ["Call 917 555 0199 for that."],
        ["I have booked you in."],
        ["What is your address?"],
        ["Panels are covered for"],
    ],
)
async def test_invalid_phrasing_is_replaced_by_draft(reply):
    call = await start_call(ScriptedModel(reply), QUESTION)

    assert call.last_reply.startswith(DRAFT)


async def test_draft_follows_phrasing_that_fails_midway():
    model = ScriptedModel(["Good question. ", LanguageModelError("Connection lost")])

    call = await start_call(model, QUESTION)

    assert call.last_reply.startswith(f"Good question. {DRAFT}")
