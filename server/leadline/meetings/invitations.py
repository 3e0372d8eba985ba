"""iCalendar documents (RFC 5545) that add, move or remove one meeting in a calendar."""

from datetime import UTC
from email.utils import parseaddr

from django.conf import settings
from django.utils import timezone
from icalendar import Calendar, Event, vCalAddress

from leadline.meetings.models import Meeting


def build_invitation(
    meeting: Meeting, *, method: str, attendee_email: str, summary: str, description: str
) -> str:
    """Return a document whose `method` is "REQUEST" or "CANCEL".

    The organiser is the server's address, not the representative's, because a calendar ignores an
    update from a different organiser.
    """
    organiser = vCalAddress(f"mailto:{parseaddr(settings.DEFAULT_FROM_EMAIL)[1]}")
    organiser.params["CN"] = remove_unprintable(meeting.organisation.name)
    attendee = vCalAddress(f"mailto:{attendee_email}")
    attendee.params.update(ROLE="REQ-PARTICIPANT", PARTSTAT="ACCEPTED", RSVP="FALSE")

    event = Event()
    event.add("uid", str(meeting.id))
    event.add("sequence", meeting.sequence)
    event.add("dtstamp", timezone.now())
    event.add("dtstart", meeting.starts_at.astimezone(UTC))
    event.add("dtend", meeting.ends_at.astimezone(UTC))
    event.add("status", "CANCELLED" if method == "CANCEL" else "CONFIRMED")
    event.add("summary", remove_unprintable(summary))
    event.add("description", remove_unprintable(description))
    event.add("organizer", organiser)
    event.add("attendee", attendee)

    calendar = Calendar()
    calendar.add("prodid", "-//Leadline//Meetings//EN")
    calendar.add("version", "2.0")
    calendar.add("method", method)
    calendar.add_component(event)
    return calendar.to_ical().decode()


def remove_unprintable(text: str) -> str:
    """RFC 5545 forbids control characters in text and parameter values."""
    return " ".join("".join(char if char.isprintable() else " " for char in text).split())
