from datetime import UTC, datetime, timedelta
from functools import partial
from itertools import permutations
from uuid import uuid4

import pytest
from django.utils import timezone

from leadline.calls.leases import expire_abandoned_calls, list_queued_call_ids
from leadline.calls.lifecycle import CallEnding, claim_call, finish_call, mark_call_answered
from leadline.calls.scheduler import request_call, schedule_due_calls
from leadline.calls.tasks import expire_calls
from leadline.core.updates import save_changes
from leadline.leads.do_not_call import add_do_not_call_entry
from tests.factories.calls import CallFactory, create_due_lead
from tests.support import run_in_parallel

NO_ANSWER = CallEnding("no_answer")
FINISHED = CallEnding("completed", outcome="not_qualified", is_finished=True)
PROVIDER_FAULT = CallEnding("failed", failure="provider_fault")


def queue_follow_up(lead):
    schedule_due_calls()
    return lead.calls.get(status="queued")


def queue_call_now(lead, member):
    return request_call(member=member, lead_id=lead.id, call_id=uuid4())


def dial_call(call):
    return claim_call(call.id, gateway_id="gateway")


def complete_call(call, ending):
    """Dial and end `call`, and return its lead as it is afterwards."""
    finish_call(dial_call(call).id, ending)
    call.refresh_from_db()
    call.lead.refresh_from_db()
    return call.lead


@pytest.mark.django_db(transaction=True)
def test_one_of_several_gateways_claims_a_call(lead):
    call = queue_follow_up(lead)

    claims = run_in_parallel([partial(dial_call, call)] * 4)

    assert len([claim for claim in claims if claim]) == 1


def test_urgent_call_is_claimed_before_an_older_one(organisation, clock):
    older_call = CallFactory(organisation=organisation, status="queued")
    clock.shift(1)
    urgent_call = CallFactory(organisation=organisation, status="queued", is_urgent=True)

    assert list_queued_call_ids(10) == [urgent_call.id, older_call.id]


def test_opt_out_after_queueing_leaves_no_call(lead):
    call = queue_follow_up(lead)
    add_do_not_call_entry(organisation_id=lead.organisation_id, phone=lead.phone, reason="manual")

    assert dial_call(call) is None
    assert not lead.calls.exists()


def test_number_edited_after_queueing_is_not_dialled(lead):
    call = queue_follow_up(lead)
    save_changes(lead, {"phone": "+12125550199"})

    assert dial_call(call) is None


def test_call_now_is_cancelled_if_the_window_closes_before_the_dial(lead, manager, clock):
    call = queue_call_now(lead, manager)
    clock.shift(timedelta(hours=10))

    assert dial_call(call) is None
    assert list(lead.calls.values_list("status", "failure")) == [("failed", "cancelled")]


def test_unanswered_call_is_retried_24_hours_later(lead):
    lead = complete_call(queue_follow_up(lead), NO_ANSWER)

    assert (lead.attempts, lead.next_call_at) == (1, timezone.now() + timedelta(hours=24))


def test_fridays_retry_rolls_forward_to_monday(lead, clock):
    clock.shift(timedelta(days=3))

    lead = complete_call(queue_follow_up(lead), NO_ANSWER)

    assert lead.next_call_at == datetime(2027, 1, 18, 14, 0, tzinfo=UTC)


def test_unanswered_call_now_never_loses_the_lead(agent, manager):
    lead = create_due_lead(agent, attempts=agent.max_attempts - 1)

    lead = complete_call(queue_call_now(lead, manager), NO_ANSWER)

    assert lead.stage == "new"


def test_unanswered_call_now_keeps_a_promised_callback(agent, manager):
    promised_time = timezone.now() + timedelta(hours=2)
    lead = create_due_lead(agent, next_call_at=promised_time, callback_requested=True)

    lead = complete_call(queue_call_now(lead, manager), NO_ANSWER)

    assert (lead.next_call_at, lead.attempts) == (promised_time, 0)


def test_finished_conversation_contacts_the_lead_and_ends_follow_up(lead):
    lead = complete_call(queue_follow_up(lead), FINISHED)

    assert (lead.stage, lead.next_call_at, lead.last_contact_at) == (
        "contacted",
        None,
        timezone.now(),
    )


def test_provider_fault_backs_off_without_using_an_attempt(lead, clock):
    delays = []
    for _ in range(3):
        lead = complete_call(queue_follow_up(lead), PROVIDER_FAULT)
        delays.append((lead.next_call_at - timezone.now()) // timedelta(minutes=1))
        clock.move_to(lead.next_call_at)

    assert (delays, lead.attempts) == ([2, 4, 8], 0)


def test_rejected_number_pauses_follow_up(lead):
    lead = complete_call(queue_follow_up(lead), CallEnding("failed", failure="invalid_number"))

    assert (lead.pause_reason, lead.attempts) == ("number_rejected", 0)


@pytest.mark.parametrize("ending", [NO_ANSWER, FINISHED], ids=["no_answer", "completed"])
def test_duplicated_and_permuted_events_give_the_same_state(agent, ending):
    finish = partial(finish_call, ending=ending)
    claim = partial(claim_call, gateway_id="gateway")
    states = set()
    for steps in permutations([finish, finish, mark_call_answered, claim]):
        call = dial_call(queue_follow_up(create_due_lead(agent)))
        for step in steps:
            step(call.id)
        states.add(call.lead.calls.values_list("status", "lead__attempts").get())

    assert states == {(ending.status, int(ending is NO_ANSWER))}


def test_later_failure_does_not_replace_no_answer(lead):
    call = queue_follow_up(lead)
    complete_call(call, NO_ANSWER)

    finish_call(call.id, PROVIDER_FAULT)

    assert lead.calls.get().status == "no_answer"


def test_call_with_a_current_lease_does_not_expire(lead, clock):
    dial_call(queue_follow_up(lead))
    clock.shift(timedelta(seconds=29))

    assert expire_abandoned_calls() == set()


def test_stuck_call_expires_and_frees_its_line(settings, agent, lead, clock):
    settings.CALL_CONCURRENCY_LIMIT = 1
    dial_call(queue_follow_up(lead))
    next_lead = create_due_lead(agent)
    clock.shift(timedelta(minutes=3))

    expire_calls()
    schedule_due_calls()

    assert (lead.calls.get().failure, next_lead.calls.get().status) == ("interrupted", "queued")


def test_interrupted_last_attempt_does_not_lose_the_lead(agent, clock):
    lead = create_due_lead(agent, attempts=agent.max_attempts - 1)
    dial_call(queue_follow_up(lead))
    clock.shift(timedelta(minutes=3))

    expire_calls()

    lead.refresh_from_db()
    assert (lead.stage, lead.next_call_at) == ("new", None)


def test_call_now_that_no_gateway_takes_is_cancelled(lead, manager, clock):
    queue_call_now(lead, manager)
    clock.shift(timedelta(minutes=6))

    expire_calls()

    assert lead.calls.get().failure == "cancelled"
