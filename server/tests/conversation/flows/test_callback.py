from datetime import timedelta

import pytest

from leadline.conversation.actions import Outcome, ScheduleCallback
from leadline.conversation.state import Topic
from tests.conversation.businesses import DENTAL, PAYROLL, SOLAR
from tests.conversation.simulation import run_call


@pytest.mark.parametrize(
    ("turns", "expected"),
    [
        (["Call me back tomorrow at 3"], "Wed 13 15:00"),
        (["Can you call me in an hour?"], "Tue 12 11:00"),
        (["I'm driving right now", "Friday"], "Fri 15 10:00"),
        (["No", "After five"], "Tue 12 17:00"),
        (["She's at work", "Tonight"], "Tue 12 18:00"),
        (["I'm busy", "Nine in the morning"], "Wed 13 09:00"),
    ],
)
async def test_callback_is_scheduled_at_spoken_time(turns, expected):
    call = await run_call(SOLAR, *turns)

    assert [call.format_time(action.at) for action in call.list_actions(ScheduleCallback)] == [
        expected
    ]


async def test_callback_without_time_is_left_to_follow_up_policy():
    call = await run_call(DENTAL, "Can you call back later?", "I don't know")

    assert call.list_actions(ScheduleCallback) == [ScheduleCallback(None)]


async def test_agent_states_time_that_was_actually_scheduled():
    call = await run_call(PAYROLL, "Call me back at 11 PM", callback_delay=timedelta(hours=10))

    assert "The closest I can arrange is tomorrow at 9 AM" in call.last_reply


async def test_never_is_not_interested():
    call = await run_call(SOLAR, "No", "Never")

    assert call.outcome == Outcome.NOT_INTERESTED


async def test_customer_can_decide_to_talk_now():
    call = await run_call(SOLAR, "I'm busy", "Actually, now is fine")

    assert call.dialogue.state.topic == Topic.QUESTION
