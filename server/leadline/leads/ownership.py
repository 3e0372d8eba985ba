"""Who owns a lead."""

from datetime import timedelta
from itertools import cycle, islice
from uuid import UUID

from django.db.models import F, Max
from django.utils import timezone

from leadline.core.updates import save_changes
from leadline.leads.history import publish_lead_change, record_event
from leadline.leads.models import Lead, LeadEvent, LeadEventKind
from leadline.notifications.events import publish_organisation_event
from leadline.organisations.models import Member, Role
from leadline.organisations.selectors import list_active_members


def choose_owners(organisation_id: UUID, lead_count: int) -> list[Member | None]:
    """Return the owners of the next `lead_count` leads by round robin; None without any.

    It skips representatives whom another transaction has locked, so it never waits for an import
    and may be called while a lead is locked.
    """
    representatives = list_active_members(organisation_id).filter(role=Role.REP)
    in_turn = representatives.order_by(F("last_assigned_at").asc(nulls_first=True), "joined_at")
    chosen = list(in_turn.select_for_update(no_key=True, skip_locked=True)[:lead_count])
    if not chosen:
        fallback: list[Member | None] = list(representatives.order_by("?")[:lead_count])
        return list(islice(cycle(fallback or [None]), lead_count))

    # Strictly rising times keep the order exact within one clock tick.
    latest = representatives.aggregate(latest=Max("last_assigned_at"))["latest"]
    start = max(timezone.now(), latest or timezone.now())
    owners = list(islice(cycle(chosen), lead_count))
    for index, owner in enumerate(owners, start=1):
        owner.last_assigned_at = start + timedelta(microseconds=index)
    Member.objects.bulk_update(chosen, ["last_assigned_at"])
    return list(owners)


def assign_owner(lead: Lead, owner: Member | None, *, actor: Member | None = None) -> None:
    """Give the locked `lead` to `owner`."""
    previous_owner = lead.owner
    if owner == previous_owner:
        return
    save_changes(lead, {"owner": owner})
    record_event(
        lead,
        LeadEventKind.OWNER_CHANGED,
        actor=actor,
        old_values=describe_owner(previous_owner),
        new_values=describe_owner(owner),
    )
    publish_lead_change(lead, previous_owner_id=previous_owner.id if previous_owner else None)


def reassign_leads(member: Member, *, actor: Member | None) -> int:
    """Share the leads of the removed `member` by round robin, and return their number."""
    leads = Lead.objects.filter(owner=member).select_for_update(no_key=True)
    lead_ids = list(leads.values_list("id", flat=True))
    owners = choose_owners(member.organisation_id, len(lead_ids))

    lead_ids_by_owner: dict[Member | None, list[UUID]] = {}
    for lead_id, owner in zip(lead_ids, owners, strict=True):
        lead_ids_by_owner.setdefault(owner, []).append(lead_id)
    for owner, owned_ids in lead_ids_by_owner.items():
        Lead.objects.filter(id__in=owned_ids).update(owner=owner)

    events = (
        LeadEvent(
            lead_id=lead_id,
            kind=LeadEventKind.OWNER_CHANGED,
            actor=actor,
            old_values=describe_owner(member),
            new_values=describe_owner(owner),
        )
        for lead_id, owner in zip(lead_ids, owners, strict=True)
    )
    LeadEvent.objects.bulk_create(events, batch_size=2000)
    publish_organisation_event("lead.changed", organisation_id=member.organisation_id)
    return len(lead_ids)


def describe_owner(owner: Member | None) -> dict[str, str]:
    return {"owner": owner.name if owner else ""}
