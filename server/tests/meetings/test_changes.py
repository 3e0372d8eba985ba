from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from leadline.leads.models import Stage
from leadline.meetings.models import MeetingStatus
from leadline.meetings.services import reschedule_meeting
from leadline.meetings.tasks import complete_ended_meetings
from tests.factories.meetings import MeetingFactory
from tests.meetings.support import (
    parse_local_time,
    post_cancellation,
    post_reschedule,
    read_next_free_slot,
)
from tests.support import run_in_parallel

NOON = parse_local_time("12:00")


def test_reschedule_moves_the_meeting(rep, meeting):
    post_reschedule(rep, meeting, NOON)

    meeting.refresh_from_db()
    assert (meeting.starts_at, meeting.ends_at) == (NOON, parse_local_time("12:30"))


def test_meeting_does_not_conflict_with_itself(rep, meeting):
    assert post_reschedule(rep, meeting, parse_local_time("10:15")).status_code == 200


def test_refused_reschedule_keeps_the_original(rep, meeting, after_commit, mailoutbox):
    MeetingFactory(rep=rep, starts_at=NOON)

    with after_commit():
        response = post_reschedule(rep, meeting, NOON)

    meeting.refresh_from_db()
    assert read_next_free_slot(response) == parse_local_time("12:30")
    assert (meeting.starts_at, meeting.sequence, mailoutbox) == (parse_local_time("10:00"), 0, [])


def test_replayed_reschedule_is_one_revision(rep, meeting):
    post_reschedule(rep, meeting, NOON)

    response = post_reschedule(rep, meeting, NOON)

    meeting.refresh_from_db()
    assert (response.status_code, meeting.sequence) == (200, 1)


def test_manager_gives_the_meeting_to_another_representative(manager, meeting, other_rep):
    response = post_reschedule(manager, meeting, meeting.starts_at, repId=other_rep.id)

    assert response.json()["rep"]["name"] == "Priya Nair"


def test_agent_moves_the_meeting_to_a_colleague_who_is_free(rep, other_rep, meeting):
    MeetingFactory(rep=rep, starts_at=NOON)

    assert reschedule_meeting(meeting, starts_at=NOON).rep == other_rep


def test_cancelled_meeting_cannot_be_rescheduled(rep, meeting):
    post_cancellation(rep, meeting)

    assert post_reschedule(rep, meeting, NOON).json()["error"] == "meeting_closed"


def test_ended_meeting_cannot_be_cancelled(clock, rep, meeting):
    clock.move_to(meeting.ends_at)

    assert post_cancellation(rep, meeting).json()["error"] == "meeting_closed"


def test_replayed_cancellation_is_one_revision(rep, meeting):
    post_cancellation(rep, meeting)

    response = post_cancellation(rep, meeting)

    meeting.refresh_from_db()
    assert (response.json()["status"], meeting.sequence) == ("cancelled", 1)


def test_cancelling_the_last_meeting_lowers_the_stage(rep, lead, meeting):
    lead.qualified_at = timezone.now()
    lead.save()

    assert post_cancellation(rep, meeting).json()["lead"]["stage"] == Stage.QUALIFIED


def test_cancelling_one_of_two_meetings_keeps_the_stage(rep, lead, meeting):
    MeetingFactory(rep=rep, lead=lead, starts_at=NOON)

    assert post_cancellation(rep, meeting).json()["lead"]["stage"] == Stage.MEETING_BOOKED


def test_owner_cannot_cancel_the_meeting_of_a_colleague(rep, other_rep, lead):
    meeting = MeetingFactory(rep=other_rep, lead=lead)

    response = post_cancellation(rep, meeting)

    meeting.refresh_from_db()
    assert (response.status_code, meeting.status) == (403, MeetingStatus.CONFIRMED)


@pytest.mark.parametrize(
    ("offset_sec", "expected_status"), [(-1, MeetingStatus.CONFIRMED), (0, MeetingStatus.COMPLETED)]
)
def test_meeting_completes_when_it_ends(clock, meeting, offset_sec, expected_status):
    clock.move_to(meeting.ends_at + timedelta(seconds=offset_sec))

    complete_ended_meetings()

    meeting.refresh_from_db()
    assert meeting.status == expected_status


def test_cancelled_meeting_never_completes(clock, rep, meeting):
    post_cancellation(rep, meeting)
    clock.move_to(meeting.ends_at)

    complete_ended_meetings()

    meeting.refresh_from_db()
    assert meeting.status == MeetingStatus.CANCELLED


@pytest.mark.parametrize(
    ("member_name", "is_notified"),
    [("manager", True), ("rep", True), ("other_rep", False), ("outsider", False)],
)
def test_change_event_reaches_only_those_who_see_the_meeting(
    request, rep, meeting, listen, after_commit, member_name, is_notified
):
    listener = listen(request.getfixturevalue(member_name))
    event = {
        "type": "meeting.changed",
        "meetingId": str(meeting.id),
        "leadId": str(meeting.lead_id),
    }

    with after_commit():
        post_reschedule(rep, meeting, NOON)

    assert (event in listener.read_events()) == is_notified


@pytest.mark.django_db(transaction=True)
def test_parallel_reschedules_into_one_slot_move_one_meeting(rep, meeting):
    meetings = [meeting, MeetingFactory(rep=rep, starts_at=parse_local_time("11:00"))]

    responses = run_in_parallel([partial(post_reschedule, rep, item, NOON) for item in meetings])

    assert sorted(response.status_code for response in responses) == [200, 409]
