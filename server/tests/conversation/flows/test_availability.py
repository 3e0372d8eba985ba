import pytest

from leadline.conversation.actions import ScheduleCallback
from tests.conversation.businesses import MOVERS
from tests.conversation.simulation import run_call

# Leads to the offer of today (Tuesday 12) at 11 AM or tomorrow at 1 PM, Mountain time.
TO_SLOT_OFFER = ("Yes", "Boise", "June", "No", "Yes")


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ("3 pm eastern on Thursday", "Thu 14 13:00"),
        ("Thursday at 11 central", "Thu 14 10:00"),
        ("i'm on the west coast so friday at two", "Fri 15 15:00"),
        ("Friday 10am MST", "Fri 15 10:00"),
    ],
)
async def test_time_is_booked_in_stated_zone(reply, expected):
    call = await run_call(MOVERS, *TO_SLOT_OFFER, reply, "Yes")

    assert call.meetings == [expected]


async def test_slots_are_offered_again_in_stated_zone():
    call = await run_call(MOVERS, *TO_SLOT_OFFER, "I'm on Eastern time")

    assert "today at 1 PM, or tomorrow at 3 PM" in call.last_reply


async def test_question_about_zone_does_not_change_it():
    call = await run_call(MOVERS, *TO_SLOT_OFFER, "is that eastern time")

    assert "Mountain time" in call.last_reply


async def test_callback_is_scheduled_in_stated_zone():
    call = await run_call(MOVERS, "call me tomorrow at 2 pm eastern")

    assert call.format_time(call.list_actions(ScheduleCallback)[0].at) == "Wed 13 12:00"


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ("I can't do today or tomorrow", "Thu 14 09:00"),
        ("I work until 4", "Tue 12 16:00"),
        ("I'm out of town until the 20th", "Thu 21 09:00"),
        ("not until Friday", "Fri 15 09:00"),
        ("after the 18th", "Tue 19 09:00"),
        ("any time but mornings", "Tue 12 13:00"),
        ("i'm free until 2 tomorrow", "Wed 13 09:00"),
        ("not tomorrow, the day after", "Thu 14 09:00"),
    ],
)
async def test_first_offer_respects_stated_limit(reply, expected):
    call = await run_call(MOVERS, *TO_SLOT_OFFER, reply, "The first one", "Yes")

    assert call.meetings == [expected]


@pytest.mark.parametrize("reply", ["the 2nd", "i have a class at 11 so the other one"])
async def test_second_slot_is_chosen(reply):
    call = await run_call(MOVERS, *TO_SLOT_OFFER, reply, "Yes")

    assert call.meetings == ["Wed 13 13:00"]
