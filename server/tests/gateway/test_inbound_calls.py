import pytest

from dev.telephony.scenarios import ASK_FOR_PERSON, Scenario
from leadline.conversation.state import Topic
from leadline.core.updates import save_changes
from leadline.leads.models import DoNotCallEntry, Lead
from leadline.providers.telephony import HangUp
from tests.factories.leads import DoNotCallEntryFactory
from tests.gateway.harness import join_agent_speech, receive_call

CALLER_NUMBER = "+12125550177"
HANGS_UP_AT_NAME = Scenario(replies={Topic.NAME: [HangUp()]})

pytestmark = pytest.mark.usefixtures("questions", "rep")


def test_unknown_caller_becomes_a_lead_without_follow_up(agent):
    call = receive_call(agent, from_number=CALLER_NUMBER, scenario="hangs_up")

    lead = call.lead
    assert (lead.source, lead.phone, lead.name) == ("inbound_call", CALLER_NUMBER, "Sam Taylor")
    assert (lead.consented_at, lead.next_call_at, lead.attempts) == (None, None, 0)


def test_caller_id_unlocks_no_stored_details(agent, lead):
    save_changes(lead, {"next_call_at": None})

    call = receive_call(agent, from_number=lead.phone)

    assert (call.lead, call.lead.name) == (lead, "Elena Marsh")
    assert "Elena" not in join_agent_speech(call)


def test_withheld_caller_has_no_lead(agent):
    call = receive_call(agent, from_number="", scenario=HANGS_UP_AT_NAME)

    assert (call.status, call.phone) == ("completed", "")
    assert not Lead.objects.exists()


def test_withheld_caller_gets_a_lead_by_giving_a_number(agent):
    call = receive_call(agent, from_number="")

    assert (call.lead.phone, call.lead.stage) == ("+14155550123", "meeting_booked")
    assert call.answers.count() == 2


def test_withheld_caller_can_be_transferred(agent):
    call = receive_call(
        agent, from_number="", scenario=Scenario(replies={Topic.HELP: [ASK_FOR_PERSON]})
    )

    assert (call.status, call.lead) == ("transferred", None)


def test_asking_for_a_callback_gives_consent(agent):
    call = receive_call(agent, from_number=CALLER_NUMBER, scenario="asks_for_callback")

    assert call.lead.consents.get().source == "callback_request"
    assert call.lead.next_call_at is not None


def test_number_on_the_do_not_call_list_can_still_call_in(agent):
    DoNotCallEntryFactory(organisation=agent.organisation, phone=CALLER_NUMBER)

    call = receive_call(agent, from_number=CALLER_NUMBER, scenario="declines_meeting")

    assert call.status == "completed"
    assert DoNotCallEntry.objects.get().lifted_at is None


def test_inactive_agent_does_not_answer(agent):
    save_changes(agent, {"active": False})

    assert receive_call(agent, from_number=CALLER_NUMBER) is None
    assert not Lead.objects.exists()
