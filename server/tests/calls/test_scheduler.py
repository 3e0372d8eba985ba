from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from leadline.calls.models import Call
from leadline.calls.scheduler import BATCH_SIZE, schedule_due_calls
from leadline.core.updates import save_changes
from leadline.leads.models import CallPriority
from tests.factories.agents import AgentFactory
from tests.factories.calls import create_due_lead
from tests.support import create_client, run_in_parallel


def create_backlog(agent, count, **fields):
    due_at = timezone.now() - timedelta(hours=1)
    return [create_due_lead(agent, next_call_at=due_at, **fields) for _ in range(count)]


def list_called_leads():
    return [call.lead for call in Call.objects.all()]


def test_due_lead_is_queued_once(lead):
    schedule_due_calls()
    schedule_due_calls()

    assert list(lead.calls.values_list("status", "phone")) == [("queued", lead.phone)]


def test_lead_is_not_queued_before_its_time(agent):
    create_due_lead(agent, next_call_at=timezone.now() + timedelta(seconds=1))

    schedule_due_calls()

    assert list_called_leads() == []


def test_won_lead_leaves_the_queue_without_a_call(agent):
    lead = create_due_lead(agent, stage="won")

    schedule_due_calls()

    lead.refresh_from_db()
    assert (list_called_leads(), lead.next_call_at) == ([], None)


def test_lead_outside_its_window_is_rolled_forward(agent):
    lead = create_due_lead(agent, timezone="America/Los_Angeles")

    schedule_due_calls()

    lead.refresh_from_db()
    assert lead.next_call_at == datetime(2027, 1, 12, 17, 0, tzinfo=UTC)


def test_lead_of_an_inactive_agent_keeps_waiting(agent, lead):
    save_changes(agent, {"active": False})

    schedule_due_calls()

    lead.refresh_from_db()
    assert (list_called_leads(), lead.next_call_at) == ([], timezone.now())


@pytest.mark.parametrize(
    "blocking_fields",
    [{"consented_at": None}, {"timezone": "America/Denver"}, {"timezone": "Asia/Shanghai"}],
)
def test_blocked_leads_do_not_clog_the_queue(agent, blocking_fields):
    for _ in range(BATCH_SIZE + 1):
        create_due_lead(agent, **blocking_fields)
    callable_leads = create_backlog(agent, 1)

    schedule_due_calls()

    assert list_called_leads() == callable_leads


def test_form_lead_precedes_a_more_recently_due_import(settings, agent):
    settings.CALL_CONCURRENCY_LIMIT = 1
    create_due_lead(agent, call_priority=CallPriority.IMPORT)
    form_leads = create_backlog(agent, 1)

    schedule_due_calls()

    assert list_called_leads() == form_leads


@pytest.mark.parametrize("limit_name", ["CALL_CONCURRENCY_LIMIT", "CALL_DAILY_LIMIT"])
def test_backlog_leaves_capacity_for_a_fresh_lead(settings, agent, limit_name):
    setattr(settings, limit_name, 4)
    create_backlog(agent, 6)
    schedule_due_calls()
    fresh_lead = create_due_lead(agent)

    schedule_due_calls()

    assert (Call.objects.count(), fresh_lead.calls.count()) == (4, 1)


def test_one_organisations_backlog_does_not_starve_another(settings, agent):
    settings.CALL_CONCURRENCY_LIMIT = 2
    create_backlog(agent, 5)
    [other_lead] = create_backlog(AgentFactory(), 1)

    schedule_due_calls()

    assert other_lead.calls.count() == 1


@pytest.mark.django_db(transaction=True)
def test_two_schedulers_and_call_now_make_one_call(lead, manager):
    client = create_client(manager)

    run_in_parallel(
        [
            schedule_due_calls,
            schedule_due_calls,
            lambda: client.post("/calls", {"leadId": str(lead.id)}),
        ]
    )

    assert lead.calls.count() == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_schedulers_respect_the_concurrency_limit(settings, agent):
    settings.CALL_CONCURRENCY_LIMIT = 3
    for _ in range(10):
        create_due_lead(agent)

    run_in_parallel([schedule_due_calls] * 4)

    assert Call.objects.count() == 3


def test_hundred_reposts_make_one_call(settings, agent, anonymous_client):
    settings.RATE_LIMITS = dict.fromkeys(settings.RATE_LIMITS, (1000, 60))
    save_changes(agent, {"follow_up_delay_min": 0})
    url = f"/intake/{agent.organisation_id}?secret={agent.organisation.intake_secret}"

    for _ in range(100):
        assert anonymous_client.post(url, {"phone": "+12125550142"}).status_code == 200
        schedule_due_calls()

    assert Call.objects.count() == 1
