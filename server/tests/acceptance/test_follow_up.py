from datetime import timedelta

import pytest

from leadline.calls.scheduler import schedule_due_calls
from leadline.core.updates import save_changes
from tests.factories.calls import create_due_lead
from tests.gateway.harness import make_due_calls

pytestmark = pytest.mark.django_db(transaction=True)


def test_lead_is_lost_after_its_last_unanswered_attempt(agent, clock):
    save_changes(agent, {"max_attempts": 2})
    lead = create_due_lead(agent)

    for _ in range(2):
        make_due_calls("no_answer")
        clock.shift(timedelta(hours=24))
    schedule_due_calls()

    lead.refresh_from_db()
    assert (lead.attempts, lead.stage, lead.next_call_at) == (2, "lost", None)
    assert list(lead.calls.values_list("status", flat=True)) == ["no_answer", "no_answer"]
