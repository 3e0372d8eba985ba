"""Plans, pauses and cancels a lead's next call. Callers hold the lead's row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from leadline.agents.models import Agent
from leadline.agents.selectors import find_default_agent
from leadline.core.task_queue import enqueue_task
from leadline.core.updates import save_changes
from leadline.leads.calling_hours import find_next_permitted_time
from leadline.leads.history import record_event, save_lead
from leadline.leads.models import (
    FOLLOW_UP_STAGES,
    CallPriority,
    Lead,
    LeadEventKind,
    PauseReason,
)
from leadline.leads.selectors import is_do_not_call
from leadline.notifications.events import publish_organisation_event
from leadline.organisations.models import Member


def calculate_next_call_time(lead: Lead, earliest: datetime | None = None) -> datetime | None:
    """Return the next permitted time from `earliest` (default: now plus the agent's delay).

    Returns None when the lead may not be followed up. It runs no query, so the caller checks the
    do-not-call list.
    """
    is_followed_up = lead.stage in FOLLOW_UP_STAGES or lead.callback_requested
    if not is_followed_up or not lead.consented_at or lead.is_test or lead.is_superseded:
        return None
    if lead.agent is None:
        return earliest or timezone.now()
    return find_next_permitted_time(
        lead,
        earliest or timezone.now() + timedelta(minutes=lead.agent.follow_up_delay_min),
        respect_business_hours=lead.agent.call_window_respect,
    )


def plan_call(
    lead: Lead, earliest: datetime | None = None, *, priority: CallPriority = CallPriority.FRESH
) -> None:
    """Set `next_call_at` to the next permitted time from `earliest`, or None when there is none."""
    if lead.agent is None or lead.agent.archived_at:
        lead.agent = find_default_agent(lead.organisation_id)
    is_blocked = is_do_not_call(lead.organisation_id, lead.phone)
    next_call_at = None if is_blocked else calculate_next_call_time(lead, earliest)
    save_lead(lead, agent=lead.agent, next_call_at=next_call_at, call_priority=priority)
    wake_scheduler_if_due(lead)


def restart_follow_up(lead: Lead) -> None:
    """Plan a call with all attempts available again."""
    save_changes(lead, {"attempts": 0})
    plan_call(lead)


def cancel_planned_call(lead: Lead) -> None:
    save_lead(lead, next_call_at=None, callback_requested=False)


def pause_follow_up(
    lead: Lead, *, reason: PauseReason = PauseReason.USER, actor: Member | None = None
) -> None:
    if lead.follow_up_paused:
        return
    save_lead(lead, follow_up_paused=True, pause_reason=reason)
    record_event(lead, LeadEventKind.PAUSED, actor=actor, new_values={"reason": reason})


def resume_follow_up(lead: Lead, *, actor: Member | None = None) -> None:
    if not lead.follow_up_paused:
        return
    was_paused_by_automation = lead.pause_reason not in ("", PauseReason.USER)
    save_lead(lead, follow_up_paused=False, pause_reason="")
    record_event(lead, LeadEventKind.RESUMED, actor=actor)
    if lead.next_call_at:
        plan_call(lead, max(lead.next_call_at, timezone.now()))
    elif was_paused_by_automation:
        plan_call(lead)


def record_dial(lead: Lead) -> None:
    """Store how long the lead waited, if this outbound dial is its first."""
    if lead.first_call_delay_sec is None:
        delay_sec = max(0, round((timezone.now() - lead.created_at).total_seconds()))
        save_changes(lead, {"first_call_delay_sec": delay_sec})


def list_waiting_leads(agent: Agent) -> QuerySet[Lead]:
    """Return the leads with a pending call that `agent` makes once it is active."""
    has_no_agent = Q(agent=None) | Q(agent__archived_at__isnull=False)
    return Lead.objects.filter(
        has_no_agent | Q(agent=agent),
        organisation_id=agent.organisation_id,
        next_call_at__isnull=False,
    )


def count_waiting_leads(agent: Agent) -> int:
    """Return how many leads activating `agent` would call."""
    return list_waiting_leads(agent).filter(follow_up_paused=False).count()


def adopt_waiting_leads(agent: Agent) -> int:
    """Give the active `agent` the leads that wait for one, and return how many it will call.

    The scheduler rolls each overdue `next_call_at` forward to a permitted time.
    """
    list_waiting_leads(agent).exclude(agent=agent).update(agent=agent)
    publish_organisation_event("lead.changed", organisation_id=agent.organisation_id)
    wake_scheduler(agent.organisation_id)
    return count_waiting_leads(agent)


def wake_scheduler_if_due(lead: Lead) -> None:
    if lead.agent_id and lead.next_call_at and lead.next_call_at <= timezone.now():
        wake_scheduler(lead.organisation_id)


def wake_scheduler(organisation_id: UUID) -> None:
    enqueue_task("leadline.calls.tasks.schedule_calls", str(organisation_id))
