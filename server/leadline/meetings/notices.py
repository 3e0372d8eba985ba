"""Tells a meeting's participants about a booking, a change or a cancellation."""

from datetime import datetime
from enum import StrEnum
from zoneinfo import ZoneInfo

from django.utils import dateformat

from leadline.core.phones import format_phone
from leadline.core.updates import save_changes
from leadline.leads.calling_hours import get_lead_zone
from leadline.meetings.invitations import build_invitation
from leadline.meetings.models import Meeting
from leadline.notifications.models import OutboxMessage
from leadline.notifications.outbox import Email, Push, Sms, queue_message
from leadline.organisations.models import Member, MemberStatus
from leadline.organisations.selectors import list_active_members
from leadline.providers.messaging import PushMessage

STATUS_TASK = "leadline.meetings.tasks.publish_delivery_change"


class Change(StrEnum):
    """Each value is the word that a notice uses."""

    BOOKED = "confirmed"
    RESCHEDULED = "changed"
    CANCELLED = "cancelled"


def notify_participants(
    meeting: Meeting, change: Change, *, actor: Member | None = None, is_new_rep: bool = False
) -> None:
    """A representative who is the `actor` of a change gets its calendar update but no push."""
    rep_change = Change.BOOKED if is_new_rep else change
    save_changes(
        meeting,
        {
            "client_message": notify_client(meeting, change),
            "rep_message": notify_rep(meeting, rep_change, has_push=actor != meeting.rep),
        },
    )


def notify_client(meeting: Meeting, change: Change) -> OutboxMessage | None:
    lead, organisation = meeting.lead, meeting.organisation
    if lead.is_test:
        return None
    time_text = format_time(meeting.starts_at, get_lead_zone(lead))
    subject = f"your meeting with {meeting.rep.name} of {organisation.name}"
    sentence = {
        Change.BOOKED: f"We've confirmed {subject} for {time_text}.",
        Change.RESCHEDULED: f"We've changed {subject}. It's now on {time_text}.",
        Change.CANCELLED: f"We've cancelled {subject} on {time_text}.",
    }[change]

    if not lead.email:
        sms = Sms(from_number=find_sender_number(meeting), to_number=lead.phone, text=sentence)
        return queue_notice(meeting, sms, "client")

    next_step = "book another time" if change == Change.CANCELLED else "change or cancel it"
    greeting = f"Hello {lead.name}," if lead.name else "Hello,"
    email = create_email(
        meeting,
        change,
        to=lead.email,
        summary=f"Meeting with {organisation.name}",
        subject=f"Meeting {change}: {organisation.name}, {time_text}",
        paragraphs=[greeting, sentence, f"To {next_step}, reply to this email.", organisation.name],
        description=sentence,
        reply_to=find_reply_address(meeting),
    )
    return queue_notice(meeting, email, "client")


def notify_rep(meeting: Meeting, change: Change, *, has_push: bool) -> OutboxMessage | None:
    lead, rep, organisation = meeting.lead, meeting.rep, meeting.organisation
    if rep.status != MemberStatus.ACTIVE:
        return None
    phone = format_phone(lead.phone, organisation.country)
    client_name = lead.name or phone
    time_text = format_time(meeting.starts_at, organisation.zone)
    if has_push:
        queue_push(meeting, rep, f"Meeting {change}", f"{client_name} · {time_text}")

    details = [f"Client: {client_name}", f"Time: {time_text}", f"Phone: {phone}"]
    if lead.email:
        details.append(f"Email: {lead.email}")
    email = create_email(
        meeting,
        change,
        to=rep.email,
        summary=f"Meeting with {client_name}",
        subject=f"Meeting {change}: {client_name}, {time_text}",
        paragraphs=[f"Your meeting with {client_name} was {change}.", "\n".join(details)],
        description=f"{phone} {lead.email}",
    )
    return queue_notice(meeting, email, f"email.{rep.id}")


def notify_previous_rep(meeting: Meeting, rep: Member, starts_at: datetime) -> None:
    """Clear the meeting from the calendar of `rep`, who may no longer see its client."""
    time_text = format_time(starts_at, meeting.organisation.zone)
    sentence = f"Your meeting on {time_text} was given to a colleague."
    queue_push(meeting, rep, "Meeting reassigned", sentence, can_open=False)
    email = create_email(
        meeting,
        Change.CANCELLED,
        to=rep.email,
        summary="Reassigned meeting",
        subject=f"Meeting reassigned: {time_text}",
        paragraphs=[sentence],
        description=sentence,
    )
    queue_notice(meeting, email, f"email.{rep.id}")


def create_email(
    meeting: Meeting,
    change: Change,
    *,
    to: str,
    subject: str,
    paragraphs: list[str],
    summary: str,
    description: str,
    reply_to: str = "",
) -> Email:
    """`summary` and `description` are those of the calendar event."""
    method = "CANCEL" if change == Change.CANCELLED else "REQUEST"
    return Email(
        to=to,
        subject=subject,
        text="\n\n".join(paragraphs) + "\n",
        sender_name=meeting.organisation.name,
        reply_to=reply_to,
        calendar=build_invitation(
            meeting, method=method, attendee_email=to, summary=summary, description=description
        ),
        calendar_method=method,
    )


def queue_push(
    meeting: Meeting, rep: Member, title: str, body: str, *, can_open: bool = True
) -> None:
    message = PushMessage("meeting", title, body, meeting_id=meeting.id if can_open else None)
    queue_message(
        Push(rep.id, message),
        organisation_id=meeting.organisation_id,
        topic=f"meeting.{meeting.id}.push.{rep.id}",
    )


def queue_notice(meeting: Meeting, content: Email | Sms, recipient_key: str) -> OutboxMessage:
    return queue_message(
        content,
        organisation_id=meeting.organisation_id,
        topic=f"meeting.{meeting.id}.{recipient_key}",
        status_task=STATUS_TASK,
    )


def find_sender_number(meeting: Meeting) -> str:
    """Return the number of the lead's agent, else the organisation's oldest, else ""."""
    numbers = meeting.organisation.phone_numbers.order_by("created_at")
    number = numbers.filter(agent__leads=meeting.lead).first() or numbers.first()
    return number.number if number else ""


def find_reply_address(meeting: Meeting) -> str:
    """Return the representative's address or, after their removal, the oldest member's."""
    if meeting.rep.status == MemberStatus.ACTIVE:
        return meeting.rep.email
    return list_active_members(meeting.organisation_id).earliest("joined_at").email


def format_time(instant: datetime, zone: ZoneInfo) -> str:
    """Return text such as "Tue, Jan 12 at 10:30 AM EST"."""
    return dateformat.format(instant.astimezone(zone), r"D, M j \a\t g:i A T")
