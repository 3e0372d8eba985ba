import pytest

from leadline.conversation.actions import FindFreeSlots, SaveAnswer, TransferCall
from leadline.conversation.state import Topic
from leadline.providers.language_model import LanguageModelError
from tests.conversation.businesses import SOLAR, SOLAR_ANSWERS
from tests.conversation.simulation import run_call
from tests.voice.scripted_model import HANG, ScriptedModel, create_interpretation

UNCLEAR = "Mortgage finally cleared, thankfully"


async def test_model_is_not_asked_when_interpreter_is_certain():
    model = ScriptedModel()
    turns = (*SOLAR_ANSWERS, "How long is the warranty?", "Yes", "The first one", "Yes", "No")

    call = await run_call(SOLAR, *turns, language_model=model)

    assert call.meetings
    assert model.requests == []


async def test_model_resolves_unclear_answer():
    model = ScriptedModel(create_interpretation(answer="yes"))

    call = await run_call(SOLAR, "Yes", UNCLEAR, language_model=model)

    assert call.answers == {"home": "Yes"}


async def test_model_applies_free_form_transfer_rule():
    model = ScriptedModel(create_interpretation(rule=0))

    call = await run_call(
        SOLAR, "Yes", UNCLEAR, language_model=model, transfer_rules="If they seem wealthy"
    )

    assert call.list_actions(TransferCall) == [TransferCall("If they seem wealthy")]


@pytest.mark.parametrize(
    "reply",
    [[HANG], [LanguageModelError("Unavailable")], ["Sure! Here is"], []],
    ids=["timeout", "fault", "not JSON", "empty"],
)
async def test_failed_model_gives_built_in_reply_in_same_turn(reply):
    expected = await run_call(SOLAR, "Yes", UNCLEAR)

    call = await run_call(SOLAR, "Yes", UNCLEAR, language_model=ScriptedModel(reply))

    assert call.last_reply == expected.last_reply


@pytest.mark.parametrize(
    "fields",
    [
        {"answer": "yes", "lead_id": "0b5cbf0e-5d3f-4c58-9d0a-0d6a3c1f7e11"},
        {"intent": "request_human", "phone": "+19175550199"},
        {"answer": "yes", "stage": "won"},
        {"intent": "won"},
        {"intent": "affirm", "slot": 0},
        {"rule": 3},
        {"answer": "won"},
    ],
    ids=["other lead", "phone", "stage", "intent", "no slot offered", "rule", "wrong answer type"],
)
async def test_model_request_outside_options_is_refused(fields):
    model = ScriptedModel(create_interpretation(**fields))

    call = await run_call(SOLAR, "Yes", UNCLEAR, language_model=model)

    assert len(model.requests) == 1
    assert call.executor.actions == []


@pytest.mark.parametrize("slot", [2, -1, "2027-01-16T03:00:00Z"])
async def test_model_cannot_choose_unoffered_slot(slot):
    model = ScriptedModel(create_interpretation(intent="affirm", slot=slot))

    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Yes", UNCLEAR, language_model=model)

    assert call.dialogue.state.topic == Topic.SLOT_CHOICE
    assert {type(action) for action in call.executor.actions} == {SaveAnswer, FindFreeSlots}


async def test_slot_chosen_by_model_is_read_back_before_booking():
    model = ScriptedModel(create_interpretation(intent="affirm", slot=1))

    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Yes", UNCLEAR, language_model=model)

    assert "Wednesday, January 13 at 1 PM" in call.last_reply
    assert call.meetings == []


async def test_customer_text_stays_out_of_system_prompt():
    model = ScriptedModel(create_interpretation())

    await run_call(SOLAR, "Yes", UNCLEAR, language_model=model)

    assert [UNCLEAR in message["content"] for message in model.requests[0]] == [False, True]
