from leadline.conversation.highlights import build_highlights
from tests.conversation.businesses import SOLAR, SOLAR_ANSWERS
from tests.conversation.simulation import run_call


async def collect_highlights(*turns):
    call = await run_call(SOLAR, *turns)
    return build_highlights(call.configuration, call.dialogue.state)


async def test_need_is_listed():
    assert "Need: We want a lower bill" in await collect_highlights("Sure. We want a lower bill.")


async def test_objection_is_listed():
    highlights = await collect_highlights(*SOLAR_ANSWERS, "It sounds too expensive")

    assert "Objection: It sounds too expensive" in highlights


async def test_answered_and_unanswered_questions_are_told_apart():
    highlights = await collect_highlights("How long is the warranty?", "Do you sell boats?")

    assert highlights[:2] == [
        "Asked: How long is the warranty?",
        "Still needs an answer: Do you sell boats?",
    ]


async def test_missed_answer_shows_what_was_needed():
    assert "Owns the home: No (needed: yes)" in await collect_highlights("Yes", "I rent")


async def test_next_step_is_last():
    highlights = await collect_highlights(*SOLAR_ANSWERS, "Thursday at 2", "Yes")

    assert highlights[-1] == "Next step: meeting with Daniel Reyes on Thursday, January 14 at 2 PM."


async def test_voicemail_has_no_highlights():
    assert await collect_highlights("Please leave a message after the tone") == []
