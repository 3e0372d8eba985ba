import pytest

from leadline.conversation.actions import AddToDoNotCallList, Outcome
from leadline.conversation.configuration import Direction
from leadline.conversation.state import Topic
from tests.conversation.businesses import MOVERS
from tests.conversation.simulation import run_call


@pytest.mark.parametrize(
    "reply",
    [
        "i'm walking into a meeting",
        "sorry on a zoom",
        "Maria's not here right now",
        "mom's not home",
    ],
)
async def test_occupied_or_absent_lead_is_asked_for_callback_time(reply):
    call = await run_call(MOVERS, reply)

    assert call.dialogue.state.topic == Topic.CALLBACK_TIME


@pytest.mark.parametrize("reply", ["make it quick", "i'm not busy", "i'm driving but go ahead"])
async def test_acceptance_without_yes_starts_questionnaire(reply):
    call = await run_call(MOVERS, reply)

    assert call.dialogue.state.topic == Topic.QUESTION


@pytest.mark.parametrize("reply", ["We're moving next month", "wait a moment, who is this"])
async def test_plan_or_hold_request_is_not_a_callback(reply):
    call = await run_call(MOVERS, reply)

    assert call.dialogue.state.topic == Topic.OPENING


async def test_lead_who_left_is_a_wrong_number():
    call = await run_call(MOVERS, "maria left the company last year")

    assert call.outcome == Outcome.WRONG_NUMBER


async def test_death_of_lead_is_met_with_condolence():
    call = await run_call(MOVERS, "Maria passed away last month.")

    assert "sorry for your loss" in call.last_reply
    assert call.list_actions(AddToDoNotCallList)


async def test_confirmed_wrong_number_is_blocked():
    call = await run_call(MOVERS, "Maria who?", "Yes")

    assert call.outcome == Outcome.WRONG_NUMBER


async def test_denied_wrong_number_returns_to_opening():
    call = await run_call(MOVERS, "This is Bob", "No, she's my wife")

    assert call.dialogue.state.topic == Topic.OPENING
    assert not call.list_actions(AddToDoNotCallList)


async def test_hang_up_before_opt_out_is_confirmed_stops_follow_up():
    call = await run_call(MOVERS, "don't you people have anyone else to bother")

    assert call.dialogue.state.topic == Topic.OPT_OUT_CONFIRMATION
    assert (call.outcome, call.dialogue.result.is_finished) == (Outcome.NOT_INTERESTED, True)


async def test_second_request_for_email_ends_call():
    call = await run_call(MOVERS, "can you just send me an email", "yeah just email me")

    assert call.dialogue.is_ended


@pytest.mark.parametrize(
    "complaint",
    ["your guys broke my table and nobody has called me back", "i'm a customer and i can't log in"],
)
async def test_inbound_complaint_goes_to_a_person(complaint):
    call = await run_call(MOVERS, complaint, direction=Direction.INBOUND)

    assert call.outcome == Outcome.TRANSFERRED
