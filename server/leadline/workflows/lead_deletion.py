from uuid import UUID

from django.db import transaction

from leadline.calls.deletion import erase_lead_calls
from leadline.leads.selectors import get_lead
from leadline.leads.submissions import restore_superseded_lead
from leadline.meetings.services import cancel_lead_meetings
from leadline.notifications.events import publish_event
from leadline.organisations.models import Member


@transaction.atomic
def delete_lead(*, member: Member, lead_id: UUID) -> None:
    """Cancel the lead's meetings with notice, end its live call, and erase its records and files.

    A do-not-call entry for its number stays.
    """
    lead = get_lead(member, lead_id, for_update=True)
    cancel_lead_meetings(lead)
    erase_lead_calls(lead)
    lead.delete()
    restore_superseded_lead(lead.organisation_id, lead.phone)
    publish_event(
        "lead.deleted",
        organisation_id=lead.organisation_id,
        member_ids=[lead.owner_id],
        lead_id=lead_id,
    )
