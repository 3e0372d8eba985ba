"""Properties that hold for any sequence of customer turns."""

import asyncio
import itertools
import json

from hypothesis import given, settings
from hypothesis import strategies as st

from leadline.conversation import actions, events
from leadline.conversation.configuration import Direction
from leadline.conversation.serialization import dump_state, load_state
from leadline.conversation.suggestions import suggest_replies
from tests.conversation.businesses import DENTAL, PAYROLL, SOLAR
from tests.conversation.simulation import run_call

# Stands for the reply that moves the call forward, so that sequences reach the late stages.
COOPERATE = object()
UTTERANCES = [
    "Yes",
    "No",
    "Maybe",
    "About 200 dollars",
    "Sorry, I meant 300",
    "I'd rather not say",
    "How long is the warranty?",
    "Do you sell boats?",
    "Can you do a discount?",
    "Are you a robot?",
    "Say that again",
    "Hang on",
    "I have a question",
    "Don't record me",
    "I'd like to book a meeting",
    "Thursday afternoon",
    "Actually make it Friday at 10",
    "Anything later?",
    "I can't do mornings",
    "The second one",
    "Cancel that",
    "Can I speak to a person?",
    "I'm busy",
    "four one five",
    "Stop calling me",
]
LEAD_ACTIONS = (
    actions.SaveAnswer,
    actions.SaveName,
    actions.BookMeeting,
    actions.ScheduleCallback,
)

turns = st.one_of(
    st.just(COOPERATE),
    st.sampled_from(UTTERANCES),
    st.sampled_from([COOPERATE, events.SilenceElapsed(), *map(events.KeyPressed, "0125#")]),
    st.builds("{} {}".format, st.sampled_from(UTTERANCES), st.text(max_size=20)),
)
call_options = st.fixed_dictionaries(
    {
        "business": st.sampled_from([SOLAR, DENTAL, PAYROLL]),
        "direction": st.sampled_from(Direction),
        "is_number_known": st.booleans(),
        "is_representative_free": st.booleans(),
        "is_transfer_accepted": st.just(False),
        "conflict_count": st.integers(0, 2),
    }
)
any_call = given(call_options, st.lists(turns, min_size=1, max_size=25))


def play_until_limit(options, script):
    """Repeat `script` until the call ends or its turn limit is used up."""

    async def play():
        call = await run_call(**options)
        for turn in itertools.islice(itertools.cycle(script), call.configuration.turn_limit):
            if call.dialogue.is_ended:
                break
            replies = suggest_replies(call.configuration, call.dialogue.state) or ["Hello?"]
            await call.play(replies[0] if turn is COOPERATE else turn)
        return call

    return asyncio.run(play())


@settings(max_examples=150)
@any_call
def test_call_ends_within_limit_with_at_most_one_meeting(options, script):
    call = play_until_limit(options, script)

    assert len(call.list_actions(actions.EndCall)) == 1
    assert len(call.meetings) <= 1


@settings(max_examples=50)
@any_call
def test_withheld_caller_has_no_lead_action_before_giving_number(options, script):
    call = play_until_limit({**options, "is_number_known": False}, script)

    before_number = itertools.takewhile(
        lambda action: not isinstance(action, actions.SavePhoneNumber), call.executor.actions
    )
    assert not any(isinstance(action, LEAD_ACTIONS) for action in before_number)


@settings(max_examples=50)
@any_call
def test_state_survives_json_round_trip(options, script):
    state = play_until_limit(options, script).dialogue.state

    assert load_state(json.loads(json.dumps(dump_state(state)))) == state
