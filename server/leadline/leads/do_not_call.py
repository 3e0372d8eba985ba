from uuid import UUID

from django.db import transaction
from django.utils import timezone

from leadline.core.errors import NotFoundError
from leadline.core.updates import save_changes
from leadline.leads.consent import ConsentDetails, record_consent
from leadline.leads.follow_up import cancel_planned_call, plan_call
from leadline.leads.models import ConsentSource, DoNotCallEntry, DoNotCallReason
from leadline.leads.selectors import list_current_leads, list_do_not_call_entries
from leadline.notifications.events import publish_event
from leadline.organisations.models import Member


@transaction.atomic
def add_do_not_call_entry(
    *, organisation_id: UUID, phone: str, reason: DoNotCallReason, added_by: Member | None = None
) -> DoNotCallEntry:
    """Block the E.164 `phone`. A number that is already listed keeps its entry."""
    leads = list_current_leads(organisation_id).filter(phone=phone)
    for lead in leads.select_for_update(no_key=True):
        cancel_planned_call(lead)
    entry, _ = DoNotCallEntry.objects.get_or_create(
        organisation_id=organisation_id,
        phone=phone,
        lifted_at=None,
        defaults={"reason": reason, "added_by": added_by},
    )
    publish_event("do_not_call.changed", organisation_id=organisation_id)
    return entry


@transaction.atomic
def lift_do_not_call_entry(*, member: Member, entry_id: UUID, consent_wording: str) -> None:
    """Unblock a number, recording in `consent_wording` how its holder agreed to calls again."""
    entries = list_do_not_call_entries(member.organisation_id)
    entry = entries.select_for_update().filter(id=entry_id).first()
    if entry is None:
        raise NotFoundError("number")
    save_changes(
        entry,
        {"lifted_at": timezone.now(), "lifted_by": member, "consent_wording": consent_wording},
    )
    leads = list_current_leads(member.organisation_id).filter(phone=entry.phone)
    for lead in leads.select_for_update(no_key=True):
        record_consent(lead, ConsentDetails(ConsentSource.MANUAL, consent_wording, member))
        plan_call(lead)
    publish_event("do_not_call.changed", organisation_id=member.organisation_id)
