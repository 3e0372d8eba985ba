import pytest

from tests.factories.calls import create_due_lead, create_questionnaire
from tests.gateway.harness import make_due_calls

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize("required", [True, False])
def test_answering_both_qualifying_questions_qualifies_the_lead(agent, rep, required):
    create_questionnaire(agent, required=required)
    lead = create_due_lead(agent)

    call = make_due_calls("declines_meeting")

    lead.refresh_from_db()
    assert (lead.stage, lead.score) == ("qualified", 100)
    assert (call.status, call.qualified) == ("completed", True)
