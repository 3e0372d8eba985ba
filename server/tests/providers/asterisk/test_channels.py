from itertools import permutations

import pytest

from leadline.providers.asterisk.channels import Channel
from leadline.providers.telephony import DialResult

RINGING = {"type": "Dial", "dialstatus": "RINGING"}
NO_ANSWER = {"type": "Dial", "dialstatus": "NOANSWER"}
STARTED = {"type": "StasisStart"}
ENDED = {"type": "StasisEnd"}


def create_destroyed_event(cause, sip_status=None):
    return {"type": "ChannelDestroyed", "cause": cause, "tech_cause": sip_status}


def get_dial_result(events):
    channel = Channel("channel")
    for event in events:
        channel.apply_event(event)
    return channel.get_dial_result()


@pytest.mark.parametrize(
    ("events", "expected_result"),
    [
        ([RINGING, STARTED, ENDED, create_destroyed_event(16)], DialResult.ANSWERED),
        ([RINGING, create_destroyed_event(19, 480)], DialResult.NO_ANSWER),
        ([NO_ANSWER, create_destroyed_event(19, 480)], DialResult.NO_ANSWER),
        ([create_destroyed_event(19, 480)], DialResult.PROVIDER_FAULT),
        ([RINGING, create_destroyed_event(17, 486)], DialResult.BUSY),
        ([NO_ANSWER, create_destroyed_event(18, 408)], DialResult.PROVIDER_FAULT),
        ([RINGING, create_destroyed_event(34, 503)], DialResult.PROVIDER_FAULT),
        ([RINGING, create_destroyed_event(21, 403)], DialResult.PROVIDER_FAULT),
    ],
)
def test_duplicated_and_reordered_events_give_the_same_result(events, expected_result):
    results = {get_dial_result(order * 2) for order in permutations(events)}

    assert results == {expected_result}


def test_unknown_event_changes_no_result():
    events = [RINGING, create_destroyed_event(19), {"type": "Dial", "dialstatus": "NEW_STATUS"}]

    assert get_dial_result([*events, {"type": "NewEvent"}]) == DialResult.NO_ANSWER


def test_listing_reveals_an_answer_whose_event_was_missed():
    channel = Channel("channel")

    channel.apply_snapshot({"state": "Up", "dialplan": {"app_name": "Stasis"}})

    assert channel.get_dial_result() == DialResult.ANSWERED
