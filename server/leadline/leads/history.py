"""Records and announces changes to a lead."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from leadline.core.updates import save_changes
from leadline.leads.models import Lead, LeadEvent, LeadEventKind
from leadline.leads.signals import search_text_changed
from leadline.notifications.events import publish_event
from leadline.organisations.models import Member


def publish_lead_change(lead: Lead, *, previous_owner_id: UUID | None = None) -> None:
    publish_event(
        "lead.changed",
        organisation_id=lead.organisation_id,
        member_ids=[lead.owner_id, previous_owner_id],
        lead_id=lead.id,
    )


def save_lead(lead: Lead, **changes: Any) -> None:
    """Save the fields in `changes` and publish the change."""
    save_changes(lead, changes)
    if changes.keys() & {"name", "email", "phone"}:
        search_text_changed.send(Lead, lead_ids=[lead.id])
    publish_lead_change(lead)


def record_event(
    lead: Lead,
    kind: LeadEventKind,
    *,
    actor: Member | None = None,
    old_values: Mapping[str, Any] | None = None,
    new_values: Mapping[str, Any] | None = None,
) -> None:
    LeadEvent.objects.create(
        lead=lead, kind=kind, actor=actor, old_values=old_values or {}, new_values=new_values or {}
    )
