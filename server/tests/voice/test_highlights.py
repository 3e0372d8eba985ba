from leadline.conversation.highlights import build_highlights
from leadline.voice.highlights import create_highlights
from tests.conversation.businesses import SOLAR
from tests.conversation.simulation import run_call
from tests.voice.scripted_model import ScriptedModel

LINES = [("customer", "Call me back tomorrow at 3 PM")]


async def test_model_highlights_end_with_recorded_next_step():
    call = await run_call(SOLAR, LINES[0][1])
    model = ScriptedModel(['{"highlights": ["Busy today"]}'])

    highlights = await create_highlights(call.configuration, call.dialogue.state, LINES, model)

    assert highlights == ["Busy today", "Next step: call back on Wednesday, January 13 at 3 PM."]


async def test_invalid_model_reply_gives_built_in_highlights():
    call = await run_call(SOLAR, LINES[0][1])
    model = ScriptedModel(['{"highlights": []}'])

    highlights = await create_highlights(call.configuration, call.dialogue.state, LINES, model)

    assert highlights == build_highlights(call.configuration, call.dialogue.state)
