from uuid import UUID

from django.db.models import QuerySet

from leadline.core.errors import NotFoundError
from leadline.leads.models import DoNotCallEntry, Lead
from leadline.organisations.models import Member


def list_leads(member: Member) -> QuerySet[Lead]:
    """Return the leads that `member` may see: a representative's own, or all."""
    leads = Lead.objects.filter(organisation_id=member.organisation_id)
    return leads.filter(owner=member) if member.is_rep else leads


def get_lead(member: Member, lead_id: UUID, *, for_update: bool = False) -> Lead:
    leads = list_leads(member).select_related("organisation", "owner", "agent")
    if for_update:
        leads = leads.select_for_update(no_key=True, of=["self"])
    lead = leads.filter(id=lead_id).first()
    if lead is None:
        raise NotFoundError("lead")
    return lead


def lock_lead(lead_id: UUID) -> Lead | None:
    """Lock and return the lead, or return None when it was deleted."""
    leads = Lead.objects.select_related("organisation", "agent")
    return leads.select_for_update(no_key=True, of=["self"]).filter(id=lead_id).first()


def list_current_leads(organisation_id: UUID, *, is_test: bool = False) -> QuerySet[Lead]:
    """Return the newest lead of each number."""
    return Lead.objects.filter(
        organisation_id=organisation_id, is_superseded=False, is_test=is_test
    )


def list_do_not_call_entries(organisation_id: UUID) -> QuerySet[DoNotCallEntry]:
    return DoNotCallEntry.objects.filter(organisation_id=organisation_id, lifted_at=None)


def is_do_not_call(organisation_id: UUID, phone: str) -> bool:
    return list_do_not_call_entries(organisation_id).filter(phone=phone).exists()
