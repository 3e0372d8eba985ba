"""Applies an ended call to its lead's stage, attempts and next call. The lead is locked."""

from datetime import timedelta

from django.utils import timezone

from leadline.calls.answers import advance_contacted_lead
from leadline.calls.eligibility import is_call_due
from leadline.calls.models import ANSWERED_STATUSES, Call, CallFailure, Direction
from leadline.conversation.actions import Outcome
from leadline.leads.follow_up import cancel_planned_call, pause_follow_up, plan_call
from leadline.leads.history import save_lead
from leadline.leads.models import CallPriority, Lead, PauseReason, Stage
from leadline.leads.stages import advance_stage

RETRY_DELAY = timedelta(hours=24)
FIRST_FAULT_DELAY = timedelta(minutes=2)
MAX_FAULT_DOUBLINGS = 5


def update_lead_after_call(
    lead: Lead, call: Call, *, is_finished: bool, has_callback: bool
) -> None:
    if call.status in ANSWERED_STATUSES or call.qualified is not None:
        advance_contacted_lead(lead, call)

    if call.outcome == Outcome.NOT_INTERESTED:
        cancel_planned_call(lead)
        pause_follow_up(lead, reason=PauseReason.NOT_INTERESTED)
    elif has_callback:
        return
    elif is_finished or call.outcome in (Outcome.OPTED_OUT, Outcome.WRONG_NUMBER):
        cancel_planned_call(lead)
    elif call.failure == CallFailure.INVALID_NUMBER:
        pause_follow_up(lead, reason=PauseReason.NUMBER_REJECTED)
    elif call.failure == CallFailure.PROVIDER_FAULT:
        back_off(lead)
    elif call.direction == Direction.OUTBOUND:
        use_attempt(lead, call)


def back_off(lead: Lead) -> None:
    """Postpone a due call, twice as long after each provider fault of the last day."""
    if not is_call_due(lead):
        return
    now = timezone.now()
    faults = lead.calls.filter(failure=CallFailure.PROVIDER_FAULT, started_at__gt=now - RETRY_DELAY)
    delay = FIRST_FAULT_DELAY * 2 ** min(max(faults.count() - 1, 0), MAX_FAULT_DOUBLINGS)
    plan_call(lead, now + delay, priority=CallPriority(lead.call_priority))


def use_attempt(lead: Lead, call: Call) -> None:
    """Count the call against a planned follow-up. A callback promised for later keeps its time."""
    if lead.next_call_at is None or (lead.callback_requested and not is_call_due(lead)):
        return
    save_lead(lead, attempts=lead.attempts + 1)
    if lead.attempts < call.agent.max_attempts:
        priority = CallPriority(min(lead.call_priority, CallPriority.RETRY))
        plan_call(lead, max(lead.next_call_at, timezone.now() + RETRY_DELAY), priority=priority)
        return
    cancel_planned_call(lead)
    if not call.is_manual and call.failure != CallFailure.INTERRUPTED:
        advance_stage(lead, Stage.LOST)
