from dataclasses import replace

import pytest

from dev.telephony import FakeTelephonyProvider
from dev.telephony.scenarios import SCENARIOS, Scenario
from leadline.conversation.state import Topic
from leadline.core.updates import save_changes
from leadline.providers.telephony import SpeechFault, TransferResult
from tests.gateway.harness import join_agent_speech, list_texts, make_due_calls


def create_scenario(transfer_result):
    return replace(SCENARIOS["asks_for_person"], transfer_result=transfer_result)


def test_accepted_transfer_makes_the_call_transferred(lead, rep):
    call = make_due_calls("asks_for_person")

    assert (call.status, call.outcome, call.transferred_to) == ("transferred", "transferred", rep)
    assert (call.lead.stage, call.lead.next_call_at) == ("qualified", None)


def test_transcript_includes_the_representatives_part(lead):
    call = make_due_calls("asks_for_person")

    assert list_texts(call, "rep")[0].startswith("Hi, thanks for holding.")


def test_notice_is_pushed_before_the_phone_rings(lead, rep, sent_pushes):
    pushes_at_ring = []

    class ObservingProvider(FakeTelephonyProvider):
        async def transfer_call(self, **options):
            pushes_at_ring.extend(sent_pushes)
            return await super().transfer_call(**options)

    call = make_due_calls("asks_for_person", ObservingProvider)

    [push] = pushes_at_ring
    assert (push.member_id, push.message.call_id) == (rep.id, call.id)
    assert push.message.title == "Incoming transfer: Elena Marsh"
    assert (push.message.caller_name, push.message.reason) == ("Elena Marsh", "Asked for a person")


@pytest.mark.parametrize("result", [TransferResult.NO_ANSWER, TransferResult.VOICEMAIL])
def test_failed_transfer_returns_to_the_agent_for_a_meeting(lead, result):
    call = make_due_calls(create_scenario(result))

    assert "I'm sorry, I couldn't reach anyone." in join_agent_speech(call)
    assert (call.status, call.outcome, call.transferred_to) == ("completed", "meeting_booked", None)
    assert call.transfers.get().status == "missed"


def test_hang_up_during_the_ring_is_never_transferred(lead):
    call = make_due_calls(create_scenario(TransferResult.CALLER_HUNG_UP))

    assert (call.status, call.transferred_to) == ("completed", None)
    assert call.transfers.get().status == "cancelled"


def test_callback_is_recorded_when_nobody_is_available_and_no_slot_is_free(lead, rep, mailoutbox):
    save_changes(rep, {"availability": {}})

    call = make_due_calls("asks_for_person")

    assert (call.outcome, call.lead.callback_requested) == ("callback", True)
    assert [(message.to, message.subject) for message in mailoutbox] == [
        ([rep.email], "Elena Marsh expects a call back")
    ]


def test_transfer_rule_hands_over_the_call(agent, lead):
    save_changes(agent, {"transfer_rules": "Asks about financing"})

    call = make_due_calls(Scenario(replies={Topic.QUESTION: ["Do you offer financing?"]}))

    assert call.status == "transferred"


def test_speech_fault_gets_an_apology_and_a_transfer(lead):
    call = make_due_calls(Scenario(replies={Topic.QUESTION: [SpeechFault()]}))

    assert "I'm having a technical problem." in join_agent_speech(call)
    assert call.status == "transferred"


def test_speech_fault_without_a_representative_gets_a_callback(lead, rep):
    save_changes(rep, {"away": True})

    call = make_due_calls(Scenario(replies={Topic.CONNECTING: [SpeechFault()]}))

    assert (call.status, call.outcome) == ("completed", "callback")
