"""The changes that a member makes to a lead."""

from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction

from leadline.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from leadline.leads.consent import build_manual_consent, record_consent, withdraw_consent
from leadline.leads.follow_up import (
    pause_follow_up,
    plan_call,
    restart_follow_up,
    resume_follow_up,
)
from leadline.leads.history import record_event, save_lead
from leadline.leads.models import FOLLOW_UP_STAGES, Lead, LeadEventKind, PauseReason
from leadline.leads.ownership import assign_owner
from leadline.leads.selectors import get_lead, list_current_leads
from leadline.leads.stages import set_stage
from leadline.leads.submissions import create_duplicate_error, restore_superseded_lead
from leadline.organisations.models import Member
from leadline.organisations.selectors import list_active_members


@transaction.atomic
def update_lead(*, member: Member, lead_id: UUID, changes: dict[str, Any]) -> Lead:
    """Apply `changes`, whose keys are those of LeadChangesSerializer, all or not at all."""
    # A member's row is locked before a lead's.
    owner = lock_new_owner(member, changes["owner_id"]) if "owner_id" in changes else None
    lead = get_lead(member, lead_id, for_update=True)

    update_contact_fields(lead, changes, actor=member)
    if "owner_id" in changes:
        assign_owner(lead, owner, actor=member)
    if "stage" in changes:
        set_stage(lead, changes["stage"], actor=member)
    if changes.get("has_consent") is True and not lead.consented_at:
        record_consent(lead, build_manual_consent(member))
    if changes.get("has_consent") is False:
        withdraw_consent(lead, actor=member)
    if changes.get("follow_up_paused") is True:
        pause_follow_up(lead, actor=member)
    if changes.get("follow_up_paused") is False:
        resume_follow_up(lead, actor=member)
    return lead


@transaction.atomic
def schedule_follow_up(*, member: Member, lead_id: UUID) -> Lead:
    """Plan a call for a lead that has none, with all attempts available again."""
    lead = get_lead(member, lead_id, for_update=True)
    if lead.stage not in FOLLOW_UP_STAGES:
        raise ConflictError("stage_closed", "Follow-up calls only new and contacted leads.")
    restart_follow_up(lead)
    if lead.next_call_at is None:
        raise ConflictError("call_not_permitted", "No call to this lead can be planned yet.")
    return lead


def lock_new_owner(member: Member, owner_id: UUID | None) -> Member | None:
    """Return the member `owner_id`, who cannot be removed until the transaction ends."""
    if member.is_rep:
        raise ForbiddenError("forbidden", "Only administrators and managers can reassign a lead.")
    if owner_id is None:
        return None
    members = list_active_members(member.organisation_id).select_for_update(no_key=True)
    owner = members.filter(id=owner_id).first()
    if owner is None:
        raise InvalidFieldError("ownerId", "Choose an active member of your team.")
    return owner


def update_contact_fields(lead: Lead, changes: dict[str, Any], *, actor: Member) -> None:
    new_values: dict[str, Any] = {
        field_name: changes[field_name]
        for field_name in ("name", "phone", "email", "timezone")
        if field_name in changes and changes[field_name] != getattr(lead, field_name)
    }
    if not new_values:
        return
    old_values = {field_name: getattr(lead, field_name) for field_name in new_values}
    if "phone" in new_values:
        change_phone(lead, new_values["phone"], actor=actor)
    save_lead(lead, **new_values)
    record_event(
        lead, LeadEventKind.EDITED, actor=actor, old_values=old_values, new_values=new_values
    )
    if lead.next_call_at and new_values.keys() & {"phone", "timezone"}:
        plan_call(lead, lead.next_call_at)


def change_phone(lead: Lead, phone: str, *, actor: Member) -> None:
    previous_phone = lead.phone
    try:
        with transaction.atomic():
            save_lead(lead, phone=phone, is_superseded=False)
    except IntegrityError as error:
        other_lead = list_current_leads(lead.organisation_id, is_test=lead.is_test).get(phone=phone)
        raise create_duplicate_error(actor, other_lead) from error
    restore_superseded_lead(lead.organisation_id, previous_phone)
    if lead.pause_reason == PauseReason.NUMBER_REJECTED:
        resume_follow_up(lead, actor=actor)
