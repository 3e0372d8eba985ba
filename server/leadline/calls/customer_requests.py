"""What a customer tells or asks the agent, applied to that call's own lead and no other."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from leadline.calls.attempts import RETRY_DELAY
from leadline.calls.events import publish_call_change
from leadline.calls.locking import lock_call
from leadline.calls.models import Call, RecordingStatus
from leadline.core.phones import format_phone
from leadline.core.updates import save_changes
from leadline.knowledge.services import record_unanswered_question
from leadline.leads.consent import request_callback
from leadline.leads.history import save_lead
from leadline.leads.models import Lead
from leadline.leads.selectors import is_do_not_call
from leadline.leads.submissions import get_or_create_caller
from leadline.notifications.outbox import Email, queue_message
from leadline.organisations.models import MemberStatus, Role
from leadline.organisations.selectors import list_active_members

CALLBACK_CONSENT_WORDING = "Asked the agent to call back"


@transaction.atomic
def identify_caller(call_id: UUID, *, phone: str) -> None:
    """Give a withheld caller the lead of the number that they dictated."""
    call = lock_call(call_id)
    if call and call.lead is None:
        lead = get_or_create_caller(call.organisation, phone=phone, agent=call.agent)
        save_changes(call, {"lead": lead, "phone": phone})
        publish_call_change(call)


@transaction.atomic
def save_caller_name(call_id: UUID, *, name: str) -> None:
    """Fill a blank name only, because anyone can present a caller ID."""
    call = lock_call(call_id)
    if call and call.lead and not call.lead.name:
        save_lead(call.lead, name=name[:200])
        publish_call_change(call)


@transaction.atomic
def save_unanswered_question(call_id: UUID, *, text: str) -> None:
    if call := lock_call(call_id):
        record_unanswered_question(agent_id=call.agent_id, text=text, call_id=call_id)


@transaction.atomic
def mark_recording_discarded(call_id: UUID) -> None:
    if call := lock_call(call_id):
        save_changes(call, {"recording_status": RecordingStatus.DISCARDED})
        publish_call_change(call)


@transaction.atomic
def schedule_callback(
    call_id: UUID, *, requested_at: datetime | None, is_for_person: bool
) -> datetime | None:
    """Plan the agent's callback and return its time, or else ask the team and return None."""
    call = lock_call(call_id)
    if call is None or call.lead is None:
        return None
    lead = call.lead
    may_dial = not lead.follow_up_paused and not is_do_not_call(lead.organisation_id, lead.phone)
    if may_dial and not is_for_person:
        callback_at = requested_at or timezone.now() + RETRY_DELAY
        request_callback(lead, callback_at, wording=CALLBACK_CONSENT_WORDING)
        if lead.next_call_at:
            return lead.next_call_at
    save_lead(lead, callback_requested=True, next_call_at=None)
    notify_team_of_callback(call, lead)
    return None


def notify_team_of_callback(call: Call, lead: Lead) -> None:
    """Email the lead's owner or, without one, the administrators."""
    if lead.owner and lead.owner.status == MemberStatus.ACTIVE:
        recipients = [lead.owner]
    else:
        recipients = list(list_active_members(call.organisation_id).filter(role=Role.ADMIN))
    phone = format_phone(lead.phone, call.organisation.country)
    name = lead.name or phone
    text = (
        f"{name} spoke to {call.agent.name} and expects a call back from someone on your team.\n\n"
        f"Their number is {phone}. Open the lead in Leadline to see their answers."
    )
    for recipient in recipients:
        email = Email(to=recipient.email, subject=f"{name} expects a call back", text=text)
        queue_message(email, organisation_id=call.organisation_id)
