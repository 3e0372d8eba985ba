import pytest

from leadline.conversation.actions import Outcome
from leadline.conversation.state import Topic
from tests.conversation.businesses import DENTAL, MOVERS
from tests.conversation.simulation import run_call


@pytest.mark.parametrize(
    "reply",
    [
        "hold on tyler put that down",
        "sorry someone's at the door",
        "that's a good question",
        "I already put that on the form",
        "just give me a price",
        "ask my husband",
        "whatever",
    ],
)
async def test_non_answer_is_not_stored(reply):
    call = await run_call(MOVERS, "Yes", reply)

    assert call.answers == {}
    assert not call.dialogue.is_ended


async def test_hold_request_is_not_stored_as_reason_for_call():
    call = await run_call(DENTAL, "Yes", "hold on tyler put that down")

    assert call.answers == {}


@pytest.mark.parametrize(
    ("reply", "expected"),
    [
        ("let me think probably Reno", "Probably Reno"),
        ("I have to go to Dallas for work", "I have to go to Dallas for work"),
        ("excel and a group chat honestly", "Excel and a group chat honestly"),
        (
            "Anywhere, my last mover quit calling me back",
            "Anywhere, my last mover quit calling me back",
        ),
    ],
)
async def test_answer_that_resembles_a_command_is_stored(reply, expected):
    call = await run_call(MOVERS, "Yes", reply)

    assert call.answers == {"destination": expected}


@pytest.mark.parametrize(
    ("reply", "expected"),
    [("yeah", "Yes"), ("no I don't", "No"), ("yep just the kitchen", "Yes, just the kitchen")],
)
async def test_yes_or_no_is_spelled_out(reply, expected):
    call = await run_call(MOVERS, "Yes", "Boise", "June", reply)

    assert call.answers["packing"] == expected


async def test_correction_replaces_the_named_word():
    call = await run_call(MOVERS, "Yes", "Phoenix", "June", "actually it's Tucson not Phoenix")

    assert call.answers == {"destination": "Tucson", "date": "June"}


async def test_bare_okay_repeats_the_question():
    call = await run_call(MOVERS, "Yes", "okay")

    assert call.last_reply == "Where are you moving to?"


async def test_customer_who_has_to_leave_is_asked_for_callback_time():
    call = await run_call(MOVERS, "Yes", "i have to go my boss is here")

    assert call.dialogue.state.topic == Topic.CALLBACK_TIME


async def test_customer_who_chose_a_competitor_is_not_interested():
    call = await run_call(MOVERS, "Yes", "honestly i already found another mover")

    assert (call.outcome, call.answers) == (Outcome.NOT_INTERESTED, {})


async def test_answer_without_mention_of_calls_blocks_no_number():
    call = await run_call(MOVERS, "Yes", "out of this dump and into a condo")

    assert call.outcome != Outcome.OPTED_OUT
