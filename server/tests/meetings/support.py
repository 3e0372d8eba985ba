from datetime import datetime
from zoneinfo import ZoneInfo

from icalendar import Calendar

from tests.support import create_client


def parse_local_time(clock_time, day="2027-01-13", zone_name="America/New_York"):
    """The default day is the Wednesday after the `clock` fixture's."""
    return datetime.fromisoformat(f"{day}T{clock_time}").replace(tzinfo=ZoneInfo(zone_name))


def post_booking(actor, lead, rep, starts_at, **options):
    body = {"leadId": lead.id, "startsAt": starts_at.isoformat()}
    if rep:
        body["repId"] = rep.id
    return create_client(actor).post("/meetings", body, **options)


def post_reschedule(actor, meeting, starts_at, **body):
    body["startsAt"] = starts_at.isoformat()
    return create_client(actor).post(f"/meetings/{meeting.id}/reschedule", body)


def post_cancellation(actor, meeting):
    return create_client(actor).post(f"/meetings/{meeting.id}/cancel")


def read_next_free_slot(response):
    return datetime.fromisoformat(response.json()["nextFreeSlot"])


def read_calendar(email):
    [part] = [part for part in email.message().walk() if part.get_content_type() == "text/calendar"]
    return Calendar.from_ical(part.get_payload(decode=True))


def list_emails(mailoutbox, address):
    return [email for email in mailoutbox if email.to == [address]]
