import pytest

from leadline.conversation.actions import BookMeeting, Outcome
from leadline.conversation.events import KeyPressed
from leadline.conversation.state import Topic
from tests.conversation.businesses import DENTAL, PAYROLL, SOLAR, SOLAR_ANSWERS
from tests.conversation.simulation import run_call

# Leads to the offer of today (Tuesday 12) at 11 AM or tomorrow at 1 PM.
TO_SLOT_OFFER = (*SOLAR_ANSWERS, "Yes please")
TO_BOOKED = (*TO_SLOT_OFFER, "The first one", "Yes")


def list_offered_slots(call):
    return [call.format_time(slot) for slot in call.dialogue.expectation.slots]


@pytest.mark.parametrize(
    ("choice", "expected"),
    [
        ("The first", "Tue 12 11:00"),
        ("The second one", "Wed 13 13:00"),
        ("Tomorrow works", "Wed 13 13:00"),
        ("Any time is fine", "Tue 12 11:00"),
        ("Eleven", "Tue 12 11:00"),
        ("Could we do Friday at half past two?", "Fri 15 14:30"),
    ],
)
async def test_chosen_time_is_booked(choice, expected):
    call = await run_call(SOLAR, *TO_SLOT_OFFER, choice, "Yes", "No thanks")

    assert (call.meetings, call.outcome) == ([expected], Outcome.MEETING_BOOKED)


async def test_time_is_read_back_in_lead_zone_before_booking():
    call = await run_call(PAYROLL, "Can I book a demo on Thursday at 3?")

    assert "Thursday, January 14 at 3 PM London time" in call.last_reply
    assert call.meetings == []


async def test_vague_preference_gets_two_matching_slots():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Some time Thursday afternoon")

    assert list_offered_slots(call) == ["Thu 14 12:00", "Thu 14 14:00"]


async def test_time_without_day_keeps_day_under_discussion():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Thursday", "How about 3?", "Yes")

    assert call.meetings == ["Thu 14 15:00"]


async def test_later_gives_later_slots_on_same_day():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Thursday afternoon", "Anything later?")

    assert list_offered_slots(call) == ["Thu 14 15:00", "Thu 14 16:30"]


async def test_ruled_out_days_are_not_offered():
    call = await run_call(SOLAR, *TO_SLOT_OFFER, "I'm busy today, and I can't do tomorrow")

    assert list_offered_slots(call) == ["Thu 14 09:00", "Fri 15 13:00"]


async def test_closed_day_gets_nearest_alternatives():
    call = await run_call(DENTAL, "Can I book an appointment on Saturday morning?")

    assert list_offered_slots(call) == ["Fri 15 09:00", "Mon 18 09:00"]


async def test_changed_mind_at_read_back_books_new_time():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Friday at 2", "No wait, 3 PM", "Yes")

    assert call.meetings == ["Fri 15 15:00"]


async def test_rejected_read_back_books_nothing():
    call = await run_call(SOLAR, *TO_SLOT_OFFER, "The first one", "No")

    assert (call.meetings, call.dialogue.state.topic) == ([], Topic.TIME_PREFERENCE)


async def test_yes_with_goodbye_still_books():
    call = await run_call(SOLAR, *TO_SLOT_OFFER, "The first one", "Yes that's fine thanks bye")

    assert call.meetings == ["Tue 12 11:00"]


async def test_conflict_offers_adjacent_slots():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, "Friday at 2", "Yes", conflict_count=1)

    assert "just taken" in call.last_reply
    assert list_offered_slots(call) == ["Fri 15 13:30", "Fri 15 14:30"]


async def test_booking_completes_after_conflict():
    call = await run_call(SOLAR, *TO_BOOKED, "The first one", "Yes", conflict_count=1)

    assert call.meetings == ["Tue 12 11:30"]


async def test_repeated_confirmation_books_once():
    call = await run_call(SOLAR, *TO_BOOKED, "Yes, book it")

    assert len(call.list_actions(BookMeeting)) == 1


async def test_new_time_after_booking_moves_meeting():
    call = await run_call(SOLAR, *TO_BOOKED, "Actually, can we make it Friday at 10?", "Yes")

    assert call.meetings == ["Fri 15 10:00"]


async def test_new_meeting_time_does_not_correct_an_answer():
    call = await run_call(SOLAR, *TO_BOOKED, "Actually, make that Friday at 10")

    assert (call.answers["bill"], call.answers["roof"]) == ("$180", "10 years")


async def test_meeting_is_cancelled_on_request():
    call = await run_call(SOLAR, *TO_BOOKED, "Actually, can you cancel that?")

    assert call.meetings == []


async def test_question_about_cancelling_keeps_meeting():
    call = await run_call(SOLAR, *TO_BOOKED, "Can I cancel it later if I need to?")

    assert call.meetings == ["Tue 12 11:00"]


async def test_product_question_returns_to_same_offer():
    call = await run_call(SOLAR, *TO_SLOT_OFFER, "How long is the warranty?")

    assert "today at 11 AM, or tomorrow at 1 PM" in call.last_reply


@pytest.mark.parametrize(
    "reply", ["Not right now", "I'm not interested in a meeting", "Let me think about it"]
)
async def test_declined_meeting_keeps_lead_qualified(reply):
    call = await run_call(SOLAR, *SOLAR_ANSWERS, reply, "No")

    assert call.outcome == Outcome.QUALIFIED


async def test_questionnaire_resumes_after_early_booking():
    call = await run_call(PAYROLL, "Just book me a demo", "The first one", "Yes")

    assert call.last_reply.endswith("How many employees do you have?")


async def test_full_calendar_offers_callback():
    call = await run_call(SOLAR, *TO_SLOT_OFFER, "Yes", slots=[])

    assert call.outcome == Outcome.CALLBACK


async def test_keypad_books_meeting():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, *[KeyPressed("1")] * 3)

    assert call.meetings == ["Tue 12 11:00"]


async def test_lead_with_upcoming_meeting_is_not_offered_another():
    call = await run_call(SOLAR, *SOLAR_ANSWERS, has_upcoming_meeting=True)

    assert call.dialogue.state.topic == Topic.ANYTHING_ELSE
