import pytest

from dev.telephony.scenarios import ASK_FOR_PERSON, Scenario
from leadline.conversation.state import Topic
from leadline.core.updates import save_changes
from tests.factories.calls import create_due_lead
from tests.gateway.harness import join_agent_speech, make_due_calls

pytestmark = pytest.mark.django_db(transaction=True)


def test_agent_offers_a_meeting_when_no_representative_is_available(agent, rep, sent_pushes):
    save_changes(rep, {"away": True})
    create_due_lead(agent, owner=rep)

    call = make_due_calls(Scenario(replies={Topic.OPENING: [ASK_FOR_PERSON]}))

    assert call.status == "completed"
    assert not call.transfers.exists()
    assert "I can book you a meeting instead." in join_agent_speech(call)
    assert "transfer" not in [push.message.kind for push in sent_pushes]
