from functools import partial

from leadline.conversation.actions import (
    AddToDoNotCallList,
    Outcome,
    SaveAnswer,
    SaveName,
    SavePhoneNumber,
)
from leadline.conversation.configuration import Answer, Direction
from leadline.conversation.events import KeyPressed
from leadline.conversation.state import Topic
from tests.conversation.businesses import DENTAL, SOLAR
from tests.conversation.simulation import run_call

PHONE = "+14155550123"
BOOKING_TURNS = ("I'd like to book a cleaning", "The first one", "Yes")

run_inbound_call = partial(run_call, direction=Direction.INBOUND)
run_withheld_call = partial(run_inbound_call, is_number_known=False)


async def test_unknown_caller_is_asked_for_name():
    call = await run_inbound_call(DENTAL, "What are your opening hours?", "Sam Taylor")

    assert call.replies[1].endswith("May I have your name?")
    assert call.list_actions(SaveName) == [SaveName("Sam Taylor")]


async def test_introduction_gives_name_and_need():
    call = await run_inbound_call(DENTAL, "Hi, this is Maria Lopez, I have a bad toothache")

    assert call.answers == {"need": "I have a bad toothache"}
    assert call.last_reply == "Thanks, Maria. Are you a new patient?"


async def test_refused_name_does_not_block_call():
    call = await run_inbound_call(DENTAL, "Is there parking?", "I'd rather not say")

    assert call.dialogue.state.topic == Topic.QUESTION


async def test_caller_id_unlocks_no_stored_details():
    stored = (Answer("home", "Yes"),)

    call = await run_inbound_call(SOLAR, "I'm interested in solar", previous_answers=stored)

    assert "Nora" not in " ".join(call.replies)
    assert call.last_reply.endswith("Do you own your home?")


async def test_existing_meeting_is_left_to_a_person():
    call = await run_inbound_call(DENTAL, "I need to reschedule my appointment")

    assert call.outcome == Outcome.TRANSFERRED


async def test_withheld_caller_without_number_saves_nothing():
    call = await run_withheld_call(DENTAL, "I have a bad toothache", "Sam", "No", "Yes", "Yes")

    assert call.executor.actions == []


async def test_held_details_are_saved_after_number():
    call = await run_withheld_call(DENTAL, "I have a bad toothache", "Sam", "415 555 0123", "Yes")

    assert call.executor.actions == [
        SavePhoneNumber(PHONE),
        SaveName("Sam"),
        SaveAnswer(Answer("need", "I have a bad toothache")),
    ]


async def test_number_dictated_in_parts_completes_booking():
    parts = ("four one five", "five five five oh one two three")

    call = await run_withheld_call(DENTAL, *BOOKING_TURNS, *parts, "Yes")

    assert call.meetings == ["Tue 12 11:00"]


async def test_typed_number_may_contain_command_keys():
    keys = [KeyPressed(digit) for digit in "9175550190"]

    call = await run_withheld_call(DENTAL, *BOOKING_TURNS, *keys, KeyPressed("1"))

    assert call.list_actions(SavePhoneNumber) == [SavePhoneNumber("+19175550190")]


async def test_withheld_caller_cannot_book_without_number():
    call = await run_withheld_call(DENTAL, *BOOKING_TURNS, "I'd rather not say")

    assert call.meetings == []


async def test_withheld_caller_opts_out_with_dictated_number():
    call = await run_withheld_call(DENTAL, "Stop calling me", "415 555 0123", "Yes")

    assert call.executor.actions[0] == AddToDoNotCallList(phone=PHONE)


async def test_withheld_caller_who_repeats_opt_out_is_not_asked_forever():
    call = await run_withheld_call(DENTAL, *["Stop calling me"] * 4)

    assert call.dialogue.is_ended
