from datetime import timedelta

import pytest

from leadline.core.updates import save_changes
from leadline.meetings.services import (
    book_meeting,
    cancel_lead_meetings,
    cancel_meeting,
    reschedule_meeting,
)
from leadline.notifications.tasks import deliver_due_messages
from tests.factories.leads import DoNotCallEntryFactory
from tests.meetings.support import list_emails, parse_local_time, read_calendar
from tests.support import create_client

TEN_O_CLOCK = parse_local_time("10:00")


@pytest.fixture
def book(lead):
    """Change the lead, book it and deliver the notices."""

    def book_lead(**lead_changes):
        save_changes(lead, lead_changes)
        meeting = book_meeting(lead=lead, starts_at=TEN_O_CLOCK)
        deliver_due_messages()
        return meeting

    return book_lead


def get_client_notice(meeting):
    return create_client(meeting.rep).get(f"/meetings/{meeting.id}").json()["clientNotice"]


@pytest.mark.parametrize("participant", ["lead", "rep"])
def test_participant_gets_a_calendar_invitation(request, book, mailoutbox, participant):
    meeting = book()

    [email] = list_emails(mailoutbox, request.getfixturevalue(participant).email)
    [event] = read_calendar(email).events
    assert (event.start, event.end) == (meeting.starts_at, meeting.ends_at)
    assert event["attendee"] == f"mailto:{email.to[0]}"


@pytest.mark.parametrize("participant", ["lead", "rep"])
def test_revisions_share_a_uid_and_raise_the_sequence(request, book, mailoutbox, participant):
    meeting = book()
    reschedule_meeting(meeting, starts_at=parse_local_time("12:00"))
    deliver_due_messages()
    cancel_meeting(meeting)
    deliver_due_messages()

    emails = list_emails(mailoutbox, request.getfixturevalue(participant).email)
    calendars = [read_calendar(email) for email in emails]
    assert {calendar.events[0]["uid"] for calendar in calendars} == {str(meeting.id)}
    assert [(calendar["method"], calendar.events[0]["sequence"]) for calendar in calendars] == [
        ("REQUEST", 0),
        ("REQUEST", 1),
        ("CANCEL", 2),
    ]


def test_client_reads_the_time_in_their_own_zone(book, lead, mailoutbox):
    book(timezone="America/Phoenix")

    assert "Wed, Jan 13 at 8:00 AM MST" in list_emails(mailoutbox, lead.email)[0].body


def test_client_replies_to_the_representative(book, lead, rep, mailoutbox):
    book()

    assert list_emails(mailoutbox, lead.email)[0].reply_to == [rep.email]


def test_representative_gets_a_push(book, rep, sent_pushes):
    meeting = book()

    [push] = sent_pushes
    assert (push.member_id, push.message.meeting_id) == (rep.id, meeting.id)
    assert push.message.body == "Elena Marsh · Wed, Jan 13 at 10:00 AM EST"


def test_representative_who_turned_notifications_off_gets_no_push(book, rep, sent_pushes):
    save_changes(rep, {"notifications_enabled": False})

    book()

    assert sent_pushes == []


@pytest.mark.parametrize(("actor_name", "expected_count"), [("manager", 1), ("rep", 0)])
def test_cancellation_is_pushed_unless_the_representative_made_it(
    request, meeting, sent_pushes, actor_name, expected_count
):
    cancel_meeting(meeting, actor=request.getfixturevalue(actor_name))

    deliver_due_messages()

    assert len(sent_pushes) == expected_count


def test_previous_representative_gets_a_cancellation(meeting, rep, other_rep, mailoutbox):
    reschedule_meeting(meeting, starts_at=meeting.starts_at, rep=other_rep)
    deliver_due_messages()

    methods = {email.to[0]: read_calendar(email)["method"] for email in mailoutbox}
    assert methods == {
        rep.email: "CANCEL",
        other_rep.email: "REQUEST",
        "elena@example.com": "REQUEST",
    }


def test_client_without_an_email_gets_an_sms(book, lead, agent, sent_sms):
    book(email="", agent=agent)

    [sms] = sent_sms
    assert (sms.from_number, sms.to_number) == (agent.phone_number.number, lead.phone)
    assert "Wed, Jan 13 at 10:00 AM EST" in sms.text


def test_client_with_an_email_gets_no_sms(book, agent, sent_sms):
    book(agent=agent)

    assert sent_sms == []


def test_number_on_the_do_not_call_list_gets_no_sms(book, lead, agent, sent_sms):
    DoNotCallEntryFactory(organisation=lead.organisation, phone=lead.phone)

    meeting = book(email="", agent=agent)

    assert sent_sms == []
    assert get_client_notice(meeting)["failureReason"] == "do_not_call"


def test_organisation_without_a_number_sends_no_sms(book, sent_sms):
    meeting = book(email="")

    assert sent_sms == []
    assert get_client_notice(meeting)["failureReason"] == "no_sender"


def test_test_lead_gets_no_notice(book):
    assert get_client_notice(book(is_test=True)) is None


def test_sent_notice_is_shown_on_the_meeting(book):
    assert get_client_notice(book()) == {"channel": "email", "state": "sent", "failureReason": None}


def test_failed_delivery_leaves_the_booking_and_is_shown(book, smtp_outage):
    assert get_client_notice(book())["state"] == "retrying"


def test_delivery_publishes_a_change_of_the_meeting(lead, rep, listen, after_commit):
    book_meeting(lead=lead, starts_at=TEN_O_CLOCK)
    listener = listen(rep)

    with after_commit():
        deliver_due_messages()

    assert {event["type"] for event in listener.read_events()} == {"meeting.changed"}


def test_unsent_confirmation_is_not_sent_after_the_cancellation(clock, lead, mailoutbox):
    cancel_meeting(book_meeting(lead=lead, starts_at=TEN_O_CLOCK))
    clock.shift(timedelta(minutes=1))

    deliver_due_messages()

    [email] = list_emails(mailoutbox, lead.email)
    assert email.subject.startswith("Meeting cancelled")


def test_cancellation_notices_outlive_the_lead(meeting, lead, mailoutbox):
    cancel_lead_meetings(lead)
    lead.delete()

    deliver_due_messages()

    assert [read_calendar(email)["method"] for email in mailoutbox] == ["CANCEL", "CANCEL"]


@pytest.mark.parametrize("field_owner", ["lead", "rep", "organisation"])
def test_line_break_in_a_name_adds_no_header_or_property(request, book, mailoutbox, field_owner):
    name = 'Eve"\r\nBcc: eve@example.com\r\nATTACH:https://example.com/x\x07'
    save_changes(request.getfixturevalue(field_owner), {"name": name})

    book()

    assert len(mailoutbox) == 2
    for email in mailoutbox:
        assert "Bcc" not in email.message()
        assert "ATTACH" not in read_calendar(email).events[0]


def test_markup_in_a_name_is_sent_as_plain_text(book, rep, mailoutbox):
    book(name="<b>Zoë</b>, O'Neil; Sons")

    [email] = list_emails(mailoutbox, rep.email)
    assert "text/html" not in {part.get_content_type() for part in email.message().walk()}
    assert read_calendar(email).events[0]["summary"] == "Meeting with <b>Zoë</b>, O'Neil; Sons"
