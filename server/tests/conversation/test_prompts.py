from leadline.conversation.events import SilenceElapsed
from leadline.conversation.prompts import list_fixed_prompts
from tests.conversation.businesses import SOLAR, SOLAR_ANSWERS
from tests.conversation.simulation import run_call


async def test_call_without_times_or_knowledge_uses_only_fixed_prompts():
    call = await run_call(SOLAR, "Who is this?", SilenceElapsed(), *SOLAR_ANSWERS, "No", "No")

    assert set(call.executor.sentences) <= set(list_fixed_prompts(call.configuration))


async def test_braces_in_business_name_stay_text():
    call = await run_call(SOLAR, "Who is this?", business_name="{agent} & Co.")

    assert call.last_reply.startswith("I'm Ava, the AI assistant for {agent} & Co. ")


async def test_lead_name_that_is_not_a_name_is_not_spoken():
    call = await run_call(SOLAR, lead_name="https://example.com")

    assert call.last_reply.startswith("Hi, this is Ava")
