"""Finds slots and books meetings for the lead of a call."""

from datetime import datetime
from uuid import UUID

from leadline.calls.answers import record_contact
from leadline.calls.models import Call
from leadline.conversation.actions import SLOT_SEARCH_PERIOD
from leadline.core.errors import ConflictError, NotFoundError
from leadline.leads.models import Lead
from leadline.meetings.models import Meeting
from leadline.meetings.services import book_meeting, cancel_meeting, reschedule_meeting
from leadline.meetings.slots import find_lead_slots


def find_call_lead(call_id: UUID) -> Lead | None:
    return Lead.objects.select_related("organisation").filter(calls=call_id).first()


def find_call_slots(call: Call, *, starts_from: datetime) -> list[datetime]:
    return find_lead_slots(
        find_call_lead(call.id),
        organisation_id=call.organisation_id,
        starts_from=starts_from,
        period=SLOT_SEARCH_PERIOD,
    )


def book_call_meeting(call_id: UUID, *, meeting_id: UUID, starts_at: datetime) -> str | None:
    """Book the meeting, or move it if it exists. Return its host's name, or None if refused."""
    record_contact(call_id)
    lead = find_call_lead(call_id)
    if lead is None:
        return None
    try:
        if meeting := Meeting.objects.filter(id=meeting_id).first():
            return reschedule_meeting(meeting, starts_at=starts_at).rep.name
        return book_meeting(lead=lead, starts_at=starts_at, meeting_id=meeting_id).rep.name
    except (ConflictError, NotFoundError):
        return None


def cancel_call_meeting(meeting_id: UUID) -> None:
    if meeting := Meeting.objects.filter(id=meeting_id).first():
        cancel_meeting(meeting)
