"""Stage changes and their history. Callers hold the lead's row lock."""

from typing import Any

from django.utils import timezone

from leadline.leads.follow_up import plan_call
from leadline.leads.history import record_event, save_lead
from leadline.leads.models import FOLLOW_UP_STAGES, Lead, LeadEventKind, Stage
from leadline.organisations.models import Member

# For each stage that automation sets, the stages that it may replace.
AUTOMATIC_TRANSITIONS: dict[str, set[str]] = {
    Stage.CONTACTED: {Stage.NEW},
    Stage.QUALIFIED: {Stage.NEW, Stage.CONTACTED, Stage.LOST},
    Stage.MEETING_BOOKED: {Stage.NEW, Stage.CONTACTED, Stage.QUALIFIED, Stage.LOST},
    Stage.LOST: {Stage.NEW, Stage.CONTACTED},
}


def set_stage(lead: Lead, stage: str, *, actor: Member | None) -> None:
    """Move the lead to any `stage`. Reopening a lost lead resets its attempts."""
    previous_stage = lead.stage
    if stage == previous_stage:
        return

    changes: dict[str, Any] = {"stage": stage}
    if stage == Stage.QUALIFIED and previous_stage != Stage.MEETING_BOOKED:
        changes["qualified_at"] = timezone.now()
    elif stage == Stage.QUALIFIED:
        changes["qualified_at"] = lead.qualified_at or timezone.now()
    elif stage == Stage.WON:
        changes["won_at"] = timezone.now()
    if stage in (Stage.WON, Stage.LOST):
        changes.update(next_call_at=None, callback_requested=False)
    elif stage not in FOLLOW_UP_STAGES and not lead.callback_requested:
        changes["next_call_at"] = None
    if previous_stage == Stage.LOST:
        changes["attempts"] = 0

    save_lead(lead, **changes)
    record_event(
        lead,
        LeadEventKind.STAGE_CHANGED,
        actor=actor,
        old_values={"stage": previous_stage},
        new_values={"stage": stage},
    )
    if previous_stage == Stage.LOST and stage in FOLLOW_UP_STAGES:
        plan_call(lead)


def advance_stage(lead: Lead, stage: Stage, *, actor: Member | None = None) -> None:
    """Apply the `stage` that a call or booking implies, unless the lead is already past it."""
    if lead.stage in AUTOMATIC_TRANSITIONS[stage]:
        set_stage(lead, stage, actor=actor)
    elif stage == Stage.QUALIFIED and lead.stage == Stage.MEETING_BOOKED and not lead.qualified_at:
        save_lead(lead, qualified_at=timezone.now())


def revert_meeting_stage(lead: Lead, *, actor: Member | None = None) -> None:
    """Lower `meeting_booked` after the lead's last meeting was cancelled."""
    if lead.stage != Stage.MEETING_BOOKED:
        return
    if lead.qualified_at:
        set_stage(lead, Stage.QUALIFIED, actor=actor)
    else:
        set_stage(lead, Stage.CONTACTED if lead.last_contact_at else Stage.NEW, actor=actor)
