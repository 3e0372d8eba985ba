import pytest

from leadline.conversation.actions import Outcome, ScheduleCallback, TransferCall
from leadline.conversation.events import KeyPressed, SpeechFailed
from leadline.conversation.prompts import list_fault_prompts
from leadline.conversation.state import Topic
from tests.conversation.businesses import DENTAL, PAYROLL, SOLAR
from tests.conversation.simulation import run_call

ASK_PERSON = "Can I speak to a person?"
PAYROLL_ANSWERS = ("Sure", "About 40", "Spreadsheets", "I am")


@pytest.mark.parametrize("turn", [ASK_PERSON, KeyPressed("0")])
async def test_request_for_person_transfers(turn):
    call = await run_call(SOLAR, "Yes", turn)

    assert call.outcome == Outcome.TRANSFERRED


async def test_meeting_is_offered_when_nobody_is_available():
    call = await run_call(SOLAR, ASK_PERSON, is_representative_free=False)

    assert call.list_actions(TransferCall) == []
    assert "book you a meeting" in call.last_reply


async def test_failed_transfer_apologises_and_books_meeting():
    call = await run_call(DENTAL, ASK_PERSON, "The first one", "Yes", is_transfer_accepted=False)

    assert "I'm sorry, I couldn't reach anyone." in call.executor.sentences
    assert call.outcome == Outcome.MEETING_BOOKED


async def test_callback_is_recorded_without_representative_or_slot():
    call = await run_call(SOLAR, ASK_PERSON, is_representative_free=False, slots=[])

    assert call.list_actions(ScheduleCallback) == [ScheduleCallback(None, is_for_person=True)]


async def test_qualified_lead_is_transferred_by_rule():
    call = await run_call(PAYROLL, *PAYROLL_ANSWERS)

    assert call.list_actions(TransferCall) == [TransferCall("Qualified lead")]


async def test_unqualified_lead_is_not_transferred():
    call = await run_call(PAYROLL, "Sure", "Just me", "Spreadsheets", "I am")

    assert call.list_actions(TransferCall) == []


async def test_qualified_lead_gets_meeting_offer_when_nobody_is_available():
    call = await run_call(PAYROLL, *PAYROLL_ANSWERS, is_representative_free=False)

    assert call.dialogue.state.topic == Topic.MEETING_OFFER


async def test_topic_rule_transfers():
    call = await run_call(PAYROLL, "Sure", "Can you do a discount?")

    assert call.list_actions(TransferCall) == [TransferCall("Asked about discounts")]


@pytest.mark.parametrize("reply", ["Sage, and I don't need a discount", "ADP, on a contract"])
async def test_passing_mention_does_not_meet_asks_about_rule(reply):
    call = await run_call(PAYROLL, "Sure", "40", reply)

    assert call.list_actions(TransferCall) == []


async def test_mentions_rule_transfers_on_statement():
    call = await run_call(
        DENTAL, "Sure", "My gums are bleeding", transfer_rules="Mentions bleeding"
    )

    assert call.outcome == Outcome.TRANSFERRED


async def test_talking_to_spouse_is_not_request_for_person():
    call = await run_call(SOLAR, "Yes", "I need to talk to my wife first")

    assert call.list_actions(TransferCall) == []


async def test_repeated_misunderstanding_transfers():
    call = await run_call(SOLAR, *["Zxcv"] * 4)

    assert call.outcome == Outcome.TRANSFERRED


@pytest.mark.parametrize("is_representative_free", [True, False])
async def test_speech_fault_ends_in_callback_with_prepared_prompts(is_representative_free):
    call = await run_call(
        SOLAR, "Yes", is_representative_free=is_representative_free, is_transfer_accepted=False
    )
    call.executor.sentences.clear()

    await call.play(SpeechFailed())

    assert call.outcome == Outcome.CALLBACK
    assert set(call.executor.sentences) <= set(list_fault_prompts())
