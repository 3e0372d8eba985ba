import pytest

from leadline.conversation.actions import AddToDoNotCallList, DiscardRecording, EndCall, Outcome
from leadline.conversation.configuration import Direction
from leadline.conversation.events import KeyPressed, SilenceElapsed
from leadline.conversation.state import Topic
from tests.conversation.businesses import DENTAL, PAYROLL, SOLAR
from tests.conversation.simulation import SimulatedCall, run_call

VOICEMAIL = "Hi, you've reached Nora. Please leave a message after the tone."
SCREENING = "State your name and why you are calling"


@pytest.mark.parametrize("disclosure", ["Brightfield Solar", "an AI", "recorded", "stop calling"])
async def test_outbound_opening_discloses(disclosure):
    call = await run_call(SOLAR, greeting="Good day!")

    assert disclosure in call.last_reply


async def test_opening_does_not_repeat_introduction_in_greeting():
    call = await run_call(SOLAR)

    assert call.last_reply.count("Ava") == 1
    assert "You asked about solar on our website." in call.last_reply


async def test_inbound_opening_drops_outbound_wording():
    call = await run_call(SOLAR, direction=Direction.INBOUND)

    assert call.last_reply == (
        "Thanks for calling Brightfield Solar, this is Ava, an AI assistant."
        " This call is recorded. How can I help?"
    )


async def test_no_to_bad_time_question_starts_questionnaire():
    call = await run_call(DENTAL, "No", greeting="Is this a bad time?")

    assert call.dialogue.state.topic == Topic.QUESTION


async def test_agent_opens_after_hello():
    call = await SimulatedCall(SOLAR).play("Hello?")

    assert call.last_reply.startswith("Hi Nora, this is Ava")


async def test_voicemail_gets_no_message():
    call = await SimulatedCall(SOLAR).play(VOICEMAIL)

    assert call.executor.sentences == []
    assert call.executor.actions == [EndCall(Outcome.VOICEMAIL)]


async def test_voicemail_after_opening_is_not_contact():
    call = await run_call(SOLAR, VOICEMAIL)

    assert not call.dialogue.result.is_contact


async def test_agent_identifies_itself_to_screening_and_waits():
    call = await SimulatedCall(PAYROLL).play(SCREENING, "Thanks. Please stay on the line.")

    assert "Miles, an AI assistant for Tallybook" in call.replies[0]
    assert call.replies[1] == ""


async def test_person_after_screening_hears_full_opening():
    call = await SimulatedCall(PAYROLL).play(SCREENING, "Hello?")

    assert "stop calling" in call.last_reply


async def test_screening_without_person_is_not_contact():
    call = await SimulatedCall(PAYROLL).play(SCREENING, SilenceElapsed())

    assert call.dialogue.is_ended
    assert not call.dialogue.result.is_contact


async def test_recording_objection_discards_recording_and_call_continues():
    call = await run_call(DENTAL, "Please don't record me")

    assert call.executor.actions == [DiscardRecording()]
    assert not call.dialogue.is_ended


@pytest.mark.parametrize("turn", ["Yes I own it, but please stop calling me", KeyPressed("9")])
async def test_opt_out_wins_over_everything_else(turn):
    call = await run_call(SOLAR, "Yes", turn)

    assert call.executor.actions == [AddToDoNotCallList(), EndCall(Outcome.OPTED_OUT)]


async def test_opt_out_during_goodbye_is_recorded():
    call = await run_call(SOLAR, "I'm not interested", "And don't call me again")

    assert call.list_actions(AddToDoNotCallList) == [AddToDoNotCallList()]


async def test_bye_during_goodbye_gives_one_hang_up():
    call = await run_call(SOLAR, "I'm not interested", "Bye")

    assert call.executor.actions == [EndCall(Outcome.NOT_INTERESTED)]


async def test_wrong_number_is_blocked():
    call = await run_call(PAYROLL, "You have the wrong number")

    assert call.executor.actions == [
        AddToDoNotCallList(is_wrong_number=True),
        EndCall(Outcome.WRONG_NUMBER),
    ]


async def test_agent_admits_being_an_ai():
    call = await run_call(DENTAL, "Am I talking to a robot?")

    assert call.last_reply.startswith("I'm an AI assistant, not a person.")


async def test_agent_explains_why_it_called():
    call = await run_call(SOLAR, "How did you get my number?")

    assert "enquiry" in call.last_reply


async def test_silent_call_ends_without_contact():
    call = await run_call(SOLAR, *[SilenceElapsed()] * 3)

    assert call.dialogue.is_ended
    assert not call.dialogue.result.is_contact
